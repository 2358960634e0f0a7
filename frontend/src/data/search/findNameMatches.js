import { ARTICLE_COLUMNS } from "../articles.js";
import { createNameKeys, listSignificantWords } from "./nameKeys.js";
import { omitStopWords } from "./splitWords.js";
import { getPrefixRange } from "./vocabulary.js";

// Ranks up to this one mean that the query is the whole name.
const LAST_WHOLE_NAME_RANK = 4;

const NAME_MATCHES_SQL = `
  WITH query (exactKey, lastExactKey, wordSetKey, subjectKey) AS (VALUES (?1, ?2, ?3, ?4)),
  matches AS (
    SELECT articleNumber, alias, names.prominence, min(CASE
      WHEN names.exactKey = query.exactKey THEN iif(alias IS NULL, 0, 1)
      WHEN names.wordSetKey = query.wordSetKey THEN iif(alias IS NULL, 2, 3)
      WHEN names.subjectKey = query.subjectKey AND alias IS NULL THEN 4
      WHEN names.exactKey BETWEEN query.exactKey AND lastExactKey THEN iif(alias IS NULL, 5, 8)
      WHEN names.subjectKey = query.subjectKey THEN 6
      ELSE iif(alias IS NULL, 7, 9)
    END) AS nameRank
    FROM query, names
    WHERE names.number IN (
      SELECT number FROM names WHERE exactKey BETWEEN ?1 AND ?2
      UNION SELECT number FROM names WHERE subjectKey = ?4
      UNION SELECT rowid FROM name_index WHERE name_index MATCH ?5)
    GROUP BY articleNumber
    ORDER BY nameRank, names.prominence DESC
    LIMIT ?6)
  SELECT ${ARTICLE_COLUMNS}, summary, alias, nameRank
  FROM matches JOIN articles ON articles.number = articleNumber
  ORDER BY nameRank, matches.prominence DESC`;

/** Matches names that hold every word of the query, of which the last may be incomplete. */
function createNameExpression(words) {
  const quoteAll = (terms) => terms.map((term) => `"${term}"`).join(" AND ");
  const wholeWords = quoteAll(listSignificantWords(words));
  const lastWord = words.at(-1);
  if (/^\d+$/.test(lastWord)) return wholeWords;
  const leadingWords = omitStopWords(words).filter((word) => word !== lastWord);
  const leadingTerms =
    leadingWords.length > 0 ? `${quoteAll(listSignificantWords(leadingWords))} AND ` : "";
  return `(${wholeWords}) OR (${leadingTerms}"${lastWord}"*)`;
}

/** The articles whose title or alias matches `words`, best first, with the alias that matched. */
export function findNameMatches(database, words, limit) {
  const { exactKey, wordSetKey, subjectKey } = createNameKeys(words);
  return database
    .all(NAME_MATCHES_SQL, [
      ...getPrefixRange(exactKey),
      wordSetKey,
      subjectKey,
      createNameExpression(words),
      limit,
    ])
    .map(({ nameRank, ...article }) => ({
      ...article,
      isWholeName: nameRank <= LAST_WHOLE_NAME_RANK,
    }));
}
