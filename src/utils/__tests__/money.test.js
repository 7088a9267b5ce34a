import { formatMoney, parseDecimalInput } from '../money';

test.each([
  ['1,250.50', '1250.50'],
  ['€200', '200.00'],
  ['£ 1 250', '1250.00'],
  ['1,250', '1250.00'],
  ['2,5', '2.50'],
  ['.5', '0.50'],
  ['3.', '3.00'],
  ['300 euro', '300.00'],
])('parseDecimalInput reads "%s" as %s', (text, expected) => {
  expect(parseDecimalInput(text)).toBe(expected);
});

test.each(['', '.', '-5', 'abc', '1.234', '1,23,4', '0,125', '1e3'])(
  'parseDecimalInput refuses "%s"',
  text => {
    expect(parseDecimalInput(text)).toBeNull();
  },
);

test('formatMoney groups thousands and prints two places', () => {
  expect(formatMoney('1234567.5', 'GBP')).toBe('£1,234,567.50');
});
