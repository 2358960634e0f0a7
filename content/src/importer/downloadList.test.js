import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { DOWNLOAD_LIST_NAME, listCreditDownloads, listImageDownloads } from "./downloadList.js";
import {
  createFigure,
  createImagePage,
  createImageResponse,
  createParsoidPage,
} from "./fixtures/wikipedia.js";
import { createImageBytes, createWorkspace } from "./fixtures/workspace.js";

const BASE_URL = "https://wiki.example";
const PAGE_PATH = "/api/rest_v1/page/html/";

/** Redirects "Giza Plateau", and answers the first request with HTTP 429. */
async function startFakeWikipedia(testContext) {
  const imageBytes = await createImageBytes();
  const requestPaths = [];
  const server = createServer((request, response) => {
    const { pathname, searchParams, origin } = new URL(
      `http://${request.headers.host}${request.url}`,
    );
    requestPaths.push(pathname);
    if (requestPaths.length === 1) {
      response.writeHead(429, { "Retry-After": "1" }).end();
    } else if (pathname === `${PAGE_PATH}Giza_Plateau`) {
      response.writeHead(307, { Location: "Gizeh" }).end();
    } else if (pathname.startsWith(PAGE_PATH)) {
      const body = `<p>Text.</p>${createFigure('Khéops "1" & [2].jpg', "Statue")}`;
      response.end(createParsoidPage(pathname.slice(PAGE_PATH.length), body));
    } else if (pathname === "/w/api.php") {
      const fileName = searchParams.get("titles").slice("File:".length);
      response.end(
        createImageResponse(createImagePage(fileName, {}, { thumburl: `${origin}/1.jpg` })),
      );
    } else {
      response.end(imageBytes);
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  testContext.after(() => server.close());
  return { baseUrl: `http://127.0.0.1:${server.address().port}`, requestPaths };
}

function getBatchSizes(fileNames) {
  return listCreditDownloads(fileNames, BASE_URL).map(
    ({ url }) => new URL(url).searchParams.get("titles").split("|").length,
  );
}

test("three curl passes download pages, then credits, then images, each once", async (t) => {
  const { baseUrl, requestPaths } = await startFakeWikipedia(t);
  const { inputDirectory, runImport, readArticle } = createWorkspace(t);
  const listPath = path.join(inputDirectory, DOWNLOAD_LIST_NAME);

  for (let pass = 0; pass < 3; pass += 1) {
    await runImport({ baseUrl });
    await promisify(execFile)("curl", ["--noproxy", "127.0.0.1", "--config", listPath]);
  }
  await runImport({ baseUrl });

  const pagePaths = ["Giza_Plateau", "Giza_Plateau", "Gizeh", "Khufu"].map((it) => PAGE_PATH + it);
  assert.deepEqual(requestPaths, [...pagePaths, "/w/api.php", "/1.jpg"]);
  assert.equal(readArticle("giza").images[0].caption, "Statue");
  assert.equal(existsSync(listPath), false);
});

test("credits are requested 50 titles at a time", () => {
  const fileNames = Array.from({ length: 101 }, (_, index) => `${index}.jpg`);
  assert.deepEqual(getBatchSizes(fileNames), [50, 50, 1]);
});

test("long titles make smaller batches", () => {
  const fileNames = Array.from({ length: 20 }, (_, index) => `${"é".repeat(100)}${index}.jpg`);
  assert.deepEqual(getBatchSizes(fileNames), [11, 9]);
});

test("a file name with path separators is downloaded inside images/", () => {
  const urls = new Map([["../../A.jpg", "https://upload.wikimedia.org/a.JPG?b=/../c"]]);
  assert.match(listImageDownloads(urls, BASE_URL, assert.fail)[0].file, /^images\/a-\w+\.jpg$/);
});

for (const url of [
  "file:///a.jpg",
  "https://x.test/a.jpg",
  'https://a.wikimedia.org/"\noutput = "b',
]) {
  test(`the image URL ${JSON.stringify(url)} is reported and not listed`, (t) => {
    const report = t.mock.fn();
    assert.deepEqual(listImageDownloads(new Map([["A.jpg", url]]), BASE_URL, report), []);
    assert.equal(report.mock.callCount(), 1);
  });
}
