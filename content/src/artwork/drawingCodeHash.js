import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const SOURCE_DIRECTORY = path.resolve(import.meta.dirname, "..");

function listSourceFiles(directoryName) {
  return readdirSync(path.join(SOURCE_DIRECTORY, directoryName), { recursive: true })
    .filter((name) => name.endsWith(".js") && !name.endsWith(".test.js"))
    .sort()
    .map((name) => path.join(directoryName, name));
}

/** Changes with the drawing code, and with the declared versions of its fonts, icons and map data. */
export const DRAWING_CODE_HASH = [
  ...["artwork", "geography"].flatMap(listSourceFiles),
  "../package.json",
]
  .reduce(
    (hash, name) => hash.update(readFileSync(path.join(SOURCE_DIRECTORY, name))),
    createHash("sha256"),
  )
  .digest("hex");
