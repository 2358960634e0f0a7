import { mkdir, readFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import wawoff2 from "wawoff2";
import { DARK_PAGE_COLOR, PIGMENTS } from "./colors.js";
import { defineGold, GOLD_PAINT } from "./figures/gold.js";
import { drawGround } from "./figures/ground.js";
import { HIEROGLYPH_FONT_PATH, measureSign, traceSign } from "./fonts.js";
import { writeFileAtomically } from "./imageFiles.js";
import { drawTitleScene } from "./scenes/drawScene.js";
import {
  CANVAS_SIZE,
  CENTER,
  defineLinearGradient,
  drawDocument,
  drawRect,
  drawStroke,
} from "./svg.js";

/** Gardiner R20, the emblem of the goddess Seshat. */
const SESHAT_SIGN = "𓋇";

function drawSeshatSign({ height, paint = GOLD_PAINT, strokeRatio = 0.016 }) {
  const size = measureSign(SESHAT_SIGN);
  const fontSize = height / size.height;
  const x = CENTER - (size.width * fontSize) / 2;
  const pathData = traceSign({ sign: SESHAT_SIGN, x, y: CENTER - height / 2, fontSize });
  return [defineGold(), drawStroke(pathData, paint, height * strokeRatio, { fill: paint })];
}

function renderSquare(content, size) {
  return sharp(Buffer.from(drawDocument(content))).resize(size, size);
}

/**
 * Renders the title scene from canvas row `top` down to `bottom`, fading from `fadeTop` into the
 * page. Lossless encoding keeps the bottom edge exactly the page colour.
 */
function renderTitleScene({ top, fadeTop, bottom, height }) {
  const width = 1170;
  const viewHeight = (CANVAS_SIZE * height) / width;
  const content = [
    drawTitleScene(top),
    defineLinearGradient(
      "fade",
      [0, fadeTop, 0, bottom],
      [
        [0, DARK_PAGE_COLOR, 0],
        [1, DARK_PAGE_COLOR, 1],
      ],
    ),
    drawRect(0, fadeTop, CANVAS_SIZE, CANVAS_SIZE, "url(#fade)"),
  ];
  return sharp(Buffer.from(drawDocument(content, [0, top, CANVAS_SIZE, viewHeight])))
    .resize(width, height, { fit: "fill" })
    .flatten({ background: DARK_PAGE_COLOR })
    .webp({ lossless: true, effort: 1 });
}

/** Writes the app's icons, its title scenes and the hieroglyph font into `outputDirectory`. */
export async function buildIdentity(outputDirectory) {
  const icon = [drawGround(PIGMENTS.lapis, "rays"), drawSeshatSign({ height: 720 })];
  const notificationIcon = drawSeshatSign({ height: 880, paint: "#FFF", strokeRatio: 0.02 });
  const images = {
    "icon.png": renderSquare(icon, 1024).flatten().png(),
    // Android guarantees only the central circle of 66/108 of the width.
    "adaptive-icon.png": renderSquare(drawSeshatSign({ height: 500 }), 1024).png(),
    "notification-icon.png": renderSquare(notificationIcon, 96).png(),
    "splash.png": renderSquare(drawSeshatSign({ height: 640 }), 1024).png(),
    "onboarding.webp": renderTitleScene({ top: -400, fadeTop: 900, bottom: 1020, height: 1700 }),
    "upgrade.webp": renderTitleScene({ top: 90, fadeTop: 690, bottom: 852, height: 900 }),
  };

  await mkdir(outputDirectory, { recursive: true });
  for (const [fileName, image] of Object.entries(images)) {
    await writeFileAtomically(path.join(outputDirectory, fileName), await image.toBuffer());
  }
  const font = await wawoff2.decompress(await readFile(HIEROGLYPH_FONT_PATH));
  await writeFileAtomically(path.join(outputDirectory, "hieroglyphs.ttf"), font);
}
