import { ARTICLE_COLUMNS } from "../articles.js";
import { createNameKeys, listSignificantWords } from "./nameKeys.js";
import { omitStopWords } from "./splitWords.js";
import { getPrefixRange } from "./vocabulary.js";

// Ranks up to this one mean that the query is the whole name.
const LAST_WHOLE_NAME_RANK = 4;

// ?1 and ?2 bound the keys that start with the query's exact key, ?3 is its subject key, ?4 its FTS5
// expression, ?5 its word set key and ?6 the limit. A title has no alias. A lower rank is better.
const CANDIDATES_SQL = `
  SELECT number FROM names WHERE exactKey BETWEEN ?1 AND ?2
  UNION ALL SELECT number FROM names WHERE subjectKey = ?3
  UNION ALL SELECT rowid FROM name_index WHERE name_index MATCH ?4`;

const RANKED_MATCHES_SQL = `
  WITH matches AS (
    SELECT articleNumber, alias, prominence, min(CASE
      WHEN exactKey = ?1 THEN iif(alias IS NULL, 0, 1)
      WHEN wordSetKey = ?5 THEN iif(alias IS NULL, 2, 3)
      WHEN subjectKey = ?3 AND alias IS NULL THEN 4
      WHEN exactKey BETWEEN ?1 AND ?2 THEN iif(alias IS NULL, 5, 8)
      WHEN subjectKey = ?3 THEN 6
      ELSE iif(alias IS NULL, 7, 9)
    END) AS nameRank
    FROM names WHERE number IN (${CANDIDATES_SQL})
    GROUP BY articleNumber
    ORDER BY nameRank, prominence DESC
    LIMIT ?6)
  SELECT ${ARTICLE_COLUMNS}, summary, alias, nameRank
  FROM matches JOIN articles ON articles.number = articleNumber
  ORDER BY nameRank, matches.prominence DESC`;

function createAllWordsExpression(words) {
  return listSignificantWords(words)
    .map((word) => `"${word}"`)
    .join(" ");
}

/** Matches names that hold every word of the query, of which the last may be incomplete. */
function createNameExpression(words) {
  const wholeWords = createAllWordsExpression(words);
  const lastWord = words.at(-1);
  if (/^\d+$/.test(lastWord)) return wholeWords;
  const leadingWords = omitStopWords(words).filter((word) => word !== lastWord);
  return `(${wholeWords}) OR (${createAllWordsExpression(leadingWords)} "${lastWord}"*)`;
}

/** The articles whose title or alias matches `words`, best first, with the alias that matched. */
export function findNameMatches(database, words, limit) {
  const { exactKey, wordSetKey, subjectKey } = createNameKeys(words);
  const keys = [...getPrefixRange(exactKey), subjectKey, createNameExpression(words)];
  // Most full-text queries match no name, and ranking has a fixed cost even without candidates.
  if (database.all(`${CANDIDATES_SQL} LIMIT 1`, keys).length === 0) return [];

  return database
    .all(RANKED_MATCHES_SQL, [...keys, wordSetKey, limit])
    .map(({ nameRank, ...article }) => ({
      ...article,
      isWholeName: nameRank <= LAST_WHOLE_NAME_RANK,
    }));
}
