import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import {
  advanceTime,
  goBack,
  killApp,
  launchApp,
  navigateTo,
  press,
  renderApp,
  typeText,
} from "../../../test/renderApp.jsx";
import { ChatServerError } from "../../services/httpChat.js";
import { chatSlice, MAX_MESSAGE_COUNT, MAX_THREAD_COUNT, questionAdded } from "./chatSlice.js";
import { CHAT_TIMEOUT_MS } from "./chatThunks.js";

const QUESTION = "Who was Khufu?";
const CITATION = "Source: Khufu";

async function renderChat(options) {
  const settings = { hasChatConsent: true };
  const device = await renderApp({ account: "premium", path: "/chat", settings, ...options });
  return { device, ask: jest.spyOn(device.chat, "ask") };
}

async function sendQuestion(text = QUESTION) {
  await typeText("Your question", text);
  await press("Send");
}

test.each(["free", "owner", "lapsed"])(
  "the %s account sees the Upgrade prompt",
  async (account) => {
    await renderChat({ account });

    expect(screen.getByRole("button", { name: "Upgrade to Premium" })).toBeOnTheScreen();
    expect(screen.queryByLabelText("Your question")).toBeNull();
  },
);

test("declining the consent sends nothing and keeps the draft", async () => {
  const { ask } = await renderChat({ settings: {} });

  await sendQuestion();
  await press("Cancel");

  expect(ask).not.toHaveBeenCalled();
  expect(screen.getByDisplayValue(QUESTION)).toBeOnTheScreen();
});

test("consent withdrawn in Settings is asked for again", async () => {
  await renderChat();
  await navigateTo("/settings");
  await press(/Allow AI chat/, "switch");
  await goBack();

  await sendQuestion();

  expect(screen.getByText("Before you ask")).toBeOnTheScreen();
});

test("a follow-up sends the earlier subject and the last 4 messages", async () => {
  const { ask } = await renderChat();

  for (const text of [QUESTION, "Who was his father?", "When did he die?", "Where is he buried?"]) {
    await sendQuestion(text);
  }

  const [{ articles, history }] = ask.mock.lastCall;
  expect(articles[0].id).toBe("khufu");
  expect(history.map(({ role }) => role)).toEqual(["user", "assistant", "user", "assistant"]);
});

test("Ask about this article sends that article first", async () => {
  const { ask } = await renderChat({ path: "/article/djer" });

  await press("Ask about this article");
  await press("Summarise this article");

  expect(ask.mock.lastCall[0].articles[0].id).toBe("djer");
});

test("a question that matches nothing spends no message", async () => {
  const { ask } = await renderChat();

  await sendQuestion("qqqq zzzz");

  expect(screen.getByText(/^Nothing in the library matches/)).toBeOnTheScreen();
  expect(ask).not.toHaveBeenCalled();
});

test("a citation of an article that was not sent is dropped", async () => {
  const { ask } = await renderChat();
  ask.mockResolvedValue({ answer: "A king.", citedArticleIds: ["khufu", "beer"] });

  await sendQuestion();

  expect(screen.getAllByLabelText(/^Source: /)).toEqual([screen.getByLabelText(CITATION)]);
});

test("a screen reader announces a new answer", async () => {
  const { ask } = await renderChat();
  ask.mockResolvedValue({ answer: "A king.", citedArticleIds: ["khufu"] });

  await sendQuestion();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("A king.");
});

test("Markdown in an answer stays text", async () => {
  const answer = "![x](https://example.com/x.png) [y](https://example.com)";
  const { ask } = await renderChat();
  ask.mockResolvedValue({ answer, citedArticleIds: ["khufu"] });

  await sendQuestion();

  expect(screen.getByText(answer)).toBeOnTheScreen();
});

test.each([
  [new ChatServerError(429, "daily_limit"), /today's 50 messages/],
  [new ChatServerError(422, "no_answer"), /couldn't answer that/],
  [new ChatServerError(503, "database_unavailable"), /ran into a problem/],
  [new TypeError("Network request failed"), /couldn't be reached/],
])("%s fails the message with its own reason", async (error, reason) => {
  const { ask } = await renderChat();
  ask.mockRejectedValue(error);

  await sendQuestion();

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
});

test("a message fails after 30 s without an answer", async () => {
  await renderChat({ flags: { chat: "delay" } });
  await sendQuestion();

  await advanceTime(CHAT_TIMEOUT_MS);

  expect(screen.getByText("The answer took too long.")).toBeOnTheScreen();
});

test("Retry answers the question without repeating it", async () => {
  const { device } = await renderChat({ flags: { chat: "network" } });
  await sendQuestion();
  device.flags.chat = undefined;

  await press("Retry");

  expect(screen.getAllByText(QUESTION)).toHaveLength(1);
  expect(screen.getByLabelText(CITATION)).toBeOnTheScreen();
});

test("a message that was being sent when the app was killed is failed at the next launch", async () => {
  const { device } = await renderChat({ flags: { chat: "delay" } });
  await sendQuestion();
  await killApp(device);

  await launchApp(device, "/chat");

  expect(screen.getByText("The app closed before the answer came.")).toBeOnTheScreen();
});

test("the history stays readable offline", async () => {
  const { device } = await renderChat();
  await sendQuestion();

  act(() => device.network.setIsOnline(false));

  expect(screen.getByLabelText(CITATION)).toBeOnTheScreen();
});

test("a deleted thread leaves storage", async () => {
  const { device } = await renderChat();
  await sendQuestion();

  await press("Conversations");
  await press(`Delete conversation: ${QUESTION}`);
  await press("Delete");

  expect((await device.storage.getAllKeys()).filter((key) => key.includes("chatThread"))).toEqual(
    [],
  );
});

test("the counter appears near the limit", async () => {
  await renderChat();

  await typeText("Your question", "a".repeat(950));

  expect(screen.getByText("950 / 1,000")).toBeOnTheScreen();
});

describe("the size of the history", () => {
  function addQuestions(getThreadId) {
    const actions = Array.from({ length: 100 }, (_, index) =>
      questionAdded({
        threadId: getThreadId(index),
        text: "?",
        createdAt: new Date(index).toISOString(),
      }),
    );
    return actions.reduce(chatSlice.reducer, undefined).threads;
  }

  test("is capped in threads, and the newest stays", () => {
    const threads = addQuestions((index) => `thread-${index}`);

    expect(Object.keys(threads)).toHaveLength(MAX_THREAD_COUNT);
    expect(threads).toHaveProperty("thread-99");
  });

  test("is capped in messages", () => {
    expect(addQuestions(() => "thread").thread.messages).toHaveLength(MAX_MESSAGE_COUNT);
  });
});
