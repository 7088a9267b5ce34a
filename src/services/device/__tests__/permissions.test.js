import { resetPlatform } from '../../../../dev/testing/native/platform';

/** Jest resolves only the library's iOS files, so this uses its published mock for both platforms. */
function loadPermissions(platform) {
  resetPlatform(platform);
  jest.doMock('react-native-permissions', () => require('react-native-permissions/mock'));
  const { check, request } = require('react-native-permissions');
  return { check, request, permissions: require('../permissions').permissions };
}

test.each([
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
  ['android', 'camera', 'android.permission.CAMERA'],
])('on %s the %s is requested as %s', async (platform, name, expectedId) => {
  const { permissions, request } = loadPermissions(platform);

  await permissions.requestPermission(name);

  expect(request).toHaveBeenCalledWith(expectedId);
});

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('the status "%s" gives %s', async (status, expected) => {
  const { check, permissions, request } = loadPermissions('android');
  check.mockResolvedValue(status);
  request.mockResolvedValue(status);

  expect(await permissions.checkPermission('camera')).toBe(expected);
  expect(await permissions.requestPermission('camera')).toBe(expected);
});
