import type { Mark } from './samples';
import { medianOfThree } from '../math';

/**
 * The top and the lowest speed that the fixes prove. Measured speeds count by the median of three,
 * so that one bad fix moves neither. Where there are none, as across a gap, mean speeds count.
 */
export interface SpeedRange {
  topMps: number | null;
  lowestMps: number | null;
  /** The last two speeds, older first. */
  recentMps: [number, number];
  /** Where the stretch without measured speeds began. */
  since: Mark;
}

/** Over this long, a receiver's drift puts a mean speed out by about 1 km/h. */
const STRETCH_S = 10;

export const startRange = (since: Mark): SpeedRange => ({
  topMps: null,
  lowestMps: null,
  recentMps: [since.speedMps, since.speedMps],
  since,
});

export function widenRange(range: SpeedRange, mark: Mark, isMeasured: boolean): SpeedRange {
  const { recentMps, since } = range;
  let { topMps, lowestMps } = range;

  const stretchS = mark.elapsedS - since.elapsedS;
  if (stretchS >= STRETCH_S) {
    const stretchM = Math.max(0, mark.distanceM - since.distanceM);
    const doubtM = Math.hypot(since.doubtM, mark.doubtM) / 2;
    topMps = Math.max(topMps ?? 0, (stretchM - doubtM) / stretchS);
    lowestMps = Math.min(lowestMps ?? Infinity, (stretchM + doubtM) / stretchS);
  }
  // The speed at the camera is made of the fixes around it, so it is no third witness.
  if (isMeasured && mark.elapsedS > 2) {
    const speedMps = medianOfThree(recentMps[0], recentMps[1], mark.speedMps);
    topMps = Math.max(topMps ?? 0, speedMps);
    lowestMps = Math.min(lowestMps ?? Infinity, speedMps);
  }
  return {
    topMps,
    lowestMps,
    recentMps: [recentMps[1], mark.speedMps],
    since: isMeasured || stretchS >= STRETCH_S ? mark : since,
  };
}
