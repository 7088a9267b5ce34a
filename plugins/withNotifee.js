const { readFileSync } = require('node:fs');
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { withAndroidResource } = require('./withAndroidResource');

// Notifee declares its service as a "shortService", which Android ends after three minutes.
const MICROPHONE_SERVICE = {
  'android:name': 'app.notifee.core.ForegroundService',
  'android:foregroundServiceType': 'microphone',
  'tools:replace': 'android:foregroundServiceType',
};

const withMicrophoneService = config =>
  withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.service = [...(application.service ?? []), { $: MICROPHONE_SERVICE }];
    return modConfig;
  });

module.exports = config =>
  withAndroidResource(
    withMicrophoneService(config),
    'drawable-xxxhdpi/notification_icon.png',
    readFileSync(require.resolve('../assets/notification-icon.png')),
  );
