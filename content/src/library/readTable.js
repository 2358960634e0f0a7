import { readFileSync } from "node:fs";
import path from "node:path";
import { parse } from "csv-parse/sync";
import { parseRecord, tableSchemas } from "./schemas.js";

const CSV_OPTIONS = {
  bom: true,
  columns: true,
  info: true,
  relax_column_count_less: true,
  skip_empty_lines: true,
  skip_records_with_empty_values: true,
  trim: true,
};

/** Returns the valid rows of `<tableName>.csv` and appends the others to `problems`. */
export function readTable(contentDirectory, tableName, problems) {
  const fileName = `${tableName}.csv`;
  let records;
  try {
    records = parse(readFileSync(path.join(contentDirectory, fileName)), CSV_OPTIONS);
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
