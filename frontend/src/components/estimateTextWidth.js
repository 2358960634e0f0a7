// Advance widths of Plus Jakarta Sans Bold in em, rounded up.
const CHARACTERS_BY_WIDTH = [
  [0.2, " "],
  [0.3, "ijlI"],
  [0.4, "rJ,.()':"],
  [0.45, "ft1"],
  [0.55, "szLT"],
  [0.6, "ahknuvxyEFZ27-"],
  [0.65, "cePS35689"],
  [0.7, "bdgopqBKRVXY4"],
  [0.85, "CG"],
  [0.95, "mwMOQ"],
  [1.05, "W"],
];
const DEFAULT_WIDTH = 0.75;

const widthsByCharacterCode = new Float32Array(128).fill(DEFAULT_WIDTH);
for (const [width, characters] of CHARACTERS_BY_WIDTH) {
  for (const character of characters) widthsByCharacterCode[character.charCodeAt(0)] = width;
}

/** An upper bound of the width of bold interface text, for layouts that run before it renders. */
export function estimateTextWidth(text, fontSize) {
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    width += widthsByCharacterCode[text.charCodeAt(index)] ?? DEFAULT_WIDTH;
  }
  return Math.ceil(width * fontSize);
}

/** The narrowest width at which `text` fits on two lines, broken at a space. */
export function estimateTwoLineWidth(text, fontSize) {
  const middleIndex = Math.floor(text.length / 2);
  const breakIndexes = [text.lastIndexOf(" ", middleIndex), text.indexOf(" ", middleIndex)];
  const [firstWidth, secondWidth] = breakIndexes.map((index) =>
    Math.max(
      estimateTextWidth(text.slice(0, Math.max(0, index)), fontSize),
      estimateTextWidth(text.slice(index + 1), fontSize),
    ),
  );
  return Math.min(firstWidth, secondWidth);
}
