import { createBlock, createFeeLine } from '../../src/screens/DraftReview/editor/contentEdits';
import { buildWorkspace, WORKSPACE_PATH } from './accountFixtures';

export const DRAFT_PATH = `${WORKSPACE_PATH}/drafts/draft-1`;

export const buildBlock = (id, text, overrides) => ({
  ...createBlock(id, 'paragraph'),
  text,
  ...overrides,
});

export const buildFeeLine = (id, overrides) => ({
  ...createFeeLine(id, '200.00'),
  description: 'Consultation',
  hours: '2.50',
  ...overrides,
});

export const buildFlag = overrides => ({
  id: 'flag-1',
  code: 'uncertain_text',
  message: 'These words were unclear.',
  targetId: null,
  quote: '',
  sourceSpan: null,
  ...overrides,
});

/** A draft with its content, as `GET` on DRAFT_PATH returns it. */
export const buildFullDraft = ({ blocks, body, ...overrides } = {}) => ({
  id: 'draft-1',
  type: 'letter',
  status: 'ready',
  version: 1,
  title: 'Letter to Orla Keane',
  fileName: '2027-01-08_Niamh Byrne_Letter',
  documentDate: '2027-01-08',
  captureKind: 'audio',
  instruction: 'Letter to Orla Keane.',
  printedFacts: {
    counselName: 'Aoife Brennan BL',
    practice: buildWorkspace(),
    matter: { title: '' },
    styleRules: { font: 'times_new_roman' },
    footerText: 'Payment within 30 days',
  },
  printedDate: '8 January 2027',
  printedSignOff: 'Kind regards\nDeclan Moore',
  matterId: null,
  matter: null,
  candidateMatters: [],
  siblings: [],
  currency: 'EUR',
  vatRatePct: '23.00',
  issuedFeeNote: null,
  canRegenerate: true,
  hasChangedSinceSent: false,
  sentAt: null,
  body: {
    title: '',
    subject: 'Byrne v Harbour Freight Ltd',
    markings: [],
    recipients: [{ name: 'Orla Keane', email: 'orla@keane.example', firm: '', address: '' }],
    copyRecipients: [],
    salutation: 'Dear Orla,',
    blocks: blocks ?? [
      buildBlock('a', 'I met Mr Kehoe.'),
      buildBlock('b', 'He will swear the affidavit.'),
    ],
    closing: 'Yours sincerely,',
    enclosures: [],
    vatTreatment: 'domestic',
    customerVatNumber: '',
    ...body,
  },
  feeLines: [],
  reviewFlags: [],
  ...overrides,
});

export const buildSource = overrides => ({
  index: 0,
  captureId: 'capture-1',
  kind: 'audio',
  capturedAt: '2027-01-08T10:30:00Z',
  transcript: 'letter to orla I met mister Kehoe',
  segmentSpan: { start: 0, end: 33, sourceIndex: 0 },
  correctedText: null,
  media: [{ index: 0, url: 'https://media.example/0', durationSeconds: 20 }],
  alignment: [
    { start: 0, end: 14, mediaIndex: 0, startSeconds: 0, endSeconds: 4 },
    { start: 15, end: 33, mediaIndex: 0, startSeconds: 5.3, endSeconds: 8 },
  ],
  ...overrides,
});

/** Stub server routes that hold `draft` and store each edit to it. */
export function buildDraftRoutes(draft, sources = [buildSource()]) {
  let storedDraft = draft;
  return {
    [`GET ${DRAFT_PATH}`]: () => storedDraft,
    [`PATCH ${DRAFT_PATH}`]: ({ body: update }) => {
      storedDraft = { ...storedDraft, ...update, version: update.version + 1 };
      return storedDraft;
    },
    [`GET ${DRAFT_PATH}/sources`]: { items: sources },
    [`GET ${DRAFT_PATH}/dispatches`]: { items: [] },
    [`GET ${WORKSPACE_PATH}/templates`]: { items: [] },
  };
}
