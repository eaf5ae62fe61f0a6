import { Accuracy, ActivityType } from 'expo-location';

import type { LocationPort } from '@/runtime/drive/port';

import { defineLocationTask, isTracking, startTask, stopTask } from './task';

/**
 * iOS has no rate to set and reports about once a second. Its only brake, a distance filter, would
 * leave a parked phone without fixes and may let the system suspend the app. Without one the app
 * and its timers run on in the background, whether or not fixes come.
 */
export const location: LocationPort = {
  onFixes: defineLocationTask,
  track: () =>
    startTask({
      accuracy: Accuracy.BestForNavigation,
      activityType: ActivityType.AutomotiveNavigation,
      // Documented as false by default, but true in the native code.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    }),
  stop: stopTask,
  isTracking,
};
