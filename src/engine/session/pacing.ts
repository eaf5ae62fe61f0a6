/** What depends on time passing: staleness, rest, auto-stop and the location rate. */

import type { Move } from '../fixes/track';
import { distanceBetween } from '../geometry/plane';
import type { GpsIntervalS } from '../types';
import { HOUR_MS, MINUTE_MS, SECOND_MS, secondsBetween, toMps, type Timestamp } from '../units';
import type { SessionContext } from './context';
import { APPROACH_M, NEARBY_M } from './surroundings';
import { isMeasured } from './visit';

export const SUMMARY_MS = 10 * SECOND_MS;

const WALKING_MPS = toMps(5);
/** A parked phone's position wanders, at times faster than walking, but not this far. */
const DRIFT_M = 50;
/** Longer than a red light. */
const PARKED_MS = 2 * MINUTE_MS;

/** At each rate, long enough for a fix or two to go missing. */
const FRESH_MS = { 1: 5 * SECOND_MS, 5: 15 * SECOND_MS, 30: 75 * SECOND_MS } as const;

const isMoving = ({ track, freshForMs }: SessionContext): boolean =>
  freshForMs > 0 && (track.trail?.last.speedMps ?? 0) >= WALKING_MPS;

export function passTime(context: SessionContext, now: Timestamp): SessionContext {
  const elapsedMs = Math.max(0, now - context.now);
  const { summary, stillForMs } = context;
  // A driving car is not parked for the hours by which a clock may jump.
  const isDriving = stillForMs < MINUTE_MS && isMoving(context);
  return {
    ...context,
    now,
    freshForMs: Math.max(0, context.freshForMs - elapsedMs),
    stillForMs: stillForMs + (isDriving ? Math.min(elapsedMs, context.freshForMs) : elapsedMs),
    summary:
      summary && summary.forMs > elapsedMs
        ? { ...summary, forMs: summary.forMs - elapsedMs }
        : null,
  };
}

/** Notes a good fix: the figures are current again, and the car may have left its resting place. */
export function refresh(context: SessionContext, { from, to }: Move): SessionContext {
  const { restingPlace } = context;
  const hasMoved =
    restingPlace !== null &&
    distanceBetween(restingPlace, to) > DRIFT_M + to.accuracyM &&
    ((to.speedMps ?? 0) >= WALKING_MPS ||
      distanceBetween(from, to) >= WALKING_MPS * secondsBetween(from.at, to.at));
  const next = {
    ...context,
    freshForMs: FRESH_MS[1],
    restingPlace: hasMoved || !restingPlace ? { lat: to.lat, lon: to.lon } : restingPlace,
    stillForMs: hasMoved ? 0 : context.stillForMs,
  };
  next.freshForMs = FRESH_MS[gpsIntervalOf(next)];
  return next;
}

export const isAutoStopDue = ({ options, stillForMs }: SessionContext): boolean =>
  options.autoStopHours !== null && stillForMs >= options.autoStopHours * HOUR_MS;

export const isNearEntry = ({ surroundings }: SessionContext): boolean =>
  (surroundings?.nearestM ?? Infinity) <= APPROACH_M;

export function gpsIntervalOf(context: SessionContext): GpsIntervalS {
  const { visit, surroundings, track, freshForMs, stillForMs } = context;
  const isRemote =
    !visit && surroundings !== null && (surroundings.nearestM ?? Infinity) > NEARBY_M;
  const restingS = isRemote ? 30 : 5;
  const isParked = stillForMs >= PARKED_MS && !isMoving(context);
  if (isParked && !isMeasured(visit)) return restingS;

  // A car whose place is in doubt could be about to pass a camera.
  const isLost = !track.trail || track.dissent > 0 || freshForMs === 0;
  return visit || isLost || isNearEntry(context) ? 1 : restingS;
}
