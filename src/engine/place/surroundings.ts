import { getPreciseDistance } from 'geolib';

import type { Reading } from '../believe/run';
import { angleBetween, bearingOf, lengthOf, seenFacing, vectorBetween } from '../geometry/plane';
import { ALONG_ROAD_DEG } from '../zones/cameras';
import type { Course, ZoneIndex } from '../zones/zoneIndex';

/** The entry cameras around the car. */
export interface Surroundings {
  /** To the nearest entry in any direction, or to the horizon. */
  nearestM: number;
  ahead: { zoneKey: string; distanceM: number; isOnItsRoad: boolean } | null;
}

export const APPROACH_M = 2000;
export const NEARBY_M = 10_000;
/** Further off, a straight line says nothing about where the road leads. */
const HORIZON_M = 30_000;
/** About what a windscreen shows to either side. */
const AHEAD_DEG = 60;
/** A motorway's far carriageway lies 23 m aside, and a degree of bearing adds 20 m in a kilometre. */
const OWN_ROAD_M = 45;

export function survey(zones: ZoneIndex, car: Reading): Surroundings {
  const { headingDeg } = car;
  let nearestM = HORIZON_M;
  let aheadM = HORIZON_M;
  let ahead: Course | undefined;

  for (const course of zones.entriesAround(car, HORIZON_M)) {
    const way = vectorBetween(car, course.entry);
    const wayM = lengthOf(way);
    nearestM = Math.min(nearestM, wayM);
    // The entry is in front of the car, the car is before the entry, and both point the same way.
    if (
      wayM < aheadM &&
      headingDeg !== null &&
      angleBetween(headingDeg, course.entryBearingDeg) < 90 &&
      angleBetween(bearingOf(way), headingDeg) <= AHEAD_DEG &&
      seenFacing(way, course.entryBearingDeg).aheadM > 0
    ) {
      ahead = course;
      aheadM = wayM;
    }
  }
  if (!ahead || headingDeg === null) return { nearestM, ahead: null };

  const { key: zoneKey, entry, entryBearingDeg } = ahead;
  const isOnItsRoad =
    angleBetween(headingDeg, entryBearingDeg) <= ALONG_ROAD_DEG &&
    Math.abs(seenFacing(vectorBetween(car, entry), entryBearingDeg).rightM) <= OWN_ROAD_M;
  return { nearestM, ahead: { zoneKey, distanceM: getPreciseDistance(car, entry), isOnItsRoad } };
}
