import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ThemedText } from '../../../components/common/ThemedText';
import { AdaptiveRow } from '../../../components/layout/AdaptiveRow';
import { formatShortDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';
import { formatMoney } from '../../../utils/money';
import { useDocument, useIsActiveItem } from '../document/DocumentContext';
import { DocumentText } from '../document/DocumentText';
import { LINE_PADDING } from '../document/EditableText';
import { HighlightedQuotes } from '../document/HighlightedQuotes';
import {
  computeLineNet,
  FIGURE_NAMES,
  findFigureError,
  parseFigures,
} from '../editor/feeArithmetic';
import { useVatRatePct } from './useFeeTotals';

/** A fee line as it is printed. */
export function FeeLineSummary({ line, quotes }) {
  const { t } = useTranslation('review');
  const { currency } = useDocument().draft;
  const chargesVat = useVatRatePct() > 0;
  const isActive = useIsActiveItem(line.id);
  const { hours, rate } = parseFigures(line);
  const net = computeLineNet(line);
  const invalidName = FIGURE_NAMES[line.kind].find(name => findFigureError(line, name));
  const particulars = [
    line.workDate && formatShortDate(line.workDate),
    hours &&
      rate &&
      t('fees.hoursAtRate', { hours: Number(hours), rate: formatMoney(rate, currency) }),
    chargesVat && !line.vatApplies && t('fees.noVat'),
    line.payee && t('fees.payableTo', { payee: line.payee }),
    line.reference && t('fees.referenceIs', { reference: line.reference }),
  ];

  return (
    <AdaptiveRow
      align="flex-start"
      trailing={<DocumentText>{net ? formatMoney(net, currency) : '—'}</DocumentText>}
      style={styles.line}
    >
      <DocumentText color={line.description ? 'text' : 'muted'}>
        <HighlightedQuotes text={line.description || t('fees.noDescription')} quotes={quotes} />
      </DocumentText>
      <DocumentText variant="small" color="muted">
        {joinDetails(...particulars)}
      </DocumentText>
      {invalidName && !isActive && (
        <ThemedText variant="small" color="danger">
          {t(`fees.errors.${findFigureError(line, invalidName)}`, { context: invalidName })}
        </ThemedText>
      )}
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: LINE_PADDING } });
