import type { Timestamp, Trip, TripSample } from '@/engine';

import type { Database, SqlValue } from '../storage/port';

export interface TripRecord {
  trip: Trip;
  samples: TripSample[];
}

export interface StoredTrip extends TripRecord {
  createdAt: Timestamp;
}

/** A place in the history's order. It holds even when that trip has been deleted. */
export type TripCursor = Pick<Trip, 'entryAt' | 'id'>;

type TripRow = Omit<Trip, 'zoneNameSnapshot'> & Trip['zoneNameSnapshot'];
type SampleRow = Omit<TripSample, 'isGap'> & { isGap: number };

const COLUMNS = [
  'id',
  'zoneId',
  'nameBg',
  'nameEn',
  'road',
  'direction',
  'vehicleClass',
  'limitKmh',
  'entryAt',
  'exitAt',
  'lengthM',
  'avgKmh',
  'maxKmh',
  'minKmh',
  'result',
] as const satisfies (keyof TripRow)[];

const toTrip = ({ nameBg, nameEn, ...row }: TripRow): Trip => ({
  ...row,
  zoneNameSnapshot: { nameBg, nameEn },
});

/** Stores a trip with its samples, unless it is stored already. Call it inside a transaction. */
export async function insertTrip(
  database: Database,
  { trip, samples }: TripRecord,
  createdAt: Timestamp,
): Promise<void> {
  const row: TripRow = {
    ...trip,
    ...trip.zoneNameSnapshot,
    // iOS stamps fixes in fractions of a millisecond, which a strict INTEGER column refuses.
    entryAt: Math.round(trip.entryAt),
    exitAt: Math.round(trip.exitAt),
  };
  const { changes } = await database.runAsync(
    `INSERT INTO trips (${COLUMNS.join()}, createdAt) VALUES (${COLUMNS.map(() => '?').join()}, ?)
     ON CONFLICT (id) DO NOTHING`,
    [...COLUMNS.map((column) => row[column]), Math.round(createdAt)],
  );
  if (changes === 0) return;

  await database.runAsync(
    `REPLACE INTO tripSamples
     SELECT (SELECT number FROM trips WHERE id = ?),
       value ->> 'tOffsetS', value ->> 'speedKmh', value ->> 'distanceM', value ->> 'isGap'
     FROM json_each(?)`,
    [trip.id, JSON.stringify(samples)],
  );
}

/** The newest trips, or those that follow the cursor. */
export async function selectTrips(
  database: Database,
  count: number,
  after?: TripCursor,
): Promise<Trip[]> {
  const rows = await database.getAllAsync<TripRow>(
    `SELECT ${COLUMNS.join()} FROM trips ${after ? 'WHERE (entryAt, id) < (?, ?)' : ''}
     ORDER BY entryAt DESC, id DESC LIMIT ?`,
    after ? [after.entryAt, after.id, count] : [count],
  );
  return rows.map(toTrip);
}

export async function selectTrip(database: Database, id: string): Promise<StoredTrip | null> {
  const [found] = await database.getAllAsync<TripRow & { number: number; createdAt: Timestamp }>(
    `SELECT number, createdAt, ${COLUMNS.join()} FROM trips WHERE id = ?`,
    [id],
  );
  if (!found) return null;

  const { number, createdAt, ...row } = found;
  const samples = await database.getAllAsync<SampleRow>(
    'SELECT tOffsetS, speedKmh, distanceM, isGap FROM tripSamples WHERE tripNumber = ? ORDER BY tOffsetS',
    [number],
  );
  return {
    trip: toTrip(row),
    samples: samples.map((sample) => ({ ...sample, isGap: sample.isGap === 1 })),
    createdAt,
  };
}

export async function selectTripIds(
  database: Database,
  condition = 'TRUE',
  params: SqlValue[] = [],
): Promise<string[]> {
  const rows = await database.getAllAsync<{ id: string }>(
    `SELECT id FROM trips WHERE ${condition} ORDER BY entryAt`,
    params,
  );
  return rows.map(({ id }) => id);
}

/** Their samples go with them. */
export const deleteTrips = (database: Database, ids: string[]): Promise<unknown> =>
  database.runAsync('DELETE FROM trips WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
