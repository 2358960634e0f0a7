import { readFileSync } from "node:fs";
import path from "node:path";
import fc from "fast-check";
import { parseCsv } from "../../../../content/src/library/parseCsv.js";
import { database } from "../../../test/pack.js";
import { retrieveArticles } from "./retrieveArticles.js";
import { selectSections } from "./selectSections.js";

const BENCHMARK_DIRECTORY = path.join(__dirname, "../../../../benchmarks");

const retrieveIds = (question, options) =>
  retrieveArticles(database, question, options).map(({ id }) => id);

test("at least 90% of the sample questions retrieve their article", () => {
  const rows = ["questions.csv", "held-out-questions.csv"].flatMap((fileName) =>
    parseCsv(readFileSync(path.join(BENCHMARK_DIRECTORY, fileName), "utf8")),
  );

  const answeredRows = rows.filter((row) =>
    retrieveArticles(database, row.question).some(({ title }) =>
      new RegExp(row.expected_title).test(title),
    ),
  );

  expect(answeredRows.length / rows.length).toBeGreaterThanOrEqual(0.9);
});

test("a question retrieves five different articles", () => {
  expect(new Set(retrieveIds("How was bread made?")).size).toBe(5);
});

test("a follow-up keeps its subject and finds the answer", () => {
  const articleIds = retrieveIds("Who was his wife?", { previousSubjectId: "akhenaten" });

  expect(articleIds[0]).toBe("akhenaten");
  expect(articleIds).toContain("nefertiti");
});

test("a question with a subject of its own drops the earlier one", () => {
  expect(
    retrieveIds("Who was Anubis and what did he guard?", { previousSubjectId: "beer" }),
  ).not.toContain("beer");
});

test("a question of function words alone matches nothing", () => {
  expect(retrieveIds("What is it?")).toEqual([]);
});

test("a long article is cut to its lead and the best-matching section", () => {
  const sections = ["The lead.", "Wars\nHe fought abroad.", "Tomb\nHis burial was robbed."];

  expect(selectSections(sections.join("\n\n"), ["buried"], 39)).toBe(
    `${sections[0]}\n\n${sections[2]}`,
  );
});

test("selected sections never exceed the limit", () => {
  const text = fc.array(fc.string({ maxLength: 80 })).map((sections) => sections.join("\n\n"));

  fc.assert(
    fc.property(text, (value) => {
      expect(selectSections(value, ["a"], 100).length).toBeLessThanOrEqual(100);
    }),
    { seed: 8 },
  );
});

test("no question makes retrieval throw", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 1000, size: "max" }), (question) => {
      expect(retrieveIds(question).length).toBeLessThanOrEqual(5);
    }),
    { seed: 8, numRuns: 50 },
  );
});

test.each(["???", "😀", "asdkjhqwe"])("%s is no follow-up, and matches nothing", (question) => {
  expect(retrieveIds(question, { previousSubjectId: "khufu" })).toEqual([]);
});

test("an article is sent with its facts panel as plain text", () => {
  expect(retrieveArticles(database, "When did Khufu reign?")[0].text).toContain(
    "Predecessor: Sneferu",
  );
});
