import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormTextField';
import { CURRENCY_SYMBOLS, parseDecimalInput } from '../../utils/money';

export function AmountField({ label, currency, ...props }) {
  const { t } = useTranslation('fees');
  return (
    <FormTextField
      label={`${label} (${CURRENCY_SYMBOLS[currency]})`}
      inputMode="decimal"
      selectTextOnFocus
      rules={{ validate: text => parseDecimalInput(text) !== null || t('invalidAmount') }}
      {...props}
    />
  );
}
