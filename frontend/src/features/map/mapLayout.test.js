import { findOverlaps } from "../../../test/findOverlaps.js";
import { database } from "../../../test/pack.js";
import { createCenteredBox } from "../../components/geometry.js";
import { getBaseMap, listArticlePlaceIds, listPlaces } from "../../data/places.js";
import { constrainCamera, MIN_RESOLUTION, toScreenPoint, zoomCamera } from "./camera.js";
import { clusterPlaces } from "./clusterPlaces.js";
import { computeScaleBar } from "./computeScaleBar.js";
import { layOutMap } from "./layOutMap.js";
import { fitPlaces, getSelectionCamera, selectPlaces } from "./selection.js";

const RESOLUTIONS = [8, 3, 1, 0.3, 0.1, 0.03, 0.01, MIN_RESOLUTION];
const viewport = { width: 360, height: 740, topInset: 80, bottomInset: 150 };
const { extent, labels } = getBaseMap(database);
const places = listPlaces(database);
const findPlace = (placeId) => places.find(({ id }) => id === placeId);

function isVisible(place, camera) {
  const { x, y } = toScreenPoint(place, constrainCamera(camera, viewport, extent), viewport);
  return x > 0 && x < viewport.width && y > 0 && y < viewport.height - viewport.bottomInset;
}

describe.each(RESOLUTIONS)("at resolution %s", (resolution) => {
  const clusters = clusterPlaces(places, resolution, extent);

  test("every place is in exactly one cluster", () => {
    const clusteredIds = clusters.flatMap((cluster) => cluster.places.map(({ id }) => id));

    expect(clusteredIds.sort()).toEqual(places.map(({ id }) => id).sort());
  });

  test("pins are at least a touch target apart", () => {
    const distances = clusters.flatMap(({ place: a }, index) =>
      clusters.slice(index + 1).map(({ place: b }) => Math.hypot(a.x - b.x, a.y - b.y)),
    );

    expect(distances.filter((distance) => distance / resolution < 44)).toEqual([]);
  });

  test("no label overlaps a pin or a label around any pin", () => {
    const overlaps = clusters.flatMap(({ place }) => {
      const camera = { x: place.x, y: place.y, resolution };
      const layout = layOutMap(clusters, labels, { camera, viewport, fontScale: 1.2 });
      const labelledItems = [...layout.pins, ...layout.labels].filter((item) => item.labelBox);
      return findOverlaps([
        ...labelledItems.map((item) => ({ ...item.labelBox, name: (item.place ?? item).name })),
        ...layout.pins.map((pin) => ({ ...createCenteredBox(pin.point, pin.size), name: "pin" })),
      ]).filter(([name]) => name !== "pin");
    });

    expect(overlaps).toEqual([]);
  });
});

test("every place has a pin of its own at the closest zoom", () => {
  expect(clusterPlaces(places, MIN_RESOLUTION, extent)).toHaveLength(places.length);
});

test("selecting any place shows it on a pin of its own", () => {
  const unreachablePlaces = places.filter((place) => {
    const options = { places, resolution: 3, viewport, extent };
    const camera = getSelectionCamera(selectPlaces(place.name, [place]), options);
    const hasOwnPin = clusterPlaces(places, camera.resolution, extent).some(
      (cluster) => cluster.place === place && cluster.places.length === 1,
    );
    return !hasOwnPin || !isVisible(place, camera);
  });

  expect(unreachablePlaces).toEqual([]);
});

test("the map of every article shows all its places", () => {
  const articles = database.all("SELECT DISTINCT articleId FROM article_places", []);

  const croppedArticles = articles.filter(({ articleId }) => {
    const articlePlaces = listArticlePlaceIds(database, articleId).map(findPlace);
    const camera = fitPlaces(articlePlaces, viewport, extent);
    return !articlePlaces.every((place) => isVisible(place, camera));
  });

  expect(croppedArticles).toEqual([]);
});

test("a cluster is named after its most important place", () => {
  const clusters = clusterPlaces(places, 3, extent);

  const cluster = clusters.find((candidate) => candidate.places.includes(findPlace("karnak")));

  expect(cluster.place.name).toBe("Thebes");
});

test("zooming keeps the focus over the same map point", () => {
  const camera = { x: 1900, y: 2800, resolution: 2 };
  const focus = toScreenPoint(findPlace("thebes"), camera, viewport);

  const zoomedCamera = zoomCamera(camera, 3, focus, viewport, extent);

  expect(toScreenPoint(findPlace("thebes"), zoomedCamera, viewport)).toEqual({
    x: expect.closeTo(focus.x),
    y: expect.closeTo(focus.y),
  });
});

test("the camera stops at the corner of the map", () => {
  const camera = constrainCamera({ x: -500, y: -500, resolution: 2 }, viewport, extent);

  expect(toScreenPoint({ x: 0, y: 0 }, camera, viewport)).toEqual({ x: 0, y: 0 });
});

test("the scale bar measures 2.8 km from Karnak to Luxor Temple", () => {
  const [karnak, luxor] = ["karnak", "luxor-temple"].map(findPlace);
  const { metres, width } = computeScaleBar({ ...karnak, resolution: 1 }, extent);

  const distance = Math.hypot(karnak.x - luxor.x, karnak.y - luxor.y) * (metres / width);

  expect(distance / 1000).toBeCloseTo(2.8, 1);
});
