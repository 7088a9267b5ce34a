import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { FakeAuthServer } from '../../../dev/testing/FakeAuthServer';
import { pressButton } from '../../../dev/testing/formActions';
import { renderApp } from '../../../dev/testing/renderApp';
import { readCachedValue, writeCachedValue } from '../../services/offlineCache';

let authServer;
let account;

beforeEach(() => {
  authServer = new FakeAuthServer();
  account = authServer.addAccount({});
});

test('a stored session survives an expired access token', async () => {
  await renderApp(authServer, { account });

  authServer.expireAccessTokens();
  account.user.isEmailVerified = false;

  expect(await screen.findByText('Confirm your email address')).toBeOnTheScreen();
});

test('a stored session ends when its tokens are revoked', async () => {
  await renderApp(authServer, { account });

  authServer.revokeTokens();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('removal from a workspace deletes the offline copies', async () => {
  const services = createFakeServices();
  await writeCachedValue(services.keyValueStore, 'clients', ['Niamh Byrne']);
  await renderApp(authServer, { account, services });

  account.workspaces = [];

  await screen.findByText('Welcome, Aoife Brennan');
  expect(await readCachedValue(services.keyValueStore, 'clients')).toBeNull();
});

test('signing out does not wait for a server that never answers', async () => {
  const routes = { 'POST /auth/logout': () => new Promise(() => {}) };
  await renderApp(authServer, { account: authServer.addAccount({ workspaces: [] }), routes });

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
