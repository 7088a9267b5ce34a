import { NativeModules } from 'react-native';
import { resolveServerUrl } from '../serverUrl';

function configureBuild({ isDebug, configuredUrl }) {
  jest.replaceProperty(global, '__DEV__', isDebug);
  process.env.EXPO_PUBLIC_API_URL = configuredUrl;
  NativeModules.SourceCode.getConstants = () => ({
    scriptURL: 'http://192.168.1.20:8081/index.bundle?platform=ios',
  });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [true, '', 'http://192.168.1.20:8000'],
  [true, 'http://10.0.2.2:9000', 'http://10.0.2.2:9000'],
  [false, 'https://api.example.com/', 'https://api.example.com'],
])('isDebug=%s with the URL "%s" resolves to %s', (isDebug, configuredUrl, expectedUrl) => {
  configureBuild({ isDebug, configuredUrl });

  expect(resolveServerUrl()).toBe(expectedUrl);
});

test.each(['', 'http://api.example.com'])('a release build refuses the URL "%s"', configuredUrl => {
  configureBuild({ isDebug: false, configuredUrl });

  expect(resolveServerUrl).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});
