import { MAX_SPEED_MPS } from '../physics';
import type { Fix } from '../types';

/** A fix that names a place and a time, with every "unknown" as null. */
export interface CleanFix extends Fix {
  accuracyM: number;
}

/** A fix less accurate than this cannot tell a road from its neighbour. */
const POOR_ACCURACY_M = 50;
/** Phones claim 3 m while they scatter further, so no fix is taken to be better than this. */
const BEST_ACCURACY_M = 8;

const known = (value: number | null, most = Number.MAX_VALUE): number | null =>
  value !== null && value >= 0 && value <= most ? value : null;

export function clean({ lat, lon, at, speedMps, headingDeg, accuracyM }: Fix): CleanFix | null {
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && Number.isFinite(at))) return null;
  return {
    lat,
    lon,
    at: Math.round(at),
    speedMps: known(speedMps, MAX_SPEED_MPS),
    // Android reports an unknown heading as 0. Due north is found again from positions.
    headingDeg: headingDeg === 0 ? null : known(headingDeg),
    accuracyM: Math.max(known(accuracyM) ?? 0, BEST_ACCURACY_M),
  };
}

export const isPoor = ({ accuracyM }: CleanFix): boolean => accuracyM > POOR_ACCURACY_M;
