import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { advanceTime, navigateTo, press } from "./renderApp.jsx";

const VIEWPORT_HEIGHT = 800;
export const SCROLL_RANGE = 5000;
export const HEADER_HEIGHT = 500;

function reportLayout(element, layout) {
  fireEvent(element, "layout", { nativeEvent: { layout: { x: 0, y: 0, width: 390, ...layout } } });
}

/** Sends the layout events that a phone sends once the reader has rendered. */
export async function layOutReader({ blockHeight = 200 } = {}) {
  reportLayout(screen.getByTestId("article-scroll"), { height: VIEWPORT_HEIGHT });
  reportLayout(screen.getByTestId("article-header"), { height: HEADER_HEIGHT });
  for (const block of screen.getAllByTestId("article-block")) {
    reportLayout(block, { height: blockHeight });
  }
  reportLayout(screen.getByTestId("article-end"), { y: VIEWPORT_HEIGHT + SCROLL_RANGE, height: 0 });
  await advanceTime();
}

export function scrollReaderTo(y) {
  fireEvent.scroll(screen.getByTestId("article-scroll"), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: VIEWPORT_HEIGHT + SCROLL_RANGE },
    },
  });
}

/** The offset to which the app last scrolled a ScrollView. */
export function getLastScrollOffset() {
  return ScrollView.prototype.scrollTo.mock.lastCall[0].y;
}

export function isReaderShown() {
  return screen.queryByTestId("article-scroll") !== null;
}

export async function chooseArticle(articleId) {
  await navigateTo(`/article/${articleId}`);
  await press(/^Use a free choice/);
  await press("Unlock and read");
}
