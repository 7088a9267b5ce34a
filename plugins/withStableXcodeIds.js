// Expo gives the privacy manifest random object ids, which would change the project on each run.
const { createHash } = require('node:crypto');
const { readFile, writeFile } = require('node:fs/promises');
const { IOSConfig, withFinalizedMod } = require('expo/config-plugins');

const OBJECT_PATTERN = /([0-9A-F]{24}) \/\* (PrivacyInfo\.xcprivacy[^*]*) \*\/ =/g;

const deriveObjectId = label =>
  createHash('sha256').update(label).digest('hex').slice(0, 24).toUpperCase();

module.exports = config =>
  withFinalizedMod(config, [
    'ios',
    async modConfig => {
      const projectPath = IOSConfig.Paths.getPBXProjectPath(modConfig.modRequest.projectRoot);
      let contents = await readFile(projectPath, 'utf8');
      for (const [, objectId, label] of contents.matchAll(OBJECT_PATTERN)) {
        contents = contents.replaceAll(objectId, deriveObjectId(label));
      }
      await writeFile(projectPath, contents);
      return modConfig;
    },
  ]);
