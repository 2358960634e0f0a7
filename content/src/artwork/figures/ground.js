import { GOLD, mixColors } from "../colors.js";
import {
  CANVAS_SIZE,
  CENTER,
  defineRadialGradient,
  drawAt,
  drawCircle,
  drawElement,
  drawEllipse,
  drawGroup,
  drawPolygon,
  drawRect,
  drawRepeated,
  drawStroke,
} from "../svg.js";

const TILE_SIZE = 125;
const PATTERN_OPACITY = { "fill-opacity": 0.12 };

function drawTiles(content) {
  const attributes = { id: "tile", width: TILE_SIZE, height: TILE_SIZE };
  return [
    drawElement("pattern", { ...attributes, patternUnits: "userSpaceOnUse" }, content),
    drawRect(0, 0, CANVAS_SIZE, CANVAS_SIZE, "url(#tile)", PATTERN_OPACITY),
  ];
}

export function drawRotatedCopies(count, content) {
  return drawRepeated(count, (index) =>
    drawGroup({ transform: `rotate(${(index * 360) / count})` }, content),
  );
}

function drawStaggeredTiles(motif) {
  return drawTiles([drawAt({ x: 31, y: 31 }, motif), drawAt({ x: 94, y: 94 }, motif)]);
}

/** Ornaments of painted ceilings and jewellery. Each takes its colour and covers the canvas. */
const PATTERNS = {
  stars: (color) => drawStaggeredTiles(drawRotatedCopies(5, drawStroke("M0 0V-17", color, 4.5))),
  rosettes: (color) =>
    drawTiles(drawAt({ x: 62, y: 62 }, drawRotatedCopies(8, drawEllipse(0, -19, 5.5, 12, color)))),
  water: (color) => drawTiles(drawStroke("M0 45l31.25 34l31.25-34l31.25 34l31.25-34", color, 7)),
  feathers: (color) =>
    drawTiles(
      drawStroke(
        "M0 0a62.5 62 0 0 0 125 0M-62.5 62a62.5 62 0 0 0 125 0a62.5 62 0 0 0 125 0",
        color,
        4,
      ),
    ),
  beads: (color) =>
    drawTiles([
      drawStroke("M14 48L48 14M77 14L111 48M111 77L77 111M48 111L14 77", color, 5),
      drawCircle(62.5, 62.5, 7, color),
    ]),
  rays: (color) =>
    drawAt(
      { x: CENTER, y: CENTER },
      drawRotatedCopies(28, drawPolygon([0, 0, -34, -720, 34, -720], color, PATTERN_OPACITY)),
    ),
};

export const PATTERN_NAMES = Object.keys(PATTERNS);

export function drawGround(pigment, patternName) {
  const patternColor = mixColors(pigment.center, GOLD.light, 0.6);
  return [
    defineRadialGradient(
      "ground",
      [CENTER, CENTER - 40, 790],
      [
        [0.36, pigment.center],
        [1, pigment.edge],
      ],
    ),
    drawRect(0, 0, CANVAS_SIZE, CANVAS_SIZE, "url(#ground)"),
    PATTERNS[patternName](patternColor),
  ];
}

/** Returns the flat colour of the panel that a gold figure stands on. */
export function getPanelColor(pigment) {
  return mixColors(pigment.center, pigment.edge, 0.66);
}
