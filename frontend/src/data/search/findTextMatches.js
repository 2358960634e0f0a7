import { ARTICLE_COLUMNS } from "../articles.js";
import { listNumeralSpellings } from "./numerals.js";
import { decodeApostrophes, omitStopWords } from "./splitWords.js";
import { getArticleCount, listCompletions } from "./vocabulary.js";

// A locked article may show at most 25 words of its body.
const SNIPPET_WORD_COUNT = 20;
const MATCH_MARK = "\u0001";

const TEXT_MATCHES_SQL = `
  SELECT ${ARTICLE_COLUMNS}, summary,
    snippet(text_index, 1, char(1), char(1), '…', ${SNIPPET_WORD_COUNT}) AS snippet
  FROM text_index CROSS JOIN articles ON articles.number = text_index.rowid
  WHERE text_index MATCH ? AND articles.id NOT IN (SELECT value FROM json_each(?))
  ORDER BY rank LIMIT ?`;

/** An FTS5 expression that matches any of `words`, which must come from splitWords. */
export function createAnyWordExpression(words) {
  return `(${words.map((word) => `"${word}"`).join(" OR ")})`;
}

/** The index is stemmed, so an incomplete last word is expanded from the unstemmed vocabulary. */
function listSpellings(database, word, isLastWord) {
  const isIncomplete = isLastWord && !/^\d/.test(word) && getArticleCount(database, word) === 0;
  return isIncomplete ? [word, ...listCompletions(database, word)] : listNumeralSpellings(word);
}

function parseSnippet(snippet) {
  return decodeApostrophes(snippet)
    .split(MATCH_MARK)
    .map((text, index) => ({ text, isMatch: index % 2 === 1 }))
    .filter(({ text }) => text);
}

/** The articles that hold every word, best first, each with a snippet of `{ text, isMatch }`. */
export function findTextMatches(database, words, { excludedIds, limit }) {
  const expression = omitStopWords(words)
    .map((word) => createAnyWordExpression(listSpellings(database, word, word === words.at(-1))))
    .join(" AND ");
  return database
    .all(TEXT_MATCHES_SQL, [expression, JSON.stringify(excludedIds), limit])
    .map((row) => ({ ...row, snippet: parseSnippet(row.snippet) }));
}
