import { getTitleKey } from "./titles.js";

/** Maps titles and aliases to article ids. A name that several articles share maps to null. */
function indexNames(articles) {
  const idsByName = new Map();
  for (const { id, title, aliases } of articles) {
    for (const key of new Set([title, ...aliases].map(getTitleKey))) {
      idsByName.set(key, idsByName.has(key) ? null : id);
    }
  }
  return idsByName;
}

/**
 * A broader page is a link target only if `title` is the article's title or alias, so that a link
 * to "Throne" does not open the article on one throne.
 */
function isLinkTarget({ article, title }) {
  if (!article.wikipediaIsBroader) return true;
  return [article.title, ...article.aliases].map(getTitleKey).includes(getTitleKey(title));
}

/** Returns a function from a Wikipedia link to the id of our article, or to null. */
export function createLinkResolver(articles, matches) {
  const idsByName = indexNames(articles);
  const pages = [
    ...articles.map((article) => ({ article, title: article.wikipediaTitle })),
    ...matches,
  ];
  const idsByWikipediaTitle = new Map(
    pages.filter(isLinkTarget).map(({ article, title }) => [getTitleKey(title), article.id]),
  );

  // A page does not state where a redirect link leads, so our own names stand for its target. Any
  // other link with such a name, like "Memphis", is a different Wikipedia page.
  return function resolveLink({ title, isRedirect }) {
    const key = getTitleKey(title);
    return idsByWikipediaTitle.get(key) ?? (isRedirect ? idsByName.get(key) : null) ?? null;
  };
}
