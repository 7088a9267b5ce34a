import { screen } from '@testing-library/react-native';
import { buildWorkspace, WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { pressButton, pressText } from '../../../../dev/testing/formActions';
import { buildMatter } from '../../../../dev/testing/matterFixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import MatterDetailScreen from '../MatterDetailScreen';

async function renderDetail(workspaceFields) {
  const result = await renderScreen(MatterDetailScreen, {
    params: { matterId: 'matter-1' },
    workspace: buildWorkspace(workspaceFields),
    routes: {
      [`GET ${WORKSPACE_PATH}/matters/matter-1`]: buildMatter(),
      [`GET ${WORKSPACE_PATH}/drafts`]: { items: [] },
    },
  });
  await screen.findByText('No documents yet');
  return result;
}

test('dictating opens Capture with the matter chosen', async () => {
  const { navigationRef } = await renderDetail();

  await pressButton('Dictate for this matter');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Capture',
    params: { matterId: 'matter-1' },
  });
});

test('dictating is blocked after the trial has expired', async () => {
  const { navigationRef } = await renderDetail({
    subscriptionStatus: 'expired',
    hasEntitlement: false,
  });

  await pressButton('Dictate for this matter');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute().name).not.toBe('Capture');
});

test('a viewer gets no control that changes the matter', async () => {
  await renderDetail({ role: 'viewer' });

  await pressText('Details');

  expect(screen.getByText('No contacts yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Dictate|Close/ })).toBeNull();
});
