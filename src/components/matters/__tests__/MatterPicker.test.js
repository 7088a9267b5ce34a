import { screen, waitFor } from '@testing-library/react-native';
import { WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { fillField, pressButton } from '../../../../dev/testing/formActions';
import { buildMatter } from '../../../../dev/testing/matterFixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubServer';
import { MatterPicker } from '../MatterPicker';

const CREATE_ROUTE = `POST ${WORKSPACE_PATH}/matters`;

async function submitNewMatter(response) {
  const onSelect = jest.fn();
  const PickerScreen = () => <MatterPicker canCreate onSelect={onSelect} onClose={jest.fn()} />;
  const { server } = await renderScreen(PickerScreen, { routes: { [CREATE_ROUTE]: response } });
  await fillField('Search matters', 'Re Walsh');
  await pressButton('New matter');
  await fillField('Client', 'Áine Walsh');
  await pressButton('Create matter');
  return { onSelect, server };
}

test('a new matter is created from the search text and selected', async () => {
  const { onSelect } = await submitNewMatter(({ body }) => buildMatter(body));

  await waitFor(() => expect(onSelect.mock.calls).toMatchObject([[{ title: 'Re Walsh' }]]));
});

test('Retry repeats the id of the new matter', async () => {
  const { server } = await submitNewMatter(createErrorResponse(504, {}));

  await pressButton('Retry');

  await screen.findByRole('button', { name: 'Retry' });
  const ids = server.getRequests(CREATE_ROUTE).map(request => request.body.id);
  expect(ids).toEqual([expect.any(String), ids[0]]);
});
