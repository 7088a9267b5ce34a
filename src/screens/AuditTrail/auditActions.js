import Banknote from 'lucide-react-native/icons/banknote';
import BookA from 'lucide-react-native/icons/book-a';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { joinDetails } from '../../utils/joinDetails';

const ENTITY_ICONS = {
  action: ListChecks,
  capture: Mic,
  dispatch: Send,
  draft: FileText,
  export: Download,
  fee_note: ReceiptText,
  matter: Briefcase,
  member: Users,
  payment: Banknote,
  template: LayoutTemplate,
  vocabulary_term: BookA,
};

export const getEntityIcon = entityType => ENTITY_ICONS[entityType] ?? Settings;

/** The server may be newer than the app, and record an action that has no wording here. */
export const describeAction = (t, action) => t([`actions.${action}`, 'unknownAction']);

/** Return `{ entityType, actions }` for each kind of entity, in the order of the filter's list. */
export const listActionGroups = t =>
  Object.entries(t('actions', { returnObjects: true })).map(([entityType, wordings]) => ({
    entityType,
    actions: Object.keys(wordings).map(verb => `${entityType}.${verb}`),
  }));

/** Say what an event concerns, as in "Declan Moore · Clerk". A deleted entity has no name. */
export function describeSubject(t, { entityName, detail }) {
  const fieldLabels = (detail.fields ?? []).map(name => t(`fields.${name}`, '')).filter(Boolean);
  return joinDetails(
    entityName || (detail.type && t(`documentTypes.${detail.type}`)),
    detail.kind && t(`captureKinds.${detail.kind}`),
    detail.channel && t(`channels.${detail.channel}`),
    detail.role && t(`roles.${detail.role}`),
    detail.status && t(`subscriptionStatuses.${detail.status}`),
    detail.matterCount && t('matterCount', { count: detail.matterCount }),
    'wasSent' in detail && t(detail.wasSent ? 'wasSent' : 'wasNotSent'),
    fieldLabels.length > 0 && t('changedFields', { fields: fieldLabels.join(', ') }),
  );
}
