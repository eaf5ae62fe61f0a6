import { existsSync, renameSync, rmSync } from 'node:fs';

import { DatabaseSync } from '@photostructure/sqlite';

import type { Database, DatabasePort } from '@/runtime/storage/port';
import { deleteFilesSetAside, setFilesAside } from '@/runtime/storage/setAside';

const files = { exists: existsSync, rename: renameSync, delete: rmSync };
const later = <T>(task: () => T): Promise<T> => Promise.resolve().then(task);

/** A real SQLite database behind expo-sqlite's interface, for tests and benchmarks on Node. */
export function openNodeDatabase(file: string): Database {
  // Unlike this driver, expo-sqlite leaves foreign keys off.
  const sqlite = new DatabaseSync(file, { enableForeignKeyConstraints: false });
  return {
    execAsync: (sql) => later(() => sqlite.exec(sql)),
    runAsync: (sql, params) => later(() => sqlite.prepare(sql).run(...params)),
    getAllAsync: (sql, params) => later(() => sqlite.prepare(sql).all(...params) as never[]),
    closeAsync: () =>
      later(() => {
        // This driver lets go of the file only when its statements have been collected as garbage.
        if (sqlite.isTransaction) sqlite.exec('ROLLBACK');
        sqlite.close();
      }),
  };
}

export const nodeDatabase = (file = ':memory:'): DatabasePort => ({
  open: () => later(() => openNodeDatabase(file)),
  setAside: () => later(() => setFilesAside(file, files)),
  discardSetAside: () => later(() => deleteFilesSetAside(file, files)),
});
