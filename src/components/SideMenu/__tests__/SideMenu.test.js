import { screen, waitFor } from '@testing-library/react-native';
import { buildWorkspace } from '../../../../dev/testing/accountFixtures';
import { pressButton, pressText } from '../../../../dev/testing/formActions';
import { buildTextItem, createServicesWithItems } from '../../../../dev/testing/outboxFixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { openUnsavedEdits } from '../../../services/unsavedEdits';
import { SideMenu } from '../SideMenu';

const DRAWER_STATE = { index: 0, routes: [{ name: 'Home' }], routeNames: ['Home', 'Members'] };

const MenuScreen = ({ navigation }) => <SideMenu state={DRAWER_STATE} navigation={navigation} />;

test.each([
  ['owner', 1],
  ['clerk', 0],
  ['viewer', 0],
])('the menu of the role %s has %i Members item', async (role, expectedCount) => {
  await renderScreen(MenuScreen, { workspace: buildWorkspace({ role }) });

  expect(screen.queryAllByRole('menuitem', { name: 'Members' })).toHaveLength(expectedCount);
});

test('choosing another practice makes it the current one', async () => {
  const items = [buildWorkspace(), buildWorkspace({ id: 'workspace-2', name: 'Tom Whitaker KC' })];
  await renderScreen(MenuScreen, { routes: { 'GET /workspaces': { items } } });

  await pressButton('Switch practice: Aoife Brennan BL');
  await pressText('Tom Whitaker KC');

  expect(await screen.findByLabelText('Switch practice: Tom Whitaker KC')).toBeOnTheScreen();
});

test('signing out empties the keychain even if the server call fails', async () => {
  const { services } = await renderScreen(MenuScreen);

  await pressButton('Sign out');

  await waitFor(() => expect(screen.queryByText('Sign out')).toBeNull());
  expect(await services.keychain.readSecret()).toBeNull();
});

test('signing out with an unsent capture asks first', async () => {
  const services = await createServicesWithItems(buildTextItem());
  await renderScreen(MenuScreen, { services });

  await pressButton('Sign out');

  expect(await screen.findByText(/1 item in your Outbox has not been uploaded/)).toBeOnTheScreen();
  expect(await services.keychain.readSecret()).not.toBeNull();
});

test('signing out counts the drafts with this user’s unsaved edits', async () => {
  const { services } = await renderScreen(MenuScreen);
  for (const userId of ['user-1', 'user-2']) {
    const ids = { userId, workspaceId: 'workspace-1', draftId: 'draft-1' };
    await openUnsavedEdits(services.keyValueStore, ids).writeEdits('edits');
  }

  await pressButton('Sign out');

  expect(await screen.findByText(/1 draft has edits that are not saved/)).toBeOnTheScreen();
});
