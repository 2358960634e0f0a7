/** The columns that a row or card of an article needs. */
export const ARTICLE_COLUMNS = `articles.id, articles.title, categoryName, periodName,
  eraStartYear, eraEndYear, wordCount, coverFileName, coverColor`;

const ORDER_COLUMNS = { date: "number", title: "sortTitle" };

/** The public part of an article, or null. It never includes the body. */
export function getArticle(database, articleId) {
  const [article] = database.all(`SELECT ${ARTICLE_COLUMNS}, summary FROM articles WHERE id = ?`, [
    articleId,
  ]);
  return article ?? null;
}

export function getArticleBody(database, articleId) {
  const [{ bodyMarkdown, facts }] = database.all(
    "SELECT bodyMarkdown, facts FROM articles JOIN article_bodies USING (number) WHERE id = ?",
    [articleId],
  );
  return { bodyMarkdown, facts: JSON.parse(facts) };
}

/** The articles of `articleIds` in that order, without the ids that the pack lacks. */
export function listArticlesByIds(database, articleIds, limit = articleIds.length) {
  return database.all(
    `SELECT ${ARTICLE_COLUMNS} FROM json_each(?) AS ids
     CROSS JOIN articles ON articles.id = ids.value ORDER BY ids.key LIMIT ?`,
    [JSON.stringify(articleIds), limit],
  );
}

/** One page of the library. `categoryId`, `articleIds` and `featuredOnly` each narrow it. */
export function listArticles(database, options) {
  const { categoryId, articleIds, featuredOnly, order, limit, offset = 0 } = options;
  return database.all(
    `SELECT ${ARTICLE_COLUMNS}, sortTitle FROM articles
     WHERE (?1 IS NULL OR EXISTS (
         SELECT 1 FROM article_categories WHERE categoryId = ?1 AND articleNumber = number))
       AND (?2 IS NULL OR id IN (SELECT value FROM json_each(?2)))
       AND (NOT ?3 OR featured)
     ORDER BY ${ORDER_COLUMNS[order]} LIMIT ?4 OFFSET ?5`,
    [
      categoryId ?? null,
      articleIds ? JSON.stringify(articleIds) : null,
      featuredOnly ? 1 : 0,
      limit,
      offset,
    ],
  );
}

/** The most prominent featured article of each category, then the second of each, and so on. */
export function listFeaturedArticles(database, limit) {
  return database.all(
    `SELECT ${ARTICLE_COLUMNS} FROM articles WHERE featured
     ORDER BY row_number() OVER (PARTITION BY categoryName ORDER BY prominence DESC), prominence DESC
     LIMIT ?`,
    [limit],
  );
}

/** The article that `seed`, a non-negative integer, selects from the whole library. */
export function getArticleBySeed(database, seed) {
  const [article] = database.all(
    `SELECT ${ARTICLE_COLUMNS}, summary FROM articles
     WHERE number = 1 + ? % (SELECT articleCount FROM pack)`,
    [seed],
  );
  return article;
}

/** Up to 20 neighbours, strongest first. `isRelated` marks the editor's related articles. */
export function listNeighbours(database, articleId) {
  return database.all(
    `SELECT ${ARTICLE_COLUMNS}, isRelated FROM connections
     JOIN articles ON number = neighbourNumber
     WHERE articleNumber = (SELECT number FROM articles WHERE id = ?) ORDER BY position`,
    [articleId],
  );
}

/** Which of the map, timeline and graph have data for an article. */
export function getArticleViews(database, articleId) {
  const [row] = database.all(
    `SELECT EXISTS (SELECT 1 FROM article_places WHERE articleId = ?1) AS hasPlaces,
       EXISTS (SELECT 1 FROM events WHERE articleId = ?1
               UNION ALL SELECT 1 FROM periods WHERE id = ?1) AS hasEvents,
       EXISTS (SELECT 1 FROM connections JOIN articles ON number = articleNumber
               WHERE id = ?1) AS hasNeighbours`,
    [articleId],
  );
  return { map: row.hasPlaces > 0, timeline: row.hasEvents > 0, graph: row.hasNeighbours > 0 };
}

/** The cover first, then the other pictures, then the locator maps. */
export function listImages(database, articleId) {
  return database.all("SELECT * FROM images WHERE articleId = ? ORDER BY position", [articleId]);
}
