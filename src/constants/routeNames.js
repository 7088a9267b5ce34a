export const ROUTE_NAMES = {
  // Drawer screens
  home: 'Home',
  matters: 'Matters',
  drafts: 'Drafts', // { status?, type? }
  notes: 'Notes', // { tab?, matter? }
  fees: 'Fees',
  archive: 'Archive',
  templates: 'Templates',
  members: 'Members',
  auditTrail: 'AuditTrail',
  settings: 'Settings',
  subscription: 'Subscription',

  // Screens pushed over the drawer
  drawer: 'Drawer',
  capture: 'Capture', // { kind?, matterId?, appendToDraftId?, outboxItemId? }
  draftReview: 'DraftReview', // { draftId }
  draftVersions: 'DraftVersions', // { draftId }
  send: 'Send', // { draftId }
  pdfPreview: 'PdfPreview', // { path, fileName, isShareable? }
  search: 'Search',
  matterDetail: 'MatterDetail', // { matterId }
  matterForm: 'MatterForm', // { matterId? }
  matterImport: 'MatterImport',
  feeNote: 'FeeNote', // { feeNoteId }
  templateForm: 'TemplateForm', // { templateId }
  accountSettings: 'AccountSettings',
  vocabulary: 'Vocabulary',
  dataExport: 'DataExport',
  deleteAccount: 'DeleteAccount',
};

export const ACCOUNT_ROUTE_NAMES = {
  // SignedOutStack
  signIn: 'SignIn',
  signUp: 'SignUp',
  codeRequest: 'CodeRequest', // { purpose, email }
  codeEntry: 'CodeEntry', // { purpose, email }

  // OnboardingStack
  displayName: 'DisplayName',
  welcome: 'Welcome',

  // OnboardingStack and AccountSettingsStack
  newPractice: 'NewPractice',

  // AccountSettingsStack
  signOffSettings: 'SignOffSettings',
  passwordSettings: 'PasswordSettings',
  practiceSettings: 'PracticeSettings',
  feeSettings: 'FeeSettings',
};
