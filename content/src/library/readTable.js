import { readFileSync } from "node:fs";
import path from "node:path";
import { parseCsv } from "./parseCsv.js";
import { parseRecord, tableSchemas } from "./schemas.js";

/** Returns the valid rows of `<tableName>.csv` and appends the others to `problems`. */
export function readTable(contentDirectory, tableName, problems) {
  const fileName = `${tableName}.csv`;
  let records;
  try {
    records = parseCsv(readFileSync(path.join(contentDirectory, fileName)), { info: true });
  } catch (error) {
    problems.push({ file: fileName, field: "file", message: error.message });
    return [];
  }
  return records.flatMap(({ record, info }) => {
    const file = `${fileName}:${info.lines}`;
    const row = parseRecord(tableSchemas[tableName], record, file, problems);
    return row ? [{ ...row, file }] : [];
  });
}
