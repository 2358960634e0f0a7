import { getArticle } from "../articles.js";
import { listNumeralSpellings } from "../search/numerals.js";
import { splitWords } from "../search/splitWords.js";
import { createAnyPhraseExpression } from "../search/stems.js";
import { getArticleCount, listCorrections } from "../search/vocabulary.js";
import { findNamedArticles } from "./findNamedArticles.js";
import { FUNCTION_WORDS, listWordForms, PRONOUNS } from "./questionWords.js";
import { selectSections } from "./selectSections.js";

const ARTICLE_COUNT = 5;
const MAX_TEXT_LENGTH = 8000;
const MAX_NAMED_COUNT = 2;
const MAX_WORD_COUNT = 16;
const MIN_CORRECTED_LENGTH = 5;

function correctWord(database, word) {
  const isMisspelt =
    word.length >= MIN_CORRECTED_LENGTH &&
    !FUNCTION_WORDS.has(word) &&
    getArticleCount(database, word) === 0;
  return (isMisspelt && listCorrections(database, word)[0]) || word;
}

/** The rarest words of a question, which are the ones that tell articles apart. */
function selectContentWords(database, words) {
  const contentWords = [...new Set(words)].filter((word) => !FUNCTION_WORDS.has(word));
  if (contentWords.length <= MAX_WORD_COUNT) return contentWords;
  return contentWords
    .map((word) => ({ word, articleCount: getArticleCount(database, word) || Infinity }))
    .sort((a, b) => a.articleCount - b.articleCount)
    .slice(0, MAX_WORD_COUNT)
    .map(({ word }) => word);
}

/** A pronoun comes before any name, or there is too little to stand alone ("And then?"). */
function isFollowUp(database, words, contentWords, namedArticles) {
  const firstNameIndex = namedArticles[0]?.start ?? words.length;
  if (words.slice(0, firstNameIndex).some((word) => PRONOUNS.has(word))) return true;
  const isShort = words.length > 0 && contentWords.length <= 1 && namedArticles.length === 0;
  return isShort && contentWords.every((word) => getArticleCount(database, word) > 0);
}

/** Article numbers by relevance. BM25 is negative, and the factor favours the main articles. */
function rankArticles(database, words) {
  if (words.length === 0) return [];
  return database
    .all(
      `SELECT number FROM text_index CROSS JOIN articles ON number = text_index.rowid
       WHERE text_index MATCH ?
       ORDER BY bm25(text_index, 3, 4, 1) * (1 + 0.4 * prominence / (prominence + 60.0)) LIMIT ?`,
      [
        createAnyPhraseExpression(words.flatMap(listNumeralSpellings).flatMap(listWordForms)),
        ARTICLE_COUNT,
      ],
    )
    .map(({ number }) => number);
}

function listArticleTexts(database, articleNumbers) {
  return database.all(
    `SELECT articles.id, title, text FROM json_each(?) AS numbers
     CROSS JOIN articles ON articles.number = numbers.value
     JOIN article_bodies USING (number) ORDER BY numbers.key`,
    [JSON.stringify(articleNumbers)],
  );
}

/**
 * The top five articles for a question, each `{ id, title, text }`, the subject first. A follow-up
 * keeps `previousSubjectId` as its subject, and `pinnedArticleId` is the subject of any question.
 */
export function retrieveArticles(database, question, { previousSubjectId, pinnedArticleId } = {}) {
  const words = splitWords(question).map((word) => correctWord(database, word));
  const contentWords = selectContentWords(database, words);
  const namedArticles = findNamedArticles(database, words);

  const subjectId =
    pinnedArticleId ??
    (isFollowUp(database, words, contentWords, namedArticles) ? previousSubjectId : null);
  const subject = subjectId ? getArticle(database, subjectId) : null;
  const subjectWords = selectContentWords(database, splitWords(subject?.title ?? ""));
  const rankedNumbers = rankArticles(database, [...subjectWords, ...contentWords]);
  const namedNumbers = namedArticles.slice(0, MAX_NAMED_COUNT).map((named) => named.articleNumber);

  const articleNumbers = new Set([
    ...(subject ? [subject.number] : []),
    ...namedNumbers,
    ...rankedNumbers,
  ]);
  return listArticleTexts(database, [...articleNumbers].slice(0, ARTICLE_COUNT)).map((article) => ({
    ...article,
    text: selectSections(article.text, contentWords, MAX_TEXT_LENGTH),
  }));
}
