import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { ThemedText } from '../../components/common/ThemedText';
import { Column, Row } from '../../components/layout/Flex';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { formatShortDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { isPositive } from './feeAmounts';
import { FeeStatusBadge } from './FeeStatusBadge';

export function FeeCard({ fee }) {
  const { t } = useTranslation('fees');
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate(ROUTE_NAMES.feeNote, { feeNoteId: fee.id })}>
      <Row gap="md" align="flex-start">
        <Column fill gap="xxs">
          <ThemedText variant="strong" numberOfLines={2}>
            {fee.matterTitle ?? t('unfiled')}
          </ThemedText>
          <ThemedText variant="small" numberOfLines={1}>
            {fee.payerName || t('noPayer')}
          </ThemedText>
          <ThemedText variant="caption" color="muted">
            {fee.number} · {formatShortDate(fee.issuedOn)}
          </ThemedText>
        </Column>
        <Column gap="sm" align="flex-end">
          <ThemedText variant="strong">
            {formatMoney(isPositive(fee.balance) ? fee.balance : fee.total, fee.currency)}
          </ThemedText>
          <FeeStatusBadge status={fee.status} />
        </Column>
      </Row>
    </Card>
  );
}
