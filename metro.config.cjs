const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
config.resolver.assetExts.push('wasm');
// A DOM component's cached transform holds its absolute path, so checkouts must not share it.
config.cacheVersion = __dirname;

module.exports = config;
