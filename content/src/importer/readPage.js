import { readFileSync } from "node:fs";
import { loadBuffer } from "cheerio";
import { normalizeTitle, parseTitleFromUrl } from "./titles.js";

const DISAMBIGUATION_SELECTOR =
  '[property="mw:PageProp/disambiguation"], #disambigbox, #disambig, #setindexbox, .dmbox';

const CURRENT_LICENCE_VERSION = "4.0";

function readParsoidFields($) {
  const revisionUrl = $("html").attr("about");
  return {
    content: $("body"),
    title: parseTitleFromUrl($('link[rel="dc:isVersionOf"]').attr("href")) ?? $("title").text(),
    revisionUrl,
    revision: /\/revision\/(\d+)$/.exec(revisionUrl)?.[1],
  };
}

function readSkinFields($) {
  // The footer's text is used because tools that save pages rewrite `href` attributes.
  const revisionUrl = `${$(".printfooter").text()} ${$("#t-permalink a").attr("href") ?? ""}`;
  return {
    content: $("#mw-content-text"),
    title: parseTitleFromUrl(revisionUrl) ?? $("h1").first().text(),
    revisionUrl,
    revision: /oldid=(\d+)/.exec(revisionUrl)?.[1],
  };
}

/** A /wiki/ page states its licence, which was version 3.0 until 2023. Parsoid HTML states none. */
function readLicenceVersion($) {
  const licenceUrl = $('link[rel="license"], link[rel="copyright"]').attr("href") ?? "";
  return /\/by-sa\/(\d\.\d)/.exec(licenceUrl)?.[1] ?? CURRENT_LICENCE_VERSION;
}

/** The parser repairs a truncated document, so only its source positions reveal the truncation. */
function isComplete($) {
  return $("html, body")
    .toArray()
    .some((element) => element.sourceCodeLocation?.endTag);
}

/**
 * Parses a saved Wikipedia page, either Parsoid HTML or a whole /wiki/ page, and throws if it is
 * damaged. `content` is the element that holds the article. `redirectTarget` is set if the page is
 * a redirect, and `redirectSource` if it was reached through one.
 */
export function readPage(filePath) {
  const $ = loadBuffer(readFileSync(filePath), {
    encoding: { defaultEncoding: "utf-8" },
    sourceCodeLocationInfo: true,
  });
  const readFields = $("html").is("[about]") ? readParsoidFields : readSkinFields;
  const { content, title, revisionUrl, revision } = readFields($);

  if (content.length === 0) throw new Error("it is not a Wikipedia article page");
  if (!isComplete($)) throw new Error("the HTML is truncated");
  if (!revision) throw new Error("it has no revision id");

  const redirectLink = $('link[rel="mw:PageProp/redirect"], .redirectText a');
  return {
    $,
    content,
    title: normalizeTitle(title),
    revision,
    language: /\/\/([a-z-]+)\.(?:m\.)?wikipedia\.org/.exec(revisionUrl)?.[1] ?? "en",
    licenceVersion: readLicenceVersion($),
    isDisambiguation: $(DISAMBIGUATION_SELECTOR).length > 0,
    redirectSource: $(".mw-redirectedfrom a").first().text() || null,
    redirectTarget: parseTitleFromUrl(redirectLink.attr("href")),
  };
}
