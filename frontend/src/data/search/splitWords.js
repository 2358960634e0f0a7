const APOSTROPHES = "'’‘ʼʻʿʾ`´";
const POSSESSIVE_PATTERN = new RegExp(`[${APOSTROPHES}]s\\b`, "g");
const APOSTROPHE_PATTERN = new RegExp(`[${APOSTROPHES}]`, "g");
const WRITTEN_WORD_PATTERN = new RegExp(
  `(?:[\\p{L}\\p{N}\\p{M}]|\\b[${APOSTROPHES}](?!s\\b)\\b)+`,
  "gu",
);
const TOMB_NUMBER_PATTERN = /\b(kv|qv|tt|wv|db)[\s.-]+(?=\d)/g;

// Letters that Unicode does not decompose.
const LETTER_SPELLINGS = { æ: "ae", œ: "oe", ø: "o", ß: "ss" };

const STOP_WORDS = new Set(["a", "an", "and", "at", "for", "in", "of", "on", "the", "to"]);

/** Lower-cases `text` and removes its diacritics. */
export function foldText(text) {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/[æœøß]/g, (letter) => LETTER_SPELLINGS[letter]);
}

/**
 * The normalisation that the index, search and chat retrieval share. Words hold only letters and
 * digits, so none can carry FTS5 syntax: "Ma'at's KV 62" gives ["maat", "kv62"].
 */
export function splitWords(text) {
  const foldedText = foldText(text.replace(APOSTROPHE_PATTERN, "'"))
    .replace(POSSESSIVE_PATTERN, "")
    .replace(APOSTROPHE_PATTERN, "")
    .replace(TOMB_NUMBER_PATTERN, "$1");
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The words of `text` as they are written, with their case, diacritics and inner apostrophes. */
export function splitWrittenWords(text) {
  return text.match(WRITTEN_WORD_PATTERN) ?? [];
}

/** Returns `words` without those in `ignoredWords`, unless that would leave none. */
export function omitWords(words, ignoredWords) {
  const remainingWords = words.filter((word) => !ignoredWords.has(word));
  return remainingWords.length > 0 ? remainingWords : words;
}

export function omitStopWords(words) {
  return omitWords(words, STOP_WORDS);
}
