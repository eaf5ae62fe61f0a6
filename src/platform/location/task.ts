import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { FixReceiver } from '@/runtime/drive/port';

import { toFix } from './toFix';

const TASK = 'location';

/** iOS marks a position that it does not stand by with a negative accuracy. */
const isValid = ({ coords }: Location.LocationObject): boolean => (coords.accuracy ?? 0) >= 0;

/**
 * Call it as the bundle loads, because the system unregisters a task that it finds undefined. An
 * error comes with no locations, which has the runtime look for the cause.
 */
export function defineLocationTask(receive: FixReceiver): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
    receive((data?.locations ?? []).filter(isValid).map(toFix)),
  );
}

export const startTask = (options: Location.LocationTaskOptions): Promise<void> =>
  Location.startLocationUpdatesAsync(TASK, options);

export const isTracking = (): Promise<boolean> => Location.hasStartedLocationUpdatesAsync(TASK);

export async function stopTask(): Promise<void> {
  if (await isTracking()) await Location.stopLocationUpdatesAsync(TASK);
}
