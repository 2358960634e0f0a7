import { geoDistance, geoMercator } from "d3-geo";
import { createBaseMap } from "../../geography/baseMap.js";
import { LANDMARK_IDS } from "../../geography/labels.js";
import { isInBounds, MAP_BOUNDS } from "../../geography/land.js";
import { drawLabel } from "../fonts.js";
import { drawCircle, drawDocument, drawRect, drawStroke } from "../svg.js";
import {
  createPlaceAnnotation,
  createRegionAnnotation,
  createTownAnnotations,
  selectAnnotations,
} from "./mapLabels.js";
import { drawMapLayers, MAP_COLORS } from "./mapLayers.js";

const LOCATOR_SIZE = { width: 960, height: 640 };

const EARTH_RADIUS_KM = 6371;
const VIEW_HEIGHT_KM = { minimum: 190, maximum: 800 };
const SCALE_BAR_LENGTHS_KM = [200, 100, 50, 25];
const INSET_BOX = { x: 20, y: 370, width: 180, height: 250 };

const getPoint = ({ lon, lat }) => [lon, lat];
const clampNumber = (value, minimum, maximum) => Math.min(maximum, Math.max(minimum, value));

function toClipExtent({ x = 0, y = 0, width, height }, margin) {
  return [
    [x - margin, y - margin],
    [x + width + margin, y + height + margin],
  ];
}

/** Returns a view height that shows the landmarks nearest to `place`. */
function getViewHeightKm(place, landmarks) {
  const [, secondDistance = Infinity] = landmarks
    .map((landmark) => geoDistance(getPoint(place), getPoint(landmark)) * EARTH_RADIUS_KM)
    .toSorted((a, b) => a - b);
  return clampNumber(secondDistance * 2.6, VIEW_HEIGHT_KM.minimum, VIEW_HEIGHT_KM.maximum);
}

/** Centres the view on `place`, then shifts it as far as needed to stay inside the base map. */
function createProjection(place, pixelsPerKm) {
  const { width, height } = LOCATOR_SIZE;
  const projection = geoMercator()
    .scale(pixelsPerKm * EARTH_RADIUS_KM * Math.cos((place.lat * Math.PI) / 180))
    .center(getPoint(place))
    .translate([0, 0])
    .precision(0);
  const [left, top] = projection([MAP_BOUNDS.west, MAP_BOUNDS.north]);
  const [right, bottom] = projection([MAP_BOUNDS.east, MAP_BOUNDS.south]);
  return projection
    .translate([
      clampNumber(width / 2, width - right, -left),
      clampNumber(height / 2, height - bottom, -top),
    ])
    .clipExtent(toClipExtent(LOCATOR_SIZE, 20));
}

function createScaleBarAnnotation(pixelsPerKm) {
  const lengthKm = SCALE_BAR_LENGTHS_KM.find((length) => length * pixelsPerKm <= 190);
  const width = lengthKm * pixelsPerKm;
  const box = {
    x: LOCATOR_SIZE.width - 32 - width,
    y: LOCATOR_SIZE.height - 70,
    width,
    height: 44,
  };
  const label = {
    text: `${lengthKm} km`,
    fontSize: 24,
    color: MAP_COLORS.text,
    haloColor: MAP_COLORS.land,
  };
  const drawMarkup = () => [
    drawStroke(`M${box.x} ${box.y + 32}v10h${width}v-10`, MAP_COLORS.text, 3),
    drawLabel({ ...label, x: box.x + width / 2, y: box.y + 26 }),
  ];
  return { box, drawMarkup };
}

/** Returns a function that creates the overview of the whole region, with a dot at a place. */
function createInsetFactory(baseMap) {
  const { x, y, width, height } = INSET_BOX;
  const projection = geoMercator()
    .scale(560)
    .center([31.9, 26.9])
    .translate([x + width / 2, y + height / 2])
    .precision(0)
    .clipExtent(toClipExtent(INSET_BOX, 0));
  const background = [
    drawRect(x, y, width, height, MAP_COLORS.sea),
    drawMapLayers(baseMap, projection, 0.3),
    drawRect(x, y, width, height, "none", { stroke: MAP_COLORS.paper, "stroke-width": 7, rx: 6 }),
  ]
    .flat(Infinity)
    .join("");
  const dotOutline = { stroke: MAP_COLORS.paper, "stroke-width": 3 };
  return (place) => ({
    box: INSET_BOX,
    drawMarkup: () => [
      background,
      drawCircle(...projection(getPoint(place)), 8, MAP_COLORS.marker, dotOutline),
    ],
  });
}

/** Returns a function that draws the locator map of one of `places` as an SVG document. */
export function createLocatorDrawer(places) {
  const baseMap = createBaseMap();
  const createInsetAnnotation = createInsetFactory(baseMap);
  const landmarks = LANDMARK_IDS.flatMap((id) => places.filter((place) => place.id === id));

  return function drawLocatorMap(place) {
    if (!isInBounds(getPoint(place))) {
      throw new RangeError(
        `Place "${place.id}" at lat ${place.lat}, lon ${place.lon} is outside the base map ${JSON.stringify(MAP_BOUNDS)}`,
      );
    }
    const { width, height } = LOCATOR_SIZE;
    const pixelsPerKm = height / getViewHeightKm(place, landmarks);
    const projection = createProjection(place, pixelsPerKm);
    const annotations = selectAnnotations(
      [
        createInsetAnnotation(place),
        createScaleBarAnnotation(pixelsPerKm),
        createPlaceAnnotation(place.name, projection(getPoint(place))),
      ],
      [
        ...landmarks.map((town) => createTownAnnotations(town.name, projection(getPoint(town)))),
        ...baseMap.regions.features.map(({ properties, geometry }) => [
          createRegionAnnotation(properties, projection(geometry.coordinates)),
        ]),
      ],
      LOCATOR_SIZE,
    );
    return drawDocument(
      [
        drawRect(0, 0, width, height, MAP_COLORS.sea),
        drawMapLayers(baseMap, projection),
        annotations.map(({ drawMarkup }) => drawMarkup()),
      ],
      [0, 0, width, height],
    );
  };
}
