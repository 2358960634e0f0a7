import { estimateTextWidth } from "../../components/estimateTextWidth.js";
import { clamp } from "../../components/geometry.js";

/** The least height that holds 20 neighbours. A shorter screen scrolls. */
export const MIN_GRAPH_HEIGHT = 540;

// Slots are [x, y] in units of the horizontal and vertical radius, strongest neighbour first: an
// inner ring of 6 and an outer ring of 14.
// prettier-ignore
const TWO_RING_SLOTS = [
  [-0.33, -0.39], [0.33, -0.39], [0.84, 0], [0.33, 0.39], [-0.33, 0.39], [-0.84, 0],
  [0, -0.7], [0, 0.7], [1, -0.33], [-1, 0.33], [-1, -0.33], [1, 0.33],
  [0.82, -0.7], [-0.82, 0.7], [-0.82, -0.7], [0.82, 0.7],
  [-0.4, -1.01], [0.4, -1.01], [0.4, 1.01], [-0.4, 1.01],
];
// `pitch` is the least vertical distance between two slots that share a column, in the units of the
// slots. `aspectRatio` limits the vertical radius to a multiple of the horizontal one.
const ONE_RING = { pitch: 0.66, aspectRatio: 1.45 };
const TWO_RINGS = { pitch: 0.31, aspectRatio: 2.3 };
const MAX_ONE_RING_COUNT = 8;

// Sizes in units of the horizontal radius.
const LABEL_WIDTH_RATIO = 0.64;
const CENTER_LABEL_WIDTH_RATIO = 0.9;

const MAX_RADIUS_X = 240;
const MIN_NODE_SIZE = 40;
const MAX_NODE_SIZE = 66;
const MAX_LABEL_HEIGHT = 50;
const CENTER_LABEL_HEIGHT = 36;
const MARGIN = 4;
const LABEL_GAP = 2;
const LINE_HEIGHT_RATIO = 1.2;
const MIN_FONT_SIZE = 10;

function createRingSlots(count) {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    return [Math.sin(angle), -Math.cos(angle)];
  });
}

/** Shrinks `fontSize` until the longest word of `title` fits `width` without a break. */
function fitFontSize(title, fontSize, width) {
  const wordWidths = title.split(/[ -]/).map((word) => estimateTextWidth(word, fontSize));
  return clamp((fontSize * width) / Math.max(...wordWidths), MIN_FONT_SIZE, fontSize);
}

/** A node's `x` and `y` are the centre of its picture. `box` holds the picture and its label. */
function createNode(article, { x, y, size, width, height, fontSize }) {
  const fittedFontSize = fitFontSize(article.title, fontSize, width);
  const lineHeight = Math.floor(fittedFontSize * LINE_HEIGHT_RATIO);
  return {
    article,
    x,
    y,
    size,
    box: { x: x - width / 2, y: y - size / 2, width, height },
    fontSize: fittedFontSize,
    lineHeight,
    lineCount: Math.floor((height - size - LABEL_GAP) / lineHeight),
  };
}

/** Positions `article` and up to 20 `neighbours`, strongest first, in a box of `width` by `height`. */
export function layOutGraph(article, neighbours, { width, height, fontScale = 1 }) {
  const isOneRing = neighbours.length <= MAX_ONE_RING_COUNT;
  const { pitch, aspectRatio } = isOneRing ? ONE_RING : TWO_RINGS;
  const slots = isOneRing
    ? createRingSlots(neighbours.length)
    : TWO_RING_SLOTS.slice(0, neighbours.length);
  const maxSlotY = Math.max(...slots.map(([, y]) => Math.abs(y)));

  const radiusX = Math.min(MAX_RADIUS_X, (width - 2 * MARGIN) / (2 + LABEL_WIDTH_RATIO));
  const radiusY = Math.min(radiusX * aspectRatio, (height - 2 * MARGIN) / (2 * maxSlotY + pitch));
  const nodeHeight = Math.floor(radiusY * pitch);
  const fontSize = clamp(Math.floor(Math.min(radiusX / 12, nodeHeight / 7)), 11, 13) * fontScale;
  const size = clamp(
    Math.floor(nodeHeight * 0.55),
    MIN_NODE_SIZE,
    Math.min(MAX_NODE_SIZE, Math.floor(radiusX * 0.4)),
  );
  const origin = { x: width / 2, y: (height - nodeHeight + size) / 2 };

  const centerSize = Math.round(size * 1.5);
  const center = createNode(article, {
    ...origin,
    size: centerSize,
    width: radiusX * CENTER_LABEL_WIDTH_RATIO,
    height: centerSize + CENTER_LABEL_HEIGHT,
    fontSize: 14 * fontScale,
  });
  const nodes = slots.map(([x, y], index) =>
    createNode(neighbours[index], {
      x: origin.x + x * radiusX,
      y: origin.y + y * radiusY,
      size,
      width: radiusX * LABEL_WIDTH_RATIO,
      height: Math.min(nodeHeight, size + MAX_LABEL_HEIGHT),
      fontSize,
    }),
  );
  return { center, nodes };
}
