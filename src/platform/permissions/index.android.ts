import * as Location from 'expo-location';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import notifee from 'react-native-notify-kit';

import type { Permission, PermissionsPort, SystemSwitch } from '@/runtime/permissions/port';
import { Badge, Power } from '@modules/in-car';

import { findProblem, hasAlways } from './location';

const NOTIFICATIONS = 'android.permission.POST_NOTIFICATIONS';
/** Android 13 brought the permission. */
const asksForNotifications = Number(Platform.Version) >= 33;

const REQUESTS: Record<Permission | SystemSwitch, () => Promise<unknown>> = {
  whileUsing: () => Location.requestForegroundPermissionsAsync(),
  always: () => Location.requestBackgroundPermissionsAsync(),
  notifications: () => PermissionsAndroid.request(NOTIFICATIONS),
  overlay: () => Linking.sendIntent('android.settings.action.MANAGE_OVERLAY_PERMISSION'),
  battery: () => notifee.openBatteryOptimizationSettings(),
  saver: () => Linking.sendIntent('android.settings.BATTERY_SAVER_SETTINGS'),
};

export const permissions: PermissionsPort = {
  check: async () => {
    const [problem, always, hasNotifications, hasOverlay, isBatteryOptimised, doesSaverStopGps] =
      await Promise.all([
        findProblem(),
        hasAlways(),
        asksForNotifications ? PermissionsAndroid.check(NOTIFICATIONS) : null,
        Badge.isAllowed(),
        notifee.isBatteryOptimizationEnabled(),
        Power.doesSaverStopGps(),
      ]);
    const switches = { hasOverlay, isBatteryOptimised, doesSaverStopGps };
    return { problem, hasAlways: always, hasNotifications, ...switches };
  },
  request: async (permission) => {
    await REQUESTS[permission]();
  },
  // The quick settings switch location and the saver without sending the app to the background.
  onChange: (listener) => void AppState.addEventListener('focus', listener),
  openSettings: (problem) =>
    problem === 'servicesOff'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
