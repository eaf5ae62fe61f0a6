import { spawnSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { MIGRATIONS } from '@/runtime/storage/migrations';
import { prepareDatabase } from '@/runtime/storage/prepare';

import { openNodeDatabase } from '../../../dev/nodeDatabase';
import { launchOn } from '../../support/launch';
import { copyOfFixture, newDatabaseFile, query, valueOf } from '../../support/stored';
import { settle } from '../../support/timers';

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

describe('the version 1 database that the browser app made', () => {
  const FIXTURE = 'database-v1-browser.db';

  async function expectEveryTripAndSample(file) {
    const original = openNodeDatabase(copyOfFixture(FIXTURE));
    const rows = await original.getAllAsync('SELECT * FROM trips', []);
    const { history, settings, storage } = await launchOn(file, { now: WRITTEN_AT });

    expect(storage.state.getState()).toEqual({ problem: null, wasSetAside: false });
    expect(await valueOf(storage, 'PRAGMA integrity_check')).toBe('ok');
    expect(settings.values.retentionMonths).toBe(6);
    expect(await history.list(9)).toHaveLength(3);
    for (const { number, createdAt, nameBg, nameEn, ...trip } of rows) {
      const samples = await original.getAllAsync(
        'SELECT tOffsetS, speedKmh, distanceM, isGap FROM tripSamples WHERE tripNumber = ?',
        [number],
      );
      expect(await history.find(trip.id)).toEqual({
        trip: { ...trip, zoneNameSnapshot: { nameBg, nameEn }, isKept: false },
        samples: samples.map((sample) => ({ ...sample, isGap: sample.isGap === 1 })),
        createdAt,
        origin: 'stored',
      });
    }
  }

  test('opens with every trip and sample', () => expectEveryTripAndSample(copyOfFixture(FIXTURE)));

  // A phone has a write-ahead log, and a browser a rollback journal.
  test.each([
    ['WAL', 'DROP INDEX'],
    ['WAL', 'user_version ='],
    ['WAL', 'COMMIT'],
    ['DELETE', 'ADD COLUMN isKept'],
    ['DELETE', 'CREATE TABLE recordedFixes'],
  ])('loses nothing if its migration is killed, in %s mode after %s', async (mode, lastWords) => {
    const file = copyOfFixture(FIXTURE);
    const script = path.join(__dirname, 'dieWhileMigrating.js');
    const child = spawnSync(process.execPath, ['--import', 'tsx', script, file, mode, lastWords]);
    expect(child.signal).toBe('SIGKILL');
    await expectEveryTripAndSample(file);
  });
});

test('a version 2 database opens with its kept and hidden trips, and its recording', async () => {
  const file = copyOfFixture('database-v2.db');
  const { settings, history, storage } = await launchOn(file, { now: WRITTEN_AT });
  expect(await history.list(9)).toMatchObject([
    { avgKmh: expect.closeTo(120), isKept: false },
    { avgKmh: expect.closeTo(160), isKept: true },
  ]);
  expect(await valueOf(storage, 'SELECT count(*) FROM recordedFixes')).toBe(5);

  await settings.update({ retentionMonths: 6 });
  await settle();
  const [, wasHidden] = await history.list(9);
  // 2,333 m at 25 m/s take 93.3 s.
  expect((await history.find(wasHidden.id)).samples).toHaveLength(94);
});

test.each(['database-v1.db', 'database-v2.db'])(
  '%s ends with the schema of a new database, so no released migration was edited',
  async (name) => {
    const schemaOf = async (file) =>
      query((await launchOn(file)).storage, 'SELECT name, sql FROM sqlite_schema ORDER BY name');
    expect(await schemaOf(copyOfFixture(name))).toEqual(await schemaOf(newDatabaseFile()));
  },
);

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
