import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { downloadFeeReport } from '../../api/fees';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { ModalCard } from '../../components/common/ModalCard';
import { ThemedText } from '../../components/common/ThemedText';
import { useServices } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { formatIsoDate } from '../../utils/dates';

const REPORTS = ['fee_notes', 'payments'];

export function FeeReportDialog({ onClose }) {
  const { t } = useTranslation('fees');
  const { http } = useWorkspace();
  const { sharing } = useServices();

  async function shareReport(report) {
    const fileName = `${t(`reports.${report}`)} ${formatIsoDate(new Date())}.csv`;
    const { uri } = await downloadFeeReport(http, report, fileName);
    await sharing.shareFile({ uri, fileName, contentType: 'text/csv' });
  }

  const mutation = useMutation({ mutationFn: shareReport });
  return (
    <ModalCard title={t('reports.title')} onClose={onClose}>
      <ThemedText variant="small" color="muted">
        {t('reports.hint')}
      </ThemedText>
      <ErrorBanner error={mutation.error} />
      {REPORTS.map(report => (
        <Button
          key={report}
          label={t(`reports.${report}`)}
          variant="outline"
          disabled={mutation.isPending}
          isLoading={mutation.isPending && mutation.variables === report}
          onPress={() => mutation.mutate(report)}
        />
      ))}
    </ModalCard>
  );
}
