// Prints a seeded random sample of the library's sentences as JSON lines, for a fact check.
import { createHash } from "node:crypto";
import { parseArgs } from "node:util";
import { loadLibrary } from "./library/loadLibrary.js";
import { CONTENT_DIRECTORY } from "./pack/packFiles.js";

const { values } = parseArgs({
  options: { seed: { type: "string" }, count: { type: "string", default: "200" } },
});
if (!values.seed) throw new Error("--seed is required, so that the sample can be drawn again");

const segmenter = new Intl.Segmenter("en", { granularity: "sentence" });

function listSentences({ id, text }) {
  // A heading or a table row does not end like a sentence.
  const paragraphs = text.split("\n").filter((line) => /[.?!]['"]?$/.test(line));
  return paragraphs
    .flatMap((paragraph) => [...segmenter.segment(paragraph)])
    .map(({ segment }, index) => ({
      articleId: id,
      sentence: segment.trim(),
      sortKey: createHash("sha256").update(`${values.seed} ${id} ${index}`).digest("hex"),
    }));
}

const sample = loadLibrary(CONTENT_DIRECTORY)
  .articles.flatMap(listSentences)
  .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
  .slice(0, Number(values.count));
for (const { articleId, sentence } of sample) console.log(JSON.stringify({ articleId, sentence }));
