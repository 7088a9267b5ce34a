import { randomUUID } from 'expo-crypto';
import RNFS from 'react-native-fs';

// On Android, react-native-share can offer only files under the cache directory.
export const DOWNLOAD_DIRECTORY = `${RNFS.CachesDirectoryPath}/downloads`;

/** Each file has a directory of its own, because the share sheet shows its name on disk. */
export async function createDownloadPath(fileName) {
  const directory = `${DOWNLOAD_DIRECTORY}/${randomUUID()}`;
  await RNFS.mkdir(directory);
  return `${directory}/${fileName.replaceAll('/', '_')}`;
}
