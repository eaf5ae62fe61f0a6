import {
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** expo-widgets adds the entitlement even with push switched off. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** expo-task-manager adds the mode for every app, but a location task does not use it. */
const withoutFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes;
    if (Array.isArray(modes))
      mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });

const withoutPushOrFetch: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPush, withoutFetch]);

export default withoutPushOrFetch;
