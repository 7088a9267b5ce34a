import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { ItemHeading } from '../../components/common/ItemHeading';
import { ThemedText } from '../../components/common/ThemedText';
import { Row } from '../../components/layout/Flex';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { formatShortDate } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { formatMoney, isPositive } from '../../utils/money';
import { FeeStatusBadge } from './FeeStatusBadge';

export function FeeCard({ fee }) {
  const { t } = useTranslation('fees');
  const navigation = useNavigation();
  const amount = formatMoney(isPositive(fee.balance) ? fee.balance : fee.total, fee.currency);
  return (
    <Card onPress={() => navigation.navigate(ROUTE_NAMES.feeNote, { feeNoteId: fee.id })}>
      <ItemHeading
        title={fee.matterTitle ?? t('unfiled')}
        description={joinDetails(fee.number, fee.payerName || t('noPayer'))}
        accessory={<ThemedText variant="strong">{amount}</ThemedText>}
        numberOfLines={2}
      />
      <Row justify="space-between" wrap>
        <FeeStatusBadge status={fee.status} />
        <ThemedText variant="caption" color="muted">
          {formatShortDate(fee.issuedOn)}
        </ThemedText>
      </Row>
    </Card>
  );
}
