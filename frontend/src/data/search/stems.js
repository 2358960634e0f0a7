import { stemmer } from "stemmer";
import { splitWords } from "./splitWords.js";

/** The terms of `text` in text_index, where "tombs" and "tomb" are the same. */
export function listStems(text) {
  return splitWords(text).map(stemmer);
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
