import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { insertTrip, selectTrip } from '@/runtime/history/tripTable';

import { newFolder } from './disk';

export const newDatabaseFile = () => path.join(newFolder(), 'tracker.db');

/** A fixture stands for the databases on drivers' devices, so it is never made again. */
export function copyOfFixture(name) {
  const file = newDatabaseFile();
  copyFileSync(path.join(__dirname, '../fixtures', name), file);
  return file;
}

/** All that is on the disk of a database, its logs included. */
export function bytesOf(file) {
  const folder = path.dirname(file);
  return Buffer.concat(readdirSync(folder).map((name) => readFileSync(path.join(folder, name))));
}

export const saveTrips = (storage, records) =>
  storage.write(async (database) => {
    for (const record of records) await insertTrip(database, record, record.trip.exitAt);
  });

export const readTrip = (storage, { trip }) =>
  storage.read((database) => selectTrip(database, trip.id));

export const query = (storage, sql) => storage.read((database) => database.getAllAsync(sql, []));

export const valueOf = async (storage, sql) => Object.values((await query(storage, sql))[0])[0];
