import * as v from "valibot";

/** The app abandons a request after 30 s; the remaining 5 s are for the network. */
const MAX_ANSWER_TIMEOUT_MS = 25_000;
const MAX_POSTGRES_INTEGER = 2_147_483_647;

function createIntegerSchema({ minimum, maximum = MAX_POSTGRES_INTEGER, defaultValue }) {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return v.optional(
    v.pipe(
      v.string(),
      v.digits(message),
      v.transform(Number),
      v.minValue(minimum, message),
      v.maxValue(maximum, message),
    ),
    String(defaultValue),
  );
}

function isHttpUrl(text) {
  return /^https?:\/\//.test(text) && URL.canParse(text);
}

function splitList(text) {
  return text.split(/[\s,]+/).filter(Boolean);
}

// No message repeats the received value, which can be a secret.
const environmentSchema = v.object(
  {
    DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL")),
    MODEL_BASE_URL: v.pipe(v.string(), v.check(isHttpUrl, "must be an http:// or https:// URL")),
    MODEL_API_KEY: v.string(),
    MODEL_NAME: v.string(),
    HOST: v.optional(v.string()),
    PORT: createIntegerSchema({ minimum: 0, maximum: 65_535, defaultValue: 3000 }),
    TRUST_PROXY: createIntegerSchema({ minimum: 0, maximum: 10, defaultValue: 0 }),
    RATE_LIMIT_PER_IP_PER_HOUR: createIntegerSchema({ minimum: 1, defaultValue: 300 }),
    SERVER_DAILY_MESSAGE_LIMIT: createIntegerSchema({ minimum: 1, defaultValue: 20_000 }),
    ANSWER_TIMEOUT_MS: createIntegerSchema({
      minimum: 1,
      maximum: MAX_ANSWER_TIMEOUT_MS,
      defaultValue: MAX_ANSWER_TIMEOUT_MS,
    }),
    CORS_ORIGINS: v.pipe(
      v.optional(v.string(), ""),
      v.transform(splitList),
      v.everyItem(
        (origin) => isHttpUrl(origin) && new URL(origin).origin === origin,
        "must be comma-separated origins with no path, such as http://localhost:8081",
      ),
    ),
  },
  "is required",
);

/** Validates environment variables. An empty value counts as unset. */
export function parseConfig(env) {
  const nonEmptyEntries = Object.entries(env).filter(([, value]) => value?.trim());
  const result = v.safeParse(environmentSchema, Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const problems = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
    throw new Error(`Invalid settings: ${problems.join("; ")}`);
  }

  const settings = result.output;
  return {
    host: settings.HOST,
    port: settings.PORT,
    databaseUrl: settings.DATABASE_URL,
    model: {
      baseUrl: settings.MODEL_BASE_URL,
      apiKey: settings.MODEL_API_KEY,
      name: settings.MODEL_NAME,
    },
    answerTimeoutMs: settings.ANSWER_TIMEOUT_MS,
    proxyHopCount: settings.TRUST_PROXY,
    corsOrigins: settings.CORS_ORIGINS,
    ipHourlyLimit: settings.RATE_LIMIT_PER_IP_PER_HOUR,
    serverDailyLimit: settings.SERVER_DAILY_MESSAGE_LIMIT,
  };
}
