// One IndexedDB record holds each file, as a Blob keyed by its path.
const STORE_NAME = 'files';

const waitForRequest = request =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

const openRequest = indexedDB.open('backsheet-preview');
openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
const databasePromise = waitForRequest(openRequest);

async function runTransaction(runRequests) {
  const transaction = (await databasePromise).transaction(STORE_NAME, 'readwrite');
  const completion = new Promise((resolve, reject) => {
    transaction.oncomplete = resolve;
    transaction.onabort = () => reject(transaction.error);
  });
  const [result] = await Promise.all([
    runRequests(transaction.objectStore(STORE_NAME)),
    completion,
  ]);
  return result;
}

const buildDescendantRange = directory => IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);

async function readDescendants(store, directory) {
  const range = buildDescendantRange(directory);
  const paths = await waitForRequest(store.getAllKeys(range));
  const blobs = await waitForRequest(store.getAll(range));
  return paths.map((path, index) => [path.slice(directory.length + 1), blobs[index]]);
}

async function readBlob(path) {
  const blob = await runTransaction(store => waitForRequest(store.get(path)));
  if (!blob) {
    throw new Error(`no such file, path=${path}`);
  }
  return blob;
}

export const writeBlob = (path, blob) => runTransaction(store => store.put(blob, path));

export const fetchBlob = async uri => (await fetch(uri)).blob();

export const files = {
  async makeDirectory() {},
  async listDirectory(path) {
    const descendants = await runTransaction(store => readDescendants(store, path));
    const sizes = new Map(descendants.map(([name, blob]) => [name.split('/')[0], blob.size]));
    return [...sizes].map(([name, size]) => ({ name, size }));
  },
  readText: async path => (await readBlob(path)).text(),
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  importFile: async (uri, path) => writeBlob(path, await fetchBlob(uri)),
  renameDirectory: (path, newPath) =>
    runTransaction(async store => {
      const descendants = await readDescendants(store, path);
      descendants.forEach(([name, blob]) => store.put(blob, `${newPath}/${name}`));
      store.delete(buildDescendantRange(path));
    }),
  deletePath: path =>
    runTransaction(store => {
      store.delete(path);
      store.delete(buildDescendantRange(path));
    }),
  async computeChecksum(path) {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await (await readBlob(path)).arrayBuffer(),
    );
    return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
  },
  resolveUri: async path => URL.createObjectURL(await readBlob(path)),
};
