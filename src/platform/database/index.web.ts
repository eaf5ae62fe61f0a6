import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { Database, DatabasePort, SqlValue } from '@/runtime/storage/port';
import { StorageError } from '@/runtime/storage/problem';

import { claimForThisTab } from './tabLock';

/** A browser's database cannot be renamed, so a damaged one keeps its name and the app moves on. */
const NUMBER_KEY = 'databaseNumber';
const currentNumber = (): number => Number(localStorage.getItem(NUMBER_KEY)) || 1;
const nameOf = (number: number): string => `tracker-${number}.db`;
const currentName = (): string => nameOf(currentNumber());

/** On the web, expo-sqlite's shorthands turn every error into "Error finalizing statement". */
function withTrueErrors(sqlite: SQLiteDatabase): Database {
  async function withStatement<T>(
    sql: string,
    task: (statement: SQLiteStatement) => Promise<T>,
  ): Promise<T> {
    const statement = await sqlite.prepareAsync(sql);
    return task(statement).finally(() => statement.finalizeAsync().catch(() => undefined));
  }
  return {
    execAsync: (sql) => sqlite.execAsync(sql),
    runAsync: (sql, params) => withStatement(sql, (statement) => statement.executeAsync(params)),
    getAllAsync: <Row>(sql: string, params: SqlValue[]) =>
      withStatement(sql, async (statement) =>
        (await statement.executeAsync<Row>(params)).getAllAsync(),
      ),
    closeAsync: () => sqlite.closeAsync(),
  };
}

export const database: DatabasePort = {
  async open() {
    // Once expo-sqlite has found its files in use, it stays broken until the page is reloaded.
    if (!(await claimForThisTab())) {
      throw new StorageError('otherTab', 'Another tab is using the database.');
    }
    return withTrueErrors(await openDatabaseAsync(currentName()));
  },
  setAside() {
    const keptName = currentName();
    localStorage.setItem(NUMBER_KEY, String(currentNumber() + 1));
    return Promise.resolve(keptName);
  },
  async discardSetAside() {
    for (let number = 1; number < currentNumber(); number++) {
      await deleteDatabaseAsync(`${nameOf(number)}-journal`);
      await deleteDatabaseAsync(nameOf(number));
    }
  },
};
