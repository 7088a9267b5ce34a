const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro would otherwise crawl and watch the server's packages and the development data.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /(^|[\\/])(\.venv|\.dev|\.mypy_cache|test-results)([\\/].*)?$/,
];

// The URL is inlined at transform time, so a cached transform would keep an earlier build's value.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
