import { createNotifeeModule } from '../../../../dev/testing/native/notifee';
import { PLATFORMS, resetPlatform } from '../../../../dev/testing/native/platform';

const ALARM_TYPE_SET_AND_ALLOW_WHILE_IDLE = 1;
const REMINDER = {
  id: 'action-1',
  title: 'Due today',
  body: '1 action',
  date: new Date('2099-01-08'),
};

function loadNotifications(platform) {
  const notifee = createNotifeeModule();
  resetPlatform(platform, { NotifeeApiModule: notifee });
  return { notifee, notifications: require('../notifications').notifications };
}

describe.each(PLATFORMS)('on %s', platform => {
  test.each([
    [0, false],
    [1, true],
  ])('authorization status %i gives %s', async (authorizationStatus, expected) => {
    const { notifee, notifications } = loadNotifications(platform);
    notifee.requestPermission.mockResolvedValue({ authorizationStatus });

    expect(await notifications.requestPermission()).toBe(expected);
  });

  test('cancelling removes only the named notifications', async () => {
    const { notifications } = loadNotifications(platform);
    await notifications.scheduleNotification(REMINDER);
    await notifications.scheduleNotification({ ...REMINDER, id: 'action-2' });

    await notifications.cancelNotifications(['action-1']);

    expect(await notifications.listScheduledIds()).toEqual(['action-2']);
  });
});

test('on android a reminder uses a named channel and an inexact alarm', async () => {
  const { notifee, notifications } = loadNotifications('android');

  await notifications.scheduleNotification(REMINDER);

  expect(notifee.createChannel.mock.calls[0][0].name).toBe('Deadline reminders');
  expect(notifee.triggersById.get('action-1')).toMatchObject({
    timestamp: REMINDER.date.getTime(),
    alarmManager: { type: ALARM_TYPE_SET_AND_ALLOW_WHILE_IDLE },
  });
});
