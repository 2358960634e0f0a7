import { drawAt, drawPolygon, drawRect, drawRepeated } from "../svg.js";
import { drawCaravan, drawPerson } from "./parts/actors.js";
import { drawBlock, drawDoorway } from "./parts/masonry.js";
import { drawFramingPalms, drawGrove, drawPalm } from "./parts/palms.js";
import { drawBushes, drawReeds } from "./parts/plants.js";
import { addHaze, drawFrustum, drawPyramid } from "./parts/pyramidShapes.js";
import {
  drawBoulders,
  drawDune,
  drawFarHills,
  drawForegroundDunes,
  drawPlain,
  drawWater,
} from "./parts/terrain.js";

function drawDesertForeground(context) {
  const { light, random } = context;
  return [
    drawDune(context, { y: 765, amplitude: 24, color: light.sand[1] }),
    random.getBoolean()
      ? drawCaravan(context, { x: random.getNumber(480, 720), y: 812, scale: 0.85 })
      : drawBoulders(context, { count: 6, top: 790, bottom: 830 }),
    drawForegroundDunes(context, 850),
    drawFramingPalms(context),
  ];
}

function drawFloodForeground(context) {
  const { light, random } = context;
  const grove = { y: 778, height: 135, color: light.foliage[2] };
  return [
    drawBushes(context, { y: 768, height: 24, color: light.foliage[1] }),
    drawGrove(context, { ...grove, left: 0, right: 300, count: random.getInteger(2, 4) }),
    drawGrove(context, { ...grove, left: 740, right: 1000, count: random.getInteger(2, 4) }),
    drawWater(context, 778),
    [60, 190, 920].map((x) =>
      drawReeds(context, { x, y: 1005, height: 170, color: light.foreground }),
    ),
  ];
}

function drawForeground(context) {
  const draw = context.random.getBoolean(0.68) ? drawDesertForeground : drawFloodForeground;
  return [
    drawDune(context, { y: 708, amplitude: 10, color: context.light.sand[0] }),
    draw(context),
  ];
}

function drawFarPyramids(context, corner) {
  const { light, random } = context;
  const farContext = { ...context, light: addHaze(light, 0.4) };
  const xs = random.pickItem([[150, 860], [130], [870], [90, 230, 880], [760, 920]]);
  return [
    drawFarHills(context, 690, 70),
    xs.map((x) =>
      drawPyramid(farContext, { x, y: 712, height: random.getNumber(130, 240), corner }),
    ),
  ];
}

export function drawPyramids(context) {
  const { light, random } = context;
  const corner = random.getNumber(0.05, 0.5);
  const x = random.getNumber(470, 560);
  const satelliteContext = { ...context, light: { ...light, lit: light.middle } };
  const satelliteX = x + random.pickItem([-270, 290]);
  return [
    drawFarPyramids(context, corner),
    drawPyramid(context, { x, y: 722, height: random.getNumber(370, 470), corner }),
    drawRepeated(random.getInteger(0, 2), (index) =>
      drawPyramid(satelliteContext, {
        x: satelliteX + index * 105,
        y: 726,
        height: 100 - index * 18,
        corner,
      }),
    ),
    drawForeground(context),
  ];
}

/** Draws a wall with the projecting panels of a palace facade. */
function drawPanelledWall({ light }, { y, height }) {
  return [
    drawRect(60, y - height, 880, height, light.middle),
    drawRepeated(15, (index) => [
      drawRect(60 + index * 60, y - height - 5, 34, height + 5, light.lit),
      drawRect(94 + index * 60, y - height - 5, 8, height + 5, light.shade),
      drawRect(73 + index * 60, y - height + 10, 7, height - 10, light.middle),
    ]),
  ];
}

