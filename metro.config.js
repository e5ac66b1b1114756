const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('sql'); // migrations
config.resolver.assetExts.push('wasm'); // SQLite in the browser

module.exports = config;
