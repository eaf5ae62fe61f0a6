import * as Location from 'expo-location';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';

import type { LocationProblem, PermissionsPort } from '@/runtime/permissions/port';

const NOTIFICATIONS = 'android.permission.POST_NOTIFICATIONS';
/** Android 13 brought the permission. A Live Activity on iOS needs none. */
const asksForNotifications = Platform.OS === 'android' && Platform.Version >= 33;

async function findProblem(): Promise<LocationProblem | null> {
  const [{ status, ios, android }, isSwitchedOn] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  if (status === Location.PermissionStatus.UNDETERMINED) return 'notAsked';
  // Before "denied", which iOS reports for every app while location is switched off.
  if (!isSwitchedOn) return 'servicesOff';
  if (status === Location.PermissionStatus.DENIED) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : null;
}

export const permissions: PermissionsPort = {
  check: async () => {
    const [problem, always, hasNotifications] = await Promise.all([
      findProblem(),
      Location.getBackgroundPermissionsAsync(),
      asksForNotifications ? PermissionsAndroid.check(NOTIFICATIONS) : null,
    ]);
    return { problem, hasAlways: always.granted, hasNotifications };
  },
  request: async (permission) => {
    if (permission === 'whileUsing') await Location.requestForegroundPermissionsAsync();
    else if (permission === 'always') await Location.requestBackgroundPermissionsAsync();
    else if (asksForNotifications) await PermissionsAndroid.request(NOTIFICATIONS);
  },
  // Android's quick settings switch location without sending the app to the background.
  onChange: (listener) => {
    if (Platform.OS === 'android') AppState.addEventListener('focus', listener);
  },
  // iOS lets an app open only its own page.
  openSettings: (problem) =>
    problem === 'servicesOff' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
