import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { SECOND_MS, type Fix } from '@/engine';
import type { LocationPort } from '@/runtime/drive/port';

const TASK = 'location';

let receive: ((fixes: Fix[]) => Promise<void>) | undefined;

const toFix = ({ coords, timestamp }: Location.LocationObject): Fix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  at: Math.round(timestamp),
  speedMps: coords.speed,
  headingDeg: coords.heading,
  accuracyM: coords.accuracy,
});

defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  await receive?.(data?.locations?.map(toFix) ?? []);
});

export const location: LocationPort = {
  onFixes: (listener) => {
    receive = listener;
  },
  track: (intervalS, { title, body }) =>
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: intervalS * SECOND_MS,
      pausesUpdatesAutomatically: false,
      ...(Platform.OS === 'android' &&
        AppState.currentState === 'active' && {
          foregroundService: { notificationTitle: title, notificationBody: body },
        }),
    }),
  stop: async () => {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  },
};
