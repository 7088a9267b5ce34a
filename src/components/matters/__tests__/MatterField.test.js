import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { pressButton, pressText } from '../../../../dev/testing/formActions';
import { buildMatter } from '../../../../dev/testing/matterFixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { MatterField } from '../MatterField';

const CHANGES_ROUTE = `GET ${WORKSPACE_PATH}/matters/changes`;
const ROUTES = {
  [CHANGES_ROUTE]: ({ query }) => ({
    items: query.cursor ? [] : [buildMatter()],
    cursor: 'cursor-1',
    hasMore: false,
  }),
};

function ControlledField() {
  const [matterId, setMatterId] = useState(null);
  return <MatterField value={matterId} onChange={setMatterId} />;
}

async function openPicker(options) {
  const result = await renderScreen(ControlledField, options);
  await pressButton('Matter: Choose matter');
  await screen.findByText('Byrne v Harbour Freight Ltd');
  return result;
}

test('a matter can be chosen offline after a restart', async () => {
  const { services } = await openPicker({ routes: ROUTES });
  screen.unmount();
  services.network.setOnline(false);

  await openPicker({ services });
  await pressText('Byrne v Harbour Freight Ltd');

  expect(
    screen.getByRole('button', { name: 'Matter: Byrne v Harbour Freight Ltd' }),
  ).toBeOnTheScreen();
});

test('a restart downloads only the matters that changed', async () => {
  const { services } = await openPicker({ routes: ROUTES });
  screen.unmount();

  const { server } = await openPicker({ routes: ROUTES, services });

  await waitFor(() =>
    expect(server.getRequests(CHANGES_ROUTE)).toMatchObject([{ query: { cursor: 'cursor-1' } }]),
  );
});
