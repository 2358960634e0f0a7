import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Speech from "expo-speech";
import { BackHandler, Platform, ScrollView, Share } from "react-native";
import { database } from "../../../test/pack.js";
import {
  getLastScrollOffset,
  HEADER_HEIGHT,
  layOutReader,
  SCROLL_RANGE,
  scrollReaderTo,
} from "../../../test/readerActions.js";
import {
  advanceTime,
  goBack,
  navigateTo,
  press,
  renderApp,
  setAppState,
  typeText,
} from "../../../test/renderApp.jsx";
import { getArticle } from "../../data/articles.js";
import { loadArticleContent } from "./loadArticleContent.js";
import { markdownRules } from "./markdown/markdownRules.jsx";

const TOP_BAR_HEIGHT = 64;
const BLOCK_HEIGHT = 200;
const { blocks } = loadArticleContent(database, "khufu");
const headingIndex = blocks.findIndex(({ headingLevel }) => headingLevel === 2);

const getBlockOffset = (blockIndex, blockHeight = BLOCK_HEIGHT) =>
  HEADER_HEIGHT + blockIndex * blockHeight - TOP_BAR_HEIGHT;
const getStoredFraction = (device) => device.storage.readData("seshat.reading")[0].scrollFraction;

async function openReader() {
  const device = await renderApp({ account: "owner", path: "/article/khufu" });
  await layOutReader();
  return device;
}

describe("the position", () => {
  test.each([
    ["after 2 s", () => advanceTime(2000)],
    ["on leaving", goBack],
    ["on backgrounding", () => setAppState("background")],
  ])("is saved %s", async (_name, triggerSave) => {
    const device = await openReader();
    scrollReaderTo(SCROLL_RANGE / 2);

    await triggerSave();

    expect(getStoredFraction(device)).toBe(0.5);
  });

  test("is not overwritten by a scroll event before it is restored", async () => {
    const device = await openReader();
    scrollReaderTo(SCROLL_RANGE / 2);
    await goBack();

    await navigateTo("/article/khufu");
    scrollReaderTo(0);
    await advanceTime(2000);

    expect(getStoredFraction(device)).toBe(0.5);
  });

  test("is saved without rendering the text again", async () => {
    await openReader();
    const renderText = jest.spyOn(markdownRules, "text");

    scrollReaderTo(SCROLL_RANGE / 2);
    await advanceTime(2000);

    expect(renderText).not.toHaveBeenCalled();
  });

  test("stays on the same paragraph when the text size changes", async () => {
    await openReader();
    scrollReaderTo(getBlockOffset(4));

    await press("Text size and theme");
    await press("Larger text");
    await layOutReader({ blockHeight: 300 });

    expect(getLastScrollOffset()).toBe(getBlockOffset(4, 300));
  });

  test("is left alone on the way back from a link", async () => {
    await openReader();
    scrollReaderTo(getBlockOffset(4));
    await navigateTo("/article/sneferu");
    ScrollView.prototype.scrollTo.mockClear();

    await goBack();

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});

describe("contents", () => {
  test("marks the current section", async () => {
    await openReader();
    scrollReaderTo(getBlockOffset(headingIndex + 1));

    await press("Contents");

    expect(
      screen.getByLabelText(`${blocks[headingIndex].text}, current section`),
    ).toBeOnTheScreen();
  });

  test("scrolls to the chosen section", async () => {
    await openReader();

    await press("Contents");
    await press(blocks[headingIndex].text);

    expect(getLastScrollOffset()).toBe(getBlockOffset(headingIndex));
  });
});

describe("find in article", () => {
  const matchCount = blocks.flatMap(({ text }) => text.match(/khufu/gi) ?? []).length;

  async function findKhufu() {
    await openReader();
    await press("Find in article");
    await typeText("Find in article", "khufu");
  }

  test("counts the matches and steps forward", async () => {
    await findKhufu();

    await press("Next match");

    expect(screen.getByText(`2 of ${matchCount}`)).toBeOnTheScreen();
  });

  test("takes over the back button on Android only, and closes on it", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await openReader();
    addListener.mockClear();
    await press("Find in article");

    act(() => addListener.mock.calls.forEach(([, listener]) => listener()));

    expect(screen.queryByLabelText("Close find") === null).toBe(Platform.OS === "android");
  });

  test("wraps from the first match to the last", async () => {
    await findKhufu();

    await press("Previous match");

    expect(screen.getByText(`${matchCount} of ${matchCount}`)).toBeOnTheScreen();
  });
});

describe("read aloud", () => {
  test("continues with the next paragraph", async () => {
    await openReader();
    await press("Read aloud");

    act(() => Speech.speak.mock.lastCall[1].onDone());

    const paragraphs = blocks.map(({ text }) => text).filter(Boolean);
    expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(paragraphs.slice(0, 2));
  });

  test("stops when another screen opens", async () => {
    await openReader();
    await press("Read aloud");

    await navigateTo("/credits/khufu");

    expect(Speech.stop).toHaveBeenCalled();
  });
});

test("a shared citation holds the title, summary, source and licence", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await openReader();

  await press("Share");

  const { title, summary } = getArticle(database, "khufu");
  for (const part of [title, summary, "The Seshat library", "CC BY-SA 4.0"]) {
    expect(share.mock.lastCall[0].message).toContain(part);
  }
});

test("a long press on a link shows that article's summary", async () => {
  await openReader();

  fireEvent(screen.getAllByRole("link", { name: "Sneferu" })[0], "longPress");

  expect(screen.getByText(getArticle(database, "sneferu").summary)).toBeOnTheScreen();
});

test("tapping a picture shows its caption and credit", async () => {
  const { cover } = loadArticleContent(database, "khufu");
  await openReader();

  await press(`View picture: ${cover.caption}`);

  expect(screen.getByText(`${cover.author} · ${cover.licence}`)).toBeOnTheScreen();
});

test("an article without places or events has no Map or Timeline button", async () => {
  const [{ id }] = database.all(
    `SELECT id FROM articles WHERE id NOT IN (
       SELECT articleId FROM article_places UNION SELECT articleId FROM events UNION SELECT id FROM periods)`,
    [],
  );

  await renderApp({ account: "owner", path: `/article/${id}` });

  expect(screen.getByRole("button", { name: "Connections" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^(Map|Timeline)$/ })).toBeNull();
});
