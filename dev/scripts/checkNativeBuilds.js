// `npm run check:native`: the checks of the phone builds that need no Apple or Android SDK.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../../package.json');

const OUTPUT_DIRECTORY = 'dist/native';
const API_URL = 'https://api.backsheet.example';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|node_modules\/(react-native-web|react-dom))\//;
const MAX_BYTECODE_BYTES = 6_000_000;
// expo-modules-autolinking calls iOS "apple".
const AUTOLINKING_PLATFORMS = { ios: 'apple', android: 'android' };

const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'));

const runAutolinking = (command, platform) =>
  JSON.parse(
    execFileSync('npx', ['expo-modules-autolinking', command, '--platform', platform, '--json']),
  );

function exportBundles() {
  const options = [
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
  ];
  execFileSync('npx', ['expo', 'export', ...options], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: API_URL,
    },
  });
  return readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json')).fileMetadata;
}

function checkBundle(platform, bytecodePath) {
  const { sources } = readJson(`${bytecodePath}.map`);
  assert.ok(
    sources.includes('/src/App.js'),
    `the ${platform} source map does not list /src/App.js`,
  );
  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `the ${platform} bundle holds development code`);

  const bytecode = readFileSync(bytecodePath);
  assert.ok(
    bytecode.includes(API_URL),
    `the ${platform} bytecode lacks EXPO_PUBLIC_API_URL=${API_URL}`,
  );

  const size = bytecode.length;
  assert.ok(size < MAX_BYTECODE_BYTES, `the ${platform} bytecode has ${size} bytes`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, nothing from dev/`);
}

function checkAutolinking(platform) {
  const linkedNames = [
    ...Object.keys(runAutolinking('react-native-config', platform).dependencies),
    ...runAutolinking('resolve', AUTOLINKING_PLATFORMS[platform]).modules.map(
      module => module.packageName,
    ),
  ];
  const nativeNames = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  const unlinkedNames = nativeNames.filter(name => !linkedNames.includes(name));
  assert.deepEqual(unlinkedNames, [], `some native packages are not autolinked on ${platform}`);
  console.log(`${platform}: all ${nativeNames.length} native packages are autolinked`);
}

for (const [platform, { bundle }] of Object.entries(exportBundles())) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, bundle));
  checkAutolinking(platform);
}
