import { createRandom } from "../random.js";
import { CANVAS_SIZE, drawAt, drawDocument } from "../svg.js";
import { LIGHTS } from "./lights.js";
import { drawPyramids } from "./necropolis.js";
import { drawSky } from "./parts/sky.js";

export const SCENE_NAMES =
  "pyramids step-pyramid bent-pyramid pylon-temple columned-hall rock-temple tomb-valley mastabas river marsh oasis fortress town quarry".split(
    " ",
  );

export function drawScene({ light: lightName }, seed) {
  const random = createRandom(seed);
  const light = LIGHTS[lightName];
  const sun = { x: random.getNumber(170, 330), y: random.getNumber(...light.sunYRange) };
  const context = { light, random, sun };
  const isMirrored = random.getBoolean();
  return drawDocument(
    drawAt({ x: isMirrored ? CANVAS_SIZE : 0, y: 0, isMirrored }, [
      drawSky(context),
      drawPyramids(context),
    ]),
  );
}

export function drawTitleScene() {
  const context = { light: LIGHTS.dusk, random: createRandom("seshat"), sun: { x: 290, y: 400 } };
  return [drawSky(context, -400), drawPyramids(context)];
}
