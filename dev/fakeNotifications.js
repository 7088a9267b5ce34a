/** Keeps scheduled notifications in memory, where a test reads them with getScheduledNotifications. */
export function createFakeNotifications() {
  const notificationsById = new Map();
  return {
    requestPermission: async () => true,
    async scheduleNotification(notification) {
      notificationsById.set(notification.id, notification);
    },
    listScheduledIds: async () => [...notificationsById.keys()],
    cancelNotifications: async ids => ids.forEach(id => notificationsById.delete(id)),
    getScheduledNotifications: () => [...notificationsById.values()],
  };
}
