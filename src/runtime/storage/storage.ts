import { createStore } from 'zustand/vanilla';

import { createSerial } from '../serial';
import { MIGRATIONS } from './migrations';
import type { Database, DatabasePort } from './port';

export interface StorageState {
  /** The last write failed. Whoever made it keeps the data and tries again. */
  isFailing: boolean;
  /** A damaged database was kept under another name, and a new one begun. */
  wasSetAside: boolean;
}

type Task<T> = (database: Database) => Promise<T>;

/** SQLite's words for a file that will never open, as opposed to a full disk or a lock. */
const DAMAGED = /file is not a database|disk image is malformed/;

/** The one connection to the database, opened on demand and used by one task at a time. */
export class Storage {
  readonly state = createStore<StorageState>(() => ({ isFailing: false, wasSetAside: false }));
  private readonly inTurn = createSerial();
  private database: Database | null = null;

  constructor(private readonly port: DatabasePort) {}

  read<T>(task: Task<T>): Promise<T> {
    return this.inTurn(async () => task((this.database ??= await this.connect())));
  }

  /** Runs the task as one transaction. */
  async write<T>(task: Task<T>): Promise<T> {
    let isFailing = true;
    try {
      const result = await this.read((database) => inTransaction(database, task));
      isFailing = false;
      return result;
    } finally {
      if (isFailing !== this.state.getState().isFailing) this.state.setState({ isFailing });
    }
  }

  private async connect(): Promise<Database> {
    try {
      return await openMigrated(this.port);
    } catch (error) {
      if (!DAMAGED.test(String(error))) throw error;
      await this.port.setAside();
      this.state.setState({ wasSetAside: true });
      return openMigrated(this.port);
    }
  }
}

async function openMigrated(port: DatabasePort): Promise<Database> {
  const database = await port.open();
  try {
    await database.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA foreign_keys = ON',
    );
    const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
    for (const [index, sql] of [...MIGRATIONS.entries()].slice(row?.user_version)) {
      await inTransaction(database, () =>
        database.execAsync(`${sql}; PRAGMA user_version = ${index + 1}`),
      );
    }
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

async function inTransaction<T>(database: Database, task: Task<T>): Promise<T> {
  await database.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(database);
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, a full disk among them, SQLite has rolled back already.
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
