import { addDays } from "date-fns/addDays";
import { getISODay } from "date-fns/getISODay";
import { set } from "date-fns/set";

// iOS keeps 64 pending notifications. Each launch schedules this many afresh.
const MAX_REMINDER_COUNT = 28;

/** The local time `timeOfDay`, "HH:mm", on the calendar day of `date`. */
export function applyTimeOfDay(date, timeOfDay) {
  const [hours, minutes] = timeOfDay.split(":").map(Number);
  return set(date, { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** The next reminders, from tomorrow onwards: the app is open on the day of `now`. */
export function listReminderDates({ enabled, timeOfDay, weekdays }, now) {
  if (!enabled || weekdays.length === 0) return [];
  const dates = [];
  for (let dayOffset = 1; dates.length < MAX_REMINDER_COUNT; dayOffset += 1) {
    const date = applyTimeOfDay(addDays(now, dayOffset), timeOfDay);
    if (weekdays.includes(getISODay(date))) dates.push(date);
  }
  return dates;
}
