import Big from 'big.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/common/RowGroup';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { parseDecimalInput } from '../../utils/money';
import { AmountField } from './AmountField';

export function WithholdingTaxFields({ form, fee }) {
  const { t } = useTranslation('fees');
  const { field } = useController({ control: form.control, name: 'isTaxWithheld' });

  /** Fill in the figures of a payment in full. For a part payment, only the payer knows the tax. */
  function setIsTaxWithheld(isTaxWithheld) {
    const amountAfterTax = new Big(fee.balance).minus(fee.expectedWithholdingTax).toFixed(2);
    field.onChange(isTaxWithheld);
    if ([fee.balance, amountAfterTax].includes(parseDecimalInput(form.getValues('amount')))) {
      form.setValue('amount', isTaxWithheld ? amountAfterTax : fee.balance);
      form.setValue('withholdingTax', fee.expectedWithholdingTax);
    }
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('payment.isTaxWithheld')}
          description={t('payment.withholdingHint')}
          value={field.value}
          onChange={setIsTaxWithheld}
        />
      </RowGroup>
      {field.value && (
        <AmountField
          form={form}
          name="withholdingTax"
          label={t('payment.withholdingTax')}
          currency={fee.currency}
        />
      )}
    </>
  );
}
