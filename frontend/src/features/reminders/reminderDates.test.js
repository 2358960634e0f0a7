import { getISODay } from "date-fns/getISODay";
import { listReminderDates } from "./reminderDates.js";

const DAILY_REMINDER = { enabled: true, timeOfDay: "19:30", weekdays: [1, 2, 3, 4, 5, 6, 7] };
const MONDAY_MORNING = new Date(2027, 0, 11, 8);

test("the first reminder is tomorrow, although today's time is still to come", () => {
  expect(listReminderDates(DAILY_REMINDER, MONDAY_MORNING)[0]).toEqual(
    new Date(2027, 0, 12, 19, 30),
  );
});

test("reminders fall only on the chosen ISO weekdays", () => {
  const dates = listReminderDates({ ...DAILY_REMINDER, weekdays: [1, 7] }, MONDAY_MORNING);

  expect(new Set(dates.map(getISODay))).toEqual(new Set([1, 7]));
});

test("reminders keep their local time across a daylight saving change", () => {
  const dates = listReminderDates(DAILY_REMINDER, new Date(2027, 2, 20, 8));

  expect(new Set(dates.map((date) => date.getTimezoneOffset())).size).toBe(2);
  expect(new Set(dates.map((date) => date.toTimeString().slice(0, 5)))).toEqual(new Set(["19:30"]));
});

test("there are fewer reminders than the 64 that iOS keeps", () => {
  expect(listReminderDates(DAILY_REMINDER, MONDAY_MORNING).length).toBeLessThan(64);
});

test.each([{ enabled: false }, { weekdays: [] }])("%j schedules nothing", (changes) => {
  expect(listReminderDates({ ...DAILY_REMINDER, ...changes }, MONDAY_MORNING)).toEqual([]);
});
