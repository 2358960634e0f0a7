import assert from "node:assert/strict";
import test from "node:test";
import { selectAnnotations } from "./mapLabels.js";

const SIZE = { width: 500, height: 500 };

function createAnnotation(x) {
  return { box: { x, y: 100, width: 100, height: 40 } };
}

test("uses the second alternative when the first overlaps a fixed annotation", () => {
  const [fixed, overlapping, free] = [100, 150, 300].map(createAnnotation);
  assert.deepEqual(selectAnnotations([fixed], [[overlapping, free]], SIZE), [fixed, free]);
});

test("drops an annotation that the edge of the map would clip", () => {
  assert.deepEqual(selectAnnotations([], [[createAnnotation(450)]], SIZE), []);
});
