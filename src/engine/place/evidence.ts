/** Is the car on a zone's road, or on one beside it? */

import { isUnseen } from './crossing';
import type { Move } from '../believe/belief';
import type { Reading } from '../believe/run';
import type { LinePosition } from '../geometry/line';
import { angleBetween } from '../geometry/plane';
import { ALONG_ROAD_DEG } from '../zones/cameras';
import { isMotorway } from '../zones/limits';
import type { Course, Sighting, ZoneIndex } from '../zones/zoneIndex';

export interface Evidence {
  /** How far along the line the car must still come, or 0, and where it has had its chance. */
  dueM: number;
  lastChanceM: number;
  /** How much road was watched, and the area between it and the car's path. */
  watchedM: number;
  areaM2: number;
}

/** On a motorway the line follows one carriageway, and the other lies up to 23 m from it. */
export const BAND_M = { motorway: 30, other: 20 } as const;
/** Real side roads keep beside a camera for three fixes, but not for this far. */
export const ENTRY_M = 90;
/** Old roads brush a motorway for less than this. */
const RAMP_M = 500;
/** So that it takes three fixes, however far apart they are. */
const MOST_PER_FIX_M = ENTRY_M / 2.5;

export const FROM_ENTRY: Evidence = { dueM: ENTRY_M, lastChanceM: RAMP_M, watchedM: 0, areaM2: 0 };

/** For a car that is first seen on the line at `alongM`. */
export function evidenceFrom(alongM: number, move: Move, isExpected: boolean): Evidence {
  const wasElsewhere = move.from !== move.to && move.from.headingDeg !== null && !isUnseen(move);
  const dueM = alongM + (wasElsewhere && !isExpected ? RAMP_M : ENTRY_M);
  return { dueM, lastChanceM: alongM, watchedM: 0, areaM2: 0 };
}

const bandOf = ({ facts }: Course): number => BAND_M[isMotorway(facts.road) ? 'motorway' : 'other'];

export const isBetweenCameras = ({ course, position }: Sighting): boolean =>
  position.alongM > 0 && position.alongM < course.line.lengthM;

/** The zone on whose road the car seems to be, somewhere between its cameras. */
export const findRoad = (zones: ZoneIndex, reading: Reading): Sighting | undefined =>
  zones
    .linesAround(reading, BAND_M.motorway)
    .filter(isBetweenCameras)
    .find(
      ({ course, position }) =>
        position.distanceM <= bandOf(course) &&
        turnFrom(course, position, reading) <= ALONG_ROAD_DEG,
    );

/** The angle between the car and the road. A car that has not moved yet may be facing either way. */
export const turnFrom = ({ line }: Course, { alongM }: LinePosition, car: Reading): number =>
  car.headingDeg === null ? 0 : angleBetween(car.headingDeg, line.bearingAt(alongM));

/** The mean offset decides, so that one stray fix neither makes nor breaks an entry. */
export const keptToRoad = ({ watchedM, areaM2 }: Evidence, course: Course): boolean =>
  areaM2 <= watchedM * bandOf(course);

export function weigh(
  before: Evidence,
  course: Course,
  { alongM, distanceM }: LinePosition,
  gainM: number,
): Evidence | 'onRoad' | 'beside' {
  const isOnRoad = distanceM <= bandOf(course);
  // A car that has come far enough, and lacks only fixes, may turn off like any other.
  if (before.dueM === 0 && !isOnRoad) return before;

  const weightM = Math.min(gainM, MOST_PER_FIX_M);
  const watchedM = before.watchedM + weightM;
  const evidence = { ...before, watchedM, areaM2: before.areaM2 + weightM * distanceM };

  const hasFixes = watchedM >= ENTRY_M;
  if (isOnRoad !== keptToRoad(evidence, course)) return evidence;
  if (!isOnRoad) return hasFixes && alongM >= evidence.lastChanceM ? 'beside' : evidence;
  if (alongM < evidence.dueM) return evidence;
  return hasFixes ? 'onRoad' : { ...evidence, dueM: 0 };
}
