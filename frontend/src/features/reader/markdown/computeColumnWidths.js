import { clamp } from "../../../components/geometry.js";
import { sizes, spacing } from "../../../theme/layout.js";

const CHARACTER_WIDTH = 8.4;
const MIN_CHARACTER_COUNT = 4;
const MAX_CHARACTER_COUNT = 24;
// A table is narrowed to fit the screen only while a long name still fits on a line.
const MIN_NARROWED_CHARACTER_COUNT = 14;
const BORDER_WIDTH = 1;

/** The widths of a table's columns. Where they exceed the screen, the table scrolls sideways. */
export function computeColumnWidths(columnLengths, screenWidth, textScale) {
  const availableWidth =
    Math.min(screenWidth, sizes.maxContentWidth) - 2 * (spacing.gutter + BORDER_WIDTH);
  const getWidths = (maxCount) =>
    columnLengths.map((length) => {
      const characterCount = clamp(length, MIN_CHARACTER_COUNT, maxCount);
      return characterCount * CHARACTER_WIDTH * textScale + 2 * spacing.md;
    });

  for (let count = MAX_CHARACTER_COUNT; count >= MIN_NARROWED_CHARACTER_COUNT; count -= 1) {
    const widths = getWidths(count);
    if (widths.reduce((sum, width) => sum + width) <= availableWidth) return widths;
  }
  return getWidths(MAX_CHARACTER_COUNT);
}
