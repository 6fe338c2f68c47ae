const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite loads SQLite as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

// The fake Apple sign-in is in dev/server, which is not a workspace.
config.watchFolders.push(`${__dirname}/../server`);

module.exports = config;
