import { screen } from '@testing-library/react-native';
import { buildWorkspace } from '../../../dev/testing/accountFixtures';
import { pressButton } from '../../../dev/testing/formActions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { Button } from '../../components/common/Button';
import { useEntitlementGuard } from '../useEntitlementGuard';

async function pressGuardedButton(workspace) {
  const action = jest.fn();
  function GuardedButton() {
    const runIfEntitled = useEntitlementGuard();
    return <Button label="Dictate" onPress={() => runIfEntitled(action)} />;
  }
  await renderScreen(GuardedButton, { workspace });
  await pressButton('Dictate');
  return action;
}

test('an entitled workspace runs the action', async () => {
  const action = await pressGuardedButton(buildWorkspace());

  expect(action).toHaveBeenCalledTimes(1);
});

test.each([
  ['owner', /Subscribe to dictate/],
  ['clerk', /Ask the owner/],
])('after expiry the role %s gets the prompt %s instead', async (role, expectedMessage) => {
  const workspace = buildWorkspace({ role, subscriptionStatus: 'expired', hasEntitlement: false });

  const action = await pressGuardedButton(workspace);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(action).not.toHaveBeenCalled();
});
