import { screen, waitFor } from '@testing-library/react-native';
import { buildWorkspace } from '../../../../dev/testing/accountFixtures';
import { fillField, pressElement } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubServer';
import DeleteAccountScreen from '../DeleteAccountScreen';

const getDeleteButton = () => screen.getByRole('button', { name: 'Delete my account' });
const typeConfirmation = text => fillField('Type DELETE to confirm', text);

async function confirmDeletion(response) {
  const { services } = await renderScreen(DeleteAccountScreen, {
    routes: { 'DELETE /users/me': response },
  });
  await typeConfirmation('DELETE ');
  await pressElement(getDeleteButton());
  return services;
}

test.each([
  ['owner', 'The practice “Aoife Brennan BL” is deleted'],
  ['clerk', 'You leave the practice “Aoife Brennan BL”'],
])('the %s role is told: %s', async (role, expected) => {
  await renderScreen(DeleteAccountScreen, { workspace: buildWorkspace({ role }) });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the button is disabled until DELETE is typed', async () => {
  await renderScreen(DeleteAccountScreen);

  await typeConfirmation('DELET');

  expect(getDeleteButton()).toBeDisabled();
});

test('deletion removes the tokens and cached data from the phone', async () => {
  const { keychain, keyValueStore } = await confirmDeletion({});

  await waitFor(async () => expect(await keyValueStore.getItem('cache/account')).toBeNull());
  expect(await keychain.readSecret()).toBeNull();
});

test('a failed deletion is reported and leaves the user signed in', async () => {
  const { keychain } = await confirmDeletion(
    createErrorResponse(503, { code: 'unavailable', message: 'Unavailable' }),
  );

  expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
  expect(await keychain.readSecret()).not.toBeNull();
});
