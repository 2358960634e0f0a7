import i18n from "../../../i18n/index.js";
import { getArticleOfTheDay } from "../library/suggestions.js";
import {
  selectAreSettingsUnknown,
  selectSettings,
  settingsChanged,
} from "../settings/settingsSlice.js";
import { listReminderDates } from "./reminderDates.js";

export const changeReminder = (changes) => (dispatch, getState) => {
  const { reminder } = selectSettings(getState());
  dispatch(settingsChanged({ reminder: { ...reminder, ...changes } }));
};

/** Turns reminders on only if the system grants the permission. */
export const enableReminders =
  () =>
  async (dispatch, _getState, { services: { notifications } }) => {
    const isGranted = await notifications.requestPermission().catch(() => false);
    dispatch(settingsChanged({ isNotificationDenied: !isGranted }));
    dispatch(changeReminder({ enabled: isGranted }));
  };

/** Turns reminders off if the permission was revoked, and replaces the pending notifications. */
export const rescheduleReminders =
  () =>
  async (dispatch, getState, { services: { notifications }, database }) => {
    if (selectAreSettingsUnknown(getState())) return;
    const getReminder = () => selectSettings(getState()).reminder;
    if (getReminder().enabled || selectSettings(getState()).isNotificationDenied) {
      const isGranted = await notifications.checkPermission();
      dispatch(settingsChanged({ isNotificationDenied: !isGranted }));
      if (!isGranted && getReminder().enabled) dispatch(changeReminder({ enabled: false }));
    }

    await notifications.replaceSchedule(
      listReminderDates(getReminder(), new Date()).map((date) => {
        const { id: articleId, title, summary } = getArticleOfTheDay(database, date);
        return {
          date,
          articleId,
          title: i18n.t("reminders.notification", { title }),
          body: summary,
        };
      }),
    );
  };
