/** Feeds fixes to the engine, and notes what a driver would see and hear. */

import {
  createPlayback,
  SECOND_MS,
  Session,
  ZoneIndex,
  type Alert,
  type Fix,
  type PlaybackStep,
  type RunningDriveView,
  type Timestamp,
  type Trip,
  type VehicleClass,
  type Zone,
} from '@/engine';

import type { Reading } from './receiver';

/** A phone has a clock of its own, which ticks in a gap too. A log has only the fixes' times. */
export type Medium = 'phone' | 'log';

export interface Moment {
  /** The true time. */
  at: Timestamp;
  alerts: Alert[];
  trips: Trip[];
  /** Null unless a fix came and was believed. */
  view: RunningDriveView | null;
}

const TICK_MS = 5 * SECOND_MS;
const indexes = new WeakMap<readonly Zone[], ZoneIndex>();

function indexOf(zones: readonly Zone[]): ZoneIndex {
  const index = indexes.get(zones) ?? new ZoneIndex(zones);
  indexes.set(zones, index);
  return index;
}

const reported = ({ at, lat, lon, speedMps, headingDeg, accuracyM }: Reading): Fix => ({
  at,
  lat,
  lon,
  speedMps,
  headingDeg,
  accuracyM,
});

function momentOf(at: Timestamp, { effects, view }: PlaybackStep): Moment {
  const moment: Moment = { at, alerts: [], trips: [], view };
  for (const effect of effects) {
    if (effect.type === 'fault') throw effect.error;
    if (effect.type === 'alert') moment.alerts.push(effect.alert);
    if (effect.type === 'trip') moment.trips.push(effect.trip);
  }
  return moment;
}

/** A new session. Each fix gives the moments since the fix before it, its own last. */
export function createListener(
  zones: readonly Zone[],
  vehicleClass: VehicleClass,
  medium: Medium = 'phone',
): (fix: Reading) => Moment[] {
  const index = indexOf(zones);
  if (medium === 'log') {
    const play = createPlayback(index, vehicleClass);
    return (fix) => [momentOf(fix.takenAt, play(reported(fix)))];
  }

  const session = new Session();
  let now: Timestamp | undefined;
  let believedAt: Timestamp | null = null;
  return (fix) => {
    if (now === undefined) {
      now = fix.takenAt;
      session.send(
        { type: 'start', at: now, options: { vehicleClass, autoStopHours: null } },
        index,
      );
    }
    const moments: Moment[] = [];
    for (let at = now + TICK_MS; at < fix.takenAt; at += TICK_MS) {
      moments.push(
        momentOf(at, { effects: session.send({ type: 'tick', at }, index), view: null }),
      );
    }

    now = Math.max(now, fix.takenAt);
    const effects = session.send({ type: 'fix', at: now, fix: reported(fix) }, index);
    const shown = session.view;
    const view = shown.state === 'off' || shown.fixAt === believedAt ? null : shown;
    believedAt = view?.fixAt ?? believedAt;
    return [...moments, momentOf(now, { effects, view })];
  };
}
