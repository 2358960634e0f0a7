import { createRequire } from "node:module";
import { openSync } from "fontkit";
import { drawPath, drawStroke } from "./svg.js";

const require = createRequire(import.meta.url);

export const HIEROGLYPH_FONT_PATH =
  require.resolve("@fontsource/noto-sans-egyptian-hieroglyphs/files/noto-sans-egyptian-hieroglyphs-egyptian-hieroglyphs-400-normal.woff2");

const hieroglyphFont = openSync(HIEROGLYPH_FONT_PATH);
const labelFont = openSync(
  require.resolve("@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf"),
);

export function hasSign(sign) {
  return (
    /^\p{Script=Egyptian_Hieroglyphs}$/u.test(sign) &&
    hieroglyphFont.hasGlyphForCodePoint(sign.codePointAt(0))
  );
}

function getSignPath(sign) {
  return hieroglyphFont.glyphForCodePoint(sign.codePointAt(0)).path;
}

/** Returns the size of the outline of `sign` in ems. A tall sign is about 1 em high. */
export function measureSign(sign) {
  const { width, height } = getSignPath(sign).bbox;
  return { width: width / hieroglyphFont.unitsPerEm, height: height / hieroglyphFont.unitsPerEm };
}

/** Returns SVG path data for `sign`, with its top left corner at (x, y) and `fontSize` units an em. */
export function traceSign({ sign, x, y, fontSize }) {
  const path = getSignPath(sign);
  const scale = fontSize / hieroglyphFont.unitsPerEm;
  const { minX, maxY } = path.bbox;
  return path.transform(scale, 0, 0, -scale, x - minX * scale, y + maxY * scale).toSVG();
}

export function measureLabel({ text, fontSize, letterSpacing = 0 }) {
  const { advanceWidth, glyphs } = labelFont.layout(text);
  return (advanceWidth * fontSize) / labelFont.unitsPerEm + letterSpacing * (glyphs.length - 1);
}

/**
 * Draws `text` as outlines centred on `x` with its baseline at `y`, so that the result does not
 * depend on the fonts installed on the build machine.
 */
export function drawLabel({ text, x, y, fontSize, letterSpacing = 0, color, haloColor }) {
  const { glyphs, positions } = labelFont.layout(text);
  const scale = fontSize / labelFont.unitsPerEm;
  let cursorX = x - measureLabel({ text, fontSize, letterSpacing }) / 2;
  let pathData = "";
  for (const [index, glyph] of glyphs.entries()) {
    pathData += glyph.path.transform(scale, 0, 0, -scale, cursorX, y).toSVG();
    cursorX += positions[index].xAdvance * scale + letterSpacing;
  }
  const halo = haloColor ? drawStroke(pathData, haloColor, fontSize / 4) : "";
  return halo + drawPath(pathData, color);
}
