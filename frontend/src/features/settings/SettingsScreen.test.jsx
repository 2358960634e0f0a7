import DateTimePicker from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { createDevice } from "../../../test/createDevice.js";
import { database } from "../../../test/pack.js";
import {
  advanceTime,
  killApp,
  launchApp,
  press,
  renderApp,
  setAppState,
} from "../../../test/renderApp.jsx";
import { getArticle } from "../../data/articles.js";

const DAY_MS = 24 * 60 * 60 * 1000;
const REMINDER_SWITCH = /Reading reminders/;

async function renderWithReminders() {
  const device = await renderApp({ path: "/settings" });
  await press(REMINDER_SWITCH, "switch");
  return device;
}

describe("reminders", () => {
  test("follow the chosen time", async () => {
    const { notifications } = await renderWithReminders();
    await press(/^Time/);

    act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 1, 7, 15)));
    await advanceTime();

    expect(notifications.getSchedule()[0].date.toTimeString()).toMatch(/^07:15/);
  });

  test("skip a weekday that is turned off", async () => {
    const { notifications } = await renderWithReminders();

    await press("Sunday", "checkbox");

    expect(new Set(notifications.getSchedule().map(({ date }) => date.getDay()))).toEqual(
      new Set([1, 2, 3, 4, 5, 6]),
    );
  });

  test("are cancelled when turned off", async () => {
    const { notifications } = await renderWithReminders();

    await press(REMINDER_SWITCH, "switch");

    expect(notifications.getSchedule()).toEqual([]);
  });

  test("drop the day on which the app is opened", async () => {
    const { notifications } = await renderWithReminders();
    const [firstReminder, secondReminder] = notifications.getSchedule();

    jest.setSystemTime(firstReminder.date.getTime() - DAY_MS / 4);
    await setAppState("active");

    expect(notifications.getSchedule()[0].date).toEqual(secondReminder.date);
  });

  test("turn off and link to Settings when the permission is revoked later", async () => {
    const device = await renderWithReminders();

    device.flags.notifications = "denied";
    await setAppState("active");

    expect(screen.getByRole("switch", { name: REMINDER_SWITCH })).not.toBeChecked();
    expect(screen.getByRole("link", { name: /Open Settings/ })).toBeOnTheScreen();
  });

  test("name an article and open it when tapped", async () => {
    const { notifications } = await renderWithReminders();
    const [reminder] = notifications.getSchedule();
    const { title } = getArticle(database, reminder.articleId);

    act(() => notifications.tapNotification(reminder));

    expect(reminder.title).toContain(title);
    expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
  });

  test("open their article from a cold start", async () => {
    const device = await createDevice();
    device.notifications.subscribeToTaps = (listener) => void listener("khufu");

    await launchApp(device);

    expect(screen.getByRole("heading", { name: "Khufu" })).toBeOnTheScreen();
  });
});

test("text size and theme are kept across launches", async () => {
  const device = await renderApp({ path: "/settings" });
  await press("Larger text");
  await press("Dark", "radio");
  await killApp(device);

  await launchApp(device, "/settings");

  expect(screen.getByText("115%")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked();
});

test("the theme also reaches the platform's own dialogs", async () => {
  const device = await renderApp({ path: "/settings" });

  await press("Dark", "radio");

  expect(device.applyNativeTheme).toHaveBeenLastCalledWith("dark");
});

test("Manage subscription opens this platform's store", async () => {
  await renderApp({ path: "/settings" });

  await press("Manage subscription");

  expect(openURL.mock.lastCall[0]).toContain(Platform.OS === "ios" ? "apple.com" : "google.com");
});

test("Delete local data waits for the confirmation", async () => {
  const device = await renderApp({ path: "/article/khufu" });
  await press("Save article");
  await killApp(device);
  await launchApp(device, "/settings");

  await press("Delete local data");
  expect(device.storage.readData("seshat.saved")).toHaveLength(1);
  await press("Delete");
  expect(device.storage.readData("seshat.saved")).toBeUndefined();
});

test.each([
  ["Credits and licences", "Natural Earth"],
  ["Terms of use", "Payments and refunds"],
  ["Privacy", "What chat sends"],
])("the row %s opens its screen", async (rowName, text) => {
  await renderApp({ path: "/settings" });

  await press(rowName);

  expect(screen.getByText(text)).toBeOnTheScreen();
});
