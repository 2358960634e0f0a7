import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

const SENTENCE_COUNT = 2;
const sentenceSegmenter = new Intl.Segmenter("en", { granularity: "sentence" });

function getOpeningSentences(text) {
  const [firstParagraph] = text.trim().split("\n");
  return [...sentenceSegmenter.segment(firstParagraph)]
    .slice(0, SENTENCE_COUNT)
    .map(({ segment }) => segment)
    .join("")
    .trim();
}

/** Sends a chat completion. An object as `content` is encoded as JSON. */
export function sendCompletion(response, { content, finishReason = "stop", refusal = null }) {
  const text = typeof content === "string" ? content : JSON.stringify(content);
  const message = { role: "assistant", content: text ?? null, refusal };
  response.writeHead(200, { "Content-Type": "application/json" });
  response.end(
    JSON.stringify({
      id: "chatcmpl-fake",
      object: "chat.completion",
      created: Math.floor(Date.now() / 1000),
      model: "fake",
      choices: [{ index: 0, message, finish_reason: finishReason }],
    }),
  );
}

/** Answers with the opening sentences of the first article in the prompt, and cites it. */
export function respondFromFirstArticle(response, requestBody) {
  const [article] = JSON.parse(requestBody.messages.at(-1).content).articles;
  const content = { answer: getOpeningSentences(article.text), citedArticleIds: [article.id] };
  sendCompletion(response, { content });
}

/**
 * Starts an OpenAI-compatible chat-completions server on the loopback interface.
 *
 * `respond(response, requestBody)` writes each HTTP response, and `setResponder` replaces it.
 * `env` holds the backend's three MODEL_ settings. `requests` lists each `{ headers, body }`.
 */
export async function startFakeModel({ port = 0, respond = respondFromFirstArticle } = {}) {
  const requests = [];
  let responder = respond;

  const server = createServer(async (request, response) => {
    if (request.method !== "POST" || request.url !== "/v1/chat/completions") {
      response.writeHead(404).end();
      return;
    }
    try {
      const body = await json(request);
      requests.push({ headers: request.headers, body });
      await responder(response, body);
    } catch (error) {
      response.writeHead(400).end(error.message);
    }
  });
  await once(server.listen(port, "127.0.0.1"), "listening");
  const baseUrl = `http://127.0.0.1:${server.address().port}/v1`;

  function setResponder(nextResponder) {
    responder = nextResponder;
  }

  async function close() {
    server.close();
    server.closeAllConnections();
    await once(server, "close");
  }

  const env = { MODEL_BASE_URL: baseUrl, MODEL_API_KEY: "fake-api-key", MODEL_NAME: "fake" };
  return { baseUrl, env, requests, setResponder, close };
}
