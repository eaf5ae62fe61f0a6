import { clamp, lerp } from '../math';
import { CRAWL_MPS, GRIP_MPS2, JITTER_S, MAX_SPEED_MPS } from '../physics';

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

/** In ordinary driving the speed changes by about this much in a second. */
const SURGE_MPS2 = 0.7;
const SPEED_CHANGE_M2PS3 = SURGE_MPS2 ** 2;
/** A speed measured by Doppler shift is good to 0.25 m/s. */
const DOPPLER_M2PS2 = 0.25 ** 2;
/** A speed that lags, or comes from the wheels, adds up to a distance that is off by this share. */
const ODOMETRY_ERROR = 0.02;
/** The part of a position's error that drifts too slowly to show from one fix to the next. */
const DRIFT_M2 = 2 ** 2;
/** Until it shows otherwise, a receiver has the full jitter at 90 km/h. */
const UNKNOWN_SCATTER_M2 = 10 ** 2;
/** Measured: errors drift over about this long. */
const DRIFT_S = 18;
/** A step shows the receiver's scatter only if the car's own motion is known this well. */
const PREDICTABLE_M2 = 10 ** 2;

export const NEW_ODOMETER: Odometer = {
  errorM: 0,
  speedMps: 0,
  measuredMps: null,
  dd: 0,
  dv: 0,
  vv: 0,
  scatterM2: UNKNOWN_SCATTER_M2,
  steps: 0,
};

/** Begins anew after a break of `breakS`. What was learnt about the receiver carries over. */
export function restartOdometer(
  earlier: Odometer,
  breakS: number,
  reportedMps: number | null,
): Odometer {
  const speedMps = reportedMps ?? earlier.speedMps;
  const unseenMps = reportedMps && earlier.measuredMps ? 0 : SURGE_MPS2 * Math.abs(breakS);
  const doubtMps = Math.abs(speedMps - earlier.speedMps) + unseenMps;
  return {
    ...earlier,
    errorM: 0,
    speedMps,
    measuredMps: null,
    dd: earlier.scatterM2 + DRIFT_M2,
    dv: 0,
    vv: clamp(doubtMps, CRAWL_MPS, MAX_SPEED_MPS) ** 2,
  };
}

/** The variance of the distance after another `stepS`, before any fix tells of it. */
export const forecastM2 = ({ dd, dv, vv, speedMps }: Odometer, stepS: number): number =>
  dd +
  stepS * (2 * dv + stepS * (vv + (stepS * SPEED_CHANGE_M2PS3) / 3)) +
  stepS * (ODOMETRY_ERROR * speedMps) ** 2;

/** How far the receiver's scatter can have put the distance out: three standard deviations. */
export const scatterDoubtM = ({ dd, scatterM2 }: Odometer): number =>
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
    steps = Math.min(steps + 1, DRIFT_S);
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
  const isBorneOut =
    reportedMps !== null &&
    Math.abs(reportedMps - speedMps) <= 3 * Math.sqrt(vv) + GRIP_MPS2 * stepS &&
    // Android also reports 0 for "unknown".
    (reportedMps > 0 || Boolean(before.measuredMps) || stepM < 2 * CRAWL_MPS * stepS);
  const measuredMps = isBorneOut ? reportedMps : null;
  if (measuredMps !== null) {
    const totalM2ps2 = vv + DOPPLER_M2PS2;
    errorM -= ((measuredMps - speedMps) * dv) / totalM2ps2;
    speedMps = lerp(speedMps, measuredMps, vv / totalM2ps2);
    dd -= dv ** 2 / totalM2ps2;
    dv *= DOPPLER_M2PS2 / totalM2ps2;
    vv *= DOPPLER_M2PS2 / totalM2ps2;
  }

  // What drift and the jitter of two fixes cannot explain is the filter's lag, made up at once.
  const mostM = Math.sqrt(DRIFT_M2) + Math.SQRT2 * JITTER_S * Math.abs(speedMps);
  const lagM = errorM - clamp(errorM, -mostM, mostM);
  if (measuredMps === null) speedMps += lagM / (stepS + 2 * JITTER_S);
  speedMps = clamp(speedMps, 0, MAX_SPEED_MPS);
  return { errorM: errorM - lagM, speedMps, measuredMps, dd, dv, vv, scatterM2, steps };
}
