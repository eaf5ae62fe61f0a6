import { rename } from 'node:fs/promises';

import { DatabaseSync } from '@photostructure/sqlite';

import type { Database, DatabasePort } from '@/runtime/storage/port';

const later = <T>(task: () => T): Promise<T> => Promise.resolve().then(task);

/** A real SQLite database behind expo-sqlite's interface, for tests and benchmarks on Node. */
export function openNodeDatabase(file: string): Database {
  const sqlite = new DatabaseSync(file);
  return {
    execAsync: (sql) => later(() => sqlite.exec(sql)),
    runAsync: (sql, params) => later(() => sqlite.prepare(sql).run(...params)),
    getAllAsync: (sql, params) => later(() => sqlite.prepare(sql).all(...params) as never[]),
    closeAsync: () => later(() => sqlite.close()),
  };
}

export const nodeDatabase = (file = ':memory:'): DatabasePort => ({
  open: () => later(() => openNodeDatabase(file)),
  setAside: () => rename(file, `${file}.damaged`),
});
