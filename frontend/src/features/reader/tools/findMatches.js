import { foldText } from "../../../data/search/splitWords.js";

const MIN_QUERY_LENGTH = 2;

/** Ignores case, diacritics and the form of apostrophes, and keeps every character's offset. */
function foldInPlace(text) {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/[^ -~]/g, (character) => foldText(character)[0] ?? character)
    .toLowerCase();
}

/** Every occurrence of `query` in `blocks`, as `{ blockIndex, start, end }`. */
export function findMatches(blocks, query) {
  const foldedQuery = foldInPlace(query.trim());
  if (foldedQuery.length < MIN_QUERY_LENGTH) return [];

  return blocks.flatMap(({ text }, blockIndex) => {
    const foldedText = foldInPlace(text);
    const matches = [];
    let start = foldedText.indexOf(foldedQuery);
    while (start !== -1) {
      matches.push({ blockIndex, start, end: start + foldedQuery.length });
      start = foldedText.indexOf(foldedQuery, start + foldedQuery.length);
    }
    return matches;
  });
}

/** The index of the match of `query` that `passage` begins with, or else of the first match. */
export function findPassageMatchIndex(blocks, query, passage) {
  const [passageMatch] = findMatches(blocks, passage);
  const index = findMatches(blocks, query).findIndex(
    ({ blockIndex, start }) =>
      blockIndex === passageMatch?.blockIndex && start === passageMatch.start,
  );
  return Math.max(index, 0);
}
