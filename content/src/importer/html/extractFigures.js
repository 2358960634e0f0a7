import { decodeTitle, parseFileName, parseTitleFromUrl } from "../titles.js";
import { getLineText } from "./nodes.js";

/** The wrappers of one picture, innermost first: a gallery item also holds a `.thumb`. */
const FRAME_SELECTORS = [".tsingle", ".gallerybox", "figure", ".thumb", ".infobox td"];
const CAPTION_SELECTOR = "figcaption, .thumbcaption, .gallerytext, .infobox-caption";
const GROUP_CAPTION_SELECTOR = ".gallerycaption, .thumbcaption:not(.tsingle *)";
const FIGURE_MARKUP_SELECTOR = "figure, .thumb, .gallery, .gallerybox, img, audio, video";
/** A figure must be a paragraph of its own, so it is moved out of these. */
const ENCLOSING_SELECTOR = `${FIGURE_MARKUP_SELECTOR}, table, .infobox, .quotebox, ul, ol, blockquote,
  p, dt, b, i, a, h2, h3, h4, h5, h6`;

const AUDIO_VIDEO_PATTERN = /\.(og[agv]|webm|mp[34g]|mpeg|wav|flac|midi?|opus)$/i;
const UPLOAD_URL_PATTERN = /\/wikipedia\/[^/]+\/(?:thumb\/)?\w\/\w\w\/([^/?#]+)/;
const MAX_ICON_SIZE = 60;

function getFileName(image) {
  const uploadName = UPLOAD_URL_PATTERN.exec(image.attr("src") ?? image.attr("data-src"))?.[1];
  return (
    parseFileName(parseTitleFromUrl(image.attr("resource"))) ??
    parseFileName(parseTitleFromUrl(image.closest("a").attr("href"))) ??
    (uploadName ? parseFileName(`File:${decodeTitle(uploadName)}`) : null)
  );
}

function isIcon({ attribs }) {
  return Math.max(attribs.width, attribs.height) <= MAX_ICON_SIZE;
}

/** Labels and map pins that are positioned over a picture are not part of its file. */
function hasOverlay(frame) {
  return frame
    .find("[style]")
    .is((_, element) => /position\s*:\s*absolute/.test(element.attribs.style));
}

function getCaption($, image, frame) {
  const isSinglePictureCell = frame.is("td") && frame.find("img").length === 1;
  const captionElements = [
    frame.find(CAPTION_SELECTOR),
    image.closest(".tmulti, .gallery").find(GROUP_CAPTION_SELECTOR),
    isSinglePictureCell ? frame : $([]),
  ];
  const captions = captionElements.map((elements) => getLineText($, elements.first()));
  // Without a description, older pages repeat the file name as the alternative text.
  const alternativeText = image.attr("alt")?.replace(/^.*\.\w{3,4}$/, "");
  return [...captions, alternativeText?.trim()].find(Boolean);
}

function readFigure($, image, pageTitle) {
  const frame = FRAME_SELECTORS.map((it) => image.closest(it)).find((it) => it.length > 0);
  const fileName = getFileName(image);
  if (!frame || !fileName || AUDIO_VIDEO_PATTERN.test(fileName) || hasOverlay(frame)) return null;

  // An infobox's main picture shows the article's subject, and often has no caption.
  const isMainPicture = image.closest(".infobox").find("img").first().is(image);
  const caption = getCaption($, image, frame) ?? (isMainPicture ? pageTitle : null);
  return caption && { image, fileName, caption };
}

/**
 * Returns `{ fileName, caption }` for each captioned picture, and leaves an `<img data-index>`
 * paragraph at its position. Removes every other picture and media player.
 */
export function extractFigures($, content, pageTitle) {
  const figures = content
    .find("img, .lazy-image-placeholder")
    .not(`:is(${CAPTION_SELECTOR}) *`)
    .toArray()
    .filter((image) => !isIcon(image))
    .map((image) => readFigure($, $(image), pageTitle))
    .filter(Boolean);
  // A frame can also hold hieroglyphs instead of a picture.
  const figureMarkup = content
    .find(FIGURE_MARKUP_SELECTOR)
    .not(":has(.hieroglyphs):not(:has(img))");

  // In reverse, because each paragraph is inserted directly after its anchor.
  for (const [index, { image }] of [...figures.entries()].reverse()) {
    const anchor = image.parentsUntil(content).filter(ENCLOSING_SELECTOR).last();
    anchor.after(`<p><img data-index="${index}"></p>`);
  }
  figureMarkup.remove();
  return figures.map(({ fileName, caption }) => ({ fileName, caption }));
}
