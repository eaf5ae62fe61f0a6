import type { Advice, Figures, Status } from '../types';
import { toKmh } from '../units';
import { leastLawfulTimeS } from '../zones/limits';

/** What a pass is measured against. */
export interface Terms {
  lengthM: number;
  limitKmh: number;
  /** The zone's length over its line's: how many counted metres each driven metre makes. */
  scale: number;
}

/** How far a pass has come. */
export interface Mark {
  elapsedS: number;
  distanceM: number;
  speedMps: number;
}

type Measures = Pick<Figures, 'avgKmh' | 'maxToEndKmh' | 'remainingM'>;

const OVER_BELOW_KMH = 30;
const OVER_UNTIL_KMH = 35;
/** Max-to-end grows without bound near the exit, and is not shown further above the limit. */
const MAX_SPARE_KMH = 30;
/** What the positions at the entry and now can be off by, together. */
const DISTANCE_DOUBT_M = 15;
const MIN_DOUBT_KMH = 0.15;

/** An average is judged as it is shown: in whole km/h. */
export const isWithinLimit = (avgKmh: number, limitKmh: number): boolean =>
  Math.round(avgKmh) <= limitKmh;

export function measure({ elapsedS, distanceM, speedMps }: Mark, terms: Terms): Measures {
  const remainingS = leastLawfulTimeS(terms.lengthM, terms.limitKmh) - elapsedS;
  const remainingM = terms.lengthM - distanceM;
  return {
    // Within the first second the quotient is mostly noise, and the average is the speed.
    avgKmh: toKmh(elapsedS < 1 ? speedMps : distanceM / elapsedS),
    maxToEndKmh: remainingS > 0 ? toKmh(remainingM / remainingS) : null,
    remainingM,
  };
}

/** The status that the measures call for, held steady against noise by the one before. */
export function judge(previous: Status, mark: Mark, measures: Measures, terms: Terms): Status {
  const { avgKmh, maxToEndKmh, remainingM } = measures;
  // The benefit of the doubt shrinks with the road that is left to make up for it.
  const doubtM = (DISTANCE_DOUBT_M * remainingM) / terms.lengthM;
  const doubtKmh = previous === 'safe' ? MIN_DOUBT_KMH + toKmh(doubtM / mark.elapsedS) : 0;
  if (maxToEndKmh === null || isWithinLimit(avgKmh - doubtKmh, terms.limitKmh)) return 'safe';
  return maxToEndKmh < (previous === 'over' ? OVER_UNTIL_KMH : OVER_BELOW_KMH) ? 'over' : 'watch';
}

export function figuresOf(status: Status, measures: Measures, terms: Terms): Figures {
  const { avgKmh, maxToEndKmh, remainingM } = measures;
  return { status, avgKmh, maxToEndKmh, remainingM, advice: advise(status, maxToEndKmh, terms) };
}

function advise(status: Status, maxToEndKmh: number | null, { limitKmh, scale }: Terms): Advice {
  // The driver holds a speed over driven metres, not counted ones.
  const speedKmh = Math.floor((maxToEndKmh ?? Infinity) / Math.max(1, scale));
  if (status !== 'safe') return { kind: speedKmh < limitKmh / 2 ? 'outOfReach' : 'hold', speedKmh };

  const isWorthShowing = speedKmh >= limitKmh && speedKmh <= limitKmh + MAX_SPARE_KMH;
  return isWorthShowing ? { kind: 'upTo', speedKmh } : { kind: 'keepToLimit' };
}
