import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import YAML from "yaml";
import { analyzeMarkdown } from "./analyzeMarkdown.js";
import {
  articleSchema,
  idSchema,
  importedArticleSchema,
  importedPhotographsSchema,
  parseRecord,
} from "./schemas.js";

const FRONT_MATTER_PATTERN = /^\s*---[ \t]*\n(?<yaml>.*?)\n---[ \t]*(?:\n(?<body>.*))?$/s;

const LIBRARY_CREDITS = {
  sourceTitle: "The Seshat library",
  sourceUrl: null,
  authors: "Written by an AI model",
  licence: "CC BY-SA 4.0",
  licenceUrl: "https://creativecommons.org/licenses/by-sa/4.0/",
  adaptationNote: null,
};

function listMarkdownFiles(contentDirectory, directoryName) {
  const directory = path.join(contentDirectory, directoryName);
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith(".md"))
    .map((name) => path.join(directoryName, name))
    .sort();
}

/** Reads one Markdown file. `getSchema(body)` chooses the schema of its front matter. */
function readDocument(contentDirectory, file, getSchema, problems) {
  const absolutePath = path.resolve(contentDirectory, file);
  const source = new TextDecoder().decode(readFileSync(absolutePath)).replaceAll("\r\n", "\n");
  const parts = FRONT_MATTER_PATTERN.exec(source)?.groups;
  const yamlDocument = parts && YAML.parseDocument(parts.yaml);
  if (!parts || yamlDocument.errors.length > 0) {
    const message = parts ? yamlDocument.errors[0].message : "must be enclosed in --- lines";
    problems.push({ file, field: "front matter", message });
    return null;
  }

  const bodyMarkdown = (parts.body ?? "").trim();
  const fields = parseRecord(getSchema(bodyMarkdown), yamlDocument.toJS(), file, problems);
  if (!fields) return null;
  const images = fields.images.map((image) =>
    image.file ? { ...image, file: path.resolve(path.dirname(absolutePath), image.file) } : image,
  );
  const sourceRevision = createHash("sha256").update(source).digest("hex").slice(0, 12);
  return { sourceRevision, ...fields, images, bodyMarkdown, id: path.basename(file, ".md"), file };
}

/** Imported pictures come first, so the figure indexes of an imported body stay valid. */
function applyImport(article, imported) {
  const images = [...imported.images, ...article.images];
  if (!imported.bodyMarkdown) return { ...article, images };
  const { file: bodyFile, ...fields } = imported;
  return { ...article, ...fields, bodyFile, images, isModelWritten: false };
}

function readDirectory(contentDirectory, directoryName, getSchema, problems) {
  return listMarkdownFiles(contentDirectory, directoryName)
    .filter((file) => parseRecord(idSchema, path.basename(file, ".md"), file, problems))
    .map((file) => readDocument(contentDirectory, file, getSchema, problems))
    .filter(Boolean);
}

/** Reads `articles/` alone, and appends every invalid file to `problems`. */
export function readOwnArticles(contentDirectory, problems) {
  return readDirectory(contentDirectory, "articles", () => articleSchema, problems);
}

/** Reads `articles/`, overlays `imported/`, and appends every invalid file to `problems`. */
export function readArticles(contentDirectory, problems) {
  const ownArticles = readOwnArticles(contentDirectory, problems);
  const getImportSchema = (body) => (body ? importedArticleSchema : importedPhotographsSchema);
  const imports = readDirectory(contentDirectory, "imported", getImportSchema, problems);

  const ownIds = new Set(ownArticles.map(({ id }) => id));
  for (const { id, file } of imports.filter(({ id }) => !ownIds.has(id))) {
    problems.push({ file, field: "id", message: `no article has the id "${id}"` });
  }

  const importsById = new Map(imports.map((imported) => [imported.id, imported]));
  return ownArticles.map((fields) => {
    const own = { ...LIBRARY_CREDITS, ...fields, bodyFile: fields.file, isModelWritten: true };
    const article = importsById.has(own.id) ? applyImport(own, importsById.get(own.id)) : own;
    return { ...article, ...analyzeMarkdown(article.bodyMarkdown) };
  });
}
