/** Returns `{ articleCount, modelWrittenCount, photographCount }`. */
export function getPackSummary(database) {
  return database.all("SELECT * FROM pack", [])[0];
}

export function listSources(database) {
  return database.all("SELECT * FROM sources ORDER BY rowid", []);
}

export function getArticleCredits(database, articleId) {
  const [row] = database.all("SELECT * FROM article_credits WHERE articleId = ?", [articleId]);
  const { checkedSourceIds, ...credits } = row;
  const sourceIds = JSON.parse(checkedSourceIds);
  return {
    ...credits,
    isModelWritten: credits.isModelWritten === 1,
    checkedSources: listSources(database).filter(({ id }) => sourceIds.includes(id)),
  };
}
