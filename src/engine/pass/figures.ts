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
  /** How far outside the line's own road the car is. Its distance can be off by as much. */
  asideM: number;
}

type Measures = Pick<Figures, 'avgKmh' | 'maxToEndKmh' | 'remainingM'>;

const OVER_BELOW_KMH = 30;
const OVER_UNTIL_KMH = 35;
/** Max-to-end grows without bound near the exit, and is not shown further above the limit. */
const MAX_SPARE_KMH = 30;
/** What the positions at the entry and now can be off by, together. */
const DISTANCE_DOUBT_M = 15;
/** Keeps an average that sits on the rounding edge from flickering. */
const MIN_DOUBT_KMH = 0.15;

/** An average is judged as it is shown: in whole km/h. */
export const isWithinLimit = (avgKmh: number, limitKmh: number): boolean =>
  Math.round(avgKmh) <= limitKmh;

export function measure({ elapsedS, distanceM, speedMps }: Mark, terms: Terms): Measures {
  const remainingS = leastLawfulTimeS(terms.lengthM, terms.limitKmh) - elapsedS;
  const remainingM = terms.lengthM - distanceM;
  const maxToEndKmh = remainingS > 0 ? toKmh(remainingM / remainingS) : Infinity;
  return {
    // Within the first second the quotient is mostly noise, and the average is the speed.
    avgKmh: toKmh(elapsedS < 1 ? speedMps : distanceM / elapsedS),
    maxToEndKmh: maxToEndKmh <= terms.limitKmh + MAX_SPARE_KMH ? maxToEndKmh : null,
    remainingM,
  };
}

/** The status that the measures call for, held steady against noise by the one before. */
export function judge(previous: Status, mark: Mark, measures: Measures, terms: Terms): Status {
  const { avgKmh, maxToEndKmh, remainingM } = measures;
  const errorKmh = MIN_DOUBT_KMH + toKmh((DISTANCE_DOUBT_M + mark.asideM) / mark.elapsedS);
  // The benefit of the doubt shrinks with the road that is left to make up for it.
  const doubtKmh = previous === 'safe' ? (errorKmh * remainingM) / terms.lengthM : 0;
  if (maxToEndKmh === null || isWithinLimit(avgKmh - doubtKmh, terms.limitKmh)) return 'safe';
  return maxToEndKmh < (previous === 'over' ? OVER_UNTIL_KMH : OVER_BELOW_KMH) ? 'over' : 'watch';
}

export function figuresOf(status: Status, measures: Measures, terms: Terms): Figures {
  const { avgKmh, maxToEndKmh, remainingM } = measures;
  return { status, avgKmh, maxToEndKmh, remainingM, advice: advise(status, maxToEndKmh, terms) };
}

function advise(status: Status, maxToEndKmh: number | null, { limitKmh, scale }: Terms): Advice {
  if (maxToEndKmh === null) return { kind: 'keepToLimit' };
  // The driver holds a speed over driven metres, not counted ones.
  const speedKmh = Math.floor(maxToEndKmh / Math.max(1, scale));
  if (status !== 'safe')
    return speedKmh < limitKmh / 2 ? { kind: 'keepToLimit' } : { kind: 'hold', speedKmh };
  return speedKmh >= limitKmh ? { kind: 'upTo', speedKmh } : { kind: 'keepToLimit' };
}
