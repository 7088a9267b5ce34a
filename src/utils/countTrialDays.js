import { differenceInHours } from 'date-fns/differenceInHours';

/**
 * Return the days left of a running trial; a part of a day counts as one. Minutes are ignored, so
 * that a phone whose clock is a little slow does not show a fifteenth day.
 */
export function countTrialDays(trialEndsAt, now = new Date()) {
  return Math.max(1, Math.ceil(differenceInHours(trialEndsAt, now) / 24));
}
