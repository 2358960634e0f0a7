import { fireEvent, screen } from "@testing-library/react-native";
import { findUniqueBodyWord } from "../../../../dev/findUniqueBodyWord.js";
import { database } from "../../../test/pack.js";
import { advanceTime, goBack, press, renderApp, typeText } from "../../../test/renderApp.jsx";
import { searchHistorySlice, searchRecorded } from "./searchHistorySlice.js";

const FIELD_LABEL = "Search the library";
const KHUFU_ROW = /^Khufu, /;

async function searchFor(query, account) {
  await renderApp({ account, path: "/search" });
  await typeText(FIELD_LABEL, query);
  await advanceTime(200);
}

test("results wait for a 200 ms pause in typing", async () => {
  await renderApp({ path: "/search" });
  fireEvent.changeText(screen.getByLabelText(FIELD_LABEL), "Khufu");

  await advanceTime(199);
  expect(screen.queryByLabelText(KHUFU_ROW)).toBeNull();
  await advanceTime(1);
  expect(screen.getByLabelText(KHUFU_ROW)).toBeOnTheScreen();
});

test("a row says which alias matched", async () => {
  await searchFor("Cheops");

  expect(screen.getByText("Also known as Cheops")).toBeOnTheScreen();
});

test("a misspelling says what was searched for", async () => {
  await searchFor("Sneferru");

  expect(screen.getByText("Showing results for “Sneferu”")).toBeOnTheScreen();
});

test("no results suggests the categories", async () => {
  await searchFor("qqqqzzzz");

  expect(screen.getByRole("button", { name: /^Pharaohs/ })).toBeOnTheScreen();
  expect(screen.getByText("No results")).toBeOnTheScreen();
});

test("Titles only leaves out a body match", async () => {
  await searchFor(findUniqueBodyWord(database).word);

  await press("Titles only", "radio");

  expect(screen.getByText("No results")).toBeOnTheScreen();
});

test("a body match in a readable article opens at the match", async () => {
  const { word, title } = findUniqueBodyWord(database);
  await searchFor(word, "owner");

  fireEvent.press(screen.getByText(title));
  await advanceTime();

  expect(screen.getByText(/^1 of \d+$/)).toBeOnTheScreen();
});

test("Back from an article returns to the same results", async () => {
  await searchFor("Khufu");
  await press(KHUFU_ROW);

  await goBack();

  expect(screen.getByLabelText(KHUFU_ROW)).toBeOnTheScreen();
});

test("an opened search is offered again when the field is empty", async () => {
  await searchFor("cheops");
  await press(KHUFU_ROW);
  await goBack();

  await press("Clear search");
  await advanceTime(200);

  expect(screen.getByRole("button", { name: "cheops" })).toBeOnTheScreen();
});

test("the history keeps the last 20 searches", () => {
  const actions = Array.from({ length: 25 }, (_, index) => searchRecorded({ query: `q${index}` }));

  const history = actions.reduce(searchHistorySlice.reducer, []);

  expect([history.length, history[0].query]).toEqual([20, "q24"]);
});
