import { SECOND_MS, type Checkpoint, type Session, type TripSample } from '@/engine';

import type { DriveObserver, DriveUpdate } from './observer';
import { TripAssembler } from './tripAssembler';
import type { History } from '../history/history';
import type { DevicePort } from '../ports';
import { createSerial } from '../serial';
import { readDocument, writeDocument } from '../storage/documents';
import type { Storage } from '../storage/storage';

/**
 * Keeps the session on disk. The checkpoint, the new samples and any finished trip go in one
 * transaction, so a process that is killed at any moment comes back to a consistent state. What a
 * failed write held goes into the next one.
 */
export class Journal implements DriveObserver {
  /** Whether a restart may find a pass to resume. */
  mayHoldPass = true;
  private readonly inTurn = createSerial();
  private readonly assembler = new TripAssembler();
  /** Which pass's samples the database holds, and how many. */
  private stored: { samples: TripSample[]; count: number } = { samples: [], count: 0 };
  /** The last checkpoint that called for a write. */
  private noted: Checkpoint | null = null;
  /** True at first, so that the first update overwrites whatever an earlier process left. */
  private isBehind = true;

  constructor(
    private readonly session: Session,
    private readonly storage: Storage,
    private readonly history: History,
    private readonly device: DevicePort,
  ) {}

  /** Something is not stored yet, and another try may store it. */
  get mustRetry(): boolean {
    return this.isBehind && this.storage.state.getState().problem !== 'newer';
  }

  /** What an earlier process left. The checkpoint is null if it left no session running. */
  read(): Promise<{ checkpoint: unknown; samples: TripSample[] }> {
    return this.storage.read(async (database) => {
      const checkpoint = (await readDocument(database, 'checkpoint')) ?? null;
      if (checkpoint === null) this.isBehind = this.mayHoldPass = false;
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

  observe(update: DriveUpdate): Promise<void> | undefined {
    for (const effect of update.effects) {
      const record = this.assembler.take(effect);
      if (record) this.history.add(record);
    }
    if (update.view.state === 'off') this.assembler.samples = [];

    const { checkpoint } = this.session;
    if (isNews(update, checkpoint, this.noted)) {
      this.noted = checkpoint;
      this.isBehind = true;
    }
    return this.isBehind ? this.inTurn(() => this.catchUp()) : undefined;
  }

  /** The updates that come during one write share the next. */
  private async catchUp(): Promise<void> {
    if (!this.isBehind) return;
    this.isBehind = false;
    try {
      await this.write();
    } catch (error) {
      this.device.log(error);
      this.isBehind = true;
    }
  }

  private async write(): Promise<void> {
    const { checkpoint, isMeasuring } = this.session;
    const { samples } = this.assembler;
    const count = samples.length;
    const isSamePass = samples === this.stored.samples;
    const added = samples.slice(isSamePass ? this.stored.count : 0);

    await this.history.saveWith(async (database) => {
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
    this.mayHoldPass = isMeasuring;
    // Every checkpoint had a position in it.
    if (!checkpoint) await this.storage.emptyLog();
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
