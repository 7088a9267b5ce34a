import { useTranslation } from 'react-i18next';
import { useDocument } from '../DocumentContext';

/** Return the particulars called `names`, as DetailTable takes them. */
export function useDetails(names) {
  const { t } = useTranslation('review');
  const { printedFacts, printedDate } = useDocument().draft;
  const { matter, practice } = printedFacts;
  const values = {
    number: printedFacts.feeNoteNumber || t('fees.notIssued'),
    replaces: printedFacts.replacedFeeNoteNumber,
    date: printedDate,
    matter: matter.title,
    client: matter.clientName,
    court: matter.court,
    recordNumber: matter.recordNumber,
    ourReference: matter.reference,
    yourReference: printedFacts.addresseeReference,
    vatNumber: practice.isVatRegistered && practice.vatNumber,
    payment: practice.bankDetails,
  };
  return Object.fromEntries(names.map(name => [t(`details.${name}`), values[name]]));
}
