import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createContentDirectory,
  formatArticle,
  VALID_FILES,
} from "../../test/createContentDirectory.js";
import { loadLibrary } from "./loadLibrary.js";

const FILE = "articles/pharaohs/djer.md";

const load = (t, files) => loadLibrary(createContentDirectory(t, files).contentDirectory);

const INVALID_ARTICLES = {
  "a broken link": [formatArticle("Djer", {}, "[Den](den)"), /body link: unknown id "den"/],
  "a broken link in a fact": [
    formatArticle("Djer", { facts: { Son: "[Den](den)" } }),
    /facts: unknown/,
  ],
  "an unknown related id": [formatArticle("Djer", { relatedIds: ["den"] }), /relatedIds: unknown/],
  "an unknown category": [
    formatArticle("Djer", { categoryIds: ["kings"] }),
    /categoryIds: unknown/,
  ],
  "an unknown place": [formatArticle("Djer", { placeIds: ["abydos"] }), /placeIds: unknown/],
  "year 0": [formatArticle("Djer", { eraStartYear: 0 }), /eraStartYear: there is no year 0/],
  "an era that ends first": [formatArticle("Djer", { eraEndYear: -3000 }), /eraEndYear: must not/],
  "a missing summary": [formatArticle("Djer", { summary: undefined }), /summary: is missing/],
  "an empty body": [formatArticle("Djer", {}, ""), /body: must not be empty/],
  "a figure without a picture": [formatArticle("Djer", {}, "Text\n\n![](4)"), /body figure/],
  "a sign that the font lacks": [
    formatArticle("Djer", { images: [{ kind: "signs", signs: "x", caption: "A sign" }] }),
    /images\.0\.signs/,
  ],
  "a photograph without its author": [
    formatArticle("Djer", {
      images: [
        {
          kind: "photograph",
          file: "a.jpg",
          caption: "A",
          licence: "CC0",
          sourceUrl: "https://example.com",
        },
      ],
    }),
    /images\.0\.author: is missing/,
  ],
  "malformed YAML": ["---\ntitle: [\n---\nText", /front matter/],
  "no front matter": ["Text", /front matter/],
};

for (const [name, [contents, expectedMessage]] of Object.entries(INVALID_ARTICLES)) {
  test(`${name} is reported with its file and field`, (t) => {
    assert.throws(
      () => load(t, { [FILE]: contents }),
      ({ message }) => message.startsWith(`${FILE}: `) && expectedMessage.test(message),
    );
  });
}

test("an id used in two categories is reported with both files", (t) => {
  assert.throws(
    () => load(t, { "articles/people/khufu.md": formatArticle("Khufu") }),
    /pharaohs\/khufu\.md: id: .*people\/khufu\.md/,
  );
});

test("an invalid table row is reported with its line", (t) => {
  assert.throws(
    () => load(t, { "places.csv": "id,name,lat,lon\ngiza,Giza,north,31\n" }),
    /places\.csv:2: lat/,
  );
});

test("an imported body without its credits is rejected", (t) => {
  assert.throws(
    () => load(t, { "imported/khufu.md": "---\nimages: []\nsummary: A king.\n---\nText." }),
    /imported\/khufu\.md: authors: is missing/,
  );
});

test("files with a byte order mark, CRLF and blank rows read like clean ones", (t) => {
  const windowsFiles = Object.fromEntries(
    Object.entries(VALID_FILES).map(([name, contents]) => [
      name,
      `\ufeff${contents}${name.endsWith(".csv") ? "\n,,,\n" : ""}`.replaceAll("\n", "\r\n"),
    ]),
  );

  assert.deepEqual(load(t, windowsFiles), load(t, {}));
});

test("the plain text has no markup, and a blank line between sections", (t) => {
  const { text } = load(t, {}).articles.find(({ id }) => id === "khufu");

  assert.equal(text, "A king of the Old Kingdom.\n\nPyramid\nIt stands at Giza.");
});
