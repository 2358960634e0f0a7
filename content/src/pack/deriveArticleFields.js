import { replaceNumerals } from "../../../frontend/src/data/search/numerals.js";
import { splitWords } from "../../../frontend/src/data/search/splitWords.js";
import { sortByDate } from "./sortByDate.js";

const FEATURED_PROMINENCE = 60;
const WORDS_PER_PROMINENCE_POINT = 25;
const MAX_LENGTH_PROMINENCE = 40;

export function countOccurrences(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

/** Ignores a leading "The", and puts Ramesses V before Ramesses IX, and KV5 before KV20. */
function createSortTitle(title) {
  const [firstWord, ...otherWords] = splitWords(title.replace(/^The /, ""));
  return [firstWord, ...replaceNumerals(otherWords)]
    .join(" ")
    .replace(/\d+/g, (digits) => digits.padStart(4, "0"));
}

/** The period in which `year` lies. A boundary year belongs to the period that it opens. */
function findPeriodName(periods, year) {
  const matches = periods.filter(
    ({ kind, startYear, endYear }) => kind === "period" && startYear <= year && year <= endYear,
  );
  return matches.sort((a, b) => b.startYear - a.startYear)[0]?.name ?? null;
}

/**
 * Returns the articles in date order with the columns that the pack derives. `prominence` estimates
 * how likely a reader is to mean an article, from its incoming links, length and featured flag.
 */
export function deriveArticleFields({ articles, categories, periods }, images) {
  const categoryNames = new Map(categories.map(({ id, name }) => [id, name]));
  const covers = new Map(
    images.filter(({ position }) => position === 0).map((image) => [image.articleId, image]),
  );
  const incomingLinkCounts = countOccurrences(
    articles.flatMap((article) => [...new Set([...article.linkTargets, ...article.relatedIds])]),
  );

  const derivedArticles = articles.map((article) => {
    const wordCount = article.text.split(/\s+/).length;
    return {
      ...article,
      wordCount,
      sortTitle: createSortTitle(article.title),
      categoryName: categoryNames.get(article.categoryIds[0]),
      periodName: findPeriodName(periods, article.eraStartYear),
      coverFileName: covers.get(article.id).fileName,
      coverColor: covers.get(article.id).color,
      prominence:
        (incomingLinkCounts.get(article.id) ?? 0) +
        Math.min(Math.ceil(wordCount / WORDS_PER_PROMINENCE_POINT), MAX_LENGTH_PROMINENCE) +
        (article.featured ? FEATURED_PROMINENCE : 0),
    };
  });
  return sortByDate(derivedArticles).map((article, index) => ({ ...article, number: index + 1 }));
}
