import type { Fix, RunningDriveView, SessionEffect } from '../types';
import { Session } from './session';
import type { VehicleClass } from '../zones/limits';
import type { ZoneIndex } from '../zones/zoneIndex';

export interface PlaybackStep {
  effects: SessionEffect[];
  /** What the driver would see after this fix. Null if the fix was dropped. */
  view: RunningDriveView | null;
}

/** A new session for recorded fixes, whose own times stand in for the device's clock. */
export function createPlayback(
  zones: ZoneIndex,
  vehicleClass: VehicleClass,
): (fix: Fix) => PlaybackStep {
  const session = new Session();
  let now: number | undefined;
  let acceptedAt: number | null = null;

  return (fix) => {
    if (now === undefined) {
      session.send(
        { type: 'start', at: fix.at, options: { vehicleClass, autoStopHours: null } },
        zones,
      );
    }
    // The clock runs by the steps between accepted fixes, so that a late fix does not set it back.
    const at = (now ?? fix.at) + Math.max(0, fix.at - (acceptedAt ?? fix.at));
    const effects = session.send({ type: 'fix', at, fix }, zones);
    for (const effect of effects) if (effect.type === 'fault') throw effect.error;
    const { view } = session;
    now ??= at;
    if (view.state === 'off' || view.fixAt === acceptedAt) return { effects, view: null };

    now = at;
    acceptedAt = view.fixAt;
    return { effects, view };
  };
}
