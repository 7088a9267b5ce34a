import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { GroupLabel } from '../../components/common/GroupLabel';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ThemedText } from '../../components/common/ThemedText';
import { Column } from '../../components/layout/Flex';
import { joinDetails } from '../../utils/joinDetails';
import { formatMoney } from '../../utils/money';
import { AgeChart } from './AgeChart';

const INITIAL_PAYER_COUNT = 4;
const PAYER_PAGE_SIZE = 25;

/** What is outstanding in one currency, by age and by solicitor. */
export function OutstandingSummary({ total, onSelectPayer }) {
  const { t } = useTranslation('fees');
  const [payerCount, setPayerCount] = useState(INITIAL_PAYER_COUNT);
  return (
    <>
      <Card>
        <Column gap="xxs">
          <GroupLabel>{t('totals.byAge')}</GroupLabel>
          <ThemedText variant="display">{formatMoney(total.balance, total.currency)}</ThemedText>
          <ThemedText variant="small" color="muted">
            {t('totals.feeNoteCount', { count: total.feeNoteCount })}
          </ThemedText>
        </Column>
        <AgeChart ageBands={total.ageBands} currency={total.currency} />
      </Card>
      <RowGroup label={t('totals.bySolicitor')}>
        {total.payers.slice(0, payerCount).map(payer => (
          <ListRow
            key={payer.payerName}
            title={payer.payerName || t('noPayer')}
            description={joinDetails(
              t('totals.feeNoteCount', { count: payer.feeNoteCount }),
              t('totals.maxAge', { count: payer.maxAgeDays }),
            )}
            accessory={
              <ThemedText variant="strong">{formatMoney(payer.balance, total.currency)}</ThemedText>
            }
            onPress={() => onSelectPayer(payer.payerName)}
          />
        ))}
        {total.payers.length > payerCount && (
          <Button
            label={t('totals.morePayers')}
            variant="link"
            isCompact
            onPress={() => setPayerCount(payerCount + PAYER_PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </>
  );
}
