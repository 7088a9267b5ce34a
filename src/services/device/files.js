import RNFS from 'react-native-fs';

export const resolvePath = path => `${RNFS.DocumentDirectoryPath}/${path}`;

export const convertPathToUri = absolutePath =>
  `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;

/** react-native-fs and react-native-blob-util both need a bare path, with no percent-encoding. */
export const convertUriToPath = uri => decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** `unlink` rejects a missing path. */
export async function deleteAbsolutePath(absolutePath) {
  if (await RNFS.exists(absolutePath)) {
    await RNFS.unlink(absolutePath);
  }
}

/** @type {import('../contracts').Files} */
export const files = {
  makeDirectory: path => RNFS.mkdir(resolvePath(path), { NSURLIsExcludedFromBackupKey: true }),
  listDirectory: path => RNFS.readDir(resolvePath(path)),
  readText: path => RNFS.readFile(resolvePath(path)),
  writeText: (path, text) => RNFS.writeFile(resolvePath(path), text),
  importFile: (uri, path) => RNFS.moveFile(convertUriToPath(uri), resolvePath(path)),
  renameDirectory: (path, newPath) => RNFS.moveFile(resolvePath(path), resolvePath(newPath)),
  deletePath: path => deleteAbsolutePath(resolvePath(path)),
  computeChecksum: path => RNFS.hash(resolvePath(path), 'sha256'),
  resolveUri: async path => convertPathToUri(resolvePath(path)),
};
