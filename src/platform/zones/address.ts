import Constants from 'expo-constants';

/** In the repository that the app was built from, if app.config.ts found one. */
export const ownAddress = (): string | undefined =>
  Constants.expoConfig?.extra?.zonesUrl as string | undefined;
