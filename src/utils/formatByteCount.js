const UNITS = ['KB', 'MB', 'GB', 'TB'];

/** 1_250_000 gives "1.3 MB". Units are decimal, as in the phones' own storage settings. */
export function formatByteCount(byteCount) {
  const exponent = Math.max(1, Math.floor(Math.log10(byteCount) / 3));
  return `${Number((byteCount / 1000 ** exponent).toFixed(1))} ${UNITS[exponent - 1]}`;
}
