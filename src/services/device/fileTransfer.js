import BlobUtil from 'react-native-blob-util';
import { createDownloadPath, DOWNLOAD_DIRECTORY } from './downloadDirectory';
import { convertPathToUri, convertUriToPath, deleteAbsolutePath } from './files';

// The limit applies to time without data, not to the whole transfer.
const IDLE_TIMEOUT_MS = 20_000;

/** Return null for a body that is not JSON, such as a proxy's error page. */
async function parseBody(response) {
  try {
    return await response.json();
  } catch {
    return null;
  }
}

async function uploadFile({ url, headers, uri, fileName, contentType, fields = {}, onProgress }) {
  const parts = [
    ...Object.entries(fields).map(([name, value]) => ({ name, data: String(value) })),
    // A part without `filename` would be sent as text.
    {
      name: 'file',
      filename: fileName,
      type: contentType,
      data: BlobUtil.wrap(convertUriToPath(uri)),
    },
  ];
  const response = await BlobUtil.config({ timeout: IDLE_TIMEOUT_MS })
    .fetch('POST', url, { ...headers, 'Content-Type': 'multipart/form-data' }, parts)
    .uploadProgress(
      (sentBytes, totalBytes) => totalBytes > 0 && onProgress?.(sentBytes / totalBytes),
    );
  return { status: response.info().status, data: await parseBody(response) };
}

async function downloadFile({ url, headers, fileName }) {
  const path = await createDownloadPath(fileName);
  const response = await BlobUtil.config({ path, timeout: IDLE_TIMEOUT_MS }).fetch(
    'GET',
    url,
    headers,
  );
  const { status } = response.info();
  return {
    status,
    data: status < 300 ? { uri: convertPathToUri(path) } : await parseBody(response),
  };
}

/** @type {import('../contracts').FileTransfer} */
export const fileTransfer = {
  uploadFile,
  downloadFile,
  deleteDownloads: () => deleteAbsolutePath(DOWNLOAD_DIRECTORY),
};
