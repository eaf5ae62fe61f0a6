import type { Database } from './port';

export type Task<T> = (database: Database) => Promise<T>;

export async function inTransaction<T>(database: Database, task: Task<T>): Promise<T> {
  try {
    await database.execAsync('BEGIN');
    const result = await task(database);
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, a full disk among them, SQLite has rolled back already.
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
