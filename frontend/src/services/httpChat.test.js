import { createHttpChat } from "./httpChat.js";

function answerWith(status, body) {
  globalThis.fetch = jest.fn(async () => ({
    ok: status === 200,
    status,
    json: async () => JSON.parse(body),
  }));
}

const ask = () => createHttpChat("https://chat.example.com/").ask({ question: "Who was Ra?" });

test("a question is posted to /chat as JSON", async () => {
  answerWith(200, '{"answer":"The sun god.","citedArticleIds":["ra"]}');

  expect(await ask()).toEqual({ answer: "The sun god.", citedArticleIds: ["ra"] });
  expect(fetch).toHaveBeenCalledWith(
    "https://chat.example.com/chat",
    expect.objectContaining({ method: "POST", body: '{"question":"Who was Ra?"}' }),
  );
});

test("an error keeps the server's status and code", async () => {
  answerWith(429, '{"error":{"code":"daily_limit"}}');

  await expect(ask()).rejects.toMatchObject({ status: 429, code: "daily_limit" });
});

test("a page from a captive portal is not taken for an answer", async () => {
  answerWith(200, "<html></html>");

  await expect(ask()).rejects.toMatchObject({ name: "ChatServerError", code: null });
});

test("a missing address is named in the error", async () => {
  await expect(createHttpChat(undefined).ask({})).rejects.toThrow("EXPO_PUBLIC_CHAT_URL");
});
