import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { requestExport } from '../../api/privacy';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';
import { isExportUnfinished } from './ExportStatus';
import { useExportDownload } from './useExportDownload';

export function ExportControls({ dataExport }) {
  const { t } = useTranslation('privacy');
  const request = useWorkspaceMutation(requestExport);
  const download = useExportDownload();
  const isReady = dataExport?.status === 'ready';

  return (
    <>
      <ErrorBanner error={request.error ?? (isReady && download.error)} />
      {isReady && (
        <Button
          label={t('export.download')}
          icon={Download}
          isLoading={download.isPending}
          onPress={() => download.mutate(dataExport)}
        />
      )}
      <Button
        label={t(isReady ? 'export.prepareAgain' : 'export.prepare')}
        variant={isReady ? 'link' : 'primary'}
        isCompact={isReady}
        disabled={download.isPending}
        isLoading={request.isPending || isExportUnfinished(dataExport)}
        onPress={() => request.mutate()}
      />
    </>
  );
}
