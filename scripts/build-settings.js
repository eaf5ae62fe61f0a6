const { createHash } = require('node:crypto');
const path = require('node:path');

const { getConfig } = require('expo/config');

const appConfig = () =>
  getConfig(path.join(__dirname, '..'), { isPublicConfig: true, skipPlugins: true }).exp;

/** A digest of what a build writes into the app besides its files: the config and its variables. */
function buildSettingsDigest() {
  const variables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return createHash('sha256')
    .update(JSON.stringify([appConfig(), variables.sort()]))
    .digest('hex');
}

module.exports = { appConfig, buildSettingsDigest };
