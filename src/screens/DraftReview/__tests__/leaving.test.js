import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../dev/testing/formActions';
import { renderDraft } from '../../../../dev/testing/renderDraft';
import { DRAFT_PATH } from '../../../../dev/testing/reviewFixtures';
import { createErrorResponse } from '../../../../dev/testing/stubServer';

const PATCH_ROUTE = `PATCH ${DRAFT_PATH}`;
const QUESTION = 'Save your edits?';

async function renderEditedDraft(options) {
  const { navigationRef, server } = await renderDraft({}, options);
  await fillField('Subject', 'Costs');
  return { server, getRouteName: () => navigationRef.getCurrentRoute().name };
}

test('answering Save saves the edits and leaves', async () => {
  const { getRouteName, server } = await renderEditedDraft();
  await pressButton('Back');

  await pressButton('Save edits');

  await waitFor(() => expect(getRouteName()).toBe('Drawer'));
  expect(server.getRequests(PATCH_ROUTE)).toMatchObject([{ body: { body: { subject: 'Costs' } } }]);
});

test('answering Keep on this phone leaves without saving', async () => {
  const { getRouteName, server } = await renderEditedDraft();
  await pressButton('Back');

  await pressButton('Keep on this phone');

  expect(getRouteName()).toBe('Drawer');
  expect(server.getRequests(PATCH_ROUTE)).toEqual([]);
});

test('dismissing the question stays on the draft', async () => {
  const { getRouteName } = await renderEditedDraft();
  await pressButton('Back');

  await act(async () => fireEvent(screen.getByText(QUESTION), 'requestClose'));

  expect(getRouteName()).toBe('ScreenUnderTest');
});

test('a failed save stays on the draft', async () => {
  const routes = { [PATCH_ROUTE]: createErrorResponse(503, { message: 'Briefly unavailable.' }) };
  const { getRouteName } = await renderEditedDraft({ routes });
  await pressButton('Back');

  await pressButton('Save edits');

  await screen.findByText('Briefly unavailable.');
  expect(getRouteName()).toBe('ScreenUnderTest');
});

test('Back closes the menu without asking about the edits', async () => {
  await renderEditedDraft();
  await pressButton('More actions');

  await pressButton('Back');

  expect(screen.queryByText('Discard edits')).toBeNull();
  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('keeping a typed correction stays without a second question', async () => {
  const { getRouteName } = await renderEditedDraft();
  await pressButton('Source');
  await pressButton('Correct misheard text');
  await fillField('Corrected text', 'Keogh');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(getRouteName()).toBe('ScreenUnderTest');
});
