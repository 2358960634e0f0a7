import path from "node:path";
import { listFileNames } from "./files.js";
import { readPage } from "./readPage.js";
import { decodeTitle, getTitleKey } from "./titles.js";

function readPageHeaders(inputDirectory, report) {
  return listFileNames(path.join(inputDirectory, "pages")).flatMap((name) => {
    const file = `pages/${name}`;
    try {
      // The document is discarded, because a whole library of them does not fit in memory.
      const { $, content, ...header } = readPage(path.join(inputDirectory, file));
      return [{ ...header, file, fileStem: name.replace(/\.html?$/i, "") }];
    } catch (error) {
      report(file, `damaged page: ${error.message}`);
      return [];
    }
  });
}

/** Parsoid HTML does not record the redirect that led to it, so the file name also counts. */
function createArticleFinder(articles, redirectPages) {
  const articlesById = new Map(articles.map((article) => [article.id, article]));
  const articlesByTitle = new Map(
    articles.map((article) => [getTitleKey(article.wikipediaTitle), article]),
  );

  return function findArticle({ title, redirectSource, fileStem }) {
    const savedRedirectTitles = redirectPages
      .filter(({ redirectTarget }) => getTitleKey(redirectTarget) === getTitleKey(title))
      .map((redirectPage) => redirectPage.title);
    const titles = [title, redirectSource, ...savedRedirectTitles, decodeTitle(fileStem)];
    const candidates = titles.filter(Boolean).map((it) => articlesByTitle.get(getTitleKey(it)));
    return candidates.find(Boolean) ?? articlesById.get(fileStem);
  };
}

function findRejectionReason(page, article, matches) {
  if (page.language !== "en") return `"${page.title}" is not from the English Wikipedia`;
  if (page.isDisambiguation) return `disambiguation page "${page.title}"`;
  if (!article) return `unmatched page: no article has the wikipediaTitle "${page.title}"`;
  const earlierMatch = matches.find((it) => it.article === article || it.title === page.title);
  return (
    earlierMatch &&
    `duplicate page "${page.title}": ${earlierMatch.article.id} uses ${earlierMatch.file}`
  );
}

/**
 * Pairs the files in `pages/` with articles, one to one, preferring the newest revision. Returns
 * `matches`, each `{ article, file, title }`, and the `missingArticles` that still need a download.
 */
export function matchPages(inputDirectory, articles, report) {
  const pages = readPageHeaders(inputDirectory, report);
  const redirectPages = pages.filter((page) => page.redirectTarget);
  const contentPages = pages
    .filter((page) => !page.redirectTarget)
    .sort((a, b) => b.revision - a.revision);
  const findArticle = createArticleFinder(articles, redirectPages);

  for (const { file, redirectTarget } of redirectPages) {
    report(file, `redirect page: its text is in "${redirectTarget}"`);
  }

  const matches = [];
  for (const page of contentPages) {
    const { file, title } = page;
    const article = findArticle(page);
    const rejectionReason = findRejectionReason(page, article, matches);
    if (rejectionReason) {
      report(file, rejectionReason);
      continue;
    }
    if (getTitleKey(title) !== getTitleKey(article.wikipediaTitle)) {
      report(file, `"${article.wikipediaTitle}" redirects to "${title}": check its subject`);
    }
    matches.push({ article, file, title });
  }

  // Downloading a rejected page again would give the same page.
  const downloadedIds = new Set([
    ...matches.map(({ article }) => article.id),
    ...contentPages.map(({ fileStem }) => fileStem),
  ]);
  return { matches, missingArticles: articles.filter(({ id }) => !downloadedIds.has(id)) };
}
