const HEADING_PATTERN = /^(#{2,6}) +(.*)$/;
const MAX_HEADING_LEVEL = 3;

// prettier-ignore
const APPENDIX_TITLES = new Set([
  "see also", "external link", "further reading", "reading", "reference", "citation", "note",
  "footnote", "endnote", "works cited",
]);
/** These also name real sections, such as one on Egyptian literature or on a reign's sources. */
const AMBIGUOUS_TITLES = new Set(["source", "bibliography", "literature"]);
const QUALIFIER_PATTERN =
  /^(additional|cited|explanatory|general|informational|other|primary|secondary|selected|suggested) /;

/** Splits Markdown into `{ level, title, blocks }`. The first section is the lead, at level 1. */
export function splitSections(markdown) {
  const sections = [{ level: 1, title: "", blocks: [] }];
  for (const block of markdown.split("\n\n").filter((text) => text.trim())) {
    const heading = HEADING_PATTERN.exec(block);
    if (heading) sections.push({ level: heading[1].length, title: heading[2].trim(), blocks: [] });
    else sections.at(-1).blocks.push(block);
  }
  return sections;
}

/** The reader has two heading levels, so a deeper heading becomes a bold line. */
export function joinSections(sections) {
  return sections
    .flatMap(({ level, title, blocks }) => {
      if (!title) return blocks;
      const heading = level > MAX_HEADING_LEVEL ? `**${title}**` : `${"#".repeat(level)} ${title}`;
      return [heading, ...blocks];
    })
    .join("\n\n");
}

/** Returns the section at `index` with its subsections. The lead has none. */
function getSubtree(sections, index) {
  const { level } = sections[index];
  const end = sections.findIndex(
    (it, other) => other > index && (level === 1 || it.level <= level),
  );
  return sections.slice(index, end === -1 ? undefined : end);
}

function isListBlock(block) {
  return /^(\s|- |\d+\. |\*\*[^*]+\*\*$)/.test(block);
}

/** Whether `block` is a paragraph of text, and not a list, table, quotation, label or figure. */
export function isParagraph(block) {
  return !isListBlock(block) && !/^(\||>|!\[)/.test(block);
}

/** Classifies titles such as "Notes and references" or "Primary sources". */
function classifyTitle(title) {
  const parts = title
    .toLowerCase()
    .split(/\s*(?:,? and |[,&/])\s*/)
    .map((part) => part.replace(QUALIFIER_PATTERN, "").replace(/s$/, ""));
  if (!parts.every((part) => APPENDIX_TITLES.has(part) || AMBIGUOUS_TITLES.has(part))) {
    return "content";
  }
  return parts.some((part) => APPENDIX_TITLES.has(part)) ? "appendix" : "ambiguous";
}

/** Removes "See also", "References", "External links" and the like, with their subsections. */
export function removeAppendices(sections) {
  const removedSections = new Set();
  let followsAppendix = false;
  for (const [index, { title, level }] of sections.entries()) {
    const subtree = getSubtree(sections, index);
    const hasOnlyLists = subtree.flatMap(({ blocks }) => blocks).every(isListBlock);
    const titleKind = classifyTitle(title);
    const isAppendix =
      titleKind === "appendix" ||
      (titleKind === "ambiguous" && (followsAppendix || hasOnlyLists)) ||
      (followsAppendix && hasOnlyLists && level === 2);
    if (isAppendix) subtree.forEach((section) => removedSections.add(section));
    if (titleKind === "appendix" && level === 2) followsAppendix = true;
  }
  return sections.filter((section) => !removedSections.has(section));
}

export function removeEmptySections(sections) {
  return sections.filter((_, index) =>
    getSubtree(sections, index).some(({ blocks }) => blocks.length > 0),
  );
}
