import { createHash, randomUUID } from "node:crypto";
import { readFile, rename, writeFile } from "node:fs/promises";
import sharp from "sharp";
import { DRAWING_CODE_HASH } from "./drawingCodeHash.js";

// An image file is { fileName, width, height, createInput, webpOptions }, where `createInput` gives
// the bytes of an SVG document or of a photograph. A photograph also has a `sourcePath`.

const MAX_PHOTOGRAPH_SIZE = 1280;
const PHOTOGRAPH_WEBP_OPTIONS = { quality: 75, effort: 4 };
const DRAWING_WEBP_OPTIONS = { quality: 58, effort: 2 };

/** The name is a hash of everything that decides the pixels, so an existing file is never out of date. */
function createImageFile(contentKey, { width, height }, webpOptions) {
  const hash = createHash("sha256")
    .update(JSON.stringify([width, height, webpOptions, sharp.versions.sharp]))
    .update(contentKey)
    .digest("hex");
  return { fileName: `${hash.slice(0, 20)}.webp`, width, height, webpOptions };
}

/** `drawSvg` runs only if the file is missing. `parameters` must hold everything that it draws from. */
export function createDrawingFile(parameters, drawSvg, size) {
  const contentKey = JSON.stringify([DRAWING_CODE_HASH, parameters]);
  return {
    ...createImageFile(contentKey, size, DRAWING_WEBP_OPTIONS),
    createInput: () => Buffer.from(drawSvg()),
  };
}

export async function createPhotographFile(filePath) {
  const input = await readFile(filePath);
  const { width, height } = (await sharp(input).metadata()).autoOrient;
  const scale = Math.min(1, MAX_PHOTOGRAPH_SIZE / Math.max(width, height));
  const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  return {
    ...createImageFile(input, size, PHOTOGRAPH_WEBP_OPTIONS),
    createInput: () => input,
    sourcePath: filePath,
  };
}

export async function encodeImageFile({
  fileName,
  createInput,
  width,
  height,
  webpOptions,
  sourcePath,
}) {
  try {
    return await sharp(createInput())
      .autoOrient()
      .resize(width, height)
      .flatten()
      .webp(webpOptions)
      .toBuffer();
  } catch (error) {
    throw new Error(`Cannot encode ${sourcePath ?? fileName}: ${error.message}`, { cause: error });
  }
}

/** Writes through a temporary file, so an interrupted build leaves no partial file at `filePath`. */
export async function writeFileAtomically(filePath, data) {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await writeFile(temporaryPath, data);
  await rename(temporaryPath, filePath);
}
