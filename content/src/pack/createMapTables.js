import { geoMercator, geoPath } from "d3-geo";
import { createBaseMap } from "../geography/baseMap.js";
import { LANDMARK_IDS } from "../geography/labels.js";
import { MAP_BOUNDS } from "../geography/land.js";

// One map unit is about 550 m in Egypt.
const WORLD_SIZE = 65536;

/** Projects [longitude, latitude] to map units, with the north-west corner of MAP_BOUNDS at 0, 0. */
function createProjection() {
  const projection = geoMercator()
    .scale(WORLD_SIZE / (2 * Math.PI))
    .translate([0, 0])
    .precision(0);
  const [x, y] = projection([MAP_BOUNDS.west, MAP_BOUNDS.north]);
  return projection.translate([-x, -y]);
}

function createPathRows(baseMap, projection) {
  const selectRivers = (rank) =>
    baseMap.rivers.features.filter(({ properties }) => properties.rank === rank);
  const createRow = (layer, features, digitCount = 2) => ({
    layer,
    pathData: geoPath(projection).digits(digitCount)({ type: "FeatureCollection", features }),
  });
  return [
    createRow("land", baseMap.land.features, 1),
    createRow("fertileLand", [...baseMap.fertileLand.features, ...baseMap.oases.features]),
    createRow("mainRiver", selectRivers(1)),
    createRow("majorRivers", selectRivers(2)),
    createRow("minorRivers", selectRivers(3)),
    createRow("lakes", baseMap.lakes.features),
  ];
}

function createLabelRows({ regions, cataracts }, projection) {
  return [...regions.features, ...cataracts.features].map(({ properties, geometry }) => {
    const [x, y] = projection(geometry.coordinates);
    return { kind: "cataract", ...properties, x, y };
  });
}

/** The place's own article, or else the most prominent of those that list the place earliest. */
function findCoverArticle(placeId, linkedArticles) {
  const getPosition = ({ placeIds }) => placeIds.indexOf(placeId);
  return (
    linkedArticles.find(({ id }) => id === placeId) ??
    linkedArticles.toSorted(
      (a, b) => getPosition(a) - getPosition(b) || b.prominence - a.prominence,
    )[0]
  );
}

function getLandmarkIndex({ id }) {
  return LANDMARK_IDS.includes(id) ? LANDMARK_IDS.indexOf(id) : LANDMARK_IDS.length;
}

/** The places that have articles: landmarks first, then by the number of articles. */
function createPlaceRows(places, articles, projection) {
  return places
    .flatMap((place) => {
      const linkedArticles = articles.filter(({ placeIds }) => placeIds.includes(place.id));
      if (linkedArticles.length === 0) return [];
      const { coverFileName, coverColor } = findCoverArticle(place.id, linkedArticles);
      const [x, y] = projection([place.lon, place.lat]);
      return { ...place, x, y, articleCount: linkedArticles.length, coverFileName, coverColor };
    })
    .sort((a, b) => getLandmarkIndex(a) - getLandmarkIndex(b) || b.articleCount - a.articleCount)
    .map((place, rank) => ({ ...place, rank }));
}

/** Returns the rows of the tables that the map screen reads, by table name. */
export function createMapTables(places, articles) {
  const baseMap = createBaseMap();
  const projection = createProjection();
  const [width, height] = projection([MAP_BOUNDS.east, MAP_BOUNDS.south]);
  const [, equatorY] = projection([0, 0]);
  return {
    map_extent: [{ width, height, worldSize: WORLD_SIZE, equatorY }],
    map_paths: createPathRows(baseMap, projection),
    map_labels: createLabelRows(baseMap, projection),
    places: createPlaceRows(places, articles, projection),
  };
}
