import { createFileSystem } from '../../../../dev/testing/native/fileSystem';
import { PLATFORMS, resetPlatform } from '../../../../dev/testing/native/platform';

const UPLOAD = {
  url: 'https://api.example.com/captures/1/media',
  headers: { Authorization: 'Bearer access-1' },
  uri: 'file:///container/Documents/segment.aac',
  fileName: 'segment.aac',
  contentType: 'audio/aac',
  fields: { index: 0 },
};
const DOWNLOAD = { url: 'https://api.example.com/file', fileName: 'Ó Dúill #2/2027.pdf' };

/** The native module answers every HTTP status through its success callback. */
function loadFileTransfer(platform, { status = 200, body = '{}', errorMessage = null } = {}) {
  const fileSystem = createFileSystem(platform);
  const sendRequest = jest.fn(async ({ path }, taskId, method, url, headers, parts, callback) => {
    await Promise.resolve();
    // Android sends byte counts as strings.
    const byteCounts =
      platform === 'android' ? { written: '25', total: '100' } : { written: 25, total: 100 };
    require('react-native').DeviceEventEmitter.emit('ReactNativeBlobUtilProgress-upload', {
      taskId,
      ...byteCounts,
    });
    if (path) {
      fileSystem.writeEntry(path, body);
    }
    callback(errorMessage, path ? 'path' : 'utf8', path ?? body, { status });
  });
  const cancelRequest = jest.fn();
  resetPlatform(platform, {
    RNFSManager: fileSystem.nativeModule,
    ReactNativeBlobUtil: {
      fetchBlob: sendRequest,
      fetchBlobForm: sendRequest,
      cancelRequest,
      enableProgressReport() {},
      enableUploadProgressReport() {},
      readFile: async path => fileSystem.entries.get(path),
    },
  });
  const { fileTransfer } = require('../fileTransfer');
  return { ...fileSystem, sendRequest, cancelRequest, fileTransfer };
}

test('an upload sends text fields, and a named file part with a bare path', async () => {
  const { fileTransfer, sendRequest } = loadFileTransfer('ios');

  await fileTransfer.uploadFile(UPLOAD);

  const [, , , , headers, parts] = sendRequest.mock.calls[0];
  expect(headers).toEqual({ ...UPLOAD.headers, 'Content-Type': 'multipart/form-data' });
  expect(parts).toEqual([
    { name: 'index', data: '0' },
    {
      name: 'file',
      filename: 'segment.aac',
      type: 'audio/aac',
      data: 'ReactNativeBlobUtil-file:///container/Documents/segment.aac',
    },
  ]);
});

test.each(PLATFORMS)('on %s upload progress is a fraction', async platform => {
  const { fileTransfer } = loadFileTransfer(platform);
  const onProgress = jest.fn();

  await fileTransfer.uploadFile({ ...UPLOAD, onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

describe.each([
  ['uploadFile', UPLOAD],
  ['downloadFile', DOWNLOAD],
])('%s', (methodName, request) => {
  test.each([
    [401, '{"code":"unauthorized"}', { code: 'unauthorized' }],
    [502, '<html>Bad gateway</html>', null],
  ])('resolves with status %i and the parsed body', async (status, body, data) => {
    const { fileTransfer } = loadFileTransfer('ios', { status, body });

    expect(await fileTransfer[methodName](request)).toEqual({ status, data });
  });

  test('rejects when no response arrives', async () => {
    const { fileTransfer } = loadFileTransfer('ios', { errorMessage: 'The request timed out.' });

    await expect(fileTransfer[methodName](request)).rejects.toThrow('timed out');
  });
});

describe.each([
  ['uploadFile', UPLOAD, 'ReactNativeBlobUtilProgress-upload'],
  ['downloadFile', DOWNLOAD, 'ReactNativeBlobUtilProgress'],
])('on android an unfinished %s', (methodName, request, progressEventName) => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function startTransfer() {
    const { cancelRequest, fileTransfer, sendRequest } = loadFileTransfer('android');
    sendRequest.mockImplementation(() => {});
    const result = Promise.allSettled([fileTransfer[methodName](request)]);
    await jest.advanceTimersByTimeAsync(0);
    const [, taskId] = sendRequest.mock.lastCall;
    return { cancelRequest, result, taskId };
  }

  test('is cancelled and times out after 20 seconds without data', async () => {
    const { cancelRequest, result, taskId } = await startTransfer();

    await jest.advanceTimersByTimeAsync(20_000);

    expect(await result).toMatchObject([{ reason: { code: 'ETIMEDOUT' } }]);
    expect(cancelRequest).toHaveBeenCalledWith(taskId, expect.any(Function));
  });

  test('continues past 20 seconds while data moves', async () => {
    const { cancelRequest, taskId } = await startTransfer();
    const { DeviceEventEmitter } = require('react-native');

    await jest.advanceTimersByTimeAsync(15_000);
    DeviceEventEmitter.emit(progressEventName, { taskId, written: 25, total: 100 });
    await jest.advanceTimersByTimeAsync(15_000);

    expect(cancelRequest).not.toHaveBeenCalled();
  });
});

test('a download is saved in the cache, under a URI that encodes its name', async () => {
  const { fileTransfer } = loadFileTransfer('android');

  const { data } = await fileTransfer.downloadFile(DOWNLOAD);

  expect(data.uri).toContain('file:///container/Caches/downloads/');
  expect(data.uri.split('/').pop()).toBe(encodeURIComponent('Ó Dúill #2_2027.pdf'));
});

test('deleteDownloads removes each downloaded file', async () => {
  const { entries, fileTransfer } = loadFileTransfer('ios', { body: 'document' });
  await fileTransfer.downloadFile(DOWNLOAD);

  await fileTransfer.deleteDownloads();

  expect([...entries.values()]).not.toContain('document');
});
