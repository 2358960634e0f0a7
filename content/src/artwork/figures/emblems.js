import { createRequire } from "node:module";
import { drawAt, drawGroup } from "../svg.js";
import { defineGold } from "./gold.js";

const { icons } = createRequire(import.meta.url)("@iconify-json/game-icons/icons.json");
const ICON_SIZE = 512;

/** Clockwise degrees that stand up an icon which its author drew diagonally. */
const UPRIGHT_ROTATIONS = { ankh: 45 };

const EMBLEM_NAMES_BY_AUTHOR = {
  Cathelineau: ["chariot"],
  Lorc: ["ankh", "gold-scarab", "lotus", "scarab-beetle", "stone-tablet", "tied-scroll"],
  // prettier-ignore
  Delapouite: [
    "amphora", "anubis", "bastet", "cleopatra", "crook-flail", "djed-pillar", "egypt",
    "egyptian-bird", "egyptian-profile", "egyptian-pyramids", "egyptian-sphinx", "egyptian-temple",
    "egyptian-urns", "egyptian-walk", "eye-of-horus", "great-pyramid", "hieroglyph-legs",
    "hieroglyph-y", "horus", "ibis", "mummy-head", "nefertiti", "oasis", "obelisk", "palm-tree",
    "papyrus", "reed", "sarcophagus", "zigzag-hieroglyph",
  ],
};

export const EMBLEM_NAMES = Object.values(EMBLEM_NAMES_BY_AUTHOR).flat();

export function getEmblemAuthor(name) {
  const authors = Object.keys(EMBLEM_NAMES_BY_AUTHOR);
  return authors.find((author) => EMBLEM_NAMES_BY_AUTHOR[author].includes(name));
}

/** Draws the emblem `name` in gold, `size` units wide and centred on (x, y). */
export function drawGoldEmblem(name, { x, y, size }) {
  const rotation = `rotate(${UPRIGHT_ROTATIONS[name] ?? 0} ${ICON_SIZE / 2} ${ICON_SIZE / 2})`;
  // The icon has its own coordinate system, so it needs its own gradient.
  return drawAt({ x: x - size / 2, y: y - size / 2, scale: size / ICON_SIZE }, [
    defineGold([80, -40, 440, 580], "emblemGold"),
    drawGroup(
      { transform: rotation },
      icons[name].body.replaceAll("currentColor", "url(#emblemGold)"),
    ),
  ]);
}
