// A box is { x, y, width, height }, with x and y at its top left corner.

export function clamp(value, minimum, maximum) {
  "worklet";
  return Math.min(maximum, Math.max(minimum, value));
}

export function createCenteredBox({ x, y }, width, height = width) {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function doBoxesOverlap(a, b) {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

export function isBoxInside(inner, outer) {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}
