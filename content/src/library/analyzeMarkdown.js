import MarkdownIt from "markdown-it";

const markdownParser = new MarkdownIt();

function getInlineText(token) {
  return token.children
    .filter((child) => child.type !== "image")
    .map((child) => (child.type.endsWith("break") ? " " : child.content))
    .join("");
}

/**
 * Returns the plain `text` of `markdown` (one line for each paragraph, heading, list item or table
 * row, and a blank line between sections), its link targets, and the sources of its figures.
 */
export function analyzeMarkdown(markdown) {
  const tokens = markdownParser.parse(markdown, {});
  const lines = [];
  tokens.forEach((token, index) => {
    if (token.type !== "inline") return;
    const continuesTableRow = ["td_close", "th_close"].includes(tokens[index - 2]?.type);
    const opensSection = tokens[index - 1].tag === "h2" && lines.length > 0;
    const text = (opensSection ? "\n" : "") + getInlineText(token);
    lines.push(continuesTableRow ? `${lines.pop()} · ${text}` : text);
  });

  const inlineTokens = tokens.flatMap((token) => token.children ?? []);
  const getAttributes = (type, name) =>
    inlineTokens.filter((token) => token.type === type).map((token) => token.attrGet(name));
  return {
    text: lines.filter(Boolean).join("\n"),
    linkTargets: getAttributes("link_open", "href"),
    figureSources: getAttributes("image", "src"),
  };
}
