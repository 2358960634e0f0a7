import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../../..");

export const CONTENT_DIRECTORY = path.join(ROOT_DIRECTORY, "content");
export const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, "frontend/assets");

const CODE_PATHS = ["content/src", "frontend/src/data/search", "package-lock.json"].map((name) =>
  path.join(ROOT_DIRECTORY, name),
);

export function getPackDirectory(assetDirectory) {
  return path.join(assetDirectory, "content");
}

/** Returns `{ fingerprint, databaseFileName, filePaths }` of the last build, or null. */
export function readBuildRecord(assetDirectory = ASSET_DIRECTORY) {
  const recordPath = path.join(getPackDirectory(assetDirectory), "build.json");
  return existsSync(recordPath) ? JSON.parse(readFileSync(recordPath, "utf8")) : null;
}

export function getDatabasePath(assetDirectory = ASSET_DIRECTORY) {
  const { databaseFileName } = readBuildRecord(assetDirectory);
  return path.join(getPackDirectory(assetDirectory), databaseFileName);
}

function* describeFiles(filePath) {
  const stats = statSync(filePath);
  if (stats.isDirectory()) {
    for (const name of readdirSync(filePath).sort())
      yield* describeFiles(path.join(filePath, name));
  } else if (!filePath.endsWith(".test.js")) {
    yield `${filePath} ${stats.size} ${stats.mtimeMs}`;
  }
}

/** Hashes the path, size and modification time of the content and of the code that builds it. */
export function computeFingerprint(contentDirectory) {
  const descriptions = [contentDirectory, ...CODE_PATHS].flatMap((root) => [
    ...describeFiles(root),
  ]);
  return createHash("sha256").update(descriptions.join("\n")).digest("hex");
}

export function isPackCurrent(contentDirectory, assetDirectory) {
  const record = readBuildRecord(assetDirectory);
  return (
    record?.fingerprint === computeFingerprint(contentDirectory) &&
    record.filePaths.every((filePath) => existsSync(path.join(assetDirectory, filePath)))
  );
}
