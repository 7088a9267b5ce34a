import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { FakeAuthServer } from '../../../../dev/testing/FakeAuthServer';
import { fillField, pressButton, pressText } from '../../../../dev/testing/formActions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createErrorResponse } from '../../../../dev/testing/stubServer';

const PASSWORD = 'correct horse battery';
let authServer;
let account;

beforeEach(() => {
  authServer = new FakeAuthServer();
  account = authServer.addAccount({ password: PASSWORD });
});

const findDictateButton = () => screen.findByRole('button', { name: 'Dictate' });

async function submitSignIn(password) {
  await fillField('Email address', account.user.email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function fillSignUp(email) {
  await pressButton('Sign up');
  await fillField('Your name', 'Tom Whitaker');
  await fillField('Email address', email);
  await fillField('Password', PASSWORD);
}

async function submitStaffSignUp(email) {
  await fillSignUp(email);
  await pressText('Clerk or staff');
  await pressButton('Create account');
}

describe('sign-in', () => {
  test('the tokens go into the keychain', async () => {
    const { services } = await renderApp(authServer);

    await submitSignIn(PASSWORD);

    await findDictateButton();
    expect(await services.keychain.readSecret()).toContain('refreshToken');
  });

  test('a wrong password gives an inline message', async () => {
    await renderApp(authServer);

    await submitSignIn('wrong');

    expect(await screen.findByText('Wrong credentials.')).toBeOnTheScreen();
  });

  test('the button is busy during a slow call', async () => {
    await renderApp(authServer, { routes: { 'POST /auth/login': () => new Promise(() => {}) } });

    await submitSignIn(PASSWORD);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy());
  });

  test('Retry signs in after a timeout', async () => {
    const httpAdapter = axios.getAdapter('http');
    const adapter = jest.fn(httpAdapter).mockRejectedValueOnce({ code: 'ETIMEDOUT' });
    const replacedProperty = jest.replaceProperty(axios.defaults, 'adapter', [adapter]);
    await renderApp(authServer);
    replacedProperty.restore();
    await submitSignIn(PASSWORD);
    await screen.findByText(/took too long/);

    await pressButton('Retry');

    expect(await findDictateButton()).toBeOnTheScreen();
  });

  test('a code for a new address leads to the question of the name', async () => {
    await renderApp(authServer);
    await fillField('Email address', 'tom@example.com');
    await pressButton('Email me a code instead');
    await pressButton('Send code');
    await screen.findByText('Check your email');

    await fillField('Code', authServer.links[0].code);
    await pressButton('Continue');

    expect(await screen.findByText('What is your name?')).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  test('a barrister must choose a jurisdiction', async () => {
    await renderApp(authServer);
    await fillSignUp('tom@example.com');

    await pressButton('Start free trial');

    expect(await screen.findByText('Choose where you practise.')).toBeOnTheScreen();
  });

  test("an empty practice name becomes the barrister's own", async () => {
    const { server } = await renderApp(authServer);
    await fillSignUp('tom@example.com');
    await pressText('England & Wales');

    await pressButton('Start free trial');

    await findDictateButton();
    expect(server.getRequests('POST /auth/signup')[0].body.workspace.name).toBe('Tom Whitaker');
  });

  test('an address that is taken is offered an emailed code', async () => {
    await renderApp(authServer);

    await submitStaffSignUp(account.user.email);

    await screen.findByText('Address taken.');
    expect(screen.getByRole('button', { name: 'Email me a code instead' })).toBeOnTheScreen();
  });

  test('Retry does not sign up again when only loading the account failed', async () => {
    const { server } = await renderApp(authServer, {
      routes: { 'GET /users/me': createErrorResponse(503, {}) },
    });
    await submitStaffSignUp('tom@example.com');
    await screen.findByText('Retry');
    Object.assign(server.routes, authServer.routes);

    await pressButton('Retry');

    expect(await screen.findByText('Welcome, Tom Whitaker')).toBeOnTheScreen();
  });
});
