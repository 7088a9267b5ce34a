import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../../../context/WorkspaceContext';
import { useBodyValue, useDocument } from '../DocumentContext';
import { formatDocumentDate } from '../printedFacts';

const isAddressedToSolicitor = (matter, [addressee]) =>
  !addressee ||
  matter.contacts.some(({ role, name }) => role === 'solicitor' && name === addressee.name);

/** Return the particulars called `names`, as DetailTable takes them. */
export function useDetails(names) {
  const { t } = useTranslation('review');
  const { workspace } = useWorkspace();
  const { draft, matter, template } = useDocument();
  const recipients = useBodyValue('recipients');
  const values = {
    number: draft.issuedFeeNote?.number ?? t('fees.notIssued'),
    date: formatDocumentDate(draft, template),
    matter: matter?.title,
    client: matter?.clientName,
    court: matter?.court,
    recordNumber: matter?.recordNumber,
    ourReference: matter?.reference,
    yourReference:
      matter && isAddressedToSolicitor(matter, recipients) && matter.solicitorReference,
    vatNumber: workspace.isVatRegistered && workspace.vatNumber,
  };
  return Object.fromEntries(names.map(name => [t(`details.${name}`), values[name]]));
}
