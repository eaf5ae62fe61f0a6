const { existsSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { buildSettingsDigest } = require('./scripts/build-settings');

const BASE_MAP = '@assets/map/base.pmtiles';
const FULL_MAP = path.join(__dirname, 'assets/map/bulgaria.pmtiles');

/** A bundle has the full map where it has been built. One for a store must. */
function chooseMap(platform) {
  if (existsSync(FULL_MAP)) return FULL_MAP;
  if (platform === 'web' || process.env.APP_STORE !== '1') return BASE_MAP;
  throw new Error('A build for a store needs the full map. Run "npm run map:ensure" first.');
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm', 'pmtiles', 'pbf');
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === BASE_MAP ? chooseMap(platform) : name, platform);
// Build settings are written into the files that Metro caches, but are no part of their key.
config.cacheVersion += buildSettingsDigest();

module.exports = config;
