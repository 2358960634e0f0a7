import { drawAt, drawPath, drawPolygon, drawRect, drawStroke } from "../svg.js";
import { drawPerson } from "./parts/actors.js";
import { drawObelisk, drawWingedDisc, getPaintColor } from "./parts/masonry.js";
import { addHaze } from "./parts/pyramidShapes.js";
import { drawFarHills, drawPlain } from "./parts/terrain.js";

const CAPITALS = [
  "M-50-560Q-52-630-104-668Q-104-680-90-680H90Q104-680 104-668Q52-630 50-560Z",
  "M-50-560Q-76-574-68-610L-46-680H46L68-610Q76-574 50-560Z",
];

/** Draws a painted papyrus column, 710 units high. */
function drawColumn({ light }, { position, capital, paintIndex }) {
  const drawBand = (y, index) =>
    drawRect(-53, y, 106, 10, getPaintColor(light, paintIndex + index));
  return drawAt(position, [
    drawRect(-42, -712, 84, 36, light.middle),
    drawPath("M-50-16Q-64-60-60-140L-50-562H50L60-140Q64-60 50-16Z", light.lit),
    drawPath(capital, getPaintColor(light, paintIndex)),
    drawStroke(
      "M0-566V-674M-20-566Q-22-630-36-672M20-566Q22-630 36-672M-38-566L-54-630M38-566L54-630",
      light.lit,
      5,
    ),
    [-558, -542, -526, -440, -250].map(drawBand),
    drawPerson({ light }, { x: -16, y: -262, scale: 2.6 }, light.shade),
    drawStroke("M-46-24L-34-130L-17-24L0-130L17-24L34-130L46-24", getPaintColor(light, 3), 5),
    drawPath("M22-16Q32-80 28-140L22-562H50L60-140Q64-60 50-16Z", light.deep, {
      "fill-opacity": 0.3,
    }),
    drawRect(-76, -18, 152, 20, light.middle, { rx: 8 }),
  ]);
}

export function drawColumnedHall(context) {
  const { light, random } = context;
  const capital = random.pickItem(CAPITALS);
  const paintIndex = random.getInteger(0, 3);
  const axisX = random.getNumber(470, 530);
  const rows = [
    [96, 700, 0.36],
    [150, 740, 0.53],
    [245, 810, 0.77],
    [415, 930, 1.14],
  ];
  const drawRow = ([offsetX, y, scale], index) => {
    const rowContext = { ...context, light: addHaze(light, 0.54 - index * 0.18) };
    const lintelY = y - 770 * scale;
    const drawLintel = (x, width) => [
      drawRect(x, lintelY, width, 60 * scale, rowContext.light.middle),
      drawRect(x, lintelY + 48 * scale, width, 12 * scale, rowContext.light.shade),
      drawRect(
        x,
        lintelY + 14 * scale,
        width,
        14 * scale,
        getPaintColor(rowContext.light, paintIndex + 1),
      ),
    ];
    const isSpanned = index === 0 || index === rows.length - 1;
    const gap = isSpanned ? 0 : offsetX - 56 * scale;
    return [
      [-1, 1].map((side) =>
        drawColumn(rowContext, {
          position: { x: axisX + side * offsetX, y, scale },
          capital,
          paintIndex,
        }),
      ),
      drawLintel(axisX - gap - 600, 601),
      drawLintel(axisX + gap, 600),
    ];
  };
  return [
    drawFarHills(context, 670, 50),
    drawPlain(context, 668),
    drawPolygon(
      [axisX - 50, 668, axisX + 50, 668, axisX + 330, 1000, axisX - 330, 1000],
      light.lit,
      { "fill-opacity": 0.4 },
    ),
    rows.map(([, y, scale]) =>
      drawRect(0, y - 4, 1000, 30 * scale, light.deep, { "fill-opacity": 0.22 }),
    ),
    drawObelisk(context, { x: axisX, y: 680, scale: 0.42 }),
    rows.map(drawRow),
    drawWingedDisc(context, { x: axisX, y: 86, scale: 2.4 }),
    drawPerson(context, { x: axisX + random.getNumber(-70, 50), y: 800, scale: 1.6 }),
  ];
}
