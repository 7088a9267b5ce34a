import { screen } from '@testing-library/react-native';
import { buildWorkspace, WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import SubscriptionScreen from '../SubscriptionScreen';

function renderSubscription(status, role = 'owner') {
  const subscription = {
    status,
    trialEndsAt: '2027-01-22T10:00:00Z',
    operatorContact: 'billing@example.com',
  };
  return renderScreen(SubscriptionScreen, {
    workspace: buildWorkspace({ role }),
    routes: {
      [`GET ${WORKSPACE_PATH}/subscription`]: subscription,
      [`PUT /dev${WORKSPACE_PATH}/subscription`]: ({ body }) => Object.assign(subscription, body),
    },
  });
}

test.each([
  ['trialing', 'Subscribe', 'Subscription active'],
  ['expired', 'Subscribe', 'Subscription active'],
  ['cancelled', 'Subscribe', 'Subscription active'],
  ['active', 'Manage subscription', 'Payment overdue'],
  ['past_due', 'Manage subscription', 'Subscription needed'],
])('from %s, "%s" in the fake service leads to "%s"', async (status, buttonName, expectedTitle) => {
  await renderSubscription(status);

  await pressButton(buttonName);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a clerk has no Subscribe button', async () => {
  await renderSubscription('expired', 'clerk');

  await screen.findByText('billing@example.com');

  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});
