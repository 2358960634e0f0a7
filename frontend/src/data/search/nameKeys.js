import { replaceNumerals } from "./numerals.js";
import { omitStopWords, omitWords } from "./splitWords.js";

// Words that readers add to a name or leave out of it: "Queen Hatshepsut", "Egyptian hieroglyphs".
const DESCRIPTORS = new Set(
  "ancient egypt egyptian god goddess king pharaoh prince princess queen".split(" "),
);

function removePlural(word) {
  return word.length > 3 ? word.replace(/ies$/, "y").replace(/([^s])s$/, "$1") : word;
}

/** The words that identify a name: no stop words or plurals, and numerals as digits. */
export function listSignificantWords(words) {
  const separatedWords = words.flatMap((word) => word.split(/(?<=^[a-z]{4,})(?=\d)/));
  return omitStopWords(replaceNumerals(separatedWords)).map(removePlural);
}

function createWordSetKey(words) {
  return listSignificantWords(words).sort().join(" ");
}

/**
 * The keys under which a name and a query are compared, from the strictest to the loosest.
 * Equal word set keys ignore order; equal subject keys also ignore descriptors.
 */
export function createNameKeys(words) {
  return {
    exactKey: words.join(""),
    wordSetKey: createWordSetKey(words),
    subjectKey: createWordSetKey(omitWords(words, DESCRIPTORS)),
  };
}

/** The terms of a name in name_index. */
export function createNameTerms(words) {
  return [...new Set([...words, ...listSignificantWords(words)])];
}
