/** ("FN-0004", null, "Byrne") gives "FN-0004 · Byrne". */
export const joinDetails = (...details) => details.filter(Boolean).join(' · ');
