import { CAMERA_RADIUS_M, findCrossing, MAX_HEADING_ERROR_DEG, type Crossing } from './crossing';
import { isOnRoad, MOTORWAY_BAND_M } from './trial';
import { MAX_GAP_S, type Move } from '../fixes/track';
import type { Reading } from '../fixes/trail';
import { angleBetween, distanceBetween } from '../geometry/plane';
import { secondsBetween } from '../units';
import type { Course, Sighting, ZoneIndex } from '../zones/zoneIndex';

/** Two ends this close together are one camera. */
const SHARED_CAMERA_M = 5;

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

/** The zone that begins at this one's exit camera and runs on the same way. */
export function findSuccessor(zones: ZoneIndex, { exit, line }: Course): Course | undefined {
  const bearingDeg = line.bearingAt(line.lengthM);
  return zones.nearestEntry(
    exit,
    SHARED_CAMERA_M,
    ({ entryBearingDeg }) => angleBetween(entryBearingDeg, bearingDeg) <= MAX_HEADING_ERROR_DEG,
  );
}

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
