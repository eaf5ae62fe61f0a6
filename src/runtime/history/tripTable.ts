import type { Timestamp, Trip, TripSample } from '@/engine';

import type { Database, SqlValue } from '../storage/port';

export interface TripRecord {
  trip: Trip;
  samples: TripSample[];
}

export interface ListedTrip extends Trip {
  /** The driver has marked it, so that it does not expire. */
  isKept: boolean;
}

export interface StoredTrip extends TripRecord {
  trip: ListedTrip;
  createdAt: Timestamp;
}

/** A place in the history's order. It holds even when that trip has been deleted. */
export type TripCursor = Pick<Trip, 'entryAt' | 'id'>;

/** Each filter has an index of its own, so that a page costs the same however rare its trips are. */
const FILTERED_TRIPS = {
  all: 'trips INDEXED BY tripsByTime WHERE TRUE',
  over: "trips INDEXED BY overTripsByTime WHERE result = 'over'",
  kept: 'trips INDEXED BY keptTripsByTime WHERE isKept',
};

export type TripFilter = keyof typeof FILTERED_TRIPS;

export interface TripQuery {
  filter?: TripFilter;
  after?: TripCursor;
}

type TripRow = Omit<Trip, 'zoneNameSnapshot'> & Trip['zoneNameSnapshot'] & { isKept: number };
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
  'isKept',
] as const satisfies (keyof TripRow)[];

const toTrip = ({ nameBg, nameEn, isKept, ...row }: TripRow): ListedTrip => ({
  ...row,
  zoneNameSnapshot: { nameBg, nameEn },
  isKept: isKept === 1,
});

/** The place that the trips which began before this time follow. */
export const cursorAt = (entryAt: Timestamp): TripCursor => ({ entryAt, id: '' });

/** Stores a trip with its samples, unless it is stored already. Call it inside a transaction. */
export async function insertTrip(
  database: Database,
  { trip, samples }: TripRecord | StoredTrip,
  createdAt: Timestamp,
): Promise<void> {
  const row: TripRow = {
    ...trip,
    ...trip.zoneNameSnapshot,
    // iOS stamps fixes in fractions of a millisecond, which a strict INTEGER column refuses.
    entryAt: Math.round(trip.entryAt),
    exitAt: Math.round(trip.exitAt),
    isKept: Number('isKept' in trip && trip.isKept),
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
  { filter = 'all', after }: TripQuery = {},
): Promise<ListedTrip[]> {
  const rows = await database.getAllAsync<TripRow>(
    `SELECT ${COLUMNS.join()} FROM ${FILTERED_TRIPS[filter]}
     AND hiddenAt IS NULL ${after ? 'AND (entryAt, id) < (?, ?)' : ''}
     ORDER BY entryAt DESC, id DESC LIMIT ?`,
    after ? [after.entryAt, after.id, count] : [count],
  );
  return rows.map(toTrip);
}

/** The trips that began in a span of time. */
export async function selectTripsBetween(
  database: Database,
  from: Timestamp,
  to: Timestamp,
): Promise<ListedTrip[]> {
  const rows = await database.getAllAsync<TripRow>(
    `SELECT ${COLUMNS.join()} FROM trips WHERE hiddenAt IS NULL AND entryAt BETWEEN ? AND ?`,
    [from, to],
  );
  return rows.map(toTrip);
}

export async function selectTrip(database: Database, id: string): Promise<StoredTrip | null> {
  const [found] = await database.getAllAsync<TripRow & { number: number; createdAt: Timestamp }>(
    `SELECT number, createdAt, ${COLUMNS.join()} FROM trips WHERE id = ? AND hiddenAt IS NULL`,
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

export const markKept = (database: Database, id: string, isKept: boolean): Promise<unknown> =>
  database.runAsync('UPDATE trips SET isKept = ?, hiddenAt = NULL WHERE id = ?', [
    Number(isKept),
    id,
  ]);

/** Their samples go with them. */
export const deleteTrips = (database: Database, ids: string[]): Promise<unknown> =>
  database.runAsync('DELETE FROM trips WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
