/** One move within one zone: follows the line, confirms the visit and measures the pass. */

import type { Crossing } from '../detection/crossing';
import { followLine, locateNear, startProgress, type Progress } from '../detection/progress';
import { openTrial, weighEvidence } from '../detection/trial';
import type { Move } from '../fixes/track';
import { CRAWL_MPS, MAX_SPEED_MPS, type Reading } from '../fixes/trail';
import type { LinePosition } from '../geometry/line';
import type { Point } from '../geometry/plane';
import { clamp } from '../math';
import type { Visit } from './context';
import type { Mark, Terms } from '../pass/figures';
import { advancePass, beginPass, estimatePass, voicePass, type Pass } from '../pass/pass';
import { tripOf } from '../pass/trip';
import type { AlertContent, SessionEffect, Summary, TripSample } from '../types';
import { secondsBetween, type Timestamp } from '../units';
import type { VehicleClass } from '../zones/limits';
import type { Course } from '../zones/zoneIndex';

/** A zone as one vehicle meets it. */
export interface Setting {
  course: Course;
  vehicleClass: VehicleClass;
  terms: Terms;
}

export interface VisitStep {
  /** Null once the visit is over. */
  visit: Visit | null;
  effects: SessionEffect[];
  summary?: Summary;
  /** Set if a confirmed visit ended at the exit camera. */
  exit?: Crossing;
}

/** A car that waits this close behind a camera may really be waiting in front of it. */
const AT_CAMERA_M = 10;

export function settingOf(course: Course, vehicleClass: VehicleClass): Setting {
  const { lengthM, limits } = course.facts;
  const terms = { lengthM, limitKmh: limits[vehicleClass], scale: lengthM / course.line.lengthM };
  return { course, vehicleClass, terms };
}

export const say = (content: AlertContent, at: Timestamp): SessionEffect => ({
  type: 'alert',
  alert: { ...content, at },
});

const record = (samples: TripSample[]): SessionEffect[] =>
  samples.length > 0 ? [{ type: 'samples', samples }] : [];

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

export function shiftClock(visit: Visit, stepMs: number): Visit {
  const { progress, pass } = visit;
  return {
    ...visit,
    progress: { ...progress, at: progress.at + stepMs },
    pass: pass && { ...pass, entryAt: pass.entryAt + stepMs },
  };
}

export function continueVisit(visit: Visit, setting: Setting, move: Move): VisitStep {
  const outcome = followLine(visit.progress, setting.course.line, move);
  if (outcome.kind === 'onLine') {
    if (visit.pass && isWaitingAtCamera(outcome.position, move.to)) {
      // Counting the wait would flatter the average, so the clock starts when the car drives off.
      const restarted = visitFromEntry(setting, { at: move.to.at, speedMps: 0 });
      return { visit: { ...restarted, trial: visit.trial }, effects: [] };
    }
    return visit.trial
      ? tryVisit(visit, setting, outcome, move.to)
      : measureVisit({ ...visit, progress: outcome.progress }, setting, move.to);
  }
  if (outcome.kind === 'astray') {
    const strayed = { ...visit, progress: outcome.progress };
    return {
      visit: estimateVisit(strayed, setting, move.to, outcome.position.distanceM),
      effects: [],
    };
  }

  if (visit.trial || outcome.kind === 'lapsed') return { visit: null, effects: [] };
  if (outcome.kind === 'exited') return completeVisit(visit, setting, outcome.crossing, move.to.at);
  if (!visit.pass) return { visit: null, effects: [] };
  return abandonVisit(outcome.kind, setting, move.to.at);
}

