import { SECOND_MS, type Checkpoint, type Session, type TripSample } from '@/engine';

import type { DriveObserver, DriveUpdate } from './observer';
import { TripAssembler } from './tripAssembler';
import type { History } from '../history/history';
import { insertTrip, type TripRecord } from '../history/tripTable';
import type { DevicePort } from '../ports';
import type { Settings } from '../settings/settings';
import { readDocument, writeDocument } from '../storage/documents';
import type { Storage } from '../storage/storage';

/** After Stop there is no next fix to bring another try. */
const RETRY_MS = 10 * SECOND_MS;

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
  /** The last checkpoint that called for a write. While none has, the stored one is left alone. */
  private noted: Checkpoint | null = null;
  private isBehind = false;
  private isWriting = false;
  private retry: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly session: Session,
    private readonly storage: Storage,
    private readonly history: History,
    private readonly settings: Settings,
    private readonly device: DevicePort,
  ) {}

  /** What an earlier process left. The checkpoint is null if it left no session running. */
  read(): Promise<{ checkpoint: unknown; samples: TripSample[] }> {
    return this.storage.read(async (database) => {
      const checkpoint = (await readDocument(database, 'checkpoint')) ?? null;
      const rows = await database.getAllAsync<{ json: string }>(
        'SELECT json FROM passSamples WHERE json_valid(json) ORDER BY tOffsetS',
        [],
      );
      return { checkpoint, samples: rows.map(({ json }) => JSON.parse(json) as TripSample) };
    });
  }

  /** Takes up the samples that `read` gave, for the pass that is being resumed. */
  carryOn(samples: TripSample[]): void {
    this.assembler.samples = samples;
    this.stored = { samples, count: samples.length };
  }

  /** Has the next update overwrite what an earlier process left. */
  discard(): void {
    this.isBehind = true;
  }

  observe(update: DriveUpdate): Promise<void> | undefined {
    for (const effect of update.effects) {
      const record = this.assembler.take(effect);
      if (!record) continue;
      this.history.recent = { ...record, isPractice: false };
      this.unsavedTrips.push(record);
    }
    if (update.view.state === 'off') this.assembler.samples = [];

    const { checkpoint } = this.session;
    if (isNews(update, checkpoint, this.noted)) {
      this.noted = checkpoint;
      this.isBehind = true;
    }
    return this.isBehind ? this.catchUp() : undefined;
  }

  /** Updates that come during a write share the next one, so a slow disk builds no queue. */
  private async catchUp(): Promise<void> {
    if (this.isWriting) return;
    this.isWriting = true;
    try {
      while (this.isBehind) {
        this.isBehind = false;
        await this.write();
      }
    } catch (error) {
      this.device.log(error);
      this.isBehind = true;
      clearTimeout(this.retry);
      if (!this.noted) this.retry = setTimeout(() => void this.catchUp(), RETRY_MS);
    }
    this.isWriting = false;
  }

  private async write(): Promise<void> {
    if (this.settings.values.retentionMonths === 0) this.unsavedTrips = [];
    const { checkpoint } = this.session;
    const { samples } = this.assembler;
    const count = samples.length;
    const trips = [...this.unsavedTrips];
    const isSamePass = samples === this.stored.samples;
    const added = samples.slice(isSamePass ? this.stored.count : 0);

    await this.storage.write(async (database) => {
      for (const record of trips) await insertTrip(database, record, this.device.now());
      if (!isSamePass) await database.runAsync('DELETE FROM passSamples', []);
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
    this.unsavedTrips = this.unsavedTrips.slice(trips.length);
    this.history.noteChange();
  }
}

/** A system that cannot slow its fixes down need not wear the disk every second far from a zone. */
function isNews(
  { now, view, effects }: DriveUpdate,
  checkpoint: Checkpoint | null,
  noted: Checkpoint | null,
): boolean {
  if (view.state === 'off' || !checkpoint || !noted) return checkpoint !== noted;
  return (
    view.gpsIntervalS === 1 ||
    effects.length > 0 ||
    checkpoint.context.options !== noted.context.options ||
    Math.abs(now - noted.context.now) >= view.gpsIntervalS * SECOND_MS
  );
}
