import { act, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { getArticleBody } from "../src/data/articles.js";
import { parseBlocks } from "../src/features/reader/markdown/parseBlocks.js";
import { findUniqueBodyWord } from "../../dev/findUniqueBodyWord.js";
import { database } from "./pack.js";
import {
  chooseArticle,
  getLastScrollOffset,
  isReaderShown,
  layOutReader,
  SCROLL_RANGE,
  scrollReaderTo,
} from "./readerActions.js";
import {
  advanceTime,
  goBack,
  killApp,
  launchApp,
  navigateTo,
  press,
  renderApp,
  typeText,
} from "./renderApp.jsx";

test("acceptance check 1: choosing an article opens it and leaves 4 choices", async () => {
  await renderApp();

  await chooseArticle("khufu");

  expect(isReaderShown()).toBe(true);
  await goBack();
  expect(screen.getByText("4 free articles left")).toBeOnTheScreen();
});

test("acceptance check 2: reopening an unlocked article keeps 4 choices left", async () => {
  await renderApp();
  await chooseArticle("khufu");
  await goBack();

  for (let count = 0; count < 3; count += 1) {
    await navigateTo("/article/khufu");
    expect(isReaderShown()).toBe(true);
    await goBack();
  }

  expect(screen.getByText("4 free articles left")).toBeOnTheScreen();
});

test("acceptance check 3: with five unlocks used, a locked article offers only Upgrade", async () => {
  await renderApp();
  for (const articleId of ["djer", "djet", "den", "huni", "khaba"]) {
    await chooseArticle(articleId);
    await goBack();
  }

  await navigateTo("/article/khufu");

  expect(screen.getByRole("button", { name: "Upgrade to read" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /free choice|Unlock all/ })).toBeNull();
});

test("acceptance check 4: a legacy allowance of 10 with 3 unlocked shows 7 left", async () => {
  await renderApp({ account: "legacy" });

  expect(screen.getByText("7 free articles left")).toBeOnTheScreen();
});

test("acceptance check 5: an owner in airplane mode gets the full text and pictures", async () => {
  const { text } = parseBlocks(getArticleBody(database, "khufu").bodyMarkdown).at(-1);
  await renderApp({ account: "owner", flags: { network: "offline", entitlement: "fail" } });

  await navigateTo("/article/khufu");

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /^View picture/ }).length).toBeGreaterThan(1);
});

test("acceptance check 6: a word in one article's body lists it with the word highlighted", async () => {
  const { word, title } = findUniqueBodyWord(database);
  await renderApp({ path: "/search" });

  await typeText("Search the library", word);
  await advanceTime(200);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getAllByTestId("search-highlight")[0]).toHaveTextContent(new RegExp(word, "i"));
});

test("acceptance check 7: after a kill, the continue card reopens the article at 60%", async () => {
  const device = await renderApp({ account: "owner", path: "/article/khufu" });
  await layOutReader();
  scrollReaderTo(0.6 * SCROLL_RANGE);
  await advanceTime(2000);
  await killApp(device);

  await launchApp(device);
  await press(/60%/);
  await layOutReader();

  expect(getLastScrollOffset()).toBeCloseTo(0.6 * SCROLL_RANGE);
});

test("acceptance check 8: without prices, Upgrade offers Retry and a Restore that works", async () => {
  await renderApp({ path: "/upgrade", flags: { products: "fail" } });
  expect(screen.getByText("Prices unavailable")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();

  await press("Restore");

  expect(screen.getByText("Library owner")).toBeOnTheScreen();
});

test("acceptance check 9: Restore in Settings brings back ownership after a reinstall", async () => {
  await renderApp({ path: "/settings" });

  await press("Restore Purchases");

  expect(screen.getByText("Your library purchase is restored.")).toBeOnTheScreen();
  await navigateTo("/article/khufu");
  expect(isReaderShown()).toBe(true);
});

test("acceptance check 10: offline, chat disables its input and says that it needs internet", async () => {
  const device = await renderApp({ account: "premium", path: "/chat" });

  act(() => device.network.setIsOnline(false));

  expect(screen.getByText("Chat needs internet")).toBeOnTheScreen();
  expect(screen.getByLabelText("Your question")).toBeDisabled();
});

test("acceptance check 11: an answer has the warning and a citation that opens its article", async () => {
  await renderApp({ account: "premium", path: "/chat" });

  await typeText("Your question", "Who was Khufu?");
  await press("Send");
  await press("Agree and continue");

  expect(screen.getByText(/^AI answers can be wrong/)).toBeOnTheScreen();
  await press("Source: Khufu");
  expect(screen.getByRole("heading", { name: "Khufu" })).toBeOnTheScreen();
});

test("acceptance check 12: a denied permission reverts the toggle and links to Settings", async () => {
  await renderApp({ path: "/settings", flags: { notifications: "denied" } });

  await press(/Reading reminders/, "switch");

  expect(screen.getByRole("switch", { name: /Reading reminders/ })).not.toBeChecked();
  await press(/Open Settings/, "link");
  expect(openSettings).toHaveBeenCalled();
});
