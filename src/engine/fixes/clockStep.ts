import {
  angleBetween,
  bearingOf,
  distanceBetween,
  lengthOf,
  vectorBetween,
} from '../geometry/plane';
import type { Fix } from '../types';
import { SECOND_MS } from '../units';
import { CRAWL_MPS, MAX_ACCELERATION_MPS2, type Reading } from './trail';

/** Smaller slips are jitter, or a position that lags. */
const MIN_STEP_MS = 4 * SECOND_MS;
const MAX_SWERVE_DEG = 30;

/**
 * By how much the clock was set between a reading and the next fix, or 0 if it was not.
 *
 * A car that is at speed at two points too close together to have stopped between them took the
 * time that its speed implies, whatever the timestamps say.
 */
export function clockStepMs(last: Reading, fix: Fix): number {
  const { speedMps, headingDeg } = last;
  if (speedMps === null || headingDeg === null) return 0;
  const nextMps = fix.speedMps ?? speedMps;
  if (Math.min(speedMps, nextMps) < 2 * CRAWL_MPS) return 0;

  const step = vectorBetween(last, fix);
  const stepM = lengthOf(step);
  const meanMps = (speedMps + nextMps) / 2;
  const slipMs = Math.round(fix.at - last.at - (stepM / meanMps) * SECOND_MS);
  if (Math.abs(slipMs) < MIN_STEP_MS) return 0;

  const stopAndGoM = speedMps + speedMps ** 2 / MAX_ACCELERATION_MPS2;
  const isStraightOn = stepM >= 1 && angleBetween(bearingOf(step), headingDeg) <= MAX_SWERVE_DEG;
  return isStraightOn && stepM <= stopAndGoM ? slipMs : 0;
}

/** The same at rest or across a gap, where only a device clock that ran backwards gives it away. */
export function clockSetBackMs(last: Reading, fix: Fix, deviceElapsedMs: number): number {
  if (deviceElapsedMs >= 0 || fix.at >= last.at) return 0;
  // The shortest likely time, which cannot flatter the average.
  const speedMps = Math.max(last.speedMps ?? 0, fix.speedMps ?? 0, CRAWL_MPS);
  const travelS = Math.max(1, distanceBetween(last, fix) / speedMps);
  return Math.round(fix.at - last.at - travelS * SECOND_MS);
}
