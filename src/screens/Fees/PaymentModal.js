import { useTranslation } from 'react-i18next';
import { recordPayment } from '../../api/fees';
import { DateField } from '../../components/forms/DateField';
import { FormField } from '../../components/forms/FormField';
import { useWorkspace } from '../../context/WorkspaceContext';
import { formatIsoDate } from '../../utils/dates';
import { EntryModal } from './EntryModal';
import { useEntryForm } from './useEntryForm';
import { WithholdingTaxFields } from './WithholdingTaxFields';

export function PaymentModal({ fee, onClose }) {
  const { t } = useTranslation('fees');
  const { workspace } = useWorkspace();
  const form = useEntryForm({
    fee,
    sendEntry: recordPayment,
    defaultValues: { isTaxWithheld: false, withholdingTax: '', paidOn: formatIsoDate(new Date()) },
    savedMessage: t('payment.saved'),
    onSaved: onClose,
  });

  return (
    <EntryModal kind="payment" form={form} fee={fee} onClose={onClose}>
      {workspace.jurisdiction === 'ireland' && <WithholdingTaxFields form={form} fee={fee} />}
      <FormField component={DateField} form={form} name="paidOn" label={t('payment.paidOn')} />
    </EntryModal>
  );
}
