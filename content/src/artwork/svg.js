/** Builders of SVG markup. Covers are drawn on a square canvas of CANVAS_SIZE units. */

export const CANVAS_SIZE = 1000;
export const CENTER = CANVAS_SIZE / 2;

export function drawDocument(content, viewBox = [0, 0, CANVAS_SIZE, CANVAS_SIZE]) {
  const markup = [content].flat(Infinity).join("");
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox.join(" ")}">${markup}</svg>`;
}

/** `content` is markup or an array of markup, nested to any depth. */
export function drawElement(tagName, attributes, content = []) {
  const attributeText = Object.entries(attributes)
    .map(([name, value]) => ` ${name}="${value}"`)
    .join("");
  return `<${tagName}${attributeText}>${[content].flat(Infinity).join("")}</${tagName}>`;
}

export function drawGroup(attributes, content) {
  return drawElement("g", attributes, content);
}

/** Moves the origin of `content` to (x, y) and scales it. `isMirrored` flips it horizontally. */
export function drawAt({ x, y, scale = 1, isMirrored = false }, content) {
  const scaleX = isMirrored ? -scale : scale;
  return drawGroup({ transform: `translate(${x} ${y}) scale(${scaleX} ${scale})` }, content);
}

export function drawPath(pathData, fill, attributes = {}) {
  return drawElement("path", { d: pathData, fill, ...attributes });
}

export function drawStroke(pathData, color, width, attributes = {}) {
  return drawPath(pathData, "none", {
    stroke: color,
    "stroke-width": width,
    "stroke-linecap": "round",
    "stroke-linejoin": "round",
    ...attributes,
  });
}

/** `coordinates` is a flat array: x1, y1, x2, y2 and so on. */
export function drawPolygon(coordinates, fill, attributes = {}) {
  return drawElement("polygon", { points: coordinates.join(" "), fill, ...attributes });
}

export function drawRect(x, y, width, height, fill, attributes = {}) {
  return drawElement("rect", { x, y, width, height, fill, ...attributes });
}

export function drawCircle(cx, cy, r, fill, attributes = {}) {
  return drawElement("circle", { cx, cy, r, fill, ...attributes });
}

export function drawEllipse(cx, cy, rx, ry, fill, attributes = {}) {
  return drawElement("ellipse", { cx, cy, rx, ry, fill, ...attributes });
}

function drawStops(stops) {
  return stops.map(([offset, color, opacity = 1]) =>
    drawElement("stop", { offset, "stop-color": color, "stop-opacity": opacity }),
  );
}

/** Each of `stops` is [offset, color, opacity?]. The end points are in canvas units. */
export function defineLinearGradient(id, [x1, y1, x2, y2], stops) {
  const attributes = { id, x1, y1, x2, y2, gradientUnits: "userSpaceOnUse" };
  return drawElement("linearGradient", attributes, drawStops(stops));
}

export function defineRadialGradient(id, [cx, cy, r], stops) {
  const attributes = { id, cx, cy, r, gradientUnits: "userSpaceOnUse" };
  return drawElement("radialGradient", attributes, drawStops(stops));
}

/** Returns the results of `draw(index)` for each index below `count`. */
export function drawRepeated(count, draw) {
  return Array.from({ length: count }, (_, index) => draw(index));
}
