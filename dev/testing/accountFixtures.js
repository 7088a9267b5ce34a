export const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };
export const WORKSPACE_PATH = '/workspaces/workspace-1';

export const buildUser = overrides => ({
  id: 'user-1',
  email: 'aoife@example.com',
  displayName: 'Aoife Brennan',
  isEmailVerified: true,
  analyticsOptIn: false,
  ...overrides,
});

export const buildWorkspace = ({ role = 'owner', ...overrides } = {}) => ({
  id: 'workspace-1',
  name: 'Aoife Brennan BL',
  chambersName: 'Law Library',
  jurisdiction: 'ireland',
  postNominals: 'BL',
  address: '',
  dx: '',
  phone: '',
  currency: 'EUR',
  isVatRegistered: true,
  vatNumber: 'IE1234567T',
  vatRatePct: '23.00',
  defaultHourlyRate: '300.00',
  bankDetails: '',
  feeNoteLegend: '',
  feeNotePrefix: 'FN-',
  nextFeeNoteNumber: 1,
  trialEndsAt: '2027-01-22T10:00:00Z',
  subscriptionStatus: 'active',
  hasEntitlement: true,
  membership: {
    id: 'member-1',
    userId: 'user-1',
    role,
    status: 'active',
    email: 'aoife@example.com',
    displayName: 'Aoife Brennan',
    signOff: 'Kind regards',
  },
  ...overrides,
});
