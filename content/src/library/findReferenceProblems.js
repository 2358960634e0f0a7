import { existsSync } from "node:fs";
import { analyzeMarkdown } from "./analyzeMarkdown.js";

function* findDuplicateIds(records) {
  const filesById = new Map();
  for (const { id, file } of records) {
    if (filesById.has(id)) {
      yield { file, field: "id", message: `"${id}" is also the id of ${filesById.get(id)}` };
    }
    filesById.set(id, file);
  }
}

function* findUnknownIds(file, field, ids, knownIds) {
  for (const id of ids.filter((id) => !knownIds.has(id))) {
    yield { file, field, message: `unknown id "${id}"` };
  }
}

function* findArticleProblems(article, knownIds) {
  const { file, bodyFile, images } = article;
  const factLinks = analyzeMarkdown(Object.values(article.facts).join("\n\n")).linkTargets;
  const imageIndexes = new Set(images.map((_, index) => String(index)));

  yield* findUnknownIds(file, "categoryIds", article.categoryIds, knownIds.categories);
  yield* findUnknownIds(file, "placeIds", article.placeIds, knownIds.places);
  yield* findUnknownIds(file, "relatedIds", article.relatedIds, knownIds.articles);
  yield* findUnknownIds(file, "checkedSourceIds", article.checkedSourceIds, knownIds.sources);
  yield* findUnknownIds(file, "facts", factLinks, knownIds.articles);
  yield* findUnknownIds(bodyFile, "body link", article.linkTargets, knownIds.articles);
  yield* findUnknownIds(bodyFile, "body figure", article.figureSources, imageIndexes);
  if (!article.text) yield { file: bodyFile, field: "body", message: "must not be empty" };
  for (const image of images.filter((image) => image.file && !existsSync(image.file))) {
    yield { file: bodyFile, field: "images", message: `${image.file} does not exist` };
  }
}

/** Yields a problem for every duplicate id, and for every reference to something that is absent. */
export function* findReferenceProblems(library) {
  const knownIds = {};
  for (const [name, records] of Object.entries(library)) {
    knownIds[name] = new Set(records.map(({ id }) => id));
    yield* findDuplicateIds(records);
  }
  for (const article of library.articles) {
    yield* findArticleProblems(article, knownIds);
  }
  for (const { id, file } of library.periods) {
    yield* findUnknownIds(file, "id", [id], knownIds.articles);
  }
  for (const { sourceId, file } of library.places.filter((place) => place.sourceId)) {
    yield* findUnknownIds(file, "sourceId", [sourceId], knownIds.sources);
  }
}
