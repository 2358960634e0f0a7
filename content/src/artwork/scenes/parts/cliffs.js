import { mixColors } from "../../colors.js";
import { drawElement, drawGroup, drawPolygon, drawRepeated, drawStroke } from "../../svg.js";

/** Splits each segment of `points` in three and displaces the new points, to look like rock. */
function roughenOutline(random, points) {
  return points.flatMap(([x, y], index) => {
    const [nextX, nextY] = points[index + 1] ?? [x, y];
    return drawRepeated(3, (step) => [
      x + ((nextX - x) * step) / 3 + (step ? random.getNumber(-12, 12) : 0),
      y + ((nextY - y) * step) / 3 + (step ? random.getNumber(-12, 12) : 0),
    ]);
  });
}

/**
 * Draws a rock face with strata and shaded gullies. `skyline` is an array of [x, y] from left to
 * right, and `id` must be unique in the document.
 */
export function drawCliff({ light, random }, { id, skyline, bottom, color }) {
  const outline = roughenOutline(random, skyline);
  const coordinates = [[outline[0][0], bottom], ...outline, [outline.at(-1)[0], bottom]].flat();
  const top = Math.min(...skyline.map(([, y]) => y));
  const strata = drawRepeated(Math.floor((bottom - top) / 52), (index) => {
    const y = top + 46 + index * 52;
    return `M0 ${y}Q500 ${y + random.getNumber(-22, 22)} 1000 ${y + random.getNumber(-14, 14)}`;
  });
  const gullies = outline
    .filter((_, index) => index % 2 === 1)
    .map(([x, y]) => {
      const length = (bottom - y) * random.getNumber(0.35, 0.95);
      const width = random.getNumber(22, 62);
      const leftEdge = [x, y - 20, x - 9, y + length * 0.35, x + 8, y + length * 0.5];
      const rightEdge = [
        x + width * 0.4,
        y + length,
        x + width,
        y + length * 0.4,
        x + width * 0.8,
        y - 40,
      ];
      return drawPolygon(
        [...leftEdge, ...rightEdge],
        mixColors(color, light.deep, random.getNumber(0.14, 0.3)),
      );
    });
  return [
    drawElement("clipPath", { id }, drawPolygon(coordinates, "#000")),
    drawPolygon(coordinates, color),
    drawGroup({ "clip-path": `url(#${id})` }, [
      gullies,
      drawStroke(strata.join(""), light.deep, 3, { "stroke-opacity": 0.12 }),
      drawStroke(`M${outline.join(" ")}`, mixColors(color, light.lit, 0.55), 12),
    ]),
  ];
}
