import { rm } from "node:fs/promises";
import path from "node:path";
import { getDownloadStem } from "./createPhotographStore.js";
import { createSafeName, writeFileIfChanged } from "./files.js";

export const DOWNLOAD_LIST_NAME = "missing.curl";

const MAX_TITLES_PER_REQUEST = 50;
/** Wikimedia refuses a URL of more than about 8,000 bytes. */
const MAX_ENCODED_TITLES_LENGTH = 7000;

const CURL_OPTIONS = [
  'rate = "2/s"',
  // A retry waits for as long as Retry-After asks.
  "retry = 5",
  'proto = "=http,https"',
  "location",
  "compressed",
  "globoff",
  "fail",
  "remove-on-error",
  "create-dirs",
  "no-progress-meter",
  'write-out = "%{http_code} %{filename_effective}\\n"',
];

export function listPageDownloads(articles, baseUrl) {
  return articles.map(({ id, wikipediaTitle }) => ({
    url: `${baseUrl}/api/rest_v1/page/html/${encodeURIComponent(wikipediaTitle.replaceAll(" ", "_"))}`,
    file: `pages/${id}.html`,
  }));
}

function encodeTitles(fileNames) {
  return new URLSearchParams({ titles: fileNames.map((name) => `File:${name}`).join("|") });
}

function splitIntoBatches(fileNames) {
  const batches = [];
  for (const fileName of fileNames) {
    const batch = batches.at(-1);
    const hasCapacity =
      batch?.length < MAX_TITLES_PER_REQUEST &&
      String(encodeTitles([...batch, fileName])).length <= MAX_ENCODED_TITLES_LENGTH;
    if (hasCapacity) batch.push(fileName);
    else batches.push([fileName]);
  }
  return batches;
}

export function listCreditDownloads(fileNames, baseUrl) {
  const query = new URLSearchParams({
    action: "query",
    format: "json",
    formatversion: 2,
    prop: "imageinfo",
    iiprop: "url|size|mime|extmetadata",
    iiurlwidth: 960,
  });
  return splitIntoBatches([...fileNames].sort()).map((batch) => ({
    url: `${baseUrl}/w/api.php?${query}&${encodeTitles(batch)}`,
    file: `imageinfo/${createSafeName("credits", batch.join("|"))}.json`,
  }));
}

function isImageUrlAllowed(url, baseUrl) {
  if (!/^https?:\/\/\S+$/.test(url) || !URL.canParse(url)) return false;
  const { hostname } = new URL(url);
  return hostname.endsWith(".wikimedia.org") || hostname === new URL(baseUrl).hostname;
}

/** The URLs come from saved responses, so only Wikimedia's hosts and that of `baseUrl` are listed. */
export function listImageDownloads(urlsByFileName, baseUrl, report) {
  return [...urlsByFileName].sort().flatMap(([fileName, url]) => {
    if (!isImageUrlAllowed(url, baseUrl)) {
      report(`File:${fileName}`, `not listed for download: ${url} is not a Wikimedia URL`);
      return [];
    }
    const extension = /\.\w{3,4}$/.exec(new URL(url).pathname)?.[0].toLowerCase() ?? ".jpg";
    return [{ url: new URL(url).href, file: `images/${getDownloadStem(fileName)}${extension}` }];
  });
}

function quoteValue(value) {
  return `"${value.replace(/["\\]/g, "\\$&")}"`;
}

/** Writes a curl config file into `inputDirectory`, or deletes it if nothing is missing. */
export async function writeDownloadList(inputDirectory, downloads) {
  const listPath = path.join(inputDirectory, DOWNLOAD_LIST_NAME);
  if (downloads.length === 0) {
    await rm(listPath, { force: true });
    return;
  }
  const transfers = downloads.map(
    ({ url, file }) =>
      `url = ${quoteValue(url)}\noutput = ${quoteValue(path.join(inputDirectory, file))}`,
  );
  await writeFileIfChanged(listPath, `${[CURL_OPTIONS.join("\n"), ...transfers].join("\n\n")}\n`);
}
