import {
  createPlayback,
  type Alert,
  type RunningDriveView,
  type Timestamp,
  type VehicleClass,
  type ZoneIndex,
  isInCoverage,
} from '@/engine';

import { rolloverWarnings, sparseWarning } from './doubts';
import { Gaps } from './gaps';
import type { DateOrder } from './log/day';
import { readLog } from './log/readLog';
import { Visits, type Visit } from './visits';

/** What the driver saw and heard at one fix. */
export interface Tick {
  at: Timestamp;
  /** Null if the fix was dropped, and yet something was said. */
  view: RunningDriveView | null;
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
  /** The times of the earliest and the latest accepted fix. */
  period: { from: Timestamp; to: Timestamp } | null;
  isAnyInCoverage: boolean;
  /** Whether some fix was accurate enough to place the car on a road. */
  isAnyGood: boolean;
  /** Whether long gaps may be why passes are missing. */
  isSparse: boolean;
  /** When the app would have said that it had no usable fixes, unless a pass went on later. */
  blindAts: Timestamp[];
}

export interface Report {
  visits: Visit[];
  alerts: Alert[];
  fixes: FixTally;
  /** What was skipped or assumed in reading the log. */
  warnings: string[];
}

const isBlind = (alert: Alert): boolean => alert.kind === 'notMeasured' && alert.cause === 'blind';

/**
 * Feeds every fix of a log, in file order, to a new session.
 * @throws {InputError} if the log cannot be used, which may only show at its end.
 */
export async function replay(
  text: AsyncIterable<string>,
  { zones, vehicleClass, dateOrder, onTick }: ReplayOptions,
): Promise<Report> {
  let play = createPlayback(zones, vehicleClass);
  const visits = new Visits();
  const gaps = new Gaps();
  const alerts: Alert[] = [];
  const afterPause = new Set<Alert>();
  const fixes: FixTally = {
    count: 0,
    droppedCount: 0,
    period: null,
    isAnyInCoverage: false,
    isAnyGood: false,
    isSparse: false,
    blindAts: [],
  };

  const warnings = await readLog(text, dateOrder, (fix) => {
    if (fix.opensEarlierDrive) {
      visits.end();
      play = createPlayback(zones, vehicleClass);
    }
    const { effects, view } = play(fix);
    const spoken = effects.flatMap((effect) => (effect.type === 'alert' ? effect.alert : []));
    for (const effect of effects) if (effect.type === 'trip') visits.complete(effect.trip);
    for (const alert of spoken) visits.hear(alert);
    alerts.push(...spoken);
    if (view || spoken.length > 0) onTick?.({ at: fix.at, view, alerts: spoken });

    gaps.add(fix);
    if (gaps.hasPaused) for (const alert of spoken) afterPause.add(alert);
    fixes.count += 1;
    fixes.isAnyInCoverage ||= isInCoverage(fix);
    if (!view) {
      fixes.droppedCount += 1;
      return;
    }

    const { from = fix.at, to = fix.at } = fixes.period ?? {};
    fixes.period = { from: Math.min(from, fix.at), to: Math.max(to, fix.at) };
    fixes.isAnyGood ||= view.position !== null;
    visits.follow(view, fix.at);
  });

  fixes.blindAts = alerts
    .filter(
      (alert, index) =>
        isBlind(alert) && !afterPause.has(alert) && alerts[index + 1]?.kind !== 'resumed',
    )
    .map(({ at }) => at);
  const visited = visits.end();
  fixes.isSparse = visited.some(({ trip }) => trip) ? gaps.areMostOfDrive : gaps.couldHideZone;
  if (fixes.isSparse) warnings.push(sparseWarning(gaps));
  warnings.push(...rolloverWarnings(visited, Date.now()));
  return { visits: visited, alerts, fixes, warnings };
}
