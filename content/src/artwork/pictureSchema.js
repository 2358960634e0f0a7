import * as v from "valibot";
import { PIGMENT_NAMES } from "./colors.js";
import { EMBLEM_NAMES } from "./figures/emblems.js";
import { parseSigns } from "./figures/signLayout.js";
import { hasSign } from "./fonts.js";
import { SCENE_NAMES } from "./scenes/drawScene.js";
import { LIGHT_NAMES } from "./scenes/lights.js";

const textSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());
const metresSchema = v.pipe(v.number(), v.finite(), v.gtValue(0));

function createNameSchema(label, names) {
  return v.picklist(
    names,
    (issue) => `Unknown ${label} ${issue.received}; expected one of ${names.join(", ")}`,
  );
}

function findUnknownSigns(signs) {
  return parseSigns(signs)
    .flat(2)
    .filter((sign) => !hasSign(sign));
}

const signsSchema = v.pipe(
  v.string(),
  v.check(
    (signs) => findUnknownSigns(signs).length === 0,
    ({ input }) =>
      `The hieroglyph font has no sign "${findUnknownSigns(input).join('", "')}" in "${input}"; ` +
      'expected single signs separated by "-", ":" or "*"',
  ),
);

const pigmentSchema = v.optional(createNameSchema("pigment", PIGMENT_NAMES));

function createKindSchema(kind, entries) {
  return v.strictObject({ kind: v.literal(kind), caption: textSchema, ...entries });
}

/** Validates one entry of an article's `images` front matter. */
export const pictureSchema = v.variant("kind", [
  createKindSchema("cartouche", { signs: signsSchema, pigment: pigmentSchema }),
  createKindSchema("serekh", { signs: signsSchema, pigment: pigmentSchema }),
  createKindSchema("signs", { signs: signsSchema, pigment: pigmentSchema }),
  createKindSchema("emblem", {
    name: createNameSchema("emblem", EMBLEM_NAMES),
    pigment: pigmentSchema,
  }),
  createKindSchema("scene", {
    name: createNameSchema("scene", SCENE_NAMES),
    light: createNameSchema("light", LIGHT_NAMES),
  }),
  createKindSchema("pyramid-profile", { baseMetres: metresSchema, heightMetres: metresSchema }),
  createKindSchema("photograph", {
    file: textSchema,
    author: textSchema,
    licence: textSchema,
    sourceUrl: v.pipe(
      v.string(),
      v.url(),
      v.regex(/^https?:\/\//, (issue) => `Expected an http(s) URL but received ${issue.received}`),
    ),
  }),
]);
