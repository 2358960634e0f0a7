import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import sqlite from "node-sqlite3-wasm";
import { createDatabase } from "../frontend/src/data/createDatabase.js";

/**
 * Opens a pack in Node, with the interface that `services.database.open()` resolves to, and `close`.
 * It opens a copy, because this SQLite build lets only one process read a file at a time.
 */
export function openNodeDatabase(filePath) {
  const directory = mkdtempSync(path.join(tmpdir(), "seshat-pack-"));
  const copyPath = path.join(directory, "pack.db");
  copyFileSync(filePath, copyPath);
  const connection = new sqlite.Database(copyPath, { readOnly: true });
  connection.exec("PRAGMA locking_mode = EXCLUSIVE");

  const statements = [];

  return {
    ...createDatabase((sql) => {
      const statement = connection.prepare(sql);
      statements.push(statement);
      return (parameters) => statement.all(parameters);
    }),
    close() {
      statements.forEach((statement) => statement.finalize());
      connection.close();
      rmSync(directory, { recursive: true });
    },
  };
}
