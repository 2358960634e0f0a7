import { estimateTextWidth } from "../../components/estimateTextWidth.js";
import { createCenteredBox, doBoxesOverlap, isBoxInside } from "../../components/geometry.js";
import { toScreenPoint } from "./camera.js";

export const PIN_LABEL = { fontSize: 12, lineHeight: 16, paddingX: 6, paddingY: 2, gap: 3 };
export const REGION_LABEL = { fontSize: 11, lineHeight: 16, letterSpacing: 2.2 };

const PIN_SIZES = { dot: 14, cluster: 30, picture: 40 };
// Single places show their picture from this resolution inwards.
const PICTURE_RESOLUTION = 0.6;
// The share of the viewport that is laid out beyond each edge, ready for the next drag.
const OVERSCAN_RATIO = 0.5;
// The positions that a region's name tries, as offsets in points from its anchor.
// prettier-ignore
const REGION_OFFSETS = [[0, 0], [0, -14], [0, 14], [-24, 0], [24, 0], [0, -28]];
const CATARACT_MARK_SIZE = 14;

function getPinKind({ place, places }, resolution, highlightedIds) {
  if (places.length > 1) return "cluster";
  return resolution <= PICTURE_RESOLUTION || highlightedIds.includes(place.id) ? "picture" : "dot";
}

/** The boxes of a label to the right of, left of, below and above a marker of `size` at `point`. */
function listAdjacentBoxes(point, size, { width, height }) {
  const offsetX = (size + width) / 2 + PIN_LABEL.gap;
  const offsetY = (size + height) / 2 + PIN_LABEL.gap;
  return [
    { x: point.x + offsetX, y: point.y },
    { x: point.x - offsetX, y: point.y },
    { x: point.x, y: point.y + offsetY },
    { x: point.x, y: point.y - offsetY },
  ].map((center) => createCenteredBox(center, width, height));
}

function measurePinLabel(name, fontScale) {
  const { fontSize, lineHeight, paddingX, paddingY } = PIN_LABEL;
  return {
    width: estimateTextWidth(name, fontSize * fontScale) + 2 * paddingX,
    height: lineHeight * fontScale + 2 * paddingY,
  };
}

/** A region's name is in capitals, one word a line. */
function listRegionBoxes(name, point, fontScale) {
  const { fontSize, lineHeight, letterSpacing } = REGION_LABEL;
  const words = name.toUpperCase().split(" ");
  const widths = words.map(
    (word) => (estimateTextWidth(word, fontSize) + (word.length + 2) * letterSpacing) * fontScale,
  );
  const [width, height] = [Math.max(...widths), words.length * lineHeight * fontScale];
  return REGION_OFFSETS.map(([x, y]) =>
    createCenteredBox({ x: point.x + x, y: point.y + y }, width, height),
  );
}

/**
 * Returns the `pins` and base map `labels` in and around the viewport, with a `point` and a
 * `labelBox` in screen coordinates. Earlier clusters have first choice of position, and a label that
 * would overlap a pin, another label or one of `controlBoxes` is omitted.
 */
export function layOutMap(clusters, baseLabels, options) {
  const { camera, viewport, highlightedIds = [], controlBoxes = [], fontScale = 1 } = options;
  const { width, height } = viewport;
  const screenBox = { x: 0, y: 0, width, height };
  const overscanBox = createCenteredBox(
    { x: width / 2, y: height / 2 },
    width * (1 + 2 * OVERSCAN_RATIO),
    height * (1 + 2 * OVERSCAN_RATIO),
  );
  const isPointInside = (point, box) => isBoxInside(createCenteredBox(point, 0), box);

  const pins = clusters.flatMap((cluster) => {
    const point = toScreenPoint(cluster.place, camera, viewport);
    if (!isPointInside(point, overscanBox)) return [];
    const kind = getPinKind(cluster, camera.resolution, highlightedIds);
    const isOnScreen = isPointInside(point, screenBox);
    return { ...cluster, point, kind, size: PIN_SIZES[kind], isOnScreen };
  });

  const usedBoxes = [...controlBoxes, ...pins.map((pin) => createCenteredBox(pin.point, pin.size))];
  /** Takes the first free box of `candidates` that the edge of the screen does not cut, or null. */
  function reserveBox(candidates) {
    const freeBox = candidates.find(
      (box) =>
        (isBoxInside(box, screenBox) || !doBoxesOverlap(box, screenBox)) &&
        !usedBoxes.some((usedBox) => doBoxesOverlap(box, usedBox)),
    );
    if (freeBox) usedBoxes.push(freeBox);
    return freeBox ?? null;
  }

  const labelledPins = pins.map((pin) => {
    const labelSize = measurePinLabel(pin.place.name, fontScale);
    return { ...pin, labelBox: reserveBox(listAdjacentBoxes(pin.point, pin.size, labelSize)) };
  });

  const pinNames = new Set(pins.map(({ place }) => place.name));
  const labels = baseLabels.flatMap((label) => {
    const point = toScreenPoint(label, camera, viewport);
    if (pinNames.has(label.name) || !isPointInside(point, overscanBox)) return [];
    const labelBox = reserveBox(
      label.kind === "cataract"
        ? listAdjacentBoxes(point, CATARACT_MARK_SIZE, measurePinLabel(label.name, fontScale))
        : listRegionBoxes(label.name, point, fontScale),
    );
    return labelBox ? { ...label, point, labelBox } : [];
  });

  return { pins: labelledPins, labels };
}
