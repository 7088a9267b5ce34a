import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const PERMISSION_IDS = {
  microphone: { ios: PERMISSIONS.IOS.MICROPHONE, android: PERMISSIONS.ANDROID.RECORD_AUDIO },
  camera: { ios: PERMISSIONS.IOS.CAMERA, android: PERMISSIONS.ANDROID.CAMERA },
};

const getPermissionId = name => PERMISSION_IDS[name][Platform.OS];

/** @type {import('../contracts').Permissions} */
export const permissions = {
  checkPermission: async name => (await check(getPermissionId(name))) === RESULTS.GRANTED,
  requestPermission: async name => (await request(getPermissionId(name))) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};
