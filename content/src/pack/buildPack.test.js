import assert from "node:assert/strict";
import { readdirSync, rmSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { openNodeDatabase } from "../../../dev/openNodeDatabase.js";
import {
  createContentDirectory,
  formatArticle,
  writeFiles,
} from "../../test/createContentDirectory.js";
import { buildPack } from "./buildPack.js";
import { getDatabasePath, isPackCurrent, readBuildRecord } from "./packFiles.js";

const NEW_ARTICLE = {
  "articles/pharaohs/djer.md": formatArticle("Djer", {
    images: [{ kind: "signs", signs: "𓋹", caption: "An ankh" }],
  }),
};

async function buildSmallPack(t) {
  const directories = createContentDirectory(t);
  await buildPack(directories);
  return directories;
}

function queryPack({ assetDirectory }, sql) {
  const database = openNodeDatabase(getDatabasePath(assetDirectory));
  const rows = database.all(sql, []);
  database.close();
  return rows;
}

test("the pack links an article to its period, place, event and credits", async (t) => {
  const rows = queryPack(
    await buildSmallPack(t),
    `SELECT slug, periodName, placeId, label, authors FROM articles
     JOIN article_places ON article_places.articleId = articles.id
     JOIN events USING (articleId) JOIN article_credits USING (articleId)`,
  );

  assert.deepEqual(rows, [
    {
      slug: "khufu",
      periodName: "Old Kingdom",
      placeId: "giza",
      label: "Khufu becomes king",
      authors: "Written by an AI model",
    },
  ]);
});

test("a link connects two articles in both directions", async (t) => {
  const rows = queryPack(await buildSmallPack(t), "SELECT neighbourNumber FROM connections");

  assert.deepEqual(rows, [{ neighbourNumber: 2 }, { neighbourNumber: 1 }]);
});

test("a pack is current until the content changes", async (t) => {
  const { contentDirectory, assetDirectory } = await buildSmallPack(t);
  assert.ok(isPackCurrent(contentDirectory, assetDirectory));

  writeFiles(contentDirectory, NEW_ARTICLE);

  assert.ok(!isPackCurrent(contentDirectory, assetDirectory));
});

test("a pack that has lost a file is not current", async (t) => {
  const { contentDirectory, assetDirectory } = await buildSmallPack(t);

  rmSync(path.join(assetDirectory, "identity/icon.png"));

  assert.ok(!isPackCurrent(contentDirectory, assetDirectory));
});

test("invalid content leaves the last good pack in place", async (t) => {
  const directories = await buildSmallPack(t);
  const record = readBuildRecord(directories.assetDirectory);
  writeFiles(directories.contentDirectory, { "articles/pharaohs/khufu.md": "No front matter" });

  await assert.rejects(buildPack(directories), { name: "ContentError" });

  assert.deepEqual(readBuildRecord(directories.assetDirectory), record);
  assert.equal(queryPack(directories, "SELECT id FROM articles").length, 2);
});

test("a changed pack replaces the database under a new name", async (t) => {
  const directories = await buildSmallPack(t);
  const { databaseFileName: firstName } = readBuildRecord(directories.assetDirectory);
  writeFiles(directories.contentDirectory, NEW_ARTICLE);

  await buildPack(directories);

  const fileNames = readdirSync(path.join(directories.assetDirectory, "content"));
  const databaseNames = fileNames.filter((name) => name.endsWith(".db"));
  assert.equal(databaseNames.length, 1);
  assert.notEqual(databaseNames[0], firstName);
});
