import { listSignificantWords } from "../../data/search/nameKeys.js";
import { splitWords } from "../../data/search/splitWords.js";

/** Splits `name`, a title or a summary, into `{ text, isMatch }` parts, marking each word that a query word begins. */
export function highlightWords(name, queryWords) {
  const prefixes = listSignificantWords(queryWords);
  return name.split(/([\s–-]+)/).map((text) => {
    const words = splitWords(text);
    const isMatch = [...words, ...listSignificantWords(words)].some((word) =>
      prefixes.some((prefix) => word.startsWith(prefix)),
    );
    return { text, isMatch };
  });
}
