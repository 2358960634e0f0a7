/**
 * The database that every query takes: `{ all(sql, parameters) }`, which answers synchronously.
 * `prepare(sql)` returns a function from parameters to rows. Each statement is prepared once.
 */
export function createDatabase(prepare) {
  const statements = new Map();

  return {
    all(sql, parameters) {
      if (!statements.has(sql)) statements.set(sql, prepare(sql));
      return statements.get(sql)(parameters);
    },
  };
}
