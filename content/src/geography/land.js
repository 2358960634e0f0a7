import { createRequire } from "node:module";
import { geoEquirectangular, geoPath } from "d3-geo";
import { feature } from "topojson-client";

export const MAP_BOUNDS = { west: 22, east: 42, south: 13, north: 39 };

export function isInBounds([lon, lat]) {
  const { west, east, south, north } = MAP_BOUNDS;
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

function roundDegrees(value) {
  return Number(value.toFixed(3));
}

/** Returns Natural Earth's 1:10m land inside MAP_BOUNDS, as open rings of [longitude, latitude]. */
export function loadLandRings() {
  const topology = createRequire(import.meta.url)("world-atlas/land-10m.json");
  const polygons = feature(topology, topology.objects.land)
    .features.flatMap(({ geometry }) => geometry.coordinates)
    .filter(([outerRing]) => outerRing.some(isInBounds));

  // This projection maps a point to (longitude, -latitude), so its only effect is the clipping.
  const { west, east, south, north } = MAP_BOUNDS;
  const projection = geoEquirectangular()
    .scale(180 / Math.PI)
    .translate([0, 0])
    .precision(0)
    .clipExtent([
      [west, -north],
      [east, -south],
    ]);
  const rings = [];
  geoPath(projection, {
    moveTo: (x, y) => rings.push([[roundDegrees(x), roundDegrees(-y)]]),
    lineTo: (x, y) => rings.at(-1).push([roundDegrees(x), roundDegrees(-y)]),
    closePath: () => {},
  })({ type: "MultiPolygon", coordinates: polygons });
  return rings;
}
