import assert from "node:assert/strict";
import { test } from "node:test";
import { convertHtml } from "../fixtures/convertHtml.js";

const HEADER_ROW = "<tr><th>A</th><th>B</th></tr>";
const HEADER_LINES = ["| A | B |", "| --- | --- |"];

function convertRows(rows) {
  return convertHtml(`<table class="wikitable">${rows}</table>`).split("\n");
}

test("a cell that spans rows is repeated", () => {
  const rows = `${HEADER_ROW}<tr><td rowspan="2">1</td><td>2</td></tr><tr><td>3</td></tr>`;
  assert.deepEqual(convertRows(rows), [...HEADER_LINES, "| 1 | 2 |", "| 1 | 3 |"]);
});

test("stacked header rows are joined", () => {
  const rows = `<tr><th rowspan="2">King</th><th colspan="2">Reign</th></tr>${HEADER_ROW}
    <tr><td>1</td><td>2</td><td>3</td></tr>`;
  assert.equal(convertRows(rows)[0], "| King | Reign: A | Reign: B |");
});

test("the caption and a full-width last row become paragraphs", () => {
  const rows = `<caption>Kings</caption>${HEADER_ROW}<tr><td>1</td><td>2</td></tr>
    <tr><td colspan="2">Note</td></tr>`;
  assert.deepEqual(convertRows(rows), ["**Kings**", "", ...HEADER_LINES, "| 1 | 2 |", "", "Note"]);
});

test("lists, line breaks and pipes in a cell stay on its line", () => {
  const rows = `${HEADER_ROW}<tr><td><ul><li>1</li><li>2</li></ul></td><td>3<br>4|5</td></tr>`;
  assert.deepEqual(convertRows(rows), [...HEADER_LINES, "| 1; 2 | 3 4\\|5 |"]);
});

test("a column of uncaptioned portraits is removed", () => {
  const rows = `<tr><th>A</th><th>Image</th><th>B</th></tr>
    <tr><td>1</td><td><img src="a.jpg"></td><td>2</td></tr>`;
  assert.deepEqual(convertRows(rows), [...HEADER_LINES, "| 1 | 2 |"]);
});

test("a layout table is replaced by its content", () => {
  const html = "<table><tr><td><ul><li>A</li></ul></td><td><p>B</p></td></tr></table>";
  assert.equal(convertHtml(html), "-   A\n\nB");
});

test("a family tree drawn with empty cells is removed", () => {
  const row = `<tr>${"<td></td>".repeat(15)}<td>Sneferu</td><td>Hetepheres</td></tr>`;
  assert.equal(convertHtml(`<table>${row}${row}</table>`), "");
});
