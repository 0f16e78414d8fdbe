const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration of the dev entry in `entryDirectory`, which imports the app's source. */
function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);
  config.watchFolders = [path.resolve(entryDirectory, '../..')];
  config.resolver.assetExts.push('wasm');
  // Keeps checkouts apart, for the reason given in the root metro.config.cjs.
  config.cacheVersion = __dirname;
  return config;
}

module.exports = { createMetroConfig };
