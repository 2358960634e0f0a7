/** Notifications in memory. `flags.notifications` set to "denied" refuses the permission. */
export function createFakeNotifications(flags = {}) {
  const listeners = new Set();
  const checkPermission = async () => flags.notifications !== "denied";
  let schedule = [];

  return {
    checkPermission,
    requestPermission: checkPermission,
    async replaceSchedule(notifications) {
      schedule = notifications;
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getSchedule: () => schedule,
    tapNotification: ({ articleId }) => listeners.forEach((listener) => listener(articleId)),
  };
}
