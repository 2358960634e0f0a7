import computeEditDistance from "damerau-levenshtein";
import { createQuerySpellingKeys, foldSounds, isCorrectable } from "./spellingKeys.js";

const MAX_COMPLETION_COUNT = 6;
const MAX_CORRECTION_COUNT = 3;
const LAST_CHARACTER = "\uffff";

/** The bounds of every string that starts with `prefix`, for `BETWEEN ? AND ?`. */
export function getPrefixRange(prefix) {
  return [prefix, prefix + LAST_CHARACTER];
}

/** Returns how many articles hold `word`. */
export function getArticleCount(database, word) {
  const [row] = database.all("SELECT articleCount FROM words WHERE word = ?", [word]);
  return row?.articleCount ?? 0;
}

/** The most frequent words of the library that start with `prefix`. */
export function listCompletions(database, prefix) {
  return database
    .all("SELECT word FROM words WHERE word BETWEEN ? AND ? ORDER BY articleCount DESC LIMIT ?", [
      ...getPrefixRange(prefix),
      MAX_COMPLETION_COUNT,
    ])
    .map(({ word }) => word);
}

/** The mean of the edit distances as typed and as pronounced. */
function computeSpellingDistance(typedWord, word) {
  const typedDistance = computeEditDistance(typedWord, word).steps;
  return (typedDistance + computeEditDistance(foldSounds(typedWord), foldSounds(word)).steps) / 2;
}

/** Lower is better. A prominent name may be up to one edit further away than a common word. */
function scoreCandidate(typedWord, { word, distance, articleCount, nameProminence }) {
  const nameBonus = nameProminence > 0 ? 0.3 + Math.log10(nameProminence) / 4 : 0;
  const firstLetterPenalty = typedWord[0] === word[0] ? 0 : 0.3;
  return distance + firstLetterPenalty - nameBonus - Math.log10(articleCount) / 8;
}

/** The words of the library that `typedWord` most likely stands for, best first. */
export function listCorrections(database, typedWord) {
  if (!isCorrectable(typedWord)) return [];
  const maxDistance = Math.min(3, Math.max(1, typedWord.length / 3));
  return database
    .all(
      `SELECT word, articleCount, nameProminence FROM words WHERE word IN (
         SELECT word FROM spellings WHERE key IN (SELECT value FROM json_each(?)))`,
      [JSON.stringify(createQuerySpellingKeys(typedWord))],
    )
    .map((row) => ({ ...row, distance: computeSpellingDistance(typedWord, row.word) }))
    .filter(({ distance }) => distance <= maxDistance)
    .map((candidate) => ({ word: candidate.word, score: scoreCandidate(typedWord, candidate) }))
    .sort((a, b) => a.score - b.score)
    .slice(0, MAX_CORRECTION_COUNT)
    .map(({ word }) => word);
}
