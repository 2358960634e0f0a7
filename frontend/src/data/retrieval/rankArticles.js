import { listNeighbours } from "../articles.js";
import { listNumeralSpellings } from "../search/numerals.js";
import { createAnyPhraseExpression, SCORED_MATCHES_SQL } from "../search/textIndex.js";
import { listSynonyms } from "./questionWords.js";

const CANDIDATE_COUNT = 100;
// BM25 favours short articles, but most questions are about the main subjects.
const PROMINENCE_EXPONENT = 0.25;
const RELATED_FACTOR = 1.4;

/** The ids of the articles that hold any of `words`, best first, favouring those related to `subjectIds`. */
export function rankArticles(database, words, subjectIds) {
  if (words.length === 0) return [];
  const phrases = new Set(words.flatMap(listNumeralSpellings).flatMap(listSynonyms));
  const relatedIds = [...new Set(subjectIds)]
    .flatMap((id) => listNeighbours(database, id))
    .filter(({ isRelated }) => isRelated)
    .map(({ id }) => id);

  return database
    .all(
      `SELECT id, score, prominence FROM (${SCORED_MATCHES_SQL}) CROSS JOIN articles USING (number)`,
      [createAnyPhraseExpression([...phrases]), CANDIDATE_COUNT],
    )
    .map(({ id, score, prominence }) => ({
      id,
      relevance:
        score * prominence ** PROMINENCE_EXPONENT * (relatedIds.includes(id) ? RELATED_FACTOR : 1),
    }))
    .sort((a, b) => b.relevance - a.relevance)
    .map(({ id }) => id);
}
