const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro would otherwise crawl and watch the server's packages and the development data.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /(^|[\\/])(\.venv|\.dev|\.mypy_cache|test-results)([\\/].*)?$/,
];

module.exports = config;
