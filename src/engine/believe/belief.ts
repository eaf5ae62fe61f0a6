/**
 * Can the fix be true? One that promptly continues the believed run is believed at once. Any other
 * begins a rival run, and counts as no fix until the fixes after it have borne it out. So a jump, a
 * stale or frozen position and a jammer all leave the same thing behind: a gap.
 */

import type { CleanFix } from './fix';
import {
  ageOf,
  canReach,
  extendRun,
  leastSpeedOf,
  readingOf,
  startRun,
  type Reading,
  type Run,
} from './run';
import { distanceBetween, seenFacing, vectorBetween } from '../geometry/plane';
import { clamp } from '../math';
import { CRAWL_MPS, GRIP_MPS2, JITTER_S, MAX_SPEED_MPS } from '../physics';
import { SECOND_MS, secondsBetween, type Timestamp } from '../units';
import { isInCoverage } from '../zones/coverage';

export interface Belief {
  run: Run | null;
  /** The car at the end of `run`. */
  reading: Reading | null;
  rival: Run | null;
  /** By how much the fixes' clock has been set. Readings keep to the clock that came first. */
  clockMs: number;
}

/** The car's way from one reading to the next. A first reading is both ends of its move. */
export interface Move {
  from: Reading;
  to: Reading;
}

interface Believed {
  belief: Belief;
  moves: Move[];
}

export const NO_BELIEF: Belief = { run: null, reading: null, rival: null, clockMs: 0 };

/** One fix may go missing. After two, almost any place is within reach, and reaching it proves little. */
const PROMPT_STEPS = 2.5;
/** A receiver opens with its last known position, however old. */
const CACHED_AFTER_S = 10;

/** How long a rival must last to be believed. */
export const PATIENCE_S = {
  /** Two more fixes. */
  gap: 1.9,
  /** Reflections displace a receiver for a few seconds on end. */
  jump: 10,
  /** In a tunnel a phone falls back on a mast's position, which stands still. */
  stop: 60,
  /** Drivers report being jammed for up to two minutes, and the longest tunnel takes less. */
  most: 180,
};
/** Free-flowing traffic seldom slows below this share of its speed. */
const STALE_SHARE = 0.8;
/** The first fix on a new clock lies this near, in driving time. A smaller slip is lag or jitter. */
const CLOCK_SLIP_S = 4;

export function believe(
  belief: Belief,
  fix: CleanFix,
  now: Timestamp,
  askedIntervalS: number,
): Believed {
  const { run, reading, rival, clockMs } = belief;
  if (isFrozen(run, fix) || isOldNews(rival ?? run, fix)) return { belief, moves: [] };

  if (run && follows(run, fix, askedIntervalS)) {
    return adopt(extendRun(run, fix), reading, clockMs);
  }
  if (!run && secondsBetween(fix.at, now) <= CACHED_AFTER_S) {
    return adopt(startRun(fix, null), null, clockMs);
  }

  const joins = rival && (follows(rival, fix, askedIntervalS) || followsLate(rival, fix, run));
  const challenger = joins ? extendRun(rival, fix) : startRun(fix, run);
  return ageOf(challenger) >= patienceFor(challenger, run)
    ? giveWay(belief, challenger)
    : { belief: { run, reading, rival: challenger, clockMs }, moves: [] };
}

const isSamePlace = (a: CleanFix, b: CleanFix): boolean => a.lat === b.lat && a.lon === b.lon;

/** Too fast to stop within a second. */
const isAtSpeed = (run: Run): boolean => leastSpeedOf(run) > GRIP_MPS2;

const isFrozen = (run: Run | null, fix: CleanFix): boolean =>
  run !== null &&
  isSamePlace(run.last, fix) &&
  isAtSpeed(run) &&
  secondsBetween(run.last.at, fix.at) < PATIENCE_S.most;

/** A logger's extra row, or a fix that jitter has put out of order. */
function isOldNews(run: Run | null, fix: CleanFix): boolean {
  if (!run) return false;
  const stepS = secondsBetween(run.last.at, fix.at);
  return stepS >= -2 * JITTER_S && (isSamePlace(run.last, fix) ? stepS < 1 : stepS <= 0);
}

