import { format } from 'date-fns/format';
import { getItemPath } from './itemFiles';

export async function shareItem({ files, sharing }, item) {
  if (item.kind === 'text') {
    return sharing.shareText(item.text);
  }
  const baseName = `Backsheet_${format(item.capturedAt, 'yyyy-MM-dd_HHmm')}`;
  const sharedFiles = await Promise.all(
    item.media.map(async ({ fileName, contentType }, index) => ({
      uri: await files.resolveUri(getItemPath(item.id, fileName)),
      fileName: `${baseName}_${index + 1}.${fileName.split('.').pop()}`,
      contentType,
    })),
  );
  return sharing.shareFiles(sharedFiles);
}
