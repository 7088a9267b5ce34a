import Banknote from 'lucide-react-native/icons/banknote';
import Eraser from 'lucide-react-native/icons/eraser';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ThemedText } from '../../components/common/ThemedText';
import { Column, Row } from '../../components/layout/Flex';
import { useWorkspace } from '../../context/WorkspaceContext';
import { formatShortDate } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { formatMoney, isPositive } from '../../utils/money';
import { PaymentControls } from './PaymentControls';

export function PaymentCard({ payment, currency }) {
  const { t } = useTranslation('fees');
  const { canEdit, isOwner } = useWorkspace();
  const isWriteOff = payment.kind === 'write_off';
  const isReversed = payment.reversedAt !== null;

  return (
    <Card>
      <Row gap="md">
        <IconTile
          icon={isWriteOff ? Eraser : Banknote}
          tone={isWriteOff || isReversed ? 'muted' : 'success'}
        />
        <Column fill gap="xxs">
          <ThemedText variant="strong" color={isReversed ? 'muted' : 'text'}>
            {t(`entries.${payment.kind}`, { amount: formatMoney(payment.amount, currency) })}
          </ThemedText>
          {isPositive(payment.withholdingTax) && (
            <ThemedText variant="small" color="muted">
              {t('entries.withheld', { amount: formatMoney(payment.withholdingTax, currency) })}
            </ThemedText>
          )}
          <ThemedText variant="caption" color="muted">
            {joinDetails(formatShortDate(payment.paidOn), payment.reference)}
          </ThemedText>
        </Column>
        {isReversed && <Badge label={t('undo.done')} tone="muted" />}
      </Row>
      {!isReversed && (isWriteOff ? isOwner : canEdit) && <PaymentControls payment={payment} />}
    </Card>
  );
}
