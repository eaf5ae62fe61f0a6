/** What depends on time passing: staleness, rest, auto-stop and the location rate. */

import type { SessionContext } from './context';
import type { Move } from '../believe/belief';
import { distanceBetween } from '../geometry/plane';
import { isMeasured } from '../place/place';
import { APPROACH_M, NEARBY_M } from '../place/surroundings';
import type { GpsIntervalS } from '../types';
import { HOUR_MS, MINUTE_MS, SECOND_MS, secondsBetween, toMps, type Timestamp } from '../units';

export const SUMMARY_MS = 10 * SECOND_MS;

const WALKING_MPS = toMps(5);
/** A parked phone's position wanders, at times faster than walking, but not this far. */
const DRIFT_M = 50;
/** Longer than a red light. */
const PARKED_MS = 2 * MINUTE_MS;

/** At each rate, long enough for a few fixes to go missing. */
export const FRESH_MS = { 1: 5 * SECOND_MS, 5: 15 * SECOND_MS, 30: 75 * SECOND_MS } as const;

export const freshForMs = ({ freshMs, blindForMs }: SessionContext): number =>
  Math.max(0, freshMs - blindForMs);

const isMoving = (context: SessionContext): boolean =>
  freshForMs(context) > 0 && (context.belief.reading?.speedMps ?? 0) >= WALKING_MPS;

export function passTime(context: SessionContext, now: Timestamp): SessionContext {
  const elapsedMs = Math.max(0, now - context.now);
  const { summary, stillForMs } = context;
  // A driving car is not parked for the hours by which a clock may jump.
  const isDriving = stillForMs < MINUTE_MS && isMoving(context);
  return {
    ...context,
    now,
    blindForMs: context.blindForMs + elapsedMs,
    stillForMs: stillForMs + (isDriving ? Math.min(elapsedMs, freshForMs(context)) : elapsedMs),
    summary:
      summary && summary.forMs > elapsedMs
        ? { ...summary, forMs: summary.forMs - elapsedMs }
        : null,
  };
}

export const hasLeftRest = ({ restingPlace }: SessionContext, { from, to }: Move): boolean =>
  restingPlace === null ||
  (distanceBetween(restingPlace, to) > DRIFT_M + to.accuracyM &&
    (to.speedMps >= WALKING_MPS ||
      distanceBetween(from, to) >= WALKING_MPS * secondsBetween(from.at, to.at)));

export const isAutoStopDue = ({ options, stillForMs }: SessionContext): boolean =>
  options.autoStopHours !== null && stillForMs >= options.autoStopHours * HOUR_MS;

export const isAtZone = ({ place, surroundings }: SessionContext): boolean =>
  place.visit !== null || (surroundings?.nearestM ?? Infinity) <= APPROACH_M;

export function gpsIntervalOf(context: SessionContext): GpsIntervalS {
  const { belief, place, surroundings, stillForMs } = context;
  const isRemote = !place.visit && !place.entry && (surroundings?.nearestM ?? 0) > NEARBY_M;
  const restingS = isRemote ? 30 : 5;
  const isParked = stillForMs >= PARKED_MS && !isMoving(context);
  if (isParked && !isMeasured(place)) return restingS;

  // A car whose place is in doubt could be about to pass a camera.
  const isLost = !belief.run || belief.rival !== null || freshForMs(context) === 0;
  return isLost || isAtZone(context) ? 1 : restingS;
}
