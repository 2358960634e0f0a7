import assert from "node:assert/strict";
import { test } from "node:test";
import { getOutcome, postChat } from "../test/chat-helpers.js";
import { startDatabaseProxy } from "../test/database-proxy.js";
import { createTestEnvironment } from "../test/test-backend.js";

/** Starts an instance whose open database connection passes through a proxy. */
async function startProxiedBackend(testContext) {
  const environment = await createTestEnvironment();
  const proxy = await startDatabaseProxy(environment.env.DATABASE_URL);
  testContext.after(proxy.close);
  testContext.after(environment.close);
  const url = await environment.startInstance({ DATABASE_URL: proxy.databaseUrl });
  return { ...environment, proxy, url };
}

test("eight instances start at once on an empty database", async (t) => {
  const environment = await createTestEnvironment();
  t.after(environment.close);
  const results = await Promise.allSettled(
    Array.from({ length: 8 }, () => environment.startInstance()),
  );
  assert.deepEqual(
    results.filter(({ status }) => status === "rejected"),
    [],
  );
});

test("an unreachable database stops the start and names DATABASE_URL", async (t) => {
  const { proxy, startInstance } = await startProxiedBackend(t);
  proxy.disconnect();
  await assert.rejects(startInstance({ DATABASE_URL: proxy.databaseUrl }), /DATABASE_URL/);
});

test("a lost database connection gives 503 and calls no model", async (t) => {
  const { url, proxy, model } = await startProxiedBackend(t);
  proxy.disconnect();
  assert.equal(getOutcome(await postChat(url)), "503 database_unavailable");
  assert.equal(model.requests.length, 0);
});

test("a stalled database connection gives 503", async (t) => {
  const { url, proxy } = await startProxiedBackend(t);
  proxy.stall();
  assert.equal(getOutcome(await postChat(url)), "503 database_unavailable");
});

test("the backend recovers from a lost database connection without a restart", async (t) => {
  const { url, proxy } = await startProxiedBackend(t);
  proxy.disconnect();
  await postChat(url);
  proxy.restore();
  assert.equal(getOutcome(await postChat(url)), "200");
});

test("GET /health gives 503 while the database is unreachable", async (t) => {
  const { url, proxy } = await startProxiedBackend(t);
  proxy.disconnect();
  assert.equal((await fetch(`${url}/health`)).status, 503);
});

test("a failed refund does not hide the model's error", async (t) => {
  const { url, proxy, model } = await startProxiedBackend(t);
  model.setResponder((response) => {
    proxy.disconnect();
    response.writeHead(500).end();
  });
  assert.equal(getOutcome(await postChat(url)), "502 model_failed");
});
