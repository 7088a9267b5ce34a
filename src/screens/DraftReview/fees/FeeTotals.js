import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/layout/Flex';
import { SPACING } from '../../../theme/tokens';
import { formatMoney } from '../../../utils/money';
import { useDocument } from '../document/DocumentContext';
import { DocumentText } from '../document/DocumentText';
import { useFeeTotals, useVatRatePct } from './useFeeTotals';

function TotalRow({ label, amount, variant }) {
  const amountText = formatMoney(amount, useDocument().draft.currency);
  return (
    <Row accessible aria-label={`${label} ${amountText}`} justify="space-between" wrap>
      <DocumentText variant={variant}>{label}</DocumentText>
      <DocumentText variant={variant}>{amountText}</DocumentText>
    </Row>
  );
}

export function FeeTotals() {
  const { t } = useTranslation('review');
  const vatRatePct = useVatRatePct();
  const totals = useFeeTotals();
  return (
    <Column gap="xs" style={styles.totals}>
      {vatRatePct > 0 && (
        <>
          <TotalRow label={t('fees.subtotal')} amount={totals.subtotal} />
          <TotalRow label={t('fees.vat', { vatRatePct })} amount={totals.vat} />
        </>
      )}
      <TotalRow label={t('fees.total')} amount={totals.total} variant="title" />
    </Column>
  );
}

const styles = StyleSheet.create({ totals: { paddingVertical: SPACING.md } });
