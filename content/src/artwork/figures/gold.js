import { GOLD } from "../colors.js";
import { traceSign } from "../fonts.js";
import { defineLinearGradient, drawGroup, drawPath, drawStroke } from "../svg.js";

export const GOLD_PAINT = "url(#gold)";
export const SHADOW_ATTRIBUTES = { transform: "translate(0 7)", opacity: 0.4 };

/** Defines GOLD_PAINT along `line`, which is [x1, y1, x2, y2]. */
export function defineGold(line = [250, 130, 750, 900], id = "gold") {
  return defineLinearGradient(id, line, [
    [0, GOLD.light],
    [0.3, GOLD.light],
    [0.58, GOLD.middle],
    [1, GOLD.dark],
  ]);
}

/** The font's strokes are hairlines at thumbnail size, so each outline is stroked this much wider. */
function getExtraStrokeWidth(fontSize) {
  return Math.min(5, 2.2 + fontSize * 0.012);
}

/** Draws sign `placements` in gold. `inlayColor`, if given, fills the areas that they enclose. */
export function drawGoldSigns(placements, inlayColor) {
  return placements.map((placement) => {
    const pathData = traceSign(placement);
    const strokeWidth = getExtraStrokeWidth(placement.fontSize);
    // Filling each contour separately covers the counters that the fill rule would leave empty.
    const contours = inlayColor ? pathData.split(/(?=M)/) : [];
    return drawGroup({}, [
      contours.map((contour) => drawPath(contour, inlayColor)),
      drawStroke(pathData, GOLD_PAINT, strokeWidth, { fill: GOLD_PAINT }),
    ]);
  });
}
