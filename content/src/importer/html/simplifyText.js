import { parseTitleFromUrl } from "../titles.js";
import { flattenToLine, hasText, renameElements, unwrapElements } from "./nodes.js";

const HEADING_SELECTOR = "h1, h2, h3, h4, h5, h6";
const EXTERNAL_LINK_SELECTOR = '.external, .extiw, [rel~="mw:ExtLink"], [rel*="Interwiki"]';
const MARKDOWN_ELEMENT_SELECTOR = `${HEADING_SELECTOR}, p, div, blockquote, pre, ul, ol, li, br, b, i,
  a[href], img, table, thead, tbody, tr, th, td`;

/** Turns the quotation templates that are tables or plain boxes into block quotations. */
export function convertQuotationBoxes($, content) {
  content
    .find(".cquote td")
    .filter((_, cell) => /^\s*[“”"]\s*$/.test($(cell).text()))
    .remove();
  content.find(".cquote, .quotebox").not(":has(blockquote), blockquote").wrap("<blockquote>");
}

/** Gives `href` an article id, or removes it if `resolveLink` returns null. */
export function resolveLinks($, content, resolveLink) {
  for (const element of content.find("a")) {
    const link = $(element);
    const title = link.attr("title") ?? parseTitleFromUrl(link.attr("href"));
    const isCandidate = title && hasText(link) && !link.is(EXTERNAL_LINK_SELECTOR);
    const id = isCandidate && resolveLink({ title, isRedirect: link.hasClass("mw-redirect") });
    element.attribs = id ? { href: id } : {};
  }
}

/** `*a**b*` and `**a**` do not mean two adjacent or nested italic spans. */
function mergeEmphasis($, content, tagName) {
  unwrapElements($, content.find(`${tagName} ${tagName}`));
  for (const element of content.find(tagName)) {
    const previous = element.previousSibling;
    if (previous?.name !== tagName) continue;
    $(previous).append($(element).contents());
    $(element).remove();
  }
}

/** Leaves only the elements that Markdown can express. */
export function simplifyText($, content) {
  // A definition list without terms is how editors indent a quotation or an example.
  renameElements(
    content.find("dl").not(":has(dt, table, img, blockquote), :is(dl, blockquote, li) *"),
    "blockquote",
  );
  content.find("dt").wrapInner("<b>");
  renameElements(content.find("section, center, dl, dt, dd"), "div");
  renameElements(content.find("strong"), "b");
  renameElements(content.find("em, var"), "i");
  renameElements(content.find("h1"), "h2");
  content.find("q").prepend("“").append("”");

  for (const element of content.find(`${HEADING_SELECTOR}, pre`)) {
    const text = $(element).is("pre") ? $(element).text() : flattenToLine($, $(element)).text();
    $(element).text(text);
  }
  unwrapElements($, content.find("*").not(MARKDOWN_ELEMENT_SELECTOR));
  unwrapElements($, content.find(":is(a, b, i):has(p, div, ul, ol, blockquote, table, br)"));
  mergeEmphasis($, content, "b");
  mergeEmphasis($, content, "i");
  content
    .find("li, blockquote")
    .filter((_, element) => !hasText($(element)))
    .remove();
}
