const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Fast Refresh must also watch app/ and src/, which lie outside this Expo project.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
