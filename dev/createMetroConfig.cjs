const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration of the dev entry in `entryDirectory`, which imports the app's source. */
function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);
  config.watchFolders = [path.resolve(entryDirectory, '../..')];
  config.resolver.assetExts.push('wasm');
  return config;
}

module.exports = { createMetroConfig };
