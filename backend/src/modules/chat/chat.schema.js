import * as v from "valibot";

function createTextSchema(maxCharacterCount) {
  return v.pipe(
    v.string(),
    v.maxCodePoints(maxCharacterCount, `must have at most ${maxCharacterCount} characters`),
  );
}

function createRequiredTextSchema(maxCharacterCount) {
  return v.pipe(createTextSchema(maxCharacterCount), v.regex(/\S/, "must not be blank"));
}

const articleSchema = v.object({
  id: createRequiredTextSchema(200),
  title: createRequiredTextSchema(200),
  text: createTextSchema(8000),
});

const historyMessageSchema = v.object({
  role: v.picklist(["user", "assistant"]),
  text: createTextSchema(2000),
});

export const chatRequestSchema = v.object({
  // Lower case, so that the spellings of one UUID share one counter.
  userId: v.pipe(v.string(), v.uuid("must be a UUID"), v.toLowerCase()),
  question: createRequiredTextSchema(1000),
  articles: v.pipe(
    v.array(articleSchema),
    v.nonEmpty("must have at least 1 item"),
    v.maxLength(5, "must have at most 5 items"),
  ),
  history: v.optional(
    v.pipe(v.array(historyMessageSchema), v.maxLength(4, "must have at most 4 items")),
    [],
  ),
});
