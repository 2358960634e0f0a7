import { database } from "../../../test/pack.js";
import { loadArticleContent } from "./loadArticleContent.js";
import { parseBlocks } from "./markdown/parseBlocks.js";
import { findMatches } from "./tools/findMatches.js";

test("every article of the pack loads with a cover and text", () => {
  const failedIds = database
    .all("SELECT id FROM articles", [])
    .map(({ id }) => ({ id, ...loadArticleContent(database, id) }))
    .filter(({ cover, blocks }) => !cover || !blocks.some(({ text }) => text))
    .map(({ id }) => id);

  expect(failedIds).toEqual([]);
});

test("a paragraph that holds only a picture is a figure", () => {
  expect(parseBlocks("Text\n\n![](2)")[1]).toEqual({ text: "", imageIndex: 2 });
});

test("find matches across the edge of a link", () => {
  const blocks = parseBlocks("The temple of [Amun](amun) stands here.");

  expect(findMatches(blocks, "of amun")).toEqual([{ blockIndex: 0, start: 11, end: 18 }]);
});

test("find ignores diacritics and the form of an apostrophe", () => {
  expect(findMatches(parseBlocks("Meroë's kings"), "meroe’s")).toHaveLength(1);
});
