import type { Move } from '../believe/belief';
import type { Reading } from '../believe/run';
import type { Line, LinePosition } from '../geometry/line';
import { angleBetween, distanceBetween } from '../geometry/plane';
import { clamp, lerp } from '../math';
import { CRAWL_MPS, SIDEWAYS_ERROR_M } from '../physics';
import { secondsBetween } from '../units';
import { ALONG_ROAD_DEG, CAMERA_RADIUS_M, CORRIDOR_M } from '../zones/cameras';
import type { Course, ZoneIndex } from '../zones/zoneIndex';

/** The car at one point of a zone's line. */
export interface Spot extends Pick<Reading, 'at' | 'doubtM' | 'speedMps' | 'isSpeedMeasured'> {
  alongM: number;
}

/** The longest gap across which a camera is still timed. */
export const MAX_GAP_S = 60;
/** Over this much of a main road, a bend takes it only a few metres from the straight way. */
const STRAIGHT_M = 100;
/** At 140 km/h. A car that is found further from a zone could have come by any road. */
const MINUTE_OF_ROAD_M = 2300;

export const isUnseen = ({ from, to }: Move): boolean => secondsBetween(from.at, to.at) > MAX_GAP_S;

/** The zone whose entry camera the move crossed. */
export function findEntry(zones: ZoneIndex, move: Move): { course: Course; spot: Spot } | null {
  for (const course of zones.entriesAround(move.to, reachOf(move))) {
    const spot = findCrossing(course.line, 'entry', move);
    if (spot) return { course, spot };
  }
  return null;
}

/** The car as it passed a camera in the line's direction, if the move did. An unseen move times nothing. */
export function findCrossing(line: Line, camera: 'entry' | 'exit', move: Move): Spot | null {
  const { from, to } = move;
  const alongM = camera === 'entry' ? 0 : line.lengthM;
  const reachM = reachOf(move);
  const start = line.locate(from, alongM - reachM, alongM + reachM);
  const end = line.locate(to, alongM - reachM, alongM + reachM);
  if (start.alongM > alongM || end.alongM <= alongM) return null;

  const radiusM = CAMERA_RADIUS_M + Math.max(SIDEWAYS_ERROR_M, to.accuracyM - SIDEWAYS_ERROR_M);
  const [inner, outer] = camera === 'entry' ? [end, start] : [start, end];
  const innerM = Math.abs(inner.alongM - alongM);
  let outerM = Math.abs(outer.alongM - alongM);
  if (innerM + outerM <= STRAIGHT_M) {
    const offsetM = lerp(inner.offsetM, outer.offsetM, innerM / (innerM + outerM));
    if (Math.abs(offsetM) > radiusM || !headsAlong(move, line.bearingAt(alongM))) return null;
  } else {
    if (asideOf(inner, line) > CORRIDOR_M || asideOf(outer, line) > radiusM) return null;
    // One end at least must be seen on the road, or both could be on another beside it.
    const bendM = Math.max(0, Math.abs(outer.offsetM) - radiusM);
    if (bendM > 0 && asideOf(inner, line) > radiusM) return null;
    outerM = Math.hypot(outerM, bendM);
  }

  const timeShare = timeShareOf(move, camera === 'entry' ? outerM : innerM, innerM + outerM);
  return {
    at: Math.round(lerp(from.at, to.at, timeShare)),
    alongM,
    doubtM: to.doubtM,
    speedMps: lerp(from.speedMps, to.speedMps, timeShare),
    isSpeedMeasured: false,
  };
}

/** The offset that no bend explains. Beyond its cameras a road seldom turns by more than 60°. */
const asideOf = ({ alongM, offsetM }: LinePosition, { lengthM }: Line): number =>
  Math.abs(offsetM) - 2 * clamp(Math.max(-alongM, alongM - lengthM), 0, MINUTE_OF_ROAD_M);

/** Either end will do, since one stray fix turns a heading. At a crawl, drift turns it too. */
const headsAlong = ({ from, to }: Move, bearingDeg: number): boolean =>
  [from, to].some(
    ({ headingDeg, speedMps }) =>
      angleBetween(headingDeg ?? bearingDeg, bearingDeg) <=
      (speedMps < CRAWL_MPS ? 90 : ALONG_ROAD_DEG),
  );

/** How far into its time a move covers the first part of its way, if its speed changes evenly. */
function timeShareOf({ from, to }: Move, partM: number, wholeM: number): number {
  const share = partM / wholeM;
  if (!from.isSpeedMeasured || !to.isSpeedMeasured) return share;

  // A car that spent most of the time in a queue was not at its higher speed for long.
  const lowMps = Math.max(Math.min(from.speedMps, to.speedMps), CRAWL_MPS);
  const highMps = Math.max(lowMps, (3 * wholeM) / secondsBetween(from.at, to.at) - 2 * lowMps);
  const fromMps = clamp(from.speedMps, lowMps, highMps);
  const toMps = clamp(to.speedMps, lowMps, highMps);
  const thereMps = Math.sqrt(lerp(fromMps ** 2, toMps ** 2, share));
  return (share * (fromMps + toMps)) / (fromMps + thereMps);
}

/** A winding road is seldom twice as long as the straight way. */
export const reachOf = ({ from, to }: Move): number =>
  2 * (distanceBetween(from, to) + CAMERA_RADIUS_M);
