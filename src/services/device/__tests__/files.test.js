import { computeSha256 } from '../../../../dev/testing/fakeFiles';
import { createFileSystem } from '../../../../dev/testing/native/fileSystem';
import { PLATFORMS, resetPlatform } from '../../../../dev/testing/native/platform';
import { buildAudioItem } from '../../../../dev/testing/outboxFixtures';
import { OutboxStore } from '../../outbox/OutboxStore';
import { uploadItem } from '../../outbox/uploadItem';

function loadFiles(platform, containerPath) {
  const fileSystem = createFileSystem(platform, containerPath);
  resetPlatform(platform, { RNFSManager: fileSystem.nativeModule });
  return { ...fileSystem, files: require('../files').files };
}

async function queueDictation(files) {
  const store = new OutboxStore(files);
  await store.saveItem(buildAudioItem({ status: 'queued' }));
  await files.writeText('outbox/item-1/segment.aac', 'speech');
  return store;
}

describe.each(PLATFORMS)('on %s', platform => {
  test('text outside ASCII is read back unchanged', async () => {
    const { files } = loadFiles(platform);

    await files.writeText('note.txt', 'Ní Dhúill €750 👍');

    expect(await files.readText('note.txt')).toBe('Ní Dhúill €750 👍');
  });

  test('deleting a missing path succeeds', async () => {
    const { files } = loadFiles(platform);

    await expect(files.deletePath('missing')).resolves.toBeUndefined();
  });

  test('importFile decodes a percent-encoded URI', async () => {
    const { entries, files } = loadFiles(platform);
    entries.set('/container/Caches/page 1.jpg', 'photo');

    await files.importFile('file:///container/Caches/page%201.jpg', 'page.jpg');

    expect(await files.readText('page.jpg')).toBe('photo');
  });

  test('deleting an outbox item leaves the outbox directory empty', async () => {
    const { files } = loadFiles(platform);
    const store = await queueDictation(files);

    await store.deleteItem('item-1');

    expect(await files.listDirectory('outbox')).toEqual([]);
  });
});

test('on ios a directory is excluded from iCloud backups', async () => {
  const { files, nativeModule } = loadFiles('ios');

  await files.makeDirectory('outbox');

  expect(nativeModule.mkdir).toHaveBeenCalledWith('/container/Documents/outbox', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('on ios a queued dictation uploads after an update has moved the documents directory', async () => {
  const previous = loadFiles('ios', '/container-1');
  await queueDictation(previous.files);
  const { entries, files } = loadFiles('ios', '/container-2');
  previous.entries.forEach((content, path) =>
    entries.set(path.replace('/container-1', '/container-2'), content),
  );
  const http = { post: jest.fn(), uploadFile: jest.fn(), scopeToWorkspace: () => http };
  const store = new OutboxStore(files);

  await store.loadItems();
  await uploadItem({ http, files }, store.getItem('item-1'), {
    sentPaths: new Set(),
    throwIfCancelled() {},
  });

  expect(http.uploadFile.mock.calls[0][1].uri).toBe(
    'file:///container-2/Documents/outbox/item-1/segment.aac',
  );
  expect(http.post).toHaveBeenLastCalledWith('/captures/item-1/submit', {
    mediaChecksums: [computeSha256('speech')],
  });
});
