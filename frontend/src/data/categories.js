export function listCategories(database) {
  return database.all("SELECT * FROM categories ORDER BY rowid", []);
}

export function getCategory(database, categoryId) {
  return database.all("SELECT * FROM categories WHERE id = ?", [categoryId])[0] ?? null;
}
