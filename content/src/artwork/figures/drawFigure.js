import { PIGMENTS } from "../colors.js";
import { createRandom } from "../random.js";
import { CENTER, drawDocument } from "../svg.js";
import { drawGoldEmblem } from "./emblems.js";
import { defineGold } from "./gold.js";
import { drawGround, PATTERN_NAMES } from "./ground.js";
import { drawEmblemMedallion, drawSignMedallion, RIM_NAMES } from "./medallion.js";
import { drawCartouche, drawSerekh } from "./royalFrames.js";

const FIGURES = {
  cartouche: drawCartouche,
  serekh: drawSerekh,
  signs: drawSignMedallion,
  emblem: drawEmblemMedallion,
};

/** The kinds of picture that are a gold figure on a pigment. */
export const FIGURE_KINDS = Object.keys(FIGURES);

/** Draws `picture` on `picture.pigment`. `seed` selects the ground pattern and the rim. */
export function drawFigure(picture, seed) {
  const random = createRandom(seed);
  const pigment = PIGMENTS[picture.pigment];
  return drawDocument([
    defineGold(),
    drawGround(pigment, random.pickItem(PATTERN_NAMES)),
    FIGURES[picture.kind]({ ...picture, rimName: random.pickItem(RIM_NAMES) }, pigment),
  ]);
}

/** Category pictures are shown small, so the emblem is larger and has no medallion. */
export function drawCategoryEmblem({ emblem, pigment }) {
  return drawDocument([
    drawGround(PIGMENTS[pigment], "rays"),
    drawGoldEmblem(emblem, { x: CENTER, y: CENTER, size: 640 }),
  ]);
}
