import { pigments } from "./colors.js";

export const mapColors = {
  light: {
    sea: "#A9CCCE",
    shallows: "#BBD8D6",
    coast: "#7FB0B6",
    land: "#F1E0BA",
    fertileLand: "#B8CB8F",
    river: "#4A8CA8",
    grid: "rgba(116, 86, 30, 0.1)",
    landText: "#74561E",
    seaText: "#24546A",
    labelPlate: "rgba(253, 248, 234, 0.86)",
    pin: "#4C3100",
    onPin: "#FFFFFF",
    pinBorder: "#FDFBF7",
    pinHalo: "rgba(212, 175, 55, 0.4)",
  },
  dark: {
    sea: "#14303B",
    shallows: "#1B3D49",
    coast: "#3B6B77",
    land: "#463623",
    fertileLand: "#4A5A2D",
    river: "#5FA3BD",
    grid: "rgba(245, 232, 203, 0.07)",
    landText: "#D6BC82",
    seaText: "#8DBBC8",
    labelPlate: "rgba(26, 17, 8, 0.82)",
    pin: "#F5E8CB",
    onPin: "#1A1108",
    pinBorder: "#1A1108",
    pinHalo: "rgba(212, 175, 55, 0.3)",
  },
};

// `fill` is a period's band, and `light` and `dark` are the bands of its dynasties in each theme.
const BAND_PALETTES = {
  ochre: { fill: pigments.ochre, light: "#E9D3A8", dark: "#4A3413" },
  carnelian: { fill: pigments.carnelian, light: "#F0CDC0", dark: "#512519" },
  malachite: { fill: pigments.malachite, light: "#C2DFD4", dark: "#173F36" },
  lapis: { fill: pigments.lapis, light: "#CDD9EE", dark: "#1C2F50" },
  faience: { fill: pigments.faience, light: "#C3DFE5", dark: "#153D47" },
  amethyst: { fill: "#6B4486", light: "#DDCEE7", dark: "#3A2747" },
  granite: { fill: "#74655A", light: "#D9CFC5", dark: "#3D342C" },
};

const PALETTE_NAMES_BY_PERIOD_ID = {
  "predynastic-period": "ochre",
  "early-dynastic-period": "faience",
  "old-kingdom": "carnelian",
  "middle-kingdom": "malachite",
  "new-kingdom": "lapis",
  "late-period": "ochre",
  "ptolemaic-period": "faience",
  "roman-egypt": "carnelian",
  "byzantine-egypt": "amethyst",
  egyptology: "malachite",
};

/** The intermediate periods, and the years outside every period, are granite. */
export function getBandPalette(periodId) {
  return BAND_PALETTES[PALETTE_NAMES_BY_PERIOD_ID[periodId] ?? "granite"];
}
