// A reminder covers one day and states only counts, because it appears on the lock screen.
import { isFuture } from 'date-fns/isFuture';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import { listActions } from '../api/actions';
import { i18n } from '../locales/i18n';
import { formatIsoDate } from '../utils/dates';

const ID_PREFIX = 'action-reminder-';
const REMINDER_HOUR = 8;
// iOS discards an app's scheduled notifications beyond this count.
const MAX_REMINDER_COUNT = 64;
const PAGE_SIZE = 200;

/** Return the due date of each open action from today on, until there are enough for every reminder. */
export async function fetchUpcomingDueDates(http) {
  const dueFrom = formatIsoDate(new Date());
  const dueDates = [];
  let cursor = null;
  do {
    const page = await listActions(http, { dueFrom, limit: PAGE_SIZE, cursor });
    dueDates.push(...page.items.map(action => action.dueDate));
    cursor = page.nextCursor;
  } while (cursor && new Set(dueDates).size <= MAX_REMINDER_COUNT);
  return dueDates;
}

/** Return a reminder for each due date and the day before it, earliest first. */
function planReminders(dueDates) {
  const precedingDates = dueDates.map(dueDate => formatIsoDate(subDays(parseISO(dueDate), 1)));
  return [...new Set([...dueDates, ...precedingDates])]
    .sort()
    .map(isoDate => ({
      id: ID_PREFIX + isoDate,
      date: setHours(parseISO(isoDate), REMINDER_HOUR),
      dueTodayCount: dueDates.filter(date => date === isoDate).length,
      dueTomorrowCount: precedingDates.filter(date => date === isoDate).length,
    }))
    .filter(reminder => isFuture(reminder.date))
    .slice(0, MAX_REMINDER_COUNT);
}

function scheduleActionReminder(notifications, { id, date, dueTodayCount, dueTomorrowCount }) {
  const t = i18n.getFixedT(null, 'actions', 'reminders');
  const sentences = [
    dueTodayCount > 0 && t('dueToday', { count: dueTodayCount }),
    dueTomorrowCount > 0 && t('dueTomorrow', { count: dueTomorrowCount }),
  ];
  const body = sentences.filter(Boolean).join(' ');
  return notifications.scheduleNotification({ id, date, title: t('notificationTitle'), body });
}

/**
 * Make the scheduled reminders match `dueDates`. An empty list cancels them all.
 *
 * @param {import('./contracts').Notifications} notifications
 */
export async function syncActionReminders(notifications, dueDates) {
  const reminders = planReminders(dueDates);
  const scheduledIds = await notifications.listScheduledIds();
  const staleIds = scheduledIds.filter(
    id => id.startsWith(ID_PREFIX) && !reminders.some(reminder => reminder.id === id),
  );
  if (staleIds.length > 0) {
    await notifications.cancelNotifications(staleIds);
  }
  await Promise.all(reminders.map(reminder => scheduleActionReminder(notifications, reminder)));
}
