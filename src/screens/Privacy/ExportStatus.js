import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { ProgressBar } from '../../components/common/ProgressBar';
import { ThemedText } from '../../components/common/ThemedText';
import { formatTimestamp } from '../../utils/dates';
import { formatByteCount } from './formatByteCount';

const FINISHED_STATUS_TONES = { ready: 'success', failed: 'danger', discarded: 'warning' };

export const isExportUnfinished = dataExport => ['pending', 'running'].includes(dataExport?.status);

export function ExportStatus({ dataExport }) {
  const { t } = useTranslation('privacy');
  const { status, progressPct, byteCount, createdAt, expiresAt } = dataExport;

  if (isExportUnfinished(dataExport)) {
    return (
      <Card>
        <ThemedText variant="section">{t('export.preparing.title')}</ThemedText>
        <ProgressBar label={t('export.preparing.title')} fraction={progressPct / 100} />
        <ThemedText variant="small" color="muted">
          {t('export.preparing.message', { progressPct })}
        </ThemedText>
      </Card>
    );
  }
  return (
    <Banner
      tone={FINISHED_STATUS_TONES[status]}
      title={t(`export.${status}.title`)}
      message={t(`export.${status}.message`, {
        size: byteCount && formatByteCount(byteCount),
        createdAt: formatTimestamp(createdAt),
        expiresAt: formatTimestamp(expiresAt),
      })}
    />
  );
}
