import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { PermissionsPort } from '@/runtime/permissions/port';

import { findProblem, hasAlways } from './location';

/** iOS, where a Live Activity needs no permission and an app can open only its own settings. */
export const permissions: PermissionsPort = {
  check: async () => {
    const [problem, always] = await Promise.all([findProblem(), hasAlways()]);
    return { problem, hasAlways: always, hasNotifications: null };
  },
  request: async (permission) => {
    if (permission === 'whileUsing') await Location.requestForegroundPermissionsAsync();
    if (permission === 'always') await Location.requestBackgroundPermissionsAsync();
  },
  openSettings: () => Linking.openSettings(),
};
