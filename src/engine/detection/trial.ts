import { CAMERA_RADIUS_M, MAX_HEADING_ERROR_DEG } from './crossing';
import { CRAWL_MPS, type Reading } from '../fixes/trail';
import type { LinePosition } from '../geometry/line';
import { angleBetween } from '../geometry/plane';
import { isMotorway } from '../zones/limits';
import type { Course } from '../zones/zoneIndex';

/** The evidence so far that the car is on a zone's road, and not on one beside it. */
export interface Trial {
  fromM: number;
  lastM: number;
  goodFixes: number;
  /** How much road was watched, and the area between it and the car's path. */
  watchedM: number;
  areaM2: number;
}

const GOOD_FIXES = 3;
/** Side roads keep beside a camera for three fixes, but seldom for this far. */
const PROGRESS_M = 90;
/** At the edge of the band they do, and a receiver's drift takes them inside it. */
const EDGE_PROGRESS_M = 250;
/** A near miss is watched for longer, since a receiver's drift takes a minute to average out. */
const PATIENCE_M = { clearMiss: 300, nearMiss: 2000 };
/** A receiver drifts by this much, so an offset this near the band's edge could be on either side. */
const EDGE_M = 5;
/** One fix speaks for no more road than a second of driving. */
const MAX_FIX_WEIGHT_M = 50;

/** On a motorway the line follows one carriageway, and the other lies up to 23 m from it. */
export const MOTORWAY_BAND_M = 30;
const ROAD_BAND_M = 20;

const bandOf = ({ facts }: Course): number =>
  isMotorway(facts.road) ? MOTORWAY_BAND_M : ROAD_BAND_M;

export const openTrial = (fromM: number): Trial => ({
  fromM,
  lastM: fromM,
  goodFixes: 0,
  watchedM: 0,
  areaM2: 0,
});

export function isOnRoad(course: Course, position: LinePosition, reading: Reading): boolean {
  if (position.distanceM > bandOf(course)) return false;
  if (reading.headingDeg === null || (reading.speedMps ?? 0) < CRAWL_MPS) return true;
  const bearingDeg = course.line.bearingAt(position.alongM);
  return angleBetween(reading.headingDeg, bearingDeg) <= MAX_HEADING_ERROR_DEG;
}

export function weighEvidence(
  trial: Trial,
  course: Course,
  position: LinePosition,
  reading: Reading,
): Trial | 'confirmed' | 'rejected' {
  const isGood = isOnRoad(course, position, reading);
  const weightM = Math.min(Math.max(0, position.alongM - trial.lastM), MAX_FIX_WEIGHT_M);
  const next = {
    fromM: trial.fromM,
    lastM: Math.max(trial.lastM, position.alongM),
    goodFixes: trial.goodFixes + Number(isGood),
    watchedM: trial.watchedM + weightM,
    areaM2: trial.areaM2 + weightM * position.distanceM,
  };

  // The mean offset decides, so that one stray fix neither makes nor breaks an entry.
  const outsideM = (next.watchedM > 0 ? next.areaM2 / next.watchedM : 0) - bandOf(course);
  const keptToRoad = isGood && outsideM <= 0 && next.goodFixes >= GOOD_FIXES;
  const progressM = position.alongM - trial.fromM;
  const neededM = outsideM > -EDGE_M ? EDGE_PROGRESS_M : PROGRESS_M;
  if (keptToRoad && progressM >= neededM) return 'confirmed';

  const hasFailed = next.watchedM > PATIENCE_M[outsideM <= EDGE_M ? 'nearMiss' : 'clearMiss'];
  return hasFailed || progressM < -CAMERA_RADIUS_M ? 'rejected' : next;
}
