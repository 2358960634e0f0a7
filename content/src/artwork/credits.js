import { getEmblemAuthor } from "./figures/emblems.js";

// A credit is { author, licence, sourceUrl }.

export const DRAWING_CREDIT = {
  author: "Drawn in code by Seshat",
  licence: "CC BY-SA 4.0",
  sourceUrl: "https://creativecommons.org/licenses/by-sa/4.0/",
};

export const SIGNS_CREDIT = {
  author: "Drawn in code by Seshat, with signs by the Noto Project Authors",
  licence: "CC BY-SA 4.0; signs SIL OFL 1.1",
  sourceUrl: "https://github.com/notofonts/egyptian-hieroglyphs",
};

export const MAP_CREDIT = {
  author: "Drawn in code by Seshat, with coastlines from Natural Earth",
  licence: "CC BY-SA 4.0; coastlines public domain",
  sourceUrl: "https://www.naturalearthdata.com/",
};

export function getEmblemCredit(name) {
  const author = getEmblemAuthor(name);
  return {
    author: `${author} (game-icons.net), coloured and framed by Seshat`,
    licence: "CC BY 3.0",
    sourceUrl: `https://game-icons.net/1x1/${author.toLowerCase()}/${name}.html`,
  };
}
