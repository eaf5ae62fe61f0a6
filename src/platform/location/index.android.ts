import { Accuracy } from 'expo-location';
import { AppState } from 'react-native';

import { SECOND_MS, type GpsIntervalS } from '@/engine';
import type { LocationPort, TrackingNotice } from '@/runtime/drive/port';
import { WATCHFUL_MS } from '@/runtime/watchful';
import { Power } from '@modules/in-car';

import { holdTask, releaseTask } from './headless';
import { defineLocationTask, isTracking, startTask, stopTask } from './task';
import { device } from '../device';
import { hasAlways } from '../permissions/location';

/** A fix that is this late is missing. */
const OVERDUE_MS = 4 * SECOND_MS;

let hasStartedService = false;
/** Null once stopped. At launch, an earlier process may have left tracking on. */
let intervalMs: number | null = SECOND_MS;

/** Android freezes timers in the background and sleeps between fixes, unless it is kept from it. */
function stayAwake(): void {
  if (intervalMs !== null) Power.stayAwake(WATCHFUL_MS, intervalMs + OVERDUE_MS).catch(device.log);
}

/**
 * The service option is refused in the background, where leaving it out needs "always" and lets a
 * running service be. On screen, leaving it out would stop the service.
 */
async function track(intervalS: GpsIntervalS, notice: TrackingNotice): Promise<void> {
  const mayAskUnseen = await hasAlways();
  const isOnScreen = AppState.currentState === 'active';
  if (!isOnScreen && !mayAskUnseen && hasStartedService) return;

  // Without "always" a slow rate could not be left again in the background.
  const timeInterval = (mayAskUnseen ? intervalS : 1) * SECOND_MS;
  await startTask({
    accuracy: Accuracy.BestForNavigation,
    timeInterval,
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
  intervalMs = timeInterval;
  stayAwake();
}

async function stop(): Promise<void> {
  hasStartedService = false;
  intervalMs = null;
  try {
    await stopTask();
  } finally {
    Power.rest().catch(device.log);
    releaseTask();
  }
}

export const location: LocationPort = {
  onFixes(receive) {
    Power.addListener('tick', () => void receive([]));
    defineLocationTask(async (fixes) => {
      stayAwake();
      await Promise.all([intervalMs === null ? undefined : holdTask(), receive(fixes)]);
    });
  },
  track,
  stop,
  isTracking,
};
