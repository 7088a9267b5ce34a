/** `amount` is a decimal string. */
export const isPositive = amount => Number(amount) > 0;
