import { lerp } from '../math';
import type { TripSample } from '../types';
import { toKmh } from '../units';
import type { Mark } from './figures';

/** Longer than a step at the slowest rate that a zone asks for. */
const GAP_S = 5.9;

export const meanSpeedMps = (from: Mark, to: Mark): number =>
  Math.max(0, to.distanceM - from.distanceM) / (to.elapsedS - from.elapsedS);

/** One sample for each whole second from `firstS` up to the later mark. */
export function samplesBetween(from: Mark, to: Mark, firstS: number): TripSample[] {
  const stepS = to.elapsedS - from.elapsedS;
  const samples: TripSample[] = [];
  for (let tOffsetS = firstS; tOffsetS <= to.elapsedS; tOffsetS++) {
    const sinceS = tOffsetS - from.elapsedS;
    const share = stepS > 0 ? sinceS / stepS : 0;
    const isGap = stepS > GAP_S && sinceS >= 1 && stepS - sinceS >= 1;
    // Across a gap only the mean speed is known.
    const speedMps = isGap ? meanSpeedMps(from, to) : lerp(from.speedMps, to.speedMps, share);
    const distanceM = lerp(from.distanceM, to.distanceM, share);
    samples.push({ tOffsetS, speedKmh: toKmh(speedMps), distanceM, isGap });
  }
  return samples;
}
