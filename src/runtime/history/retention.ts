import { subMonths } from 'date-fns/subMonths';

import type { History } from './history';
import type { DevicePort } from '../ports';
import { createSerial } from '../serial';
import { selectTripIds } from './tripTable';
import { LEAP_MS, trustedNow } from './trustedClock';
import { RETENTION_MONTHS, settingsSchema } from '../settings/schema';
import type { Settings } from '../settings/settings';
import type { Database } from '../storage/port';
import type { Storage } from '../storage/storage';

/**
 * Older than the cutoff (?1). A trip that is dated far before that (?2), though it was saved after
 * one that lies between the cutoff and now (?3), got its date from a wrong clock and is spared.
 */
const EXPIRED = `entryAt < ?1 AND (entryAt >= ?2 OR number <= ifnull(
  (SELECT min(number) FROM trips WHERE entryAt BETWEEN ?1 AND ?3), number))`;

/** Deletes the trips that are older than the driver chose to keep. */
export class Retention {
  private readonly inTurn = createSerial();

  constructor(
    private readonly history: History,
    private readonly storage: Storage,
    private readonly settings: Settings,
    private readonly device: DevicePort,
  ) {
    settings.state.subscribe((values, before) => {
      if (values.retentionMonths === before.retentionMonths) return;
      // At once, since the purge may meet the failure that has kept them unsaved.
      if (values.retentionMonths === 0) history.unsaved.clear();
      void this.purge();
    });
    // A phone can keep the app alive for weeks without launching it again.
    device.onForeground(() => void this.purge());
  }

  /** A purge that fails is logged, and the next one makes up for it. */
  purge(): Promise<void> {
    return this.inTurn(async () => {
      await this.settings.save();
      const months = await this.storage.read(storedMonths);
      if (months === undefined) return;
      await (months === 0 ? this.history.deleteAll() : this.purgeOlderThan(months));
    }).catch(this.device.log);
  }

  private async purgeOlderThan(months: number): Promise<void> {
    const expired = await this.storage.write(async (database) => {
      const now = await trustedNow(database, this.device.now());
      const cutoff = subMonths(now, months).getTime();
      return selectTripIds(database, EXPIRED, [cutoff, cutoff - LEAP_MS, now]);
    });
    await this.history.erase(expired);
  }
}

/**
 * Undefined if the stored value is invalid. `Settings` would give the default for that, and for
 * a failed read too, which is no ground for deleting anything.
 */
async function storedMonths(database: Database): Promise<number | undefined> {
  const [row] = await database.getAllAsync<{ json: string }>(
    "SELECT json FROM settings WHERE name = 'retentionMonths'",
    [],
  );
  if (!row) return settingsSchema.parse({}).retentionMonths;
  return RETENTION_MONTHS.find((months) => JSON.stringify(months) === row.json);
}
