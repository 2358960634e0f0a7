import * as Notifications from "expo-notifications";
import { deviceNotifications } from "./deviceNotifications.js";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

const getCallOrder = (mock) => mock.mock.invocationCallOrder[0];

test("the channel exists before the permission prompt", async () => {
  await deviceNotifications.requestPermission();

  expect(getCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
    getCallOrder(Notifications.requestPermissionsAsync),
  );
});

test("a new schedule cancels the old one and uses date triggers", async () => {
  const date = new Date(2027, 0, 12, 19);

  await deviceNotifications.replaceSchedule([
    { date, title: "Title", body: "Body", articleId: "ra" },
  ]);

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: "Title", body: "Body", data: { articleId: "ra" } },
    trigger: { type: "date", channelId: "reminders", date },
  });
});

test("the tap that launched the app reaches a later subscriber", () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { articleId: "ra" } } } },
  });
  const listener = jest.fn();

  deviceNotifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith("ra");
});
