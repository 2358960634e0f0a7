/** Inserts `rows` into `tableName`, taking from each row the properties that are columns. */
export function insertRows(database, tableName, rows) {
  const columns = database.all(`PRAGMA table_info(${tableName})`).map(({ name }) => name);
  const statement = database.prepare(
    `INSERT INTO ${tableName} (${columns.join()}) VALUES (${columns.map(() => "?").join()})`,
  );
  for (const row of rows) statement.run(columns.map((column) => row[column]));
  statement.finalize();
}
