import * as Location from 'expo-location';

import type { LocationProblem } from '@/runtime/permissions/port';

import { hasCode } from '../nativeError';

export async function findProblem(): Promise<LocationProblem | null> {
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

/** Null in the build for Google Play, which leaves the permission out. */
export async function hasAlways(): Promise<boolean | null> {
  try {
    return (await Location.getBackgroundPermissionsAsync()).granted;
  } catch (error) {
    if (hasCode(error, 'ERR_NO_PERMISSION_IN_MANIFEST')) return null;
    throw error;
  }
}
