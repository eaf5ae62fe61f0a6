import {
  angleBetween,
  bearingOf,
  lengthOf,
  vectorAt,
  vectorBetween,
  type Point,
  type Vector,
} from '../geometry/plane';
import type { Fix } from '../types';
import { secondsBetween, toMps, type Timestamp } from '../units';

export interface TimedPoint extends Point {
  at: Timestamp;
}

/** A believed fix, with what the receiver left out or got wrong derived from positions. */
export interface Reading extends TimedPoint {
  accuracyM: number;
  speedMps: number | null;
  headingDeg: number | null;
  /** How far ahead of the car this position probably lies, judging by the measured speeds. */
  leadM: number;
}

/** A run of fixes that one car could have made. */
export interface Trail {
  last: Reading;
  /** Where the car was in the few seconds before, oldest first. */
  wake: TimedPoint[];
  count: number;
  /** From positions alone, over the last `spanS` seconds. */
  velocity: Vector;
  spanS: number;
  /** How many readings in a row came promptly, straight on and with a measured speed. */
  measuredCount: number;
}

export const MAX_SPEED_MPS = toMps(300);
/** Tyres give no more than this, in braking or in a bend. */
export const MAX_ACCELERATION_MPS2 = 8;
/** Below this, a parked phone's drift is as large as the movement. */
export const CRAWL_MPS = 3;

/** A car that has braked its hardest for this long has all but stopped. */
const FULL_BRAKING_S = 4;
/** Phones stamp a fix up to this much early or late. */
const JITTER_S = 0.7;
/** Stated accuracy is a 68% radius, so an honest fix can lie this much beyond it. */
const SCATTER_M = 10;
const ASSUMED_ACCURACY_M = 10;
/** Velocity is taken between two fixes this far apart, so a bad fix spoils no two readings in a row. */
const WAKE_S = 7.5;
/** A logger at ten fixes a second leaves no longer a wake than a phone. */
const WAKE_STEP_S = 0.75;
/** Over a longer step, the speeds at its ends no longer tell the distance. */
const PROMPT_S = 4.5;
/** Long enough to average position noise out, too short for a speed error to add up. */
const ODOMETER_MEMORY_FIXES = 12;
/** A bend, and the error of a heading, turn a step by less. */
const MAX_SWERVE_DEG = 12;

export function startTrail({ lat, lon, at, accuracyM, speedMps, headingDeg }: Fix): Trail {
  const speed = speedMps !== null && speedMps <= MAX_SPEED_MPS ? speedMps : null;
  return {
    last: {
      lat,
      lon,
      at,
      accuracyM: accuracyM ?? ASSUMED_ACCURACY_M,
      speedMps: speed,
      headingDeg,
      leadM: 0,
    },
    wake: [],
    count: 1,
    velocity: { east: 0, north: 0 },
    spanS: 0,
    measuredCount: 0,
  };
}

/** Whether a car at the end of the trail could be at the fix by the fix's time. */
export function canReach({ last, count, velocity, spanS }: Trail, fix: Fix): boolean {
  const stepS = secondsBetween(last.at, fix.at);
  const step = vectorBetween(last, fix);
  const noiseM = SCATTER_M + last.accuracyM + (fix.accuracyM ?? ASSUMED_ACCURACY_M);
  if (stepS <= 0 || lengthOf(step) > MAX_SPEED_MPS * (stepS + JITTER_S) + noiseM) return false;
  if (count < 3) return true;

  const surpriseM = lengthOf({
    east: step.east - velocity.east * stepS,
    north: step.north - velocity.north * stepS,
  });
  // The mean velocity across a gap says little about the velocity after it.
  const earlierS = spanS > WAKE_S ? spanS : Math.min(spanS, FULL_BRAKING_S);
  const manoeuvreM = (MAX_ACCELERATION_MPS2 * stepS * (earlierS + stepS)) / 2;
  return surpriseM <= noiseM + lengthOf(velocity) * JITTER_S + manoeuvreM;
}

