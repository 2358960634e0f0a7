import { mkdir, readdir } from "node:fs/promises";
import { availableParallelism } from "node:os";
import path from "node:path";
import pMap from "p-map";
import { assignPigments } from "./assignPigments.js";
import { drawCategoryEmblem } from "./figures/drawFigure.js";
import { createDrawingFile, encodeImageFile, writeFileAtomically } from "./imageFiles.js";
import { prepareLocators, preparePicture } from "./preparePicture.js";

const CATEGORY_SIZE = { width: 384, height: 384 };

function getLocator(locators, placeId) {
  if (!locators.has(placeId)) throw new Error(`Unknown place id "${placeId}"`);
  return locators.get(placeId);
}

async function prepareArticlePictures(article, coverPigment, locators) {
  const [cover, ...otherPictures] = article.images;
  const entries = [{ ...cover, pigment: coverPigment }, ...otherPictures];
  try {
    return [
      ...(await pMap(entries, (entry, index) => preparePicture(entry, `${article.id}:${index}`))),
      ...article.placeIds.map((placeId) => getLocator(locators, placeId)),
    ];
  } catch (error) {
    throw new Error(`Cannot prepare a picture of article "${article.id}": ${error.message}`, {
      cause: error,
    });
  }
}

function createImageRecord(articleId, position, { kind, caption, file, color, credit }) {
  const { fileName, width, height } = file;
  const id = `${articleId}-${position}`;
  return { id, articleId, position, kind, fileName, width, height, caption, ...credit, color };
}

async function writeMissingFiles(files, outputDirectory, onProgress) {
  await mkdir(outputDirectory, { recursive: true });
  const existingNames = new Set(await readdir(outputDirectory));
  const uniqueFiles = new Map(files.map((file) => [file.fileName, file]));
  const missingFiles = [...uniqueFiles.values()].filter((it) => !existingNames.has(it.fileName));
  let doneCount = 0;
  await pMap(
    missingFiles,
    async (file) => {
      const data = await encodeImageFile(file);
      await writeFileAtomically(path.join(outputDirectory, file.fileName), data);
      doneCount += 1;
      onProgress?.(doneCount, missingFiles.length);
    },
    { concurrency: availableParallelism() + 1 },
  );
}

/**
 * Writes the WebP files that `outputDirectory` lacks and calls `onProgress(doneCount, totalCount)`
 * after each. Returns the image records of every article (the cover, its other pictures, then a
 * locator map for each of its places) and an object that maps category ids to file names.
 */
export async function buildArtwork({ articles, places, categories, outputDirectory, onProgress }) {
  const coverPigments = assignPigments(articles);
  const locators = prepareLocators(places, new Set(articles.flatMap(({ placeIds }) => placeIds)));
  const files = [];

  const images = [];
  for (const article of articles) {
    const pictures = await prepareArticlePictures(article, coverPigments.get(article.id), locators);
    files.push(...pictures.map((picture) => picture.file));
    images.push(...pictures.map((picture, index) => createImageRecord(article.id, index, picture)));
  }

  const categoryFileNames = {};
  for (const category of categories) {
    const file = createDrawingFile(category, () => drawCategoryEmblem(category), CATEGORY_SIZE);
    files.push(file);
    categoryFileNames[category.id] = file.fileName;
  }

  await writeMissingFiles(files, outputDirectory, onProgress);
  return { images, categoryFileNames };
}
