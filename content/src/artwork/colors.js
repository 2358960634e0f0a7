/** `inlay` fills the enclosed areas of a sign, like stone set in gold. */
export const PIGMENTS = {
  lapis: { center: "#27508F", edge: "#0D1C3D", inlay: "#2F93A8" },
  malachite: { center: "#1F7566", edge: "#0A2C29", inlay: "#B04A2C" },
  carnelian: { center: "#A5432B", edge: "#3D130C", inlay: "#1F8483" },
  ochre: { center: "#9A6A22", edge: "#3A230A", inlay: "#235FA8" },
  faience: { center: "#1E7F96", edge: "#0A2E3C", inlay: "#BE5530" },
  black: { center: "#43321C", edge: "#140D05", inlay: "#1F6A8F" },
};

export const PIGMENT_NAMES = Object.keys(PIGMENTS);

export const GOLD = { light: "#FBE9AE", middle: "#E3BE55", dark: "#B9882B" };

/** The app's dark page colour, which the onboarding and Upgrade scenes fade into. */
export const DARK_PAGE_COLOR = "#1A1108";

/** Interpolates two #RRGGBB colours: `ratio` 0 gives `fromColor` and 1 gives `toColor`. */
export function mixColors(fromColor, toColor, ratio) {
  const from = Buffer.from(fromColor.slice(1), "hex");
  const to = Buffer.from(toColor.slice(1), "hex");
  const mixed = from.map((channel, index) => Math.round(channel + (to[index] - channel) * ratio));
  return `#${mixed.toString("hex")}`;
}
