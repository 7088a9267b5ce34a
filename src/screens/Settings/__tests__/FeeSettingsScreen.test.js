import { screen } from '@testing-library/react-native';
import { buildWorkspace, WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { fillField, pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubServer';
import FeeSettingsScreen from '../FeeSettingsScreen';

const UPDATE_ROUTE = `PATCH ${WORKSPACE_PATH}`;

test.each([
  ['Default hourly rate (€)', '€1,250.5', { defaultHourlyRate: '1250.50' }],
  ['Default hourly rate (€)', ' ', { defaultHourlyRate: null }],
  ['Default hourly rate (€)', '3oo', { defaultHourlyRate: '3oo' }],
  ['VAT rate (%)', '13,5 %', { vatRatePct: '13.50' }],
  ['Bank details', 'IBAN IE29', { bankDetails: 'IBAN IE29' }],
])('%s typed as "%s" sends only %j', async (label, text, expectedBody) => {
  const { server } = await renderScreen(FeeSettingsScreen, {
    routes: { [UPDATE_ROUTE]: buildWorkspace() },
  });

  await fillField(label, text);
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual(expectedBody);
});

test('a second save can restore the original value', async () => {
  const routes = { [UPDATE_ROUTE]: ({ body }) => buildWorkspace(body) };
  const { server } = await renderScreen(FeeSettingsScreen, { routes });
  await fillField('Default hourly rate (€)', '400');
  await pressButton('Save');
  await screen.findByDisplayValue('400.00');

  await fillField('Default hourly rate (€)', '300.00');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Save', disabled: true, busy: false });
  expect(server.getRequests(UPDATE_ROUTE)[1].body).toEqual({ defaultHourlyRate: '300.00' });
});

test('a refused VAT number stays in its field with the reason', async () => {
  const refusal = createErrorResponse(422, { fieldErrors: { vatNumber: 'Not a VAT number.' } });
  await renderScreen(FeeSettingsScreen, { routes: { [UPDATE_ROUTE]: refusal } });

  await fillField('VAT number', 'IE1234567A');
  await pressButton('Save');

  expect(await screen.findByText('Not a VAT number.')).toBeOnTheScreen();
  expect(screen.getByLabelText('VAT number')).toHaveDisplayValue('IE1234567A');
});

test('going back with an unsaved edit asks first', async () => {
  await renderScreen(FeeSettingsScreen);

  await fillField('Bank details', 'IBAN IE29');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
