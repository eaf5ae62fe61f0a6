import { getPreciseDistance } from 'geolib';

import type { Reading } from '../believe/run';
import {
  angleBetween,
  bearingOf,
  lengthOf,
  seenFacing,
  vectorBetween,
  type Vector,
} from '../geometry/plane';
import { ALONG_ROAD_DEG } from '../zones/cameras';
import type { Course, ZoneIndex } from '../zones/zoneIndex';

/** The entry cameras around the car. */
export interface Surroundings {
  /** To the nearest entry in any direction, or to the horizon. */
  nearestM: number;
  /** `leastM` is the nearest that the car has been to it. */
  ahead: { zoneKey: string; distanceM: number; leastM: number; isOnItsRoad: boolean } | null;
}

export const APPROACH_M = 2000;
export const NEARBY_M = 10_000;
/** Further off, a straight line says nothing about where the road leads. */
const HORIZON_M = 30_000;
/** About what a windscreen shows to either side. */
const AHEAD_DEG = 60;
/** A motorway's far carriageway lies 23 m aside, and a degree of bearing adds 20 m in a kilometre. */
const OWN_ROAD_M = 45;
/** A hairpin leads away from the camera by less than this, before it turns back. */
const HAIRPIN_M = 1000;

export function survey(before: Surroundings | null, car: Reading, zones: ZoneIndex): Surroundings {
  const known = before?.ahead;
  let nearestM = HORIZON_M;
  let aheadM = HORIZON_M;
  let ahead: Course | undefined;

  for (const course of zones.entriesAround(car, HORIZON_M)) {
    const way = vectorBetween(car, course.entry);
    const wayM = lengthOf(way);
    nearestM = Math.min(nearestM, wayM);
    const isStillAhead = course.key === known?.zoneKey && wayM < known.leastM + HAIRPIN_M;
    if (wayM < aheadM && (isStillAhead || faces(car, way, course, 90))) {
      ahead = course;
      aheadM = wayM;
    }
  }
  if (!ahead) return { nearestM, ahead: null };

  const { key: zoneKey, entry, entryBearingDeg } = ahead;
  const way = vectorBetween(car, entry);
  const isOnItsRoad =
    faces(car, way, ahead, ALONG_ROAD_DEG) &&
    Math.abs(seenFacing(way, entryBearingDeg).rightM) <= OWN_ROAD_M;
  const leastM = zoneKey === known?.zoneKey ? Math.min(known.leastM, aheadM) : aheadM;
  return {
    nearestM,
    ahead: { zoneKey, distanceM: getPreciseDistance(car, entry), leastM, isOnItsRoad },
  };
}

/** The entry is in front of the car, the car is before the entry, and both point the same way. */
const faces = (
  { headingDeg }: Reading,
  way: Vector,
  { entryBearingDeg }: Course,
  withinDeg: number,
): boolean =>
  headingDeg !== null &&
  angleBetween(headingDeg, entryBearingDeg) < withinDeg &&
  angleBetween(bearingOf(way), headingDeg) <= AHEAD_DEG &&
  seenFacing(way, entryBearingDeg).aheadM > 0;
