import isEqual from 'fast-deep-equal';

/** Sending only the changed `values` keeps a colleague's concurrent change to another field. */
export const pickChangedValues = (values, savedValues) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !isEqual(value, savedValues[name])),
  );
