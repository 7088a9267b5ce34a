import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const DATE_PATTERNS = { long: 'd MMMM yyyy', ordinal: 'do MMMM yyyy', numeric: 'dd/MM/yyyy' };

export function formatDocumentDate(draft, template) {
  const isoDate = draft.issuedFeeNote?.issuedOn ?? draft.documentDate;
  return format(parseISO(isoDate), DATE_PATTERNS[template?.styleRules.dateFormat ?? 'long']);
}

export const formatCounselName = ({ counselName }, { postNominals }) =>
  counselName.endsWith(postNominals) ? counselName : `${counselName} ${postNominals}`;

/** End with the member's name, unless their sign-off already holds it. */
export const formatSignOff = ({ signOff, displayName }) =>
  signOff.includes(displayName) ? signOff : `${signOff}\n${displayName}`.trim();
