export const ROUTE_NAMES = {
  // Drawer screens
  home: 'Home',
  matters: 'Matters',
  drafts: 'Drafts', // { status? }
  notes: 'Notes',
  fees: 'Fees',
  archive: 'Archive',
  templates: 'Templates',
  members: 'Members',
  auditTrail: 'AuditTrail',
  settings: 'Settings',
  subscription: 'Subscription',

  // Screens pushed over the drawer
  drawer: 'Drawer',
  capture: 'Capture', // { matterId?, hintType?, appendToDraftId?, outboxItemId? }
  draftReview: 'DraftReview', // { draftId }
  draftVersions: 'DraftVersions', // { draftId }
  send: 'Send', // { draftId }
  pdfPreview: 'PdfPreview', // { path, fileName }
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
