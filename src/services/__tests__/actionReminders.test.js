import { createFakeNotifications } from '../../../dev/fakeNotifications';
import { getDateFromToday } from '../../../dev/testing/draftListFixtures';
import { fetchUpcomingDueDates, syncActionReminders } from '../actionReminders';

let notifications;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 10, 30) });
  notifications = createFakeNotifications();
});

afterEach(() => jest.useRealTimers());

const listScheduled = () =>
  notifications.getScheduledNotifications().map(({ date, body }) => [date, body]);

test('each day gets one reminder that counts that day’s and the next day’s actions', async () => {
  await syncActionReminders(notifications, ['2027-01-12', '2027-01-11', '2027-01-12']);

  expect(listScheduled()).toEqual([
    [new Date(2027, 0, 10, 8), '1 action is due tomorrow.'],
    [new Date(2027, 0, 11, 8), '1 action is due today. 2 actions are due tomorrow.'],
    [new Date(2027, 0, 12, 8), '2 actions are due today.'],
  ]);
});

test('no reminder is scheduled in the past', async () => {
  await syncActionReminders(notifications, ['2027-01-08']);

  expect(listScheduled()).toEqual([]);
});

test('only the earliest 64 reminders are scheduled', async () => {
  const dueDates = Array.from({ length: 100 }, (_, index) => getDateFromToday(100 - index));

  await syncActionReminders(notifications, dueDates);

  expect(listScheduled()).toHaveLength(64);
  expect(listScheduled()[0][0]).toEqual(new Date(2027, 0, 9, 8));
});

test('a changed due date replaces its reminders', async () => {
  await syncActionReminders(notifications, ['2027-01-12']);

  await syncActionReminders(notifications, ['2027-01-20']);

  expect(listScheduled().map(([date]) => date.getDate())).toEqual([19, 20]);
});

test('due dates are read from every page', async () => {
  const get = jest
    .fn()
    .mockResolvedValueOnce({ items: [{ dueDate: '2027-01-12' }], nextCursor: 'next' })
    .mockResolvedValueOnce({ items: [{ dueDate: '2027-01-20' }], nextCursor: null });

  expect(await fetchUpcomingDueDates({ get })).toEqual(['2027-01-12', '2027-01-20']);
});
