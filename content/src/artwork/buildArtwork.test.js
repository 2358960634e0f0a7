import assert from "node:assert/strict";
import { mkdtemp, readdir, rm, truncate, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import test, { afterEach, beforeEach } from "node:test";
import sharp from "sharp";
import { buildArtwork } from "./buildArtwork.js";

const GIZA = { id: "giza", name: "Giza", lat: 29.9731, lon: 31.1298 };
const CARTOUCHE = { kind: "cartouche", signs: "𓐍-𓅱-𓆑-𓅱", caption: "Khufu's name" };
const PROFILE = { kind: "pyramid-profile", baseMetres: 105, heightMetres: 65, caption: "To scale" };
const CREDIT = { author: "A. Author", licence: "CC0", sourceUrl: "https://example.org/sphinx" };

let testDirectory;
let outputDirectory;

beforeEach(async () => {
  testDirectory = await mkdtemp(path.join(tmpdir(), "seshat-artwork-"));
  outputDirectory = path.join(testDirectory, "images");
});

afterEach(() => rm(testDirectory, { recursive: true }));

function createArticle(id, overrides) {
  const defaults = { categoryIds: ["pharaohs"], eraStartYear: -2589, placeIds: [] };
  return { id, title: id, images: [CARTOUCHE], ...defaults, ...overrides };
}

async function buildArticles(articles, options) {
  const progress = [];
  const onProgress = (...counts) => progress.push(counts);
  const defaults = { places: [GIZA], categories: [], outputDirectory, onProgress };
  return { ...(await buildArtwork({ articles, ...defaults, ...options })), progress };
}

async function createPhotograph(width, height) {
  const file = path.join(testDirectory, "sphinx.jpg");
  await sharp({ create: { width, height, channels: 3, background: "tan" } }).toFile(file);
  return { kind: "photograph", caption: "The Sphinx", file, ...CREDIT };
}

test("orders an article's records as cover, other pictures, locator maps", async () => {
  const article = createArticle("khufu", { images: [CARTOUCHE, PROFILE], placeIds: ["giza"] });
  const { images } = await buildArticles([article]);
  assert.deepEqual(
    images.map(({ position, kind }) => `${position} ${kind}`),
    ["0 cartouche", "1 pyramid-profile", "2 locator"],
  );
});

test("each record states the size of its file", async () => {
  const pictures = [CARTOUCHE, PROFILE, await createPhotograph(3001, 1999)];
  const { images } = await buildArticles([
    createArticle("khufu", { images: pictures, placeIds: ["giza"] }),
  ]);
  for (const image of images) {
    const { width, height } = await sharp(path.join(outputDirectory, image.fileName)).metadata();
    assert.deepEqual([width, height], [image.width, image.height]);
  }
});

test("articles at the same place share one locator file", async () => {
  const articles = ["khufu", "khafre"].map((id) => createArticle(id, { placeIds: ["giza"] }));
  const { images } = await buildArticles(articles);
  const [first, second] = images.filter((image) => image.kind === "locator");
  assert.equal(first.fileName, second.fileName);
});

test("reports progress after each file", async () => {
  const { progress } = await buildArticles([createArticle("khufu", { placeIds: ["giza"] })]);
  assert.deepEqual(progress, [
    [1, 2],
    [2, 2],
  ]);
});

test("changing one article's signs redraws only its picture", async () => {
  await buildArticles([createArticle("khufu"), createArticle("khafre")]);
  const changed = createArticle("khafre", { images: [{ ...CARTOUCHE, signs: "𓇳-𓈍-𓆑" }] });
  const { progress } = await buildArticles([createArticle("khufu"), changed]);
  assert.equal(progress.length, 1);
});

test("changing a caption redraws nothing", async () => {
  await buildArticles([createArticle("khufu")]);
  const changed = createArticle("khufu", { images: [{ ...CARTOUCHE, caption: "His name" }] });
  assert.deepEqual((await buildArticles([changed])).progress, []);
});

test("credits an emblem to its author", async () => {
  const emblem = { kind: "emblem", name: "ankh", caption: "The ankh" };
  const { images } = await buildArticles([createArticle("ankh", { images: [emblem] })]);
  assert.equal(images[0].sourceUrl, "https://game-icons.net/1x1/lorc/ankh.html");
});

test("keeps a photograph's credit", async () => {
  const article = createArticle("sphinx", { images: [await createPhotograph(40, 30)] });
  const [{ author, licence, sourceUrl }] = (await buildArticles([article])).images;
  assert.deepEqual({ author, licence, sourceUrl }, CREDIT);
});

test("scales a large photograph down to 1280 px", async () => {
  const article = createArticle("sphinx", { images: [await createPhotograph(2560, 1600)] });
  const [{ width, height }] = (await buildArticles([article])).images;
  assert.deepEqual([width, height], [1280, 800]);
});

test("names the article whose photograph is not an image", async () => {
  const photograph = await createPhotograph(40, 30);
  await writeFile(photograph.file, "not an image");
  await assert.rejects(
    buildArticles([createArticle("sphinx", { images: [photograph] })]),
    /article "sphinx"/,
  );
});

test("names the path of a truncated photograph", async () => {
  const photograph = await createPhotograph(800, 600);
  await truncate(photograph.file, 1000);
  await assert.rejects(
    buildArticles([createArticle("sphinx", { images: [photograph] })]),
    /sphinx\.jpg/,
  );
});

test("names an unknown place id", async () => {
  await assert.rejects(
    buildArticles([createArticle("khufu", { placeIds: ["gizah"] })]),
    /Unknown place id "gizah"/,
  );
});

test("names a place outside the base map", async () => {
  const places = [{ id: "rome", name: "Rome", lat: 41.9, lon: 12.5 }];
  await assert.rejects(
    buildArticles([createArticle("obelisk", { placeIds: ["rome"] })], { places }),
    /Place "rome"/,
  );
});

test("writes a picture for each category", async () => {
  const categories = [{ id: "religion", emblem: "anubis", pigment: "black" }];
  const { categoryFileNames } = await buildArticles([], { categories });
  assert.deepEqual(await readdir(outputDirectory), [categoryFileNames.religion]);
});
