import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { recordPayment } from '../../api/fees';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { ModalCard } from '../../components/common/ModalCard';
import { DateField } from '../../components/forms/DateField';
import { FormTextField } from '../../components/forms/FormTextField';
import { useWorkspace } from '../../context/WorkspaceContext';
import { formatIsoDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { AmountField } from './AmountField';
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
    <ModalCard title={t('payment.title')} onClose={onClose}>
      <AmountField
        form={form}
        name="amount"
        label={t('payment.amount')}
        currency={fee.currency}
        hint={t('balanceHint', { balance: formatMoney(fee.balance, fee.currency) })}
      />
      {workspace.jurisdiction === 'ireland' && <WithholdingTaxFields form={form} fee={fee} />}
      <DateField
        label={t('payment.paidOn')}
        value={paidOn.field.value}
        onChange={paidOn.field.onChange}
        errorMessage={paidOn.fieldState.error?.message}
      />
      <FormTextField
        form={form}
        name="reference"
        label={t('payment.reference')}
        autoCorrect={false}
      />
      <ErrorBanner error={form.submitError} />
      <Button label={t('payment.submit')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </ModalCard>
  );
}
