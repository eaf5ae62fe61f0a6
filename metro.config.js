const { existsSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { buildSettingsDigest } = require('./scripts/build-settings');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm', 'pmtiles', 'pbf');
// Build settings are written into the files that Metro caches, but are no part of their key.
config.cacheVersion += buildSettingsDigest();

const BASE_MAP = '@assets/map/base.pmtiles';
const FULL_MAP = path.join(__dirname, 'assets/map/bulgaria.pmtiles');

/** A bundle has the full map where it has been built, and otherwise the base map. */
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name === BASE_MAP && existsSync(FULL_MAP) ? FULL_MAP : name,
    platform,
  );

module.exports = config;
