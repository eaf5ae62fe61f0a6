import path from 'node:path';

import { insertTrip, selectTrip } from '@/runtime/history/tripTable';
import { createRuntime } from '@/runtime/runtime';

import { newFolder } from './disk';
import { freezeTimers, settle } from './launch';
import { createFakeDevice } from '../../dev/fakePorts';
import { nodeDatabase } from '../../dev/nodeDatabase';
import { START_AT } from '../../dev/simulator/journey';

export const newDatabaseFile = () => path.join(newFolder(), 'tracker.db');

/** The real runtime on a database file, once its first purge is over. */
export async function launchOn(file, { now = START_AT, ...ports } = {}) {
  // A write that keeps failing is tried again by a timer, which would keep Jest running.
  freezeTimers();
  const fake = createFakeDevice({ database: nodeDatabase(file), ...ports });
  fake.now = now;
  const runtime = createRuntime(fake.ports);
  await runtime.ready;
  await settle();
  return { ...runtime, fake, file };
}

export { settle };

export const saveTrips = (storage, records) =>
  storage.write(async (database) => {
    for (const record of records) await insertTrip(database, record, record.trip.exitAt);
  });

export const readTrip = (storage, { trip }) =>
  storage.read((database) => selectTrip(database, trip.id));

export const query = (storage, sql) => storage.read((database) => database.getAllAsync(sql, []));

export const valueOf = async (storage, sql) => Object.values((await query(storage, sql))[0])[0];
