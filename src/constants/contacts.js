export const CONTACT_ROLES = [
  'solicitor',
  'client',
  'opposing_solicitor',
  'opposing_counsel',
  'expert',
  'other',
];

export const isOpposingRole = role => role.startsWith('opposing');
