import { analyzeMarkdown } from "../library/analyzeMarkdown.js";
import { createSummary } from "./createSummary.js";
import { convertFormulas, convertScripts } from "./html/convertFormulas.js";
import { convertHieroglyphs } from "./html/convertHieroglyphs.js";
import { extractFigures } from "./html/extractFigures.js";
import { extractInfoboxNames } from "./html/extractInfoboxNames.js";
import { removeNonContent } from "./html/removeNonContent.js";
import { simplifyTables } from "./html/simplifyTables.js";
import { convertQuotationBoxes, resolveLinks, simplifyText } from "./html/simplifyText.js";
import { renderMarkdown, tidyText } from "./renderMarkdown.js";
import { isParagraph, removeAppendices, splitSections } from "./sections.js";

const NAMES_HEADING = "In hieroglyphs";
const FIGURE_PATTERN = /^!\[\]\((\d+)\)$/;

function convertToMarkdown($, element, resolveLink) {
  resolveLinks($, element, resolveLink);
  simplifyText($, element);
  return renderMarkdown(element.html());
}

/** Floated boxes and pictures precede the opening paragraph in the HTML, but not on the screen. */
function moveOpeningParagraphFirst(lead) {
  const openingParagraph =
    lead.blocks.find((block) => isParagraph(block) && /[.!?:]\W*$/.test(block)) ??
    lead.blocks.find(isParagraph);
  if (!openingParagraph) throw new Error("it has no opening paragraph");
  const otherBlocks = lead.blocks.toSpliced(lead.blocks.indexOf(openingParagraph), 1);
  return { ...lead, blocks: [openingParagraph, ...otherBlocks] };
}

/**
 * Converts the result of `readPage`, changing its document. Returns the `summary` and the
 * `sections`, whose blocks are Markdown strings and figures as `{ fileName, caption }`.
 */
export function convertPage({ $, content, title }, resolveLink) {
  convertFormulas($, content);
  convertHieroglyphs($, content);
  removeNonContent($, content);
  convertScripts($, content);
  const figures = extractFigures($, content, title);
  const namesList = extractInfoboxNames($, content);
  convertQuotationBoxes($, content);
  simplifyTables($, content);

  const [lead, ...otherSections] = splitSections(convertToMarkdown($, content, resolveLink));
  const sections = [moveOpeningParagraphFirst(lead), ...removeAppendices(otherSections)];
  if (namesList) {
    const list = convertToMarkdown($, $("<div>").append(namesList), resolveLink);
    sections.push({ level: 2, title: NAMES_HEADING, blocks: [list] });
  }

  function replaceFigure(block) {
    const figure = figures[FIGURE_PATTERN.exec(block)?.[1]];
    return figure ? { ...figure, caption: tidyText(figure.caption) } : block;
  }

  return {
    summary: createSummary(analyzeMarkdown(sections[0].blocks[0]).text),
    sections: sections.map((section) => ({
      ...section,
      blocks: section.blocks.map(replaceFigure),
    })),
  };
}
