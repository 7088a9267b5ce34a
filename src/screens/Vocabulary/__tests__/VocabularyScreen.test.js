import { screen, waitFor } from '@testing-library/react-native';
import { buildWorkspace, WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { fillField, pressButton, pressText } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubServer';
import VocabularyScreen from '../VocabularyScreen';

const PATH = `${WORKSPACE_PATH}/vocabulary`;

async function renderVocabulary(routes, role) {
  const result = await renderScreen(VocabularyScreen, {
    workspace: buildWorkspace({ role }),
    routes: {
      [`GET ${PATH}`]: { items: [{ id: '1', term: 'Keogh', misheardAs: 'Kehoe' }] },
      ...routes,
    },
  });
  await screen.findByText('Replaces “Kehoe”');
  return result;
}

test('an edited term is saved', async () => {
  const { server } = await renderVocabulary({ [`PATCH ${PATH}/1`]: {} });
  await pressText('Keogh');

  await fillField('Correct spelling', 'Keough');
  await pressButton('Save');

  await waitFor(() =>
    expect(server.getRequests(`PATCH ${PATH}/1`)).toMatchObject([
      { body: { term: 'Keough', misheardAs: 'Kehoe' } },
    ]),
  );
});

test('a removed term leaves the list', async () => {
  const { server } = await renderVocabulary({ [`DELETE ${PATH}/1`]: {} });
  server.routes[`GET ${PATH}`] = { items: [] };
  await pressText('Keogh');

  await pressButton('Remove term');

  expect(await screen.findByText('No terms yet')).toBeOnTheScreen();
});

test('a duplicate is refused beside its field', async () => {
  await renderVocabulary({
    [`POST ${PATH}`]: createErrorResponse(422, {
      fieldErrors: { term: 'Already in the vocabulary.' },
    }),
  });
  await pressButton('Add a term');

  await fillField('Correct spelling', 'Keogh');
  await pressButton('Save');

  expect(await screen.findByText('Already in the vocabulary.')).toBeOnTheScreen();
});

test('a viewer cannot add or edit a term', async () => {
  await renderVocabulary({}, 'viewer');

  expect(screen.queryByRole('button', { name: /Add a term|Keogh/ })).toBeNull();
});
