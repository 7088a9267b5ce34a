import { format } from 'date-fns/format';
import { formatIsoDate } from '../../utils/dates';

export const FONTS = ['times_new_roman', 'garamond', 'arial', 'calibri'];
export const DATE_PATTERNS = {
  long: 'd MMMM yyyy',
  ordinal: 'do MMMM yyyy',
  numeric: 'dd/MM/yyyy',
};
export const FILE_NAME_TOKENS = ['date', 'client', 'matter', 'reference', 'type'];

const TOKEN_PATTERN = /\{[^{}]*\}/g;
const ILLEGAL_CHARACTER_PATTERN = /[\\/:*?"<>|]/g;
const REPEATED_SEPARATOR_PATTERN = /( -|[-_ ])\1+/g;
const OUTER_SEPARATOR_PATTERN = /^[-_. ]+|[-_. ]+$/g;
const MAX_STEM_LENGTH = 115;
const SAMPLE_MATTER = { client: 'Seán Byrne', matter: 'Byrne v Example Ltd', reference: 'BYR-014' };

const getTokenName = token => token.slice(1, -1).trim().toLowerCase();

export const hasSalutation = template => ['letter', 'email'].includes(template.docType);

export const formatDateExample = dateFormat => format(new Date(), DATE_PATTERNS[dateFormat]);

export const findUnknownToken = pattern =>
  pattern.match(TOKEN_PATTERN)?.find(token => !FILE_NAME_TOKENS.includes(getTokenName(token)));

/** Show what the server would make of `pattern`, which must have no unknown token. */
export function buildFileNameExample(pattern, typeLabel, date = new Date()) {
  const type = typeLabel.replace(/\b\w/g, letter => letter.toUpperCase());
  const tokenValues = { ...SAMPLE_MATTER, date: formatIsoDate(date), type };
  const stem = pattern
    .replace(TOKEN_PATTERN, token => tokenValues[getTokenName(token)])
    .replace(ILLEGAL_CHARACTER_PATTERN, '')
    .replace(REPEATED_SEPARATOR_PATTERN, '$1')
    .slice(0, MAX_STEM_LENGTH)
    .replace(OUTER_SEPARATOR_PATTERN, '');
  return `${stem || type}.pdf`;
}
