import { centerCamera, fitCamera } from "./camera.js";
import { getSeparatingResolution } from "./clusterPlaces.js";

// A selection is { title, places, activePlace, isArticle }: the places of a pin or of an article,
// and the one among them whose articles are listed, if any.

// The closest views of a lone place of an article and of several places: 150 m and 3 m a point.
const LONE_PLACE_RESOLUTION = 0.28;
const PLACE_GROUP_RESOLUTION = 0.006;
const COMPACT_PANEL_HEIGHT = 136;
const MAX_PANEL_HEIGHT = 380;
const PANEL_HEIGHT_RATIO = 0.46;

export function selectPlaces(title, places, isArticle = false) {
  return { title, places, isArticle, activePlace: places.length === 1 ? places[0] : null };
}

/** An article's places can be far apart, so its panel lists nothing until one is chosen. */
export function hasArticleList({ isArticle, activePlace }) {
  return !isArticle || activePlace !== null;
}

/** The height of the panel of `selection` above the home bar, before it is expanded. */
export function getPanelHeight(selection, screenHeight) {
  if (!selection) return 0;
  if (!hasArticleList(selection)) return COMPACT_PANEL_HEIGHT;
  return Math.min(MAX_PANEL_HEIGHT, Math.round(screenHeight * PANEL_HEIGHT_RATIO));
}

export function fitPlaces(places, viewport, extent) {
  const minResolution = places.length === 1 ? LONE_PLACE_RESOLUTION : PLACE_GROUP_RESOLUTION;
  return fitCamera(places, minResolution, viewport, extent);
}

/**
 * The camera that shows `selection`. An active place is shown on a pin of its own, and no further
 * out than `resolution`.
 */
export function getSelectionCamera(selection, { places, resolution, viewport, extent }) {
  const { activePlace } = selection;
  if (!activePlace) return fitPlaces(selection.places, viewport, extent);
  const placeResolution = Math.min(resolution, getSeparatingResolution(activePlace, places));
  return centerCamera(activePlace, placeResolution, viewport);
}
