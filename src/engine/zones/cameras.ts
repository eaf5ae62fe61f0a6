import type { Course, ZoneIndex } from './zoneIndex';
import { angleBetween, type Point } from '../geometry/plane';

/** A camera's gantry spans both carriageways. */
export const CAMERA_RADIUS_M = 30;
/** Real roads stray up to 112 m from the agency's line. */
export const CORRIDOR_M = 150;
/** Further from a road's bearing, a course crosses the road more than it follows it. */
export const ALONG_ROAD_DEG = 45;
/** Two ends this nearly level are one gantry, though their lines may follow different lanes. */
const SAME_GANTRY_M = 2;

/** The zone that runs on from this one's exit camera, so that its entry is crossed by then. */
export function findSuccessor(zones: ZoneIndex, { exit, line }: Course): Course | undefined {
  const bearingDeg = line.bearingAt(line.lengthM);
  return zones.nearestEntry(
    exit,
    CAMERA_RADIUS_M,
    (next) =>
      angleBetween(next.entryBearingDeg, bearingDeg) <= ALONG_ROAD_DEG &&
      pastEntryM(next, exit) >= -SAME_GANTRY_M,
  );
}

export const pastEntryM = ({ line }: Course, point: Point): number =>
  line.locate(point, 0, 2 * CAMERA_RADIUS_M).alongM;
