import { medianOfThree } from '../math';

/** The top and lowest speed, from medians of three readings so that one bad fix moves neither. */
export interface SpeedRange {
  recentMps: [older: number | null, newer: number | null];
  topMps: number | null;
  lowestMps: number | null;
}

export const NO_SPEEDS: SpeedRange = { recentMps: [null, null], topMps: null, lowestMps: null };

export function widen({ recentMps, topMps, lowestMps }: SpeedRange, speedMps: number): SpeedRange {
  const [older, newer] = recentMps;
  if (older === null || newer === null) return { recentMps: [newer, speedMps], topMps, lowestMps };

  const steadyMps = medianOfThree(older, newer, speedMps);
  return {
    recentMps: [newer, speedMps],
    topMps: Math.max(topMps ?? steadyMps, steadyMps),
    lowestMps: Math.min(lowestMps ?? steadyMps, steadyMps),
  };
}
