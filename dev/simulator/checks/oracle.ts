/** What the rule for the speed to hold would make of a pass, given the truth in place of fixes. */

import { SECOND_MS, secondsBetween, toKmh, toMps } from '@/engine';

import type { Journey, TruePass } from '../journey';

export const REACTION_S = 7;
const BRAKING_MPS2 = 1;
/** Less than this over the limit is a steady foot's waver. */
const SPEEDING_KMH = 3;

/** The time that the rest of a zone takes a driver who goes on as now, then brakes to a speed. */
function timeLeftS(leftM: number, nowMps: number, holdMps: number): number {
  const brakeFromM = Math.min(leftM, nowMps * REACTION_S);
  const brakingM = Math.min(leftM - brakeFromM, (nowMps ** 2 - holdMps ** 2) / (2 * BRAKING_MPS2));
  const brakingS = (nowMps - Math.sqrt(nowMps ** 2 - 2 * BRAKING_MPS2 * brakingM)) / BRAKING_MPS2;
  return brakeFromM / nowMps + brakingS + (leftM - brakeFromM - brakingM) / holdMps;
}

/**
 * Whether there was ever a warning to give: a moment of speeding at which the limit no longer
 * sufficed, while a speed that may be named did. A dash in the last seconds of a zone has none.
 */
export function hadAnswer(pass: TruePass, { alongAt }: Journey, limitKmh: number): boolean {
  const { entryAt, exitAt, exitM, avgKmh } = pass;
  const slowestKmh = 5 * Math.ceil((limitKmh * 2) / 3 / 5);
  for (let at = entryAt; at < exitAt; at += SECOND_MS) {
    const nowMps = alongAt(at) - alongAt(at - SECOND_MS);
    const endingKmh = (holdKmh: number): number =>
      (avgKmh * secondsBetween(entryAt, exitAt)) /
      (secondsBetween(entryAt, at) + timeLeftS(exitM - alongAt(at), nowMps, toMps(holdKmh)));
    if (toKmh(nowMps) < limitKmh + SPEEDING_KMH || endingKmh(limitKmh) <= limitKmh) continue;
    if (Math.round(endingKmh(slowestKmh)) <= limitKmh) return true;
  }
  return false;
}
