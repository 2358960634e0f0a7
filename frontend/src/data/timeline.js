/** Periods and dynasties by start year. `articleId` is null if the pack lacks the article. */
export function listBands(database) {
  return database.all(
    `SELECT periods.*, articles.id AS articleId FROM periods LEFT JOIN articles USING (id)
     ORDER BY startYear, periods.rowid`,
    [],
  );
}

/** Every event, those of the most prominent articles first. */
export function listEvents(database) {
  return database.all("SELECT * FROM events ORDER BY rowid", []);
}
