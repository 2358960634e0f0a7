import { createNameKeys } from "../search/nameKeys.js";
import { FUNCTION_WORDS } from "./questionWords.js";

const MAX_NAME_WORD_COUNT = 6;

function listPhrases(words) {
  const phrases = [];
  for (let start = 0; start < words.length; start += 1) {
    const lastEnd = Math.min(words.length, start + MAX_NAME_WORD_COUNT);
    for (let end = start + 1; end <= lastEnd && !FUNCTION_WORDS.has(words[start]); end += 1) {
      const lastWord = words[end - 1];
      // "I" is also a regnal number.
      if (FUNCTION_WORDS.has(lastWord) && lastWord !== "i") continue;
      phrases.push({ start, end, key: createNameKeys(words.slice(start, end)).subjectKey });
    }
  }
  return phrases;
}

/**
 * The articles whose title or alias occurs in `words`, as `{ articleId, start, end }`.
 * A name inside a longer one, such as Khufu in "Khufu ship", does not count.
 */
export function findNamedArticles(database, words) {
  const phrases = listPhrases(words);
  const names = database.all(
    `SELECT subjectKey, id FROM names CROSS JOIN articles ON articles.number = articleNumber
     WHERE subjectKey IN (SELECT value FROM json_each(?)) ORDER BY alias IS NOT NULL, names.prominence DESC`,
    [JSON.stringify(phrases.map(({ key }) => key))],
  );
  const matches = phrases.flatMap(({ start, end, key }) => {
    const name = names.find(({ subjectKey }) => subjectKey === key);
    return name ? [{ articleId: name.id, start, end }] : [];
  });
  return matches.filter(
    (match) =>
      !matches.some(
        (other) => other !== match && other.start <= match.start && other.end >= match.end,
      ),
  );
}
