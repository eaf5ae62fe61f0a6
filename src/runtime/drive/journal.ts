import * as z from 'zod';

import { CHECKPOINT_VERSION, type Checkpoint, type Session, type TripSample } from '@/engine';

import type { DriveObserver, DriveUpdate } from './observer';
import { TripAssembler } from './tripAssembler';
import type { History } from '../history/history';
import { insertTrip, type TripRecord } from '../history/tripTable';
import type { Settings } from '../settings/settings';
import { readDocument, writeDocument } from '../storage/documents';
import type { Storage } from '../storage/storage';

const checkpointSchema = z.object({
  version: z.literal(CHECKPOINT_VERSION),
  context: z.looseObject({ now: z.number() }),
});
const isCheckpoint = (json: unknown): json is Checkpoint =>
  checkpointSchema.safeParse(json).success;

/**
 * Keeps the session on disk. The checkpoint, the new samples and any finished trip go in one
 * transaction, so a process that is killed at any moment comes back to a consistent state. What a
 * failed write held goes into the next one.
 */
export class Journal implements DriveObserver {
  private readonly assembler = new TripAssembler();
  private unsavedTrips: TripRecord[] = [];
  /** Which pass's samples the database holds, and how many. */
  private stored: { samples: TripSample[]; count: number } = { samples: [], count: 0 };

  constructor(
    private readonly session: Session,
    private readonly storage: Storage,
    private readonly history: History,
    private readonly settings: Settings,
  ) {}

  /** The session that an earlier process left running, if any. */
  async recover(): Promise<Checkpoint | null> {
    return this.storage.read(async (database) => {
      const checkpoint = await readDocument(database, 'checkpoint');
      if (!isCheckpoint(checkpoint)) return null;

      const rows = await database.getAllAsync<{ json: string }>(
        'SELECT json FROM passSamples ORDER BY tOffsetS',
        [],
      );
      const samples = rows.map(({ json }) => JSON.parse(json) as TripSample);
      this.assembler.samples = samples;
      this.stored = { samples, count: samples.length };
      return checkpoint;
    });
  }

  async observe({ now, view, effects }: DriveUpdate): Promise<void> {
    for (const effect of effects) {
      const record = this.assembler.take(effect);
      if (!record) continue;
      this.history.recent = { ...record, isPractice: false };
      this.unsavedTrips.push(record);
    }
    if (view.state === 'off') this.assembler.samples = [];
    if (this.settings.values.retentionMonths === 0) this.unsavedTrips = [];

    const { checkpoint } = this.session;
    const { samples } = this.assembler;
    const count = samples.length;
    const trips = [...this.unsavedTrips];
    await this.storage.write(async (database) => {
      for (const record of trips) await insertTrip(database, record, now);

      const isSamePass = samples === this.stored.samples;
      if (!isSamePass) await database.runAsync('DELETE FROM passSamples', []);
      const added = samples.slice(isSamePass ? this.stored.count : 0, count);
      if (added.length > 0) {
        await database.runAsync(
          "REPLACE INTO passSamples SELECT value ->> 'tOffsetS', value FROM json_each(?)",
          [JSON.stringify(added)],
        );
      }
      await writeDocument(database, 'checkpoint', checkpoint);
    });

    this.stored = { samples, count };
    if (trips.length === 0) return;
    this.unsavedTrips = this.unsavedTrips.filter((record) => !trips.includes(record));
    this.history.noteChange();
  }
}
