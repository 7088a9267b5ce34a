import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { ProgressCard } from '../../components/common/ProgressCard';
import { formatTimestamp } from '../../utils/dates';
import { formatByteCount } from '../../utils/formatByteCount';

const FINISHED_STATUS_TONES = { ready: 'success', failed: 'danger', discarded: 'warning' };

export const isExportUnfinished = dataExport => ['pending', 'running'].includes(dataExport?.status);

export function ExportStatus({ dataExport }) {
  const { t } = useTranslation('privacy');
  const { status, progressPct, byteCount, createdAt, expiresAt } = dataExport;

  if (isExportUnfinished(dataExport)) {
    return (
      <ProgressCard
        title={t('export.preparing.title')}
        progressPct={progressPct}
        hint={t('export.preparing.message', { progressPct })}
      />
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
