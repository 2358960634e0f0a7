import { act, fireEvent, screen } from "@testing-library/react-native";
import { isReaderShown } from "../../../test/readerActions.js";
import { advanceTime, press, renderApp, setAppState } from "../../../test/renderApp.jsx";
import { BILLING_TIMEOUT_MS } from "./billingThunks.js";

const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_BUTTON = "Start 3-day free trial";

const renderUpgrade = (options) => renderApp({ path: "/upgrade", ...options });
const listOffers = () => screen.queryAllByRole("radio");

test("each offer shows the price and period that Billing returns", async () => {
  await renderUpgrade();

  const [annual, monthly, library] = listOffers();
  expect(annual).toHaveTextContent(/\$29\.99per year/);
  expect(monthly).toHaveTextContent(/\$4\.99per month/);
  expect(library).toHaveTextContent(/\$14\.99once/);
});

test("a former subscriber is offered no trial", async () => {
  await renderUpgrade({ account: "lapsed" });

  expect(screen.getByRole("button", { name: "Subscribe for $29.99 per year" })).toBeOnTheScreen();
  expect(screen.queryByText(/free/)).toBeNull();
});

test("the screen says who wrote the articles", async () => {
  await renderUpgrade();

  expect(screen.getByText(/^An AI model wrote all/)).toBeOnTheScreen();
});

test("prices that never arrive become Prices unavailable", async () => {
  await renderUpgrade({ flags: { products: "hang" } });

  await advanceTime(BILLING_TIMEOUT_MS);

  expect(screen.getByText("Prices unavailable")).toBeOnTheScreen();
});

test("Retry brings the prices back", async () => {
  const device = await renderUpgrade({ flags: { products: "fail" } });
  device.flags.products = undefined;

  await press("Retry");

  expect(screen.getByRole("button", { name: TRIAL_BUTTON })).toBeOnTheScreen();
});

test("a purchase returns to the article that was asked for, now open", async () => {
  await renderApp({ path: "/article/khufu" });
  await press("Unlock all");

  await press(/^Library/, "radio");
  await press("Buy for $14.99");

  expect(isReaderShown()).toBe(true);
});

test("a double tap buys once", async () => {
  const device = await renderUpgrade();
  const purchase = jest.spyOn(device.billing, "purchase");
  const button = screen.getByRole("button", { name: TRIAL_BUTTON });

  act(() => [1, 2].forEach(() => fireEvent.press(button)));
  await advanceTime();

  expect(purchase).toHaveBeenCalledTimes(1);
});

test("a cancelled purchase shows no error", async () => {
  await renderUpgrade({ flags: { purchase: "cancelled" } });

  await press(TRIAL_BUTTON);

  expect(screen.queryByRole("alert")).toBeNull();
});

test.each([
  ["pending", /waiting for approval/],
  ["fail", /didn't go through/],
])("a purchase with the outcome %s is explained", async (purchase, message) => {
  await renderUpgrade({ flags: { purchase } });

  await press(TRIAL_BUTTON);

  expect(screen.getByRole("alert")).toHaveTextContent(message);
});

test("an owner is offered only Premium", async () => {
  await renderUpgrade({ account: "owner" });

  expect(listOffers()).toEqual(screen.getAllByRole("radio", { name: /^Premium/ }));
});

test("a subscriber is offered no second subscription", async () => {
  await renderUpgrade({ account: "trial" });

  expect(screen.getByText(/^Free until/)).toBeOnTheScreen();
  expect(listOffers()).toEqual([screen.getByRole("radio", { name: /^Library/ })]);
});

test.each([
  ["empty", /^No purchases were found/],
  ["fail", /^The store couldn't be reached/],
])("Restore reports the outcome %s", async (restore, message) => {
  await renderUpgrade({ flags: { restore } });

  await press("Restore");

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("Premium ends while the app stays open", async () => {
  await renderApp({ account: "trial", path: "/article/khufu" });

  jest.setSystemTime(Date.now() + 7 * DAY_MS);
  await advanceTime(60_000);

  expect(isReaderShown()).toBe(false);
});

test("a store that hangs does not delay the launch", async () => {
  await renderApp({ account: "owner", path: "/article/khufu", flags: { entitlement: "hang" } });

  expect(isReaderShown()).toBe(true);
});

test("a purchase approved in the background opens the library on return", async () => {
  const device = await renderApp({ path: "/article/khufu" });
  await device.billing.purchase("library");

  await setAppState("active");

  expect(isReaderShown()).toBe(true);
});
