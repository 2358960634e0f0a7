import assert from "node:assert/strict";
import { test } from "node:test";
import { createMapTables } from "./createMapTables.js";

const PLACES = [
  { id: "karnak", name: "Karnak", lat: 25.7184, lon: 32.6583 },
  { id: "thebes", name: "Thebes", lat: 25.71, lon: 32.648 },
  { id: "corner", name: "Corner", lat: 39, lon: 22 },
  { id: "tanis", name: "Tanis", lat: 30.9754, lon: 31.8836 },
];
const ARTICLES = [
  { id: "amun", placeIds: ["karnak", "thebes"], prominence: 90, coverFileName: "amun.webp" },
  { id: "karnak", placeIds: ["karnak", "corner"], prominence: 10, coverFileName: "karnak.webp" },
];

const { places } = createMapTables(PLACES, ARTICLES);
const findPlace = (placeId) => places.find(({ id }) => id === placeId);

test("the north-west corner of the map is the origin of map units", () => {
  const { x, y } = findPlace("corner");

  assert.ok(Math.hypot(x, y) < 1e-6);
});

test("a place without articles is omitted", () => {
  assert.equal(findPlace("tanis"), undefined);
});

test("a landmark ranks before a place that has more articles", () => {
  assert.ok(findPlace("thebes").rank < findPlace("karnak").rank);
});

test("a place takes the cover of its own article", () => {
  assert.equal(findPlace("karnak").coverFileName, "karnak.webp");
});
