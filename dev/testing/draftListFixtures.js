import { addDays } from 'date-fns/addDays';
import { formatIsoDate } from '../../src/utils/dates';
import { buildMatter } from './matterFixtures';

const MATTER = buildMatter();

export const buildPage = (...items) => ({ items, nextCursor: null });

export const getDateFromToday = dayCount => formatIsoDate(addDays(new Date(), dayCount));

export const buildDraftSummary = overrides => ({
  id: 'draft-1',
  captureKind: 'audio',
  matterId: MATTER.id,
  matter: MATTER,
  type: 'note',
  status: 'ready',
  version: 1,
  title: 'Note',
  excerpt: 'The motion was adjourned.',
  reviewFlagCount: 0,
  issuedFeeNote: null,
  progressPct: 0,
  lastError: null,
  hasChangedSinceSent: false,
  updatedAt: '2027-01-08T10:30:00Z',
  ...overrides,
});

export const buildAction = overrides => ({
  id: 'action-1',
  text: 'Draft replies',
  dueDate: null,
  done: false,
  draftId: null,
  matterId: MATTER.id,
  matter: MATTER,
  ...overrides,
});
