import { startTestBackend } from "./test-backend.js";

export const USER_ID = "3f2b8c1e-7a4d-4e0b-9c55-d1a2b3c4d5e6";

export const ARTICLES = [
  { id: "khufu", title: "Khufu", text: "Khufu was a king. He built at Giza. His son succeeded." },
  { id: "giza", title: "Giza", text: "Giza is a plateau with three large pyramids." },
];

/** Starts a test backend that closes when the test ends. */
export async function startBackendForTest(testContext, env) {
  const backend = await startTestBackend({ env });
  testContext.after(backend.close);
  return backend;
}

export async function postRawBody(url, body, headers) {
  const response = await fetch(`${url}/chat`, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body,
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

/** Posts a valid chat request, with `fields` replacing its defaults. */
export function postChat(url, fields, headers) {
  const body = { userId: USER_ID, question: "Who was Khufu?", articles: ARTICLES, ...fields };
  return postRawBody(url, JSON.stringify(body), headers);
}

/** Returns "200", or the status and the error code, such as "429 daily_limit". */
export function getOutcome({ status, body }) {
  return body.error ? `${status} ${body.error.code}` : String(status);
}

/** `counterKey` is a user id or "server". */
export async function getMessageCount({ schema }, counterKey) {
  const [row] = await schema.queryRows(
    "SELECT message_count FROM chat_daily_counters WHERE counter_key = $1",
    [counterKey],
  );
  return row?.message_count ?? 0;
}
