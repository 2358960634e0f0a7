const APOSTROPHES = "'’‘ʼʻʿʾ`´";
const POSSESSIVE_PATTERN = new RegExp(`[${APOSTROPHES}]s\\b`, "g");
const APOSTROPHE_PATTERN = new RegExp(`[${APOSTROPHES}]`, "g");
const INNER_APOSTROPHE_PATTERN = new RegExp(`(\\p{L})[${APOSTROPHES}](?!s\\b)(?=\\p{L})`, "gu");
const TOMB_NUMBER_PATTERN = /\b(kv|qv|tt|wv|db)[\s.-]+(?=\d)/g;

// A combining mark that FTS5 keeps inside a token and then removes as a diacritic.
const ENCODED_APOSTROPHE = "\u031b";

const STOP_WORDS = new Set(["a", "an", "and", "at", "for", "in", "of", "on", "the", "to"]);

/** Lower-cases `text` and removes its diacritics. */
export function foldText(text) {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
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

/** Returns `words` without those in `ignoredWords`, unless that would leave none. */
export function omitWords(words, ignoredWords) {
  const remainingWords = words.filter((word) => !ignoredWords.has(word));
  return remainingWords.length > 0 ? remainingWords : words;
}

export function omitStopWords(words) {
  return omitWords(words, STOP_WORDS);
}

/** Makes FTS5 index "Ma'at" as the one word that splitWords gives, and keeps the text readable. */
export function encodeApostrophes(text) {
  return text.normalize("NFC").replace(INNER_APOSTROPHE_PATTERN, `$1${ENCODED_APOSTROPHE}`);
}

export function decodeApostrophes(text) {
  return text.replaceAll(ENCODED_APOSTROPHE, "'");
}
