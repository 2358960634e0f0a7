import * as v from "valibot";

const answerSchema = v.object({ answer: v.string(), citedArticleIds: v.array(v.string()) });
const errorSchema = v.object({ error: v.object({ code: v.string() }) });

/** The chat server answered with an error. `code` is the one in its body, if it sent any. */
export class ChatServerError extends Error {
  constructor(status, code) {
    super(`The chat server answered with status ${status} and code ${code}`);
    this.name = "ChatServerError";
    this.status = status;
    this.code = code;
  }
}

export function createHttpChat(baseUrl) {
  return {
    /** Resolves to `{ answer, citedArticleIds }`. docs/backend.md describes `request`. */
    async ask(request, signal) {
      if (!baseUrl) throw new Error("EXPO_PUBLIC_CHAT_URL is not set");
      const response = await fetch(`${baseUrl.replace(/\/$/, "")}/chat`, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify(request),
        signal,
      });
      // A proxy in front of the server may answer with HTML.
      const body = await response.json().catch(() => null);
      if (response.ok && v.is(answerSchema, body)) return body;
      throw new ChatServerError(response.status, v.is(errorSchema, body) ? body.error.code : null);
    },
  };
}
