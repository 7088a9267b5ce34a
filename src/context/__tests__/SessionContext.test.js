import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { FakeAuthServer } from '../../../dev/testing/FakeAuthServer';
import { pressButton } from '../../../dev/testing/formActions';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildFullDraft, DRAFT_PATH } from '../../../dev/testing/reviewFixtures';
import { readCachedValue, writeCachedValue } from '../../services/offlineCache';
import { openUnsavedEdits } from '../../services/unsavedEdits';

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

test.each([
  ['deletes the user’s', undefined, null],
  ['keeps another user’s', 'other-user', 'edits'],
])('removal from the only workspace %s unsaved edits', async (_name, otherUserId, expected) => {
  const services = createFakeServices();
  const storage = openUnsavedEdits(services.keyValueStore, {
    userId: otherUserId ?? account.user.id,
    workspaceId: account.workspaces[0].id,
    draftId: 'draft-1',
  });
  await storage.writeEdits('edits');
  const routes = { [`GET ${DRAFT_PATH}`]: buildFullDraft() };
  await renderApp(authServer, { account, routes, services });

  account.workspaces = [];

  await screen.findByText('Welcome, Aoife Brennan');
  expect(await storage.readEdits()).toBe(expected);
});

test('signing out does not wait for a server that never answers', async () => {
  const routes = { 'POST /auth/logout': () => new Promise(() => {}) };
  await renderApp(authServer, { account: authServer.addAccount({ workspaces: [] }), routes });

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
