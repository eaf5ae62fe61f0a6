import { Session } from './session';
import { BLIND_MS } from '../advise/notices';
import type { Fix, RunningDriveView, SessionEffect } from '../types';
import type { VehicleClass } from '../zones/limits';
import type { ZoneIndex } from '../zones/zoneIndex';

export interface PlaybackStep {
  effects: SessionEffect[];
  /** What the driver would see after this fix. Null if the fix was not believed at once. */
  view: RunningDriveView | null;
}

/** A new session for recorded fixes, whose own times stand in for the device's clock. */
export function createPlayback(
  zones: ZoneIndex,
  vehicleClass: VehicleClass,
): (fix: Fix) => PlaybackStep {
  const session = new Session();
  const options = { vehicleClass, autoStopHours: null };
  let now: number | undefined;
  let acceptedAt: number | null = null;

  return (fix) => {
    now ??= fix.at;
    if (!session.isRunning) session.send({ type: 'start', at: now, options }, zones);

    // The clock runs by the steps between accepted fixes, so that a late fix does not set it back.
    const waitMs = Math.max(0, fix.at - (acceptedAt ?? fix.at));
    const effects: SessionEffect[] = [];
    for (const blindMs of [BLIND_MS.nearZone, BLIND_MS.elsewhere]) {
      const at = now + blindMs;
      const isInGap = blindMs < waitMs && at > (session.checkpoint?.context.now ?? at);
      if (isInGap) effects.push(...session.send({ type: 'tick', at }, zones));
    }
    effects.push(...session.send({ type: 'fix', at: now + waitMs, fix }, zones));
    for (const effect of effects) if (effect.type === 'fault') throw effect.error;

    const { view } = session;
    if (view.state === 'off' || view.fixAt === acceptedAt) return { effects, view: null };
    now += waitMs;
    acceptedAt = view.fixAt;
    return { effects, view };
  };
}
