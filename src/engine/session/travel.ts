/** One move among all the zones: carries the visit on, or finds the next one. */

import type { SessionContext, Step } from './context';
import { say } from './effects';
import { SUMMARY_MS } from './pacing';
import { APPROACH_M, survey } from './surroundings';
import {
  isMeasured,
  settingOf,
  shiftVisit,
  visitFromEntry,
  visitFromRoad,
  type Visit,
} from './visit';
import { confirmVisit, continueVisit, followedBy, NO_VISIT, type VisitStep } from './visitSteps';
import { findEntry, findRoad, findSuccessor, handOver } from '../detection/arrival';
import type { Move } from '../fixes/track';
import { CRAWL_MPS } from '../fixes/trail';
import { bearingOf, vectorBetween } from '../geometry/plane';
import type { VehicleClass } from '../zones/limits';
import type { ZoneIndex } from '../zones/zoneIndex';

interface Journey {
  zones: ZoneIndex;
  vehicleClass: VehicleClass;
  move: Move;
}

export function travel(context: SessionContext, zones: ZoneIndex, move: Move): Step {
  const journey = { zones, vehicleClass: context.options.vehicleClass, move };
  const stay = context.visit ? stayOrLeave(context.visit, journey) : NO_VISIT;
  const { visit, effects, summary } = followedBy(stay, arrive(stay.visit, journey));
  const next = {
    ...context,
    visit,
    summary: summary ? { content: summary, forMs: SUMMARY_MS } : context.summary,
  };
  return lookAhead({ context: next, effects }, journey);
}

function stayOrLeave(visit: Visit, { zones, vehicleClass, move }: Journey): VisitStep {
  const course = zones.get(visit.zone.id);
  // A checkpoint can outlive the zone list that it was made with.
  if (course?.facts.lengthM !== visit.zone.lengthM) return NO_VISIT;

  const current = move.clockStepMs === 0 ? visit : shiftVisit(visit, move.clockStepMs);
  const step = continueVisit(current, settingOf(course, vehicleClass), move);
  const successor = step.exit && findSuccessor(zones, course);
  if (!step.exit || !successor) return step;

  // The car is known to be on this road, so the zone after a shared camera needs no trial.
  const setting = settingOf(successor, vehicleClass);
  const next = visitFromEntry(setting, handOver(step.exit, course, successor));
  const entered = confirmVisit(next, setting, move.to.at);
  return followedBy(followedBy(step, entered), continueVisit(entered.visit, setting, move));
}

function arrive(visit: Visit | null, { zones, vehicleClass, move }: Journey): VisitStep | null {
  if (isMeasured(visit) && !visit?.progress.astray) return null;

  const entry = findEntry(zones, move);
  if (entry) {
    const setting = settingOf(entry.course, vehicleClass);
    return continueVisit(visitFromEntry(setting, entry.crossing), setting, move);
  }
  if (visit) return null;

  const { from, to } = move;
  const isCrawling = (to.speedMps ?? 0) < CRAWL_MPS;
  const travelDeg = isCrawling ? bearingOf(vectorBetween(from, to)) : to.headingDeg;
  const road = travelDeg !== null && findRoad(zones, to, travelDeg);
  return road
    ? { visit: visitFromRoad(road.course, to.at, road.position.alongM - to.leadM), effects: [] }
    : null;
}

function lookAhead({ context, effects }: Step, { zones, move }: Journey): Step {
  const { visit } = context;
  if (visit?.pass) {
    // From the camera on, the zone ahead is this one, also while its entry is being confirmed.
    const surroundings = {
      nearestM: 0,
      ahead: visit.trial && { zone: visit.zone, distanceM: 0, isImminent: false },
    };
    return { context: { ...context, surroundings, announcedZoneId: null }, effects };
  }

  const surroundings = survey(zones, move.to);
  const { ahead, nearestM } = surroundings;
  if (ahead?.isImminent && ahead.zone.id !== context.announcedZoneId) {
    const notice = say({ kind: 'approach' }, move.to.at);
    return {
      context: { ...context, surroundings, announcedZoneId: ahead.zone.id },
      effects: [...effects, notice],
    };
  }

  const hasDrivenAway = !ahead?.isImminent && (nearestM ?? Infinity) > APPROACH_M;
  const announcedZoneId = hasDrivenAway ? null : context.announcedZoneId;
  return { context: { ...context, surroundings, announcedZoneId }, effects };
}
