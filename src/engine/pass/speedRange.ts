import { medianOfThree } from '../math';

/** The top and lowest speed, from medians of three readings so that one bad fix moves neither. */
export interface SpeedRange {
  recentMps: [older: number | null, newer: number | null];
  topMps: number | null;
  lowestMps: number | null;
}

export const NO_SPEEDS: SpeedRange = { recentMps: [null, null], topMps: null, lowestMps: null };

export function widen(range: SpeedRange, speedMps: number): SpeedRange {
  const [older, newer] = range.recentMps;
  const next: SpeedRange = { ...range, recentMps: [newer, speedMps] };
  return older === null || newer === null
    ? next
    : include(next, medianOfThree(older, newer, speedMps));
}

/** Takes in a speed that the car surely had, such as its mean across a gap. */
export const include = (
  { recentMps, topMps, lowestMps }: SpeedRange,
  speedMps: number,
): SpeedRange => ({
  recentMps,
  topMps: Math.max(topMps ?? speedMps, speedMps),
  lowestMps: Math.min(lowestMps ?? speedMps, speedMps),
});
