import type { SnapshotFrom } from 'xstate';

import type { DriveView } from '../types';
import { toKmh } from '../units';
import type { sessionMachine } from './machine';
import { gpsIntervalOf } from './pacing';
import { NEARBY_M } from './surroundings';
import { isInCoverage } from '../zones/coverage';

export type SessionSnapshot = SnapshotFrom<typeof sessionMachine>;

export function selectView({ value, context }: SessionSnapshot): DriveView {
  if (value === 'off') return { state: 'off', wasAutoStopped: context.wasAutoStopped };

  const { visit, freshForMs, options } = context;
  const last = context.track.trail?.last;
  const speedMps = last?.speedMps ?? null;
  const common = {
    signal: freshForMs === 0 ? 'stale' : last ? 'live' : 'waiting',
    staleAt: context.now + freshForMs,
    fixAt: context.fixAt,
    position: last ? { lat: last.lat, lon: last.lon, headingDeg: last.headingDeg } : null,
    speedKmh: speedMps === null ? null : toKmh(speedMps),
    gpsIntervalS: gpsIntervalOf(context),
    summary: context.summary?.content ?? null,
  } as const;

  if (visit && !visit.trial) {
    const { zone, pass } = visit;
    const limitKmh = zone.limits[options.vehicleClass];
    return pass
      ? { state: 'inZone', zone, limitKmh, figures: pass.figures, ...common }
      : {
          state: 'notMeasured',
          zone,
          limitKmh,
          remainingM: Math.max(0, zone.lengthM - visit.progress.alongM),
          ...common,
        };
  }

  const ahead = context.surroundings?.ahead;
  return {
    state: value.running === 'approaching' ? 'approaching' : 'idle',
    isInCoverage: !last || isInCoverage(last),
    ahead: ahead
      ? {
          zone: ahead.zone,
          limitKmh: ahead.zone.limits[options.vehicleClass],
          distanceM: ahead.distanceM,
          isNearby: ahead.distanceM <= NEARBY_M,
        }
      : null,
    ...common,
  };
}
