import { ARTICLE_COLUMNS } from "./articles.js";

/** The size of the map, its SVG path data by layer and its labels, all in map units. */
export function getBaseMap(database) {
  const [extent] = database.all("SELECT * FROM map_extent", []);
  const pathRows = database.all("SELECT * FROM map_paths", []);
  return {
    extent,
    paths: Object.fromEntries(pathRows.map(({ layer, pathData }) => [layer, pathData])),
    labels: database.all("SELECT * FROM map_labels ORDER BY rowid", []),
  };
}

/** Every place, the most important first. */
export function listPlaces(database) {
  return database.all("SELECT * FROM places ORDER BY rank", []);
}

export function listArticlePlaceIds(database, articleId) {
  return database
    .all("SELECT placeId FROM article_places WHERE articleId = ? ORDER BY position", [articleId])
    .map(({ placeId }) => placeId);
}

/**
 * Up to `limit` articles linked to any of `placeIds`: the places' own articles, then those that list
 * one of the places earliest, then by prominence.
 */
export function listPlaceArticles(database, placeIds, limit) {
  return database.all(
    `WITH links AS (
       SELECT articleId, min(iif(articleId = placeId, -1, position)) AS position
       FROM article_places WHERE placeId IN (SELECT value FROM json_each(?)) GROUP BY articleId)
     SELECT ${ARTICLE_COLUMNS} FROM links CROSS JOIN articles ON articles.id = articleId
     ORDER BY position, prominence DESC, number LIMIT ?`,
    [JSON.stringify(placeIds), limit],
  );
}
