import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { createFakeNotifications } from '../fakeNotifications';
import { createFakeSubscriptionService } from '../fakeSubscription';
import { createFakeFiles } from './fakeFiles';
import { createFakeRecorder } from './fakeRecorder';

const createAsyncMock = result => jest.fn(async () => result);

function createFakeKeyValueStore() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiRemove: async keys => keys.forEach(key => values.delete(key)),
  };
}

function createFakeKeychain() {
  const store = createFakeKeyValueStore();
  return {
    readSecret: () => store.getItem('secret'),
    writeSecret: secret => store.setItem('secret', secret),
    deleteSecret: () => store.removeItem('secret'),
  };
}

function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

/** Create in-memory services for a Jest test. */
export function createFakeServices(overrides) {
  const files = createFakeFiles();
  return {
    deviceInfo: { name: 'Test phone', appVersion: '1.0.0' },
    generateUuid: randomUUID,
    keychain: createFakeKeychain(),
    keyValueStore: createFakeKeyValueStore(),
    network: createFakeNetwork(),
    openWebSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() })),
    clipboard: { copyText: jest.fn() },
    fileTransfer: {
      uploadFile: createAsyncMock({ status: 200, data: {} }),
      downloadFile: jest.fn(async ({ fileName }) => ({
        status: 200,
        data: { uri: `file:///cache/${fileName}` },
      })),
      deleteDownloads: createAsyncMock(),
    },
    files,
    sharing: {
      shareFile: createAsyncMock(),
      shareFiles: createAsyncMock(),
      shareText: createAsyncMock(),
    },
    permissions: {
      checkPermission: createAsyncMock(true),
      requestPermission: createAsyncMock(true),
      openSettings: createAsyncMock(),
    },
    recorder: createFakeRecorder(files),
    haptics: { triggerTick: jest.fn(), triggerWarning: jest.fn() },
    wakeLock: { acquireLock: createAsyncMock(), releaseLock: createAsyncMock() },
    player: {
      startPlayback: createAsyncMock(),
      pausePlayback: createAsyncMock(),
      stopPlayback: createAsyncMock(),
    },
    photos: { pickPhotos: createAsyncMock([]), takePhoto: createAsyncMock([]) },
    notifications: createFakeNotifications(),
    createSubscriptionService: createFakeSubscriptionService,
    DatePicker: props => <View testID="date-picker" {...props} />,
    PdfView: props => <View testID="pdf-view" {...props} />,
    ...overrides,
  };
}
