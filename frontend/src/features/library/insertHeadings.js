/** Returns `articles` with a `{ id, heading }` item wherever `getHeading(article)` changes. */
export function insertHeadings(articles, getHeading) {
  return articles.flatMap((article, index) => {
    const heading = getHeading(article);
    const isSameGroup = index > 0 && heading === getHeading(articles[index - 1]);
    return isSameGroup ? [article] : [{ id: `heading:${article.id}`, heading }, article];
  });
}
