import assert from "node:assert/strict";
import { test } from "node:test";
import { createImagePage, createImageResponse } from "./fixtures/wikipedia.js";
import { createWorkspace } from "./fixtures/workspace.js";
import { readImageCredits } from "./readImageCredits.js";

function readResponse(testContext, responseText, report = assert.fail) {
  const { inputDirectory } = createWorkspace(testContext, { "imageinfo/1.json": responseText });
  return readImageCredits(inputDirectory, report);
}

function readCredit(testContext, metadata, infoFields) {
  const response = createImageResponse(createImagePage("A.jpg", metadata, infoFields));
  return readResponse(testContext, response).get("A.jpg");
}

for (const licence of ["Public domain", "CC0", "CC BY 2.5", "CC BY-SA 3.0 de"]) {
  test(`the licence ${licence} is accepted`, (t) => {
    assert.equal(readCredit(t, { LicenseShortName: licence }).licence, licence);
  });
}

for (const licence of ["CC BY-NC 2.0", "CC BY-ND 4.0", "GFDL", "No restrictions", ""]) {
  test(`the licence "${licence}" is rejected`, (t) => {
    assert.match(readCredit(t, { LicenseShortName: licence }).rejectionReason, /not accepted/);
  });
}

test("a NonFree file is rejected", (t) => {
  assert.equal(readCredit(t, { NonFree: "true" }).rejectionReason, "it is non-free");
});

test("a file that is only on Wikipedia is rejected", (t) => {
  const descriptionurl = "https://en.wikipedia.org/wiki/File:A.jpg";
  assert.equal(readCredit(t, {}, { descriptionurl }).rejectionReason, "it is not on Commons");
});

test("a CC BY file with a maintenance notice for its author is rejected", (t) => {
  const Artist = '<div class="boilerplate">No author is given.</div>';
  assert.match(readCredit(t, { Artist }).rejectionReason, /needs an author/);
});

test("a public domain file needs no author", (t) => {
  const metadata = { LicenseShortName: "Public domain", Artist: "" };
  assert.equal(readCredit(t, metadata).author, "Unknown author");
});

test("Attribution is preferred to Artist", (t) => {
  assert.equal(readCredit(t, { Attribution: "© Museum" }).author, "© Museum");
});

test("an author in HTML becomes one line of its visible text", (t) => {
  const Artist = '<ul><li>A &amp; B<span style="display: none;">A</span></li><li>C</li></ul>';
  assert.equal(readCredit(t, { Artist }).author, "A & B; C");
});

test("a Commons file that Wikipedia marks as missing is accepted, in format version 1", (t) => {
  const page = { ...createImagePage("A.jpg"), missing: "", imagerepository: "shared" };
  const credits = readResponse(t, JSON.stringify({ query: { pages: { "-1": page } } }));
  assert.equal(credits.get("A.jpg").author, "Ada");
});

test("a credit is found under the title that was requested", (t) => {
  const normalized = [{ from: "File:Old.jpg", to: "File:A.jpg" }];
  const response = JSON.stringify({ query: { normalized, pages: [createImagePage("A.jpg")] } });
  assert.equal(readResponse(t, response).get("Old.jpg").author, "Ada");
});

test("a deleted file is rejected, so it is not requested again", (t) => {
  const response = createImageResponse({ title: "File:A.jpg", missing: true, imagerepository: "" });
  assert.match(readResponse(t, response).get("A.jpg").rejectionReason, /does not exist/);
});

test("an API error is reported with the file's name", (t) => {
  const reportLines = [];
  readResponse(t, '{"error":{"code":"maxlag"}}', (...parts) => reportLines.push(parts.join(": ")));
  assert.match(reportLines.join(), /^imageinfo\/1\.json: .*"maxlag"/);
});
