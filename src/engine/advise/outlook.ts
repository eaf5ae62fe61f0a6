/** How a pass will end for a real driver, who needs time to hear, decide and brake. */

import { maxToEndKmhOf, type Pass, type Terms } from '../measure/pass';
import { ALONG_ERROR_M, SIDEWAYS_ERROR_M } from '../physics';
import type { Status } from '../types';
import { toKmh } from '../units';
import { leastLawfulTimeS } from '../zones/limits';

/** The phrase, a look in the mirror, and a foot that moves. */
export const REACTION_S = 7;
/** Little more than lifting off, which is safe in any traffic. */
const BRAKING_MPS2 = 1;
/** What a car at speed can gain in a second. */
const QUICKEST_GAIN_MPS = 1.5;
/** A multiple of this can be read off a speedometer, and seldom changes. */
const STEP_KMH = 5;
/** Any slower is a danger to the traffic behind. */
const SLOWEST_SHARE = 2 / 3;

/** Over begins where only this max-to-end is left, and ends a little higher so as not to flicker. */
const OVER_KMH = { begins: 30, ends: 35 };
/** An average this far above the limit still rounds to it. */
const ROUNDING_KMH = 0.45;
/** By less than this, noise lifts two readings in a row, and bends and slopes a steady drive's top speed. */
const STEADY_KMH = { now: 3, top: 7 };
/** With less time left than this, a warning that waits for more proof comes too late to obey. */
const LAST_CHANCE_S = 25;

interface Margins {
  /** Road to add to what is left. */
  spareM?: number;
  reactionS?: number;
}

/**
 * The highest speed that ends on the limit for a driver who goes on as now, then brakes to it and
 * holds it. Zero if it is too late for any.
 */
export function mostToHoldKmh(
  { mark, speeds }: Pass,
  { lengthM, limitKmh }: Terms,
  { spareM = 0, reactionS = REACTION_S }: Margins,
): number {
  const dueS = leastLawfulTimeS(lengthM, limitKmh) - mark.elapsedS;
  if (dueS <= 0) return Infinity;

  // One fix alone does not make a car fast.
  const speedMps = Math.min(speeds.recentMps[0] + QUICKEST_GAIN_MPS, mark.speedMps);
  const roadM = lengthM - mark.distanceM + spareM;
  const excessM = speedMps * dueS - roadM;
  if (excessM <= 0) return toKmh(roadM / dueS);

  // Braking for b seconds of the t that are left sheds a·b·(t − b/2) metres.
  const leftS = Math.max(0, dueS - reactionS);
  const holdingS2 = leftS ** 2 - (2 * excessM) / BRAKING_MPS2;
  return holdingS2 < 0 ? 0 : toKmh(speedMps - BRAKING_MPS2 * (leftS - Math.sqrt(holdingS2)));
}

/** How far an unsteady receiver can have put the pass out, at its entry and now. */
export const doubtOf = ({ entryDoubtM, mark }: Pass): number =>
  Math.hypot(entryDoubtM, mark.doubtM);

/** The speed to name. Null if it is too slow to advise. */
export function speedToHold(pass: Pass, terms: Terms): number | null {
  const mostKmh = mostToHoldKmh(pass, terms, { spareM: -doubtOf(pass) / 2 });
  const kmh = Math.floor(Math.min(mostKmh, terms.limitKmh) / STEP_KMH) * STEP_KMH;
  return kmh >= SLOWEST_SHARE * terms.limitKmh ? kmh : null;
}

/** Whether a driver who takes up a speed after `reactionS` still ends under. */
export const suffices = (kmh: number, pass: Pass, terms: Terms, reactionS: number): boolean =>
  kmh <= mostToHoldKmh(pass, terms, { spareM: roundingM(terms.lengthM, terms), reactionS });

export function judge(previous: Status, pass: Pass, terms: Terms): Status {
  const spareM =
    previous === 'safe'
      ? doubtOf(pass) + benefitOfDoubtM(pass, terms)
      : -doubtOf(pass) / 2 - 2 * SIDEWAYS_ERROR_M;
  if (mostToHoldKmh(pass, terms, { spareM }) >= terms.limitKmh) return 'safe';
  const overKmh = previous === 'over' ? OVER_KMH.ends : OVER_KMH.begins;
  return maxToEndKmhOf(pass.mark, terms) < overKmh ? 'over' : 'watch';
}

/** The less the speeds speak of speeding, the more the positions have to prove it. */
function benefitOfDoubtM({ mark, speeds }: Pass, terms: Terms): number {
  const nowMps = Math.min(...speeds.recentMps) - mark.doubtM / REACTION_S;
  const isLastChance = terms.lengthM - mark.distanceM < LAST_CHANCE_S * nowMps;
  if (isLastChance && toKmh(nowMps) - terms.limitKmh > STEADY_KMH.now) return 0;

  const excessKmh = toKmh(speeds.topMps ?? nowMps) - terms.limitKmh;
  if (excessKmh > STEADY_KMH.top) return 0;
  const errorM = excessKmh > 0 ? ALONG_ERROR_M.usual : ALONG_ERROR_M.worst;
  return Math.max(errorM, roundingM(mark.distanceM, terms));
}

const roundingM = (distanceM: number, { limitKmh }: Terms): number =>
  (distanceM * ROUNDING_KMH) / limitKmh;
