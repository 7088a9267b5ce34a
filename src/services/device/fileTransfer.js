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

/**
 * Resolve with the response to `request`, or cancel it once no data has moved for IDLE_TIMEOUT_MS.
 * On Android the library's own timeout covers neither sending a body nor downloading to a file.
 */
function waitForResponse(request, onUploadProgress) {
  let timer;
  return new Promise((resolve, reject) => {
    function cancelRequest() {
      const error = new Error(`transfer stalled, IDLE_TIMEOUT_MS=${IDLE_TIMEOUT_MS}`);
      reject(Object.assign(error, { code: 'ETIMEDOUT' }));
      request.cancel();
    }

    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(cancelRequest, IDLE_TIMEOUT_MS);
    }

    restartTimer();
    request
      .progress(restartTimer)
      .uploadProgress((sentBytes, totalBytes) => {
        restartTimer();
        if (totalBytes > 0) {
          onUploadProgress?.(sentBytes / totalBytes);
        }
      })
      .then(resolve, reject);
  }).finally(() => clearTimeout(timer));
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
  const multipartHeaders = { ...headers, 'Content-Type': 'multipart/form-data' };
  const request = BlobUtil.config({}).fetch('POST', url, multipartHeaders, parts);
  const response = await waitForResponse(request, onProgress);
  return { status: response.info().status, data: await parseBody(response) };
}

async function downloadFile({ url, headers, fileName }) {
  const path = await createDownloadPath(fileName);
  const response = await waitForResponse(BlobUtil.config({ path }).fetch('GET', url, headers));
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
