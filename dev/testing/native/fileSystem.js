import { computeSha256 } from '../fakeFiles';

const DIRECTORY = Symbol('directory');

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

/** Mock the native module of react-native-fs. `entries` maps each absolute path to its text. */
export function createFileSystem(platform, containerPath = '/container') {
  const documentPath = `${containerPath}/Documents`;
  const cachePath = `${containerPath}/Caches`;
  const entries = new Map([documentPath, cachePath].map(path => [path, DIRECTORY]));
  const findPaths = root =>
    [...entries.keys()].filter(path => path === root || path.startsWith(`${root}/`));

  function readEntry(path) {
    if (!entries.has(path)) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
    return entries.get(path);
  }

  function writeEntry(path, content) {
    readEntry(getParentPath(path));
    entries.set(path, content);
  }

  const nativeModule = {
    RNFSDocumentDirectoryPath: documentPath,
    RNFSCachesDirectoryPath: cachePath,
    mkdir: jest.fn(async directory => {
      for (let path = directory; path; path = getParentPath(path)) {
        entries.set(path, DIRECTORY);
      }
    }),
    exists: async path => entries.has(path),
    readDir: async directory =>
      findPaths(directory)
        .filter(path => getParentPath(path) === directory)
        .map(path => ({ name: path.split('/').pop(), size: entries.get(path).length })),
    readFile: async path => Buffer.from(readEntry(path)).toString('base64'),
    writeFile: async (path, base64) => writeEntry(path, Buffer.from(base64, 'base64').toString()),
    copyFile: async (path, newPath) => writeEntry(newPath, readEntry(path)),
    hash: async path => computeSha256(readEntry(path)),
    async moveFile(root, newRoot) {
      if (platform === 'ios' && entries.has(newRoot)) {
        throw new Error(`an item with the same name already exists, path=${newRoot}`);
      }
      findPaths(root).forEach(path => writeEntry(path.replace(root, newRoot), readEntry(path)));
      await nativeModule.unlink(root);
    },
    async unlink(root) {
      readEntry(root);
      findPaths(root).forEach(path => entries.delete(path));
    },
  };
  return { entries, writeEntry, nativeModule };
}
