import { screen } from '@testing-library/react-native';
import { buildWorkspace, WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { fillField, pressButton, setSwitch } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubServer';
import FeeNoteScreen from '../FeeNoteScreen';

const PAYMENT_ROUTE = `POST ${WORKSPACE_PATH}/fees/fee-1/payments`;
const FEE = {
  id: 'fee-1',
  number: 'FN-1',
  status: 'unpaid',
  issuedOn: '2027-01-04',
  ageDays: 4,
  payerName: 'Keane & Co',
  currency: 'EUR',
  vatRatePct: '23.00',
  subtotal: '4950.00',
  vat: '1138.50',
  total: '6088.50',
  balance: '6088.50',
  expectedWithholdingTax: '990.00',
  payments: [],
};

const AMOUNT_LABEL = 'Amount received (€)';
const getAmountField = () => screen.getByLabelText(AMOUNT_LABEL);
const setIsTaxWithheld = value => setSwitch('Withholding tax deducted', value);

async function renderFee(workspaceFields) {
  const { server } = await renderScreen(FeeNoteScreen, {
    params: { feeNoteId: 'fee-1' },
    workspace: buildWorkspace(workspaceFields),
    routes: { [`GET ${WORKSPACE_PATH}/fees/fee-1`]: FEE, [PAYMENT_ROUTE]: {} },
  });
  await screen.findByText('Keane & Co');
  return server;
}

async function savePayment(server) {
  await pressButton('Save payment');
  await screen.findByText('Payment recorded');
  return server.getRequests(PAYMENT_ROUTE).at(-1).body;
}

describe('recording a payment', () => {
  let server;

  beforeEach(async () => {
    server = await renderFee();
    await pressButton('Record payment');
  });

  test('withholding tax fills in the figures of a payment in full', async () => {
    await setIsTaxWithheld(true);

    expect(await savePayment(server)).toMatchObject({
      amount: '5098.50',
      withholdingTax: '990.00',
    });
  });

  test('withholding tax does not overwrite a typed part payment', async () => {
    await fillField(AMOUNT_LABEL, '1000');

    await setIsTaxWithheld(true);

    expect(getAmountField()).toHaveDisplayValue('1000');
    expect(screen.getByLabelText('Tax withheld (€)')).toHaveDisplayValue('');
  });

  test('switching withholding tax off again sends only the typed amount', async () => {
    await fillField(AMOUNT_LABEL, '€1,250.5');
    await setIsTaxWithheld(true);
    await setIsTaxWithheld(false);

    const { amount, withholdingTax } = await savePayment(server);

    expect([amount, withholdingTax]).toEqual(['1250.50', undefined]);
  });

  test('an unreadable amount is not sent', async () => {
    await fillField(AMOUNT_LABEL, '1.250,505');

    await pressButton('Save payment');

    expect(await screen.findByText('Enter an amount, such as 1,250.50.')).toBeOnTheScreen();
    expect(server.getRequests(PAYMENT_ROUTE)).toEqual([]);
  });

  test('a retry after a failure sends the same id', async () => {
    server.routes[PAYMENT_ROUTE] = createErrorResponse(503, {
      code: 'unavailable',
      message: 'Unavailable',
    });
    await pressButton('Save payment');
    await screen.findByText('Unavailable');
    server.routes[PAYMENT_ROUTE] = {};

    const { id } = await savePayment(server);

    expect(server.getRequests(PAYMENT_ROUTE).map(request => request.body.id)).toEqual([id, id]);
  });
});

test('withholding tax is offered in Ireland only', async () => {
  await renderFee({ jurisdiction: 'england_wales' });

  await pressButton('Record payment');

  expect(screen.queryByLabelText('Withholding tax deducted')).toBeNull();
});

test.each([
  ['owner', ['Record payment', 'Draft reminder', 'Write off']],
  ['clerk', ['Record payment', 'Draft reminder']],
  ['viewer', []],
])('the %s role is offered %j', async (role, expectedLabels) => {
  await renderFee({ role });

  const labels = ['Record payment', 'Draft reminder', 'Write off'].filter(label =>
    screen.queryByText(label),
  );

  expect(labels).toEqual(expectedLabels);
});
