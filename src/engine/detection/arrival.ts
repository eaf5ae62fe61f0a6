import { CAMERA_RADIUS_M, findCrossing, MAX_HEADING_ERROR_DEG, type Crossing } from './crossing';
import { isOnRoad, MOTORWAY_BAND_M } from './trial';
import { MAX_GAP_S, type Move } from '../fixes/track';
import { CRAWL_MPS, type Reading } from '../fixes/trail';
import { angleBetween, distanceBetween, type Point } from '../geometry/plane';
import { SECOND_MS, secondsBetween } from '../units';
import type { Course, Sighting, ZoneIndex } from '../zones/zoneIndex';

/** Two ends this nearly level are one gantry, though their lines may follow different lanes. */
const SAME_GANTRY_M = 2;

/** The zone whose entry camera the move crossed. */
export function findEntry(
  zones: ZoneIndex,
  move: Move,
): { course: Course; crossing: Crossing } | null {
  const { from, to } = move;
  if (secondsBetween(from.at, to.at) > MAX_GAP_S) return null;

  const reachM = distanceBetween(from, to) + Math.abs(to.leadM) + 2 * CAMERA_RADIUS_M;
  for (const course of zones.entriesAround(to, reachM)) {
    const crossing = findCrossing(course.line, 0, move);
    if (crossing) return { course, crossing };
  }
  return null;
}

/** The zone that runs on from this one's exit camera, so that its entry is crossed by then. */
export function findSuccessor(zones: ZoneIndex, { exit, line }: Course): Course | undefined {
  const bearingDeg = line.bearingAt(line.lengthM);
  return zones.nearestEntry(
    exit,
    CAMERA_RADIUS_M,
    (next) =>
      angleBetween(next.entryBearingDeg, bearingDeg) <= MAX_HEADING_ERROR_DEG &&
      pastEntryM(next, exit) >= -SAME_GANTRY_M,
  );
}

/** The crossing of an exit, as the crossing of its successor's entry. */
export function handOver(
  { at, speedMps }: Crossing,
  { exit }: Course,
  successor: Course,
): Crossing {
  const overlapM = pastEntryM(successor, exit);
  const earlierS = overlapM > SAME_GANTRY_M ? overlapM / Math.max(speedMps, CRAWL_MPS) : 0;
  return { at: at - Math.round(earlierS * SECOND_MS), speedMps };
}

const pastEntryM = ({ line }: Course, point: Point): number =>
  line.locate(point, 0, 2 * CAMERA_RADIUS_M).alongM;

/** The zone on whose road the car seems to be, somewhere between its cameras. */
export function findRoad(
  zones: ZoneIndex,
  reading: Reading,
  travelDeg: number,
): Sighting | undefined {
  return zones.linesAround(reading, MOTORWAY_BAND_M).find(({ course, position }) => {
    const { line } = course;
    return (
      position.alongM > 0 &&
      position.alongM < line.lengthM &&
      angleBetween(travelDeg, line.bearingAt(position.alongM)) < 90 &&
      isOnRoad(course, position, reading)
    );
  });
}
