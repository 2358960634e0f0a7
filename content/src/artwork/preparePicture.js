import { DARK_PAGE_COLOR, PIGMENT_NAMES, PIGMENTS } from "./colors.js";
import { DRAWING_CREDIT, getEmblemCredit, MAP_CREDIT, SIGNS_CREDIT } from "./credits.js";
import { createLocatorDrawer } from "./diagrams/locatorMap.js";
import { drawPyramidProfile, PROFILE_SIZE } from "./diagrams/pyramidProfile.js";
import { drawFigure } from "./figures/drawFigure.js";
import { createDrawingFile, createPhotographFile } from "./imageFiles.js";
import { createRandom } from "./random.js";
import { drawScene } from "./scenes/drawScene.js";
import { LIGHTS } from "./scenes/lights.js";

// A prepared picture is { kind, caption, file, color, credit }. `color` is its placeholder colour.

const COVER_SIZE = { width: 720, height: 720 };
const LOCATOR_FILE_SIZE = { width: 780, height: 520 };

function prepareFigure(picture, seed) {
  const pigment = picture.pigment ?? createRandom(`${seed}:pigment`).pickItem(PIGMENT_NAMES);
  return {
    file: createDrawingFile(
      [picture, pigment, seed],
      () => drawFigure({ ...picture, pigment }, seed),
      COVER_SIZE,
    ),
    color: PIGMENTS[pigment].edge,
    credit: picture.kind === "emblem" ? getEmblemCredit(picture.name) : SIGNS_CREDIT,
  };
}

function prepareScene(picture, seed) {
  return {
    file: createDrawingFile([picture, seed], () => drawScene(picture, seed), COVER_SIZE),
    color: LIGHTS[picture.light].deep,
    credit: DRAWING_CREDIT,
  };
}

function preparePyramidProfile(picture) {
  return {
    file: createDrawingFile(picture, () => drawPyramidProfile(picture), PROFILE_SIZE),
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
  const { caption, ...drawing } = picture;
  return { kind: picture.kind, caption, ...(await PREPARERS[picture.kind](drawing, seed)) };
}

/** Maps each id in the set `placeIds` to the prepared locator map of that one of `places`. */
export function prepareLocators(places, placeIds) {
  const drawLocatorMap = createLocatorDrawer(places);
  // A map also shows the landmarks around its own place.
  const positions = places.map(({ id, name, lat, lon }) => [id, name, lat, lon]).join();
  const prepareLocator = (place) => ({
    kind: "locator",
    caption: `Sketch map: ${place.name}`,
    file: createDrawingFile([place.id, positions], () => drawLocatorMap(place), LOCATOR_FILE_SIZE),
    color: PIGMENTS.black.center,
    credit: MAP_CREDIT,
  });
  const usedPlaces = places.filter((place) => placeIds.has(place.id));
  return new Map(usedPlaces.map((place) => [place.id, prepareLocator(place)]));
}
