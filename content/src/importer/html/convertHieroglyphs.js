import { unicodeName } from "unicode-name";
import { hasSign } from "../../artwork/fonts.js";
import { createTextElement } from "./nodes.js";

const FIRST_CODE_POINT = 0x13000;
const SIGN_COUNT = 1072;
const CARTOUCHE_START = "𓍹";
const CARTOUCHE_END = "𓍺";

/** Unicode names a sign by its Gardiner code: "EGYPTIAN HIEROGLYPH N035A" is N35A. */
const SIGNS_BY_CODE = new Map(
  Array.from({ length: SIGN_COUNT }, (_, index) => {
    const sign = String.fromCodePoint(FIRST_CODE_POINT + index);
    const paddedCode = unicodeName(sign).split(" ").at(-1);
    return [paddedCode.replace(/(?<=[A-Z])0+/, ""), sign];
  }),
);

/** The Manuel de Codage values that name the parts of ligatures, such as "m&t". */
// prettier-ignore
const SIGNS_BY_PHONEME = new Map(Object.entries({
  A: "𓄿", a: "𓂝", b: "𓃀", D: "𓆓", d: "𓂧", f: "𓆑", H: "𓎛", k: "𓎡", m: "𓅓", n: "𓈖",
  p: "𓊪", r: "𓂋", s: "𓋴", t: "𓏏", W: "𓏲", w: "𓅱", X: "𓄡", x: "𓐍", y: "𓏭", z: "𓊃",
  Ab: "𓍋", bA: "𓅡", bity: "𓆤", Dr: "𓇥", Hb: "𓎱", Hmw: "𓍛", ini: "𓏎", ir: "𓁹", kA: "𓂓",
  mn: "𓏠", mr: "𓌸", mt: "𓂸", nH: "𓅘", nm: "𓌰", nswt: "𓇓", nw: "𓏌", pr: "𓉐", ra: "𓇳",
  sSm: "𓌫", sti: "𓄝", stp: "𓍉", tA: "𓇾", wa: "𓌡", wn: "𓃹", wr: "𓅨", xAst: "𓈉", xt: "𓆱",
}));

/**
 * A variant that Unicode lacks, such as the small "Z1s", becomes its base sign. Any other unknown
 * sign is shown as its code. Editorial marks and spacers become nothing.
 */
function convertSignCode(code) {
  if (code.includes("&")) {
    const parts = code.split(/&+/);
    return parts.map((part) => SIGNS_BY_PHONEME.get(part) ?? convertSignCode(part)).join("");
  }
  if (/^(<\d?|Ca1)$/.test(code)) return CARTOUCHE_START;
  if (/^(\d?>|Ca2)$/.test(code)) return CARTOUCHE_END;

  // J is another name for the category Aa.
  const upperCaseCode = code.toUpperCase().replace(/^J/, "AA");
  const baseCode = /^(?:AA|NL|NU|[A-Z])\d+/.exec(upperCaseCode)?.[0];
  if (!baseCode) return "";
  return SIGNS_BY_CODE.get(upperCaseCode) ?? SIGNS_BY_CODE.get(baseCode) ?? `(${code})`;
}

/** `title` starts with the sign code, as in "N35 [n]". Newer markup also holds the sign as text. */
function convertSign(element) {
  const text = element.text().trim();
  return hasSign(text) ? text : convertSignCode(element.attr("title").split(" ")[0]);
}

/** A table cannot be inside a `<p>`, so signs within a sentence arrive between two paragraphs. */
function rejoinSentence($, signs) {
  const previous = signs.prev("p");
  const next = signs.next("p");
  const looseText = [signs[0].previousSibling?.data, signs[0].nextSibling?.data].join("");
  if (looseText.trim() !== "") return;

  const continuesPrevious = /[\p{L},(]\s*$/u.test(previous.text());
  const continuesInNext = /^\s*[\p{Ll}–—,;.)]/u.test(next.text());
  if (continuesInNext) next.prepend(signs, /^\p{L}/u.test(next.text()) ? " " : "");
  if (continuesPrevious) previous.append(" ", continuesInNext ? next.contents() : signs);
}

/** Replaces each hieroglyph table with a `span.hieroglyphs` of Unicode signs in reading order. */
export function convertHieroglyphs($, content) {
  for (const table of content.find(".mw-hiero-table").not(".mw-hiero-table .mw-hiero-table")) {
    for (const sign of $(table).find("[title]")) {
      $(sign).replaceWith(createTextElement($, convertSign($(sign))));
    }
    const signs = createTextElement($, $(table).text().replace(/\s+/g, "")).addClass("hieroglyphs");
    $(table).replaceWith(signs);
    rejoinSentence($, signs);
  }

  // The templates for royal names draw the ends of a cartouche as separate pictures.
  for (const image of content.find('img[src*="Hiero_Ca"]')) {
    const code = /Hiero_(Ca\d)/.exec(image.attribs.src)?.[1] ?? "";
    $(image).replaceWith(createTextElement($, convertSignCode(code)));
  }
}
