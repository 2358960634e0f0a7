import { existsSync } from "node:fs";
import { mkdir, readFile, rm } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { writeFileAtomically } from "../artwork/imageFiles.js";
import { createSafeName, listFileNames } from "./files.js";
import { readImageCredits } from "./readImageCredits.js";
import { decodeTitle } from "./titles.js";

const MAX_SIZE = { width: 960, height: 1280, fit: "inside", withoutEnlargement: true };
const GENERATED_NAME_PATTERN = /(^|-)[0-9a-f]{12}\.webp$/;

function getLabel(fileName) {
  return fileName.replace(/\.\w+$/, "");
}

/** The name under which the download list saves a Commons file, without an extension. */
export function getDownloadStem(fileName) {
  return createSafeName(getLabel(fileName), fileName);
}

/** Diagrams with a transparent background are drawn for a white page. */
function encodePhotograph(input) {
  return sharp(input, { failOn: "error" })
    .autoOrient()
    .resize(MAX_SIZE)
    .flatten({ background: "white" })
    .webp({ quality: 85 })
    .toBuffer();
}

/**
 * Converts the pictures in `images/` on demand. `missingCreditNames` and `missingImageUrls` collect
 * what has still to be downloaded.
 */
export function createPhotographStore({ inputDirectory, outputDirectory, report }) {
  const credits = readImageCredits(inputDirectory, report);
  const missingCreditNames = new Set();
  const missingImageUrls = new Map();

  // A page's file names are only ever keys into the directory listing, never parts of a path.
  const inputNames = listFileNames(path.join(inputDirectory, "images"));
  const inputNamesByStem = new Map(inputNames.map((name) => [getLabel(name), name]));
  const inputNamesByTitle = new Map(inputNames.map((name) => [decodeTitle(name), name]));

  /** The output name has a hash of the input, so an existing output is never out of date. */
  async function convertImage(fileName, inputName) {
    const input = await readFile(path.join(inputDirectory, "images", inputName));
    const file = `images/${createSafeName(getLabel(fileName), input)}.webp`;
    const outputPath = path.join(outputDirectory, file);
    if (!existsSync(outputPath)) {
      const output = await encodePhotograph(input);
      await mkdir(path.dirname(outputPath), { recursive: true });
      await writeFileAtomically(outputPath, output);
    }
    return file;
  }

  /** Returns `{ photograph }`, or a `problem` with `isPending` if a download can resolve it. */
  async function importPhotograph({ fileName, caption }) {
    if (!credits.has(fileName)) {
      missingCreditNames.add(fileName);
      return { problem: "imageinfo/ has no credit for it", isPending: true };
    }
    const { rejectionReason, downloadUrl, ...credit } = credits.get(fileName);
    if (rejectionReason) return { problem: rejectionReason, isPending: false };

    const inputName =
      inputNamesByStem.get(getDownloadStem(fileName)) ?? inputNamesByTitle.get(fileName);
    let problem = "images/ does not have it";
    if (inputName) {
      try {
        const file = await convertImage(fileName, inputName);
        return { photograph: { kind: "photograph", file, caption, ...credit } };
      } catch (error) {
        problem = `cannot convert images/${inputName}: ${error.message.split("\n")[0]}`;
      }
    }
    missingImageUrls.set(fileName, downloadUrl);
    return { problem, isPending: true };
  }

  return { importPhotograph, missingCreditNames, missingImageUrls };
}

/** Deletes the converted pictures that no imported article names, from this run or an earlier one. */
export async function deleteUnusedPhotographs(outputDirectory) {
  const usedNames = new Set();
  for (const name of listFileNames(outputDirectory).filter((it) => it.endsWith(".md"))) {
    const text = await readFile(path.join(outputDirectory, name), "utf8");
    for (const [, imageName] of text.matchAll(/images\/([\w-]+\.webp)/g)) usedNames.add(imageName);
  }
  const imageDirectory = path.join(outputDirectory, "images");
  for (const name of listFileNames(imageDirectory)) {
    if (GENERATED_NAME_PATTERN.test(name) && !usedNames.has(name)) {
      await rm(path.join(imageDirectory, name));
    }
  }
}
