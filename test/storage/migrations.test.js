import { readFileSync, statSync } from 'node:fs';

import { MIGRATIONS } from '@/runtime/storage/migrations';
import { prepareDatabase } from '@/runtime/storage/prepare';

import { openNodeDatabase } from '../../dev/nodeDatabase';
import { launchOn } from '../support/launch';
import { copyOfFixture, newDatabaseFile, query, valueOf } from '../support/stored';
import { settle } from '../support/timers';

const WRITTEN_AT = Date.UTC(2026, 8, 14, 12);

const copyOfVersion1 = () => copyOfFixture('database-v1.db');

test('a version 1 database opens with its settings, trips and samples', async () => {
  const { settings, history, storage } = await launchOn(copyOfVersion1(), { now: WRITTEN_AT });

  expect(await valueOf(storage, 'PRAGMA user_version')).toBe(MIGRATIONS.length);
  expect(settings.values).toMatchObject({ vehicleClass: 'bus', uiLang: 'bg', retentionMonths: 6 });
  const trips = await history.list(9);
  const zone = { zoneNameSnapshot: { nameBg: 'Българчево – Покровник' }, lengthM: 2333 };
  expect(trips).toMatchObject([
    { ...zone, limitKmh: 100, avgKmh: expect.closeTo(120, 0), result: 'over' },
    { ...zone, limitKmh: 100, avgKmh: expect.closeTo(90, 0), result: 'under' },
  ]);
  // 2,333 m at 25 m/s take 93.3 s.
  const { samples } = await history.find(trips[1].id);
  expect(samples).toHaveLength(94);
  expect(samples[40]).toEqual({
    tOffsetS: 40,
    speedKmh: expect.closeTo(90, 0),
    distanceM: expect.closeTo(1000, -1),
    isGap: false,
  });
});

test('a migrated database has the schema of a new one, so no released migration was edited', async () => {
  const schemaOf = async (file) =>
    query((await launchOn(file)).storage, 'SELECT name, sql FROM sqlite_schema ORDER BY name');
  expect(await schemaOf(copyOfVersion1())).toEqual(await schemaOf(newDatabaseFile()));
});

test('each migration is applied once, and whole or not at all', async () => {
  const database = openNodeDatabase(copyOfVersion1());
  const good = [MIGRATIONS[0], 'UPDATE trips SET limitKmh = limitKmh + 1'];
  const bad = 'DELETE FROM trips; SELECT missing FROM trips';

  await expect(prepareDatabase(database, [...good, bad])).rejects.toThrow('no such column');
  await prepareDatabase(database, good);
  expect(await database.getAllAsync('SELECT limitKmh FROM trips', [])).toEqual([
    { limitKmh: 101 },
    { limitKmh: 101 },
  ]);
});

test('a database from a newer release is reported and left as it is', async () => {
  const file = copyOfVersion1();
  const database = openNodeDatabase(file);
  await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await database.closeAsync();
  const bytes = readFileSync(file);

  const { storage, settings, drive, retention } = await launchOn(file);
  await settings.update({ retentionMonths: 0 });
  await retention.purge();
  await drive.start();
  await settle();

  expect(storage.state.getState()).toMatchObject({ problem: 'newer', wasSetAside: false });
  expect(statSync(`${file}-wal`, { throwIfNoEntry: false })?.size ?? 0).toBe(0);
  expect(readFileSync(file).equals(bytes)).toBe(true);
});
