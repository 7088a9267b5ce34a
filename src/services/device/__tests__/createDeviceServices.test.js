import { createFakeServices } from '../../../../dev/testing/createFakeServices';
import { createFileSystem } from '../../../../dev/testing/native/fileSystem';
import { createNotifeeModule } from '../../../../dev/testing/native/notifee';
import { resetPlatform } from '../../../../dev/testing/native/platform';
import { mockSoundModule } from '../../../../dev/testing/native/sound';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('../../../config/serverUrl', () => ({
  resolveServerUrl: () => 'https://api.example.com',
}));

const DEVICES = {
  ios: { deviceName: 'iPhone', model: 'iPhone 17' },
  android: { deviceName: 'Aoife’s Pixel', model: 'Pixel 10' },
};

function loadServices(platform) {
  const { deviceName, model } = DEVICES[platform];
  const nativeModules = {
    NotifeeApiModule: createNotifeeModule(),
    RNCClipboard: { setString: jest.fn() },
    RNCNetInfo: { configure() {} },
    RNDeviceInfo: { model, appVersion: '1.0.0', getDeviceNameSync: () => deviceName },
    RNFSManager: createFileSystem(platform).nativeModule,
    RNHapticFeedback: { trigger: jest.fn() },
    RNKeychainManager: {},
    RNShare: {},
  };
  resetPlatform(platform, nativeModules);
  mockSoundModule(platform);
  return { nativeModules, services: require('../createDeviceServices').createDeviceServices() };
}

test('the phone has each service that the fakes have', () => {
  const { services } = loadServices('ios');

  const expectedNames = Object.keys(createFakeServices({ serverUrl: '' }));
  expect(Object.keys(services).sort()).toEqual(expectedNames.sort());
});

test.each([
  ['ios', 'iPhone 17'],
  ['android', 'Aoife’s Pixel'],
])('on %s the device is named "%s"', (platform, name) => {
  const { services } = loadServices(platform);

  expect(services.deviceInfo).toEqual({ name, appVersion: '1.0.0' });
});

test('copyText writes to the native clipboard', () => {
  const { nativeModules, services } = loadServices('ios');

  services.clipboard.copyText('Transcript');

  expect(nativeModules.RNCClipboard.setString).toHaveBeenCalledWith('Transcript');
});

test('a tick is a haptic impact', () => {
  const { nativeModules, services } = loadServices('ios');

  services.haptics.triggerTick();

  expect(nativeModules.RNHapticFeedback.trigger).toHaveBeenCalledWith(
    'impactMedium',
    expect.anything(),
  );
});

test('a warning vibrates the phone', () => {
  const { services } = loadServices('ios');
  const vibrate = jest.spyOn(require('react-native').Vibration, 'vibrate');

  services.haptics.triggerWarning();

  expect(vibrate).toHaveBeenCalledTimes(1);
});
