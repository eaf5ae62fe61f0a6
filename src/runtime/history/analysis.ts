import {
  clamp,
  isWithinLimit,
  leastLawfulTimeS,
  secondsBetween,
  toKmh,
  type Trip,
  type TripSample,
} from '@/engine';

import { longStopsOf, totalTimeOf } from './stops';
import type { TripRecord } from './tripTable';

/** One second of a pass, as it is shown. */
export interface Reading extends TripSample {
  avgKmh: number;
}

/** An unbroken run above the limit. In a GPS gap, its top speed is the mean across the gap. */
export interface Stretch {
  fromM: number;
  toM: number;
  topKmh: number;
  /** How much longer it would have taken at the limit. */
  costS: number;
}

export interface Margin {
  /** Seconds that the GPS saw above the limit. */
  aboveS: number;
  gapS: number;
  /** In long stops. */
  standingS: number;
  costliest: Stretch | null;
  costliestGap: Stretch | null;
}

/** Speeds stay within the trip's top and lowest, which no single bad fix has moved. */
export function readingsOf({ trip, samples }: TripRecord): Reading[] {
  const inRange = (speedKmh: number): number => clamp(speedKmh, trip.minKmh, trip.maxKmh);
  const firstGapS = samples.find(({ isGap }) => isGap)?.tOffsetS ?? Infinity;
  return samples.map(({ tOffsetS, distanceM, speedKmh, isGap }) => {
    const avgKmh = tOffsetS === 0 ? speedKmh : toKmh(distanceM / tOffsetS);
    return {
      tOffsetS,
      distanceM,
      isGap,
      speedKmh: inRange(speedKmh),
      // Only speeds that went unseen in a gap can truly take the average out of that range.
      avgKmh: tOffsetS < firstGapS ? inRange(avgKmh) : avgKmh,
    };
  });
}

/** Whole seconds beyond the time at the limit. It is negative exactly when the result is over. */
export function secondsToSpare(trip: Trip): number {
  const spareS = Math.round(durationOf(trip) - leastLawfulTimeS(trip.lengthM, trip.limitKmh));
  return trip.result === 'over' ? Math.min(spareS, -1) : Math.max(spareS, 0);
}

export const durationOf = (trip: Trip): number => secondsBetween(trip.entryAt, trip.exitAt);

export function marginOf(readings: Reading[], { limitKmh, lengthM }: Trip): Margin {
  const standingS = totalTimeOf(longStopsOf(readings));
  const margin: Margin = { aboveS: 0, gapS: 0, standingS, costliest: null, costliestGap: null };
  let stretch: Stretch | null = null;
  for (const [index, { speedKmh, distanceM, isGap }] of readings.entries()) {
    const isAbove = !isWithinLimit(speedKmh, limitKmh);
    if (isGap) margin.gapS++;
    else if (isAbove) margin.aboveS++;
    if (!isAbove || isGap !== readings[index - 1]?.isGap) stretch = null;
    if (!isAbove) continue;

    stretch ??= { fromM: distanceM, toM: distanceM, topKmh: speedKmh, costS: 0 };
    stretch.toM = readings[index + 1]?.distanceM ?? lengthM;
    stretch.topKmh = Math.max(stretch.topKmh, speedKmh);
    stretch.costS += speedKmh / limitKmh - 1;
    const kind = isGap ? 'costliestGap' : 'costliest';
    if (stretch.costS > (margin[kind]?.costS ?? 0)) margin[kind] = stretch;
  }
  return margin;
}
