import assert from "node:assert/strict";
import { test } from "node:test";
import { createSummary } from "./createSummary.js";

test("a summary omits parentheses and pronunciations", () => {
  assert.equal(createSummary("Khufu /kufu/ (Greek (late): Cheops) ruled."), "Khufu ruled.");
});

test("a summary has at most two sentences", () => {
  assert.equal(
    createSummary("He followed Seti I. He built. He died."),
    "He followed Seti I. He built.",
  );
});

test("an abbreviation does not end a sentence", () => {
  const twoSentences = "He ruled c. 2560 BC. W. M. Petrie found his statue.";
  assert.equal(createSummary(`${twoSentences} It is small.`), twoSentences);
});
