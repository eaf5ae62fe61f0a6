import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { SECOND_MS, type GpsIntervalS } from '@/engine';
import type { FixReceiver, LocationPort, TrackingNotice } from '@/runtime/drive/port';

import { toFix } from './toFix';

const TASK = 'location';

/**
 * iOS has no rate to set and reports about once a second. Its only brake, a distance filter, would
 * leave a parked phone without fixes and may let the system suspend the app.
 */
const IOS_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // Documented as false by default, but true in the native code.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

let receive: FixReceiver | undefined;
let hasStartedService = false;

/** iOS marks a position that it does not stand by with a negative accuracy. */
const isValid = ({ coords }: Location.LocationObject): boolean => (coords.accuracy ?? 0) >= 0;

// On import, because the system unregisters a task that it finds undefined. An error comes with no
// locations, which has the runtime look for the cause.
defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  await receive?.((data?.locations ?? []).filter(isValid).map(toFix));
});

const isTracking = (): Promise<boolean> => Location.hasStartedLocationUpdatesAsync(TASK);

/**
 * The service option is refused in the background, where leaving it out needs "always" and lets a
 * running service be. On screen, leaving it out would stop the service.
 */
async function trackOnAndroid(intervalS: GpsIntervalS, notice: TrackingNotice): Promise<void> {
  const { granted: hasAlways } = await Location.getBackgroundPermissionsAsync();
  const isOnScreen = AppState.currentState === 'active';
  if (!isOnScreen && !hasAlways && hasStartedService) return;

  // Without "always" a slow rate could not be left again in the background. And a process that was
  // launched without a screen is torn down whenever two seconds pass with no fix.
  const maySlowDown = hasAlways && (isOnScreen || hasStartedService);
  await Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: (maySlowDown ? intervalS : 1) * SECOND_MS,
    distanceInterval: 0,
    ...(isOnScreen && {
      foregroundService: {
        notificationTitle: notice.title,
        notificationBody: notice.body,
        killServiceOnDestroy: false,
      },
    }),
  });
  hasStartedService ||= isOnScreen;
}

export const location: LocationPort = {
  onFixes: (listener) => {
    receive = listener;
  },
  track:
    Platform.OS === 'android'
      ? trackOnAndroid
      : () => Location.startLocationUpdatesAsync(TASK, IOS_OPTIONS),
  stop: async () => {
    hasStartedService = false;
    if (await isTracking()) await Location.stopLocationUpdatesAsync(TASK);
  },
  isTracking,
};
