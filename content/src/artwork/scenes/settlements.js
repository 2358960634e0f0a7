import { mixColors } from "../colors.js";
import { drawAt, drawPath, drawPolygon, drawRect, drawRepeated, drawStroke } from "../svg.js";
import { drawCaravan, drawSailingBoat, drawSkiff } from "./parts/actors.js";
import { drawCliff } from "./parts/cliffs.js";
import { drawBlock, drawCornice, drawDoorway, getPaintColor } from "./parts/masonry.js";
import { drawFramingPalms, drawGrove } from "./parts/palms.js";
import { drawBushes, drawReeds } from "./parts/plants.js";
import { addHaze } from "./parts/pyramidShapes.js";
import { drawFarHills, drawForegroundDunes, drawPlain, drawWater } from "./parts/terrain.js";

/** Draws a mud-brick wall or tower with rounded battlements, centred on `x`. */
function drawRampart(context, { x, y = 0, width, height, depth = 0, batter = 0, color }) {
  const { light } = context;
  const left = x - width / 2;
  const topWidth = width - 2 * batter;
  const merlonCount = Math.round(topWidth / 27);
  const pitch = (topWidth + depth) / merlonCount;
  return [
    drawRepeated(merlonCount, (index) =>
      drawRect(left + batter + index * pitch + 1, y - height - 20, pitch - 7, 40, color, {
        rx: 10,
      }),
    ),
    drawBlock(context, { x: left, y, width, height, depth, batter, color }),
    drawStroke(`M${left + batter + 4} ${y - height + 22}h${topWidth - 8}`, light.shade, 6, {
      "stroke-dasharray": "1 15",
    }),
    [-0.16, 0.16].map((ratio) =>
      drawRect(x + ratio * width - 4, y - height + 50, 8, 32, light.opening),
    ),
  ];
}

function drawFort(context) {
  const { light, random } = context;
  const gateHeight = random.getNumber(260, 300);
  const keepX = random.pickItem([-170, 0, 170]);
  const tower = { depth: 24, batter: 12, color: light.lit };
  const farLight = addHaze(light, 0.25);
  return [
    drawStroke(`M${keepX} -340v-110`, light.deep, 5),
    drawPath(`M${keepX} -450q30-8 44 6t38 6q-20 18-42 10t-40 8Z`, getPaintColor(light, 0)),
    drawRampart(
      { ...context, light: farLight },
      { ...tower, x: keepX, width: 230, height: 345, color: farLight.middle },
    ),
    drawRampart(context, { x: 0, width: 700, height: 185, color: light.middle }),
    [-345, 325].map((x) => drawRampart(context, { ...tower, x, y: 8, width: 108, height: 232 })),
    drawDoorway(context, { x: 0, y: 0, width: 58, height: 116 }),
    [-122, 104].map((x) =>
      drawRampart(context, { ...tower, x, y: 12, width: 116, height: gateHeight }),
    ),
  ];
}

function drawRiverForeground(context, y) {
  const { light, random } = context;
  const x = random.pickItem([230, 770]);
  return [
    drawWater(context, y),
    random.getBoolean(0.7)
      ? drawSailingBoat(context, { x, y: y + 105, scale: 0.68 })
      : drawSkiff(context, { x, y: y + 95, scale: 0.9 }),
    [1000 - x, 40, 960].map((reedX) =>
      drawReeds(context, { x: reedX, y: 1005, height: 150, color: light.foreground }),
    ),
  ];
}

function drawRoadForeground(context, y) {
  return [
    drawCaravan(context, { x: context.random.getNumber(450, 680), y: y + 20, scale: 1.05 }),
    drawForegroundDunes(context, y + 70),
    drawFramingPalms(context, 330),
  ];
}

