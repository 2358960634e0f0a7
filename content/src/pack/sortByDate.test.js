import assert from "node:assert/strict";
import { test } from "node:test";
import { sortByDate } from "./sortByDate.js";

function createRuler(id, eraStartYear, eraEndYear, predecessorId) {
  const facts = predecessorId ? { Predecessor: `[King](${predecessorId})` } : {};
  return { id, sortTitle: id, eraStartYear, eraEndYear, facts };
}

const sortIds = (articles) => sortByDate(articles).map(({ id }) => id);

test("a ruler dated only by the dynasty's span follows the predecessor", () => {
  const rulers = [createRuler("anedjib", -3000, -2890, "den"), createRuler("den", -2914, -2890)];

  assert.deepEqual(sortIds(rulers), ["den", "anedjib"]);
});

test("a predecessor later than the whole era is ignored", () => {
  const rulers = [createRuler("early", -716, -702, "late"), createRuler("late", -690, -664)];

  assert.deepEqual(sortIds(rulers), ["early", "late"]);
});

test("a cycle of predecessors still sorts", () => {
  const rulers = [createRuler("a", -100, -90, "b"), createRuler("b", -100, -90, "a")];

  assert.deepEqual(sortIds(rulers).sort(), ["a", "b"]);
});
