import assert from "node:assert/strict";
import { test } from "node:test";
import {
  ARTICLES,
  getMessageCount,
  getOutcome,
  postChat,
  postRawBody,
  startBackendForTest,
} from "../../../test/chat-helpers.js";

const [ARTICLE] = ARTICLES;
const MESSAGE = { role: "user", text: "Who built the Great Pyramid?" };

const INVALID_FIELDS = {
  "a missing userId": { userId: undefined },
  "a userId that is not a UUID": { userId: "server" },
  "a blank question": { question: " \n" },
  "a question that is not a string": { question: 7 },
  "a question of 1,001 characters": { question: "a".repeat(1001) },
  "an empty article list": { articles: [] },
  "a list of six articles": { articles: Array(6).fill(ARTICLE) },
  "an article without an id": { articles: [{ title: "Khufu", text: "A king." }] },
  "an article of 8,001 characters": { articles: [{ ...ARTICLE, text: "a".repeat(8001) }] },
  "a history of five messages": { history: Array(5).fill(MESSAGE) },
  "a history message with the system role": { history: [{ ...MESSAGE, role: "system" }] },
  "a history message of 2,001 characters": { history: [{ ...MESSAGE, text: "a".repeat(2001) }] },
};

async function assertNothingSpent(backend) {
  assert.equal(await getMessageCount(backend, "server"), 0);
  assert.equal(backend.model.requests.length, 0);
}

test("a question gets an answer with its citations", async (t) => {
  const { url } = await startBackendForTest(t);
  const { body } = await postChat(url);
  assert.deepEqual(body, {
    answer: "Khufu was a king. He built at Giza.",
    citedArticleIds: ["khufu"],
  });
});

test("a request at every limit is accepted, with a hieroglyph as one character", async (t) => {
  const { url } = await startBackendForTest(t);
  const response = await postChat(url, {
    question: "𓂀".repeat(1000),
    articles: Array(5).fill({ ...ARTICLE, text: "𓂀".repeat(8000) }),
    history: Array(4).fill({ ...MESSAGE, text: "𓂀".repeat(2000) }),
  });
  assert.equal(getOutcome(response), "200");
});

for (const [description, fields] of Object.entries(INVALID_FIELDS)) {
  test(`${description} is refused before any count or model call`, async (t) => {
    const backend = await startBackendForTest(t);
    assert.equal(getOutcome(await postChat(backend.url, fields)), "400 invalid_request");
    await assertNothingSpent(backend);
  });
}

for (const body of ['{"userId":', "", "null", "[]"]) {
  test(`the body '${body}' is refused before any count or model call`, async (t) => {
    const backend = await startBackendForTest(t);
    assert.equal(getOutcome(await postRawBody(backend.url, body)), "400 invalid_request");
    await assertNothingSpent(backend);
  });
}

test("a body that is not sent as application/json is refused", async (t) => {
  const { url } = await startBackendForTest(t);
  const response = await postChat(url, {}, { "Content-Type": "text/plain" });
  assert.equal(getOutcome(response), "400 invalid_request");
});

test("a body over 256 kB is refused before any count or model call", async (t) => {
  const backend = await startBackendForTest(t);
  const response = await postChat(backend.url, { padding: "a".repeat(256 * 1024) });
  assert.equal(getOutcome(response), "413 body_too_large");
  await assertNothingSpent(backend);
});

test("a validation error names the field and its limit", async (t) => {
  const { url } = await startBackendForTest(t);
  const { body } = await postChat(url, { articles: [{ ...ARTICLE, text: "a".repeat(8001) }] });
  assert.equal(body.error.message, "articles.0.text must have at most 8000 characters.");
});
