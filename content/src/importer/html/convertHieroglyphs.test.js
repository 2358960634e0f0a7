import assert from "node:assert/strict";
import { test } from "node:test";
import { convertHtml } from "../fixtures/convertHtml.js";

function createSignTable(cells) {
  return `<table class="mw-hiero-table mw-hiero-outer"><tr><td>
    <table class="mw-hiero-table"><tr>${cells}</tr></table></td></tr></table>`;
}

function createSigns(...titles) {
  return createSignTable(titles.map((title) => `<td><img title="${title}"><br></td>`).join(""));
}

test("sign images become Unicode signs", () => {
  assert.equal(convertHtml(createSigns("Aa1 [x]", "G43 [w]", "I9", "N35A")), "𓐍𓅱𓆑𓈗");
});

test("sign spans and cartouche cells of the current markup become Unicode signs", () => {
  const cells = `<td class="mw-hiero-cartouche-end" title="&lt;"></td>
    <td><span class="mw-hiero-sign" title="N5 [ra]"><span>𓇳</span></span></td>
    <td><span class="mw-hiero-shape" title="Z1"></span></td>
    <td class="mw-hiero-cartouche-end" title="&gt;"></td>`;
  assert.equal(convertHtml(createSignTable(cells)), "𓍹𓇳𓏤𓍺");
});

test("a ligature becomes its signs", () => {
  assert.equal(convertHtml(createSigns("m&amp;t", "n&amp;A1")), "𓅓𓏏𓈖𓀀");
});

test("a size variant becomes its base sign", () => {
  assert.equal(convertHtml(createSigns("Z2ss")), "𓏥");
});

test("a sign that the font lacks is shown as its code", () => {
  assert.equal(convertHtml(createSigns("A316")), "(A316)");
});

test("a sentence that a sign table interrupts is one paragraph", () => {
  assert.equal(convertHtml(`<p>The sun </p>${createSigns("N5")}<p>, ra.</p>`), "The sun 𓇳, ra.");
});

test("a name box becomes one line with its cartouche and meaning", () => {
  const html = `<table><tr><td><img src="//x.test/17px-Hiero_Ca1.svg.png"></td>
    <td>${createSigns("N5")}</td><td><img src="//x.test/20px-Hiero_Ca2.svg.png"></td></tr>
    <tr><td>Ra<br>in hieroglyphs</td></tr></table>`;
  assert.equal(convertHtml(html), "𓍹𓇳𓍺 – Ra in hieroglyphs");
});

test("only the hieroglyph rows of an infobox are kept", () => {
  const html = `<table class="infobox"><tr><th>Reign</th><td>26 years</td></tr>
    <tr><th>Nomen</th><td>${createSigns("N5")}</td></tr></table>`;
  assert.equal(convertHtml(html), "## In hieroglyphs\n\n-   **Nomen**: 𓇳");
});