/** Carries the figures on at the last speed, as far as a position known within `errorM` allows. */
export function estimateVisit(
  visit: Visit,
  { course, terms }: Setting,
  point: Point & { at: Timestamp },
  errorM: number,
): Visit {
  const { progress, pass } = visit;
  if (!pass || point.at <= progress.at) return visit;

  const { speedMps } = pass.mark;
  const silenceS = secondsBetween(progress.at, point.at);
  const { alongM, distanceM } = locateNear(course.line, progress, point);
  const slackM = 2 * Math.max(errorM, distanceM);
  const seenM = alongM - progress.alongM;
  const gainM = clamp(
    clamp(speedMps * silenceS, seenM - slackM, seenM + slackM),
    0,
    MAX_SPEED_MPS * silenceS,
  );
  const mark = markAt(pass, terms, point.at, progress.alongM + gainM, speedMps);
  return { ...visit, pass: estimatePass(pass, mark, terms) };
}

const isWaitingAtCamera = ({ alongM }: LinePosition, { speedMps }: Reading): boolean =>
  alongM < AT_CAMERA_M && (speedMps ?? 0) < CRAWL_MPS / 3;

function markAt(pass: Pass, terms: Terms, at: Timestamp, alongM: number, speedMps: number): Mark {
  const distanceM = clamp(alongM * terms.scale, 0, terms.lengthM);
  return { elapsedS: secondsBetween(pass.entryAt, at), distanceM, speedMps };
}

function tryVisit(
  visit: Visit,
  setting: Setting,
  { progress, position }: { progress: Progress; position: LinePosition },
  reading: Reading,
): VisitStep {
  const trial = visit.trial && weighEvidence(visit.trial, setting.course, position, reading);
  if (trial === 'rejected') return { visit: null, effects: [] };
  if (trial !== 'confirmed') return measureVisit({ ...visit, progress, trial }, setting, reading);

  const step = measureVisit({ ...visit, progress, trial: null }, setting, reading);
  return { ...step, effects: [announce(visit, setting, reading.at), ...step.effects] };
}

export function announce(
  { pass }: Visit,
  { terms: { limitKmh } }: Setting,
  at: Timestamp,
): SessionEffect {
  return say(
    pass ? { kind: 'entry', limitKmh } : { kind: 'notMeasured', cause: 'entryUnseen', limitKmh },
    at,
  );
}

function measureVisit(visit: Visit, { terms }: Setting, reading: Reading): VisitStep {
  if (!visit.pass) return { visit, effects: [] };

  const mark = markAt(visit.pass, terms, reading.at, visit.progress.alongM, reading.speedMps ?? 0);
  const advanced = advancePass(visit.pass, mark, terms);
  const { pass, alert } = visit.trial
    ? { pass: advanced.pass, alert: null }
    : voicePass(advanced.pass, terms);
  const effects = record(advanced.samples);
  if (alert) effects.push(say(alert, reading.at));
  return { visit: { ...visit, pass }, effects };
}

function completeVisit(
  { zone, pass }: Visit,
  setting: Setting,
  exit: Crossing,
  at: Timestamp,
): VisitStep {
  if (!pass) return { visit: null, effects: [], exit };

  const mark = markAt(pass, setting.terms, exit.at, Infinity, exit.speedMps);
  if (mark.elapsedS * MAX_SPEED_MPS < zone.lengthM) return abandonVisit('exitUnseen', setting, at);

  const finished = advancePass(pass, mark, setting.terms);
  const trip = tripOf(finished.pass, zone, setting.vehicleClass);
  return {
    visit: null,
    effects: [
      ...record(finished.samples),
      { type: 'trip', trip },
      say({ kind: 'exit', avgKmh: Math.round(trip.avgKmh), result: trip.result }, at),
    ],
    summary: { kind: 'completed', trip },
    exit,
  };
}

function abandonVisit(
  kind: 'left' | 'exitUnseen',
  { course, terms }: Setting,
  at: Timestamp,
): VisitStep {
  // A driver who turns off knows it. One whose exit went unseen is waiting for a result.
  const effects =
    kind === 'left'
      ? []
      : [say({ kind: 'notMeasured', cause: kind, limitKmh: terms.limitKmh }, at)];
  return { visit: null, effects, summary: { kind, zone: course.facts } };
}
