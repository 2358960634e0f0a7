import { parse } from "csv-parse/sync";

const CSV_OPTIONS = {
  bom: true,
  columns: true,
  record_delimiter: ["\r\n", "\n"],
  relax_column_count_less: true,
  relax_quotes: true,
  skip_empty_lines: true,
  skip_records_with_empty_values: true,
  trim: true,
};

/** Parses a CSV file with a header row, as an editor or a spreadsheet saves it. */
export function parseCsv(bytes, options = {}) {
  return parse(bytes, { ...CSV_OPTIONS, ...options });
}
