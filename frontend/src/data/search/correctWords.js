import { findNameMatches } from "./findNameMatches.js";
import { getArticleCount, listCompletions, listCorrections } from "./vocabulary.js";

const MAX_CORRECTED_WORD_COUNT = 3;

function listCombinations(optionLists) {
  return optionLists.reduce(
    (combinations, options) =>
      combinations.flatMap((combination) => options.map((option) => [...combination, option])),
    [[]],
  );
}

/**
 * Replaces the words that no article holds. Returns `{ words, name }`, where `name` is the title or
 * alias that the corrected words spell out, if any; or null when there is nothing to correct.
 */
export function correctWords(database, words) {
  const unknownWords = words.filter((word) => getArticleCount(database, word) === 0);
  if (unknownWords.length === 0 || unknownWords.length > MAX_CORRECTED_WORD_COUNT) return null;

  const isIncomplete = (word) =>
    word === words.at(-1) && listCompletions(database, word).length > 0;
  const candidates = listCombinations(
    words.map((word) => {
      if (!unknownWords.includes(word)) return [word];
      const corrections = listCorrections(database, word);
      return isIncomplete(word) || corrections.length === 0 ? [word, ...corrections] : corrections;
    }),
  );

  // A single word has no context that could favour a less likely spelling.
  for (const candidate of words.length > 1 ? candidates : candidates.slice(0, 1)) {
    const [match] = findNameMatches(database, candidate, 1);
    if (match?.isWholeName) return { words: candidate, name: match.alias ?? match.title };
  }
  const isChanged = candidates[0].some((word, index) => word !== words[index]);
  return isChanged ? { words: candidates[0], name: null } : null;
}