function follows(run: Run, fix: CleanFix, askedIntervalS: number): boolean {
  // In a sparse log, a speed that vanishes is the only sign of a position that froze on the way.
  const hasLostSpeed = isAtSpeed(run) && run.odometer.measuredMps !== null && !fix.speedMps;
  const usualS = hasLostSpeed ? 0 : run.stepS;
  return (
    secondsBetween(run.last.at, fix.at) <= PROMPT_STEPS * Math.max(usualS, askedIntervalS) &&
    canReach(run, fix, Math.max(usualS - JITTER_S, askedIntervalS))
  );
}

/** A rival that nothing speaks against may only be a receiver that has slowed down. */
const followsLate = (rival: Run, fix: CleanFix, run: Run | null): boolean =>
  ageOf(rival) < PATIENCE_S.gap &&
  canReach(rival, fix) &&
  (!run || ageOf(run) === 0 || canReach(run, rival.first));

/** The stranger a rival is, the longer it must last. */
function patienceFor({ first, last, courseDeg, odometer }: Run, run: Run | null): number {
  if (!run || !isInCoverage(run.last)) return PATIENCE_S.gap;
  const isStop = courseDeg === null && !last.speedMps && isAtSpeed(run);
  if (canReach(run, first)) {
    // A position from the middle of a tunnel lies well short of where the car's speed took it.
    const expectedM = leastSpeedOf(run) * secondsBetween(run.last.at, first.at);
    const mayBeStale = distanceBetween(run.last, first) < STALE_SHARE * expectedM;
    const isSpeedUnsure = odometer.vv > CRAWL_MPS ** 2;
    return isStop ? PATIENCE_S.stop : PATIENCE_S[mayBeStale || isSpeedUnsure ? 'jump' : 'gap'];
  }
  if (!isInCoverage(first)) return PATIENCE_S.most;

  const { aheadM, rightM } = seenFacing(vectorBetween(run.last, first), run.courseDeg ?? 0);
  const isSentAgain = first.at < run.last.at && aheadM < -first.accuracyM;
  const strangeS =
    isStop || isSentAgain
      ? PATIENCE_S.most
      : clamp(Math.hypot(aheadM, rightM) / MAX_SPEED_MPS, PATIENCE_S.jump, PATIENCE_S.most);
  // A bad start must not lock out the good fixes after it.
  return clamp(ageOf(run), PATIENCE_S.gap, strangeS);
}

function adopt(run: Run, from: Reading | null, clockMs: number): Believed {
  const to = readingOf(run, clockMs);
  return { belief: { run, reading: to, rival: null, clockMs }, moves: [{ from: from ?? to, to }] };
}

/** Believes the rival, and works out how the car got from the old run to its first fix. */
function giveWay(belief: Belief, rival: Run): Believed {
  const { run, reading } = belief;
  const { first } = rival;
  if (!run || !reading) return takeOver(rival, belief.clockMs, null);
  if (canReach(run, first)) return takeOver(rival, belief.clockMs, reading, run.first);

  const speedMps = Math.max(rival.odometer.speedMps, CRAWL_MPS);
  const drivingS = distanceBetween(run.last, first) / speedMps;
  const stepS = secondsBetween(run.last.at, first.at);
  const isClockSet = stepS < 0 || (drivingS < CLOCK_SLIP_S && stepS > drivingS + CLOCK_SLIP_S);
  const clockMs = belief.clockMs + (isClockSet ? Math.round((stepS - drivingS) * SECOND_MS) : 0);
  if (ageOf(run) < PATIENCE_S.jump) return takeOver(rival, clockMs, null);

  // The old position was not of its stated time, so the jump is a gap long enough to drive it.
  const at = first.at - clockMs - Math.round(drivingS * SECOND_MS);
  return takeOver(rival, clockMs, { ...reading, at, speedMps });
}

function takeOver(
  rival: Run,
  clockMs: number,
  from: Reading | null,
  first = rival.first,
): Believed {
  const to = readingOf(rival, clockMs);
  const { lat, lon, at } = rival.first;
  // A run's first fix has not been smoothed, which about doubles its doubt.
  const via = { ...to, lat, lon, at: at - clockMs, doubtM: 2 * to.doubtM };
  return {
    belief: { run: { ...rival, first }, reading: to, rival: null, clockMs },
    moves: [
      { from: from ?? via, to: via },
      { from: via, to },
    ],
  };
}
