import { act, screen } from '@testing-library/react-native';
import { Linking, Modal } from 'react-native';
import { buildUser } from '../../../dev/testing/accountFixtures';
import { FakeAuthServer } from '../../../dev/testing/FakeAuthServer';
import { fillField, pressButton, waitForResponseHandling } from '../../../dev/testing/formActions';
import { renderApp } from '../../../dev/testing/renderApp';
import { createErrorResponse } from '../../../dev/testing/stubServer';

const VERIFY_ROUTE = 'POST /auth/link/verify';
let authServer;
let account;
let token;

beforeEach(() => {
  authServer = new FakeAuthServer();
  account = authServer.addAccount({ user: buildUser({ isEmailVerified: false }), workspaces: [] });
  token = authServer.createLink(account.user.email).token;
  Linking.addEventListener.mockClear().mockReturnValue({ remove() {} });
  Linking.getInitialURL.mockResolvedValue(null);
});

const findWelcomeTitle = () => screen.findByText('Welcome, Aoife Brennan');

function launchWithLink(purpose, options) {
  Linking.getInitialURL.mockResolvedValue(`backsheet://links/${purpose}?token=${token}`);
  return renderApp(authServer, options);
}

function emitUrl(url) {
  act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
}

test('a link that launches the app signs in with one request', async () => {
  const { server } = await launchWithLink('sign-in');

  await findWelcomeTitle();

  expect(server.getRequests(VERIFY_ROUTE)).toHaveLength(1);
});

test('a link that arrives while signed in confirms the address', async () => {
  await renderApp(authServer, { account });
  await findWelcomeTitle();

  emitUrl(`backsheet://links/verification?token=${token}`);

  expect(await screen.findByText('Email address confirmed')).toBeOnTheScreen();
});

test.each([true, false])('an expired link says so (signed in: %s)', async isSignedIn => {
  authServer.links = [];

  await launchWithLink('sign-in', { account: isSignedIn && account });

  expect(await screen.findByText('Expired link.')).toBeOnTheScreen();
});

test('a link to an unverified account also asks for its password', async () => {
  const verifyLink = ({ body }) =>
    body.password === 'original password'
      ? authServer.issueTokens(account)
      : createErrorResponse(401, { code: 'password_required' });
  await launchWithLink('sign-in', { routes: { [VERIFY_ROUTE]: verifyLink } });

  await fillField('Password you signed up with', 'original password');
  await pressButton('Continue');

  expect(await findWelcomeTitle()).toBeOnTheScreen();
});

test('a reset link is sent together with the new password', async () => {
  const route = 'POST /auth/password/reset';
  const { server } = await launchWithLink('password-reset', {
    routes: { [route]: authServer.issueTokens(account) },
  });

  await fillField('New password', 'a new passphrase');
  await pressButton('Save and sign in');

  await findWelcomeTitle();
  expect(server.getRequests(route)).toMatchObject([
    { body: { token, newPassword: 'a new passphrase' } },
  ]);
});

test('an invitation waits while the user signs in with another link', async () => {
  const route = 'POST /invitations/accept';
  Linking.getInitialURL.mockResolvedValue('backsheet://links/invitation?token=invitation-1');
  const { server } = await renderApp(authServer, {
    routes: { [route]: { workspaceId: 'workspace-1' } },
  });
  await pressButton('Continue');

  emitUrl(`backsheet://links/sign-in?token=${token}`);
  await pressButton('Join');

  await screen.findByText('You have joined the practice');
  expect(server.getRequests(route)[0].body).toEqual({ token: 'invitation-1' });
});

test('an invitation link replaces the open Join a practice form', async () => {
  await renderApp(authServer, { account });
  await pressButton(/Join a practice/);

  emitUrl('backsheet://links/invitation?token=invitation-1');

  expect(screen.UNSAFE_getAllByType(Modal).length).toBe(1);
  expect(screen.queryByLabelText('Code')).toBeNull();
});

test('a used link is ignored when the system launches the app with it again', async () => {
  const { services } = await launchWithLink('sign-in');
  await findWelcomeTitle();
  screen.unmount();

  const { server } = await launchWithLink('sign-in', { services });
  await findWelcomeTitle();
  await waitForResponseHandling();

  expect(server.getRequests(VERIFY_ROUTE)).toEqual([]);
});

test('an invitation that was closed unused can launch the app again', async () => {
  const { services } = await launchWithLink('invitation', { account });
  await pressButton('Close');
  screen.unmount();

  await launchWithLink('invitation', { services });

  expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
});
