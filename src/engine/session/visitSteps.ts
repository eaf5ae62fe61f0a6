/** One move within one zone: follows the line, confirms the visit and measures the pass. */

import { record, say } from './effects';
import { isMeasured, visitFromEntry, type Setting, type Visit } from './visit';
import type { Crossing } from '../detection/crossing';
import { followLine, reckonAlongM } from '../detection/progress';
import { MOTORWAY_BAND_M, weighEvidence } from '../detection/trial';
import type { Move } from '../fixes/track';
import { MAX_SPEED_MPS, type Reading, type TimedPoint } from '../fixes/trail';
import type { LinePosition } from '../geometry/line';
import { advancePass, estimatePass, markOf, voicePass } from '../pass/pass';
import { tripOf } from '../pass/trip';
import type { SessionEffect, Summary } from '../types';
import type { Timestamp } from '../units';

export interface VisitStep {
  /** Null once the visit is over. */
  visit: Visit | null;
  effects: SessionEffect[];
  summary?: Summary;
  /** Set if a confirmed visit ended at the exit camera. */
  exit?: Crossing;
}

export const NO_VISIT: VisitStep = { visit: null, effects: [] };

/** A car that waits this close behind a camera may really be waiting in front of it. */
const AT_CAMERA_M = 10;
/** A receiver at rest reports up to this speed. A queue creeps faster. */
const STANDING_MPS = 0.5;

export function continueVisit(visit: Visit, setting: Setting, move: Move): VisitStep {
  const { to } = move;
  const outcome = followLine(visit.progress, setting.course.line, move);
  switch (outcome.kind) {
    case 'onLine':
      return advanceVisit({ ...visit, progress: outcome.progress }, setting, outcome.position, to);
    case 'astray': {
      const strayed = { ...visit, progress: outcome.progress };
      return {
        visit: estimateVisit(strayed, setting, to, outcome.position.distanceM),
        effects: [],
      };
    }
    case 'exited':
      return visit.trial ? NO_VISIT : completeVisit(visit, setting, outcome.crossing, to.at);
    case 'left':
    case 'exitUnseen':
      return isMeasured(visit) ? abandonVisit(outcome.kind, setting, to.at) : NO_VISIT;
    case 'lapsed':
      return NO_VISIT;
  }
}

/** Ends the trial, and tells the driver which zone this is. */
export function confirmVisit(
  visit: Visit,
  { terms: { limitKmh } }: Setting,
  at: Timestamp,
): VisitStep & { visit: Visit } {
  const alert = visit.pass
    ? say({ kind: 'entry', limitKmh, lengthM: visit.zone.lengthM }, at)
    : say({ kind: 'notMeasured', cause: 'entryUnseen' }, at);
  return { visit: { ...visit, trial: null }, effects: [alert] };
}

/** Keeps the figures moving on a position that is only known within `errorM`. */
export function estimateVisit(
  visit: Visit,
  { course, terms }: Setting,
  point: TimedPoint,
  errorM: number,
): Visit {
  const { progress, pass } = visit;
  if (!pass || point.at <= progress.at) return visit;

  const { speedMps } = pass.mark;
  const alongM = reckonAlongM(progress, course.line, speedMps, point, errorM);
  const mark = markOf(pass, terms, { at: point.at, speedMps }, alongM);
  return { ...visit, pass: estimatePass(pass, mark, terms) };
}

export const followedBy = (first: VisitStep, second: VisitStep | null): VisitStep =>
  second ? { ...first, ...second, effects: [...first.effects, ...second.effects] } : first;

function advanceVisit(
  visit: Visit,
  setting: Setting,
  position: LinePosition,
  reading: Reading,
): VisitStep {
  if (visit.pass && position.alongM < AT_CAMERA_M && (reading.speedMps ?? 0) < STANDING_MPS) {
    // Counting the wait would flatter the average, so the clock starts when the car drives off.
    const restarted = visitFromEntry(setting, { at: reading.at, speedMps: 0 });
    return { visit: { ...restarted, trial: visit.trial }, effects: [] };
  }
  if (!visit.trial) return measureVisit(visit, setting, position, reading);

  const trial = weighEvidence(visit.trial, setting.course, position, reading);
  if (trial === 'rejected') return NO_VISIT;
  if (trial !== 'confirmed') return measureVisit({ ...visit, trial }, setting, position, reading);

  const confirmed = confirmVisit(visit, setting, reading.at);
  return followedBy(confirmed, measureVisit(confirmed.visit, setting, position, reading));
}

function measureVisit(
  visit: Visit,
  { terms }: Setting,
  position: LinePosition,
  { at, speedMps }: Reading,
): VisitStep {
  if (!visit.pass) return { visit, effects: [] };

  const asideM = Math.max(0, position.distanceM - MOTORWAY_BAND_M);
  const moment = { at, speedMps: speedMps ?? 0 };
  const mark = markOf(visit.pass, terms, moment, visit.progress.alongM, asideM);
  const advanced = advancePass(visit.pass, mark, terms);
  const effects = record(advanced.samples);
  if (visit.trial) return { visit: { ...visit, pass: advanced.pass }, effects };

  const { pass, alert } = voicePass(advanced.pass, terms);
  return { visit: { ...visit, pass }, effects: alert ? [...effects, say(alert, at)] : effects };
}

function completeVisit(
  { zone, pass }: Visit,
  setting: Setting,
  exit: Crossing,
  at: Timestamp,
): VisitStep {
  if (!pass) return { ...NO_VISIT, exit };

  const mark = markOf(pass, setting.terms, exit, Infinity);
  // No car is this fast, so the time at one of the cameras is wrong.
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

function abandonVisit(kind: 'left' | 'exitUnseen', { course }: Setting, at: Timestamp): VisitStep {
  // A driver who turns off knows it. One whose exit went unseen is waiting for a result.
  const effects = kind === 'left' ? [] : [say({ kind: 'notMeasured', cause: kind }, at)];
  return { visit: null, effects, summary: { kind, zone: course.facts } };
}
