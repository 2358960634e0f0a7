import { drawLabel, measureLabel } from "../fonts.js";
import { drawCircle, drawPath, drawRect } from "../svg.js";
import { MAP_COLORS } from "./mapLayers.js";

// A box is { x, y, width, height }. An annotation is { box, drawMarkup }.

function doBoxesOverlap(a, b) {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

function isBoxInside({ x, y, width, height }, size) {
  return x >= 10 && y >= 10 && x + width <= size.width - 10 && y + height <= size.height - 10;
}

/** Creates the pin of the map's own place, under a dark name plate. */
export function createPlaceAnnotation(text, [x, y]) {
  const fontSize = 38;
  const width = measureLabel({ text, fontSize }) + 52;
  const box = { x: x - width / 2, y: y - 98, width, height: 120 };
  const drawMarkup = () => [
    drawCircle(x, y, 24, MAP_COLORS.marker, { "fill-opacity": 0.22 }),
    drawCircle(x, y, 11, MAP_COLORS.marker, { stroke: MAP_COLORS.paper, "stroke-width": 4 }),
    drawRect(box.x, box.y, width, 64, MAP_COLORS.text, { rx: 32 }),
    drawPath(`M${x - 14} ${y - 35}h28l-14 16Z`, MAP_COLORS.text),
    drawLabel({ text, x, y: y - 52, fontSize, color: MAP_COLORS.paper }),
  ];
  return { box, drawMarkup };
}

/** Creates the alternative annotations of a town: its name to the right, then to the left. */
export function createTownAnnotations(text, [x, y]) {
  const label = { text, fontSize: 28, color: MAP_COLORS.text, haloColor: MAP_COLORS.land };
  const width = measureLabel(label);
  return [1, -1].map((side) => ({
    box: { x: side === 1 ? x - 10 : x - width - 18, y: y - 20, width: width + 28, height: 40 },
    drawMarkup: () => [
      drawLabel({ ...label, x: x + side * (width / 2 + 17), y: y + 10 }),
      drawCircle(x, y, 7, MAP_COLORS.text, { stroke: MAP_COLORS.paper, "stroke-width": 3 }),
    ],
  }));
}

export function createRegionAnnotation({ name, kind }, [x, y]) {
  const label = { text: name.toUpperCase(), fontSize: 22, letterSpacing: 4 };
  const width = measureLabel(label);
  const color = kind === "sea" ? MAP_COLORS.seaText : MAP_COLORS.landText;
  const haloColor = kind === "sea" ? MAP_COLORS.sea : MAP_COLORS.land;
  return {
    box: { x: x - width / 2, y: y - 18, width, height: 36 },
    drawMarkup: () => drawLabel({ ...label, x, y: y + 8, color, haloColor }),
  };
}

/**
 * Returns `fixedAnnotations`, then for each array in `alternativeLists` its first annotation that
 * fits in `size` and overlaps none before it.
 */
export function selectAnnotations(fixedAnnotations, alternativeLists, size) {
  const selected = [...fixedAnnotations];
  for (const alternatives of alternativeLists) {
    const annotation = alternatives.find(
      ({ box }) => isBoxInside(box, size) && !selected.some((it) => doBoxesOverlap(it.box, box)),
    );
    if (annotation) selected.push(annotation);
  }
  return selected;
}
