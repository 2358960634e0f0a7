import { correctWords } from "./correctWords.js";
import { findNameMatches } from "./findNameMatches.js";
import { findTextMatches } from "./findTextMatches.js";
import { splitWords } from "./splitWords.js";

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
export const SEARCH_PAGE_SIZE = 25;

/**
 * Searches titles and aliases and then, when `scope` is "text", article bodies. Returns the
 * `results` in display order, the `words` searched for, and the `correction` of a misspelt query.
 */
export function searchArticles(database, query, { scope = "text", limit = SEARCH_PAGE_SIZE } = {}) {
  const typedWords = splitWords(query.slice(0, MAX_QUERY_LENGTH));
  if (typedWords.join("").length < MIN_QUERY_LENGTH) {
    return { results: [], words: [], correction: null };
  }

  const typedMatches = findNameMatches(database, typedWords, limit);
  const corrected = typedMatches.length === 0 ? correctWords(database, typedWords) : null;
  const words = corrected?.words ?? typedWords;
  const nameMatches = corrected ? findNameMatches(database, words, limit) : typedMatches;

  const textMatches =
    scope === "text" && nameMatches.length < limit
      ? findTextMatches(database, words, {
          excludedIds: nameMatches.map(({ id }) => id),
          limit: limit - nameMatches.length,
        })
      : [];
  return {
    results: [...nameMatches, ...textMatches],
    words,
    correction: corrected && (corrected.name ?? words.join(" ")),
  };
}
