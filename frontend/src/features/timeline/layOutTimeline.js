import { estimateTwoLineWidth } from "../../components/estimateTextWidth.js";
import { sizes } from "../../theme/layout.js";
import {
  convertYearToX,
  createTimeScale,
  findEraByYear,
  listTicks,
  SCALE_PADDING,
} from "./timeScale.js";

const AXIS_HEIGHT = 26;
const LANE_HEIGHT = 50;
/** Four concurrent dynasties, one lane of events and the overflow lane. */
export const MIN_LANE_COUNT = 6;
export const EVENT_CARD = { fontSize: 12, lineHeight: 15, pictureSize: 32, padding: 6, gap: 7 };

const EVENT_MARGIN = 6;
const EVENT_END_PADDING = 12;
const OVERFLOW_CELL_WIDTH = 100;
const OVERFLOW_BUTTON_WIDTH = 88;

/** The top of a lane. The period bands are lane -1. */
export function getLaneTop(lane) {
  return AXIS_HEIGHT + (lane + 1) * LANE_HEIGHT;
}

/** The number of lanes under the period bands in a view of `height`. */
export function countLanes(height) {
  return Math.max(MIN_LANE_COUNT, Math.floor((height - getLaneTop(0)) / LANE_HEIGHT));
}

/** Each of `lanes` has one flag a point of width. Returns the first free lane's index, or -1. */
function reserveLane(lanes, x, width) {
  const [start, end] = [Math.round(x), Math.round(x + width)];
  // No item is narrower than a touch target, so a sample at that spacing cannot miss one.
  const laneIndex = lanes.findIndex((isUsed) => {
    for (let index = start; index < end; index += sizes.touchTarget) {
      if (isUsed[index]) return false;
    }
    return !isUsed[end - 1];
  });
  lanes[laneIndex]?.fill(1, start, end);
  return laneIndex;
}

function layOutDynasty(band, scale, lanes) {
  const x = convertYearToX(scale, band.startYear);
  const barWidth = convertYearToX(scale, band.endYear) - x;
  const width = Math.max(barWidth, sizes.touchTarget);
  const eraId = findEraByYear(scale, (band.startYear + band.endYear) / 2).id;
  return { band, eraId, x, width, barWidth, lane: reserveLane(lanes, x, width) };
}

function measureEventCard(label, fontScale) {
  const { fontSize, pictureSize, padding, gap } = EVENT_CARD;
  const textWidth = estimateTwoLineWidth(label, fontSize * fontScale);
  return padding + pictureSize + gap + textWidth + EVENT_END_PADDING;
}

/**
 * Positions `bands` and `events` on one time scale. Dynasties take the top lanes, and events, in the
 * order given, take the first lane with room. An event that finds none joins the `overflow` button
 * under its year, in the last of `laneCount` lanes. Every item has an `x`, a `width` and a `lane`.
 */
export function layOutTimeline(bands, events, { laneCount = MIN_LANE_COUNT, fontScale = 1 } = {}) {
  const firstYear = events.reduce((minimum, { year }) => Math.min(minimum, year), Infinity);
  const periods = bands.filter(({ kind }) => kind === "period");
  const scale = createTimeScale(periods, firstYear);
  const width = Math.ceil(scale.at(-1).x + scale.at(-1).width + SCALE_PADDING.end);
  const lanes = Array.from({ length: laneCount - 1 }, () => new Uint8Array(width));

  const dynasties = bands
    .filter(({ kind }) => kind === "dynasty")
    .map((band) => layOutDynasty(band, scale, lanes));

  const cards = [];
  const overflowsByX = new Map();
  for (const event of events) {
    const x = convertYearToX(scale, event.year);
    const cardWidth = measureEventCard(event.label, fontScale);
    const lane = reserveLane(lanes, x, cardWidth + EVENT_MARGIN);
    if (lane >= 0) {
      cards.push({ event, x, width: cardWidth, lane });
      continue;
    }
    const cellX = x - (x % OVERFLOW_CELL_WIDTH);
    if (!overflowsByX.has(cellX)) {
      const button = { events: [], x: cellX, width: OVERFLOW_BUTTON_WIDTH, lane: lanes.length };
      overflowsByX.set(cellX, button);
    }
    overflowsByX.get(cellX).events.push(event);
  }

  const compareX = (a, b) => a.x - b.x;
  return {
    width,
    height: getLaneTop(laneCount),
    scale,
    ticks: listTicks(scale),
    dynasties,
    cards: cards.sort(compareX),
    overflows: [...overflowsByX.values()].sort(compareX),
  };
}

/** The part of `layout` that reaches into the range from `startX` to `endX`. */
export function sliceTimeline(layout, startX, endX) {
  const selectVisible = (items) => items.filter(({ x, width }) => x < endX && x + width > startX);
  return {
    eras: selectVisible(layout.scale),
    ticks: selectVisible(layout.ticks),
    dynasties: selectVisible(layout.dynasties),
    cards: selectVisible(layout.cards),
    overflows: selectVisible(layout.overflows),
  };
}
