import type { Timestamp, Trip, TripSample } from '@/engine';

import type { Database } from '../storage/port';

export interface TripRecord {
  trip: Trip;
  samples: TripSample[];
}

/** Stores a trip with its samples, unless it is stored already. Call it inside a transaction. */
export async function insertTrip(
  database: Database,
  { trip: { zoneNameSnapshot, ...trip }, samples }: TripRecord,
  createdAt: Timestamp,
): Promise<void> {
  const row = { ...trip, ...zoneNameSnapshot, createdAt };
  const columns = Object.keys(row);
  const { changes } = await database.runAsync(
    `INSERT INTO trips (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (id) DO NOTHING`,
    Object.values(row),
  );
  if (changes === 0) return;

  await database.runAsync(
    `INSERT INTO tripSamples
     SELECT number, value ->> 'tOffsetS', value ->> 'speedKmh', value ->> 'distanceM', value ->> 'isGap'
     FROM trips, json_each(?) WHERE trips.id = ?`,
    [JSON.stringify(samples), trip.id],
  );
}
