import { useTranslation } from 'react-i18next';
import { buildFeeReportPath } from '../../api/fees';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { ModalCard } from '../../components/common/ModalCard';
import { ThemedText } from '../../components/common/ThemedText';
import { useDocumentSharing } from '../../hooks/useDocumentSharing';
import { formatIsoDate } from '../../utils/dates';

const REPORTS = ['fee_notes', 'payments'];

export function FeeReportModal({ onClose }) {
  const { t } = useTranslation('fees');
  const sharing = useDocumentSharing();
  const shareReport = report =>
    sharing.mutate({
      path: buildFeeReportPath(report),
      fileName: `${t(`reports.${report}`)} ${formatIsoDate(new Date())}.csv`,
    });
  return (
    <ModalCard title={t('reports.title')} onClose={onClose}>
      <ThemedText variant="small" color="muted">
        {t('reports.hint')}
      </ThemedText>
      <ErrorBanner error={sharing.error} />
      {REPORTS.map(report => (
        <Button
          key={report}
          label={t(`reports.${report}`)}
          variant="outline"
          disabled={sharing.isPending}
          isLoading={sharing.isPending && sharing.variables.path === buildFeeReportPath(report)}
          onPress={() => shareReport(report)}
        />
      ))}
    </ModalCard>
  );
}
