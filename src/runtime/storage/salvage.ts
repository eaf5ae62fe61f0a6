import type { Database } from './port';
import { inTransaction } from './transaction';

/** An invalid value purges nothing, where the default might purge what the driver chose to keep. */
const UNKNOWN_RETENTION = "INSERT INTO main.settings VALUES ('retentionMonths', 'null')";

const succeeds = (attempt: Promise<unknown>): Promise<boolean> =>
  attempt.then(
    () => true,
    () => false,
  );

export const hasReadableSchema = (database: Database): Promise<boolean> =>
  succeeds(database.getAllAsync('SELECT name FROM sqlite_schema', []));

/**
 * Copies what can still be read from a damaged database into a new one, and gives the number of
 * trips that were lost, or null if they cannot be counted. A trip comes whole or not at all, so one
 * bad page costs only the trips that it held.
 */
export async function salvage(database: Database, damagedPath: string): Promise<number | null> {
  const attempt = (sql: string): Promise<boolean> =>
    succeeds(inTransaction(database, () => database.execAsync(sql)));
  const listTrips = (indexing: string): Promise<{ number: number }[]> =>
    database.getAllAsync(`SELECT number FROM damaged.trips ${indexing}`, []);

  /** By the names of the columns, since a migration can be the first to meet the damage. */
  async function copyOf(table: string): Promise<string> {
    const columns = await database.getAllAsync<{ name: string }>(
      `PRAGMA damaged.table_info(${table})`,
      [],
    );
    const names = columns.map(({ name }) => name).join();
    return `INSERT INTO main.${table} (${names}) SELECT ${names} FROM damaged.${table}`;
  }

  await database.runAsync('ATTACH ? AS damaged', [damagedPath]);
  if (!(await attempt(await copyOf('settings')))) await attempt(UNKNOWN_RETENTION);
  for (const table of ['documents', 'passSamples']) await attempt(await copyOf(table));

  const [copyTrips, copySamples] = [await copyOf('trips'), await copyOf('tripSamples')];
  const trips = await listTrips('INDEXED BY tripsByTime')
    .catch(() => listTrips('NOT INDEXED'))
    .catch(() => null);
  let lostCount = 0;
  for (const { number } of trips ?? []) {
    const isWhole = await attempt(
      `${copyTrips} WHERE number = ${number}; ${copySamples} WHERE tripNumber = ${number}`,
    );
    if (!isWhole) lostCount++;
  }
  await attempt(await copyOf('recordedFixes'));
  await database.execAsync('DETACH damaged');
  return trips && lostCount;
}
