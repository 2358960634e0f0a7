import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import {
  createFigure,
  createImagePage,
  createImageResponse,
  createParsoidPage,
  createSkinPage,
} from "./fixtures/wikipedia.js";
import { createImageBytes, createWorkspace } from "./fixtures/workspace.js";

const BODY = `${createFigure("Plan.png", "Plan")}${createFigure("Statue.jpg", "Statue")}
  <p><a href="./Khufu">Khufu</a> built at <a href="./Giza_Plateau">Giza</a>.</p>
  <h2>Gallery</h2>${createFigure("Boat.jpg", "Boat")}`;
const FILE_NAMES = ["Plan.png", "Statue.jpg", "Boat.jpg"];
const INPUT_FILES = {
  "pages/Khufu.html": createParsoidPage("Khufu", BODY),
  "imageinfo/1.json": createImageResponse(...FILE_NAMES.map((name) => createImagePage(name))),
  "images/Plan.png": await createImageBytes("transparent"),
  "images/Statue.jpg": await createImageBytes(),
  "images/Boat.jpg": await createImageBytes(),
};
const NON_FREE_BOAT = createImageResponse(createImagePage("Boat.jpg", { NonFree: "true" }));

async function importKhufu(testContext, { files, options } = {}) {
  const workspace = createWorkspace(testContext, { ...INPUT_FILES, ...files });
  const reportLines = await workspace.runImport(options);
  return { ...workspace, reportLines, article: workspace.readArticle("khufu") };
}

function getCaptions(article) {
  return article.images.map(({ caption }) => caption);
}

test("the body opens with text, and its figures are indexes into the images", async (t) => {
  const { article } = await importKhufu(t);
  assert.deepEqual(getCaptions(article), ["Statue", "Plan", "Boat", "Our drawing"]);
  assert.equal(
    article.bodyMarkdown,
    "Khufu built at [Giza](giza).\n\n![](1)\n\n## Gallery\n\n![](2)",
  );
});

test("an article credits its source title, revision, authors and licence", async (t) => {
  const { article } = await importKhufu(t);
  assert.deepEqual(
    [article.sourceTitle, article.sourceUrl, article.authors, article.licenceUrl],
    [
      "Khufu",
      "https://en.wikipedia.org/w/index.php?title=Khufu&oldid=100",
      "Wikipedia contributors",
      "https://creativecommons.org/licenses/by-sa/4.0/",
    ],
  );
});

test("a /wiki/ page is credited with the licence that it states", async (t) => {
  const files = { "pages/Khufu.html": createSkinPage("Khufu", BODY) };
  const { article } = await importKhufu(t, { files });
  assert.equal(article.licence, "CC BY-SA 3.0");
});

test("a photograph credits its author, licence and source URL", async (t) => {
  const { article } = await importKhufu(t);
  const [{ author, licence, sourceUrl }] = article.images;
  assert.deepEqual(
    [author, licence, sourceUrl],
    ["Ada", "CC BY-SA 4.0", "https://commons.wikimedia.org/wiki/File:Statue.jpg"],
  );
});

test("a transparent picture gets a white background", async (t) => {
  const { article } = await importKhufu(t);
  const pixels = await sharp(article.images[1].file).raw().toBuffer();
  assert.ok(pixels.every((value) => value > 250));
});

test("a non-free picture is reported and left out with the section that it filled", async (t) => {
  const { article, reportLines } = await importKhufu(t, {
    files: { "imageinfo/2.json": NON_FREE_BOAT },
  });
  assert.deepEqual(reportLines, ["pages/Khufu.html: left out File:Boat.jpg: it is non-free"]);
  assert.doesNotMatch(article.bodyMarkdown, /Gallery/);
});

test("a damaged picture is reported and left out", async (t) => {
  const { article, reportLines } = await importKhufu(t, { files: { "images/Boat.jpg": "<html>" } });
  assert.match(reportLines.join(), /File:Boat\.jpg: cannot convert/);
  assert.deepEqual(getCaptions(article), ["Statue", "Plan", "Our drawing"]);
});

test("photosOnly keeps our text and adds the photographs", async (t) => {
  const { article } = await importKhufu(t, { options: { photosOnly: true } });
  assert.equal(article.bodyMarkdown, "Our text.");
  assert.deepEqual(getCaptions(article), ["Statue", "Plan", "Boat", "Our drawing"]);
});

test("maxPhotoCount limits the photographs of an article", async (t) => {
  const { article } = await importKhufu(t, { options: { maxPhotoCount: 1 } });
  assert.deepEqual(getCaptions(article), ["Statue", "Our drawing"]);
});

test("selectedIds leaves the other articles alone", async (t) => {
  const { article } = await importKhufu(t, { options: { selectedIds: ["giza"] } });
  assert.equal(article.bodyMarkdown, "Our text.");
});

test("a second run changes nothing", async (t) => {
  const { runImport, snapshotFiles } = await importKhufu(t);
  const expected = snapshotFiles();
  await runImport();
  assert.deepEqual(snapshotFiles(), expected);
});

test("a page that became damaged keeps its earlier import", async (t) => {
  const { runImport, snapshotFiles, writeFile, readArticle, article } = await importKhufu(t);
  writeFile("input/pages/Khufu.html", "");
  await runImport();
  assert.deepEqual(readArticle("khufu"), article);
  assert.equal(Object.keys(snapshotFiles()).filter((file) => file.endsWith(".webp")).length, 3);
});

test("a picture that is no longer used is deleted", async (t) => {
  const { runImport, snapshotFiles, writeFile } = await importKhufu(t);
  writeFile("input/imageinfo/2.json", NON_FREE_BOAT);
  await runImport();
  assert.doesNotMatch(Object.keys(snapshotFiles()).join(), /imported.images.boat/);
});

test("a file name with path separators is written inside the output directory", async (t) => {
  const fileName = "../../../Escape.jpg";
  const { runImport, snapshotFiles } = createWorkspace(t, {
    "pages/Khufu.html": createParsoidPage("Khufu", `<p>Text.</p>${createFigure(fileName)}`),
    "imageinfo/1.json": createImageResponse(createImagePage(fileName)),
    [`images/${encodeURIComponent(`_${fileName}`)}`]: await createImageBytes(),
  });
  await runImport();
  const pictureFiles = Object.keys(snapshotFiles()).filter((file) => file.endsWith(".webp"));
  assert.match(pictureFiles.join(), /^content.imported.images.escape-\w+\.webp$/);
});
