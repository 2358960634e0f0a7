import { mixColors } from "../../colors.js";
import {
  drawAt,
  drawEllipse,
  drawCircle,
  drawPath,
  drawPolygon,
  drawRect,
  drawRepeated,
  drawStroke,
} from "../../svg.js";

const PAINTS = ["#B5432A", "#1E7F96", "#27508F", "#1F7566"];

/** Returns the colour of temple paint number `index` (modulo the number of paints) in `light`. */
export function getPaintColor(light, index) {
  return mixColors(light.shade, PAINTS[index % PAINTS.length], light.paintRatio);
}

/** Draws a cavetto cornice, striped with paint, on a wall whose top is centred on (x, y). */
export function drawCornice({ light }, { x, y, width, height = 30 }) {
  const half = width / 2;
  const stripeCount = Math.round(width / 20);
  return drawAt({ x, y }, [
    drawPath(
      `M${-half} 0q0 ${-height * 0.8} -14 ${-height}H${half + 14}q-14 ${height * 0.2} -14 ${height}Z`,
      light.middle,
    ),
    drawRepeated(stripeCount, (index) =>
      drawRect(
        -half + ((index + 0.25) * width) / stripeCount,
        3 - height,
        10,
        height - 6,
        getPaintColor(light, index % 2),
      ),
    ),
    drawRect(-half - 16, -height - 7, width + 32, 8, light.lit),
    drawStroke(`M${-half} 0H${half}`, light.lit, 6),
    drawRect(-half, 3, width, 7, light.deep, { "fill-opacity": 0.22 }),
  ]);
}

export function drawWingedDisc({ light }, position) {
  return drawAt(position, [
    drawPath("M-62-8H62Q50 10 12 8H-12Q-50 10-62-8Z", getPaintColor(light, 1)),
    drawCircle(0, 0, 11, getPaintColor(light, 0), { stroke: light.lit, "stroke-width": 2 }),
  ]);
}

/** Draws a doorway with jambs and a lintel, whose threshold is centred on (x, y). */
export function drawDoorway({ light }, { x, y, width, height }) {
  const jamb = width * 0.24;
  return drawAt({ x, y }, [
    drawRect(-width / 2 - jamb, -height - jamb, width + 2 * jamb, height + jamb, light.lit),
    drawRect(-width / 2 - jamb * 1.5, -height - jamb * 1.7, width + 3 * jamb, jamb, light.lit),
    drawRect(-width / 2 - jamb, -height - jamb * 0.7, width + 2 * jamb, jamb * 0.3, light.shade),
    drawRect(-width / 2, -height, width, height, light.opening),
    drawPolygon(
      [
        -width / 2,
        0,
        -width / 2,
        -height,
        width / 2,
        -height,
        width / 2,
        jamb / 2 - height,
        jamb - width / 2,
        jamb / 2 - height,
        jamb - width / 2,
        0,
      ],
      light.shade,
      { "fill-opacity": 0.55 },
    ),
  ]);
}

/**
 * Draws a block with its lit front from `x` to `x + width`, and its shaded side `depth` further
 * right. `batter` is how far each wall leans inwards at the top.
 */
export function drawBlock(
  { light },
  { x, y, width, height, depth, batter = 0, color = light.lit },
) {
  const courses = drawRepeated(Math.floor(height / 24), (index) => {
    const inset = (batter * index * 24) / height;
    return `M${inset + 2} ${-index * 24}H${width + depth - inset - 2}`;
  });
  return drawAt({ x, y }, [
    drawPolygon([0, 0, width + depth + height * 0.5, 0, width + depth, 14, 20, 10], light.deep, {
      "fill-opacity": 0.2,
    }),
    drawPolygon(
      [batter, -height, width + depth - batter, -height, width + depth, 0, 2, 0],
      light.shade,
    ),
    drawPolygon([0, 0, batter, -height, width - batter, -height, width, 0], color),
    drawStroke(courses.join(""), light.deep, 2, { "stroke-opacity": 0.1 }),
  ]);
}

/** Draws an obelisk 400 units high. */
export function drawObelisk({ light }, position) {
  const granite = mixColors(light.lit, getPaintColor(light, 0), 0.32);
  return drawAt(position, [
    drawPolygon([-23, -24, -15, -366, 15, -366, 23, -24], granite),
    drawPolygon([9, -24, 6, -366, 15, -366, 23, -24], light.shade),
    drawPolygon([-15, -366, 0, -402, 15, -366], light.sun),
    drawPolygon([6, -366, 0, -402, 15, -366], light.middle),
    drawStroke("M-5-345L-7-50", light.shade, 5, { "stroke-dasharray": "14 11 3 11" }),
    drawRect(-32, -26, 64, 26, light.middle),
    drawRect(13, -26, 19, 26, light.shade),
  ]);
}

/** Draws a seated king seen from the front, 330 units high, in the double crown and the nemes. */
export function drawColossus({ light }, position) {
  const drawHalf = (color) => [
    drawRect(0, -128, 58, 108, light.shade),
    drawPath("M0-212L44-206Q56-200 55-180L52-126H39L37-176L27-128H0Z", color),
    drawPath("M0-274Q26-276 31-256L42-218L25-212V-186H13V-214H0Z", light.middle),
    drawStroke("M20-254H30M21-243H33M21-232H36M20-221H38", light.shade, 3),
    drawPath("M3-116Q22-134 43-116L39-76L34-36L42-20H4L9-36L5-76Z", color),
    drawEllipse(27, -124, 19, 7, light.middle),
    drawPath("M0-334Q9-334 8-322Q15-312 16-300L23-304L18-268H0Z", color),
  ];
  return drawAt(position, [
    drawHalf(mixColors(light.lit, light.middle, 0.5)),
    drawAt({ x: 0.5, y: 0, isMirrored: true }, drawHalf(light.lit)),
    drawPath("M-18-258H18V-238Q15-218 0-216Q-15-218-18-238Z", light.lit, {
      stroke: light.shade,
      "stroke-width": 2,
    }),
    drawStroke("M-12-246h7M5-246h7M-5-227h10M-18-266h36M-26-140h52", light.shade, 2.5),
    drawPolygon([-4, -216, 4, -216, 6, -196, -6, -196], light.shade),
    drawRect(-62, -21, 124, 21, light.middle),
    drawRect(-62, -21, 124, 5, light.lit),
  ]);
}

/** Draws a sphinx on its plinth, in profile and facing right, 150 units long. */
export function drawSphinx({ light }, position) {
  return drawAt(position, [
    drawRect(-76, -36, 152, 36, light.shade),
    drawRect(-80, -42, 160, 9, light.middle),
    drawPath(
      "M-68-42Q-74-80-40-80L10-84L16-112Q30-126 44-112L49-98L45-88L38-86L40-58L72-54V-42Z",
      light.lit,
    ),
    drawPath("M16-112Q24-120 34-118L32-70L22-72L6-86Z", light.middle),
    drawStroke("M-54-68Q-26-72-28-50H-8M14-54H60", light.middle, 4),
  ]);
}
