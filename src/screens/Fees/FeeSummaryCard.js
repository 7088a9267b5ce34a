import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { Inset } from '../../components/common/Inset';
import { ThemedText } from '../../components/common/ThemedText';
import { Column, Row } from '../../components/layout/Flex';
import { formatShortDate } from '../../utils/dates';
import { formatMoney, isPositive } from '../../utils/money';
import { FeeStatusBadge } from './FeeStatusBadge';

export function FeeSummaryCard({ fee }) {
  const { t } = useTranslation('fees');

  const figureNames = isPositive(fee.vat) ? ['subtotal', 'vat', 'total'] : ['total'];
  return (
    <Card>
      <Column gap="xxs">
        <Row justify="space-between">
          <ThemedText variant="overline" color="accent">
            {t('tabs.outstanding')}
          </ThemedText>
          <FeeStatusBadge status={fee.status} />
        </Row>
        <ThemedText variant="display">{formatMoney(fee.balance, fee.currency)}</ThemedText>
        <ThemedText variant="strong">{fee.payerName || t('noPayer')}</ThemedText>
        <ThemedText variant="small" color="muted">
          {t('issued', { count: fee.ageDays, date: formatShortDate(fee.issuedOn) })}
        </ThemedText>
      </Column>
      <Inset>
        {figureNames.map(name => {
          const variant = name === 'total' ? 'strong' : 'small';
          return (
            <Row key={name} accessible justify="space-between" wrap>
              <ThemedText variant={variant}>
                {t(`figures.${name}`, { rate: Number(fee.vatRatePct) })}
              </ThemedText>
              <ThemedText variant={variant}>{formatMoney(fee[name], fee.currency)}</ThemedText>
            </Row>
          );
        })}
      </Inset>
    </Card>
  );
}
