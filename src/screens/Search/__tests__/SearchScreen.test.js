import { screen } from '@testing-library/react-native';
import { WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { buildDraftSummary, buildPage } from '../../../../dev/testing/draftListFixtures';
import { fillField } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import SearchScreen from '../SearchScreen';

const SEARCH_ROUTE = `GET ${WORKSPACE_PATH}/search`;

const typeQuery = text => fillField('Search drafts and transcripts', text);

test('a result shows the passage that matched', async () => {
  const snippet = [
    { text: 'We pleaded ', isMatch: false },
    { text: 'estoppel', isMatch: true },
  ];
  await renderScreen(SearchScreen, {
    routes: { [SEARCH_ROUTE]: buildPage(buildDraftSummary({ snippet })) },
  });

  await typeQuery('estop');

  expect(await screen.findByText('We pleaded estoppel')).toBeOnTheScreen();
});

test('fast typing sends one request', async () => {
  const { server } = await renderScreen(SearchScreen, { routes: { [SEARCH_ROUTE]: buildPage() } });

  ['l', 'lach', 'laches '].forEach(typeQuery);

  await screen.findByText('Nothing found for “laches”');
  expect(server.getRequests(SEARCH_ROUTE)).toHaveLength(1);
});
