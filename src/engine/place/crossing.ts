import type { Move } from '../believe/belief';
import type { Reading } from '../believe/run';
import type { Line } from '../geometry/line';
import { angleBetween, distanceBetween } from '../geometry/plane';
import { lerp } from '../math';
import { CRAWL_MPS, SIDEWAYS_ERROR_M } from '../physics';
import { secondsBetween } from '../units';
import { CAMERA_RADIUS_M } from '../zones/cameras';
import type { Course, ZoneIndex } from '../zones/zoneIndex';

/** The car at one point of a zone's line. */
export interface Spot extends Pick<Reading, 'at' | 'doubtM' | 'speedMps' | 'isSpeedMeasured'> {
  alongM: number;
}

/** The longest gap across which a camera is still timed. */
export const MAX_GAP_S = 60;
/** Over this much of a main road, a bend takes it only a few metres from the straight way. */
const STRAIGHT_M = 100;

export const isUnseen = ({ from, to }: Move): boolean => secondsBetween(from.at, to.at) > MAX_GAP_S;

/** The zone whose entry camera the move crossed. */
export function findEntry(zones: ZoneIndex, move: Move): { course: Course; spot: Spot } | null {
  for (const course of zones.entriesAround(move.to, reachOf(move))) {
    // A car that waits under a camera drifts across it both ways.
    const isOncoming =
      angleBetween(move.to.headingDeg ?? course.entryBearingDeg, course.entryBearingDeg) > 90;
    const spot = !isOncoming && findCrossing(course.line, 'entry', move);
    if (spot) return { course, spot };
  }
  return null;
}

/** The car as it passed a camera in the line's direction, if the move did. */
export function findCrossing(line: Line, camera: 'entry' | 'exit', move: Move): Spot | null {
  const { from, to } = move;
  const alongM = camera === 'entry' ? 0 : line.lengthM;
  const reachM = reachOf(move);
  const start = line.locate(from, alongM - reachM, alongM + reachM);
  const end = line.locate(to, alongM - reachM, alongM + reachM);
  if (isUnseen(move) || start.alongM > alongM || end.alongM <= alongM) return null;

  const gainM = end.alongM - start.alongM;
  const isWithin45Deg = Math.abs(end.offsetM - start.offsetM) <= Math.max(gainM, SIDEWAYS_ERROR_M);
  const share = (alongM - start.alongM) / gainM;
  // In a long move the road may bend any way, so it is enough for one end to be on it.
  const asideM = Math.min(
    Math.abs(lerp(start.offsetM, end.offsetM, share)),
    gainM > STRAIGHT_M ? Math.min(Math.abs(start.offsetM), Math.abs(end.offsetM)) : Infinity,
  );
  if (!isWithin45Deg || asideM > CAMERA_RADIUS_M + Math.max(SIDEWAYS_ERROR_M, to.accuracyM / 2))
    return null;

  const timeShare = timeShareOf(share, move);
  return {
    at: Math.round(lerp(from.at, to.at, timeShare)),
    alongM,
    doubtM: to.doubtM,
    speedMps: lerp(from.speedMps, to.speedMps, timeShare),
    isSpeedMeasured: false,
  };
}

/** How far into its time a move covers a share of its way, if its speed changes evenly. */
function timeShareOf(share: number, { from, to }: Move): number {
  if (!from.isSpeedMeasured || !to.isSpeedMeasured) return share;
  const fromMps = Math.max(from.speedMps, CRAWL_MPS);
  const toMps = Math.max(to.speedMps, CRAWL_MPS);
  const thereMps = Math.sqrt(lerp(fromMps ** 2, toMps ** 2, share));
  return (share * (fromMps + toMps)) / (fromMps + thereMps);
}

/** A winding road is seldom twice as long as the straight way. */
export const reachOf = ({ from, to }: Move): number =>
  2 * (distanceBetween(from, to) + CAMERA_RADIUS_M);
