import assert from "node:assert/strict";
import test from "node:test";
import { measureSign } from "../fonts.js";
import { createRandom } from "../random.js";
import { CENTER } from "../svg.js";
import { layOutCartouche } from "./royalFrames.js";
import { layOutSigns } from "./signLayout.js";

function layOutInSquare(signs) {
  const getMaxScale = (block) => 500 / Math.max(block.width, block.height);
  return layOutSigns(signs, { x: 0, y: 0 }, getMaxScale).placements;
}

function getBox({ sign, x, y, fontSize }) {
  const { width, height } = measureSign(sign);
  return { left: x, top: y, right: x + width * fontSize, bottom: y + height * fontSize };
}

function createRandomNames(count) {
  const random = createRandom("names");
  const createSign = () => String.fromCodePoint(random.getInteger(0x13000, 0x1342e));
  return Array.from({ length: count }, () => {
    const suffixes = Array.from(
      { length: random.getInteger(0, 20) },
      () => random.pickItem(["-", "-", ":", "*"]) + createSign(),
    );
    return createSign() + suffixes.join("");
  });
}

test('":" puts the second sign below the first', () => {
  const [first, second] = layOutInSquare("𓏠:𓈖").map(getBox);
  assert.ok(second.top > first.bottom);
});

test('"*" puts the second sign to the right of the first', () => {
  const [first, second] = layOutInSquare("𓏏*𓊪").map(getBox);
  assert.ok(second.left > first.right);
});

test("a long name wraps into several lines", () => {
  const boxes = layOutInSquare(Array(9).fill("𓅓").join("-")).map(getBox);
  assert.equal(new Set(boxes.map((box) => box.top)).size, 3);
});

test("no two signs of a name overlap", () => {
  for (const signs of createRandomNames(50)) {
    const boxes = layOutInSquare(signs).map(getBox);
    for (const [index, a] of boxes.entries()) {
      const isApart = (b) =>
        a.right < b.left || b.right < a.left || a.bottom < b.top || b.bottom < a.top;
      assert.ok(boxes.slice(index + 1).every(isApart), signs);
    }
  }
});

test("every sign of a name lies inside its cartouche", () => {
  for (const signs of createRandomNames(50)) {
    const { width, top, height, placements } = layOutCartouche(signs);
    const radius = width / 2;
    const isInside = (x, y) => {
      const axisY = Math.min(Math.max(y, top + radius), top + height - radius);
      return Math.hypot(x - CENTER, y - axisY) < radius;
    };
    for (const box of placements.map(getBox)) {
      assert.ok(
        [box.left, box.right].every((x) => isInside(x, box.top) && isInside(x, box.bottom)),
        signs,
      );
    }
  }
});
