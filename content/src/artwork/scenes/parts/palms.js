import { drawAt, drawCircle, drawGroup, drawPath, drawPolygon, drawRepeated } from "../../svg.js";

const TRUNK_HEIGHT = 300;
const FROND_ANGLES = [-82, -56, -30, -6, 20, 46];

/** Returns the polygon of a frond that points right and droops, with a toothed lower edge. */
function traceFrond(length, droop, toothCount) {
  const getSpinePoint = (ratio) => [length * ratio, droop * ratio * (2 * ratio - 1.2)];
  const upperEdge = drawRepeated(9, (index) => getSpinePoint(index / 8));
  const lowerEdge = drawRepeated(toothCount, (index) => {
    const ratio = 1 - (index + 1) / (toothCount + 1);
    const [x, y] = getSpinePoint(ratio);
    const depth = 5 + 17 * Math.sin(Math.PI * ratio);
    return [x + 3, y + 5, x + 7, y + depth, x - 7, y + 4];
  });
  return [...upperEdge, ...lowerEdge].flat().map((value) => value.toFixed(1));
}

/** Draws a date palm whose trunk is `height` units high and stands at (x, y). */
export function drawPalm({ random }, { x, y, height, color, trunkColor = color }) {
  const lean = random.getNumber(-45, 45);
  const trunk =
    `M-12 0Q${-8 - lean * 0.2} -160 ${lean - 6} ${-TRUNK_HEIGHT}h12` +
    `Q${8 - lean * 0.2} -160 12 0Z`;
  const toothCount = height > 150 ? 9 : 3;
  const drawCrownHalf = () =>
    FROND_ANGLES.map((angle) =>
      drawPolygon(traceFrond(random.getNumber(100, 132), 48, toothCount), color, {
        transform: `rotate(${angle + random.getInteger(-7, 7)})`,
      }),
    );
  return drawAt({ x, y, scale: height / TRUNK_HEIGHT }, [
    drawPath(trunk, trunkColor),
    drawAt({ x: lean, y: -TRUNK_HEIGHT }, [
      drawCrownHalf(),
      drawGroup({ transform: "scale(-1 1)" }, drawCrownHalf()),
      drawCircle(0, 3, 13, color),
    ]),
  ]);
}

/** Draws `count` palms of up to `height`, spread from `left` to `right` along row `y`. */
export function drawGrove(context, { left, right, count, height, ...palm }) {
  const { random } = context;
  return drawRepeated(count, (index) => {
    const x = left + ((index + random.getNumber(0.1, 0.9)) * (right - left)) / count;
    return drawPalm(context, { ...palm, x, height: height * random.getNumber(0.62, 1) });
  });
}

/** Draws silhouetted palms at the edges of the picture, and the dark ground that they stand on. */
export function drawFramingPalms(context, height = 380) {
  const { light, random } = context;
  const grove = { y: 985, height, color: light.foreground };
  return [
    drawGrove(context, { ...grove, left: 20, right: 170, count: random.getInteger(0, 2) }),
    drawGrove(context, { ...grove, left: 840, right: 990, count: random.getInteger(1, 2) }),
    drawPath("M0 940Q200 930 420 975T1000 930V1100H0Z", light.foreground),
  ];
}
