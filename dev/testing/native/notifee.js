/** Mock the native module of Notifee. The library's own JavaScript still validates each option. */
export function createNotifeeModule() {
  const triggersById = new Map();
  const deleteTriggers = async ids => ids.forEach(id => triggersById.delete(id));
  return {
    triggersById,
    ANDROID_API_LEVEL: 36,
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    stopForegroundService: jest.fn(async () => {}),
    requestPermission: jest.fn(),
    createTriggerNotification: jest.fn(async ({ id }, trigger) => triggersById.set(id, trigger)),
    getTriggerNotificationIds: async () => [...triggersById.keys()],
    cancelAllNotificationsWithIds: deleteTriggers,
    cancelTriggerNotificationsWithIds: deleteTriggers,
  };
}
