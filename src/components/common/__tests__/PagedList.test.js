import { act, screen, waitFor } from '@testing-library/react-native';
import { WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { createFakeServices } from '../../../../dev/testing/createFakeServices';
import { pressElement, waitForResponseHandling } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createDeferredRoute, createErrorResponse } from '../../../../dev/testing/stubServer';
import { listMatters } from '../../../api/matters';
import { usePagedQuery } from '../../../hooks/workspaceQueries';
import { PagedList } from '../PagedList';
import { ThemedText } from '../ThemedText';

const ROUTE = `GET ${WORKSPACE_PATH}/matters`;

function MatterTitles() {
  return (
    <PagedList
      query={usePagedQuery('matters', listMatters)}
      renderItem={({ item }) => <ThemedText>{item.title}</ThemedText>}
      emptyState={<ThemedText>No matters</ThemedText>}
    />
  );
}

test('the next page loads when the end of the list is visible', async () => {
  const firstPage = { items: [{ id: '1', title: 'Byrne' }], nextCursor: 'next' };
  const secondPage = { items: [{ id: '2', title: 'Walsh' }], nextCursor: null };

  await renderScreen(MatterTitles, {
    routes: { [ROUTE]: ({ query }) => (query.cursor ? secondPage : firstPage) },
  });

  expect(await screen.findByText('Walsh')).toBeOnTheScreen();
});

test('reaching the end during a refetch keeps the refetch, then loads the next page', async () => {
  const items = Array.from({ length: 50 }, (_, index) => ({ id: index, title: `Matter ${index}` }));
  const { server } = await renderScreen(MatterTitles, {
    routes: { [ROUTE]: { items, nextCursor: 'next' } },
  });
  await screen.findByText('Matter 0');
  const { handleRequest, sendResponse } = createDeferredRoute();
  server.routes[ROUTE] = ({ query }) => (query.cursor ? { items: [] } : handleRequest());
  const getListProps = () => screen.UNSAFE_getByProps({ keyboardDismissMode: 'on-drag' }).props;
  act(() => getListProps().refreshControl.props.onRefresh());
  await waitForResponseHandling();

  act(() => {
    getListProps().onEndReached();
  });
  sendResponse({ items: items.slice(1), nextCursor: 'next' });

  await waitFor(() => expect(server.getRequests(ROUTE).at(-1).query.cursor).toBe('next'));
  await waitFor(() => expect(screen.queryAllByText('Matter 0').length).toBe(0));
});

test('an empty list shows its empty state', async () => {
  await renderScreen(MatterTitles, { routes: { [ROUTE]: { items: [], nextCursor: null } } });

  expect(await screen.findByText('No matters')).toBeOnTheScreen();
});

test('Retry reloads a list that failed to load', async () => {
  const { server } = await renderScreen(MatterTitles, {
    routes: { [ROUTE]: createErrorResponse(503, {}) },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.routes[ROUTE] = { items: [{ id: '1', title: 'Byrne' }], nextCursor: null };

  await pressElement(retryButton);

  expect(await screen.findByText('Byrne')).toBeOnTheScreen();
});

test('a list opened offline says so', async () => {
  const services = createFakeServices();
  services.network.setOnline(false);

  await renderScreen(MatterTitles, { services });

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});
