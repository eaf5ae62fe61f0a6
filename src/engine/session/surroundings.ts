import { getGreatCircleBearing, getPreciseDistance } from 'geolib';

import type { Reading } from '../fixes/trail';
import { angleBetween, distanceBetween } from '../geometry/plane';
import type { ZoneFacts } from '../types';
import type { Course, ZoneIndex } from '../zones/zoneIndex';

/** The entry cameras around the car. */
export interface Surroundings {
  /** To the nearest entry in any direction. Null if none is nearby. */
  nearestM: number | null;
  ahead: { zone: ZoneFacts; distanceM: number; isImminent: boolean } | null;
}

export const APPROACH_M = 2000;
export const NEARBY_M = 10_000;
/** Further off, a straight line says nothing about where the road leads. */
const HORIZON_M = 30_000;

const AHEAD_DEG = 60;
const STRAIGHT_AHEAD_DEG = 40;
const NOTICE_S = 30;
/** Any later, the notice would run into the entry phrase. */
const MIN_NOTICE_S = 4;

export function survey(zones: ZoneIndex, reading: Reading): Surroundings {
  const nearest = zones.nearestEntry(reading, NEARBY_M);
  const ahead =
    nearest && liesAhead(nearest, reading)
      ? nearest
      : zones.nearestEntry(reading, HORIZON_M, (course) => liesAhead(course, reading));
  return {
    nearestM: nearest ? distanceBetween(reading, nearest.entry) : null,
    ahead: ahead ? describe(ahead, reading) : null,
  };
}

/** The entry is in front of the car, the car is before the entry, and both point the same way. */
function liesAhead({ entry, entryBearingDeg }: Course, reading: Reading): boolean {
  const { headingDeg } = reading;
  if (headingDeg === null || angleBetween(headingDeg, entryBearingDeg) >= 90) return false;
  const towardsDeg = getGreatCircleBearing(reading, entry);
  return (
    angleBetween(towardsDeg, headingDeg) <= AHEAD_DEG &&
    angleBetween(towardsDeg, entryBearingDeg) < 90
  );
}

function describe(
  { facts, entry, entryBearingDeg }: Course,
  reading: Reading,
): Surroundings['ahead'] {
  const distanceM = getPreciseDistance(reading, entry);
  const arrivalS = distanceM / (reading.speedMps ?? 0);
  const isImminent =
    arrivalS <= NOTICE_S &&
    arrivalS >= MIN_NOTICE_S &&
    angleBetween(getGreatCircleBearing(reading, entry), entryBearingDeg) <= STRAIGHT_AHEAD_DEG;
  return { zone: facts, distanceM, isImminent };
}
