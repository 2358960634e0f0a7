import assert from "node:assert/strict";
import test from "node:test";
import { assignPigments } from "./assignPigments.js";
import { createRandom } from "./random.js";

function createArticles(count) {
  const random = createRandom("articles");
  return Array.from({ length: count }, (_, index) => ({
    id: `article-${index}`,
    title: `Title ${String(index).padStart(3, "0")}`,
    categoryIds: ["pharaohs"],
    eraStartYear: random.getNumber(-3000, -30),
    images: [{ kind: "cartouche" }],
  }));
}

function countEqualNeighbors(rows, pigments) {
  return rows.slice(1).filter((row, index) => pigments.get(row.id) === pigments.get(rows[index].id))
    .length;
}

test("neighbouring rows by title have different pigments", () => {
  const articles = createArticles(200);
  assert.equal(countEqualNeighbors(articles, assignPigments(articles)), 0);
});

test("neighbouring rows by era have different pigments", () => {
  const articles = createArticles(200);
  const rows = articles.toSorted((a, b) => a.eraStartYear - b.eraStartYear);
  assert.equal(countEqualNeighbors(rows, assignPigments(articles)), 0);
});

test("keeps the pigment that a cover states", () => {
  const articles = createArticles(10).map((article) => ({
    ...article,
    images: [{ kind: "emblem", pigment: "ochre" }],
  }));
  assert.deepEqual(new Set(assignPigments(articles).values()), new Set(["ochre"]));
});

test("removing any one article changes the pigment of at most 5 others", () => {
  const articles = createArticles(100);
  const pigments = assignPigments(articles);
  for (const removed of articles) {
    const newPigments = assignPigments(articles.filter((article) => article !== removed));
    const changed = [...newPigments].filter(([id, pigment]) => pigments.get(id) !== pigment);
    assert.ok(changed.length <= 5, `removing ${removed.id} changed ${changed.length} pigments`);
  }
});
