import { findOverlaps } from "../../../test/findOverlaps.js";
import { database } from "../../../test/pack.js";
import { isBoxInside } from "../../components/geometry.js";
import { listNeighbours } from "../../data/articles.js";
import { listNeighbourLinks } from "../../data/graph.js";
import { layOutGraph, MIN_GRAPH_HEIGHT } from "./layOutGraph.js";

const graphs = database
  .all("SELECT id, title FROM articles", [])
  .map((article) => ({ article, neighbours: listNeighbours(database, article.id) }));

describe.each([
  { width: 320, height: MIN_GRAPH_HEIGHT },
  { width: 360, height: MIN_GRAPH_HEIGHT },
  { width: 360, height: MIN_GRAPH_HEIGHT * 1.2, fontScale: 1.2 },
  { width: 430, height: 780 },
  { width: 720, height: MIN_GRAPH_HEIGHT },
  { width: 720, height: 1100 },
])("in a box of $width by $height", (size) => {
  const nodeLists = graphs.map(({ article, neighbours }) => {
    const { center, nodes } = layOutGraph(article, neighbours, size);
    return [center, ...nodes];
  });

  test("no graph of the pack has overlapping nodes", () => {
    const overlaps = nodeLists.flatMap((nodes) =>
      findOverlaps(nodes.map(({ article, box }) => ({ ...box, name: article.id }))),
    );

    expect(overlaps.slice(0, 5)).toEqual([]);
  });

  test("every node is inside the box", () => {
    const bounds = { x: 0, y: 0, ...size };

    expect(nodeLists.flat().find(({ box }) => !isBoxInside(box, bounds))).toBeUndefined();
  });

  test("every node is at least a touch target in size", () => {
    expect(nodeLists.flat().find(({ box }) => box.width < 44 || box.height < 44)).toBeUndefined();
  });

  test("every neighbour has room for a title of two lines", () => {
    const neighbourNodes = nodeLists.flatMap((nodes) => nodes.slice(1));

    expect(neighbourNodes.find(({ lineCount }) => lineCount < 2)).toBeUndefined();
  });
});

test("a link joins two neighbours of which one is related to the other", () => {
  const neighbours = listNeighbours(database, "hatshepsut");
  const isRelatedTo = (source, target) =>
    listNeighbours(database, source.id).some(({ id, isRelated }) => isRelated && id === target.id);

  const areRelated = listNeighbourLinks(database, "hatshepsut").map((link) => {
    const [source, target] = [neighbours[link.sourceIndex], neighbours[link.targetIndex]];
    return isRelatedTo(source, target) || isRelatedTo(target, source);
  });

  expect(new Set(areRelated)).toEqual(new Set([true]));
});
