import * as v from "valibot";
import { pictureSchema } from "../artwork/pictureSchema.js";

const text = v.pipe(v.string(), v.trim(), v.nonEmpty("must not be empty"));
const webUrl = v.pipe(text, v.url(), v.regex(/^https?:/, "must be an http or https URL"));
const year = v.pipe(v.number(), v.integer(), v.notValue(0, "there is no year 0"));
const csvNumber = v.pipe(text, v.decimal(), v.transform(Number));
const csvYear = v.pipe(csvNumber, year);

export const idSchema = v.pipe(
  v.string(),
  v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, "must be lower-case words joined by hyphens"),
);

const uniqueIds = v.pipe(
  v.array(idSchema),
  v.check((ids) => new Set(ids).size === ids.length, "must not repeat an id"),
);

function checkYearOrder(startField, endField) {
  return v.forward(
    v.check(
      (record) => record[endField] == null || record[endField] >= record[startField],
      `must not be earlier than ${startField}`,
    ),
    [endField],
  );
}

const eventSchema = v.pipe(
  v.strictObject({ label: text, year, endYear: v.nullish(year, null) }),
  checkYearOrder("year", "endYear"),
);

/** Front matter of `articles/<category id>/<article id>.md`. */
export const articleSchema = v.pipe(
  v.strictObject({
    title: text,
    summary: text,
    aliases: v.nullish(v.array(text), []),
    categoryIds: v.pipe(uniqueIds, v.nonEmpty("must name a category")),
    eraStartYear: year,
    eraEndYear: v.nullish(year, null),
    placeIds: v.nullish(uniqueIds, []),
    relatedIds: uniqueIds,
    featured: v.optional(v.boolean(), false),
    facts: v.nullish(v.record(text, v.pipe(v.union([text, v.number()]), v.transform(String))), {}),
    events: v.nullish(v.array(eventSchema), []),
    images: v.pipe(v.array(pictureSchema), v.nonEmpty("must hold a cover")),
    wikipediaTitle: text,
    wikipediaIsBroader: v.optional(v.boolean(), false),
    checkedSourceIds: uniqueIds,
  }),
  checkYearOrder("eraStartYear", "eraEndYear"),
);

/** Front matter of an `imported/<article id>.md` that has no body and only adds photographs. */
export const importedPhotographsSchema = v.strictObject({ images: v.array(pictureSchema) });

/** Front matter of an `imported/<article id>.md` whose body replaces the library's own. */
export const importedArticleSchema = v.strictObject({
  ...importedPhotographsSchema.entries,
  summary: text,
  sourceTitle: text,
  sourceRevision: text,
  sourceUrl: webUrl,
  authors: text,
  licence: text,
  licenceUrl: webUrl,
  adaptationNote: text,
});

/** Row schemas of the CSV files, by file name without the extension. */
export const tableSchemas = {
  categories: v.object({
    id: idSchema,
    name: text,
    description: text,
    featured: v.pipe(
      v.string(),
      v.toLowerCase(),
      v.picklist(["true", "false"]),
      v.transform((value) => value === "true"),
    ),
    emblem: text,
    pigment: text,
  }),
  periods: v.pipe(
    v.object({
      id: idSchema,
      name: text,
      kind: v.picklist(["period", "dynasty"]),
      startYear: csvYear,
      endYear: csvYear,
    }),
    checkYearOrder("startYear", "endYear"),
  ),
  places: v.object({
    id: idSchema,
    name: text,
    lat: v.pipe(csvNumber, v.minValue(-90), v.maxValue(90)),
    lon: v.pipe(csvNumber, v.minValue(-180), v.maxValue(180)),
    sourceId: v.optional(v.string(), ""),
  }),
  sources: v.object({ id: idSchema, title: text, authors: text, licence: text, url: webUrl }),
};

/** Returns the parsed `input`, or null after appending its problems to `problems`. */
export function parseRecord(schema, input, file, problems) {
  const result = v.safeParse(schema, input);
  for (const issue of result.issues ?? []) {
    const message = issue.input === undefined ? "is missing" : issue.message;
    problems.push({ file, field: v.getDotPath(issue) ?? "front matter", message });
  }
  return result.success ? result.output : null;
}
