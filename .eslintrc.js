// These entry points add megabytes to the bundle. Import single icons, functions and locales.
const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', 'date-fns/locale'];

const restrictImports = (...directories) => ({
  'no-restricted-imports': [
    'error',
    { paths: BARREL_IMPORTS, patterns: directories.map(directory => `**/${directory}/*`) },
  ],
});

const TEST_FILES = ['*.test.js', '**/__tests__/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'server/', 'dist/', '*.d.ts'],
  rules: restrictImports(),
  overrides: [
    // Imports run one way: screens -> hooks -> api and services. Only index.js imports device services.
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: { ...restrictImports('dev', 'device'), 'react-native/no-color-literals': 'error' },
    },
    {
      files: ['src/{components,context,hooks}/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports('dev', 'device', 'screens'),
    },
    {
      files: ['src/{api,services,utils}/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports('dev', 'device', 'screens', 'components', 'context', 'hooks'),
    },
    { files: [...TEST_FILES, 'dev/testing/**'], env: { jest: true, node: true } },
    {
      files: ['dev/**', 'e2e/**', 'plugins/**', '.ci/**', '*.config.js'],
      env: { browser: true, node: true },
    },
  ],
};
