import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { DOWNLOAD_LIST_NAME } from "./downloadList.js";
import { createFigure, createParsoidPage } from "./fixtures/wikipedia.js";
import { createWorkspace } from "./fixtures/workspace.js";

const GOLD_BODY = `<p>Their text.</p>${createFigure("Nugget.jpg")}`;
const INPUT_FILES = { "pages/1.html": createParsoidPage("Gold", GOLD_BODY) };

/** A workspace whose article `gold` has `wikipediaIsBroader` set. */
function createGoldWorkspace(testContext, inputFiles) {
  const workspace = createWorkspace(testContext, inputFiles);
  workspace.writeArticle("gold", "Gold", { wikipediaIsBroader: true });
  return workspace;
}

function readDownloadList(inputDirectory) {
  return readFileSync(path.join(inputDirectory, DOWNLOAD_LIST_NAME), "utf8");
}

test("a broader page is not listed for download", async (t) => {
  const { runImport, inputDirectory } = createGoldWorkspace(t);
  await runImport();
  assert.doesNotMatch(readDownloadList(inputDirectory), /gold\.html/);
});

test("a broader page does not replace our text", async (t) => {
  const { runImport, readArticle } = createGoldWorkspace(t, INPUT_FILES);
  await runImport();
  assert.equal(readArticle("gold").bodyMarkdown, "Our text.");
});

test("a skipped broader page is reported with its article id", async (t) => {
  const { runImport } = createGoldWorkspace(t, INPUT_FILES);
  assert.deepEqual(await runImport(), [
    'pages/1.html: broader page "Gold": skipped unless --only names gold',
  ]);
});

test("photosOnly does not request the photographs of a broader page", async (t) => {
  const { runImport, inputDirectory } = createGoldWorkspace(t, INPUT_FILES);
  await runImport({ photosOnly: true });
  assert.doesNotMatch(readDownloadList(inputDirectory), /Nugget/);
});

test("a broader page in selectedIds is listed for download", async (t) => {
  const { runImport, inputDirectory } = createGoldWorkspace(t);
  await runImport({ selectedIds: ["gold"] });
  assert.match(readDownloadList(inputDirectory), /gold\.html/);
});

test("a broader page in selectedIds is imported", async (t) => {
  const { runImport, readArticle } = createGoldWorkspace(t, INPUT_FILES);
  await runImport({ selectedIds: ["gold"] });
  assert.equal(readArticle("gold").bodyMarkdown, "Their text.");
});

test("a broader page in selectedIds is not reported as skipped", async (t) => {
  const { runImport } = createGoldWorkspace(t, INPUT_FILES);
  const reportLines = await runImport({ selectedIds: ["gold"] });
  assert.doesNotMatch(reportLines.join(), /broader page/);
});
