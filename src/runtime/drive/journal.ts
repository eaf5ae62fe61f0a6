import { SECOND_MS, type Checkpoint, type TripSample } from '@/engine';

import type { DriveUpdate } from './observer';
import { TripAssembler } from './tripAssembler';
import type { History } from '../history/history';
import type { DevicePort } from '../ports';
import { insertFixes } from '../recorder/fixTable';
import type { Recorder } from '../recorder/recorder';
import { createSerial } from '../serial';
import { readDocument, writeDocument } from '../storage/documents';
import type { Storage } from '../storage/storage';

/** With the version of the zone list that it was made on. Null while no session runs. */
type StoredCheckpoint = (Checkpoint & { listVersion: string }) | null;

/**
 * Keeps the session on disk. The checkpoint, the new samples, any finished trip and any recorded
 * fixes go in one transaction, so a process that is killed at any moment comes back to a consistent
 * state. What a failed write held goes into the next one.
 */
export class Journal {
  private readonly inTurn = createSerial();
  private readonly assembler = new TripAssembler();
  /** Which pass's samples the database holds, and how many. */
  private stored: { samples: TripSample[]; count: number } = { samples: [], count: 0 };
  /** What the database should hold. */
  private checkpoint: StoredCheckpoint = null;
  /** True at first, so that the first update overwrites whatever an earlier process left. */
  private isBehind = true;

  constructor(
    private readonly storage: Storage,
    private readonly history: History,
    private readonly recorder: Recorder,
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
      if (checkpoint === null) this.isBehind = false;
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

  /** Settles once the update is stored, or storing it has failed. */
  keep(update: DriveUpdate, checkpoint: StoredCheckpoint): Promise<void> {
    for (const effect of update.effects) {
      const record = this.assembler.take(effect);
      if (record) this.history.add(record);
    }
    if (!checkpoint) this.assembler.samples = [];

    this.isBehind ||=
      this.recorder.unsaved.length > 0 || isNews(update, checkpoint, this.checkpoint);
    if (this.isBehind) this.checkpoint = checkpoint;
    return this.inTurn(() => this.catchUp());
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
    const { checkpoint } = this;
    const { samples } = this.assembler;
    const count = samples.length;
    const isSamePass = samples === this.stored.samples;
    const added = samples.slice(isSamePass ? this.stored.count : 0);
    const fixes = [...this.recorder.unsaved];

    await this.history.saveWith(async (database) => {
      if (!isSamePass) await database.runAsync('DELETE FROM passSamples', []);
      if (added.length > 0) {
        await database.runAsync(
          "REPLACE INTO passSamples SELECT value ->> 'tOffsetS', value FROM json_each(?)",
          [JSON.stringify(added)],
        );
      }
      await insertFixes(database, fixes);
      await writeDocument(database, 'checkpoint', checkpoint);
    });

    this.stored = { samples, count };
    this.recorder.noteSaved(fixes.length);
    // Every checkpoint had a position in it.
    if (!checkpoint) await this.storage.emptyLog();
  }
}

/** A system that cannot slow its fixes down need not wear the disk every second far from a zone. */
function isNews(
  { now, view, effects }: DriveUpdate,
  checkpoint: StoredCheckpoint,
  last: StoredCheckpoint,
): boolean {
  if (view.state === 'off' || !checkpoint || !last) return checkpoint !== last;
  return (
    view.gpsIntervalS === 1 ||
    effects.length > 0 ||
    checkpoint.context.options !== last.context.options ||
    Math.abs(now - last.context.now) >= view.gpsIntervalS * SECOND_MS
  );
}
