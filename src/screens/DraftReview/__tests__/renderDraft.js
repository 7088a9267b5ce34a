import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import {
  buildDraftRoutes,
  buildFullDraft,
  DRAFT_PATH,
} from '../../../../dev/testing/reviewFixtures';
import DraftReviewScreen from '../DraftReviewScreen';

/** Open the draft that `draftFields` describes. `options` go to renderScreen. */
export async function renderDraft(draftFields, { sources, routes, ...options } = {}) {
  const result = await renderScreen(DraftReviewScreen, {
    params: { draftId: 'draft-1' },
    routes: { ...buildDraftRoutes(buildFullDraft(draftFields), sources), ...routes },
    ...options,
  });
  await screen.findByLabelText('Source');
  return result;
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  // The handler's promise is not awaited, because it may wait for the answer to a dialog.
  await act(async () => {
    fireEvent.press(button);
  });
}

/** Press Save and return the body of the request. */
export async function saveDraft(server) {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Saved' });
  return server.getRequests(`PATCH ${DRAFT_PATH}`).at(-1).body;
}
