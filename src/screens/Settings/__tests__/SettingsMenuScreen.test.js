import { screen, waitFor } from '@testing-library/react-native';
import { buildUser, buildWorkspace } from '../../../../dev/testing/accountFixtures';
import { setSwitch } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import SettingsMenuScreen from '../SettingsMenuScreen';

const ROW_TITLES = [
  'Practice details',
  'Fees and VAT',
  'Vocabulary',
  'Export data',
  'Delete account',
];

const getAnalyticsSwitch = () => screen.getByLabelText('Share usage analytics');

test.each([
  ['owner', ROW_TITLES],
  ['clerk', ['Vocabulary', 'Delete account']],
  ['viewer', ['Delete account']],
])('the role %s sees the rows %j', async (role, expectedTitles) => {
  await renderScreen(SettingsMenuScreen, { workspace: buildWorkspace({ role }) });

  expect(ROW_TITLES.filter(title => screen.queryByText(title))).toEqual(expectedTitles);
});

test('opting in to analytics is saved on the server', async () => {
  const user = buildUser();
  const routes = { 'PATCH /users/me': ({ body }) => Object.assign(user, body) };
  await renderScreen(SettingsMenuScreen, { user, routes });

  await setSwitch('Share usage analytics', true);

  await waitFor(() => expect(user.analyticsOptIn).toBe(true));
});

test('the analytics switch returns to its saved position when saving fails', async () => {
  await renderScreen(SettingsMenuScreen);

  await setSwitch('Share usage analytics', true);

  await screen.findByText(/Not saved/);
  expect(getAnalyticsSwitch()).not.toBeChecked();
});
