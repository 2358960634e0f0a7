import { geoDistance } from "d3-geo";
import { DEAD_SEA, DELTA_INLAND_EDGE, FAIYUM, FLOOD_PLAIN, LAKE_MOERIS, OASES } from "./areas.js";
import { CATARACTS, REGIONS } from "./labels.js";
import { loadLandRings } from "./land.js";
import { RIVERS } from "./rivers.js";
import { smoothLine } from "./smoothLine.js";

const ELLIPSE_POINT_COUNT = 24;

function createFeature(type, coordinates, properties) {
  return { type: "Feature", properties, geometry: { type, coordinates } };
}

function createPolygon(openRing, properties = {}) {
  return createFeature("Polygon", [[...openRing, openRing[0]]], properties);
}

function createPoint({ point, ...properties }) {
  return createFeature("Point", point, properties);
}

function createLayer(features) {
  return { type: "FeatureCollection", features };
}

function findNearestIndex(points, target) {
  const distances = points.map((point) => geoDistance(point, target));
  return distances.indexOf(Math.min(...distances));
}

/** Closes the delta's inland edge with the coastline, so that the delta never overlaps the sea. */
function createDeltaRing(landRings) {
  const [mainland] = landRings.toSorted((a, b) => b.length - a.length);
  const westIndex = findNearestIndex(mainland, [29.9, 31.2]);
  const eastIndex = findNearestIndex(mainland, [32.56, 31.07]);
  return [...mainland.slice(westIndex, eastIndex + 1), ...smoothLine(DELTA_INLAND_EDGE)];
}

function createEllipseRing({ center: [lon, lat], radii, tilt }) {
  const [cosine, sine] = [Math.cos((tilt * Math.PI) / 180), Math.sin((tilt * Math.PI) / 180)];
  return Array.from({ length: ELLIPSE_POINT_COUNT }, (_, index) => {
    const angle = (-2 * Math.PI * index) / ELLIPSE_POINT_COUNT;
    const [x, y] = [radii[0] * Math.cos(angle), radii[1] * Math.sin(angle)];
    return [lon + x * cosine - y * sine, lat + x * sine + y * cosine];
  });
}

/**
 * Returns the base map of MAP_BOUNDS as GeoJSON feature collections, in drawing order. Polygons run
 * clockwise, as d3-geo requires. Every feature outside `land` has a `name` property; rivers also
 * have a `rank` (1 to 3, widest first) and regions a `kind` ("land" or "sea").
 */
export function createBaseMap() {
  const landRings = loadLandRings();
  return {
    land: createLayer(landRings.map((ring) => createPolygon(ring))),
    fertileLand: createLayer([
      createPolygon(smoothLine(FLOOD_PLAIN), { name: "Nile valley" }),
      createPolygon(createDeltaRing(landRings), { name: "Delta" }),
      createPolygon(smoothLine(FAIYUM), { name: "Faiyum" }),
    ]),
    oases: createLayer(
      OASES.map((oasis) => createPolygon(createEllipseRing(oasis), { name: oasis.name })),
    ),
    rivers: createLayer(
      RIVERS.map(({ coordinates, ...properties }) =>
        createFeature("LineString", smoothLine(coordinates), properties),
      ),
    ),
    lakes: createLayer([
      createPolygon(smoothLine(LAKE_MOERIS), { name: "Lake Moeris" }),
      createPolygon(smoothLine(DEAD_SEA), { name: "Dead Sea" }),
    ]),
    cataracts: createLayer(CATARACTS.map(createPoint)),
    regions: createLayer(REGIONS.map(createPoint)),
  };
}
