import { useTranslation } from 'react-i18next';
import { draftReceipt, reversePayment } from '../../api/fees';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { Row } from '../../components/layout/Flex';
import { useConfirmation } from '../../context/DialogContext';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';
import { isPositive } from '../../utils/money';
import { useLetterDrafting } from './useLetterDrafting';

export function PaymentControls({ payment }) {
  const { t } = useTranslation('fees');
  const requestConfirmation = useConfirmation();
  const receipt = useLetterDrafting(draftReceipt, payment.id);
  const reversal = useWorkspaceMutation(reversePayment);

  async function confirmReversal() {
    const isConfirmed = await requestConfirmation({
      title: t(`undo.${payment.kind}.title`),
      message: t(`undo.${payment.kind}.message`),
      confirmLabel: t('undo.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      reversal.mutate(payment.id);
    }
  }

  return (
    <>
      <Row justify="flex-end" wrap>
        <Button
          label={t('undo.label')}
          variant="dangerLink"
          isCompact
          isLoading={reversal.isPending}
          onPress={confirmReversal}
        />
        {payment.kind === 'payment' && (
          <Button
            label={t(isPositive(payment.vat) ? 'draftVatReceipt' : 'draftReceipt')}
            variant="outline"
            isCompact
            isLoading={receipt.isPending}
            onPress={receipt.draftLetter}
          />
        )}
      </Row>
      <ErrorBanner error={reversal.error ?? receipt.error} />
    </>
  );
}
