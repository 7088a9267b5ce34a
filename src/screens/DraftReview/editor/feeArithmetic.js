// A line's `hours`, `rate` and `amount` hold the text as typed, or null.
// The server's arithmetic passes the same test vectors.
import Big from 'big.js';
import { parseDecimalInput } from '../../../utils/money';

const MIN_HOURS = '0.1';
const MAX_HOURS = '24';

export const FIGURE_NAMES = { hourly: ['hours', 'rate'], fixed: ['amount'] };

const roundHalfUp = value => value.round(2, Big.roundHalfUp);

/** Return decimal strings. A figure that is unreadable, or unused by the line's kind, is null. */
export function parseFigures(line) {
  const figures = { hours: null, rate: null, amount: null };
  for (const name of FIGURE_NAMES[line.kind]) {
    figures[name] = parseDecimalInput(line[name] ?? '');
  }
  return figures;
}

/** Return "missing", "unreadable", "hoursOutOfRange" or null. */
export function findFigureError(line, name) {
  const value = parseFigures(line)[name];
  if (value === null) {
    return line[name]?.trim() ? 'unreadable' : 'missing';
  }
  const isOutOfRange = new Big(value).lt(MIN_HOURS) || new Big(value).gt(MAX_HOURS);
  return name === 'hours' && isOutOfRange ? 'hoursOutOfRange' : null;
}

/** A typed figure must be valid. A dictated one that is missing or out of range may stay unchanged. */
export function findInvalidLine(lines, savedLines) {
  const savedLinesById = new Map(savedLines.map(line => [line.id, line]));
  return lines.find(line => {
    const savedLine = savedLinesById.get(line.id);
    const isTyped = name => savedLine?.kind !== line.kind || savedLine[name] !== line[name];
    return FIGURE_NAMES[line.kind].some(name => isTyped(name) && findFigureError(line, name));
  });
}

/** Return null while a figure is missing, so that the line is never shown as 0.00. */
export function computeLineNet(line) {
  const { hours, rate, amount } = parseFigures(line);
  return hours && rate ? roundHalfUp(new Big(hours).times(rate)).toFixed(2) : amount;
}

const sumNets = lines =>
  lines.reduce((sum, line) => sum.plus(computeLineNet(line) ?? 0), new Big(0));

/** VAT is rounded once, on the sum of the taxable lines. */
export function computeFeeTotals(lines, vatRatePct) {
  const subtotal = sumNets(lines);
  const taxableSum = sumNets(lines.filter(line => line.vatApplies));
  const vat = roundHalfUp(taxableSum.times(vatRatePct).div(100));
  return {
    subtotal: subtotal.toFixed(2),
    vat: vat.toFixed(2),
    total: subtotal.plus(vat).toFixed(2),
  };
}
