import { getArticleBody, listImages } from "../../data/articles.js";
import { parseBlocks } from "./markdown/parseBlocks.js";

/** Puts one picture before each heading after the first, and the rest at the end. */
function insertFigures(blocks, imageIndexes) {
  const figures = imageIndexes.map((imageIndex) => ({ text: "", imageIndex }));
  const firstHeading = blocks.find(({ headingLevel }) => headingLevel === 2);
  const blocksWithFigures = blocks.flatMap((block) =>
    block.headingLevel === 2 && block !== firstHeading ? [...figures.splice(0, 1), block] : [block],
  );
  return [...blocksWithFigures, ...figures];
}

/** Everything that the reader shows of a readable article, with the body as a list of blocks. */
export function loadArticleContent(database, articleId) {
  const { bodyMarkdown, facts } = getArticleBody(database, articleId);
  const images = listImages(database, articleId);
  const textBlocks = parseBlocks(bodyMarkdown).filter(({ imageIndex }) => imageIndex !== 0);

  const positionedIndexes = new Set([0, ...textBlocks.map(({ imageIndex }) => imageIndex)]);
  const otherIndexes = images
    .filter(({ kind, position }) => kind !== "locator" && !positionedIndexes.has(position))
    .map(({ position }) => position);
  const blocks = insertFigures(textBlocks, otherIndexes).map((block) => ({
    ...block,
    image: images[block.imageIndex],
  }));

  if (facts.length > 0) {
    const rows = facts.map(([label, value]) => ({ label, node: parseBlocks(value)[0].node }));
    blocks.splice(1, 0, { text: "", facts: rows });
  }
  return { blocks, cover: images[0], locators: images.filter(({ kind }) => kind === "locator") };
}
