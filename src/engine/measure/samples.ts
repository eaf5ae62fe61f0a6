import { lerp } from '../math';
import type { TripSample } from '../types';
import { toKmh } from '../units';

/** How far a pass has come, as the cameras count it. */
export interface Progress {
  elapsedS: number;
  distanceM: number;
}

/** A pass at one believed fix. */
export interface Mark extends Progress {
  speedMps: number;
  /** How far out the distance can be, beyond a good receiver's error. */
  doubtM: number;
}

/** Longer than a step at the slowest rate that is asked for near a zone. */
const GAP_S = 5.9;

/** One sample for each whole second from `firstS` up to the later mark. */
export function samplesBetween(from: Mark, to: Mark, firstS: number): TripSample[] {
  const stepS = to.elapsedS - from.elapsedS;
  const samples: TripSample[] = [];
  for (let tOffsetS = firstS; tOffsetS <= to.elapsedS; tOffsetS++) {
    const sinceS = tOffsetS - from.elapsedS;
    const share = stepS > 0 ? sinceS / stepS : 0;
    const isGap = stepS > GAP_S && sinceS >= 1 && stepS - sinceS >= 1;
    // Across a gap only the mean speed is known.
    const speedMps = isGap
      ? Math.max(0, to.distanceM - from.distanceM) / stepS
      : lerp(from.speedMps, to.speedMps, share);
    const distanceM = lerp(from.distanceM, to.distanceM, share);
    samples.push({ tOffsetS, speedKmh: toKmh(speedMps), distanceM, isGap });
  }
  return samples;
}
