// Tests of device services run each library's own JavaScript, on a mock of its native module.
import { randomUUID } from 'node:crypto';

export const PLATFORMS = ['ios', 'android'];

/** Libraries read the platform and their native module when they load, so require them after this. */
export function resetPlatform(platform, nativeModules = {}) {
  jest.resetModules();
  jest.doMock('expo-crypto', () => ({ randomUUID }));
  const { NativeModules, Platform, TurboModuleRegistry } = require('react-native');
  Platform.OS = platform;
  Platform.select = options => options[platform] ?? options.native ?? options.default;
  for (const [name, methods] of Object.entries(nativeModules)) {
    const value = { addListener() {}, removeListeners() {}, getConstants: () => ({}), ...methods };
    // jest-expo defines some modules as getters, which ignore an assignment.
    Object.defineProperty(NativeModules, name, { value, configurable: true });
  }
  for (const methodName of ['get', 'getEnforcing']) {
    const getDefaultModule = TurboModuleRegistry[methodName];
    TurboModuleRegistry[methodName] = name =>
      name in nativeModules ? NativeModules[name] : getDefaultModule(name);
  }
}
