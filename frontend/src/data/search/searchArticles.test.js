import fc from "fast-check";
import { database } from "../../../test/pack.js";
import { searchArticles } from "./searchArticles.js";

const search = (query, options) => searchArticles(database, query, options);
const getFirstTitle = (query) => search(query).results[0]?.title;
const listMatchedWords = (query) =>
  search(query, { limit: 200 })
    .results.flatMap(({ snippet }) => snippet ?? [])
    .filter(({ isMatch }) => isMatch)
    .map(({ text }) => text);

test.each([
  ["case", "oSiRiS", "Osiris"],
  ["diacritics", "Ptaḥ", "Ptah"],
  ["a ligature", "Cæsarion", "Caesarion"],
  ["apostrophes", "Qaa", "Qa'a"],
  ["hyphens", "deir el medina", "Deir el-Medina"],
  ["word order", "carter howard", "Howard Carter"],
  ["a partial last word", "book of the d", "Book of the Dead"],
  ["a digit for a regnal number", "Thutmose 3", "Thutmose III"],
  ["an ordinal in digits", "21st dynasty", "Twenty-first Dynasty"],
  ["a spaced tomb number", "KV 17", "Tomb of Seti I"],
  ["a descriptor", "queen nefertiti", "Nefertiti"],
  ["an alias", "Mycerinus", "Menkaure"],
  ["a misspelling", "Akenaten", "Akhenaten"],
  ["a transposition", "Alexandira", "Alexandria"],
  ["a misspelling in a phrase", "vally of the kings", "Valley of the Kings"],
])("the article comes first despite %s", (_kind, query, expectedTitle) => {
  expect(getFirstTitle(query)).toBe(expectedTitle);
});

test("every title finds its own article first", () => {
  const titles = database.all("SELECT title FROM articles", []).map(({ title }) => title);

  expect(
    titles.filter((title) => search(title, { scope: "titles" }).results[0]?.title !== title),
  ).toEqual([]);
});

test("every title match ranks above every body match", () => {
  const isBodyMatch = search("obelisk").results.map(({ snippet }) => Boolean(snippet));

  expect(new Set(isBodyMatch).size).toBe(2);
  expect(isBodyMatch).toEqual(isBodyMatch.toSorted());
});

test.each(["", "a", " é ", "**"])("the query %j is too short and returns nothing", (query) => {
  expect(search(query).results).toEqual([]);
});

test("a word of the library is never corrected", () => {
  expect(search("plaster").correction).toBeNull();
});

test("a partial last word matches in bodies too", () => {
  expect(listMatchedWords("limesto")).toContain("limestone");
});

test("a snippet shows an apostrophe that the query left out", () => {
  expect(listMatchedWords("qaa")).toContain("Qa'a");
});

test("no snippet exceeds 25 words", () => {
  const wordCounts = search("the", { limit: 2000 })
    .results.filter(({ snippet }) => snippet)
    .map(
      ({ snippet }) =>
        snippet
          .map(({ text }) => text)
          .join("")
          .split(/\s+/).length,
    );

  expect(Math.max(...wordCounts)).toBeLessThanOrEqual(25);
});

test("an operator is a word, not query syntax", () => {
  const getIds = (query) => search(query).results.map(({ id }) => id);

  expect(getIds("gold NOT silver")).toEqual(getIds("silver not gold"));
});

test("no string makes search throw", () => {
  const fragment = fc.oneof(
    fc.string({ unit: "binary", maxLength: 6 }),
    fc.constantFrom(
      ...`" ' ( ) * : ^ - + { } , AND OR NOT NEAR( 🐈 𓂀 \0 \ud800 2 ii the Ra kv constructor`.split(
        " ",
      ),
      " ",
    ),
  );
  const query = fc.oneof(
    fc.array(fragment).map((fragments) => fragments.join("")),
    fc.string({ minLength: 10_000, maxLength: 10_000 }),
  );

  fc.assert(
    fc.property(query, (text) => {
      expect(search(text).results).toBeInstanceOf(Array);
    }),
    { seed: 62, numRuns: 600 },
  );
});
