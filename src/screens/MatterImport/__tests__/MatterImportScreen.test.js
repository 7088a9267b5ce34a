import { screen, waitFor } from '@testing-library/react-native';
import { WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { fillField, pressButton } from '../../../../dev/testing/formActions';
import { buildMatter } from '../../../../dev/testing/matterFixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import MatterImportScreen from '../MatterImportScreen';

const TEXT = 'Client,Judge\nNiamh Byrne,\n,Walsh J';
const COLUMNS = [
  { heading: 'Client', field: 'client_name' },
  { heading: 'Judge', field: null },
];
const NEW_ROW = { lineNumber: 2, outcome: 'new', matter: buildMatter() };
const INVALID_ROW = {
  lineNumber: 3,
  outcome: 'invalid',
  excerpt: 'Walsh J',
  message: 'The client’s name is missing.',
};

async function previewRows(rows) {
  const report = { columns: COLUMNS, rows };
  const result = await renderScreen(MatterImportScreen, {
    routes: {
      [`POST ${WORKSPACE_PATH}/matters/import-previews`]: report,
      [`POST ${WORKSPACE_PATH}/matters/imports`]: report,
    },
  });
  await fillField('Rows', TEXT);
  await pressButton('Preview');
  await screen.findByText('Line 2');
  return result;
}

test('the preview lists bad rows first', async () => {
  await previewRows([NEW_ROW, INVALID_ROW]);

  expect(screen.getAllByText(/^Line/)[0]).toHaveTextContent('Line 3');
});

test('the preview names the columns that are left out', async () => {
  await previewRows([NEW_ROW]);

  expect(screen.getByText('Left out: Judge.')).toBeOnTheScreen();
});

test('going back from the preview returns to the rows', async () => {
  await previewRows([NEW_ROW]);

  await pressButton('Back');

  expect(screen.getByLabelText('Rows')).toHaveDisplayValue(TEXT);
});

test('a complete import leaves the screen without a question', async () => {
  const { navigationRef } = await previewRows([NEW_ROW]);

  await pressButton('Import 1 matter');

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Drawer'));
});

test('an import with bad rows keeps the text for correction', async () => {
  await previewRows([NEW_ROW, INVALID_ROW]);

  await pressButton('Import 1 matter');

  expect(await screen.findByText(/1 row was left out/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Rows')).toHaveDisplayValue(TEXT);
});
