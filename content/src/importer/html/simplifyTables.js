import { flattenToLine, hasText, renameElements, unwrapElements } from "./nodes.js";

const MAX_COLUMN_SPAN = 100;
const MIN_DIAGRAM_CELL_COUNT = 30;
const SIGNS_ONLY_PATTERN = /^[\s\p{Script=Egyptian_Hieroglyphs}]+$/u;

function getRows(table) {
  return table.children("thead, tbody, tfoot").children("tr");
}

function parseSpan(value, maximum) {
  return Math.min(Math.max(Number.parseInt(value, 10) || 1, 1), maximum);
}

/** Returns rows of cell elements, in which a spanning cell fills every position that it covers. */
function buildGrid($, rows) {
  const grid = rows.toArray().map(() => []);
  rows.each((rowIndex, row) => {
    let columnIndex = 0;
    for (const cell of $(row).children("th, td")) {
      while (grid[rowIndex][columnIndex]) columnIndex += 1;
      const rowSpan = parseSpan(cell.attribs.rowspan, grid.length - rowIndex);
      const columnSpan = parseSpan(cell.attribs.colspan, MAX_COLUMN_SPAN);
      for (const gridRow of grid.slice(rowIndex, rowIndex + rowSpan)) {
        for (let offset = 0; offset < columnSpan; offset += 1) gridRow[columnIndex + offset] = cell;
      }
      columnIndex += columnSpan;
    }
  });
  return grid.filter((row) => row.some((cell) => hasText($(cell))));
}

function isSingleCellRow(row) {
  return new Set(row).size === 1;
}

function createParagraph($, cell) {
  const tagName = cell.name === "td" ? "span" : "b";
  return $("<p>").append($(`<${tagName}>`).append(flattenToLine($, $(cell)).contents()));
}

/** `cellGroups` holds, for each new cell, the source cells whose content it joins. */
function createRow($, tagName, cellGroups) {
  const cells = cellGroups.map((group) => {
    const sources = [...new Set(group)].filter((cell) => cell && hasText($(cell)));
    const html = sources.map((cell) => flattenToLine($, $(cell)).html().trim()).join(": ");
    return `<${tagName}>${html}</${tagName}>`;
  });
  return `<tr>${cells.join("")}</tr>`;
}

/** Builds what Markdown can express: one header row, no spans, and one line in each cell. */
function createSimpleTable($, grid) {
  const isHeaderRow = (row) => row.every((cell) => cell.name === "th" || !hasText($(cell)));
  const bodyStart = grid.findIndex((row) => !isHeaderRow(row) || isSingleCellRow(row));
  const headerRows = grid.slice(0, bodyStart === -1 ? 1 : bodyStart);
  // A cell that spans rows is repeated in each; one that spans columns appears in the first.
  const bodyRows = grid
    .slice(headerRows.length)
    .map((row) => row.map((cell, index) => (cell === row[index - 1] ? null : cell)));
  // A column of portraits is empty once its pictures are removed.
  const columnIndexes = [...Array(Math.max(...grid.map((row) => row.length))).keys()].filter(
    (index) => bodyRows.length === 0 || bodyRows.some((row) => hasText($(row[index]))),
  );

  const createRowFrom = (tagName, rows) =>
    createRow(
      $,
      tagName,
      columnIndexes.map((index) => rows.map((row) => row[index])),
    );
  const body = bodyRows.map((row) => createRowFrom("td", [row])).join("");
  return $(
    `<table><thead>${createRowFrom("th", headerRows)}</thead><tbody>${body}</tbody></table>`,
  );
}

/** A full-width row at the top is a title, and one at the bottom is a note. */
function convertDataTable($, table, grid) {
  const start = grid.findIndex((row) => !isSingleCellRow(row));
  const end = grid.findLastIndex((row) => !isSingleCellRow(row)) + 1;
  const titleCells = [...table.children("caption"), ...grid.slice(0, start).map(([cell]) => cell)];
  const noteCells = grid.slice(end).map(([cell]) => cell);
  table.replaceWith([
    ...titleCells.map((cell) => createParagraph($, cell)),
    createSimpleTable($, grid.slice(start, end)),
    ...noteCells.map((cell) => createParagraph($, cell)),
  ]);
}

/** A box that shows a name has a row of signs above a row with their meaning. Joins the two. */
function joinSignRows($, rows) {
  for (const element of rows.filter((_, row) => SIGNS_ONLY_PATTERN.test($(row).text().trim()))) {
    const row = $(element);
    const labelRow = row.next("tr").not(":has(.hieroglyphs)");
    if (hasText(labelRow)) row.append(" – ", labelRow.contents());
    flattenToLine($, row);
  }
}

/** Each row becomes a block. */
function unwrapLayoutTable($, table) {
  const rows = getRows(table);
  joinSignRows($, rows);
  unwrapElements($, rows.children("th, td").after(" "));
  renameElements([...table, ...table.children(), ...rows], "div");
}

function isDataTable($, table, grid) {
  const multiCellRows = grid.filter(
    (row) => new Set(row.filter((cell) => hasText($(cell)))).size > 1,
  );
  if (multiCellRows.length === 0 || table.find("table, h2, h3, h4").length > 0) return false;
  if (table.hasClass("wikitable")) return true;
  return table.attr("role") !== "presentation" && multiCellRows.length > 1;
}

/** A family tree draws its lines with the borders of empty cells, and means nothing without them. */
function isDiagram($, table) {
  const cells = getRows(table).children().toArray();
  const emptyCellCount = cells.filter((cell) => !hasText($(cell))).length;
  return (
    !table.hasClass("wikitable") &&
    cells.length >= MIN_DIAGRAM_CELL_COUNT &&
    emptyCellCount > cells.length / 2
  );
}

/** Rewrites data tables in a form that Markdown can express, and dissolves layout tables. */
export function simplifyTables($, content) {
  // In reverse, so that a nested table is handled before the table that holds it.
  for (const element of content.find("table").toArray().reverse()) {
    const table = $(element);
    const grid = buildGrid($, getRows(table));
    if (isDiagram($, table)) table.remove();
    else if (isDataTable($, table, grid)) convertDataTable($, table, grid);
    else unwrapLayoutTable($, table);
  }
}
