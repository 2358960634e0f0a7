import { computeColumnWidths } from "./computeColumnWidths.js";

const SCREEN_WIDTH = 390;

const getTableWidth = (columnLengths) =>
  computeColumnWidths(columnLengths, SCREEN_WIDTH, 1).reduce((sum, width) => sum + width);

test("two long columns are narrowed to fit a phone", () => {
  expect(getTableWidth([30, 40])).toBeLessThan(SCREEN_WIDTH);
});

test("four long columns keep their width and scroll", () => {
  expect(getTableWidth([30, 30, 30, 30])).toBeGreaterThan(2 * SCREEN_WIDTH);
});
