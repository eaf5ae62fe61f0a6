import { addMonths } from 'date-fns/addMonths';
import { subMonths } from 'date-fns/subMonths';

import { DAY_MS, type Timestamp, type Trip } from '@/engine';

import type { History } from './history';
import type { DevicePort } from '../ports';
import { createSerial } from '../serial';
import { selectTripIds } from './tripTable';
import type { Settings } from '../settings/settings';
import { readRetentionMonths } from '../settings/settingsTable';
import type { Database } from '../storage/port';
import type { Storage } from '../storage/storage';

/** Time to notice a wrong date on the phone, or a wrong choice in Settings. */
const GRACE_MS = 7 * DAY_MS;
/** Still shown, though it began before the cutoff (?1). */
const NEWLY_EXPIRED = 'hiddenAt IS NULL AND entryAt < ?1 AND NOT isKept';

export const expiryOf = ({ entryAt }: Trip, months: number): Timestamp =>
  addMonths(entryAt, months).getTime();

/**
 * A trip that is older than the driver chose is hidden at once, and erased a week later if it is
 * still too old. Until then a corrected clock or a longer period brings it back.
 */
export class Retention {
  private readonly inTurn = createSerial();

  constructor(
    private readonly history: History,
    private readonly storage: Storage,
    private readonly settings: Settings,
    private readonly device: DevicePort,
  ) {
    settings.state.subscribe((values, before) => {
      if (values.retentionMonths !== before.retentionMonths) void this.purge();
    });
    // A phone can keep the app alive for weeks without launching it again.
    device.onForeground(() => void this.purge());
  }

  /** A trip that began before this has expired, unless it is kept. */
  private cutoffFor(months: number): Timestamp {
    return subMonths(this.device.now(), months).getTime();
  }

  /** How many trips would leave the history if the driver chose so many months, or none. */
  async countLeaving(months: number): Promise<number> {
    const ids = await this.storage.read((database) =>
      months === 0
        ? selectTripIds(database, 'hiddenAt IS NULL')
        : selectTripIds(database, NEWLY_EXPIRED, [this.cutoffFor(months)]),
    );
    return ids.length;
  }

  /** A purge that fails is logged, and the next one makes up for it. */
  purge(): Promise<void> {
    return this.inTurn(async () => {
      await this.settings.save();
      const months = await this.storage.read(readRetentionMonths);
      if (months === undefined) return;
      await (months === 0 ? this.history.deleteAll() : this.purgeOlderThan(months));
    }).catch(this.device.log);
  }

  private async purgeOlderThan(months: number): Promise<void> {
    const now = Math.round(this.device.now());
    const cutoff = this.cutoffFor(months);
    const { hasChanged, overdue } = await this.storage.write(async (database) => ({
      hasChanged: await hideExpired(database, cutoff, now),
      overdue: await selectTripIds(database, 'hiddenAt <= ?', [now - GRACE_MS]),
    }));
    if (hasChanged) this.history.noteChange();
    await this.history.erase(overdue);
  }
}

/** Leaves hidden exactly the trips that have expired. Gives whether any came or went. */
async function hideExpired(
  database: Database,
  cutoff: Timestamp,
  now: Timestamp,
): Promise<boolean> {
  const shown = await database.runAsync(
    'UPDATE trips INDEXED BY tripsByTime SET hiddenAt = NULL WHERE hiddenAt > 0 AND entryAt >= ?',
    [cutoff],
  );
  // A trip that a clock hid in the future would otherwise wait for that date.
  await database.runAsync('UPDATE trips SET hiddenAt = ?1 WHERE hiddenAt > ?1', [now]);
  const hidden = await database.runAsync(`UPDATE trips SET hiddenAt = ?2 WHERE ${NEWLY_EXPIRED}`, [
    cutoff,
    now,
  ]);
  return shown.changes + hidden.changes > 0;
}
