import assert from "node:assert/strict";
import { test } from "node:test";
import { createParsoidPage, createSkinPage } from "./fixtures/wikipedia.js";
import { createWorkspace } from "./fixtures/workspace.js";

const BODY = "<p>Their text.</p>";
const KHUFU_PAGE = createParsoidPage("Khufu", BODY);
const REDIRECT_LINK = '<link rel="mw:PageProp/redirect" href="./Cheops"/>';

const MATCHING_INPUTS = {
  "its own title": { "pages/1.html": KHUFU_PAGE },
  "the title that it was redirected from": {
    "pages/1.html": createSkinPage("Cheops", BODY, { redirectSource: "Khufu" }),
  },
  "a saved redirect page": {
    "pages/1.html": createParsoidPage("Cheops", BODY),
    "pages/2.html": createParsoidPage("Khufu", REDIRECT_LINK),
  },
  "a file named after the title": { "pages/Khufu.html": createParsoidPage("Cheops", BODY) },
};

for (const [description, inputFiles] of Object.entries(MATCHING_INPUTS)) {
  test(`a page is matched by ${description}`, async (t) => {
    const { runImport, readArticle } = createWorkspace(t, inputFiles);
    await runImport();
    assert.equal(readArticle("khufu").bodyMarkdown, "Their text.");
  });
}

test("a page is matched by a file named after the id, and the redirect is reported", async (t) => {
  const { runImport } = createWorkspace(t, { "pages/giza.html": createParsoidPage("Gizeh", BODY) });
  assert.deepEqual(await runImport(), [
    'pages/giza.html: "Giza Plateau" redirects to "Gizeh": check its subject',
  ]);
});

const GIZA_PAGE = createParsoidPage("Giza Plateau", BODY);
const REJECTED_PAGES = {
  "an empty file": ["", /damaged page/],
  "an error page": ["<html><body>Too many requests</body></html>", /damaged page/],
  "a truncated page": [GIZA_PAGE.slice(0, -30), /truncated/],
  "a page with no revision": [
    createSkinPage("Giza Plateau", BODY).replace("oldid", "x"),
    /revision/,
  ],
  "a page with no text": [createParsoidPage("Giza Plateau", ""), /no opening paragraph/],
  "a page in another language": [GIZA_PAGE.replaceAll("//en.", "//de."), /English/],
  "an unmatched page": [createParsoidPage("Paris", BODY), /unmatched/],
  "a disambiguation page": [
    createSkinPage("Giza Plateau", `${BODY}<div id="disambigbox"></div>`),
    /disambiguation/,
  ],
};

for (const [description, [html, expectedReason]] of Object.entries(REJECTED_PAGES)) {
  test(`${description} is reported by name and does not stop the rest`, async (t) => {
    const { runImport, readArticle } = createWorkspace(t, {
      "pages/1.html": html,
      "pages/2.html": KHUFU_PAGE,
    });
    const [reportLine] = await runImport();
    assert.match(reportLine, /^pages\/1\.html: /);
    assert.match(reportLine, expectedReason);
    assert.equal(readArticle("giza").isModelWritten, true);
    assert.equal(readArticle("khufu").isModelWritten, false);
  });
}

test("the newest of two revisions is imported", async (t) => {
  const { runImport, readArticle } = createWorkspace(t, {
    "pages/1.html": createParsoidPage("Khufu", BODY, { revision: 99 }),
    "pages/2.html": createParsoidPage("Khufu", BODY, { revision: 101 }),
  });
  await runImport();
  assert.equal(readArticle("khufu").sourceRevision, "101");
});

test("an article that redirects to another article's page keeps our text", async (t) => {
  const { runImport, readArticle } = createWorkspace(t, { "pages/giza.html": KHUFU_PAGE });
  await runImport();
  assert.equal(readArticle("giza").bodyMarkdown, "Our text.");
});
