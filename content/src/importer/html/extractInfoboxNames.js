import { flattenToLine, getLineText } from "./nodes.js";

/** A row's label is its own header cell, or a header cell that fills the previous row. */
function findLabelCell(row) {
  const ownHeader = row.children("th");
  return ownHeader.length > 0 ? ownHeader.first() : row.prev().children("th:only-child");
}

function findLabelledRow($, element) {
  const rows = $(element).parentsUntil(".infobox", "tr").toArray();
  return rows.find((row) => findLabelCell($(row)).length > 0) ?? rows.at(-1);
}

/**
 * Removes the infoboxes, whose role the article's own facts panel has. Returns a list of their rows
 * that spell a name in hieroglyphs, or null.
 */
export function extractInfoboxNames($, content) {
  const signGroups = content.find(".infobox .hieroglyphs").toArray();
  const rows = new Set(signGroups.map((signs) => findLabelledRow($, signs)).filter(Boolean));
  const list = $("<ul>");
  for (const row of rows) {
    const label = getLineText($, findLabelCell($(row)));
    const value = flattenToLine($, $(row).children("td").clone());
    const item = $("<li>").appendTo(list);
    if (label) item.append($("<b>").text(label), ": ");
    for (const cell of value) item.append($(cell).contents(), " ");
  }
  content.find(".infobox").remove();
  return rows.size > 0 ? list : null;
}
