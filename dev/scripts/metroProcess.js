/** Metro serves the phone bundles and, from dev/public, the page of the browser preview. */
const defineMetroProcess = port => ({
  name: 'metro',
  command: `npx expo start --port ${port}`,
  env: {
    EXPO_PUBLIC_FOLDER: 'dev/public',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
  },
});

module.exports = { defineMetroProcess };
