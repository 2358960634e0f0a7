import { ChatServerError } from "../frontend/src/services/httpChat.js";

const DELAY_MS = 35_000;

/** Answers from the first article sent. `flags.chat` is "limit" (429), "delay" or "network". */
export function createFakeChat(flags = {}) {
  return {
    async ask({ articles: [article] }) {
      if (flags.chat === "limit") throw new ChatServerError(429, "daily_limit");
      if (flags.chat === "network") throw new TypeError("Network request failed");
      if (flags.chat === "delay") await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
      const [openingSentences] = /^(?:.*?\w\w\.(?:\s|$)){0,2}/.exec(article.text);
      return { answer: openingSentences.trim() || article.title, citedArticleIds: [article.id] };
    },
  };
}
