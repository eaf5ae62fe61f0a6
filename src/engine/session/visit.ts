import type { Crossing } from '../detection/crossing';
import { startProgress, type Progress } from '../detection/progress';
import { openTrial, type Trial } from '../detection/trial';
import type { Terms } from '../pass/figures';
import { beginPass, type Pass } from '../pass/pass';
import type { ZoneFacts } from '../types';
import type { Timestamp } from '../units';
import type { VehicleClass } from '../zones/limits';
import type { Course } from '../zones/zoneIndex';

/** The car's stay on one zone's road. */
export interface Visit {
  zone: ZoneFacts;
  progress: Progress;
  /** Null once it is sure that the car is on this road. Until then the driver is told nothing. */
  trial: Trial | null;
  /** Null if the entry camera was not seen. */
  pass: Pass | null;
}

/** A zone as one vehicle meets it. */
export interface Setting {
  course: Course;
  vehicleClass: VehicleClass;
  terms: Terms;
}

export function settingOf(course: Course, vehicleClass: VehicleClass): Setting {
  const { lengthM, limits } = course.facts;
  const terms = { lengthM, limitKmh: limits[vehicleClass], scale: lengthM / course.line.lengthM };
  return { course, vehicleClass, terms };
}

export const isConfirmed = (visit: Visit | null): boolean => visit?.trial === null;

/** Confirmed, and timed from the entry camera. */
export const isMeasured = (visit: Visit | null): boolean =>
  isConfirmed(visit) && visit?.pass !== null;

export const visitFromEntry = ({ course, terms }: Setting, crossing: Crossing): Visit => ({
  zone: course.facts,
  progress: startProgress(crossing.at, 0),
  trial: openTrial(0),
  pass: beginPass(crossing, terms),
});

export const visitFromRoad = (course: Course, at: Timestamp, alongM: number): Visit => ({
  zone: course.facts,
  progress: startProgress(at, alongM),
  trial: { ...openTrial(alongM), goodFixes: 1 },
  pass: null,
});

/** The same visit on a clock that has been set by `stepMs`. */
export function shiftVisit(visit: Visit, stepMs: number): Visit {
  const { progress, pass } = visit;
  return {
    ...visit,
    progress: { ...progress, at: progress.at + stepMs },
    pass: pass && { ...pass, entryAt: pass.entryAt + stepMs },
  };
}
