import { readFileSync } from "node:fs";
import sqlite from "node-sqlite3-wasm";
import { computeConnections } from "./computeConnections.js";
import { createMapTables } from "./createMapTables.js";
import { countOccurrences, deriveArticleFields } from "./deriveArticleFields.js";
import { insertRows } from "./insertRows.js";
import { writeSearchIndex } from "./writeSearchIndex.js";

/** Returns the rows of each table of schema.sql, by table name. */
function createTables(library, articles, { images, categoryFileNames }) {
  const categoryCounts = countOccurrences(articles.flatMap(({ categoryIds }) => categoryIds));
  return {
    pack: [
      {
        articleCount: articles.length,
        modelWrittenCount: articles.filter(({ isModelWritten }) => isModelWritten).length,
        photographCount: images.filter(({ kind }) => kind === "photograph").length,
      },
    ],
    categories: library.categories.map((category) => ({
      ...category,
      articleCount: categoryCounts.get(category.id) ?? 0,
      coverFileName: categoryFileNames[category.id],
    })),
    periods: library.periods,
    sources: library.sources,
    ...createMapTables(library.places, articles),
    articles,
    article_bodies: articles.map((article) => ({
      ...article,
      facts: JSON.stringify(Object.entries(article.facts)),
    })),
    article_credits: articles.map((article) => ({
      ...article,
      articleId: article.id,
      checkedSourceIds: JSON.stringify(article.checkedSourceIds),
    })),
    article_categories: articles.flatMap(({ number, categoryIds }) =>
      categoryIds.map((categoryId) => ({ categoryId, articleNumber: number })),
    ),
    article_places: articles.flatMap(({ id, placeIds }) =>
      placeIds.map((placeId, position) => ({ articleId: id, position, placeId })),
    ),
    events: articles
      .toSorted((a, b) => b.prominence - a.prominence)
      .flatMap(({ id, events }) =>
        events.map((event, index) => ({ ...event, id: `${id}:${index}`, articleId: id })),
      ),
    connections: computeConnections(articles),
    images,
  };
}

/** Writes the SQLite file of a pack from a validated `library` and the result of buildArtwork. */
export function writeDatabase(filePath, library, artwork) {
  const articles = deriveArticleFields(library, artwork.images);
  const database = new sqlite.Database(filePath);
  try {
    // Smaller pages waste less space around the article bodies.
    database.exec("PRAGMA page_size = 2048");
    database.exec("PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; BEGIN");
    database.exec(readFileSync(new URL("./schema.sql", import.meta.url), "utf8"));
    for (const [tableName, rows] of Object.entries(createTables(library, articles, artwork))) {
      insertRows(database, tableName, rows);
    }
    writeSearchIndex(database, articles);
    database.exec("COMMIT; VACUUM");
  } finally {
    database.close();
  }
}
