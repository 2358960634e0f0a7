import { fireEvent, screen } from "@testing-library/react-native";
import { createDevice } from "../../../test/createDevice.js";
import {
  advanceTime,
  goBack,
  launchApp,
  navigateTo,
  press,
  renderApp,
} from "../../../test/renderApp.jsx";

const getRow = (title) => screen.getByRole("button", { name: new RegExp(`^${title}, Saved`) });
const listTitles = () =>
  screen.queryAllByLabelText(/, Saved /).map((row) => row.props.accessibilityLabel.split(",")[0]);

async function renderWithSavedArticles() {
  const device = await renderApp();
  for (const articleId of ["khufu", "djer"]) {
    await navigateTo(`/article/${articleId}`);
    await press("Save article");
    await goBack();
  }
  await navigateTo("/saved");
  return device;
}

test("the empty state explains how to save", async () => {
  await renderApp({ path: "/saved" });

  expect(screen.getByText(/^Tap the bookmark/)).toBeOnTheScreen();
});

test("the newest saved article comes first", async () => {
  await renderWithSavedArticles();

  expect(listTitles()).toEqual(["Djer", "Khufu"]);
});

test("a swipe removes an article", async () => {
  await renderWithSavedArticles();

  fireEvent(getRow("Khufu"), "swipeableOpen");
  await advanceTime();

  expect(listTitles()).toEqual(["Djer"]);
});

test("Undo after the screen-reader action restores the article in its old position", async () => {
  const device = await renderWithSavedArticles();
  fireEvent(getRow("Khufu"), "accessibilityAction", { nativeEvent: { actionName: "remove" } });
  await advanceTime();

  await press("Undo");

  expect(device.storage.readData("seshat.saved")).toMatchObject([
    { articleId: "djer" },
    { articleId: "khufu" },
  ]);
});

test("a saved article that the pack no longer has is hidden, and kept in storage", async () => {
  const device = await createDevice();
  const savedAt = new Date().toISOString();
  device.storage.writeData("seshat.saved", [{ articleId: "removed-article", savedAt }]);
  await launchApp(device, "/article/khufu");
  await press("Save article");

  await navigateTo("/saved");

  expect(listTitles()).toEqual(["Khufu"]);
  expect(device.storage.readData("seshat.saved")).toContainEqual({
    articleId: "removed-article",
    savedAt,
  });
});
