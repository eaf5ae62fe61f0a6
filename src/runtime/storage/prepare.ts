import { MIGRATIONS } from './migrations';
import type { Database } from './port';
import { StorageError } from './problem';
import { inTransaction } from './transaction';

/** docs/storage.md gives the reasons. */
const PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
`;

/** Makes a newly opened database fit for use. One from a newer release is refused untouched. */
export async function prepareDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new StorageError('newer', `The database has version ${version}, from a newer release.`);
  }

  if (version === 0) await database.execAsync('PRAGMA auto_vacuum = FULL');
  await database.execAsync(PRAGMAS);
  for (const [index, sql] of [...migrations.entries()].slice(version)) {
    await inTransaction(database, () =>
      database.execAsync(`${sql}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
