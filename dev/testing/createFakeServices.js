import { randomUUID } from 'node:crypto';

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
  return {
    deviceInfo: { name: 'Test phone', appVersion: '1.0.0' },
    generateUuid: randomUUID,
    keychain: createFakeKeychain(),
    keyValueStore: createFakeKeyValueStore(),
    network: createFakeNetwork(),
    openWebSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() })),
    clipboard: { copyText: jest.fn() },
    fileTransfer: { uploadFile: jest.fn(), downloadFile: jest.fn(), deleteDownloads: jest.fn() },
    ...overrides,
  };
}
