import { screen } from '@testing-library/react-native';
import DraftReviewScreen from '../../src/screens/DraftReview/DraftReviewScreen';
import { pressButton } from './formActions';
import { renderScreen } from './renderScreen';
import { buildDraftRoutes, buildFullDraft, DRAFT_PATH } from './reviewFixtures';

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

/** Press Save and return the body of the request. */
export async function saveDraft(server) {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Saved' });
  return server.getRequests(`PATCH ${DRAFT_PATH}`).at(-1).body;
}
