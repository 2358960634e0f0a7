import { ContentError } from "./ContentError.js";
import { findReferenceProblems } from "./findReferenceProblems.js";
import { readArticles } from "./readArticles.js";
import { readTable } from "./readTable.js";

/** Reads and validates a content directory. Throws a ContentError that lists every problem. */
export function loadLibrary(contentDirectory) {
  const problems = [];
  const library = {
    articles: readArticles(contentDirectory, problems),
    categories: readTable(contentDirectory, "categories", problems),
    periods: readTable(contentDirectory, "periods", problems),
    places: readTable(contentDirectory, "places", problems),
    sources: readTable(contentDirectory, "sources", problems),
  };
  // An invalid record would also be reported as unknown by everything that refers to it.
  if (problems.length > 0) throw new ContentError(problems);

  const referenceProblems = [...findReferenceProblems(library)];
  if (referenceProblems.length > 0) throw new ContentError(referenceProblems);
  return library;
}
