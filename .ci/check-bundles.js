// Fails if a production bundle that "npm run export" wrote holds a stand-in or is too large.
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const EXPORT_DIRECTORY = path.resolve(import.meta.dirname, "../frontend/dist");
const MAX_BUNDLE_BYTE_COUNT = 7_000_000;
const ENTRY_PATTERN = /^\/frontend\/index\.js$/;
const STAND_IN_PATTERN = /^\/(dev|frontend\/test)\//;

const readJson = (fileName) =>
  JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, fileName), "utf8"));

function* findProblems(bundleFileName, byteCount) {
  const { sources } = readJson(`${bundleFileName}.map`);
  // Proves that the paths have the form that STAND_IN_PATTERN expects.
  if (!sources.some((source) => ENTRY_PATTERN.test(source))) yield "lacks frontend/index.js";
  for (const source of sources.filter((name) => STAND_IN_PATTERN.test(name)))
    yield `holds ${source}`;
  if (byteCount > MAX_BUNDLE_BYTE_COUNT) yield `exceeds ${MAX_BUNDLE_BYTE_COUNT} bytes`;
}

const { fileMetadata } = readJson("metadata.json");
for (const platform of ["ios", "android"]) {
  const { bundle } = fileMetadata[platform];
  const byteCount = statSync(path.join(EXPORT_DIRECTORY, bundle)).size;
  const problems = [...findProblems(bundle, byteCount)];
  console.log(`${platform} bundle, ${byteCount} bytes: ${problems.join("; ") || "no stand-in"}`);
  if (problems.length > 0) process.exitCode = 1;
}
