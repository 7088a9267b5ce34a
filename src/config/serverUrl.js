import { NativeModules } from 'react-native';

const DEVELOPMENT_API_PORT = 8000;

/** A debug build finds the API on the machine that runs Metro. A release build requires HTTPS. */
export function resolveServerUrl() {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (__DEV__) {
    const metroUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
    return configuredUrl || `http://${metroUrl.hostname}:${DEVELOPMENT_API_PORT}`;
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is "${configuredUrl}"`);
  }
  return configuredUrl;
}