export function drawFortress(context) {
  const { light, random } = context;
  const skyline = [
    [-20, 780],
    [70, 700],
    [130, 672],
    [500, 680],
    [870, 672],
    [940, 710],
    [1020, 780],
  ];
  return [
    drawFarHills(context, 640, 130),
    drawPlain(context, 640),
    drawAt({ x: 500, y: 680, scale: random.getNumber(0.9, 1) }, drawFort(context)),
    drawCliff(context, { id: "rock", skyline, bottom: 792, color: light.sand[1] }),
    drawPolygon([468, 676, 532, 676, 580, 792, 420, 792], light.sand[0]),
    random.pickItem([drawRiverForeground, drawRiverForeground, drawRoadForeground])(context, 790),
  ];
}

const ROOF_FEATURES = [
  () => [],
  // An awning.
  (light, paintIndex) => [
    drawStroke("M24 0V-36M90 0V-36", light.deep, 4),
    drawPolygon([12, -32, 22, -46, 94, -46, 102, -32], getPaintColor(light, paintIndex)),
  ],
  // A wind catcher.
  (light) => [
    drawPolygon([24, 0, 24, -36, 78, 0], light.middle),
    drawRect(20, -36, 9, 36, light.deep),
  ],
  // Two grain bins.
  (light) => drawPath("M16 0Q16-42 38-44Q60-42 60 0ZM64 0Q64-32 82-34Q100-32 100 0Z", light.middle),
];

function drawHouse(context, position) {
  const { light, random } = context;
  const height = random.pickItem([92, 110, 150, 172]);
  const color = random.pickItem([
    light.lit,
    mixColors(light.lit, light.middle, 0.55),
    mixColors(light.lit, "#FFFFFF", 0.4),
  ]);
  const doorX = random.pickItem([22, 70]);
  return drawAt(position, [
    drawAt({ x: 0, y: -height }, random.pickItem(ROOF_FEATURES)(light, random.getInteger(0, 1))),
    drawBlock(context, { x: 0, y: 0, width: 122, height, depth: 34, batter: 4, color }),
    drawStroke(`M14 ${12 - height}h98`, light.shade, 5, { "stroke-dasharray": "0.1 16" }),
    [24, 54, 84].map((x) => drawRect(x, 26 - height, 13, 16, light.opening)),
    drawRect(doorX - 5, -46, 34, 46, getPaintColor(light, 0)),
    drawRect(doorX, -40, 24, 40, light.opening),
  ]);
}

export function drawTown(context) {
  const { light, random } = context;
  const templeX = random.getNumber(420, 620);
  const farContext = { ...context, light: addHaze(light, 0.3) };
  const drawStreet = ({ left, y, count, scale, hazeRatio }) =>
    drawRepeated(count, (index) =>
      drawHouse(
        { ...context, light: addHaze(light, hazeRatio) },
        { x: left + index * 168 * scale, y: y + random.getNumber(-6, 6), scale },
      ),
    );
  return [
    drawFarHills(context, 590, 110),
    drawPlain(context, 586),
    [-92, 92].map((offsetX) => [
      drawBlock(farContext, {
        x: templeX + offsetX - 78,
        y: 590,
        width: 146,
        height: 250,
        depth: 10,
        batter: 22,
      }),
      drawCornice(farContext, { x: templeX + offsetX, y: 340, width: 112, height: 20 }),
    ]),
    drawRect(templeX - 40, 410, 80, 180, farContext.light.middle),
    drawRect(templeX - 16, 440, 32, 150, farContext.light.opening),
    drawBushes(context, { y: 600, height: 36, color: light.foliage[0] }),
    drawStreet({ left: 90, y: 620, count: 7, scale: 0.7, hazeRatio: 0.28 }),
    drawGrove(context, {
      left: 20,
      right: 300,
      y: 700,
      count: 2,
      height: 290,
      color: light.foliage[2],
    }),
    drawGrove(context, {
      left: 740,
      right: 980,
      y: 700,
      count: 2,
      height: 290,
      color: light.foliage[2],
    }),
    drawStreet({ left: random.getNumber(-90, -10), y: 750, count: 6, scale: 1.08, hazeRatio: 0 }),
    random.pickItem([drawRiverForeground, drawRoadForeground])(context, 790),
  ];
}
