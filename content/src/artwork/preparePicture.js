import { DARK_PAGE_COLOR, PIGMENT_NAMES, PIGMENTS } from "./colors.js";
import { DRAWING_CREDIT, getEmblemCredit, SIGNS_CREDIT } from "./credits.js";
import { drawFigure } from "./figures/drawFigure.js";
import { createDrawingFile, createPhotographFile } from "./imageFiles.js";
import { createRandom } from "./random.js";
import { drawScene } from "./scenes/drawScene.js";
import { LIGHTS } from "./scenes/lights.js";

// Each function returns { file, color, credit }: an image file, its placeholder colour and a credit.

const COVER_SIZE = { width: 768, height: 768 };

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
  "pyramid-profile": (picture, seed) => prepareScene({ name: "pyramids", light: "day" }, seed),
  photograph: preparePhotograph,
};

/** Prepares one validated `images` entry. `seed` selects the variation of a drawing. */
export function preparePicture(picture, seed) {
  return PREPARERS[picture.kind](picture, seed);
}
