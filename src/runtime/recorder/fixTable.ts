import type { Fix, Timestamp } from '@/engine';

import type { Database } from '../storage/port';

/** A fix as the receiver gave it, and the device's clock when it came. */
export interface RecordedFix extends Fix {
  receivedAt: Timestamp;
}

/** When the first and the last fix came. */
export interface Span {
  from: Timestamp;
  to: Timestamp;
}

/** Twelve hours at a fix a second, in under 3 MB. A fault is likelier in the newest, so they stay. */
const MAX_FIXES = 43_200;

export async function insertFixes(database: Database, fixes: RecordedFix[]): Promise<void> {
  if (fixes.length === 0) return;
  for (const { receivedAt, at, lat, lon, speedMps, headingDeg, accuracyM } of fixes) {
    const values = [receivedAt, at, lat, lon, speedMps, headingDeg, accuracyM];
    await database.runAsync('INSERT INTO recordedFixes VALUES (NULL, ?, ?, ?, ?, ?, ?, ?)', values);
  }
  await database.runAsync(
    'DELETE FROM recordedFixes WHERE number <= (SELECT max(number) FROM recordedFixes) - ?',
    [MAX_FIXES],
  );
}

export const selectFixes = (database: Database): Promise<RecordedFix[]> =>
  database.getAllAsync('SELECT * FROM recordedFixes ORDER BY number', []);

export async function selectSpan(database: Database): Promise<Span | null> {
  const [span] = await database.getAllAsync<Span>(
    'SELECT min(receivedAt) AS "from", max(receivedAt) AS "to" FROM recordedFixes HAVING count(*)',
    [],
  );
  return span ?? null;
}

export const deleteFixes = (database: Database): Promise<{ changes: number }> =>
  database.runAsync('DELETE FROM recordedFixes', []);
