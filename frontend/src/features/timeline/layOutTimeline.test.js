import { findOverlaps } from "../../../test/findOverlaps.js";
import { database } from "../../../test/pack.js";
import { listBands, listEvents } from "../../data/timeline.js";
import { shortenBandName } from "./entries.js";
import { layOutTimeline, MIN_LANE_COUNT, sliceTimeline } from "./layOutTimeline.js";

const bands = listBands(database);
const events = listEvents(database);
const createEvent = (year) => ({ id: `year:${year}`, label: "An event of note", year });

describe.each([MIN_LANE_COUNT, 9, 18])("with %s lanes", (laneCount) => {
  const { dynasties, cards, overflows } = layOutTimeline(bands, events, { laneCount });

  test("no dynasty, event or overflow button overlaps another", () => {
    const boxes = [...dynasties, ...cards, ...overflows].map(({ band, event, x, width, lane }) => ({
      name: band?.id ?? event?.id,
      x: Math.round(x),
      y: lane,
      width: Math.round(width),
      height: 1,
    }));

    expect(findOverlaps(boxes)).toEqual([]);
  });

  test("every event has a card or is under one overflow button", () => {
    const reachableEvents = [
      ...cards.map(({ event }) => event),
      ...overflows.flatMap((overflow) => overflow.events),
    ];

    expect(reachableEvents.map(({ id }) => id).sort()).toEqual(events.map(({ id }) => id).sort());
  });

  test("every dynasty has a lane", () => {
    expect(dynasties.filter(({ lane }) => lane < 0)).toEqual([]);
  });
});

test("all dynasties from the First onwards share one scale", () => {
  const pointsPerYear = layOutTimeline(bands, events)
    .dynasties.filter(({ band }) => band.startYear >= -3000)
    .map(({ band, barWidth }) => (barWidth / (band.endYear - band.startYear)).toFixed(3));

  expect(new Set(pointsPerYear).size).toBe(1);
});

test("the four dynasties of 720 BCE are in four lanes", () => {
  const lanes = layOutTimeline(bands, events)
    .dynasties.filter(({ band }) => band.startYear < -720 && band.endYear > -720)
    .map(({ lane }) => lane);

  expect(lanes.sort()).toEqual([0, 1, 2, 3]);
});

test("an event long before the first period adds about one screen", () => {
  const [withEvent, withoutEvent] = [[createEvent(-300_000)], []].map(
    (list) => layOutTimeline(bands, list).width,
  );

  expect(withEvent - withoutEvent).toBe(400);
});

test("an event between two periods lies between their bands", () => {
  const { scale, cards } = layOutTimeline(bands, [createEvent(1303)]);
  const [before, after] = ["byzantine-egypt", "egyptology"].map((periodId) =>
    scale.find(({ id }) => id === periodId),
  );

  expect(cards[0].x).toBeGreaterThan(before.x + before.width);
  expect(cards[0].x).toBeLessThan(after.x);
});

test("the axis has no year 0", () => {
  expect(layOutTimeline(bands, events).ticks.map(({ year }) => year)).not.toContain(0);
});

test("a slice keeps a band that starts before its range", () => {
  const layout = layOutTimeline(bands, events);
  const era = layout.scale.find(({ id }) => id === "new-kingdom");

  expect(sliceTimeline(layout, era.x + 500, era.x + 900).eras).toEqual([era]);
});

test.each([
  [200, "Twenty-eighth Dynasty"],
  [120, "Twenty-eighth"],
  [20, "28"],
])("a band of %s points is named %s", (width, expectedName) => {
  expect(shortenBandName("Twenty-eighth Dynasty", width, 13)).toBe(expectedName);
});
