import { screen, waitFor } from '@testing-library/react-native';
import { buildWorkspace, WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { fillField, pressButton, pressControl } from '../../../../dev/testing/formActions';
import { renderDraft } from '../../../../dev/testing/renderDraft';
import {
  buildFlag,
  buildFullDraft,
  buildSource,
  DRAFT_PATH,
} from '../../../../dev/testing/reviewFixtures';
import { createErrorResponse } from '../../../../dev/testing/stubServer';
import { DOCUMENT_TYPES } from '../../../constants/drafts';

const REGENERATE_ROUTE = `POST ${DRAFT_PATH}/regenerate`;
const FAILED_DRAFT = { status: 'failed', title: '', lastError: 'Drafting took too long.' };

test.each(DOCUMENT_TYPES)(
  'a viewer reads a draft of type %s with no edit or send control',
  async type => {
    await renderDraft(
      { type, reviewFlags: [buildFlag()] },
      { workspace: buildWorkspace({ role: 'viewer' }) },
    );

    expect(screen.getByText('I met Mr Kehoe.')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue(/./)).toBeNull();
    expect(
      screen.queryByRole('button', { name: /Send|Save|Add|checked|Choose matter/ }),
    ).toBeNull();
  },
);

test('an email ends with the sign-off of the member who would send it', async () => {
  await renderDraft({ type: 'email' });

  expect(screen.getByText('Kind regards Declan Moore')).toBeOnTheScreen();
});

test('the footer of the template is shown but cannot be edited', async () => {
  await renderDraft();

  expect(screen.getByText('Payment within 30 days')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Payment within 30 days')).toBeNull();
});

test('a processing draft shows its progress', async () => {
  await renderDraft({ status: 'processing', title: '', progressPct: 40 });

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('a draft and its transcript arrive without a live event', async () => {
  const sources = [buildSource({ transcript: '', segmentSpan: null })];
  const { server } = await renderDraft({ status: 'processing', title: '' }, { sources });
  await pressButton('Source');
  await screen.findByText('There is no transcript yet.');

  server.routes[`GET ${DRAFT_PATH}`] = buildFullDraft({ version: 2 });
  server.routes[`GET ${DRAFT_PATH}/sources`] = { items: [buildSource()] };

  expect(await screen.findByLabelText('Subject')).toBeOnTheScreen();
  expect(await screen.findByText(/I met mister Kehoe/)).toBeOnTheScreen();
});

test('a failed draft shows the reason and its transcript', async () => {
  await renderDraft(FAILED_DRAFT);

  expect(screen.getByText('Drafting took too long.')).toBeOnTheScreen();
  expect(await screen.findByText(/I met mister Kehoe/)).toBeOnTheScreen();
});

test('Retry regenerates a failed draft without fixing its type', async () => {
  const { server } = await renderDraft(FAILED_DRAFT);

  await pressButton('Retry');

  await waitFor(() => expect(server.getRequests(REGENERATE_ROUTE)[0].body).toEqual({ version: 1 }));
});

test('a draft is regenerated as another type', async () => {
  const { server } = await renderDraft();
  await pressButton('More actions');
  await pressButton('Regenerate');

  await pressControl('radio', 'Email');
  await pressButton('Regenerate');

  await waitFor(() =>
    expect(server.getRequests(REGENERATE_ROUTE)[0].body).toEqual({ version: 1, type: 'email' }),
  );
});

test('Choose matter offers the candidate first', async () => {
  const matters = ['Ahern v Mills', 'Byrne v Mills', 'Walsh v Mills'].map(title => ({
    id: title,
    title,
    clientName: 'Client',
    reference: '',
    status: 'open',
  }));
  const routes = {
    [`GET ${WORKSPACE_PATH}/matters/changes`]: { items: matters, cursor: 'end', hasMore: false },
  };
  await renderDraft({ candidateMatters: [matters[1]] }, { routes });

  await pressButton(/Choose matter/);

  expect((await screen.findAllByText(/v Mills/))[0]).toHaveTextContent('Byrne v Mills');
});

test('a sent draft says that it has changed since', async () => {
  await renderDraft({ status: 'sent', sentAt: '2027-01-08T11:00:00Z', hasChangedSinceSent: true });

  expect(screen.getByText('Changed since it was sent')).toBeOnTheScreen();
});

test.each([
  ['archived', buildFullDraft({ status: 'archived', version: 2 }), /unsaved edits are still here/],
  ['deleted', createErrorResponse(404, { code: 'not_found' }), /deleted permanently/],
])('saving a draft that was %s elsewhere says so', async (_name, response, expectedHint) => {
  const { server } = await renderDraft();
  server.routes[`GET ${DRAFT_PATH}`] = response;
  server.routes[`PATCH ${DRAFT_PATH}`] = createErrorResponse(409, { code: 'item_archived' });
  await fillField('Subject', 'Costs');

  await pressButton('Save');

  await screen.findByText(expectedHint);
  expect(screen.getByText('This item was archived elsewhere.')).toBeOnTheScreen();
});
