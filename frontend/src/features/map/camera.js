import { clamp } from "../../components/geometry.js";

// A camera is { x, y, resolution }: the map point at the centre of the screen, and map units a point.
// A viewport is { width, height, topInset, bottomInset }. Controls and the panel cover the insets.

/** About 1 m a point, at which the closest places of the pack have separate pins. */
export const MIN_RESOLUTION = 0.002;

const FIT_PADDING = { x: 84, y: 36 };

export function toScreenPoint(point, camera, viewport) {
  "worklet";
  return {
    x: (point.x - camera.x) / camera.resolution + viewport.width / 2,
    y: (point.y - camera.y) / camera.resolution + viewport.height / 2,
  };
}

/** The widest view in which the map still fills the screen above the panel. */
export function getMaxResolution(viewport, extent) {
  "worklet";
  return Math.min(
    extent.width / viewport.width,
    extent.height / (viewport.height - viewport.bottomInset),
  );
}

/** Keeps the edges of the map outside the visible part of the screen. */
export function constrainCamera(camera, viewport, extent) {
  "worklet";
  const resolution = clamp(camera.resolution, MIN_RESOLUTION, getMaxResolution(viewport, extent));
  const halfWidth = (viewport.width / 2) * resolution;
  const halfHeight = (viewport.height / 2) * resolution;
  const maxY = extent.height - halfHeight + viewport.bottomInset * resolution;
  return {
    x: clamp(camera.x, halfWidth, extent.width - halfWidth),
    y: clamp(camera.y, halfHeight, maxY),
    resolution,
  };
}

/** Moves the map by `offset` points on the screen. */
export function panCamera(camera, offset) {
  "worklet";
  const { x, y, resolution } = camera;
  return { x: x - offset.x * resolution, y: y - offset.y * resolution, resolution };
}

/** Magnifies the map by `scale`, keeping still what is under the screen point `focus`. */
export function zoomCamera(camera, scale, focus, viewport, extent) {
  "worklet";
  const maxResolution = getMaxResolution(viewport, extent);
  const resolution = clamp(camera.resolution / scale, MIN_RESOLUTION, maxResolution);
  const change = camera.resolution - resolution;
  return {
    x: camera.x + (focus.x - viewport.width / 2) * change,
    y: camera.y + (focus.y - viewport.height / 2) * change,
    resolution,
  };
}

/** The screen point midway between the insets. */
export function getVisibleCenter({ width, height, topInset, bottomInset }) {
  return { x: width / 2, y: (topInset + height - bottomInset) / 2 };
}

/** The camera at `resolution` that shows the map point `point` midway between the insets. */
export function centerCamera(point, resolution, viewport) {
  const offsetY = viewport.height / 2 - getVisibleCenter(viewport).y;
  return { x: point.x, y: point.y + offsetY * resolution, resolution };
}

/** The camera that shows all `points` between the insets, no closer than `minResolution`. */
export function fitCamera(points, minResolution, viewport, extent) {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const visibleHeight = viewport.height - viewport.topInset - viewport.bottomInset;
  const fittedResolution = Math.max(
    (right - left) / (viewport.width - 2 * FIT_PADDING.x),
    (bottom - top) / (visibleHeight - 2 * FIT_PADDING.y),
  );
  const resolution = clamp(fittedResolution, minResolution, getMaxResolution(viewport, extent));
  return centerCamera({ x: (left + right) / 2, y: (top + bottom) / 2 }, resolution, viewport);
}
