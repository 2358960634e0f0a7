import { ContentError } from "./library/ContentError.js";
import { ASSET_DIRECTORY, CONTENT_DIRECTORY, isPackCurrent } from "./pack/packFiles.js";

const PROGRESS_INTERVAL = 200;

function printProgress(doneCount, totalCount) {
  if (doneCount % PROGRESS_INTERVAL === 0 || doneCount === totalCount) {
    console.log(`Pictures: ${doneCount} of ${totalCount}`);
  }
}

async function runBuild() {
  if (isPackCurrent(CONTENT_DIRECTORY, ASSET_DIRECTORY)) {
    console.log("The content pack is up to date.");
    return;
  }
  console.log("Building the content pack.");
  // Imported here because loading the fonts, icons and map data takes longer than the check above.
  const { buildPack } = await import("./pack/buildPack.js");
  const { articleCount, imageCount } = await buildPack({
    contentDirectory: CONTENT_DIRECTORY,
    assetDirectory: ASSET_DIRECTORY,
    onProgress: printProgress,
  });
  console.log(`Built ${articleCount} articles and ${imageCount} pictures.`);
}

try {
  await runBuild();
} catch (error) {
  if (!(error instanceof ContentError)) throw error;
  console.error(`${error.message}\nThe content is invalid. The previous pack is unchanged.`);
  process.exitCode = 1;
}
