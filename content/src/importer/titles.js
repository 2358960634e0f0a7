import { unescape } from "node:querystring";

/** Applies MediaWiki's rules: an underscore is a space, and the first letter is upper case. */
export function normalizeTitle(title) {
  return title
    .normalize("NFC")
    .replace(/[\s_]+/g, " ")
    .trim()
    .replace(/^./u, (letter) => letter.toUpperCase());
}

/** The key for matching article titles. Titles that differ only in case are nearly always redirects. */
export function getTitleKey(title) {
  return normalizeTitle(title).toLowerCase().replaceAll("’", "'");
}

/** Decodes a percent-encoded title. A malformed escape stays as it is. */
export function decodeTitle(encodedTitle) {
  return normalizeTitle(unescape(encodedTitle));
}

/** Returns the title in `./Title`, `/wiki/Title` or `index.php?title=Title`, or null. */
export function parseTitleFromUrl(url = "") {
  const match = /(?:^\.\/|\/wiki\/)([^?#]+)/.exec(url) ?? /[?&]title=([^&#"\s]+)/.exec(url);
  return match && decodeTitle(match[1]);
}

/** Returns the name in a `File:Name` title, or null for a title in another namespace. */
export function parseFileName(title) {
  const match = /^(?:File|Image):([^|]+)$/i.exec(title ?? "");
  return match && normalizeTitle(match[1]);
}
