/** What real receivers do to perfect fixes. */

import { SECOND_MS, translate, vectorAt, type Fix, type Timestamp } from '@/engine';

import type { Random } from './random';

/** A fix as it is reported, with what only the simulator knows of it. */
export interface Reading extends Fix {
  /** When it was really taken, which is also the time on the phone's clock. */
  takenAt: Timestamp;
  /** The random part of its timestamp's error. */
  jitterS?: number;
}

export const displace = (fix: Reading, bearingDeg: number, byM: number): Reading => ({
  ...fix,
  ...translate(fix, vectorAt(bearingDeg, byM)),
});

export const DRIFT_M = 3;
const DRIFT_MS = 18 * SECOND_MS;
const SPEED_NOISE_MPS = 0.25;
const HEADING_NOISE_DEG = 2;

/** Position errors that drift slowly, as a phone's do. Feed it fixes in order of time. */
export function createNoise(random: Random): (fix: Fix) => Fix {
  const error = { east: 0, north: 0, at: -Infinity };
  return (fix) => {
    const kept = Math.exp((error.at - fix.at) / DRIFT_MS);
    const freshM = DRIFT_M * Math.sqrt(1 - kept * kept);
    error.east = error.east * kept + random.normal(freshM);
    error.north = error.north * kept + random.normal(freshM);
    error.at = fix.at;

    const { speedMps, headingDeg } = fix;
    return {
      at: fix.at,
      ...translate(fix, error),
      speedMps: speedMps && Math.abs(speedMps + random.normal(SPEED_NOISE_MPS)),
      headingDeg: speedMps && ((headingDeg ?? 0) + 360 + random.normal(HEADING_NOISE_DEG)) % 360,
      accuracyM: random.between(3, 10),
    };
  };
}

/** Adds poor fixes, jumps that claim good accuracy, speed spikes, repeats and late fixes. */
export function corrupt(fixes: readonly Reading[], random: Random): Reading[] {
  const scatter = (fix: Reading, byM: number): Reading =>
    displace(fix, random.between(0, 360), byM);

  return fixes.flatMap((fix, index) => {
    if (random.chance(0.08)) {
      const accuracyM = random.between(60, 200);
      return { ...scatter(fix, random.normal(accuracyM)), accuracyM };
    }
    if (random.chance(0.02)) return scatter(fix, random.between(100, 3000));
    if (random.chance(0.01)) return { ...fix, speedMps: random.between(60, 150) };
    if (random.chance(0.03)) return [fix, fix];
    if (random.chance(0.03)) return [fix, fixes[index - Math.ceil(random.between(0, 4))] ?? fix];
    return fix;
  });
}
