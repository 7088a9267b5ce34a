import { useTranslation } from 'react-i18next';
import { FormModal } from '../../components/forms/FormModal';
import { FormTextField } from '../../components/forms/FormTextField';
import { SubmitControls } from '../../components/forms/SubmitControls';
import { formatMoney } from '../../utils/money';
import { AmountField } from './AmountField';

/** Shows a useEntryForm form. `kind` is "payment" or "writeOff", and `children` are its own fields. */
export function EntryModal({ kind, form, fee, onClose, children }) {
  const { t } = useTranslation('fees');

  return (
    <FormModal form={form} title={t(`${kind}.title`)} onClose={onClose}>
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
      <SubmitControls
        form={form}
        label={t(`${kind}.submit`)}
        variant={kind === 'writeOff' ? 'danger' : 'primary'}
      />
    </FormModal>
  );
}
