import { stemmer } from "stemmer";
import { splitWords } from "./splitWords.js";

/** The best matches of an expression, up to a limit. The weights are those of names, summary and text. */
export const SCORED_MATCHES_SQL = `
  SELECT rowid AS number, -bm25(text_index, 6, 3, 1) AS score FROM text_index
  WHERE text_index MATCH ? ORDER BY score DESC LIMIT ?`;

// The Porter stemmer knows only regular endings.
const BASE_FORMS = new Map(
  Object.entries({
    ate: "eat",
    built: "build",
    children: "child",
    fought: "fight",
    made: "make",
    men: "man",
    sang: "sing",
    wives: "wife",
    women: "woman",
    wore: "wear",
    written: "write",
    wrote: "write",
  }),
);

/** The terms of `text` in text_index, where "tombs" and "tomb" are the same. */
export function listStems(text) {
  return splitWords(text).map((word) => stemmer(BASE_FORMS.get(word) ?? word));
}

/** An FTS5 expression that matches any of `phrases`. A stem cannot hold query syntax. */
export function createAnyPhraseExpression(phrases) {
  return `(${phrases.map((phrase) => `"${listStems(phrase).join(" ")}"`).join(" OR ")})`;
}

/** Every way in which the articles write a word with the stem of one of `phrases`. */
export function listWrittenForms(database, phrases) {
  return phrases
    .flatMap(listStems)
    .flatMap((stem) => database.all("SELECT forms FROM written_forms WHERE stem = ?", [stem]))
    .flatMap(({ forms }) => forms.split(" "));
}
