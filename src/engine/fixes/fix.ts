import type { Fix } from '../types';

/** A fix less accurate than this cannot tell a road from its neighbour. */
const MAX_GOOD_ACCURACY_M = 50;

const known = (value: number | null): number | null =>
  value !== null && value >= 0 && value < Infinity ? value : null;

/** The fix with every "unknown" as null, or null if it is no place on Earth at no time. */
export function normalise({ lat, lon, at, speedMps, headingDeg, accuracyM }: Fix): Fix | null {
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && Number.isFinite(at))) return null;
  return {
    lat,
    lon,
    at: Math.round(at),
    speedMps: known(speedMps),
    // Android reports an unknown heading as 0. Due north is found again from positions.
    headingDeg: headingDeg === 0 ? null : known(headingDeg),
    accuracyM: known(accuracyM),
  };
}

export const isPoor = (fix: Fix): fix is Fix & { accuracyM: number } =>
  fix.accuracyM !== null && fix.accuracyM > MAX_GOOD_ACCURACY_M;
