/**
 * The engine is this one pure function: a context and an event go in, and a new context and effects
 * come out. It has no clock, randomness or I/O. A fix answers four questions in turn, each in a
 * folder that never calls a later one:
 *
 * 1. `believe/`: can it be true? What cannot is no fix, and leaves a gap. Out come the car's moves.
 * 2. `place/`: where, on which zone, is the car? A camera is timed between two believed fixes, and an
 *    entry is remembered while the car is off the line. Out come road events.
 * 3. `measure/`: what will the cameras measure? Out come the pass, its samples and at last its trip.
 * 4. `advise/`: what should the driver be told? One who does as told ends under the limit, one who
 *    keeps to it is never warned, and the end of every pass is spoken. Out come alerts.
 *
 * `session/` is the shell: the passing of time, the view, checkpoints and the five states.
 */

import { guide, NO_GUIDANCE } from './advise/guidance';
import {
  announce,
  NOTHING_TOLD,
  noticeBlindness,
  noticeSight,
  type Noticed,
} from './advise/notices';
import { believe, type Move } from './believe/belief';
import { clean, isPoor, type CleanFix } from './believe/fix';
import { canReach } from './believe/run';
import { measure, termsOf } from './measure/pass';
import { tripOf } from './measure/trip';
import { estimate } from './place/estimate';
import { follow } from './place/follow';
import { isConfirmed, isMeasured, type Placed, type RoadEvent } from './place/place';
import { survey } from './place/surroundings';
import { newContext, type SessionContext } from './session/context';
import {
  FRESH_MS,
  gpsIntervalOf,
  hasLeftRest,
  isAutoStopDue,
  passTime,
  SUMMARY_MS,
} from './session/pacing';
import type { AlertContent, SessionEffect, SessionEvent, SessionOptions } from './types';
import { HOUR_MS, type Timestamp } from './units';
import type { ZoneIndex } from './zones/zoneIndex';

export interface Reduced {
  /** Null while the session is off. */
  context: SessionContext | null;
  effects: SessionEffect[];
}

/** One event's work in progress. Its context is a fresh copy, whose parts are replaced in turn. */
interface Draft {
  context: SessionContext;
  effects: SessionEffect[];
  zones: ZoneIndex;
  /** The time that alerts carry. */
  at: Timestamp;
}

/** Old receivers date their fixes 1,024 weeks back. No time zone explains more than this. */
const WRONG_DATE_MS = 24 * HOUR_MS;

export function reduce(
  before: SessionContext | null,
  event: SessionEvent,
  zones: ZoneIndex,
): Reduced {
  if (!before || event.type === 'stop') {
    const context = event.type === 'start' ? newContext(event.options, event.at) : null;
    return { context, effects: [] };
  }

  const context = passTime(before, event.at);
  const fix = event.type === 'fix' ? clean(event.fix) : null;
  const draft: Draft = { context, effects: [], zones, at: fix?.at ?? event.at };
  if (event.type === 'configure') configure(draft, event.options);
  else if (!fix) goWithout(draft);
  else if (isPoor(fix)) takePoorFix(draft, fix);
  else takeFix(draft, fix);

  if (!isAutoStopDue(context)) return { context, effects: draft.effects };
  return { context: null, effects: [{ type: 'alert', alert: { kind: 'autoStop', at: event.at } }] };
}

function takeFix(draft: Draft, fix: CleanFix): void {
  const { context, zones } = draft;
  const { belief, moves } = believe(context.belief, fix, context.now, gpsIntervalOf(context));
  context.belief = belief;
  if (!belief.reading || moves.length === 0) {
    goWithout(draft);
    return;
  }

  context.blindForMs = 0;
  for (const move of moves) takeMove(draft, move);
  context.surroundings = isConfirmed(context.place)
    ? null
    : survey(context.surroundings, belief.reading, zones);
  context.fixAt = fix.at;
  context.freshMs = FRESH_MS[gpsIntervalOf(context)];

  tell(draft, noticeSight(context));
  adviseSpeed(draft);
}

