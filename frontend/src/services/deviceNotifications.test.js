import * as Notifications from "expo-notifications";
import { deviceNotifications } from "./deviceNotifications.js";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
  getNotificationChannelAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  cancelScheduledNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

const REMINDER = { date: new Date(2027, 0, 12, 19), title: "Title", body: "Body", articleId: "ra" };

const getCallOrder = (mock) => mock.mock.invocationCallOrder[0];

test("the channel exists before the permission prompt", async () => {
  await deviceNotifications.requestPermission();

  expect(getCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
    getCallOrder(Notifications.requestPermissionsAsync),
  );
});

test("a blocked Android channel counts as a denied permission", async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValueOnce({ importance: 2 });

  expect(await deviceNotifications.requestPermission()).toBe(false);
});

test("a reminder is scheduled with a date trigger", async () => {
  await deviceNotifications.replaceSchedule([REMINDER]);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { title: "Title", body: "Body", data: { articleId: "ra" } },
    trigger: { type: "date", channelId: "reminders", date: REMINDER.date },
  });
});

test("a new schedule changes only what differs from the pending one", async () => {
  await deviceNotifications.replaceSchedule([REMINDER]);
  const [pendingRequest] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    pendingRequest,
    { identifier: "today" },
  ]);

  await deviceNotifications.replaceSchedule([REMINDER]);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([["today"]]);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test("the tap that launched the app reaches a later subscriber", () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { articleId: "ra" } } } },
  });
  const listener = jest.fn();

  deviceNotifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith("ra");
});
