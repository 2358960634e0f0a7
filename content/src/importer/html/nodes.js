const BLOCK_SELECTOR = "p, div, center, blockquote, pre, ul, ol, dl, dt, dd, table, tr, h2, h3, h4";

/** Creates an element that holds `text` as text, never as markup. */
export function createTextElement($, text, tagName = "span") {
  return $(`<${tagName}>`).text(text);
}

/** Replaces each of `elements` with its children. */
export function unwrapElements($, elements) {
  for (const element of elements) $(element).replaceWith($(element).contents());
}

export function renameElements(elements, tagName) {
  for (const element of elements) element.name = tagName;
}

export function hasText(element) {
  return element.text().trim() !== "";
}

/** Turns the blocks, list items and line breaks in `element` into one line of inline content. */
export function flattenToLine($, element) {
  const items = element.find("li").filter((_, item) => hasText($(item)));
  for (const item of items.slice(0, -1)) {
    if (!/[.,;:]\s*$/.test($(item).text())) $(item).append(";");
  }
  element.find("br, hr").replaceWith(" ");
  const blocks = element.find(`${BLOCK_SELECTOR}, li, tbody, thead, th, td, caption`);
  unwrapElements($, blocks.before(" ").after(" "));
  return element;
}

/** Returns the text of `element` as one line, without changing it. */
export function getLineText($, element) {
  return flattenToLine($, element.clone()).text().replace(/\s+/g, " ").trim();
}
