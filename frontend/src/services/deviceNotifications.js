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

/** On Android the reader can block the app, which only `status` reflects, or just the channel. */
async function isAllowed({ status }) {
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return status === "granted" && channel?.importance !== Notifications.AndroidImportance.NONE;
}

const getIdentifier = ({ date, articleId }) => `${date.getTime()}-${articleId}`;

export const deviceNotifications = {
  async checkPermission() {
    return isAllowed(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createChannel();
    return isAllowed(await Notifications.requestPermissionsAsync());
  },

  /**
   * Makes `notifications`, each `{ date, title, body, articleId }`, the pending ones. Those already
   * pending are left alone, so suspending the app part of the way through loses none of them.
   */
  async replaceSchedule(notifications) {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    const pendingIds = requests.map(({ identifier }) => identifier);
    const expectedIds = notifications.map(getIdentifier);
    for (const identifier of pendingIds.filter((id) => !expectedIds.includes(id))) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }

    const additions = notifications.filter((item) => !pendingIds.includes(getIdentifier(item)));
    if (additions.length > 0) await createChannel();
    for (const { date, title, body, articleId } of additions) {
      await Notifications.scheduleNotificationAsync({
        identifier: getIdentifier({ date, articleId }),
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
