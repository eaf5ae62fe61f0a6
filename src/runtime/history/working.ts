import { SECOND_MS, secondsBetween, toKmh, type Timestamp, type Trip } from '@/engine';

/** A trip's figures as they are shown, so that a reader who redoes the sum gets its average. */
export interface Working {
  entryAt: Timestamp;
  exitAt: Timestamp;
  /** Of a second, in the two times and the duration. */
  decimals: number;
  durationS: number;
  lengthM: number;
  avgKmh: number;
}

function workTo(decimals: number, trip: Trip): Working {
  const stepMs = SECOND_MS / 10 ** decimals;
  const entryAt = Math.round(trip.entryAt / stepMs) * stepMs;
  const exitAt = Math.round(trip.exitAt / stepMs) * stepMs;
  const durationS = secondsBetween(entryAt, exitAt);
  const lengthM = Math.round(trip.lengthM);
  return { entryAt, exitAt, decimals, durationS, lengthM, avgKmh: toKmh(lengthM / durationS) };
}

/** Tenths of a second, or finer where those would round to another whole km/h than the trip's. */
export function workingOf(trip: Trip): Working {
  for (const decimals of [1, 2]) {
    const working = workTo(decimals, trip);
    if (Math.round(working.avgKmh) === Math.round(trip.avgKmh)) return working;
  }
  return { ...workTo(3, trip), avgKmh: trip.avgKmh };
}
