import { mixColors } from "../colors.js";
import { drawAt, drawPolygon, drawRect } from "../svg.js";
import { drawPerson } from "./parts/actors.js";
import { drawCliff } from "./parts/cliffs.js";
import { drawColossus, drawCornice, drawDoorway } from "./parts/masonry.js";
import { drawFramingPalms } from "./parts/palms.js";
import { drawBushes } from "./parts/plants.js";
import {
  drawBoulders,
  drawFarHills,
  drawForegroundDunes,
  drawPlain,
  drawWater,
} from "./parts/terrain.js";

export function drawRockTemple(context) {
  const { light, random } = context;
  const topY = random.getNumber(215, 260);
  const skyline = [
    [-20, 560],
    [90, 430],
    [200, topY + 50],
    [420, topY],
    [680, topY + 10],
    [860, topY + 90],
    [1020, 470],
  ];
  const statueXs = random.pickItem([
    [-232, -108, 108, 232],
    [-232, -108, 108, 232],
    [-150, 150],
  ]);
  return [
    drawFarHills(context, 640, 120),
    drawCliff(context, { id: "cliff", skyline, bottom: 760, color: light.middle }),
    drawAt({ x: 510, y: 735 }, [
      drawPolygon(
        [-335, 0, -290, -392, 290, -392, 335, 0],
        mixColors(light.shade, light.deep, 0.45),
      ),
      drawPolygon([312, 0, 276, -392, 290, -392, 335, 0], light.lit),
      drawCornice(context, { x: 0, y: -384, width: 570, height: 24 }),
      drawDoorway(context, { x: 0, y: 0, width: 50, height: 140 }),
      drawRect(-26, -290, 52, 104, light.deep),
      drawPerson(context, { x: -6, y: -188, scale: 1.55 }, light.middle),
      statueXs.map((x) => drawColossus(context, { x, y: 0, scale: 1.04 })),
    ]),
    drawPlain(context, 734),
    drawPerson(context, { x: 490, y: 782 }),
    random.getBoolean()
      ? [
          drawWater(context, 805),
          drawBushes(context, { y: 800, height: 12, color: light.foliage[1] }),
        ]
      : [
          drawBoulders(context, { count: 6, top: 770, bottom: 830 }),
          drawForegroundDunes(context, 860),
        ],
    drawFramingPalms(context, 290),
  ];
}
