import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildUser, buildWorkspace, WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { buildDispatch, buildDispatchDefaults } from '../../../../dev/testing/dispatchFixtures';
import {
  fillField,
  pressButton,
  pressControl,
  waitForResponseHandling,
} from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createDeferredRoute, createErrorResponse } from '../../../../dev/testing/stubServer';
import SendScreen from '../SendScreen';

const DRAFT_PATH = `${WORKSPACE_PATH}/drafts/draft-1`;
const DEFAULTS_ROUTE = `GET ${DRAFT_PATH}/dispatch-defaults`;
const WARNINGS_ROUTE = `POST ${DRAFT_PATH}/dispatch-warnings`;
const CREATE_ROUTE = `POST ${DRAFT_PATH}/dispatches`;
const WARNINGS = {
  warnings: [{ code: 'opposing_recipient', message: 'Orla is on the other side.' }],
};

const listCreateBodies = server => server.getRequests(CREATE_ROUTE).map(request => request.body);

const renderSendScreen = ({ defaults, dispatch = buildDispatch(), routes, ...options } = {}) =>
  renderScreen(SendScreen, {
    params: { draftId: 'draft-1', reviewedVersion: 3 },
    routes: {
      [DEFAULTS_ROUTE]: buildDispatchDefaults(defaults),
      [WARNINGS_ROUTE]: { warnings: [] },
      [CREATE_ROUTE]: dispatch,
      [`GET ${DRAFT_PATH}/dispatches`]: { items: [dispatch] },
      ...routes,
    },
    ...options,
  });

test('a draft goes to the chosen contacts and the typed addresses', async () => {
  const { server } = await renderSendScreen();

  await pressControl('checkbox', 'Copy to Niamh Byrne');
  await fillField('To others', 'Paul <paul@example.com>');
  await pressButton('Send');

  await screen.findByText('Sent');
  expect(listCreateBodies(server)).toMatchObject([
    {
      version: 3,
      recipients: ['orla@keane.example', 'paul@example.com'],
      cc: ['niamh@example.com'],
      acknowledgeWarnings: false,
    },
  ]);
});

test('Send asks for a recipient when there is none', async () => {
  const { server } = await renderSendScreen({ defaults: { recipients: [] } });

  await pressButton('Send');

  await screen.findByText('Add at least one recipient.');
  expect(listCreateBodies(server)).toEqual([]);
});

test('an invalid address is named', async () => {
  const fieldErrors = { 'recipients.1': 'Enter a full email address.' };
  await renderSendScreen({
    routes: { [WARNINGS_ROUTE]: createErrorResponse(422, { fieldErrors }) },
  });

  await fillField('To others', 'paul@example');
  await pressButton('Send');

  expect(await screen.findByText('“paul@example”: Enter a full email address.')).toBeOnTheScreen();
});

test('a warning is acknowledged only after the user confirms it', async () => {
  const { server } = await renderSendScreen({ routes: { [WARNINGS_ROUTE]: WARNINGS } });

  await pressButton('Send');
  await screen.findByText('Orla is on the other side.');
  await pressButton('Send anyway');

  await screen.findByText('Sent');
  expect(listCreateBodies(server)).toMatchObject([{ acknowledgeWarnings: true }]);
});

test('declining to issue a fee note sends nothing', async () => {
  const { server } = await renderSendScreen({
    defaults: { pendingIssue: { total: '1845.00', currency: 'EUR' } },
  });

  await pressButton('Send');
  await screen.findByText(/issues the fee note for €1,845.00/);
  await pressButton('Go back');

  await screen.findByRole('button', { name: 'Send', disabled: false });
  expect(listCreateBodies(server)).toEqual([]);
});

test('Retry repeats the id and the version that the user saw', async () => {
  const { server } = await renderSendScreen({
    routes: { [CREATE_ROUTE]: createErrorResponse(502, {}) },
  });
  await screen.findByText('Orla Keane');
  server.routes[DEFAULTS_ROUTE] = buildDispatchDefaults({ version: 4 });

  await pressButton('Send');
  await pressButton('Retry');

  await waitFor(() => expect(listCreateBodies(server)).toHaveLength(2));
  await screen.findByRole('button', { name: 'Retry' });
  const [firstBody, secondBody] = listCreateBodies(server);
  expect(secondBody).toEqual(firstBody);
});

test('changing the details after a refusal starts a new dispatch', async () => {
  const dispatch = buildDispatch({ status: 'failed', lastError: 'Refused.' });
  const { server } = await renderSendScreen({ dispatch });

  await pressButton('Send');
  await pressButton('Change the details');
  await pressButton('Send');

  await screen.findByText('Refused.');
  expect(new Set(listCreateBodies(server).map(body => body.id)).size).toBe(2);
});

test('Share emails nobody, opens the share sheet and asks whether to mark the draft as sent', async () => {
  const { server, services } = await renderSendScreen({
    dispatch: buildDispatch({ recipients: [], status: 'unconfirmed' }),
  });

  await pressButton('Share');

  await screen.findByText('Mark as sent?');
  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'Letter.pdf', contentType: 'application/pdf' }),
    ),
  );
  expect(listCreateBodies(server)).toMatchObject([{ recipients: [], cc: [] }]);
});

test('an unverified user is asked to verify, and can share but not send', async () => {
  await renderSendScreen({ user: buildUser({ isEmailVerified: false }) });

  expect(await screen.findByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  expect(screen.getByText(/your email address/i)).toBeOnTheScreen();
});

test('an expired trial shows the subscribe prompt instead of sending', async () => {
  const { server } = await renderSendScreen({
    workspace: buildWorkspace({ hasEntitlement: false, subscriptionStatus: 'expired' }),
  });

  await pressButton('Send');

  await screen.findByRole('button', { name: 'Subscribe' });
  expect(server.getRequests(WARNINGS_ROUTE)).toEqual([]);
});

test('a draft that cannot be sent says why, and has no Send button', async () => {
  await renderSendScreen({ defaults: { blockingReason: 'Fee line 2 is missing a figure.' } });

  await screen.findByText('Fee line 2 is missing a figure.');
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('a version that the user has not reviewed cannot be sent', async () => {
  await renderSendScreen({ defaults: { version: 4 } });

  await screen.findByText('This draft has changed');
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('a double tap checks for warnings once, so it is not warned of its own dispatch', async () => {
  const { server } = await renderSendScreen();
  const button = await screen.findByRole('button', { name: 'Send' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Sent');
  expect(server.getRequests(WARNINGS_ROUTE)).toHaveLength(1);
});

test.each([
  ['an unchanged form', ''],
  ['a changed form', 'paul@example.com'],
])('Back from %s while the warnings load sends nothing', async (_name, address) => {
  const { handleRequest, sendResponse } = createDeferredRoute();
  const { server } = await renderSendScreen({ routes: { [WARNINGS_ROUTE]: handleRequest } });
  await fillField('To others', address);
  await pressButton('Send');

  await pressButton('Back');
  sendResponse({ warnings: [] });
  await waitForResponseHandling();

  expect(listCreateBodies(server)).toEqual([]);
});

test('Back while the dispatch is being created stays for the result', async () => {
  const { handleRequest, sendResponse } = createDeferredRoute();
  const { server } = await renderSendScreen({ routes: { [CREATE_ROUTE]: handleRequest } });
  await pressButton('Send');
  await waitFor(() => expect(listCreateBodies(server)).toHaveLength(1));

  await pressButton('Back');
  sendResponse(buildDispatch());

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});
