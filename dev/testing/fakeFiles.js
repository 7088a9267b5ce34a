import { createHash } from 'node:crypto';

export const computeSha256 = content => createHash('sha256').update(content).digest('hex');

/** In-memory Files. `contents` maps each path to its text, and an imported file holds its URI. */
export function createFakeFiles() {
  const contents = new Map();
  const findPaths = root =>
    [...contents.keys()].filter(path => path === root || path.startsWith(`${root}/`));

  function readContent(path) {
    if (!contents.has(path)) {
      throw new Error(`ENOENT: no such file, path=${path}`);
    }
    return contents.get(path);
  }

  return {
    contents,
    async makeDirectory() {},
    async listDirectory(directory) {
      const names = findPaths(directory).map(path => path.slice(directory.length).split('/')[1]);
      return [...new Set(names)].map(name => ({
        name,
        size: contents.get(`${directory}/${name}`)?.length ?? 0,
      }));
    },
    readText: async path => readContent(path),
    writeText: async (path, text) => contents.set(path, text),
    importFile: async (uri, path) => contents.set(path, uri),
    async renameDirectory(directory, newDirectory) {
      for (const path of findPaths(directory)) {
        contents.set(path.replace(directory, newDirectory), contents.get(path));
        contents.delete(path);
      }
    },
    deletePath: async root => findPaths(root).forEach(path => contents.delete(path)),
    computeChecksum: async path => computeSha256(readContent(path)),
    resolveUri: async path => path,
  };
}
