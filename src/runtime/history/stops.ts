import { toMps } from '@/engine';

import type { Reading } from './analysis';

export interface Stop {
  fromS: number;
  toS: number;
}

/** Walking pace, as for auto-stop. */
const STANDING_KMH = 5;
/** Longer than a red light. */
const LONG_STOP_S = 120;

/** Judged by progress over two minutes, so that a few stray readings do not split a stop. */
export function longStopsOf(readings: Reading[]): Stop[] {
  const stops: Stop[] = [];
  for (const [index, from] of readings.entries()) {
    const to = readings[index + LONG_STOP_S];
    if (!to || Math.max(from.speedKmh, to.speedKmh) >= STANDING_KMH) continue;
    if (to.distanceM - from.distanceM >= toMps(STANDING_KMH) * LONG_STOP_S) continue;

    const last = stops.at(-1);
    if (last && from.tOffsetS <= last.toS) last.toS = to.tOffsetS;
    else stops.push({ fromS: from.tOffsetS, toS: to.tOffsetS });
  }
  return stops;
}

export const totalTimeOf = (stops: Stop[]): number =>
  stops.reduce((sumS, { fromS, toS }) => sumS + toS - fromS, 0);
