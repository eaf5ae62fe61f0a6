import { clamp, isWithinLimit, leastLawfulTimeS, secondsBetween, toKmh, type Trip } from '@/engine';

import type { TripRecord } from './tripTable';

/** One second of a pass, as it is shown. */
export interface Reading {
  tOffsetS: number;
  distanceM: number;
  /** Null where there was no GPS. */
  speedKmh: number | null;
  avgKmh: number;
}

/** An unbroken run above the limit. */
export interface Stretch {
  fromM: number;
  toM: number;
  topKmh: number;
  /** How much longer it would have taken at the limit. */
  costS: number;
}

export interface Margin {
  aboveS: number;
  gapS: number;
  costliest: Stretch | null;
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
      speedKmh: isGap ? null : inRange(speedKmh),
      // Only speeds that went unseen in a gap can truly take the average out of that range.
      avgKmh: tOffsetS < firstGapS ? inRange(avgKmh) : avgKmh,
    };
  });
}

/** Whole seconds beyond the least lawful time. It is negative exactly when the result is over. */
export function secondsToSpare(trip: Trip): number {
  const spareS = Math.round(durationOf(trip)) - leastTimeOf(trip);
  return trip.result === 'over' ? Math.min(spareS, -1) : Math.max(spareS, 0);
}

export const durationOf = (trip: Trip): number => secondsBetween(trip.entryAt, trip.exitAt);

/** Rounded up, since a second less would be over the limit. */
export const leastTimeOf = (trip: Pick<Trip, 'lengthM' | 'limitKmh'>): number =>
  Math.ceil(leastLawfulTimeS(trip.lengthM, trip.limitKmh));

export function marginOf(readings: Reading[], { limitKmh, lengthM }: Trip): Margin {
  const margin: Margin = { aboveS: 0, gapS: 0, costliest: null };
  let stretch: Stretch | null = null;
  for (const [index, { speedKmh, distanceM }] of readings.entries()) {
    if (speedKmh === null) margin.gapS++;
    if (speedKmh === null || isWithinLimit(speedKmh, limitKmh)) {
      stretch = null;
      continue;
    }
    margin.aboveS++;
    stretch ??= { fromM: distanceM, toM: distanceM, topKmh: speedKmh, costS: 0 };
    stretch.toM = readings[index + 1]?.distanceM ?? lengthM;
    stretch.topKmh = Math.max(stretch.topKmh, speedKmh);
    stretch.costS += speedKmh / limitKmh - 1;
    if (stretch.costS > (margin.costliest?.costS ?? 0)) margin.costliest = stretch;
  }
  return margin;
}
