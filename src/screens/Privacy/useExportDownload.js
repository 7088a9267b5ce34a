import { useTranslation } from 'react-i18next';
import { createExportDownload } from '../../api/privacy';
import { RequestError } from '../../api/RequestError';
import { useServices } from '../../context/ServicesContext';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';
import { formatIsoDate } from '../../utils/dates';

/** Return a mutation that downloads an export's zip and opens the share sheet. */
export function useExportDownload() {
  const { t } = useTranslation('privacy');
  const { fileTransfer, sharing } = useServices();

  return useWorkspaceMutation(async (http, { id, createdAt }) => {
    const fileName = `${t('export.fileName', { date: formatIsoDate(new Date(createdAt)) })}.zip`;
    const { url } = await createExportDownload(http, id);
    // The signed URL is the object store's, which must not receive the access token.
    const { status, data } = await fileTransfer.downloadFile({ url, fileName }).catch(() => {
      throw new RequestError(null, { code: 'network', message: t('export.downloadFailed') });
    });
    if (status >= 300) {
      throw new RequestError(status);
    }
    await sharing.shareFile({ uri: data.uri, fileName, contentType: 'application/zip' });
  });
}
