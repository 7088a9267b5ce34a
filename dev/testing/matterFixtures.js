export const buildMatter = overrides => ({
  id: 'matter-1',
  title: 'Byrne v Harbour Freight Ltd',
  clientName: 'Niamh Byrne',
  reference: 'BYR/2026/014',
  solicitorReference: '',
  court: '',
  recordNumber: '',
  folderPath: 'Niamh Byrne/BYR-2026-014',
  contacts: [],
  status: 'open',
  ...overrides,
});
