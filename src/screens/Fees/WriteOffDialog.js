import { useTranslation } from 'react-i18next';
import { writeOffFee } from '../../api/fees';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { ModalCard } from '../../components/common/ModalCard';
import { FormTextField } from '../../components/forms/FormTextField';
import { formatMoney } from '../../utils/money';
import { AmountField } from './AmountField';
import { useEntryForm } from './useEntryForm';

export function WriteOffDialog({ fee, onClose }) {
  const { t } = useTranslation('fees');
  const form = useEntryForm({
    fee,
    sendEntry: writeOffFee,
    savedMessage: t('writeOff.saved'),
    onSaved: onClose,
  });

  return (
    <ModalCard title={t('writeOff.title')} onClose={onClose}>
      <AmountField
        form={form}
        name="amount"
        label={t('writeOff.amount')}
        currency={fee.currency}
        hint={t('balanceHint', { balance: formatMoney(fee.balance, fee.currency) })}
      />
      <FormTextField form={form} name="reference" label={t('writeOff.reason')} />
      <ErrorBanner error={form.submitError} />
      <Button
        label={t('writeOff.submit')}
        variant="danger"
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </ModalCard>
  );
}
