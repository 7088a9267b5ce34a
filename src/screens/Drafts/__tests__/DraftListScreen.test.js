import { screen } from '@testing-library/react-native';
import { WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { buildDraftSummary, buildPage } from '../../../../dev/testing/draftListFixtures';
import { pressControl, pressText } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import DraftListScreen from '../DraftListScreen';

const LIST_ROUTE = `GET ${WORKSPACE_PATH}/drafts`;
const routes = {
  [LIST_ROUTE]: ({ query }) => (query.type ? buildPage() : buildPage(buildDraftSummary())),
};

test('pressing a draft opens it', async () => {
  const { navigationRef } = await renderScreen(DraftListScreen, { routes });

  await pressText('The motion was adjourned.');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'DraftReview',
    params: { draftId: 'draft-1' },
  });
});

test('the type filter combines with the status filter', async () => {
  const { server } = await renderScreen(DraftListScreen, { routes, params: { status: 'sent' } });

  await pressControl('radio', 'Letter');

  await screen.findByText('No drafts match');
  const queries = server.getRequests(LIST_ROUTE).map(request => request.query);
  expect(queries).toContainEqual({ status: 'sent', type: 'letter' });
});

test('an empty filtered list offers to show all drafts', async () => {
  await renderScreen(DraftListScreen, { routes, params: { type: 'letter' } });

  await pressText('Show all drafts');

  expect(await screen.findByText('The motion was adjourned.')).toBeOnTheScreen();
});
