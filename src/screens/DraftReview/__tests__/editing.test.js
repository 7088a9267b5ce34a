import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { buildUser } from '../../../../dev/testing/accountFixtures';
import { fillField, pressButton } from '../../../../dev/testing/formActions';
import { renderDraft, saveDraft } from '../../../../dev/testing/renderDraft';
import {
  buildBlock,
  buildFlag,
  buildFullDraft,
  DRAFT_PATH,
} from '../../../../dev/testing/reviewFixtures';
import { createErrorResponse } from '../../../../dev/testing/stubServer';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { BLOCK_TYPES } from '../document/blocks/blockTypes';

const PATCH_ROUTE = `PATCH ${DRAFT_PATH}`;

const focusField = label => fireEvent(screen.getByLabelText(label), 'focus');
const listTexts = update => update.body.blocks.map(block => block.text);

afterEach(() => jest.restoreAllMocks());

test('a keystroke in a 200-paragraph draft renders one block', async () => {
  const renderParagraph = jest.spyOn(BLOCK_TYPES.paragraph, 'Component');
  await renderDraft({
    blocks: Array.from({ length: 200 }, (_, index) => buildBlock(`block-${index}`, 'Text')),
  });
  await screen.findByLabelText('Paragraph 200');
  renderParagraph.mockClear();

  await fillField('Paragraph 100', 'Texts');

  expect(renderParagraph.mock.calls.map(([props]) => props.block.id)).toEqual(['block-99']);
});

test('a paragraph is added below the one being edited', async () => {
  const { server } = await renderDraft();
  focusField('Paragraph 1');

  await pressButton('Add paragraph below');
  await fillField('Paragraph 2', 'He agrees.');

  expect(listTexts(await saveDraft(server))).toEqual([
    'I met Mr Kehoe.',
    'He agrees.',
    'He will swear the affidavit.',
  ]);
});

test('a paragraph moves down', async () => {
  const { server } = await renderDraft();
  focusField('Paragraph 1');

  await pressButton('Move down');

  expect(listTexts(await saveDraft(server))).toEqual([
    'He will swear the affidavit.',
    'I met Mr Kehoe.',
  ]);
});

test('a paragraph is removed after confirmation', async () => {
  const { server } = await renderDraft();
  focusField('Paragraph 2');

  await pressButton('Remove paragraph');
  await pressButton('Remove');

  expect(listTexts(await saveDraft(server))).toEqual(['I met Mr Kehoe.']);
});

test('the address of an email is edited in the same pane', async () => {
  const { server } = await renderDraft({ type: 'email' });

  await pressButton(/Orla Keane/);
  await fillField('Email address', ' Orla@Keane.ie ');

  expect((await saveDraft(server)).body.recipients).toMatchObject([{ email: 'orla@keane.ie' }]);
});

test('a refused email address reopens its recipient with the error beside the field', async () => {
  const fieldErrors = { 'body.recipients.0.email': 'Enter a full email address.' };
  const routes = { [PATCH_ROUTE]: createErrorResponse(422, { message: 'Invalid.', fieldErrors }) };
  await renderDraft({ type: 'email' }, { routes });
  await pressButton(/Orla Keane/);
  await fillField('Email address', 'orla@');
  await pressButton('Done');

  await pressButton('Save');

  expect(await screen.findByText('Enter a full email address.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('orla@');
});

test('a flag highlights its words', async () => {
  await renderDraft({ reviewFlags: [buildFlag({ targetId: 'a', quote: 'Kehoe' })] });

  expect(screen.getByTestId('highlight')).toHaveTextContent('Kehoe');
});

test.each([
  ['uncertain_text', 'Mark as checked'],
  ['unconfirmed_citation', 'Confirm [2012] IESC 18'],
])('a flag with the code %s is resolved by "%s"', async (code, buttonName) => {
  const { server } = await renderDraft({
    reviewFlags: [buildFlag({ code, quote: '[2012] IESC 18' })],
  });

  await pressButton(buttonName);

  expect((await saveDraft(server)).resolvedFlagIds).toEqual(['flag-1']);
});

test('Send saves the edits first', async () => {
  const { navigationRef, server } = await renderDraft();
  await fillField('Subject', 'Costs');

  await pressButton('Send');

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(ROUTE_NAMES.send));
  expect(server.getRequests(PATCH_ROUTE)).toMatchObject([{ body: { body: { subject: 'Costs' } } }]);
});

test('Send receives the version that the user saved', async () => {
  const { navigationRef } = await renderDraft();
  await fillField('Subject', 'Costs');

  await pressButton('Send');

  await waitFor(() => expect(navigationRef.getCurrentRoute().params.reviewedVersion).toBe(2));
});

test('a notice that arrives during typing closes the keyboard once', async () => {
  const { services } = await renderDraft();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await fillField('Subject', 'Cost');
  await fillField('Subject', 'Costs');

  await screen.findByText(/could not keep a copy of your edits/);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a failed save keeps the edit and does not open Send', async () => {
  const routes = { [PATCH_ROUTE]: createErrorResponse(503, { message: 'Briefly unavailable.' }) };
  const { navigationRef } = await renderDraft({}, { routes });
  await fillField('Subject', 'Costs');

  await pressButton('Send');

  await screen.findByText('Briefly unavailable.');
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Costs');
  expect(navigationRef.getCurrentRoute().name).not.toBe(ROUTE_NAMES.send);
});

test('an edit that met a version conflict is saved on the newer version', async () => {
  const { server } = await renderDraft();
  const storeEdit = server.routes[PATCH_ROUTE];
  server.routes[PATCH_ROUTE] = createErrorResponse(409, {
    code: 'version_conflict',
    message: 'Changed.',
  });
  server.routes[`GET ${DRAFT_PATH}`] = buildFullDraft({
    version: 2,
    body: { closing: 'Kind regards,' },
  });
  await fillField('Subject', 'Costs');
  await pressButton('Save');

  await pressButton('Keep my edits');
  server.routes[PATCH_ROUTE] = storeEdit;

  expect(await saveDraft(server)).toMatchObject({
    version: 2,
    body: { subject: 'Costs', closing: 'Kind regards,' },
  });
});

test.each([
  ['the same user sees', 'user-1', 'Costs'],
  ['another user does not see', 'user-2', 'Byrne v Harbour Freight Ltd'],
])('after a restart, %s the unsaved edit', async (_name, userId, expectedSubject) => {
  const { services } = await renderDraft();
  await fillField('Subject', 'Costs');
  screen.unmount();

  await renderDraft({}, { services, user: buildUser({ id: userId }) });

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue(expectedSubject);
});

test('saving a corrected name offers to remember it', async () => {
  const { server } = await renderDraft();
  await fillField('Paragraph 1', 'I met Mr Keogh.');

  await saveDraft(server);

  expect(await screen.findByText('Remember “Keogh”?')).toBeOnTheScreen();
});
