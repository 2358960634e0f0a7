import { statSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { CONTENT_DIRECTORY } from "../pack/packFiles.js";

export const USAGE = `Usage: npm run content:import -- DIRECTORY [options]

Reads pages/, imageinfo/ and images/ in DIRECTORY. See docs/import.md.

  --photos-only     Keep our text and add the photographs
  --only ID,ID      Import only these articles
  --max-photos N    Import at most N photographs an article
  --base-url URL    Site in the download list (default: https://en.wikipedia.org)
  --content DIR     Content directory (default: content)
  --output DIR      Output directory (default: imported in the content directory)`;

const OPTIONS = {
  "photos-only": { type: "boolean", default: false },
  only: { type: "string" },
  "max-photos": { type: "string" },
  "base-url": { type: "string", default: "https://en.wikipedia.org" },
  content: { type: "string", default: CONTENT_DIRECTORY },
  output: { type: "string" },
  help: { type: "boolean", default: false },
};

function resolveExistingDirectory(workingDirectory, directory) {
  const absolutePath = path.resolve(workingDirectory, directory);
  if (!statSync(absolutePath, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`${absolutePath} is not a directory`);
  }
  return absolutePath;
}

/** Parses the command line, or throws. Paths are relative to `workingDirectory`. */
export function parseOptions(args, workingDirectory) {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const { "base-url": baseUrl, "max-photos": maxPhotos } = values;
  if (values.help) return { showsHelp: true };
  if (positionals.length !== 1) throw new Error(`Expected one DIRECTORY.\n\n${USAGE}`);
  if (!/^https?:\/\//.test(baseUrl) || !URL.canParse(baseUrl)) {
    throw new Error(`--base-url must be an http or https URL, but is "${baseUrl}"`);
  }
  if (maxPhotos !== undefined && !/^\d+$/.test(maxPhotos)) {
    throw new Error(`--max-photos must be a non-negative integer, but is "${maxPhotos}"`);
  }

  const contentDirectory = resolveExistingDirectory(workingDirectory, values.content);
  return {
    contentDirectory,
    inputDirectory: resolveExistingDirectory(workingDirectory, positionals[0]),
    outputDirectory: values.output
      ? path.resolve(workingDirectory, values.output)
      : path.join(contentDirectory, "imported"),
    photosOnly: values["photos-only"],
    selectedIds: values.only?.split(",").map((id) => id.trim()),
    maxPhotoCount: Number(maxPhotos ?? Infinity),
    baseUrl: new URL(baseUrl).href.replace(/\/+$/, ""),
  };
}
