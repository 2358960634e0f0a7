import { drawFramingPalms } from "./parts/palms.js";
import { addHaze, drawPyramid } from "./parts/pyramidShapes.js";
import { drawDune, drawFarHills, drawForegroundDunes } from "./parts/terrain.js";

export function drawPyramids(context) {
  const { light, random } = context;
  const far = { ...context, light: addHaze(light, 0.35) };
  const corner = random.getNumber(0.15, 0.45);
  return [
    drawFarHills(context, 670, 60),
    drawPyramid(far, { x: 190, y: 690, height: 200, corner }),
    drawPyramid(far, { x: 830, y: 690, height: 170, corner }),
    drawPyramid(context, { x: 520, y: 710, height: 420, corner }),
    drawDune(context, { y: 690, amplitude: 14, color: light.sand[0] }),
    drawDune(context, { y: 750, color: light.sand[1] }),
    drawForegroundDunes(context),
    drawFramingPalms(context),
  ];
}
