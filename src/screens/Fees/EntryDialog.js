import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineConfirmation } from '../../components/actions/InlineConfirmation';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { ModalCard } from '../../components/common/ModalCard';
import { FormTextField } from '../../components/forms/FormTextField';
import { formatMoney } from '../../utils/money';
import { AmountField } from './AmountField';

/** Shows a useEntryForm form. `kind` is "payment" or "writeOff", and `children` are its own fields. */
export function EntryDialog({ kind, form, fee, onClose, children }) {
  const { t } = useTranslation('fees');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <ModalCard
      title={t(`${kind}.title`)}
      onClose={form.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {isConfirmingDiscard && (
        <InlineConfirmation
          title={t('discard.title')}
          confirmLabel={t('discard.confirm')}
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
      <AmountField
        form={form}
        name="amount"
        label={t(`${kind}.amount`)}
        currency={fee.currency}
        hint={t('balanceHint', { balance: formatMoney(fee.balance, fee.currency) })}
      />
      {children}
      <FormTextField
        form={form}
        name="reference"
        label={t(`${kind}.reference`)}
        autoCorrect={false}
      />
      <ErrorBanner error={form.submitError} />
      <Button
        label={t(`${kind}.submit`)}
        variant={kind === 'writeOff' ? 'danger' : 'primary'}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </ModalCard>
  );
}
