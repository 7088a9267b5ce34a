import Banknote from 'lucide-react-native/icons/banknote';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFee } from '../../api/fees';
import { Button } from '../../components/common/Button';
import { QueryFallback } from '../../components/common/QueryFallback';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useWorkspaceQuery } from '../../hooks/workspaceQueries';
import { isPositive } from '../../utils/money';
import { FeeCommands } from './FeeCommands';
import { FeeSummaryCard } from './FeeSummaryCard';
import { PaymentCard } from './PaymentCard';
import { PaymentModal } from './PaymentModal';

export default function FeeNoteScreen({ route }) {
  const { t } = useTranslation('fees');
  const { feeNoteId } = route.params;
  const { canEdit } = useWorkspace();
  const [isPaymentOpen, setIsPaymentOpen] = useState(false);
  const query = useWorkspaceQuery(['fees', feeNoteId], http => getFee(http, feeNoteId));
  // The cache keeps the last data of a fee note that was deleted on another device.
  const fee = query.error?.status === 404 ? undefined : query.data;

  return (
    <Screen
      title={fee ? t('feeNoteTitle', { number: fee.number }) : t('documentTypes.fee_note')}
      subtitle={fee?.matterTitle}
      footer={
        canEdit &&
        isPositive(fee?.balance) && (
          <Button
            label={t('payment.title')}
            icon={Banknote}
            onPress={() => setIsPaymentOpen(true)}
          />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        {(!fee || query.error) && <QueryFallback query={query} />}
        {fee && (
          <>
            <FeeSummaryCard fee={fee} />
            <FeeCommands fee={fee} />
            {fee.payments.length > 0 && <SectionHeading title={t('reports.payments')} />}
            {fee.payments.map(payment => (
              <PaymentCard key={payment.id} payment={payment} currency={fee.currency} />
            ))}
          </>
        )}
      </ScrollContent>
      {fee && isPaymentOpen && <PaymentModal fee={fee} onClose={() => setIsPaymentOpen(false)} />}
    </Screen>
  );
}
