/** Gives "Niamh Byrne · BYR/2026/014". */
export const describeMatter = ({ clientName, reference }) =>
  [clientName, reference].filter(Boolean).join(' · ');
