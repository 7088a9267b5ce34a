import { countTrialDays } from '../countTrialDays';

const TRIAL_ENDS_AT = '2027-01-22T10:00:00Z';

test.each([
  ['on a clock that is five minutes slow', '2027-01-08T09:55:00Z', 14],
  ['just after sign-up', '2027-01-08T10:00:01Z', 14],
  ['a day after sign-up', '2027-01-09T10:00:00Z', 13],
  ['in the last minute', '2027-01-22T09:59:00Z', 1],
])('%s (%s) the count is %i', (_, now, expectedCount) => {
  expect(countTrialDays(TRIAL_ENDS_AT, new Date(now))).toBe(expectedCount);
});
