import {
  createPlayback,
  type Alert,
  type RunningDriveView,
  type Timestamp,
  type VehicleClass,
  type ZoneIndex,
  isInCoverage,
} from '@/engine';

import type { DateOrder } from './log/day';
import { readLog } from './log/readLog';
import { Visits, type Visit } from './visits';

/** What the driver saw and heard at one accepted fix. */
export interface Tick {
  at: Timestamp;
  view: RunningDriveView;
  alerts: Alert[];
}

export interface ReplayOptions {
  zones: ZoneIndex;
  vehicleClass: VehicleClass;
  dateOrder?: DateOrder;
  onTick?: (tick: Tick) => void;
}

export interface FixTally {
  count: number;
  droppedCount: number;
  /** The times of the first and the last accepted fix. */
  period: { from: Timestamp; to: Timestamp } | null;
  isAnyInCoverage: boolean;
  /** Whether some fix was accurate enough to place the car on a road. */
  isAnyGood: boolean;
}

export interface Report {
  visits: Visit[];
  alerts: Alert[];
  fixes: FixTally;
  /** What was skipped or assumed in reading the log. */
  warnings: string[];
}

/**
 * Feeds every fix of a log, in file order, to a new session.
 * @throws {InputError} if the log cannot be used, which may only show at its end.
 */
export async function replay(
  text: AsyncIterable<string>,
  { zones, vehicleClass, dateOrder, onTick }: ReplayOptions,
): Promise<Report> {
  const play = createPlayback(zones, vehicleClass);
  const visits = new Visits();
  const alerts: Alert[] = [];
  const fixes: FixTally = {
    count: 0,
    droppedCount: 0,
    period: null,
    isAnyInCoverage: false,
    isAnyGood: false,
  };

  const warnings = await readLog(text, dateOrder, (fix) => {
    const { effects, view } = play(fix);
    const earlierAlertCount = alerts.length;
    for (const effect of effects) {
      if (effect.type === 'alert') alerts.push(effect.alert);
      if (effect.type === 'trip') visits.complete(effect.trip);
    }

    fixes.count += 1;
    fixes.isAnyInCoverage ||= isInCoverage(fix);
    if (!view) {
      fixes.droppedCount += 1;
      return;
    }

    fixes.period = { from: fixes.period?.from ?? fix.at, to: fix.at };
    fixes.isAnyGood ||= view.position !== null;
    visits.follow(view, fix.at);
    onTick?.({ at: fix.at, view, alerts: alerts.slice(earlierAlertCount) });
  });

  return { visits: visits.end(), alerts, fixes, warnings };
}
