import { mixColors } from "../colors.js";
import { drawAt, drawPath, drawPolygon, drawRect, drawRepeated, drawStroke } from "../svg.js";
import { drawPerson } from "./parts/actors.js";
import { drawCliff } from "./parts/cliffs.js";
import { drawBlock, drawDoorway, drawWingedDisc } from "./parts/masonry.js";
import { addHaze } from "./parts/pyramidShapes.js";
import { drawBoulders, drawDune, drawFarHills, drawPlain } from "./parts/terrain.js";

function drawTombEntrance(context, position) {
  const { light } = context;
  return drawAt(position, [
    drawPolygon([-128, 0, -98, -206, 98, -206, 128, 0], mixColors(light.shade, light.deep, 0.3)),
    drawPolygon([92, 0, 80, -206, 98, -206, 128, 0], light.lit),
    drawDoorway(context, { x: -4, y: 0, width: 84, height: 132 }),
    drawWingedDisc(context, { x: -4, y: -157, scale: 0.85 }),
    drawRepeated(4, (index) => [
      drawRect(-66 - index * 9, index * 13, 124 + index * 18, 13, light.shade),
      drawRect(-66 - index * 9, index * 13, 124 + index * 18, 7, light.lit),
    ]),
  ]);
}

function drawNearRocks(context) {
  const { light, random } = context;
  const leftY = random.getNumber(600, 720);
  const rightY = random.getNumber(620, 760);
  return [
    drawCliff(context, {
      id: "left",
      skyline: [
        [-20, leftY],
        [110, leftY + 70],
        [210, 880],
        [380, 1010],
      ],
      bottom: 1010,
      color: light.sand[3],
    }),
    drawCliff(context, {
      id: "right",
      skyline: [
        [680, 1010],
        [820, 890],
        [910, rightY + 50],
        [1020, rightY],
      ],
      bottom: 1010,
      color: light.sand[3],
    }),
  ];
}

export function drawTombValley(context) {
  const { light, random } = context;
  const peakX = random.getNumber(470, 680);
  const peakY = random.getNumber(150, 230);
  const getY = (y) => y + random.getNumber(-35, 35);
  const peak = [
    [-20, getY(480)],
    [peakX - 290, 400],
    [peakX - 130, 320],
    [peakX, peakY],
    [peakX + 130, 310],
    [peakX + 260, 350],
    [1020, getY(400)],
  ];
  const wall = [
    [-20, getY(470)],
    [170, getY(480)],
    [330, getY(430)],
    [520, getY(420)],
    [700, getY(440)],
    [860, getY(430)],
    [1020, getY(450)],
  ];
  const doorX = random.getNumber(430, 570);
  return [
    drawCliff(context, {
      id: "peak",
      skyline: peak,
      bottom: 620,
      color: mixColors(light.shade, light.haze, 0.5),
    }),
    drawCliff(context, { id: "wall", skyline: wall, bottom: 740, color: light.middle }),
    [-1, 1].map((side) =>
      drawTombEntrance(context, {
        x: doorX + side * random.getNumber(240, 320),
        y: random.getNumber(600, 670),
        scale: random.getNumber(0.36, 0.5),
      }),
    ),
    drawPlain(context, 715),
    drawPath("M-20 650Q160 670 330 724H-20ZM1020 660Q840 680 680 724H1020Z", light.sand[0]),
    drawPath(
      `M${doorX - 80} 760C${doorX - 150} 850 520 860 330 1000H690C720 870 ${doorX + 20} 840 ${doorX + 80} 760Z`,
      light.lit,
      { "fill-opacity": 0.45 },
    ),
    drawTombEntrance(context, { x: doorX, y: 716, scale: random.getNumber(1, 1.15) }),
    drawBoulders(context, { count: 9, top: 780, bottom: 950 }),
    drawRepeated(random.getInteger(0, 3), (index) =>
      drawPerson(context, { x: doorX - 20 - index * 48, y: 830 + index * 16, scale: 1.4 }),
    ),
    drawNearRocks(context),
  ];
}

/** Draws one bench of a quarry face: a row of blocks, some already removed from its top course. */
function drawBench(context, { left, y, blockCount, hazeRatio }) {
  const { random } = context;
  const light = addHaze(context.light, hazeRatio);
  return drawRepeated(blockCount, (index) => {
    const x = left + index * 112;
    const height = random.pickItem([62, 104, 104, 126]);
    const color = mixColors(light.lit, light.middle, random.getNumber(0.1, 0.7));
    return [
      drawPolygon(
        [
          x,
          y - height,
          x + 26,
          y - height - 18,
          x + 134,
          y - height - 18,
          x + 134,
          y - 18,
          x + 108,
          y,
        ],
        light.shade,
      ),
      drawPolygon(
        [x, y - height, x + 26, y - height - 18, x + 134, y - height - 18, x + 108, y - height],
        mixColors(light.lit, light.sun, 0.4),
      ),
      drawRect(x, y - height, 108, height + 30, color),
      drawStroke(`M${x + 20} ${y - height + 9}h72`, light.shade, 5, { "stroke-dasharray": "5 16" }),
    ];
  });
}

function drawHaulingTeam(context, position) {
  const { light } = context;
  return drawAt(position, [
    drawBlock(context, { x: 0, y: -14, width: 130, height: 104, depth: 40 }),
    drawStroke("M-12-7H180Q200-8 206-28", light.deep, 11),
    drawStroke("M36-118V-12M100-118V-12M200-20Q260-48 470-52", light.deep, 3.5),
    drawRepeated(4, (index) => drawPerson(context, { x: 272 + index * 58, y: 0, scale: 1.55 })),
  ]);
}

export function drawQuarry(context) {
  const { light, random } = context;
  const topY = random.getNumber(200, 280);
  const skyline = [
    [-20, 600],
    [170, 520],
    [330, topY + 130],
    [480, topY + 20],
    [740, topY],
    [1020, topY + 50],
  ];
  return [
    drawFarHills(context, 620, 110),
    drawCliff(context, {
      id: "cliff",
      skyline,
      bottom: 740,
      color: mixColors(light.middle, light.shade, 0.55),
    }),
    drawBench(context, { left: 470, y: 480, blockCount: 5, hazeRatio: 0.25 }),
    drawBench(context, { left: 320, y: 590, blockCount: 7, hazeRatio: 0.12 }),
    drawBench(context, { left: 170, y: 700, blockCount: 8, hazeRatio: 0 }),
    drawPlain(context, 700),
    drawStroke(
      "M640 706L684 540M676 706L716 540M650 676h32M658 644h32M666 612h32M674 580h32",
      light.deep,
      5,
    ),
    drawBoulders(context, { count: 8, top: 715, bottom: 770 }),
    drawHaulingTeam(context, { x: random.getNumber(200, 330), y: 820 }),
    drawDune(context, { y: 890, color: light.sand[2] }),
    drawBoulders(context, { count: 4, top: 915, bottom: 945 }),
    drawDune(context, { y: 965, color: light.sand[3] }),
  ];
}
