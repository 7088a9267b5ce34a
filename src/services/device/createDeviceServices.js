import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform, Vibration } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import { resolveServerUrl } from '../../config/serverUrl';
import { createAppStoreSubscriptionService } from '../appStoreSubscription';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { fileTransfer } from './fileTransfer';
import { keychain } from './keychain';
import { createNetwork } from './network';
import { notifications } from './notifications';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { photos } from './photos';
import { player } from './player';
import { recorder } from './recorder';
import { sharing } from './sharing';

// Since iOS 16 the device name is just "iPhone", so the model says more.
const getDeviceName = () =>
  Platform.OS === 'ios' ? DeviceInfo.getModel() : DeviceInfo.getDeviceNameSync();

/** @returns {import('../contracts').Services} */
export function createDeviceServices() {
  const serverUrl = resolveServerUrl();
  return {
    serverUrl,
    deviceInfo: { name: getDeviceName(), appVersion: DeviceInfo.getVersion() },
    generateUuid: randomUUID,
    keychain,
    keyValueStore: AsyncStorage,
    network: createNetwork(serverUrl),
    openWebSocket: url => new WebSocket(url),
    clipboard: { copyText: text => Clipboard.setString(text) },
    fileTransfer,
    files,
    sharing,
    permissions,
    recorder,
    haptics: {
      triggerTick: () => HapticFeedback.trigger('impactMedium'),
      // iOS plays haptics only in the foreground, and a warning must be felt on a locked phone.
      triggerWarning: () => Vibration.vibrate(),
    },
    wakeLock: {
      acquireLock: () => activateKeepAwakeAsync(),
      releaseLock: () => deactivateKeepAwake(),
    },
    player,
    photos,
    notifications,
    createSubscriptionService: createAppStoreSubscriptionService,
    DatePicker,
    PdfView,
  };
}
