import { mixColors } from "../../colors.js";
import {
  CANVAS_SIZE,
  defineLinearGradient,
  drawAt,
  drawPath,
  drawPolygon,
  drawRect,
  drawRepeated,
  drawStroke,
} from "../../svg.js";

/** Layers extend below the canvas so that they also fill a portrait picture. */
const BOTTOM_Y = 1100;

/** Draws a rolling layer whose crest stays within about `amplitude` of row `y`. */
export function drawDune({ light, random }, { y, amplitude = 30, color }) {
  const [startY, middleY, endY] = drawRepeated(
    3,
    () => y + random.getNumber(-0.6, 0.6) * amplitude,
  );
  const middleX = random.getNumber(380, 620);
  const bend = random.pickItem([-1, 1]) * amplitude;
  const crest =
    `M-10 ${startY}C150 ${startY + bend} ${middleX - 200} ${middleY + bend} ${middleX} ${middleY}` +
    `S860 ${endY - bend} 1010 ${endY}`;
  return [
    drawPath(`${crest}V${BOTTOM_Y}H-10Z`, color),
    drawStroke(crest, mixColors(color, light.lit, 0.22), 3),
  ];
}

/** Draws the two nearest layers of sand, the first with its crest at row `y`. */
export function drawForegroundDunes(context, y = 830) {
  return [
    drawDune(context, { y, amplitude: 44, color: context.light.sand[2] }),
    drawDune(context, { y: y + 85, amplitude: 40, color: context.light.sand[3] }),
  ];
}

/** Draws level ground from row `y`, darkening towards the viewer. */
export function drawPlain({ light }, y) {
  return [
    defineLinearGradient(
      "plain",
      [0, y, 0, CANVAS_SIZE],
      [
        [0, light.sand[0]],
        [0.45, light.sand[1]],
        [1, light.sand[2]],
      ],
    ),
    drawRect(0, y, CANVAS_SIZE, BOTTOM_Y - y, "url(#plain)"),
  ];
}

/** Draws two hazy lines of flat-topped hills, at most `height` above row `y`. */
export function drawFarHills({ light, random }, y, height = 90) {
  return [0.5, 0.1].map((skyRatio, layerIndex) => {
    const coordinates = [-60, y + 60];
    let x = -60;
    while (x < CANVAS_SIZE) {
      const topY = y - height * random.getNumber(0.25, 1) * (1 - layerIndex * 0.45);
      const width = random.getNumber(50, 150);
      coordinates.push(x, topY, x + width, topY + random.getNumber(-6, 6));
      x += width + random.getNumber(25, 70);
    }
    const color = mixColors(light.haze, light.sky[3], skyRatio);
    return drawPolygon([...coordinates, x, y, x, y + 60], color);
  });
}

/** Scatters `count` boulders between rows `top` and `bottom`, the nearer ones larger. */
export function drawBoulders({ light, random }, { count, top, bottom }) {
  return drawRepeated(count, (index) => {
    const depth = index / count;
    const position = { x: random.getNumber(30, 970), y: top + depth * (bottom - top) };
    return drawAt({ ...position, scale: random.getNumber(0.35, 0.7) + depth * 0.5 }, [
      drawPolygon([-26, 0, 62, 3, 26, -8], light.deep, { "fill-opacity": 0.25 }),
      drawPolygon([-26, 0, -17, -19, 4, -25, 22, -15, 28, 0], light.shade),
      drawPolygon([-26, 0, -17, -19, 4, -25, 2, -9, -6, 0], light.middle),
    ]);
  });
}

/** Draws water from row `y`, with ripples and the reflection of the sun. */
export function drawWater({ light, random, sun }, y, bottom = CANVAS_SIZE) {
  const stops = light.water.map((color, index) => [[0, 0.42, 1][index], color]);
  const drawRipple = (centerX, depth, width, opacity) =>
    drawStroke(
      `M${centerX - width / 2} ${y + depth * (bottom - y)}h${width}`,
      light.sun,
      3 + depth * 4,
      {
        "stroke-opacity": opacity,
      },
    );
  return [
    defineLinearGradient("water", [0, y, 0, bottom], stops),
    drawRect(0, y, CANVAS_SIZE, bottom - y, "url(#water)"),
    drawRepeated(10, (index) =>
      drawRipple(
        sun.x + random.getNumber(-26, 26),
        0.04 + index * 0.06,
        random.getNumber(40, 150),
        0.7 - index * 0.06,
      ),
    ),
    drawRepeated(14, () =>
      drawRipple(
        random.getNumber(0, CANVAS_SIZE),
        random.getNumber(0.1, 0.95),
        random.getNumber(40, 130),
        0.16,
      ),
    ),
  ];
}
