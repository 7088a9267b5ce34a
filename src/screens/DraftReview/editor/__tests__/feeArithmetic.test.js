import { buildFeeLine } from '../../../../../dev/testing/reviewFixtures';
import feeVectors from '../../../../../server/tests/documents/fee_vectors.json';
import {
  computeFeeTotals,
  computeLineNet,
  findFigureError,
  findInvalidLine,
} from '../feeArithmetic';

test.each(feeVectors)('$name', ({ feeLines, vatRatePct, expectedNets, expectedTotals }) => {
  expect(feeLines.map(computeLineNet)).toEqual(expectedNets);
  expect(computeFeeTotals(feeLines, vatRatePct)).toEqual(expectedTotals);
});

test.each([
  [{ kind: 'fixed', amount: '1,250.50' }, '1250.50'],
  [{ hours: '2,5', rate: '€200' }, '500.00'],
  [{ hours: '', amount: '100' }, null],
])('the typed figures %j give a net of %s', (figures, expectedNet) => {
  expect(computeLineNet(buildFeeLine('1', figures))).toBe(expectedNet);
});

test.each([
  ['hours', '0.1', null],
  ['hours', '24', null],
  ['hours', '0.09', 'hoursOutOfRange'],
  ['hours', '24.01', 'hoursOutOfRange'],
  ['hours', '1:30', 'unreadable'],
  ['rate', '0', null],
  ['rate', '-5', 'unreadable'],
  ['rate', ' ', 'missing'],
])('%s of "%s" has the error %s', (name, text, expectedError) => {
  expect(findFigureError(buildFeeLine('1', { [name]: text }), name)).toBe(expectedError);
});

test('dictated hours that are out of range may stay while the rate is edited', () => {
  const savedLine = buildFeeLine('1', { hours: '30.00' });

  expect(findInvalidLine([{ ...savedLine, rate: '250' }], [savedLine])).toBeUndefined();
});
