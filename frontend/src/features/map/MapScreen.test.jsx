import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { isReaderShown } from "../../../test/readerActions.js";
import { database } from "../../../test/pack.js";
import { advanceTime, press, renderApp } from "../../../test/renderApp.jsx";

const queryButton = (name) => screen.queryByRole("button", { name });
const countThebesPlaces = () =>
  Number(queryButton(/^Thebes, \d+ places/).props.accessibilityLabel.match(/\d+/)[0]);

async function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime();
}

test("a pin lists the articles of its places", async () => {
  await renderApp({ path: "/map" });

  await press(/^Thebes, \d+ places/);

  expect(queryButton(/^Karnak, .*, locked$/)).toBeOnTheScreen();
});

test("an article of a pin opens in the reader", async () => {
  await renderApp({ path: "/map", account: "owner" });
  await press(/^Thebes, \d+ places/);

  await press(/^Karnak, c\./);

  expect(isReaderShown()).toBe(true);
});

test("a place chosen from a cluster gets a highlighted pin of its own", async () => {
  await renderApp({ path: "/map" });
  await press(/^Thebes, \d+ places/);

  await press("Deir el-Medina", "checkbox");

  expect(queryButton(/^Deir el-Medina, \d+ articles, highlighted$/)).toBeOnTheScreen();
});

test("the map of an article highlights its places", async () => {
  await renderApp({ path: "/map?articleId=hatshepsut" });

  expect(queryButton(/^Deir el-Bahari, .*, highlighted$/)).toBeOnTheScreen();
});

test("zooming out merges more places into a cluster", async () => {
  await renderApp({ path: "/map" });
  const initialCount = countThebesPlaces();

  await press("Zoom out");

  expect(countThebesPlaces()).toBeGreaterThan(initialCount);
});

test("a double tap on the Delta zooms in until Thebes is off the screen", async () => {
  await renderApp({ path: "/map" });

  await fireGesture("map-double-tap", [{ x: 300, y: 200 }]);

  expect(queryButton(/^Thebes, /)).toBeNull();
});

test("a drag northwards brings Meroë onto the screen", async () => {
  await renderApp({ path: "/map" });

  await fireGesture("map-pan", [{ translationY: 0 }, { translationY: 0 }, { translationY: -900 }]);

  expect(queryButton(/^Meroë, /)).toBeOnTheScreen();
});

test("swiping the panel down closes it", async () => {
  await renderApp({ path: "/map?articleId=hatshepsut" });

  await fireGesture("panel-swipe", [{ translationY: 80, velocityY: 0 }]);

  expect(screen.queryByRole("heading", { name: "Hatshepsut" })).toBeNull();
});

test("a row of the list expands to the articles of its place", async () => {
  await renderApp({ path: "/map?articleId=hatshepsut" });
  await press("Show as a list");

  await press(/^Deir el-Bahari, \d+ articles$/);

  expect(queryButton(/^Deir el-Bahari, .*, locked$/)).toBeOnTheScreen();
});

test("an article without places shows the empty state", async () => {
  const [{ id }] = database.all(
    "SELECT id FROM articles WHERE id NOT IN (SELECT articleId FROM article_places) LIMIT 1",
    [],
  );

  await renderApp({ path: `/map?articleId=${id}` });

  expect(screen.getByText("Not on the map")).toBeOnTheScreen();
});

test("an unknown articleId shows the not-found screen", async () => {
  await renderApp({ path: "/map?articleId=atlantis" });

  expect(screen.getByText("Lost in the sands")).toBeOnTheScreen();
});