export function extendTrail(trail: Trail, fix: Fix): Trail {
  const { last } = trail;
  const stepS = secondsBetween(last.at, fix.at);
  const step = vectorBetween(last, fix);
  const stepM = lengthOf(step);

  const wake = extendWake(trail, fix.at);
  const [oldest = last] = wake;
  const spanS = secondsBetween(oldest.at, fix.at);
  const span = vectorBetween(oldest, fix);
  const velocity = { east: span.east / spanS, north: span.north / spanS };
  const derivedMps = Math.min(lengthOf(velocity), MAX_SPEED_MPS);
  const measuredMps = believedSpeed(trail, fix.speedMps, stepS, stepM, derivedMps);
  const speedMps = measuredMps ?? derivedMps;

  // Speed is measured by Doppler shift and is far steadier than position, so the distance that it
  // adds up to shows how much of a step is noise. Round a corner, the step is not the car's way.
  const courseDeg = fix.headingDeg ?? bearingOf(step);
  const isStraightOn =
    stepS <= PROMPT_S && angleBetween(last.headingDeg ?? courseDeg, courseDeg) <= MAX_SWERVE_DEG;
  const measuredCount = measuredMps === null ? 0 : isStraightOn ? trail.measuredCount + 1 : 1;
  const excessM = forwardM(step, courseDeg) - (((last.speedMps ?? 0) + speedMps) / 2) * stepS;
  const trust = 1 - 1 / Math.min(measuredCount, ODOMETER_MEMORY_FIXES);
  const isMoving = speedMps >= CRAWL_MPS;

  return {
    last: {
      lat: fix.lat,
      lon: fix.lon,
      at: fix.at,
      accuracyM: fix.accuracyM ?? ASSUMED_ACCURACY_M,
      speedMps,
      headingDeg: isMoving
        ? (fix.headingDeg ?? bearingOf(stepM > 2 * SCATTER_M ? step : velocity))
        : last.headingDeg,
      leadM: measuredCount > 1 && isMoving ? (last.leadM + excessM) * trust : 0,
    },
    wake,
    count: trail.count + 1,
    velocity,
    spanS,
    measuredCount,
  };
}

/** The same trail on a clock that has been set by `stepMs`. */
export const shiftTrail = (trail: Trail, stepMs: number): Trail => ({
  ...trail,
  last: { ...trail.last, at: trail.last.at + stepMs },
  wake: trail.wake.map((point) => ({ ...point, at: point.at + stepMs })),
});

function extendWake({ wake, last: { lat, lon, at } }: Trail, now: Timestamp): TimedPoint[] {
  const recent = wake.filter((point) => secondsBetween(point.at, now) <= WAKE_S);
  const newest = recent.at(-1);
  if (!newest || secondsBetween(newest.at, at) >= WAKE_STEP_S) recent.push({ lat, lon, at });
  return recent;
}

/** A step's length, or if it swerves, which is a fix's error, only its part along the heading. */
function forwardM(step: Vector, headingDeg: number): number {
  const swerveDeg = angleBetween(bearingOf(step), headingDeg);
  return swerveDeg > MAX_SWERVE_DEG ? vectorAt(swerveDeg, lengthOf(step)).north : lengthOf(step);
}

/** The reported speed, unless it is a spike or the 0 that Android reports for "unknown". */
function believedSpeed(
  { last, measuredCount }: Trail,
  reportedMps: number | null,
  stepS: number,
  stepM: number,
  derivedMps: number,
): number | null {
  if (reportedMps === null || reportedMps > MAX_SPEED_MPS) return null;

  const changeMps = (MAX_ACCELERATION_MPS2 * stepS) / 2;
  const lastMps = measuredCount > 0 ? (last.speedMps ?? 0) : 0;
  const followsLast = lastMps > 0 && Math.abs(reportedMps - lastMps) <= changeMps;
  const fitsPositions =
    reportedMps === 0
      ? Math.min(stepM / stepS, derivedMps) < CRAWL_MPS
      : Math.min(Math.abs(reportedMps - derivedMps), Math.abs(reportedMps - stepM / stepS)) <=
        Math.max(changeMps, CRAWL_MPS);
  return followsLast || fitsPositions ? reportedMps : null;
}
