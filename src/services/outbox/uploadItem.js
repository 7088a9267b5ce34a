import { createCapture, submitCapture, uploadCaptureMedia } from '../../api/captures';
import { getItemPath } from './itemFiles';

/**
 * Send one item, except for the files in `sentPaths`, to which each sent file is added. Each call
 * is idempotent, so a repeat never duplicates a capture. This resolves only once the server has
 * accepted the checksums of the files on this phone.
 */
export async function uploadItem(
  { http, files },
  item,
  { sentPaths, onProgress, throwIfCancelled },
) {
  const { id, kind, capturedAt, text, hintType, matterId, appendToDraftId, media } = item;
  const capture = { id, kind, capturedAt, text, hintType, matterId, appendToDraftId };
  await createCapture(http.scopeToWorkspace(item.workspaceId), capture);

  const mediaChecksums = [];
  for (const [index, { fileName, contentType }] of media.entries()) {
    const path = getItemPath(id, fileName);
    // This also rejects a missing file, which Android would upload as an empty part.
    mediaChecksums.push(await files.computeChecksum(path));
    if (!sentPaths.has(path)) {
      const uri = await files.resolveUri(path);
      throwIfCancelled();
      await uploadCaptureMedia(http, id, {
        uri,
        fileName,
        contentType,
        fields: { index },
        onProgress: fraction => onProgress((index + fraction) / media.length),
      });
      sentPaths.add(path);
    }
  }

  throwIfCancelled();
  await submitCapture(http, id, { mediaChecksums });
}
