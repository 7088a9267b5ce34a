import { act } from '@testing-library/react-native';
import { buildUser } from '../../../dev/testing/accountFixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { reportUsageEvent } from '../../api/analytics';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useUsageReporting } from '../useUsageReporting';

jest.mock('../../api/analytics');

function UsageReporter() {
  useUsageReporting();
  return null;
}

beforeEach(() => reportUsageEvent.mockClear());

test.each([
  [false, []],
  [true, ['draft_opened']],
])('with analyticsOptIn=%s, opening a draft reports %j', async (analyticsOptIn, expectedNames) => {
  const { navigationRef } = await renderScreen(UsageReporter, {
    user: buildUser({ analyticsOptIn }),
  });

  await act(async () => navigationRef.navigate(ROUTE_NAMES.draftReview, { draftId: 'draft-1' }));

  expect(reportUsageEvent.mock.calls.map(([, name]) => name)).toEqual(expectedNames);
});
