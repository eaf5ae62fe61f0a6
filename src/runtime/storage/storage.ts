import { createStore } from 'zustand/vanilla';

import { createSerial } from '../serial';
import { noteLoss } from './loss';
import type { Database, DatabasePort } from './port';
import { prepareDatabase } from './prepare';
import { problemOf, type StorageProblem } from './problem';
import { hasReadableSchema, salvage } from './salvage';
import { inTransaction, type Task } from './transaction';

interface StorageState {
  /** Why opening or the last write failed. Whoever wrote keeps the data and tries again. */
  problem: StorageProblem | null;
  /** A damaged database was kept under another name, and a new one begun. */
  wasSetAside: boolean;
}

/** The one connection to the database, opened on demand and used by one task at a time. */
export class Storage {
  readonly state = createStore<StorageState>(() => ({
    problem: null,
    wasSetAside: false,
  }));
  private readonly inTurn = createSerial();
  private database: Database | null = null;

  constructor(private readonly port: DatabasePort) {}

  /** A task that meets damage is run once more, on the new database. */
  read<T>(task: Task<T>): Promise<T> {
    return this.inTurn(async () => {
      const database = await this.connection();
      try {
        return await task(database);
      } catch (error) {
        if (problemOf(error) !== 'damaged') throw error;
        return task(await this.rebuild(database));
      }
    });
  }

  /** Runs the task as one transaction. */
  write<T>(task: Task<T>): Promise<T> {
    return this.reportOn(this.read((database) => inTransaction(database, task)));
  }

  /** The write-ahead log holds old copies of pages, and so of rows that have been deleted. */
  emptyLog(): Promise<void> {
    return this.read((database) => database.execAsync('PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  /** Deletes the damaged databases that were set aside, and the trips in them. */
  async discardSetAside(): Promise<void> {
    await this.read(() => this.port.discardSetAside());
    this.state.setState({ wasSetAside: false });
  }

  private async connection(): Promise<Database> {
    return this.database ?? this.reportOn(this.open((damaged) => this.rebuild(damaged)));
  }

  private async open(onDamage?: Task<Database>): Promise<Database> {
    const database = await this.port.open();
    try {
      await prepareDatabase(database);
    } catch (error) {
      if (onDamage && problemOf(error) === 'damaged') return onDamage(database);
      await database.closeAsync();
      throw error;
    }
    return (this.database = database);
  }

  private async rebuild(damaged: Database): Promise<Database> {
    // Attaching a file that has gone past reading would cost it its log.
    const isReadable = await hasReadableSchema(damaged);
    const damagedPath = await this.setAside(damaged);
    const database = await this.reportOn(this.open());
    const lostCount = isReadable ? await salvage(database, damagedPath).catch(() => null) : null;
    if (lostCount !== 0) await noteLoss(database, lostCount).catch(() => undefined);
    return database;
  }

  /** Renames before closing, because closing in place would rewrite the file and delete its log. */
  private async setAside(damaged: Database): Promise<string> {
    this.database = null;
    const path = await this.port.setAside().finally(() => damaged.closeAsync());
    this.state.setState({ wasSetAside: true });
    return path;
  }

  private async reportOn<T>(attempt: Promise<T>): Promise<T> {
    const problem = await attempt.then(() => null, problemOf);
    if (problem !== this.state.getState().problem) {
      this.state.setState({ problem });
    }
    return attempt;
  }
}
