export type StorageProblem = 'full' | 'locked' | 'damaged' | 'otherTab' | 'newer' | 'unknown';

export class StorageError extends Error {
  constructor(
    readonly problem: StorageProblem,
    message: string,
  ) {
    super(message);
  }
}

/** expo-sqlite passes on SQLite's words on every platform, but its result codes on none. */
const SQLITE_MESSAGES: [StorageProblem, RegExp][] = [
  ['full', /database or disk is full/],
  ['locked', /database is locked/],
  ['damaged', /file is not a database|disk image is malformed|malformed database schema/],
];

export function problemOf(error: unknown): StorageProblem {
  if (error instanceof StorageError) return error.problem;
  return SQLITE_MESSAGES.find(([, words]) => words.test(String(error)))?.[0] ?? 'unknown';
}
