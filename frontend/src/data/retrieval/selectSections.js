import { foldText } from "../search/splitWords.js";

const SECTION_SEPARATOR = "\n\n";
// Comparing only the start of a word lets "buried" find "burial".
const STEM_LENGTH = 4;

function scoreSection(section, words) {
  const foldedSection = foldText(section);
  return words.reduce((score, word) => {
    const occurrenceCount = foldedSection.split(word.slice(0, STEM_LENGTH)).length - 1;
    return score + Math.log1p(occurrenceCount);
  }, 0);
}

/** `text` if it fits `maxLength`, or else its lead and the sections that best match `words`. */
export function selectSections(text, words, maxLength) {
  if (text.length <= maxLength) return text;

  const [lead, ...sections] = text.split(SECTION_SEPARATOR);
  const shortLead = lead.slice(0, sections.length > 0 ? maxLength / 2 : maxLength);
  const rankedSections = sections
    .map((section, index) => ({ section, index, score: scoreSection(section, words) }))
    .sort((a, b) => b.score - a.score);

  let remainingLength = maxLength - shortLead.length;
  const selections = [];
  for (const { section, index } of rankedSections) {
    remainingLength -= SECTION_SEPARATOR.length;
    if (remainingLength <= 0) break;
    selections.push({ index, section: section.slice(0, remainingLength) });
    remainingLength -= section.length;
  }
  selections.sort((a, b) => a.index - b.index);
  return [shortLead, ...selections.map(({ section }) => section)].join(SECTION_SEPARATOR);
}
