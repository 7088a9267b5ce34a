import { launchOutbox } from '../../../../dev/testing/launchOutbox';
import { openRealtimeConnection } from '../../realtimeConnection';

const SERVER_ERROR = { status: 503, data: null };
const TRIAL_EXPIRED = { status: 402, data: { code: 'trial_expired', message: 'Trial ended.' } };

const rejectConnection = () => Promise.reject(new Error('ENETUNREACH'));
const waitUntilIdle = () => jest.advanceTimersByTimeAsync(60_000);

beforeEach(() => jest.useFakeTimers());

async function launchWithQueuedPhotos() {
  const outbox = await launchOutbox();
  const editor = outbox.createEditor('photo');
  await editor.addPages([{ uri: 'page-1;' }, { uri: 'page-2;' }]);
  await editor.submitItem();
  return { ...outbox, itemId: editor.getItem().id };
}

async function launchWithFailedItem(interceptRequest) {
  const outbox = await launchWithQueuedPhotos();
  const interception = jest
    .spyOn(outbox.server, 'interceptRequest')
    .mockImplementation(interceptRequest);
  outbox.uploader.startUploading();
  await waitUntilIdle();
  interception.mockRestore();
  return outbox;
}

test('a submitted item leaves no file on the phone', async () => {
  const { files, server, uploader } = await launchWithQueuedPhotos();

  uploader.startUploading();
  await waitUntilIdle();

  expect(server.getDraftContents()).toEqual(['page-1;page-2;']);
  expect(files.contents.size).toBe(0);
});

test('a server error is retried three times with backoff, and the item then fails', async () => {
  const startTime = Date.now();
  const requestTimes = [];

  const { getItems } = await launchWithFailedItem(() => {
    requestTimes.push(Date.now() - startTime);
    return SERVER_ERROR;
  });

  expect(requestTimes).toEqual([0, 1000, 5000, 21_000]);
  expect(getItems()).toMatchObject([{ status: 'failed' }]);
});

test('a refusal is not retried, and its reason survives a restart', async () => {
  const { files, server } = await launchWithFailedItem(() => TRIAL_EXPIRED);

  const { getItems, uploader } = await launchOutbox({ files, server });
  uploader.startUploading();
  await waitUntilIdle();

  expect(server.requestPaths).toHaveLength(1);
  expect(getItems()).toMatchObject([{ status: 'failed', failure: TRIAL_EXPIRED.data }]);
});

test('retryItem uploads a failed item', async () => {
  const { itemId, server, uploader } = await launchWithFailedItem(() => SERVER_ERROR);

  uploader.retryItem(itemId);
  await waitUntilIdle();

  expect(server.getDraftContents()).toHaveLength(1);
});

test('a flush uploads an item that failed with a connection error', async () => {
  const { server, uploader } = await launchWithFailedItem(rejectConnection);

  uploader.flushItems();
  await waitUntilIdle();

  expect(server.getDraftContents()).toHaveLength(1);
});

test('going offline during each of ten attempts uses no retry', async () => {
  const { getItems, server, uploader } = await launchWithQueuedPhotos();
  server.interceptRequest = rejectConnection;

  for (let attemptCount = 0; attemptCount < 10; attemptCount += 1) {
    const stopUploading = uploader.startUploading();
    stopUploading();
    await waitUntilIdle();
  }

  expect(server.requestPaths).toHaveLength(10);
  expect(getItems()).toMatchObject([{ status: 'queued' }]);
});

test('after a dropped connection, only the missing part is sent again', async () => {
  const { server, uploader } = await launchWithFailedItem(({ body }, handleRequest) =>
    body.index === 1 ? rejectConnection() : handleRequest(),
  );
  server.requestPaths = [];

  uploader.flushItems();
  await waitUntilIdle();

  expect(server.requestPaths.filter(path => path.endsWith('/media'))).toHaveLength(1);
  expect(server.getDraftContents()).toEqual(['page-1;page-2;']);
});

test('a part that arrives corrupted once is sent again', async () => {
  const { server, uploader } = await launchWithQueuedPhotos();
  server.interceptRequest = ({ body }, handleRequest) => {
    if (server.requestPaths.length === 2) {
      body.content = 'corrupted';
    }
    return handleRequest();
  };

  uploader.startUploading();
  await waitUntilIdle();

  expect(server.getDraftContents()).toEqual(['page-1;page-2;']);
});

test('files that always arrive corrupted are kept on the phone', async () => {
  const { files, server } = await launchWithFailedItem((request, handleRequest) => {
    request.body.content = 'corrupted';
    return handleRequest();
  });

  expect(server.getDraftContents()).toEqual([]);
  expect([...files.contents.values()]).toEqual(expect.arrayContaining(['page-1;', 'page-2;']));
});

test("another user's session does not upload the item", async () => {
  const { files, server } = await launchWithQueuedPhotos();

  const { uploader } = await launchOutbox({ files, server, userId: 'user-2' });
  uploader.startUploading();
  await waitUntilIdle();

  expect(server.requestPaths).toEqual([]);
});

test('progress counts the parts that are already sent', async () => {
  const { itemId, server, uploader } = await launchWithQueuedPhotos();
  server.interceptRequest = ({ body }, handleRequest) =>
    body.index === 1 ? new Promise(() => {}) : handleRequest();

  uploader.startUploading();
  await waitUntilIdle();

  expect(uploader.progressById.getValue()[itemId]).toBe(0.75);
});

test('a typed note does not wait behind a slow upload', async () => {
  const { createEditor, server, uploader } = await launchWithQueuedPhotos();
  server.interceptRequest = ({ path }, handleRequest) =>
    path.endsWith('/media') ? new Promise(() => {}) : handleRequest();
  uploader.startUploading();
  const editor = createEditor('text');

  await editor.saveText('Ring Orla');
  await editor.submitItem();
  await waitUntilIdle();

  expect(server.getDraftContents()).toEqual(['Ring Orla']);
});

test('a dropped submit response and a restart give one capture and one draft', async () => {
  const { files, server } = await launchWithFailedItem(({ path }, handleRequest) => {
    const response = handleRequest();
    return path.endsWith('/submit') ? rejectConnection() : response;
  });

  const { uploader } = await launchOutbox({ files, server });
  uploader.startUploading();
  await waitUntilIdle();

  expect(server.capturesById.size).toBe(1);
  expect(server.getDraftContents()).toEqual(['page-1;page-2;']);
  expect(files.contents.size).toBe(0);
});

test('five queries, an upload and a socket reconnection with an expired token share one refresh', async () => {
  const { server, services, uploader } = await launchWithQueuedPhotos();
  const socket = { send: jest.fn() };
  const sendQuery = () => services.http.get('/users/me');
  openRealtimeConnection({
    openSocket: () => socket,
    getAccessToken: () => services.tokenStore.tokens.accessToken,
    onAccessRefused: sendQuery,
  });
  server.expireAccessToken();

  uploader.startUploading();
  socket.onclose({ code: 4401 });
  await Promise.all([...Array.from({ length: 5 }, sendQuery), waitUntilIdle()]);
  socket.onopen();

  expect(server.requestPaths.filter(path => path === '/auth/refresh')).toHaveLength(1);
  expect(server.getDraftContents()).toHaveLength(1);
  expect(socket.send).toHaveBeenCalledWith('{"accessToken":"access-2"}');
});
