const { getDefaultConfig } = require('expo/metro-config');

const { buildSettingsDigest } = require('./scripts/build-settings');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm', 'pmtiles');
// Build settings are written into the files that Metro caches, but are no part of their key.
config.cacheVersion += buildSettingsDigest();

module.exports = config;
