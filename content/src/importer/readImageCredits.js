import { readFileSync } from "node:fs";
import path from "node:path";
import { load } from "cheerio";
import { listFileNames } from "./files.js";
import { getLineText } from "./html/nodes.js";
import { removeHiddenElements } from "./html/removeNonContent.js";
import { parseFileName } from "./titles.js";

const FREE_LICENCE_PATTERN =
  /^(public domain|cc0|cc[ -]by([ -]sa)?)([ -]\d\.\d([ -](?!nc\b|nd\b)[a-z]+)?)?$/i;
const COMMONS_URL_PATTERN = /^https?:\/\/commons\.wikimedia\.org\//;
const UNKNOWN_AUTHOR_PATTERN = /^(unknown( author| artist| photographer)?|not provided)?\.?$/i;

/** Values are HTML, which can hold hidden copies of the text and maintenance notices. */
function readMetadataText(info, name) {
  const $ = load(String(info.extmetadata?.[name]?.value ?? ""));
  $("style, script, .boilerplate, .metadata").remove();
  removeHiddenElements($, $("body"));
  return getLineText($, $("body"));
}

function readMetadataFlag(info, name) {
  return !/^(|false|0|no)$/i.test(readMetadataText(info, name));
}

function readAuthor(info) {
  return ["Attribution", "Artist"]
    .map((name) => readMetadataText(info, name))
    .find((text) => !UNKNOWN_AUTHOR_PATTERN.test(text));
}

/** Returns `{ author, licence, sourceUrl, downloadUrl }`, or `{ rejectionReason }`. */
function createCredit(imageRepository, info) {
  const licence = readMetadataText(info, "LicenseShortName");
  const author = readAuthor(info);
  const sourceUrl = info.descriptionurl ?? "";
  const needsAuthor = /^cc.by/i.test(licence) || readMetadataFlag(info, "AttributionRequired");

  if (readMetadataFlag(info, "NonFree")) return { rejectionReason: "it is non-free" };
  if (imageRepository !== "shared" && !COMMONS_URL_PATTERN.test(sourceUrl)) {
    return { rejectionReason: "it is not on Commons" };
  }
  if (!FREE_LICENCE_PATTERN.test(licence)) {
    return { rejectionReason: `its licence "${licence}" is not accepted` };
  }
  if (needsAuthor && !author) return { rejectionReason: `${licence} needs an author; it has none` };
  if (!/^https?:\/\//.test(sourceUrl) || !URL.canParse(sourceUrl)) {
    return { rejectionReason: "it has no source URL" };
  }
  const downloadUrl = info.thumburl ?? info.url;
  return { author: author ?? "Unknown author", licence, sourceUrl, downloadUrl };
}

/** Returns null for a file whose information the response left to a continuation. */
function readPageCredit(page) {
  if (page.imageinfo?.[0]) return createCredit(page.imagerepository, page.imageinfo[0]);
  // A Commons file that is queried through Wikipedia is also `missing`, but has a repository.
  const isAbsent = !page.imagerepository && ("missing" in page || "invalid" in page);
  return isAbsent ? { rejectionReason: "the file does not exist" } : null;
}

/** Returns `[fileName, credit]` entries, under both the returned and the requested titles. */
function parseResponse({ error, query }) {
  if (error) throw new Error(`the API returned the error "${error.code}"`);
  if (!query?.pages) throw new Error("it has no query.pages");

  // `pages` is an object in format version 1 and an array in version 2.
  const creditsByTitle = new Map(
    Object.values(query.pages).map((page) => [page.title, readPageCredit(page)]),
  );
  for (const { from, to } of [...(query.redirects ?? []), ...(query.normalized ?? [])]) {
    creditsByTitle.set(from, creditsByTitle.get(to));
  }
  return [...creditsByTitle]
    .filter(([, credit]) => credit)
    .map(([title, credit]) => [parseFileName(title), credit]);
}

/** Reads the `prop=imageinfo` responses in `imageinfo/` into a map from file name to credit. */
export function readImageCredits(inputDirectory, report) {
  const entries = listFileNames(path.join(inputDirectory, "imageinfo")).flatMap((name) => {
    const file = `imageinfo/${name}`;
    try {
      const text = new TextDecoder().decode(readFileSync(path.join(inputDirectory, file)));
      return parseResponse(JSON.parse(text));
    } catch (error) {
      report(file, `damaged response: ${error.message}`);
      return [];
    }
  });
  return new Map(entries);
}
