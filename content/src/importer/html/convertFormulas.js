import { createTextElement } from "./nodes.js";

const PLAIN_CHARACTERS = "0123456789+-−";
const SCRIPT_CHARACTERS = { sup: "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻", sub: "₀₁₂₃₄₅₆₇₈₉₊₋₋" };

/** Returns a number in Unicode superscript or subscript characters, or null for other text. */
function convertToScript(text, tagName) {
  const characters = [...text].map(
    (character) => SCRIPT_CHARACTERS[tagName][PLAIN_CHARACTERS.indexOf(character)],
  );
  return characters.every(Boolean) ? characters.join("") : null;
}

function groupOperand(text = "") {
  return /^([\p{L}\p{N}.]+|\([^()]*\))$/u.test(text) ? text : `(${text})`;
}

function attachScript(base, script = "", tagName) {
  const marker = tagName === "sup" ? "^" : "_";
  return groupOperand(base) + (convertToScript(script, tagName) ?? marker + groupOperand(script));
}

/** Writes a MathML element as one line of text, such as "(8/9)² × 4". */
function formatMathMl($, element) {
  const text = $(element).text().trim();
  const parts = $(element)
    .children()
    .toArray()
    .map((child) => formatMathMl($, child));
  switch (element.name) {
    case "annotation":
      return "";
    case "mo":
      return /^[=+−×⋅÷≈<>≤≥]$/.test(text) ? ` ${text} ` : text;
    case "mtext":
    case "mspace":
      return ` ${text} `;
    case "mfrac":
      return ` ${groupOperand(parts[0].trim())}/${groupOperand(parts[1].trim())}`;
    case "msqrt":
      return `√${groupOperand(parts.join("").trim())}`;
    case "mroot":
      return `${groupOperand(parts[0])}^(1/${parts[1]})`;
    case "msup":
      return attachScript(parts[0], parts[1], "sup");
    case "msub":
      return attachScript(parts[0], parts[1], "sub");
    case "msubsup":
      return attachScript(attachScript(parts[0], parts[1], "sub"), parts[2], "sup");
    case "mtable":
      return parts.join("; ");
    default:
      return parts.length > 0 ? parts.join("") : text;
  }
}

/** Replaces formulas and fractions with text. Their readable form is in hidden elements. */
export function convertFormulas($, content) {
  for (const formula of content.find(".mwe-math-element, img.tex")) {
    const [mathMl] = $(formula).find("math");
    const text = mathMl
      ? formatMathMl($, mathMl)
      : ($(formula).find("img").addBack("img").attr("alt") ?? "");
    const line = text.replace(/\s+/g, " ").replaceAll("( ", "(").trim();
    const tagName = mathMl?.attribs.display === "block" ? "div" : "span";
    $(formula).replaceWith(createTextElement($, line, tagName));
  }

  for (const fraction of content.find(".frac, .sfrac")) {
    $(fraction).find("style").remove();
    // A mixed number has a hidden "+" between its integer and its fraction.
    const text = $(fraction)
      .text()
      .replace(/^(\d+)\+(?=\d+[⁄/]\d+$)/, "$1 ");
    $(fraction).replaceWith(createTextElement($, text.replace("⁄", "/")));
  }
}

/** Keeps "km²" and "10³" from becoming "km2" and "103". */
export function convertScripts($, content) {
  for (const element of content.find("sup, sub")) {
    const text = convertToScript($(element).text(), element.name);
    if (text) $(element).replaceWith(createTextElement($, text));
  }
}
