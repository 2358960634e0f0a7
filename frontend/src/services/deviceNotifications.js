import * as Notifications from "expo-notifications";
import i18n from "../../i18n/index.js";

const CHANNEL_ID = "reminders";

/** Android 13 shows the permission prompt only once a channel exists. iOS ignores the call. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("reminders.channelName"),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const deviceNotifications = {
  async checkPermission() {
    return (await Notifications.getPermissionsAsync()).granted;
  },

  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  /** Cancels every pending notification, then schedules each `{ date, title, body, articleId }`. */
  async replaceSchedule(notifications) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (notifications.length > 0) await createChannel();
    for (const { date, title, body, articleId } of notifications) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, data: { articleId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          channelId: CHANNEL_ID,
          date,
        },
      });
    }
  },

  /**
   * Calls `listener(articleId)` for each tapped notification, including one that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      const articleId = response?.notification.request.content.data?.articleId;
      if (!articleId) return;
      Notifications.clearLastNotificationResponse();
      listener(articleId);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
