import { CENTER, drawAt, drawCircle, drawPolygon, drawStroke } from "../svg.js";
import { drawGoldEmblem } from "./emblems.js";
import { drawGoldSigns, GOLD_PAINT, SHADOW_ATTRIBUTES } from "./gold.js";
import { drawRotatedCopies, getPanelColor } from "./ground.js";
import { getSignCorners, layOutSigns } from "./signLayout.js";

const RADIUS = 362;
const CONTENT_RADIUS = 322;
const MAX_FONT_SIZE = 720;
const EMBLEM_SIZE = 500;

function drawRing(radius, width) {
  return drawCircle(CENTER, CENTER, radius, "none", { stroke: GOLD_PAINT, "stroke-width": width });
}

function drawAroundCenter(count, motif) {
  return drawAt({ x: CENTER, y: CENTER }, drawRotatedCopies(count, motif));
}

const RIMS = {
  double: () => [drawRing(RADIUS, 11), drawRing(RADIUS - 18, 3)],
  beaded: (color) => [
    drawRing(RADIUS - 10, 5),
    drawAroundCenter(48, drawCircle(0, -RADIUS - 10, 7.5, color)),
  ],
  petals: (color) => [
    drawAroundCenter(32, drawPolygon([-24, 8 - RADIUS, 0, -RADIUS - 24, 24, 8 - RADIUS], color)),
    drawRing(RADIUS - 8, 7),
  ],
  blocks: (color, pigment) => [
    drawCircle(CENTER, CENTER, RADIUS, "none", { stroke: pigment.inlay, "stroke-width": 22 }),
    drawAroundCenter(24, drawStroke(`M0 ${8 - RADIUS}v-16`, color, 7)),
    drawRing(RADIUS - 12, 5),
    drawRing(RADIUS + 12, 5),
  ],
};

export const RIM_NAMES = Object.keys(RIMS);

function drawMedallion(pigment, rimName) {
  return [
    drawCircle(CENTER, CENTER, RADIUS + 4, "#000", SHADOW_ATTRIBUTES),
    drawCircle(CENTER, CENTER, RADIUS, getPanelColor(pigment)),
    RIMS[rimName]("#D9B24C", pigment),
  ];
}

function layOutMedallionSigns(signs) {
  return layOutSigns(signs, { x: CENTER, y: CENTER }, (block) => {
    const distances = getSignCorners(block).map(([x, y]) => Math.hypot(x, y));
    return Math.min(MAX_FONT_SIZE, CONTENT_RADIUS / Math.max(...distances));
  });
}

export function drawSignMedallion({ signs, rimName }, pigment) {
  const { placements } = layOutMedallionSigns(signs);
  return [drawMedallion(pigment, rimName), drawGoldSigns(placements, pigment.inlay)];
}

export function drawEmblemMedallion({ name, rimName }, pigment) {
  return [
    drawMedallion(pigment, rimName),
    drawGoldEmblem(name, { x: CENTER, y: CENTER, size: EMBLEM_SIZE }),
  ];
}
