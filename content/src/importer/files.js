import { createHash } from "node:crypto";
import { existsSync, readdirSync } from "node:fs";
import { mkdir, readFile } from "node:fs/promises";
import path from "node:path";
import { writeFileAtomically } from "../artwork/imageFiles.js";

/** Lists the names in `directory`, without hidden ones. A missing directory is empty. */
export function listFileNames(directory) {
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((name) => !name.startsWith("."))
    .sort();
}

/**
 * Returns a file name, without an extension, of only `a-z`, digits and hyphens: no `label` can form
 * a path. The hash of `identity` makes it unique.
 */
export function createSafeName(label, identity) {
  const words = label.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  const hash = createHash("sha256").update(identity).digest("hex").slice(0, 12);
  return [...words.slice(0, 6).map((word) => word.slice(0, 16)), hash].join("-");
}

export async function writeFileIfChanged(filePath, text) {
  if (existsSync(filePath) && (await readFile(filePath, "utf8")) === text) return;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFileAtomically(filePath, text);
}
