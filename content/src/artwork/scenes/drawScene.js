import { createRandom } from "../random.js";
import { CANVAS_SIZE, drawAt, drawDocument } from "../svg.js";
import { drawColumnedHall } from "./columnedHall.js";
import { LIGHTS } from "./lights.js";
import {
  drawBentPyramid,
  drawGizaPlateau,
  drawMastabas,
  drawPyramids,
  drawStepPyramid,
} from "./necropolis.js";
import { drawSky } from "./parts/sky.js";
import { drawPylonTemple } from "./pylonTemple.js";
import { drawQuarry, drawTombValley } from "./rockSites.js";
import { drawRockTemple } from "./rockTemple.js";
import { drawFortress, drawTown } from "./settlements.js";
import { drawMarsh, drawOasis, drawRiver } from "./waterside.js";

/**
 * `draw(context)` returns the layers in front of the sky, from far to near, lit from the left.
 * `context` is { light, random, sun }. `maxSunY` keeps a low sun above a tall subject.
 */
const SCENES = {
  pyramids: { draw: drawPyramids, maxSunY: 470 },
  "step-pyramid": { draw: drawStepPyramid, maxSunY: 430 },
  "bent-pyramid": { draw: drawBentPyramid, maxSunY: 420 },
  "pylon-temple": { draw: drawPylonTemple, maxSunY: 290 },
  "columned-hall": { draw: drawColumnedHall, maxSunY: 330, sunXRange: [450, 550] },
  "rock-temple": { draw: drawRockTemple, maxSunY: 230 },
  "tomb-valley": { draw: drawTombValley, maxSunY: 340 },
  mastabas: { draw: drawMastabas, maxSunY: 400 },
  river: { draw: drawRiver, maxSunY: 400 },
  marsh: { draw: drawMarsh, maxSunY: 450, sunXRange: [330, 560] },
  oasis: { draw: drawOasis, maxSunY: 420 },
  fortress: { draw: drawFortress, maxSunY: 310 },
  town: { draw: drawTown, maxSunY: 350 },
  quarry: { draw: drawQuarry, maxSunY: 370 },
};

export const SCENE_NAMES = Object.keys(SCENES);

/** Draws the scene `name` in `light`. `seed` selects its composition, weather and direction. */
export function drawScene({ name, light: lightName }, seed) {
  const { draw, maxSunY, sunXRange = [170, 310] } = SCENES[name];
  const random = createRandom(seed);
  const light = LIGHTS[lightName];
  const sun = {
    x: random.getNumber(...sunXRange),
    y: Math.min(maxSunY, random.getNumber(...light.sunYRange)),
  };
  const context = { light, random, sun };
  const isMirrored = random.getBoolean();
  const origin = { x: isMirrored ? CANVAS_SIZE : 0, y: 0, isMirrored };
  return drawDocument(drawAt(origin, [drawSky(context), draw(context)]));
}

/** Returns the layers of the dusk scene behind onboarding and Upgrade, from canvas row `top`. */
export function drawTitleScene(top) {
  const context = { light: LIGHTS.dusk, random: createRandom("seshat"), sun: { x: 290, y: 400 } };
  return [drawSky(context, top), drawGizaPlateau({ ...context, random: createRandom("giza") })];
}
