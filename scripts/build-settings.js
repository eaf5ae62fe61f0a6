const { createHash } = require('node:crypto');
const path = require('node:path');

const { getConfig } = require('expo/config');

/** A digest of what a build writes into the app besides its files: the config and its variables. */
exports.buildSettingsDigest = () => {
  const { exp } = getConfig(path.join(__dirname, '..'), {
    isPublicConfig: true,
    skipPlugins: true,
  });
  const variables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return createHash('sha256')
    .update(JSON.stringify([exp, variables.sort()]))
    .digest('hex');
};
