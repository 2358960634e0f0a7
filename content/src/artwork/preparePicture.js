import { DARK_PAGE_COLOR, PIGMENT_NAMES, PIGMENTS } from "./colors.js";
import { DRAWING_CREDIT, getEmblemCredit, MAP_CREDIT, SIGNS_CREDIT } from "./credits.js";
import { createLocatorDrawer, LOCATOR_SIZE } from "./diagrams/locatorMap.js";
import { drawPyramidProfile, PROFILE_SIZE } from "./diagrams/pyramidProfile.js";
import { drawFigure } from "./figures/drawFigure.js";
import { createDrawingFile, createPhotographFile } from "./imageFiles.js";
import { createRandom } from "./random.js";
import { drawScene } from "./scenes/drawScene.js";
import { LIGHTS } from "./scenes/lights.js";

// A prepared picture is { kind, caption, file, color, credit }. `color` is its placeholder colour.

const COVER_SIZE = { width: 720, height: 720 };

function prepareFigure(picture, seed) {
  const pigment = picture.pigment ?? createRandom(`${seed}:pigment`).pickItem(PIGMENT_NAMES);
  return {
    file: createDrawingFile(drawFigure({ ...picture, pigment }, seed), COVER_SIZE),
    color: PIGMENTS[pigment].edge,
    credit: picture.kind === "emblem" ? getEmblemCredit(picture.name) : SIGNS_CREDIT,
  };
}

function prepareScene(picture, seed) {
  return {
    file: createDrawingFile(drawScene(picture, seed), COVER_SIZE),
    color: LIGHTS[picture.light].deep,
    credit: DRAWING_CREDIT,
  };
}

function preparePyramidProfile(picture) {
  return {
    file: createDrawingFile(drawPyramidProfile(picture), PROFILE_SIZE),
    color: PIGMENTS.lapis.edge,
    credit: DRAWING_CREDIT,
  };
}

async function preparePhotograph({ file, author, licence, sourceUrl }) {
  return {
    file: await createPhotographFile(file),
    color: DARK_PAGE_COLOR,
    credit: { author, licence, sourceUrl },
  };
}

const PREPARERS = {
  cartouche: prepareFigure,
  serekh: prepareFigure,
  signs: prepareFigure,
  emblem: prepareFigure,
  scene: prepareScene,
  "pyramid-profile": preparePyramidProfile,
  photograph: preparePhotograph,
};

/** Prepares one validated `images` entry. `seed` selects the variation of a drawing. */
export async function preparePicture(picture, seed) {
  const { kind, caption } = picture;
  return { kind, caption, ...(await PREPARERS[kind](picture, seed)) };
}

/** Maps each id in the set `placeIds` to the prepared locator map of that one of `places`. */
export function prepareLocators(places, placeIds) {
  const drawLocatorMap = createLocatorDrawer(places);
  const prepareLocator = (place) => ({
    kind: "locator",
    caption: `Sketch map: ${place.name}`,
    file: createDrawingFile(drawLocatorMap(place), LOCATOR_SIZE),
    color: PIGMENTS.black.center,
    credit: MAP_CREDIT,
  });
  const usedPlaces = places.filter((place) => placeIds.has(place.id));
  return new Map(usedPlaces.map((place) => [place.id, prepareLocator(place)]));
}
