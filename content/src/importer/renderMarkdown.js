import TurndownService from "turndown";

const EMPHASIS_DELIMITERS = { B: "**", I: "*" };
const WORD_CHARACTER = /[^\s\p{P}\p{S}]/u;

const turndown = new TurndownService({ headingStyle: "atx", bulletListMarker: "-" });

/**
 * Also escapes what would become HTML, an entity, a table, a strikethrough, a list or a picture.
 * A hyphen that starts a word needs no escape.
 */
turndown.escape = (text) =>
  TurndownService.prototype
    .escape(text)
    .replace(/^\\-(?=[^\s-])/, "-")
    .replace(/[<|]|&(?=#?\w+;)|(?<=~)~|!$/g, "\\$&")
    .replace(/^(\d+)([.)])(?= |$)/, "$1\\$2");

function getAdjacentText(node, siblingProperty) {
  const sibling = node[siblingProperty];
  if (sibling) return sibling.textContent;
  return node.parentNode.isBlock ? "" : getAdjacentText(node.parentNode, siblingProperty);
}

/** In CommonMark, a delimiter between a letter outside and punctuation inside is literal text. */
function isDelimiterLiteral(outsideCharacter = " ", insideCharacter) {
  return WORD_CHARACTER.test(outsideCharacter) && !WORD_CHARACTER.test(insideCharacter);
}

turndown.addRule("emphasis", {
  filter: ["b", "i"],
  replacement(content, node) {
    const { leading, trailing } = node.flankingWhitespace;
    const before = leading || getAdjacentText(node, "previousSibling");
    const after = trailing || getAdjacentText(node, "nextSibling");
    const isLiteral =
      isDelimiterLiteral(before.at(-1), content.at(0)) ||
      isDelimiterLiteral(after.at(0), content.at(-1));
    const delimiter = isLiteral ? "" : EMPHASIS_DELIMITERS[node.nodeName];
    return delimiter + content + delimiter;
  },
});

turndown.addRule("figure", {
  filter: "img",
  replacement: (_content, node) => `![](${node.getAttribute("data-index")})`,
});

turndown.addRule("tableCell", {
  filter: ["th", "td"],
  replacement: (content) => ` ${content.trim()} |`,
});

turndown.addRule("tableRow", {
  filter: "tr",
  replacement(content, node) {
    const isHeader = node.parentNode.nodeName === "THEAD";
    const delimiterRow = isHeader ? `|${" --- |".repeat(node.children.length)}\n` : "";
    return `|${content}\n${delimiterRow}`;
  },
});

turndown.addRule("tableSection", {
  filter: ["thead", "tbody"],
  replacement: (content) => content,
});

turndown.addRule("preformattedText", {
  filter: "pre",
  replacement: (_content, node) => `\n\n${node.textContent.replace(/^/gm, "    ")}\n\n`,
});

/** Removes invisible characters, and the punctuation that surrounded a removed element. */
export function tidyText(text) {
  return (
    text
      // U+13430 to U+1345F control the layout of hieroglyphs, which the reader's font cannot do.
      .replace(/[\u00AD\u200B\u2060-\u2064\uFEFF\u{13430}-\u{1345F}]/gu, "")
      .replace(/(?<=\p{Script=Egyptian_Hieroglyphs}) +(?=𓍺)|(?<=𓍹) +/gu, "")
      .replace(/[ \u00A0]\([ \u00A0,;]*\)/g, "")
      .replace(/\([ \u00A0]*[,;][ \u00A0,;]*/g, "(")
  );
}

/** Converts HTML that `simplifyTables` and `simplifyText` have reduced to Markdown's elements. */
export function renderMarkdown(html) {
  return tidyText(turndown.turndown(html))
    .replace(/^[^\S\n]+$/gm, "")
    .replace(/\n{3,}/g, "\n\n");
}
