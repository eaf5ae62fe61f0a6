/** What each event does to a running session. Every step is a pure function. */

import { isPoor, normalise } from '../fixes/fix';
import { trackFix } from '../fixes/track';
import { rejudgePass } from '../pass/pass';
import type { Fix, SessionOptions } from '../types';
import { newContext, type SessionContext, type Step } from './context';
import { refresh } from './pacing';
import { travel } from './travel';
import { settingOf } from './visit';
import { estimateVisit } from './visitSteps';
import type { ZoneIndex } from '../zones/zoneIndex';

/** One fix can be at fault. After this many in a row, it is the session's own state. */
const MAX_FAULTS = 3;

/**
 * An exception would stop the actor for good, and the app with it. Instead the fix is dropped, and
 * a session that keeps failing begins afresh, which reads "Not measured" in a zone.
 */
export function takeFix(context: SessionContext, zones: ZoneIndex, fix: Fix): Step {
  try {
    return applyFix(context, zones, fix);
  } catch (error) {
    const faults = context.faults + 1;
    return {
      context:
        faults < MAX_FAULTS ? { ...context, faults } : newContext(context.options, context.now),
      effects: [{ type: 'fault', error }],
    };
  }
}

function applyFix(context: SessionContext, zones: ZoneIndex, reported: Fix): Step {
  const fix = normalise(reported);
  if (!fix) return { context, effects: [] };
  if (isPoor(fix)) return { context: takePoorFix(context, zones, fix), effects: [] };

  const { track, move } = trackFix(context.track, fix, context.now);
  if (!move) return { context: { ...context, track }, effects: [] };

  const step = travel({ ...context, track, fixAt: fix.at, faults: 0 }, zones, move);
  return { context: refresh(step.context, move), effects: step.effects };
}

/** A poor fix decides nothing. It only keeps the figures moving until a good one comes. */
function takePoorFix(
  context: SessionContext,
  zones: ZoneIndex,
  fix: Fix & { accuracyM: number },
): SessionContext {
  const { visit, fixAt, options } = context;
  if (fixAt !== null && fix.at <= fixAt) return context;

  const course = visit && zones.get(visit.zone.id);
  if (!course) return { ...context, fixAt: fix.at };
  const setting = settingOf(course, options.vehicleClass);
  return { ...context, fixAt: fix.at, visit: estimateVisit(visit, setting, fix, fix.accuracyM) };
}

export function configure(
  context: SessionContext,
  zones: ZoneIndex,
  options: SessionOptions,
): SessionContext {
  const { visit } = context;
  const course = visit && zones.get(visit.zone.id);
  if (!course || !visit.pass || options.vehicleClass === context.options.vehicleClass) {
    return { ...context, options };
  }
  const pass = rejudgePass(visit.pass, settingOf(course, options.vehicleClass).terms);
  return { ...context, options, visit: { ...visit, pass } };
}
