import { MarkdownIt, parser } from "react-native-markdown-display";

// The library's default parser rewrites quotation marks, which would break find in article.
export const markdownParser = new MarkdownIt({ typographer: false });

const SEPARATORS = { softbreak: " ", hardbreak: " ", th: " ", td: " ", tr: "\n", list_item: "\n" };

/** Appends the text under `node` to `text`, and records in each leaf the offset of its own text. */
function appendText(text, node) {
  if (node.type === "image") return text;
  node.textOffset = text.length;
  const extendedText =
    node.children.length > 0 ? node.children.reduce(appendText, text) : text + node.content;
  node.textLength = extendedText.length - text.length;
  return extendedText + (SEPARATORS[node.type] ?? "");
}

/** Records in `table` the length of the longest text in each column. */
function measureColumns(table) {
  const rows = table.children.flatMap((rowGroup) => rowGroup.children);
  table.columnLengths = rows[0].children.map((_, columnIndex) =>
    Math.max(...rows.map((row) => row.children[columnIndex]?.textLength ?? 0)),
  );
}

function createBlock(node) {
  const text = appendText("", node);
  const figureNode = node.children.find(({ type }) => type === "image");
  if (figureNode && !text) return { text, imageIndex: Number(figureNode.attributes.src) };
  if (node.type === "table") measureColumns(node);
  return { node, text, headingLevel: Number(/^heading(\d)$/.exec(node.type)?.[1] ?? 0) };
}

/** Splits Markdown into top-level blocks: `{ node, text, headingLevel }` or `{ text, imageIndex }`. */
export function parseBlocks(markdown) {
  return parser(markdown, (nodes) => nodes, markdownParser).map(createBlock);
}
