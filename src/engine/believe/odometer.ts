import { clamp, lerp } from '../math';
import { CRAWL_MPS, GRIP_MPS2, JITTER_S, MAX_SPEED_MPS, SIDEWAYS_ERROR_M } from '../physics';

/**
 * A Kalman filter of the distance driven and the speed. It takes the jitter out of the timestamps,
 * supplies a speed where the receiver has none, and learns how far this receiver can be trusted.
 */
export interface Odometer {
  /** How far ahead of the car the last fix lay. */
  errorM: number;
  speedMps: number;
  /** The receiver's own speed at the last fix, if the positions bear it out. */
  measuredMps: number | null;
  /** The covariance of distance (d) and speed (v). */
  dd: number;
  dv: number;
  vv: number;
  /** The variance of this receiver's positions along the road, and how many steps have shown it. */
  scatterM2: number;
  steps: number;
}

/** In ordinary driving the speed changes by about 0.7 m/s in a second. */
const SPEED_CHANGE_M2PS3 = 0.5;
/** A speed measured by Doppler shift is good to 0.25 m/s. */
const DOPPLER_M2PS2 = 0.25 ** 2;
/** A speed that lags, or comes from the wheels, adds up to a distance that is off by this share. */
const ODOMETRY_ERROR = 0.02;
/** The part of a position's error that drifts too slowly to show from one fix to the next. */
const DRIFT_M2 = 2 ** 2;
/** Until it shows otherwise, a receiver has the full jitter at motorway speed. */
const UNKNOWN_SCATTER_M2 = 15 ** 2;
/** Errors drift over about 18 s. */
const SCATTER_STEPS = 18;
/** A step shows the receiver's scatter only if the car's own motion is known this well. */
const PREDICTABLE_M2 = 10 ** 2;
const UNKNOWN_SPEED_M2PS2 = (MAX_SPEED_MPS / 2) ** 2;

/** What was learnt about the receiver carries over from an `earlier` odometer. */
export function startOdometer(reportedMps: number | null, earlier?: Odometer): Odometer {
  const { scatterM2 = UNKNOWN_SCATTER_M2, steps = 0 } = earlier ?? {};
  return {
    errorM: 0,
    speedMps: Math.min(reportedMps ?? earlier?.speedMps ?? 0, MAX_SPEED_MPS),
    measuredMps: null,
    dd: scatterM2 + DRIFT_M2,
    dv: 0,
    vv: UNKNOWN_SPEED_M2PS2,
    scatterM2,
    steps,
  };
}

/** The variance of the distance after another `stepS`, before any fix tells of it. */
export const forecastM2 = ({ dd, dv, vv, speedMps }: Odometer, stepS: number): number =>
  dd +
  stepS * (2 * dv + stepS * (vv + (stepS * SPEED_CHANGE_M2PS3) / 3)) +
  stepS * (ODOMETRY_ERROR * speedMps) ** 2;

/** How far the receiver's scatter can have put the distance out: three standard deviations. */
export const doubtOf = ({ dd, scatterM2 }: Odometer): number =>
  3 * Math.sqrt((dd * scatterM2) / (scatterM2 + DRIFT_M2));

export function advanceOdometer(
  before: Odometer,
  stepS: number,
  stepM: number,
  reportedMps: number | null,
): Odometer {
  let { speedMps, scatterM2, steps } = before;
  let dd = forecastM2(before, stepS);
  let dv = before.dv + stepS * (before.vv + (stepS * SPEED_CHANGE_M2PS3) / 2);
  let vv = before.vv + stepS * SPEED_CHANGE_M2PS3;

  const excessM = stepM - speedMps * stepS;
  if (vv * stepS ** 2 < PREDICTABLE_M2) {
    steps = Math.min(steps + 1, SCATTER_STEPS);
    // A step has the errors of two fixes in it.
    scatterM2 = lerp(scatterM2, excessM ** 2 / 2, 1 / steps);
  }

  // What the position says.
  let errorM = before.errorM + excessM;
  const totalM2 = dd + scatterM2 + DRIFT_M2;
  const kept = 1 - dd / totalM2;
  speedMps += (errorM * dv) / totalM2;
  vv -= dv ** 2 / totalM2;
  errorM *= kept;
  dv *= kept;
  dd *= kept;

  // What the measured speed says.
  const measuredMps = borneOut(reportedMps, speedMps, 3 * Math.sqrt(vv) + GRIP_MPS2 * stepS);
  if (measuredMps) {
    const totalM2ps2 = vv + DOPPLER_M2PS2;
    errorM -= ((measuredMps - speedMps) * dv) / totalM2ps2;
    speedMps = lerp(speedMps, measuredMps, vv / totalM2ps2);
    dd -= dv ** 2 / totalM2ps2;
    dv *= DOPPLER_M2PS2 / totalM2ps2;
    vv *= DOPPLER_M2PS2 / totalM2ps2;
  }

  speedMps = clamp(speedMps, 0, MAX_SPEED_MPS);
  const mostM = SIDEWAYS_ERROR_M + JITTER_S * speedMps;
  errorM = clamp(errorM, -mostM, mostM);
  return { errorM, speedMps, measuredMps, dd, dv, vv, scatterM2, steps };
}

function borneOut(reportedMps: number | null, speedMps: number, withinMps: number): number | null {
  if (reportedMps === null || reportedMps > MAX_SPEED_MPS) return null;
  // Android also reports 0 for "unknown".
  const slackMps = reportedMps === 0 ? CRAWL_MPS : withinMps;
  return Math.abs(reportedMps - speedMps) <= slackMps ? reportedMps : null;
}
