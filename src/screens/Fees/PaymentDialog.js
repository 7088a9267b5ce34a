import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { recordPayment } from '../../api/fees';
import { DateField } from '../../components/forms/DateField';
import { useWorkspace } from '../../context/WorkspaceContext';
import { formatIsoDate } from '../../utils/dates';
import { EntryDialog } from './EntryDialog';
import { useEntryForm } from './useEntryForm';
import { WithholdingTaxFields } from './WithholdingTaxFields';

export function PaymentDialog({ fee, onClose }) {
  const { t } = useTranslation('fees');
  const { workspace } = useWorkspace();
  const form = useEntryForm({
    fee,
    sendEntry: recordPayment,
    defaultValues: { isTaxWithheld: false, withholdingTax: '', paidOn: formatIsoDate(new Date()) },
    savedMessage: t('payment.saved'),
    onSaved: onClose,
  });
  const paidOn = useController({ control: form.control, name: 'paidOn' });

  return (
    <EntryDialog kind="payment" form={form} fee={fee} onClose={onClose}>
      {workspace.jurisdiction === 'ireland' && <WithholdingTaxFields form={form} fee={fee} />}
      <DateField
        label={t('payment.paidOn')}
        value={paidOn.field.value}
        onChange={paidOn.field.onChange}
        errorMessage={paidOn.fieldState.error?.message}
      />
    </EntryDialog>
  );
}
