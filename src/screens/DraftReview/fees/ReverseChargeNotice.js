import { useTranslation } from 'react-i18next';
import { BodyField } from '../document/BodyField';
import { useBodyValue } from '../document/DocumentContext';
import { DocumentText } from '../document/DocumentText';

/** What a cross-border fee note prints in place of VAT. */
export function ReverseChargeNotice() {
  const { t } = useTranslation('review');
  return (
    useBodyValue('vatTreatment') === 'cross_border' && (
      <>
        <BodyField name="customerVatNumber" prefix={t('prefixes.customerVatNumber')} />
        <DocumentText variant="small" color="muted">
          {t('fees.reverseCharge')}
        </DocumentText>
      </>
    )
  );
}
