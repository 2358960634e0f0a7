import assert from "node:assert/strict";
import { test } from "node:test";
import { getOutcome, postChat, startBackendForTest } from "../test/chat-helpers.js";

const PREVIEW_ORIGIN = "http://localhost:8081";

async function getAllowedOrigin(url, origin) {
  const response = await fetch(`${url}/chat`, {
    method: "OPTIONS",
    headers: { Origin: origin, "Access-Control-Request-Method": "POST" },
  });
  return response.headers.get("Access-Control-Allow-Origin");
}

test("GET /health reports a working instance", async (t) => {
  const { url } = await startBackendForTest(t);
  const response = await fetch(`${url}/health`);
  assert.deepEqual(await response.json(), { status: "ok" });
});

test("an unknown path gets a JSON 404", async (t) => {
  const { url } = await startBackendForTest(t);
  assert.equal(getOutcome(await postChat(`${url}/unknown`)), "404 not_found");
});

test("no browser origin is allowed by default", async (t) => {
  const { url } = await startBackendForTest(t);
  assert.equal(await getAllowedOrigin(url, PREVIEW_ORIGIN), null);
});

test("only the origins in CORS_ORIGINS are allowed", async (t) => {
  const { url } = await startBackendForTest(t, { CORS_ORIGINS: PREVIEW_ORIGIN });
  assert.equal(await getAllowedOrigin(url, PREVIEW_ORIGIN), PREVIEW_ORIGIN);
  assert.equal(await getAllowedOrigin(url, "http://localhost:9000"), null);
});

test("an IP address over its hourly limit gets ip_limit with Retry-After", async (t) => {
  const { url } = await startBackendForTest(t, { RATE_LIMIT_PER_IP_PER_HOUR: "1" });
  await postChat(url);
  const response = await postChat(url);
  assert.equal(getOutcome(response), "429 ip_limit");
  assert.ok(Number(response.headers.get("Retry-After")) > 0);
});

test("X-Forwarded-For is ignored by default", async (t) => {
  const { url } = await startBackendForTest(t, { RATE_LIMIT_PER_IP_PER_HOUR: "1" });
  await postChat(url, {}, { "X-Forwarded-For": "192.0.2.1" });
  const response = await postChat(url, {}, { "X-Forwarded-For": "192.0.2.2" });
  assert.equal(getOutcome(response), "429 ip_limit");
});

test("with TRUST_PROXY each forwarded address has its own limit", async (t) => {
  const env = { RATE_LIMIT_PER_IP_PER_HOUR: "1", TRUST_PROXY: "1" };
  const { url } = await startBackendForTest(t, env);
  await postChat(url, {}, { "X-Forwarded-For": "192.0.2.1" });
  const response = await postChat(url, {}, { "X-Forwarded-For": "192.0.2.2" });
  assert.equal(getOutcome(response), "200");
});
