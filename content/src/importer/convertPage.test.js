import assert from "node:assert/strict";
import { test } from "node:test";
import { analyzeMarkdown } from "../library/analyzeMarkdown.js";
import { convertHtml } from "./fixtures/convertHtml.js";

/** Each test name maps to the HTML and the expected Markdown. */
const CASES = {
  "a link to our article becomes an internal link": [
    '<p><a href="./Giza_Plateau#Tombs">A</a> <a href="saved.html" title="Giza Plateau">B</a></p>',
    "[A](giza) [B](giza)",
  ],
  "any other link becomes plain text": [
    '<p><a href="/wiki/Paris">A</a> <a class="external" href="//x.test/wiki/Giza_Plateau">B</a></p>',
    "A B",
  ],
  "reference marks are removed": [
    '<p>Fact.<sup class="reference">[1]</sup><sup class="mw-ref">[2]</sup><sup class="Inline-Template">[?]</sup></p>',
    "Fact.",
  ],
  "hatnotes, notices, navigation boxes and styles are removed": [
    `<div class="hatnote">A</div><dl><dd><i>Main article: B</i></dd></dl><style>p{}</style>
     <table class="ambox"><tr><td>C</td></tr></table><div class="navbox">D</div>
     <table class="sidebar"><tr><td>E</td></tr></table><p style="display:none">F</p>`,
    "",
  ],
  "parentheses that held only an audio link are removed": [
    '<p>Giza (<span class="ext-phonos">listen</span>) is near.</p>',
    "Giza is near.",
  ],
  "old and current headings lose their edit links": [
    `<h2><span class="mw-headline">A</span><span class="mw-editsection">[edit]</span></h2><p>1</p>
     <div class="mw-heading"><h3>B</h3><span class="mw-editsection">[edit]</span></div><p>2</p>`,
    "## A\n\n1\n\n### B\n\n2",
  ],
  "a fourth-level heading becomes a bold line": ["<h4>A</h4><p>Text</p>", "**A**\n\nText"],
  "a section with only empty subsections is removed": [
    '<h2>A</h2><h3>B</h3><div class="hatnote">C</div><h2>D</h2><p>Text</p>',
    "## D\n\nText",
  ],
  "appendices are removed with their subsections": [
    `<h2>Notes and references</h2><h3>Books</h3><p>A</p><h2>Literature</h2><p>B</p>
     <h2>Dictionaries</h2><ul><li>C</li></ul>`,
    "",
  ],
  "a section on historical sources is kept": [
    "<h2>Sources</h2><p>A</p><h2>Biblical references</h2><p>B</p>",
    "## Sources\n\nA\n\n## Biblical references\n\nB",
  ],
  "nested lists are kept": [
    "<ol><li>A<ul><li>B</li></ul></li><li>C</li></ol>",
    "1.  A\n    -   B\n2.  C",
  ],
  "quotation templates and indented text become block quotations": [
    `<blockquote>A</blockquote><dl><dd>B</dd></dl>
     <table class="cquote"><tr><td>“</td><td>C</td><td>”</td></tr></table>`,
    "> A\n\n> B\n\n> C",
  ],
  "a defined term is bold": ["<dl><dt>Ka</dt><dd>Life force</dd></dl>", "**Ka**\n\nLife force"],
  "adjacent and nested italics are merged": ["<p><i>a</i><i>b<i>c</i></i></p>", "*abc*"],
  "emphasis that CommonMark cannot express is dropped": ["<p>nsw<i>(t)</i></p>", "nsw(t)"],
  "numeric superscripts and subscripts stay distinct": [
    "<p>5 km<sup>2</sup>, CO<sub>2</sub>, 4<sup>th</sup></p>",
    "5 km², CO₂, 4th",
  ],
  "a mixed number keeps its integer apart": [
    '<p><span class="frac">5<span class="sr-only">+</span><span>1</span>⁄<span>2</span></span></p>',
    "5 1/2",
  ],
  "a formula becomes a line of text": [
    `<p><span class="mwe-math-element"><span style="display: none;"><math><semantics><mrow><mi>A</mi>
     <mo>=</mo><mfrac><msup><mi>d</mi><mn>2</mn></msup><mrow><mi>a</mi><mo>+</mo><mn>1</mn></mrow></mfrac>
     </mrow><annotation>tex</annotation></semantics></math></span><img alt="tex"></span></p>`,
    "A = d²/(a + 1)",
  ],
};

for (const [name, [html, expected]] of Object.entries(CASES)) {
  test(name, () => assert.equal(convertHtml(html), expected));
}

for (const text of [
  "<https://x.test> <b>",
  "[a](b) ![](0)",
  "*nefer* _a_ `b` ~~c~~",
  "&amp; a|b \\",
  "# A",
  "1) A",
  "- A",
]) {
  test(`the text ${text} stays text`, () => {
    const html = `<p>${text.replaceAll("&", "&amp;").replaceAll("<", "&lt;")}</p>`;
    const expected = { text, linkTargets: [], figureSources: [] };
    assert.deepEqual(analyzeMarkdown(convertHtml(html)), expected);
  });
}

test("an exclamation mark before a link does not make it a figure", () => {
  const markdown = convertHtml('<p>Look!<a href="./Giza_Plateau">Giza</a></p>');
  assert.deepEqual(analyzeMarkdown(markdown).linkTargets, ["giza"]);
});
