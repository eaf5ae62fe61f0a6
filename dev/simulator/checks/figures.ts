/** Are the figures those that the cameras will measure? */

import { SECOND_MS, secondsBetween, toKmh, type Trip } from '@/engine';

import type { Fault, Hearing } from './hearing';
import { ON_LINE_M, type PassEvidence, type Witness } from '../evidence';

/** Allowed on top of what the fixes leave in doubt. */
const SLACK_KMH = { final: 0.2, running: 1.5, top: 4 };
/** A running average means little before this much road. */
const SETTLING_M = 1000;
/** Without a reported speed, a top speed can only be a mean over about this long. */
const TOP_SPAN_S = 20;
const DAY_S = 86_400;

const against = (got: number, truth: number, within: number): string =>
  `${got.toFixed(1)} for ${truth.toFixed(1)} ± ${within.toFixed(1)}`;

export const toleranceKmh = ({ avgKmh, entryAt, exitAt, entry, exit }: PassEvidence): number => {
  const doubtS = entry.doubtS + exit.doubtS;
  return (
    SLACK_KMH.final + (avgKmh * doubtS) / Math.max(1, secondsBetween(entryAt, exitAt) - doubtS)
  );
};

/** From the highest mean speed that good fixes prove, to the highest speed that was driven. */
function topSpeedRange(pass: PassEvidence, { drive, witnesses }: Hearing): [number, number] {
  const believable = witnesses.filter(({ worth }) => worth !== 'false');
  const first = believable.findLast(({ at, worth }) => worth === 'good' && at < pass.entryAt);
  const last = believable.find(({ at, worth }) => worth === 'good' && at > pass.exitAt);
  const [fromAt, toAt] = [first?.at ?? drive.journey.startAt, last?.at ?? drive.journey.endAt];
  const around = believable.filter(({ at }) => at >= fromAt && at <= toAt);

  let [provenKmh, drivenKmh, doubtKmh] = [pass.avgKmh, 0, toleranceKmh(pass)];
  for (const [index, from] of around.entries()) {
    const isFarEnough = ({ at }: Witness): boolean => secondsBetween(from.at, at) >= TOP_SPAN_S;
    const to = around.slice(index, index + TOP_SPAN_S + 1).find(isFarEnough);
    if (!to) break;
    const overSpan = (metres: number): number => toKmh(metres / secondsBetween(from.at, to.at));
    doubtKmh = Math.max(doubtKmh, overSpan(from.errorM + to.errorM));
    if (from.at > pass.entryAt && to.at < pass.exitAt && [from, to].every(isGood)) {
      provenKmh = Math.max(provenKmh, overSpan(to.alongM - from.alongM));
    }
  }
  const { alongAt, fixAt } = drive.journey;
  for (let at = fromAt; at < toAt; at += SECOND_MS) {
    const alongMps = alongAt(at + SECOND_MS) - alongAt(at);
    drivenKmh = Math.max(drivenKmh, toKmh(alongMps), toKmh(fixAt(at).speedMps ?? 0));
  }
  return [provenKmh - doubtKmh - SLACK_KMH.top, drivenKmh + doubtKmh + SLACK_KMH.top];
}

const isGood = ({ worth }: Witness): boolean => worth === 'good';

export function* checkTrip(trip: Trip, pass: PassEvidence, hearing: Hearing): Generator<Fault> {
  if (Math.abs(trip.avgKmh - pass.avgKmh) > toleranceKmh(pass)) {
    yield ['wrong average', against(trip.avgKmh, pass.avgKmh, toleranceKmh(pass))];
  }
  const [lowKmh, highKmh] = topSpeedRange(pass, hearing);
  if (trip.maxKmh < lowKmh || trip.maxKmh > highKmh) {
    yield ['wrong top speed', against(trip.maxKmh, (lowKmh + highKmh) / 2, (highKmh - lowKmh) / 2)];
  }
  // A trip may be dated by the fixes' clock, unless that is over a day from the phone's.
  const lateS = secondsBetween(pass.entryAt, trip.entryAt);
  const clocksS = hearing.witnesses
    .map(({ at, fix }) => secondsBetween(at, fix.at))
    .filter((aheadS) => hearing.medium === 'log' || Math.abs(aheadS) < DAY_S);
  if ([0, ...clocksS].every((aheadS) => Math.abs(lateS - aheadS) > pass.entry.doubtS + 2)) {
    yield ['wrong date', `${lateS.toFixed(0)} s off`];
  }
}

/** The live average at each good fix that the engine believed, against the true one. */
export function runningErrors(
  pass: PassEvidence,
  { views }: Hearing,
): { errorKmh: number; fault: Fault | null }[] {
  return pass.inside.flatMap(({ at, alongM, asideM, errorM, worth, fix }) => {
    const view = views.get(at);
    const drivenM = alongM - pass.entryM;
    if (view?.state !== 'inZone' || view.zone.id !== pass.zoneId) return [];
    if (worth !== 'good' || asideM > ON_LINE_M || drivenM < SETTLING_M) return [];

    const truthKmh = pass.runningAvgKmh(at);
    const doubtS = pass.entry.doubtS + (fix.jitterS === undefined ? 0 : 1);
    const leastS = Math.max(1, secondsBetween(pass.entryAt, at) - doubtS);
    const withinKmh =
      SLACK_KMH.running + truthKmh * (doubtS / leastS + (errorM + asideM) / drivenM);
    const errorKmh = Math.abs(view.figures.avgKmh - truthKmh);
    if (errorKmh <= withinKmh) return { errorKmh, fault: null };
    const detail = `${against(view.figures.avgKmh, truthKmh, withinKmh)} at ${alongM.toFixed(0)} m`;
    return { errorKmh, fault: ['wrong running average', detail] satisfies Fault };
  });
}
