/** The connected pairs among the neighbours of an article, as indexes into listNeighbours. */
export function listNeighbourLinks(database, articleId) {
  return database.all(
    `WITH neighbours AS (
       SELECT neighbourNumber AS number, position FROM connections
       WHERE articleNumber = (SELECT number FROM articles WHERE id = ?))
     SELECT DISTINCT min(source.position, target.position) AS sourceIndex,
       max(source.position, target.position) AS targetIndex
     FROM neighbours AS source
     CROSS JOIN connections ON articleNumber = source.number
     JOIN neighbours AS target ON target.number = neighbourNumber
     WHERE isRelated ORDER BY sourceIndex, targetIndex`,
    [articleId],
  );
}
