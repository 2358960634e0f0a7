import YAML from "yaml";
import { joinSections, removeEmptySections } from "./sections.js";

const ADAPTATION_NOTE =
  "Adapted from Wikipedia: references, information boxes and some pictures were removed, and the " +
  "links, tables and hieroglyphs were reformatted.";

function isFigure(block) {
  return typeof block !== "string";
}

/** Lists each file once, in page order, but with the first JPEG first: the others are diagrams. */
export function listFigures(sections) {
  const figures = sections
    .flatMap(({ blocks }) => blocks.filter(isFigure))
    .filter(
      (figure, index, all) => all.findIndex((it) => it.fileName === figure.fileName) === index,
    );
  const cover = figures.find(({ fileName }) => /\.jpe?g$/i.test(fileName));
  return cover ? [cover, ...figures.filter((figure) => figure !== cover)] : figures;
}

function formatBody(sections, figures) {
  const formattedSections = sections.map((section) => {
    const blocks = section.blocks.flatMap((block) => {
      if (!isFigure(block)) return [block];
      const index = figures.indexOf(block);
      // The reader shows the cover directly above the lead.
      const isCoverInLead = index === 0 && section.level === 1;
      return index === -1 || isCoverInLead ? [] : [`![](${index})`];
    });
    return { ...section, blocks };
  });
  return joinSections(removeEmptySections(formattedSections));
}

function formatFrontMatter(fields) {
  return `---\n${YAML.stringify(fields, { lineWidth: 0 })}---\n`;
}

/** `photographs` maps each usable figure to its `images` entry, in the order of `listFigures`. */
export function formatPhotographsOnly(photographs) {
  return formatFrontMatter({ images: [...photographs.values()] });
}

export function formatArticle({ page, summary, sections, photographs }) {
  const { title, revision, licenceVersion } = page;
  const query = new URLSearchParams({ title: title.replaceAll(" ", "_"), oldid: revision });
  const frontMatter = formatFrontMatter({
    summary,
    sourceTitle: title,
    sourceRevision: revision,
    sourceUrl: `https://en.wikipedia.org/w/index.php?${query}`,
    authors: "Wikipedia contributors",
    licence: `CC BY-SA ${licenceVersion}`,
    licenceUrl: `https://creativecommons.org/licenses/by-sa/${licenceVersion}/`,
    adaptationNote: ADAPTATION_NOTE,
    images: [...photographs.values()],
  });
  return `${frontMatter}\n${formatBody(sections, [...photographs.keys()])}\n`;
}
