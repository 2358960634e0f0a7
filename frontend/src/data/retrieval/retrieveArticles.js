import { getArticle } from "../articles.js";
import { splitWords } from "../search/splitWords.js";
import { getArticleCount, listCorrections } from "../search/vocabulary.js";
import { findNamedArticles } from "./findNamedArticles.js";
import { FUNCTION_WORDS, PRONOUNS } from "./questionWords.js";
import { rankArticles } from "./rankArticles.js";
import { selectSections } from "./selectSections.js";

const ARTICLE_COUNT = 5;
const MAX_TEXT_LENGTH = 8000;
const MAX_WORD_COUNT = 16;
const MIN_CORRECTED_LENGTH = 5;
const LINK_PATTERN = /\[([^\]]*)\]\([^)]*\)/g;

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

/** Dates and measurements are often only in the facts panel, so it is sent as a last section. */
function appendFacts(text, factsJson) {
  const lines = JSON.parse(factsJson).map(
    ([label, value]) => `${label}: ${value.replace(LINK_PATTERN, "$1")}`,
  );
  return lines.length > 0 ? `${text}\n\n${lines.join("\n")}` : text;
}

function listArticleTexts(database, articleIds) {
  return database.all(
    `SELECT articles.id, title, text, facts FROM json_each(?) AS ids
     CROSS JOIN articles ON articles.id = ids.value
     JOIN article_bodies USING (number) ORDER BY ids.key LIMIT ?`,
    [JSON.stringify(articleIds), ARTICLE_COUNT],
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
  const namedIds = namedArticles.map(({ articleId }) => articleId);
  const leadingIds = [subjectId, namedIds[0]].filter(Boolean);
  const subject = subjectId ? getArticle(database, subjectId) : null;
  const titleWords = splitWords(subject?.title ?? "");
  const rankedIds = rankArticles(
    database,
    selectContentWords(database, [...titleWords, ...contentWords]),
    [...leadingIds, ...namedIds],
  );

  return listArticleTexts(database, [...new Set([...leadingIds, ...rankedIds])]).map(
    ({ id, title, text, facts }) => ({
      id,
      title,
      text: selectSections(appendFacts(text, facts), contentWords, MAX_TEXT_LENGTH),
    }),
  );
}
