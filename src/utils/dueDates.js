import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

// "This week" counts from today, so that Friday's list includes Monday's deadline.
export const WEEK_LENGTH_DAYS = 7;

/** Negative for a date in the past. */
export const countDaysUntil = isoDate => differenceInCalendarDays(parseISO(isoDate), new Date());

/** @returns {'undated' | 'overdue' | 'today' | 'thisWeek' | 'later'} */
export function classifyDueDate(dueDate) {
  if (!dueDate) {
    return 'undated';
  }
  const dayCount = countDaysUntil(dueDate);
  if (dayCount <= 0) {
    return dayCount === 0 ? 'today' : 'overdue';
  }
  return dayCount < WEEK_LENGTH_DAYS ? 'thisWeek' : 'later';
}
