import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { database } from "../../../test/pack.js";
import { isReaderShown } from "../../../test/readerActions.js";
import { advanceTime, press, renderApp } from "../../../test/renderApp.jsx";

const queryButton = (name) => screen.queryByRole("button", { name });

test("the timeline of an article opens at its highlighted event", async () => {
  await renderApp({ path: "/timeline?articleId=tutankhamun" });

  expect(queryButton(/^Tutankhamun becomes king, .*, highlighted$/)).toBeOnTheScreen();
});

test("the timeline of a dynasty opens at its highlighted band", async () => {
  await renderApp({ path: "/timeline?articleId=twenty-third-dynasty" });

  expect(queryButton(/^Twenty-third Dynasty, .*, highlighted$/)).toBeOnTheScreen();
});

test("a selected band leads to its article", async () => {
  await renderApp({ path: "/timeline", account: "owner" });
  await press(/^Third Dynasty, /);

  await press("Read the article");

  expect(screen.getAllByRole("heading", { name: "Third Dynasty" })).not.toHaveLength(0);
});

test("the next button selects the article's following event", async () => {
  await renderApp({ path: "/timeline?articleId=tutankhamun" });

  await press("This article's next event");

  expect(screen.getByText("c. 1327 BCE")).toBeOnTheScreen();
});

test("scrolling unmounts the bands that leave the visible range", async () => {
  await renderApp({ path: "/timeline" });

  fireEvent.scroll(screen.getByTestId("timeline-scroll"), {
    nativeEvent: { contentOffset: { x: 9000, y: 0 } },
  });

  expect(queryButton(/^Third Dynasty, /)).toBeNull();
});

test("an overflow button lists events that open their articles", async () => {
  await renderApp({ path: "/timeline?articleId=tutankhamun", account: "owner" });
  fireEvent.press(screen.getAllByRole("button", { name: /more events/ })[0]);
  await advanceTime();

  fireEvent.press(screen.getAllByRole("button", { name: /BCE/ }).at(-1));
  await advanceTime();

  expect(isReaderShown()).toBe(true);
});

test("a tap at the end of the overview jumps to the rediscovery", async () => {
  await renderApp({ path: "/timeline" });

  act(() => fireGestureHandler(getByGestureTestId("overview-scrub"), [{ x: 675 }]));

  expect(queryButton("Rediscovery, 1798–2026")).toBeOnTheScreen();
});

test("a screen reader steps the overview to the next period", async () => {
  await renderApp({ path: "/timeline" });

  fireEvent(screen.getByRole("slider"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });

  expect(screen.getByRole("slider")).toHaveAccessibilityValue({
    text: "First Intermediate Period",
  });
});

test("the list continues to the next period", async () => {
  await renderApp({ path: "/timeline" });
  await press("Show as a list");

  await press("Later: First Intermediate Period");

  expect(queryButton(/^Ninth Dynasty, .*, locked$/)).toBeOnTheScreen();
});

test("an article without events shows the empty state", async () => {
  const [{ id }] = database.all(
    "SELECT id FROM articles EXCEPT SELECT articleId FROM events EXCEPT SELECT id FROM periods",
    [],
  );

  await renderApp({ path: `/timeline?articleId=${id}` });

  expect(screen.getByText("Not on the timeline")).toBeOnTheScreen();
});
