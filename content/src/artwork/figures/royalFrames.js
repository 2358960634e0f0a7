import { measureSign } from "../fonts.js";
import { CENTER, drawPath, drawRect, drawRepeated, drawStroke } from "../svg.js";
import { drawGoldSigns, GOLD_PAINT, SHADOW_ATTRIBUTES } from "./gold.js";
import { getPanelColor } from "./ground.js";
import { getSignCorners, layOutSigns } from "./signLayout.js";

const FALCON_SIGN = "𓅃";

const CARTOUCHE = { centerY: 486, height: 730, padding: 38, maxFontSize: 270 };
const CARTOUCHE_WIDTHS = [350, 390, 430, 470];
const LEGIBLE_FONT_SIZE = 165;

/** Returns the largest scale at which `block` fits a vertical capsule of the given half sizes. */
function getCapsuleScale(block, radius, halfHeight) {
  const straightLength = halfHeight - radius;
  const scales = getSignCorners(block).map(([signedX, signedY]) => {
    const [x, y] = [Math.abs(signedX), Math.abs(signedY)];
    if (y * radius <= straightLength * x) return radius / x;
    // Solves |scale * (x, y) - (0, straightLength)| = radius.
    const squaredLength = x ** 2 + y ** 2;
    const discriminant = squaredLength * radius ** 2 - (x * straightLength) ** 2;
    return (y * straightLength + Math.sqrt(discriminant)) / squaredLength;
  });
  return Math.min(...scales);
}

/** Returns the narrowest cartouche in which `signs` are legible or nearly as large as possible. */
export function layOutCartouche(signs) {
  const { centerY, height, padding, maxFontSize } = CARTOUCHE;
  const layouts = CARTOUCHE_WIDTHS.map((width) => {
    const { placements } = layOutSigns(signs, { x: CENTER, y: centerY }, (block) =>
      Math.min(maxFontSize, getCapsuleScale(block, width / 2 - padding, height / 2 - padding)),
    );
    return { width, top: centerY - height / 2, height, placements };
  });
  const fontSizes = layouts.map(({ placements }) =>
    Math.max(...placements.map((it) => it.fontSize)),
  );
  const minFontSize = Math.min(LEGIBLE_FONT_SIZE, Math.max(...fontSizes) * 0.93);
  return layouts[fontSizes.findIndex((fontSize) => fontSize >= minFontSize)];
}

function traceCapsule({ width, top, height }, inset) {
  const radius = width / 2 - inset;
  const arc = `a${radius} ${radius} 0 0 1`;
  const start = `M${CENTER - radius} ${top + width / 2}`;
  return `${start}${arc} ${2 * radius} 0v${height - width}${arc} ${-2 * radius} 0Z`;
}

export function drawCartouche({ signs }, pigment) {
  const layout = layOutCartouche(signs);
  const ring = traceCapsule(layout, 0);
  const baseY = layout.top + layout.height + 17;
  const base = `M${CENTER - layout.width / 2 + 8} ${baseY}h${layout.width - 16}`;
  return [
    drawStroke(ring + base, "#000", 28, SHADOW_ATTRIBUTES),
    drawPath(ring, getPanelColor(pigment)),
    drawStroke(ring + base, GOLD_PAINT, 22),
    drawStroke(traceCapsule(layout, 21), GOLD_PAINT, 3, { "stroke-opacity": 0.6 }),
    drawRect(CENTER - 50, baseY - 33, 100, 47, GOLD_PAINT, { rx: 9 }),
    drawRepeated(4, (index) =>
      drawStroke(`M${CENTER - 30 + index * 20} ${baseY - 28}v37`, pigment.edge, 3.5),
    ),
    drawGoldSigns(layout.placements, pigment.inlay),
  ];
}

const SEREKH = { top: 352, facadeTop: 700, bottom: 885, padding: 34, falconSize: 245 };

function drawPalaceFacade(left, width, pigment) {
  const { facadeTop, bottom } = SEREKH;
  const bayWidth = (width - 20) / 3;
  const nicheTop = facadeTop + 62;
  return [
    drawRect(left, facadeTop, width, bottom - facadeTop, GOLD_PAINT),
    drawRepeated(12, (index) =>
      drawRect(left + 19 + (index * (width - 26)) / 12, facadeTop + 15, 16, 30, pigment.inlay),
    ),
    drawRepeated(3, (index) => {
      const x = left + 10 + (index + 0.5) * bayWidth;
      return [
        drawRect(x - bayWidth * 0.4, nicheTop, bayWidth * 0.8, bottom - nicheTop - 8, pigment.edge),
        drawStroke(`M${x - 25} ${bottom - 6}V${nicheTop + 22}h50V${bottom - 6}`, GOLD_PAINT, 10),
        drawRect(x - 9, nicheTop + 42, 18, bottom - nicheTop - 50, pigment.inlay),
      ];
    }),
  ];
}

export function drawSerekh({ signs }, pigment) {
  const { top, facadeTop, bottom, padding, falconSize } = SEREKH;
  const name = layOutSigns(signs, { x: CENTER, y: (top + facadeTop) / 2 + 4 }, (block) =>
    Math.min(290, 370 / block.width, (facadeTop - top - 2 * padding) / block.height),
  );
  const width = Math.max(350, name.width + 2 * padding + 10);
  const left = CENTER - width / 2;
  const frame = `M${left} ${top}h${width}V${bottom}H${left}Z`;
  const falcon = measureSign(FALCON_SIGN);
  const falconPlacement = {
    sign: FALCON_SIGN,
    x: CENTER - (falcon.width * falconSize) / 2 + 12,
    y: top - 10 - falcon.height * falconSize,
    fontSize: falconSize,
  };
  return [
    drawStroke(frame, "#000", 24, SHADOW_ATTRIBUTES),
    drawPath(frame, getPanelColor(pigment)),
    drawPalaceFacade(left, width, pigment),
    drawStroke(frame, GOLD_PAINT, 18),
    drawGoldSigns([falconPlacement], pigment.edge),
    drawGoldSigns(name.placements, pigment.inlay),
  ];
}
