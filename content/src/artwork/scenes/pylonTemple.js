import { drawAt, drawPath, drawPolygon, drawRect, drawRepeated, drawStroke } from "../svg.js";
import { drawPerson } from "./parts/actors.js";
import {
  drawBlock,
  drawColossus,
  drawCornice,
  drawDoorway,
  drawObelisk,
  drawSphinx,
  drawWingedDisc,
  getPaintColor,
} from "./parts/masonry.js";
import { drawFramingPalms, drawGrove } from "./parts/palms.js";
import { drawBushes } from "./parts/plants.js";
import { drawFarHills, drawForegroundDunes, drawPlain, drawWater } from "./parts/terrain.js";

/** Draws a row of striding figures in sunk relief, centred on `x` and facing the temple's axis. */
function drawRelief(context, { x, y, count, scale }) {
  return drawRepeated(count, (index) =>
    drawPerson(
      context,
      { x: x + (index - (count - 1) / 2) * 34 * scale, y, scale, isMirrored: x > 0 },
      context.light.middle,
    ),
  );
}

function drawPylonTower(context, { x, height, flagColor }) {
  const { light } = context;
  const drawFlagpole = (poleX) => [
    drawRect(poleX - 8, -height * 0.62, 16, height * 0.62, light.shade),
    drawStroke(`M${poleX} 0V${-height - 105}`, light.deep, 6),
    drawPath(`M${poleX} ${-height - 104}q26-8 40 6t34 6q-18 16-38 8t-36 6Z`, flagColor),
  ];
  return [
    drawBlock(context, { x: x - 150, y: 0, width: 284, height, depth: 16, batter: 34 }),
    drawCornice(context, { x, y: -height, width: 232 }),
    drawRelief(context, { x, y: -height + 88, count: 5, scale: 1.1 }),
    drawStroke(`M${x - 118} ${-height + 96}h224`, getPaintColor(light, 1), 6),
    drawRelief(context, { x: x - 4, y: -44, count: 1, scale: 2.5 }),
    drawRect(x - 145, -34, 276, 12, getPaintColor(light, 0)),
    [x - 72, x + 62].map(drawFlagpole),
  ];
}

function drawPylon(context) {
  const { light, random } = context;
  const height = random.getNumber(300, 350);
  const flagColor = getPaintColor(light, random.getInteger(0, 1));
  const drawGuardian = random.pickItem([
    (x) => drawObelisk(context, { x: x * 1.05, y: 24, scale: 1.12 }),
    (x) => drawColossus(context, { x, y: 22, scale: 0.66 }),
    () => [],
  ]);
  return [
    drawRect(-600, -120, 1200, 120, light.middle),
    drawRect(-600, -128, 1200, 10, light.lit),
    [-208, 208].map((x) => drawPylonTower(context, { x, height, flagColor })),
    drawRect(-88, -226, 176, 226, light.middle),
    drawDoorway(context, { x: 0, y: 0, width: 80, height: 160 }),
    drawCornice(context, { x: 0, y: -226, width: 176 }),
    drawWingedDisc(context, { x: 0, y: -204 }),
    [-118, 118].map(drawGuardian),
  ];
}

function drawSphinxAvenue(context) {
  const { light } = context;
  return [
    drawPolygon([455, 710, 545, 710, 720, 1000, 280, 1000], light.lit, { "fill-opacity": 0.5 }),
    drawPerson(context, { x: 505, y: 790, scale: 1.2 }),
    [
      [185, 780, 0.62],
      [245, 855, 0.9],
      [335, 965, 1.3],
    ].map(([offsetX, y, scale]) => [
      drawSphinx(context, { x: 500 - offsetX, y, scale }),
      drawSphinx(context, { x: 500 + offsetX, y, scale, isMirrored: true }),
    ]),
  ];
}

function drawQuay(context) {
  const { light } = context;
  return [
    drawWater(context, 780),
    drawRect(0, 756, 1000, 26, light.shade),
    drawRepeated(4, (index) =>
      drawRect(440 - index * 10, 752 + index * 9, 120 + index * 20, 6, light.lit),
    ),
    drawRepeated(6, (index) =>
      drawStroke(
        `M${190 + index * 16} ${800 + index * 22}H${440 - index * 12}M${560 + index * 12} ${800 + index * 22}H${810 - index * 16}`,
        light.lit,
        9,
        { "stroke-opacity": 0.42 - index * 0.06 },
      ),
    ),
    drawFramingPalms(context, 340),
  ];
}

function drawCourt(context) {
  return [
    drawPerson(context, { x: 470, y: 780, scale: 1.2 }),
    drawForegroundDunes(context, 850),
    drawFramingPalms(context),
  ];
}

export function drawPylonTemple(context) {
  const { light, random } = context;
  const grove = { y: 660, height: 220, count: 2, color: light.foliage[1] };
  return [
    drawFarHills(context, 620, 110),
    drawBushes(context, { y: 620, height: 40, color: light.foliage[0] }),
    drawGrove(context, { ...grove, left: 0, right: 150 }),
    drawGrove(context, { ...grove, left: 850, right: 1000 }),
    drawPlain(context, 630),
    drawAt({ x: 500, y: 712, scale: random.getNumber(0.92, 1.06) }, drawPylon(context)),
    random.pickItem([drawSphinxAvenue, drawQuay, drawCourt])(context),
  ];
}
