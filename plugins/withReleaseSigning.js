// Expo's template signs release builds with the public debug key.
const { withAppBuildGradle } = require('expo/config-plugins');

const SIGNING_CONFIGS_PATTERN = /signingConfigs \{\n/;
const RELEASE_SIGNING_PATTERN =
  /(release \{\n)(?: *\/\/.*\n)*( *)signingConfig signingConfigs\.debug/;

const RELEASE_SIGNING_CONFIG = `        release {
            def keystorePath = System.getenv('ANDROID_KEYSTORE_PATH')
            storeFile = keystorePath ? file(keystorePath) : null
            storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias = System.getenv('ANDROID_KEY_ALIAS')
            keyPassword = System.getenv('ANDROID_KEY_PASSWORD')
        }
`;

function replacePattern(contents, pattern, replacement) {
  if (!pattern.test(contents)) {
    throw new Error(`android/app/build.gradle has no match for pattern=${pattern}`);
  }
  return contents.replace(pattern, replacement);
}

module.exports = config =>
  withAppBuildGradle(config, modConfig => {
    const gradleFile = modConfig.modResults;
    const contents = replacePattern(
      gradleFile.contents,
      SIGNING_CONFIGS_PATTERN,
      `$&${RELEASE_SIGNING_CONFIG}`,
    );
    gradleFile.contents = replacePattern(
      contents,
      RELEASE_SIGNING_PATTERN,
      '$1$2signingConfig signingConfigs.release',
    );
    return modConfig;
  });
