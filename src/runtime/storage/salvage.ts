import type { Database } from './port';
import { inTransaction } from './transaction';

const copyOf = (table: string): string =>
  `INSERT INTO main.${table} SELECT * FROM damaged.${table}`;

/** An invalid value purges nothing, where the default might purge what the driver chose to keep. */
const UNKNOWN_RETENTION = "INSERT INTO main.settings VALUES ('retentionMonths', 'null')";

/**
 * Copies what can still be read from a damaged database of the same version into a new one. A trip
 * comes whole or not at all, so one bad page costs only the trips that it held.
 */
export async function salvage(database: Database, damagedPath: string): Promise<void> {
  const attempt = (sql: string): Promise<boolean> =>
    inTransaction(database, () => database.execAsync(sql)).then(
      () => true,
      () => false,
    );
  const listTrips = (indexing: string): Promise<{ number: number }[]> =>
    database.getAllAsync(`SELECT number FROM damaged.trips ${indexing}`, []);

  await database.runAsync('ATTACH ? AS damaged', [damagedPath]);
  if (!(await attempt(copyOf('settings')))) await attempt(UNKNOWN_RETENTION);
  await attempt(copyOf('documents'));
  await attempt(copyOf('passSamples'));

  const trips = await listTrips('INDEXED BY tripsByTime')
    .catch(() => listTrips('NOT INDEXED'))
    .catch(() => []);
  for (const { number } of trips) {
    await attempt(
      `${copyOf('trips')} WHERE number = ${number};
       ${copyOf('tripSamples')} WHERE tripNumber = ${number}`,
    );
  }
  await database.execAsync('DETACH damaged');
}
