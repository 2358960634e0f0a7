import { rm } from "node:fs/promises";
import path from "node:path";
import { convertPage } from "./convertPage.js";
import { createLinkResolver } from "./createLinkResolver.js";
import { createPhotographStore, deleteUnusedPhotographs } from "./createPhotographStore.js";
import {
  DOWNLOAD_LIST_NAME,
  listCreditDownloads,
  listImageDownloads,
  listPageDownloads,
  writeDownloadList,
} from "./downloadList.js";
import { writeFileIfChanged } from "./files.js";
import { formatArticle, formatPhotographsOnly, listFigures } from "./formatArticle.js";
import { matchPages } from "./matchPages.js";
import { readPage } from "./readPage.js";

/** A pending picture counts towards the limit, so that no more than the limit are downloaded. */
async function importPhotographs(figures, file, { photographStore, maxPhotoCount, report }) {
  const photographs = new Map();
  let pendingCount = 0;
  for (const figure of figures) {
    if (photographs.size + pendingCount >= maxPhotoCount) break;
    const { photograph, problem, isPending } = await photographStore.importPhotograph(figure);
    if (photograph) photographs.set(figure, photograph);
    else report(file, `left out File:${figure.fileName}: ${problem}`);
    if (isPending) pendingCount += 1;
  }
  return photographs;
}

/** Returns `{ page, summary, sections }`, or null after reporting the failure. */
function convertMatch({ article, file }, { inputDirectory, resolveLink, report }) {
  try {
    const page = readPage(path.join(inputDirectory, file));
    const resolveOtherArticle = (link) => {
      const id = resolveLink(link);
      return id === article.id ? null : id;
    };
    return { page, ...convertPage(page, resolveOtherArticle) };
  } catch (error) {
    report(file, `damaged page: ${error.message}`);
    return null;
  }
}

/** Returns the number of photographs in the written file, or null if there is no such file. */
async function importMatch(match, context) {
  const conversion = convertMatch(match, context);
  if (!conversion) return null;
  const photographs = await importPhotographs(
    listFigures(conversion.sections),
    match.file,
    context,
  );

  const outputPath = path.join(context.outputDirectory, `${match.article.id}.md`);
  if (context.photosOnly && photographs.size === 0) {
    await rm(outputPath, { force: true });
    return null;
  }
  const text = context.photosOnly
    ? formatPhotographsOnly(photographs)
    : formatArticle({ ...conversion, photographs });
  await writeFileIfChanged(outputPath, text);
  return photographs.size;
}

function reportBroaderPages(matches, report) {
  for (const { article, file, title } of matches) {
    if (article.wikipediaIsBroader) {
      report(file, `broader page "${title}": skipped unless --only names ${article.id}`);
    }
  }
}

/**
 * Imports the pages in `inputDirectory` and lists what is still missing. `selectedIds` limits both
 * to some of `articles`; the default is every article without `wikipediaIsBroader`. Calls
 * `report(name, message)` for everything that it skips.
 */
export async function importDirectory(options) {
  const { articles, selectedIds, inputDirectory, outputDirectory, baseUrl, report } = options;
  const isSelected = ({ id, wikipediaIsBroader }) =>
    selectedIds ? selectedIds.includes(id) : !wikipediaIsBroader;
  const { matches, missingArticles } = matchPages(inputDirectory, articles, report);
  if (!selectedIds) reportBroaderPages(matches, report);
  const photographStore = createPhotographStore({ inputDirectory, outputDirectory, report });
  const context = {
    ...options,
    photographStore,
    resolveLink: createLinkResolver(articles, matches),
  };

  const photographCounts = [];
  for (const match of matches.filter(({ article }) => isSelected(article))) {
    const photographCount = await importMatch(match, context);
    if (photographCount !== null) photographCounts.push(photographCount);
  }
  await deleteUnusedPhotographs(outputDirectory);

  const { missingCreditNames, missingImageUrls } = photographStore;
  const pageDownloads = listPageDownloads(missingArticles.filter(isSelected), baseUrl);
  const creditDownloads = listCreditDownloads(missingCreditNames, baseUrl);
  const imageDownloads = listImageDownloads(missingImageUrls, baseUrl, report);
  try {
    await writeDownloadList(inputDirectory, [
      ...pageDownloads,
      ...creditDownloads,
      ...imageDownloads,
    ]);
  } catch (error) {
    report(DOWNLOAD_LIST_NAME, `not written: ${error.message}`);
  }

  return {
    articleCount: photographCounts.length,
    photographCount: photographCounts.reduce((sum, count) => sum + count, 0),
    missingPageCount: pageDownloads.length,
    missingCreditCount: missingCreditNames.size,
    missingImageCount: imageDownloads.length,
  };
}
