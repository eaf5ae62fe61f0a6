import type { CleanFix } from './fix';
import {
  advanceOdometer,
  scatterDoubtM,
  forecastM2,
  NEW_ODOMETER,
  restartOdometer,
  type Odometer,
} from './odometer';
import {
  angleBetween,
  bearingOf,
  lengthOf,
  seenFacing,
  translate,
  vectorAt,
  vectorBetween,
  type Point,
} from '../geometry/plane';
import { clamp } from '../math';
import { CRAWL_MPS, GRIP_MPS2, JITTER_S, MAX_SPEED_MPS } from '../physics';
import { secondsBetween, type Timestamp } from '../units';

/** A series of fixes that one car could have made. */
export interface Run {
  first: CleanFix;
  last: CleanFix;
  /** The time between its last two fixes. */
  stepS: number;
  /** From positions alone. Null until the car has moved. */
  courseDeg: number | null;
  /** Where the course was last taken. */
  pivot: Point;
  odometer: Odometer;
}

/** What the engine takes to be true of the car at one moment. */
export interface Reading extends Point {
  at: Timestamp;
  accuracyM: number;
  /** How far along the road an unsteady receiver can have put the position out. */
  doubtM: number;
  speedMps: number;
  isSpeedMeasured: boolean;
  headingDeg: number | null;
}

/** A reported heading is fresher than the course, but a bend turns it by no more than this. */
const MAX_TURN_DEG = 45;
/** Short of an emergency stop. */
const HARD_BRAKING_MPS2 = GRIP_MPS2 / 2;

export const startRun = (fix: CleanFix, earlier: Run | null): Run => ({
  first: fix,
  last: fix,
  stepS: earlier?.stepS ?? 0,
  courseDeg: null,
  pivot: { lat: fix.lat, lon: fix.lon },
  odometer: earlier
    ? restartOdometer(earlier.odometer, secondsBetween(earlier.last.at, fix.at), fix.speedMps)
    : restartOdometer(NEW_ODOMETER, Infinity, fix.speedMps),
});

export const ageOf = ({ first, last }: Run): number => secondsBetween(first.at, last.at);

/** A speed that comes from positions is a step old, and the car may have braked since. */
export const leastSpeedOf = ({ odometer, stepS }: Run): number =>
  odometer.measuredMps ?? Math.max(0, odometer.speedMps - HARD_BRAKING_MPS2 * stepS);

/** Whether the car could be at the fix, given `manoeuvreS` in which to brake or swerve. */
export function canReach(run: Run, fix: CleanFix, manoeuvreS = Infinity): boolean {
  const { last, courseDeg, odometer } = run;
  const { speedMps } = odometer;
  const stepS = secondsBetween(last.at, fix.at);
  const step = vectorBetween(last, fix);
  const stepM = lengthOf(step);
  const noiseM = last.accuracyM + fix.accuracyM;
  if (stepS <= 0 || stepM > MAX_SPEED_MPS * (stepS + JITTER_S) + noiseM) return false;

  // However long it has been, a car at speed has gone at least its braking distance.
  const leastMps = leastSpeedOf(run);
  const brakingS = clamp(stepS - 2 * JITTER_S, 0, leastMps / HARD_BRAKING_MPS2);
  if (stepM < brakingS * (leastMps - (HARD_BRAKING_MPS2 * brakingS) / 2) - noiseM) return false;

  const { aheadM, rightM } = seenFacing(step, courseDeg ?? bearingOf(step));
  const manoeuvreM = GRIP_MPS2 * clamp(stepS, 1, manoeuvreS) ** 2;
  const scatterM = 4 * Math.sqrt(forecastM2(odometer, stepS) + odometer.scatterM2);
  return (
    Math.abs(rightM) <= manoeuvreM + noiseM &&
    Math.abs(odometer.errorM + aheadM - speedMps * stepS) <=
      manoeuvreM + Math.max(noiseM, scatterM, JITTER_S * speedMps)
  );
}

export function extendRun(run: Run, fix: CleanFix): Run {
  const stepS = secondsBetween(run.last.at, fix.at);
  const step = vectorBetween(run.last, fix);
  const sincePivot = vectorBetween(run.pivot, fix);
  const hasMoved = lengthOf(sincePivot) > run.last.accuracyM + fix.accuracyM;
  const courseDeg = hasMoved ? bearingOf(sincePivot) : run.courseDeg;

  let stepM = lengthOf(step);
  // Noise across the course, or in any direction at a crawl, must not add up to a distance.
  if (courseDeg !== null || stepM < 2 * CRAWL_MPS * stepS)
    stepM = seenFacing(step, courseDeg ?? 0).aheadM;
  return {
    first: run.first,
    last: fix,
    stepS,
    courseDeg,
    pivot: hasMoved ? { lat: fix.lat, lon: fix.lon } : run.pivot,
    odometer: advanceOdometer(run.odometer, stepS, stepM, fix.speedMps),
  };
}

/** The car at the end of a run, timed as if the clock had not been set by `clockMs`. */
export function readingOf({ last, courseDeg, odometer }: Run, clockMs: number): Reading {
  const { errorM, measuredMps } = odometer;
  const speedMps = measuredMps ?? odometer.speedMps;
  const { lat, lon } = courseDeg === null ? last : translate(last, vectorAt(courseDeg, -errorM));
  const isHeadingTrue =
    last.headingDeg !== null &&
    speedMps >= CRAWL_MPS &&
    angleBetween(last.headingDeg, courseDeg ?? last.headingDeg) <= MAX_TURN_DEG;
  return {
    lat,
    lon,
    at: last.at - clockMs,
    accuracyM: last.accuracyM,
    doubtM: scatterDoubtM(odometer),
    speedMps,
    isSpeedMeasured: measuredMps !== null,
    headingDeg: isHeadingTrue ? last.headingDeg : courseDeg,
  };
}
