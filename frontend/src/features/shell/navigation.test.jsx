import { act, fireEvent, screen } from "@testing-library/react-native";
import { Keyboard, StyleSheet } from "react-native";
import { createDevice } from "../../../test/createDevice.js";
import { database } from "../../../test/pack.js";
import { isReaderShown } from "../../../test/readerActions.js";
import { killApp, launchApp, navigateTo, press, renderApp } from "../../../test/renderApp.jsx";

const FIRST_LAUNCH = { settings: { isOnboarded: false } };

const expectHome = () =>
  expect(screen.getByRole("heading", { name: "Ancient Egypt" })).toBeOnTheScreen();

afterEach(() => jest.restoreAllMocks());

describe("onboarding", () => {
  test("offers 8 topics", async () => {
    await renderApp(FIRST_LAUNCH);

    await press("Pick a starting topic");

    expect(screen.getAllByRole("button", { name: /\d+ articles/ })).toHaveLength(8);
  });

  test("leaves Home beneath the chosen topic", async () => {
    await renderApp(FIRST_LAUNCH);
    await press("Pick a starting topic");
    await press(/Pharaohs/);

    await press("Back");

    expectHome();
  });

  test("leads to reading in three taps through Surprise me", async () => {
    await renderApp(FIRST_LAUNCH);

    await press("Surprise me");
    await press(/^Use a free choice/);
    await press("Unlock and read");

    expect(isReaderShown()).toBe(true);
  });

  test("does not show on the second launch", async () => {
    const device = await renderApp(FIRST_LAUNCH);
    await press("Skip");
    await killApp(device);

    await launchApp(device);

    expectHome();
  });

  test("does not swallow a deep link on the first launch", async () => {
    await renderApp({ ...FIRST_LAUNCH, path: "/article/khufu" });

    expect(screen.getByRole("heading", { name: "Khufu" })).toBeOnTheScreen();
  });
});

test("Back from a deep link leads to Home", async () => {
  await renderApp({ path: "/article/khufu" });

  await press("Back");

  expectHome();
});

test.each(["/article/unknown", "/category/unknown", "/credits/unknown", "/no/such/route"])(
  "%s shows the not-found screen",
  async (path) => {
    await renderApp({ path });

    expect(screen.getByText("Lost in the sands")).toBeOnTheScreen();
  },
);

test("the tab bar gives way to the keyboard", async () => {
  const addListener = jest.spyOn(Keyboard, "addListener");
  await renderApp();
  expect(screen.getByText("Explore")).toBeOnTheScreen();

  act(() => {
    for (const [eventName, listener] of addListener.mock.calls) {
      if (eventName.endsWith("Show")) listener({ endCoordinates: { screenY: 500, height: 300 } });
    }
  });

  expect(screen.queryByText("Explore")).toBeNull();
});

test("a render error shows a recovery screen that leads back into the app", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  await renderApp();
  const queryPack = database.all;
  jest.spyOn(database, "all").mockImplementation((sql, parameters) => {
    if (sql.includes("article_credits")) throw new Error("database disk image is malformed");
    return queryPack(sql, parameters);
  });
  await navigateTo("/credits/khufu");
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  await press("Try again");

  expectHome();
});

test("a pack that cannot be opened can be tried again", async () => {
  const device = await createDevice();
  jest.spyOn(device.database, "open").mockRejectedValueOnce(new Error("No space left on device"));
  await launchApp(device);
  expect(screen.getByText(/^The library couldn't be opened/)).toBeOnTheScreen();

  await press("Try again");

  expectHome();
});

test("a save that cannot be stored is reported", async () => {
  const device = await renderApp({ path: "/article/khufu" });
  device.storage.shouldFail = (operation) => operation === "write";

  await press("Save article");

  expect(screen.getByText(/can't use this phone's storage/)).toBeOnTheScreen();
});

test("unreadable settings do not send a returning reader to onboarding", async () => {
  const device = await createDevice();
  device.storage.shouldFail = (_operation, key) => key === "seshat.settings";

  await launchApp(device);

  expectHome();
});

test("a sheet closes when another screen opens", async () => {
  await renderApp({ account: "owner", path: "/article/khufu" });
  await press("Contents");

  await navigateTo("/article/djer");

  expect(screen.queryByText("Introduction", { includeHiddenElements: true })).toBeNull();
});

describe("on a phone with a notch and a home bar", () => {
  const insets = { top: 59, bottom: 34, left: 0, right: 0 };

  async function renderWithInsets() {
    await renderApp();
    const [provider] = screen.UNSAFE_getAllByType("RNCSafeAreaProvider");
    fireEvent(provider, "insetsChange", {
      nativeEvent: { insets, frame: { x: 0, y: 0, width: 390, height: 844 } },
    });
  }

  /** The value of `property` in the style of the nearest ancestor of `element` that sets it. */
  function findInheritedStyle(element, property) {
    return (
      StyleSheet.flatten(element.props.style)?.[property] ??
      findInheritedStyle(element.parent, property)
    );
  }

  test("a title is below the status bar", async () => {
    await renderWithInsets();

    expect(findInheritedStyle(screen.getByText("Ancient Egypt"), "paddingTop")).toBeGreaterThan(
      insets.top,
    );
  });

  test("the tab bar is above the home bar", async () => {
    await renderWithInsets();

    expect(findInheritedStyle(screen.getByText("Explore"), "bottom")).toBe(insets.bottom);
  });
});
