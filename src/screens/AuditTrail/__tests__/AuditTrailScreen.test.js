import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { pressButton, pressText } from '../../../../dev/testing/formActions';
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
  await pressButton('Filter');
  await screen.findByText('Declan Moore');
  return server;
}

async function selectDate(label, date) {
  await pressButton(`${label}: Choose a date`);
  fireEvent(screen.getByTestId('date-picker'), 'select', date);
}

test('the chosen member and dates reach the server', async () => {
  const server = await openFilter();

  await pressText('Declan Moore');
  await selectDate('From', new Date(2027, 0, 4));
  await selectDate('To', new Date(2027, 0, 8));
  await pressText('Apply filter');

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

  await selectDate('From', new Date(2027, 0, 8));
  await selectDate('To', new Date(2027, 0, 4));

  expect(screen.getByRole('button', { name: 'Apply filter' })).toBeDisabled();
});
