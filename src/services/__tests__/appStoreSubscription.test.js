import { Linking, Platform } from 'react-native';
import { createAppStoreSubscriptionService } from '../appStoreSubscription';

test('the status comes from the server', async () => {
  const http = { get: jest.fn() };

  await createAppStoreSubscriptionService(http, 'workspace-1').getStatus();

  expect(http.get).toHaveBeenCalledWith('/workspaces/workspace-1/subscription');
});

test.each([
  ['ios', 'subscribe', 'apps.apple.com'],
  ['android', 'manage', 'play.google.com'],
])('on %s, %s opens %s', async (platform, methodName, expectedHost) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createAppStoreSubscriptionService({}, 'workspace-1')[methodName]();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining(expectedHost));
});
