import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import {
  getMessageCount,
  getOutcome,
  postChat,
  startBackendForTest,
  USER_ID,
} from "../../../test/chat-helpers.js";

const ONE_MINUTE_BEFORE_MIDNIGHT = Date.parse("2030-03-01T23:59:00Z");

/** Sends `requestCount` requests at once, and counts the responses by outcome. */
async function countOutcomes(requestCount, sendRequest) {
  const requests = Array.from({ length: requestCount }, (_, index) => sendRequest(index));
  const counts = {};
  for (const outcome of (await Promise.all(requests)).map(getOutcome)) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

async function exhaustUserQuota(url) {
  await countOutcomes(50, () => postChat(url));
}

test("200 concurrent requests from one user over two instances get exactly 50 answers", async (t) => {
  const backend = await startBackendForTest(t);
  const urls = [backend.url, await backend.startInstance()];
  const counts = await countOutcomes(200, (index) => postChat(urls[index % 2]));
  assert.deepEqual(counts, { 200: 50, "429 daily_limit": 150 });
  assert.equal(backend.model.requests.length, 50);
});

test("the count resets on the next UTC day", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: ONE_MINUTE_BEFORE_MIDNIGHT });
  const { url } = await startBackendForTest(t);
  await exhaustUserQuota(url);
  t.mock.timers.tick(59_999);
  assert.equal(getOutcome(await postChat(url)), "429 daily_limit");
  t.mock.timers.tick(1);
  assert.equal(getOutcome(await postChat(url)), "200");
});

test("Retry-After of the daily limit is the time until UTC midnight", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: ONE_MINUTE_BEFORE_MIDNIGHT });
  const { url } = await startBackendForTest(t);
  await exhaustUserQuota(url);
  assert.equal((await postChat(url)).headers.get("Retry-After"), "60");
});

test("one user's limit does not affect another user", async (t) => {
  const { url } = await startBackendForTest(t);
  await exhaustUserQuota(url);
  assert.equal(getOutcome(await postChat(url, { userId: randomUUID() })), "200");
});

test("a user id in upper case shares the counter", async (t) => {
  const backend = await startBackendForTest(t);
  await postChat(backend.url, { userId: USER_ID.toUpperCase() });
  assert.equal(await getMessageCount(backend, USER_ID), 1);
});

test("invented user ids stop at the server's daily limit", async (t) => {
  const { url } = await startBackendForTest(t, { SERVER_DAILY_MESSAGE_LIMIT: "10" });
  const counts = await countOutcomes(40, () => postChat(url, { userId: randomUUID() }));
  assert.deepEqual(counts, { 200: 10, "429 server_limit": 30 });
});

test("a request over the server's limit is not counted for the user", async (t) => {
  const backend = await startBackendForTest(t, { SERVER_DAILY_MESSAGE_LIMIT: "1" });
  await postChat(backend.url, { userId: randomUUID() });
  await postChat(backend.url);
  assert.equal(await getMessageCount(backend, USER_ID), 0);
});

test("a request over the user's limit is not counted for the server", async (t) => {
  const backend = await startBackendForTest(t);
  await exhaustUserQuota(backend.url);
  await postChat(backend.url);
  assert.equal(await getMessageCount(backend, "server"), 50);
});

test("a raised server limit applies on the same day", async (t) => {
  const backend = await startBackendForTest(t, { SERVER_DAILY_MESSAGE_LIMIT: "1" });
  await postChat(backend.url);
  const url = await backend.startInstance({ SERVER_DAILY_MESSAGE_LIMIT: "2" });
  assert.equal(getOutcome(await postChat(url)), "200");
});

test("concurrent reservations and refunds leave the server's counter at 0", async (t) => {
  const backend = await startBackendForTest(t);
  backend.model.setResponder((response) => response.writeHead(500).end());
  assert.deepEqual(await countOutcomes(50, () => postChat(backend.url)), {
    "502 model_failed": 50,
  });
  assert.equal(await getMessageCount(backend, "server"), 0);
});

test("a refund after midnight applies to the day of the reservation", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: ONE_MINUTE_BEFORE_MIDNIGHT });
  const backend = await startBackendForTest(t);
  backend.model.setResponder((response) => {
    t.mock.timers.tick(60_000);
    response.writeHead(500).end();
  });
  await postChat(backend.url);
  assert.equal(await getMessageCount(backend, USER_ID), 0);
});

test("a starting instance deletes only the counters of earlier days", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: ONE_MINUTE_BEFORE_MIDNIGHT });
  const backend = await startBackendForTest(t);
  await postChat(backend.url);
  t.mock.timers.tick(60_000);
  await postChat(backend.url);
  await backend.startInstance();
  assert.deepEqual(
    await backend.schema.queryRows("SELECT DISTINCT utc_date::text FROM chat_daily_counters"),
    [{ utc_date: "2030-03-02" }],
  );
});
