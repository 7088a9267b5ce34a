import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import AuditTrailScreen from '../AuditTrailScreen';

const EVENTS_ROUTE = `GET ${WORKSPACE_PATH}/audit-events`;

async function openFilter() {
  const { server } = await renderScreen(AuditTrailScreen, {
    routes: {
      [EVENTS_ROUTE]: { items: [] },
      [`GET ${WORKSPACE_PATH}/audit-actors`]: {
        items: [{ id: 'member-2', displayName: 'Declan Moore' }],
      },
    },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Filter' }));
  await screen.findByText('Declan Moore');
  return server;
}

function selectDate(label, date) {
  fireEvent.press(screen.getByRole('button', { name: `${label}: Choose a date` }));
  fireEvent(screen.getByTestId('date-picker'), 'select', date);
}

test('the chosen member and dates reach the server', async () => {
  const server = await openFilter();

  fireEvent.press(screen.getByText('Declan Moore'));
  selectDate('From', new Date(2027, 0, 4));
  selectDate('To', new Date(2027, 0, 8));
  fireEvent.press(screen.getByText('Apply filter'));

  await waitFor(() =>
    expect(server.getRequests(EVENTS_ROUTE).at(-1).query).toEqual({
      actorId: 'member-2',
      fromDate: '2027-01-04',
      toDate: '2027-01-08',
    }),
  );
});

test('a range that ends before it starts cannot be applied', async () => {
  await openFilter();

  selectDate('From', new Date(2027, 0, 8));
  selectDate('To', new Date(2027, 0, 4));

  expect(screen.getByRole('button', { name: 'Apply filter' })).toBeDisabled();
});
