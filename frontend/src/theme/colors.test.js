import { darkColors, lightColors, pigments } from "./colors.js";

const SURFACES = ["page", "pageCircleTop", "pageCircleBottom", "reader", "card", "selected"];
const TEXT_COLORS = ["text", "heading", "secondary", "accent", "success", "destructive"];
const PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ["onPrimary", "primary"],
  ["onGold", "gold"],
  ["onDestructive", "destructive"],
  ["onPicture", "pictureShade"],
  ["goldOnPicture", "pictureShade"],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s theme", (_name, colors) => {
  test.each(PAIRS)("has 4.5:1 contrast for %s on %s", (text, surface) => {
    expect(computeContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(Object.keys(pigments))("text on the %s pigment has 4.5:1 contrast", (name) => {
  expect(computeContrast(lightColors.onPicture, pigments[name])).toBeGreaterThanOrEqual(4.5);
});
