import Supercluster from "supercluster";
import { MIN_RESOLUTION } from "./camera.js";

/** The least distance in points between two pins. */
const CLUSTER_RADIUS = 52;

/**
 * Groups `places`, most important first, into `{ place, places }` at a camera's `resolution`. Each
 * cluster forms around its most important member, `place`, and is drawn there. So pins mark real
 * sites and are at least CLUSTER_RADIUS apart, which the centroids of clusters would not be.
 */
export function clusterPlaces(places, resolution, extent) {
  // One zoom level, whose single tile is the world at this resolution.
  const index = new Supercluster({
    maxZoom: 0,
    extent: extent.worldSize / resolution,
    radius: CLUSTER_RADIUS,
    map: ({ placeIndex }) => ({ placeIndexes: [placeIndex] }),
    reduce: (cluster, { placeIndexes }) => {
      cluster.placeIndexes = cluster.placeIndexes.concat(placeIndexes);
    },
  }).load(
    places.map(({ lon, lat }, placeIndex) => ({
      type: "Feature",
      properties: { placeIndex },
      geometry: { type: "Point", coordinates: [lon, lat] },
    })),
  );

  return index
    .getClusters([-180, -90, 180, 90], 0)
    .map(({ properties }) => properties.placeIndexes ?? [properties.placeIndex])
    .map((placeIndexes) => placeIndexes.sort((a, b) => a - b))
    .sort((a, b) => a[0] - b[0])
    .map((placeIndexes) => placeIndexes.map((placeIndex) => places[placeIndex]))
    .map((members) => ({ place: members[0], places: members }));
}

/** The widest resolution, with a margin, at which `place` has a pin of its own among `places`. */
export function getSeparatingResolution(place, places) {
  const distances = places
    .filter(({ id }) => id !== place.id)
    .map(({ x, y }) => Math.hypot(x - place.x, y - place.y));
  return Math.max(MIN_RESOLUTION, Math.min(...distances) / (CLUSTER_RADIUS * 1.15));
}
