import notifee, {
  AlarmType,
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { i18n } from '../../locales/i18n';
import { LIGHT_COLORS } from '../../theme/colorSchemes';

/** Android may start these with no screen open, so call this when the bundle loads. */
export function registerBackgroundTasks() {
  // The task lasts until stopForegroundService is called.
  notifee.registerForegroundService(() => new Promise(() => {}));
  // Pressing a notification only opens the app, but Notifee warns when there is no handler.
  notifee.onBackgroundEvent(async () => {});
}

async function buildAndroidOptions(channelId, importance) {
  const name = i18n.t(`capture:notifications.channels.${channelId}`);
  await notifee.createChannel({ id: channelId, name, importance });
  return {
    channelId,
    smallIcon: 'notification_icon',
    color: LIGHT_COLORS.accent,
    pressAction: { id: 'default' },
  };
}

/** Without this service, Android records silence once the screen locks. */
export async function startMicrophoneService() {
  if (Platform.OS !== 'android') {
    return;
  }
  await notifee.displayNotification({
    id: 'recording',
    title: i18n.t('capture:notifications.recordingTitle'),
    body: i18n.t('capture:notifications.recordingBody'),
    android: {
      ...(await buildAndroidOptions('recording', AndroidImportance.LOW)),
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
    },
  });
}

export const stopMicrophoneService = () => notifee.stopForegroundService();

/** @type {import('../contracts').Notifications} */
export const notifications = {
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },
  async scheduleNotification({ id, title, body, date }) {
    const android = await buildAndroidOptions('reminders', AndroidImportance.DEFAULT);
    await notifee.createTriggerNotification(
      { id, title, body, android, ios: { sound: 'default' } },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: date.getTime(),
        // An inexact alarm fires on an idle phone, and needs no special permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelNotifications: ids => notifee.cancelTriggerNotifications(ids),
};
