import { ARTICLE_COLUMNS } from "../articles.js";
import { createSnippet } from "./createSnippet.js";
import { listNumeralSpellings } from "./numerals.js";
import { omitStopWords } from "./splitWords.js";
import { createAnyPhraseExpression, listWrittenForms, SCORED_MATCHES_SQL } from "./textIndex.js";
import { getArticleCount, listCompletions } from "./vocabulary.js";

// Unordered, because sorting rows that hold a whole article is slow in SQLite.
const TEXT_MATCHES_SQL = `
  SELECT ${ARTICLE_COLUMNS}, summary, text, score FROM (${SCORED_MATCHES_SQL})
  CROSS JOIN articles USING (number) CROSS JOIN article_bodies USING (number)`;

/** The index is stemmed, so an incomplete last word is expanded from the unstemmed vocabulary. */
function listSpellings(database, word, isLastWord) {
  const isIncomplete = isLastWord && !/^\d/.test(word) && getArticleCount(database, word) === 0;
  return isIncomplete ? [word, ...listCompletions(database, word)] : listNumeralSpellings(word);
}

/** Up to `limit` articles that hold every word, best first, each with a `snippet` of its body. */
export function findTextMatches(database, words, { excludedIds, limit }) {
  const terms = omitStopWords(words).map((word) =>
    listSpellings(database, word, word === words.at(-1)),
  );
  const expression = terms.map(createAnyPhraseExpression).join(" AND ");
  const formsByTerm = terms.map((spellings) => listWrittenForms(database, spellings));

  return database
    .all(TEXT_MATCHES_SQL, [expression, limit + excludedIds.length])
    .sort((a, b) => b.score - a.score)
    .filter(({ id }) => !excludedIds.includes(id))
    .slice(0, limit)
    .map(({ text, score, ...article }) => ({
      ...article,
      snippet: createSnippet(text, formsByTerm),
    }));
}
