import { mixColors } from "../colors.js";
import { drawElement, drawEllipse, drawGroup, drawPath, drawRect, drawRepeated } from "../svg.js";
import {
  drawCaravan,
  drawFlyingDuck,
  drawHeron,
  drawSailingBoat,
  drawSkiff,
} from "./parts/actors.js";
import { drawCliff } from "./parts/cliffs.js";
import { drawFramingPalms, drawGrove } from "./parts/palms.js";
import { drawBushes, drawLotus, drawPapyrus, drawReeds } from "./parts/plants.js";
import { drawDune, drawFarHills, drawWater } from "./parts/terrain.js";

export function drawRiver(context) {
  const { light, random } = context;
  const skyline = [-20, 160, 340, 520, 700, 860, 1020].map((x) => [
    x,
    random.getNumber(470, 540) - x * 0.06,
  ]);
  const grove = { y: 604, height: 125, color: light.foliage[2] };
  const boatX = random.getNumber(450, 560);
  return [
    drawFarHills(context, 560, 110),
    drawCliff(context, {
      id: "cliff",
      skyline,
      bottom: 610,
      color: mixColors(light.middle, light.haze, 0.55),
    }),
    drawBushes(context, { y: 592, height: 26, color: light.foliage[0] }),
    drawGrove(context, { ...grove, left: 0, right: 320, count: random.getInteger(2, 5) }),
    drawGrove(context, { ...grove, left: 680, right: 1000, count: random.getInteger(2, 5) }),
    drawBushes(context, { y: 604, height: 14, color: light.foliage[1] }),
    drawWater(context, 612),
    drawRepeated(random.getInteger(0, 2), (index) =>
      drawSailingBoat(context, {
        x: [850, 150][index],
        y: 650 + index * 14,
        scale: random.getNumber(0.3, 0.42),
      }),
    ),
    drawSailingBoat(context, {
      x: boatX,
      y: 750,
      scale: random.getNumber(1.25, 1.55),
      isMirrored: random.getBoolean(),
    }),
    random.getBoolean()
      ? drawFramingPalms(context, 400)
      : drawPapyrus(context, {
          left: 850,
          right: 1000,
          y: 1010,
          count: 6,
          height: 290,
          color: light.foreground,
        }),
    [50, 170].map((x) => drawReeds(context, { x, y: 1005, height: 190, color: light.foreground })),
  ];
}

export function drawMarsh(context) {
  const { light, random } = context;
  const farColor = mixColors(light.foliage[0], light.sky[3], 0.35);
  const flockX = random.getNumber(400, 520);
  const drawClumps = (inset, thicket) => [
    drawPapyrus(context, { ...thicket, left: -10, right: inset }),
    drawPapyrus(context, { ...thicket, left: 1000 - inset, right: 1010 }),
  ];
  return [
    drawBushes(context, { y: 600, height: 44, color: farColor }),
    drawPapyrus(context, {
      left: 0,
      right: 1000,
      y: 612,
      count: 22,
      height: 120,
      color: light.foliage[0],
    }),
    drawWater(context, 610),
    drawBushes(context, { y: 610, height: 16, color: light.foliage[0] }),
    drawClumps(250, { y: 700, count: 7, height: 330, color: light.foliage[1] }),
    [40, 130, 220, 790, 880, 970].map((x) =>
      drawReeds(context, { x, y: 706, height: 110, color: light.foliage[1] }),
    ),
    drawRepeated(random.getInteger(2, 3), (index) =>
      drawFlyingDuck(light.hasMoon ? light.lit : light.deep, {
        x: flockX + index * 105,
        y: random.getNumber(290, 350) + (index % 2) * 90,
        scale: random.getNumber(0.7, 1),
      }),
    ),
    random.getBoolean(0.6)
      ? drawSkiff(context, { x: random.getNumber(470, 540), y: 745, scale: 1.6 })
      : [
          drawHeron(context, { x: 450, y: 780, scale: 2.2 }),
          drawHeron(context, { x: 640, y: 720, scale: 1.3, isMirrored: true }),
        ],
    drawRepeated(3, (index) =>
      drawLotus(context, {
        x: 300 + index * 200,
        y: random.getNumber(840, 950),
        scale: random.getNumber(0.8, 1.2),
      }),
    ),
    drawClumps(120, { y: 1010, count: 4, height: 560, color: light.foreground }),
    [40, 960].map((x) => drawReeds(context, { x, y: 1005, height: 240, color: light.foreground })),
  ];
}

export function drawOasis(context) {
  const { light, random } = context;
  const pool = "M130 730Q200 672 500 676T880 735Q900 815 560 836T130 730Z";
  const centerX = random.getNumber(450, 560);
  const grove = { y: 676, trunkColor: light.deep };
  return [
    drawFarHills(context, 560, 120),
    drawDune(context, { y: 560, amplitude: 50, color: light.sand[0] }),
    drawDune(context, { y: 640, amplitude: 30, color: light.sand[1] }),
    drawEllipse(505, 742, 440, 112, light.foliage[0]),
    drawGrove(context, {
      y: 660,
      left: 150,
      right: 860,
      count: 7,
      height: 190,
      color: light.foliage[1],
    }),
    drawBushes(context, { left: 140, right: 810, y: 672, height: 42, color: light.foliage[1] }),
    drawGrove(context, {
      ...grove,
      left: centerX - 230,
      right: centerX + 230,
      count: random.getInteger(3, 4),
      height: 400,
      color: light.foliage[2],
    }),
    drawElement("clipPath", { id: "pool" }, drawPath(pool, "#000")),
    drawGroup({ "clip-path": "url(#pool)" }, [
      drawWater(context, 640, 850),
      drawRect(0, 660, 1000, 36, light.foliage[2], { "fill-opacity": 0.45 }),
    ]),
    [150, 850].map((x) => drawReeds(context, { x, y: 775, height: 90, color: light.foliage[2] })),
    drawDune(context, { y: 868, amplitude: 24, color: light.sand[2] }),
    random.getBoolean()
      ? drawCaravan(context, { x: random.getNumber(450, 750), y: 905, scale: 1.15 })
      : [],
    drawDune(context, { y: 950, color: light.sand[3] }),
  ];
}
