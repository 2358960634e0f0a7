import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import dotenv from "dotenv";
import { parseConfig } from "./env.js";

const REQUIRED_ENV = {
  DATABASE_URL: "postgres://localhost/seshat",
  MODEL_BASE_URL: "https://model.example/v1",
  MODEL_API_KEY: "secret",
  MODEL_NAME: "example",
};

for (const name of Object.keys(REQUIRED_ENV)) {
  test(`a missing ${name} is reported by name`, () => {
    assert.throws(() => parseConfig({ ...REQUIRED_ENV, [name]: undefined }), {
      message: `Invalid settings: ${name} is required`,
    });
  });
}

test("an empty value counts as missing", () => {
  assert.throws(() => parseConfig({ ...REQUIRED_ENV, MODEL_NAME: " " }), /MODEL_NAME is required/);
});

for (const [name, value] of [
  ["PORT", "eighty"],
  ["TRUST_PROXY", "true"],
  ["SERVER_DAILY_MESSAGE_LIMIT", "0"],
  ["RATE_LIMIT_PER_IP_PER_HOUR", "1.5"],
  ["ANSWER_TIMEOUT_MS", "30000"],
  ["MODEL_BASE_URL", "localhost:8000"],
  ["CORS_ORIGINS", "http://localhost:8081/"],
]) {
  test(`${name}=${value} is rejected by name`, () => {
    assert.throws(() => parseConfig({ ...REQUIRED_ENV, [name]: value }), RegExp(`${name} must`));
  });
}

test("an invalid DATABASE_URL is not repeated in the error", () => {
  assert.throws(() => parseConfig({ ...REQUIRED_ENV, DATABASE_URL: "user:secret@host" }), {
    message: "Invalid settings: DATABASE_URL must be a postgres:// URL",
  });
});

test("CORS_ORIGINS is split at commas", () => {
  const config = parseConfig({ ...REQUIRED_ENV, CORS_ORIGINS: "http://a.test, http://b.test:81" });
  assert.deepEqual(config.corsOrigins, ["http://a.test", "http://b.test:81"]);
});

test("the defaults are those that .env.example shows", () => {
  const example = readFileSync(new URL("../../.env.example", import.meta.url), "utf8");
  const exampleEnv = dotenv.parse(example.replaceAll(/^# (?=[A-Z_]+=)/gm, ""));
  assert.deepEqual(parseConfig({ ...exampleEnv, ...REQUIRED_ENV }), parseConfig(REQUIRED_ENV));
});
