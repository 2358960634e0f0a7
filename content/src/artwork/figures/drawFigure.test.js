import assert from "node:assert/strict";
import test from "node:test";
import { drawFigure } from "./drawFigure.js";
import { EMBLEM_NAMES } from "./emblems.js";

test("the icon package has every emblem in EMBLEM_NAMES", () => {
  for (const name of EMBLEM_NAMES) {
    assert.match(
      drawFigure({ kind: "emblem", name, pigment: "lapis" }, name),
      /url\(#emblemGold\)/,
    );
  }
});

test("100 articles with the same emblem and pigment share no cover more than 15 times", () => {
  const picture = { kind: "emblem", name: "ankh", pigment: "lapis" };
  const covers = Array.from({ length: 100 }, (_, index) => drawFigure(picture, `article-${index}`));
  const useCounts = covers.map((cover) => covers.filter((other) => other === cover).length);
  assert.ok(Math.max(...useCounts) <= 15);
});
