import AsyncStorage from '@react-native-async-storage/async-storage';
import { version } from '../../package.json';
import { createFakeNotifications } from '../fakeNotifications';
import { createFakeSubscriptionService } from '../fakeSubscription';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { fileTransfer } from './fileTransfer';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { photos } from './photos';
import { player } from './player';
import { recorder } from './recorder';
import { sharing } from './sharing';

const KEYCHAIN_KEY = 'keychain';

const keychain = {
  readSecret: () => AsyncStorage.getItem(KEYCHAIN_KEY),
  writeSecret: secret => AsyncStorage.setItem(KEYCHAIN_KEY, secret),
  deleteSecret: () => AsyncStorage.removeItem(KEYCHAIN_KEY),
};

const network = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportStatus = () => listener(navigator.onLine);
    window.addEventListener('online', reportStatus, { signal: controller.signal });
    window.addEventListener('offline', reportStatus, { signal: controller.signal });
    reportStatus();
    return () => controller.abort();
  },
};

/** @returns {import('../../src/services/contracts').Services} */
export function createPreviewServices() {
  const apiPort = Number(new URLSearchParams(location.search).get('apiPort') ?? 8000);
  const notifications = createFakeNotifications();
  // End-to-end tests read this through page.evaluate.
  window.getScheduledNotifications = notifications.getScheduledNotifications;
  return {
    serverUrl: `http://${location.hostname}:${apiPort}`,
    deviceInfo: { name: 'Browser preview', appVersion: version },
    generateUuid: () => crypto.randomUUID(),
    keychain,
    keyValueStore: AsyncStorage,
    network,
    openWebSocket: url => new WebSocket(url),
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    fileTransfer,
    files,
    sharing,
    permissions,
    recorder,
    haptics: { triggerTick() {}, triggerWarning() {} },
    wakeLock: { async acquireLock() {}, async releaseLock() {} },
    player,
    photos,
    notifications,
    createSubscriptionService: createFakeSubscriptionService,
    DatePicker,
    PdfView,
  };
}
