import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { getArticleBySeed, listFeaturedArticles } from "../../data/articles.js";

const SURPRISE_POOL_SIZE = 50;
const FIRST_DAY = new Date(2000, 0, 1);
// A prime step visits every article once before any repeats, and jumps across the centuries.
const DAILY_STEP = 7919;

/** A random featured article: these are long, so they are worth a new reader's free choice. */
export function pickSurpriseArticle(database) {
  const articles = listFeaturedArticles(database, SURPRISE_POOL_SIZE);
  return articles[Math.floor(Math.random() * articles.length)];
}

/** The same article for every reader on the local calendar day of `time`. */
export function getArticleOfTheDay(database, time) {
  return getArticleBySeed(
    database,
    Math.abs(differenceInCalendarDays(time, FIRST_DAY)) * DAILY_STEP,
  );
}
