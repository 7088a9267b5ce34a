import Heading from 'lucide-react-native/icons/heading';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pilcrow from 'lucide-react-native/icons/pilcrow';
import Tag from 'lucide-react-native/icons/tag';
import TextQuote from 'lucide-react-native/icons/text-quote';
import User from 'lucide-react-native/icons/user';
import { ActionBlock } from './ActionBlock';
import { AttendeeBlock } from './AttendeeBlock';
import { DetailBlock } from './DetailBlock';
import {
  BulletBlock,
  HeadingBlock,
  NumberedParagraphBlock,
  ParagraphBlock,
  SummaryBlock,
} from './textBlocks';

// With `hasDefaultHeading`, the page prints a heading above a run of the type that has none.
export const BLOCK_TYPES = {
  paragraph: { Component: ParagraphBlock, icon: Pilcrow },
  numbered_paragraph: { Component: NumberedParagraphBlock, icon: ListOrdered },
  heading: { Component: HeadingBlock, icon: Heading },
  bullet: { Component: BulletBlock, icon: List },
  action: { Component: ActionBlock, icon: ListChecks, hasDefaultHeading: true },
  attendee: { Component: AttendeeBlock, icon: User, hasDefaultHeading: true },
  detail: { Component: DetailBlock, icon: Tag },
  summary: { Component: SummaryBlock, icon: TextQuote, hasDefaultHeading: true },
};

const GENERAL_TYPES = ['paragraph', 'numbered_paragraph', 'heading', 'bullet'];
const EXTRA_TYPES = {
  attendance_note: ['action', 'attendee', 'detail'],
  note: ['action', 'summary'],
};

/** Return the block types that a user may add to a document of `documentType`. */
export const listBlockTypes = documentType => [
  ...GENERAL_TYPES,
  ...(EXTRA_TYPES[documentType] ?? []),
];
