/**
 * What a drive's fixes can tell, found by holding each against the truth. Every tolerance in the
 * scoring comes from here, so none depends on the kind of drive or on how the engine works.
 */

import {
  distanceBetween,
  lerp,
  SECOND_MS,
  secondsBetween,
  toKmh,
  toMps,
  vectorAt,
  vectorBetween,
  type Timestamp,
} from '@/engine';

import type { Journey, TruePass } from './journey';
import { DRIFT_M, type Reading } from './receiver';

export interface Witness {
  fix: Reading;
  /** The truth. */
  at: Timestamp;
  alongM: number;
  asideM: number;
  speedKmh: number;
  /** How far along the road it is wrong, by its position and its timestamp together. */
  errorM: number;
  /** A good fix must be used, and a false one must not. A doubtful one may be. */
  worth: 'good' | 'doubtful' | 'false';
}

export interface Sighting {
  /** Whether the camera must be timed, may be, or must not be. */
  timing: 'required' | 'allowed' | 'impossible';
  /** By how much a sound reckoning of its time can be wrong. */
  doubtS: number;
  /** The last good fix before it. */
  lastSeenAt: Timestamp;
}

export interface PassEvidence extends TruePass {
  entry: Sighting;
  exit: Sighting;
  /** The fixes between the cameras that are not false. */
  inside: Witness[];
}

const POOR_ACCURACY_M = 50;
/** Well beyond the simulated noise. */
const DISPLACED_M = 20;
/** Real phones are now and then this far off along the road, so a smaller lie passes for noise. */
export const NOISE_M = 60;
/** A car has left the line from 150 m, so this near it is surely still on it. */
export const ON_LINE_M = 120;
/** The far lane of a motorway lies this far from its line. */
export const ON_ROAD_M = 21;
const FASTEST_MPS = toMps(250);
const HARDEST_MPS2 = 3;
/** A camera is timed across a gap of up to a minute. Near that bound, either answer is right. */
const LONGEST_GAP_S = { surely: 57, perhaps: 62 };

/** Whether a car could have driven through these fixes in turn, starting at the first one's speed. */
function couldBeDriven(run: readonly Witness[]): boolean {
  let [speedMps, sinceS] = [toMps(run[0]?.speedKmh ?? 0), 0];
  return run.every((to, index) => {
    const from = run[index - 1];
    if (!from) return true;
    const forS = secondsBetween(from.at, to.at);
    const nextMps = distanceBetween(from.fix, to.fix) / forS;
    const mostChangeMps = (HARDEST_MPS2 * (sinceS + forS)) / 2 + NOISE_M / forS;
    const isPossible = nextMps <= FASTEST_MPS && Math.abs(nextMps - speedMps) <= mostChangeMps;
    [speedMps, sinceS] = [nextMps, forS];
    return isPossible;
  });
}

export function weigh(fixes: readonly Reading[], journey: Journey): Witness[] {
  const witnesses: Witness[] = [];
  let lastHonest = -1;
  for (const fix of fixes) {
    const at = fix.takenAt;
    if (at <= (witnesses.at(-1)?.at ?? -Infinity)) continue;

    const [truth, alongM] = [journey.fixAt(at), journey.alongAt(at)];
    const speedMps = truth.speedMps ?? 0;
    const [off, ahead] = [vectorBetween(truth, fix), vectorAt(journey.road.bearingAt(alongM), 1)];
    const aheadM = off.east * ahead.east + off.north * ahead.north - speedMps * (fix.jitterS ?? 0);
    const [offM, accuracyM] = [distanceBetween(truth, fix), fix.accuracyM ?? 0];
    const isGood = offM <= DISPLACED_M && accuracyM <= POOR_ACCURACY_M;
    const isHonest = offM <= Math.max(NOISE_M, Math.min(accuracyM, 2 * POOR_ACCURACY_M));
    const worth = isGood ? 'good' : isHonest ? 'doubtful' : 'false';
    const asideM = distanceBetween(truth, journey.road.pointAt(alongM));
    witnesses.push({
      fix,
      at,
      alongM,
      asideM,
      speedKmh: toKmh(speedMps),
      errorM: Math.abs(aheadM),
      worth,
    });
    if (!isHonest) continue;

    const lies = witnesses.slice(lastHonest + 1, -1);
    if (lies.length > 0 && couldBeDriven(witnesses.slice(Math.max(0, lastHonest)))) {
      for (const lie of lies) lie.worth = 'doubtful';
    }
    lastHonest = witnesses.length - 1;
  }
  return witnesses;
}

export function sight(cameraM: number, witnesses: readonly Witness[], journey: Journey): Sighting {
  const cameraAt = journey.timeAt(cameraM);
  const missS = (at: Timestamp): number => Math.abs(secondsBetween(cameraAt, at));

  /** The gap across the camera among some of the fixes, and the error of timing it by them. */
  function timeBy(some: readonly Witness[]): { gapS: number; doubtS: number } {
    const next = some.findIndex(({ at }) => at > cameraAt);
    const [before, after] = [some[next - 1], some[next]];
    if (!before || !after) return { gapS: Infinity, doubtS: 0 };

    const gapS = secondsBetween(before.at, after.at);
    const spanM = after.alongM - before.alongM;
    const near = some.filter(
      ({ alongM, errorM }, index) =>
        Math.abs(index + 0.5 - next) < 2 || Math.abs(alongM - cameraM) <= errorM,
    );
    // Fixes that are exact by luck cannot be known to be.
    const errorM = Math.max(DRIFT_M, ...near.map((each) => each.errorM));
    // In a queue, a few metres are many seconds.
    const noiseS = [-errorM, errorM].map((byM) => missS(journey.timeAt(cameraM + byM)) || 0);
    const unevenS = missS(lerp(before.at, after.at, (cameraM - before.alongM) / spanM));
    const doubtS = unevenS + Math.max(...noiseS, gapS * Math.min(1, errorM / spanM));
    return { gapS, doubtS: gapS > LONGEST_GAP_S.perhaps ? 0 : doubtS };
  }

  const good = witnesses.filter(({ worth }) => worth === 'good');
  const [byGood, byAny] = [
    timeBy(good),
    timeBy(witnesses.filter(({ worth }) => worth !== 'false')),
  ];
  const isAllowed = byAny.gapS <= LONGEST_GAP_S.perhaps;
  return {
    timing: byGood.gapS <= LONGEST_GAP_S.surely ? 'required' : isAllowed ? 'allowed' : 'impossible',
    doubtS: Math.max(byGood.doubtS, byAny.doubtS),
    lastSeenAt: good.findLast(({ at }) => at < cameraAt)?.at ?? journey.startAt - SECOND_MS,
  };
}

export const evidenceOf = (
  pass: TruePass,
  witnesses: readonly Witness[],
  journey: Journey,
): PassEvidence => ({
  ...pass,
  entry: sight(pass.entryM, witnesses, journey),
  exit: sight(pass.exitM, witnesses, journey),
  inside: witnesses.filter(
    ({ at, worth }) => worth !== 'false' && at > pass.entryAt && at < pass.exitAt,
  ),
});
