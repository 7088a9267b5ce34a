import Big from 'big.js';

export const CURRENCY_SYMBOLS = { EUR: '€', GBP: '£' };

const CURRENCY_OR_SPACE_PATTERN = /[€£\s]|euros?|eur|gbp/gi;
const DECIMAL_COMMA_PATTERN = /^\d+,\d{1,2}$/;
const DECIMAL_POINT_PATTERN = /^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d{0,2})?$/;

/** ("1250.5", "EUR") gives "€1,250.50". */
export function formatMoney(amount, currency) {
  return CURRENCY_SYMBOLS[currency] + new Big(amount).toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',');
}

/**
 * Convert a typed figure such as "1,250.50", "€200" or "12,5" to a decimal string with two places.
 * Return null for anything else, negative figures and a third decimal place included.
 */
export function parseDecimalInput(text) {
  const figure = text.replace(CURRENCY_OR_SPACE_PATTERN, '');
  if (DECIMAL_COMMA_PATTERN.test(figure)) {
    return new Big(figure.replace(',', '.')).toFixed(2);
  }
  if (DECIMAL_POINT_PATTERN.test(figure) && /\d/.test(figure)) {
    return new Big(figure.replaceAll(',', '')).toFixed(2);
  }
  return null;
}

/** `amount` is a decimal string. */
export const isPositive = amount => Number(amount) > 0;