function takeMove(draft: Draft, move: Move): void {
  const { context, zones } = draft;
  takePlace(draft, follow(context.place, move, zones));
  if (hasLeftRest(context, move)) {
    context.restingPlace = { lat: move.to.lat, lon: move.to.lon };
    context.stillForMs = 0;
  }
}

function takePoorFix(draft: Draft, fix: CleanFix): void {
  const { context, zones } = draft;
  const { run } = context.belief;
  if (fix.at <= (context.fixAt ?? -Infinity) || (run && !canReach(run, fix))) {
    goWithout(draft);
    return;
  }

  const estimated = estimate(context, fix, zones);
  context.fixAt = fix.at;
  goWithout(draft, estimated.hasMissedCamera);
  takePlace(draft, estimated);
}

function goWithout(draft: Draft, hasMissedCamera = false): void {
  tell(draft, noticeBlindness(draft.context, hasMissedCamera));
}

function takePlace(draft: Draft, { place, events }: Placed): void {
  const { context } = draft;
  for (const event of events) takeRoadEvent(draft, event);
  context.place = place;
  if (!place.entry) context.pass = null;
}

function takeRoadEvent(draft: Draft, event: RoadEvent): void {
  const { context, effects } = draft;
  const { kind, course } = event;
  const { vehicleClass } = context.options;
  const { pass, samples } = measure(context.pass, event);
  context.pass = pass;
  if (samples.length > 0) effects.push({ type: 'samples', samples });
  if (kind === 'entered') context.guidance = NO_GUIDANCE;

  let alert = announce(event, vehicleClass);
  if (kind === 'exited' && pass) {
    const dateErrorMs = context.now - draft.at;
    const shiftMs =
      context.belief.clockMs + (Math.abs(dateErrorMs) > WRONG_DATE_MS ? dateErrorMs : 0);
    const trip = tripOf({ ...pass, entryAt: pass.entryAt + shiftMs }, course.facts, vehicleClass);
    effects.push({ type: 'trip', trip });
    context.summary = { content: { kind: 'completed', trip }, forMs: SUMMARY_MS };
    alert = { kind: 'exit', avgKmh: Math.round(trip.avgKmh), result: trip.result };
  } else if (kind === 'left' || kind === 'exitUnseen') {
    context.summary = { content: { kind, zone: course.facts }, forMs: SUMMARY_MS };
  }
  // News that a believed fix brings also tells the driver that the app can see again.
  if (alert) tell(draft, { told: context.blindForMs > 0 ? context.told : NOTHING_TOLD, alert });
}

function adviseSpeed(draft: Draft): void {
  const { context, zones } = draft;
  const { place, pass, options } = context;
  const course = zones.withKey(place.visit?.zoneKey);
  if (!course || !pass || !isMeasured(place)) return;

  const { guidance, alert } = guide(context.guidance, pass, termsOf(course, options.vehicleClass));
  context.guidance = guidance;
  say(draft, alert);
}

function configure(draft: Draft, options: SessionOptions): void {
  const { context } = draft;
  const isSameVehicle = options.vehicleClass === context.options.vehicleClass;
  context.options = options;
  if (isSameVehicle) return;
  context.guidance = NO_GUIDANCE;
  adviseSpeed({ ...draft, at: context.fixAt ?? draft.at });
}

function tell(draft: Draft, { told, alert }: Noticed): void {
  const { context } = draft;
  context.told = told;
  // Silence after "measuring again" would mean that all is well, so a warning is given anew.
  if (alert?.kind === 'resumed') context.guidance = { ...context.guidance, warning: null };
  say(draft, alert);
}

function say({ effects, at }: Draft, content: AlertContent | undefined): void {
  if (content) effects.push({ type: 'alert', alert: { ...content, at } });
}
