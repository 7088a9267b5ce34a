import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { createDownloadPath, DOWNLOAD_DIRECTORY } from './downloadDirectory';
import { convertPathToUri, convertUriToPath } from './files';

async function createShareableUri({ uri, fileName }) {
  const path = convertUriToPath(uri);
  if (path.startsWith(DOWNLOAD_DIRECTORY)) {
    return uri;
  }
  const copyPath = await createDownloadPath(fileName);
  await RNFS.copyFile(path, copyPath);
  return convertPathToUri(copyPath);
}

async function openShareSheet(options) {
  await Share.open({ ...options, failOnCancel: false });
}

/** @type {import('../contracts').Sharing} */
export const sharing = {
  shareFile: async file =>
    openShareSheet({ url: await createShareableUri(file), type: file.contentType }),
  shareFiles: async files =>
    openShareSheet({ urls: await Promise.all(files.map(createShareableUri)) }),
  shareText: message => openShareSheet({ message }),
};
