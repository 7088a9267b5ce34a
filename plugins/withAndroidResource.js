const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Write `content` to `resourcePath` under the Android project's res directory. */
const withAndroidResource = (config, resourcePath, content) =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      const { platformProjectRoot } = modConfig.modRequest;
      const outputPath = path.join(platformProjectRoot, 'app/src/main/res', resourcePath);
      await mkdir(path.dirname(outputPath), { recursive: true });
      await writeFile(outputPath, content);
      return modConfig;
    },
  ]);

module.exports = { withAndroidResource };
