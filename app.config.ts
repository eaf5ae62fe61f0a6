// Lets this file import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { description, version } from './package.json';
import { findZonesUrl } from './plugins/repository';
import { catalogues, LANGUAGES, type Language } from './src/i18n/language';
import { themes } from './src/look/colors';
import { drawableOf, LOOKS } from './src/platform/liveDisplay/looks';

/** The iOS bundle identifier and the Android package. A store needs one of your own. */
const appId = process.env.APP_ID || 'org.example.averagespeed';
/**
 * The App Store demands a text for the motion code that expo-location links, used or not. Google
 * Play allows background location only to an app that cannot work without it.
 */
const isForAppStore = process.env.APP_STORE === '1';
/** Android tells a newer APK by this number, in which 1.2.3 is 1002003. EAS keeps its own count. */
const versionCode = version.split('.', 3).reduce((code, part) => code * 1000 + parseInt(part), 0);

const icon = (name: string): string => `./assets/icons/${name}.png`;
const permissions = (...names: string[]): string[] =>
  names.map((name) => `android.permission.${name}`);

function localeOf(language: Language): Record<'ios' | 'android', Record<string, string>> {
  const { launcherName, locationWhileUsing, locationAlways, motion } = catalogues[language].system;
  return {
    ios: {
      CFBundleDisplayName: launcherName,
      ...(isForAppStore && { NSMotionUsageDescription: motion }),
      NSLocationWhenInUseUsageDescription: locationWhileUsing,
      NSLocationAlwaysAndWhenInUseUsageDescription: locationAlways,
    },
    android: { app_name: launcherName },
  };
}

const config: ExpoConfig = {
  name: catalogues.en.common.appName,
  slug: 'average-speed-tracker',
  description,
  version,
  scheme: 'averagespeed',
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: icon('icon'),
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, localeOf(language)])),
  extra: { zonesUrl: findZonesUrl(__dirname), eas: { projectId: process.env.EAS_PROJECT_ID } },

  ios: {
    bundleIdentifier: appId,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    icon: { light: icon('icon'), dark: icon('icon-dark'), tinted: icon('icon-tinted') },
    config: { usesNonExemptEncryption: false },
    // expo-audio's own switch for this would add a media service on Android too.
    infoPlist: { UIBackgroundModes: ['audio'] },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },

  android: {
    package: appId,
    versionCode,
    adaptiveIcon: {
      foregroundImage: icon('adaptive'),
      monochromeImage: icon('monochrome'),
      backgroundColor: themes.light.tones.safe.ground,
    },
    allowBackup: false,
    // expo-task-manager's jobs are persisted ones, and crash without the boot permission.
    permissions: permissions(
      'POST_NOTIFICATIONS',
      'POST_PROMOTED_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
    ),
    // The template and the libraries declare these for features that the app does not use.
    blockedPermissions: permissions(
      'ACCESS_NOTIFICATION_POLICY',
      'ACCESS_WIFI_STATE',
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ),
  },

  web: { bundler: 'metro', output: 'single', favicon: icon('favicon') },

  plugins: [
    // Plugins' edits run from last to first, so these have the last word.
    './plugins/withoutPushOrFetch',
    './plugins/withoutBackup',
    './plugins/withSourceMap',
    './plugins/withoutStaleLinks',
    '@maplibre/maplibre-react-native',
    'expo-asset',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // Built with Xcode 27, an app without scenes dies at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-file-system',
    'expo-font',
    [
      'expo-location',
      {
        locationWhenInUsePermission: catalogues.en.system.locationWhileUsing,
        locationAlwaysAndWhenInUsePermission: catalogues.en.system.locationAlways,
        locationAlwaysPermission: false,
        motionUsagePermission: isForAppStore && catalogues.en.system.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: !isForAppStore,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: icon('notification'),
      },
    ],
    'expo-sharing',
    [
      'expo-splash-screen',
      {
        image: icon('splash'),
        imageWidth: 160,
        backgroundColor: themes.light.tones.plain.ground,
        dark: { image: icon('splash-dark'), backgroundColor: themes.dark.tones.plain.ground },
      },
    ],
    'expo-sqlite',
    'expo-status-bar',
    'expo-system-ui',
    'expo-task-manager',
    ['expo-widgets', { bundleIdentifier: `${appId}.live`, groupIdentifier: `group.${appId}` }],
    ['react-native-localize', { locales: LANGUAGES }],
    [
      'react-native-notify-kit',
      {
        android: {
          icons: Object.keys(LOOKS)
            .map(drawableOf)
            .map((name) => ({ name, path: icon(name), type: 'small' })),
        },
      },
    ],
  ],
};

export default config;
