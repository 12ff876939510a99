const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// Listed one by one: with the repository root instead, Metro misses changes outside dev/.
config.watchFolders.push(path.join(__dirname, '../src'), path.join(__dirname, '../assets'));
config.resolver.assetExts.push('wasm', 'mbtiles');

module.exports = config;