export function drawStepPyramid(context) {
  const { light, random } = context;
  const corner = random.getNumber(0.15, 0.5);
  const steps = drawRepeated(6, (index) => {
    const y = -index * 70;
    const bottomRadius = 370 - index * 55;
    return [
      drawFrustum(light, { y, height: 71, bottomRadius, topRadius: bottomRadius - 24, corner }),
      drawRect(-bottomRadius + 3, y - 9, bottomRadius * 2 - 6, 9, light.deep, {
        "fill-opacity": 0.16,
      }),
    ];
  });
  return [
    drawFarPyramids(context, corner),
    drawAt({ x: random.getNumber(480, 540), y: 716, scale: random.getNumber(0.9, 1.08) }, steps),
    random.getBoolean() ? drawPanelledWall(context, { y: 722, height: 58 }) : [],
    drawForeground(context),
  ];
}

export function drawBentPyramid(context) {
  const { light, random } = context;
  const corner = random.getNumber(0.15, 0.45);
  return [
    drawFarPyramids(context, corner),
    drawAt({ x: random.getNumber(480, 540), y: 720, scale: random.getNumber(0.94, 1.08) }, [
      drawFrustum(light, { height: 206, bottomRadius: 372, topRadius: 250, corner }),
      drawFrustum(addHaze(light, 0.1), {
        y: -205,
        height: 205,
        bottomRadius: 250,
        topRadius: 0,
        corner,
      }),
      drawPolygon([-372, 0, -322, -84, -290, -70, -276, -40, -236, -30, -220, 0], light.middle),
    ]),
    drawForeground(context),
  ];
}

function drawMastaba(context, position) {
  const { light } = context;
  return drawAt(position, [
    drawBlock(context, { x: -290, y: 0, width: 430, height: 200, depth: 150, batter: 44 }),
    drawPolygon([-246, -200, -160, -224, 190, -224, 246, -200], light.middle),
    drawDoorway(context, { x: -10, y: 0, width: 62, height: 116 }),
    drawRect(-186, -104, 50, 104, light.middle),
    drawRect(-170, -84, 18, 84, light.shade),
    drawRect(-196, -116, 70, 12, light.shade),
  ]);
}

export function drawMastabas(context) {
  const { light, random } = context;
  const getFarContext = (ratio) => ({ ...context, light: addHaze(light, ratio) });
  const offsetX = random.getNumber(-70, 70);
  return [
    drawFarHills(context, 520, 60),
    drawPyramid(getFarContext(0.45), {
      x: random.getNumber(600, 800),
      y: 520,
      height: random.getNumber(190, 300),
      corner: 0.3,
    }),
    drawPlain(context, 516),
    drawRepeated(5, (index) =>
      drawMastaba(getFarContext(0.6), { x: 80 + offsetX + index * 215, y: 545, scale: 0.28 }),
    ),
    [90, 900].map((x) => drawMastaba(getFarContext(0.38), { x: x + offsetX, y: 630, scale: 0.52 })),
    drawMastaba(context, { x: 510 + offsetX / 3, y: 735, scale: random.getNumber(1, 1.15) }),
    drawRepeated(random.getInteger(1, 3), (index) =>
      drawPerson(context, { x: 410 - index * 56, y: 785, scale: 1.35 }),
    ),
    drawBoulders(context, { count: 5, top: 790, bottom: 830 }),
    drawForegroundDunes(context, 860),
    drawFramingPalms(context, 330),
  ];
}

/** The fixed composition of the onboarding and Upgrade pictures. */
export function drawGizaPlateau(context) {
  const { light } = context;
  const farContext = { ...context, light: addHaze(light, 0.3) };
  const palm = { y: 1040, color: light.foreground };
  return [
    drawFarHills(context, 690, 60),
    drawPyramid(farContext, { x: 190, y: 712, height: 215, corner: 0.3 }),
    drawPyramid(farContext, { x: 850, y: 712, height: 200, corner: 0.3 }),
    drawPyramid(context, { x: 530, y: 722, height: 430, corner: 0.3 }),
    drawDune(context, { y: 708, amplitude: 10, color: light.sand[0] }),
    drawDune(context, { y: 760, amplitude: 24, color: light.sand[1] }),
    drawCaravan(context, { x: 600, y: 800, scale: 0.7 }),
    drawForegroundDunes(context, 850),
    drawPalm(context, { ...palm, x: 40, height: 360 }),
    drawPalm(context, { ...palm, x: 190, height: 270 }),
    drawPalm(context, { ...palm, x: 950, height: 340 }),
  ];
}
