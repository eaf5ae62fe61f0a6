import {
  copyFileSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import { HOUR_MS } from '@/engine';
import { writeDocument } from '@/runtime/storage/documents';

import { zoneById } from '../../../dev/bundledZones';
import { madeUpTrip } from '../../../dev/madeUpTrip';
import { nodeDatabase, openNodeDatabase } from '../../../dev/nodeDatabase';
import { simulate, START_AT } from '../../../dev/simulator/journey';
import { launchOn } from '../../support/launch';
import { copyOfFixture, newDatabaseFile, readTrip, saveTrips, valueOf } from '../../support/stored';
import { settle } from '../../support/timers';

const PAGE_BYTES = 4096;
const garbage = (word) => `${word} `.repeat(2000);

/** The database as one file that nothing has open. */
async function copyAtRest({ storage, file }) {
  const copy = newDatabaseFile();
  await storage.emptyLog();
  copyFileSync(file, copy);
  return copy;
}

async function driveThroughZone({ drive, fake }) {
  await drive.start();
  const journey = simulate({ zones: [zoneById('a3-balgarchevo-pokrovnik')], speedKmh: 120 });
  for (const fix of journey.fixes()) await fake.deliver(fix);
}

function spoilPageAt(file, offset) {
  const start = offset - (offset % PAGE_BYTES);
  writeFileSync(file, readFileSync(file).fill(0xff, start, start + PAGE_BYTES));
}

describe('a database that cannot be opened', () => {
  test('is kept with its logs, and a drive is saved in a new one', async () => {
    const file = newDatabaseFile();
    for (const suffix of ['', '-wal', '-shm']) writeFileSync(file + suffix, garbage(`db${suffix}`));
    const app = await launchOn(file);
    await driveThroughZone(app);

    expect(app.storage.state.getState()).toMatchObject({ problem: null, wasSetAside: true });
    expect(await app.history.list(9)).toHaveLength(1);
    expect(await app.history.readLoss()).toEqual({ tripCount: null });
    expect(readFileSync(`${file}.damaged-1`, 'utf8')).toBe(garbage('db'));
    expect(readFileSync(`${file}.damaged-1-wal`, 'utf8')).toBe(garbage('db-wal'));
    expect(readFileSync(`${file}.damaged-1-shm`)).not.toHaveLength(0);
  });

  async function launchDamagedTwice() {
    const file = newDatabaseFile();
    let app;
    for (const word of ['first', 'second']) {
      for (const suffix of ['', '-wal', '-shm']) rmSync(file + suffix, { force: true });
      for (const suffix of ['', '-wal']) writeFileSync(file + suffix, garbage(word));
      app = await launchOn(file);
    }
    return app;
  }

  test('never replaces one that was set aside before', async () => {
    const { file } = await launchDamagedTwice();
    expect(readFileSync(`${file}.damaged-1`, 'utf8')).toBe(garbage('first'));
    expect(readFileSync(`${file}.damaged-2`, 'utf8')).toBe(garbage('second'));
  });

  test.each([
    ['"Delete all"', ({ history }) => history.deleteAll()],
    ['Off', ({ settings }) => settings.update({ retentionMonths: 0 })],
  ])('is deleted by %s, though the new one has no trips', async (_name, act) => {
    const app = await launchDamagedTwice();
    await act(app);
    await settle();

    expect(readdirSync(path.dirname(app.file)).join()).not.toContain('damaged');
    expect(await app.history.readLoss()).toBeNull();
  });

  test('may be one that was cut short', async () => {
    const file = await copyAtRest(await launchOn(newDatabaseFile()));
    truncateSync(file, 2 * PAGE_BYTES);

    expect((await launchOn(file)).storage.state.getState().wasSetAside).toBe(true);
    expect(readFileSync(`${file}.damaged-1`)).toHaveLength(2 * PAGE_BYTES);
  });

  test('nor set aside is left alone, and a pass is still measured', async () => {
    const file = newDatabaseFile();
    writeFileSync(file, garbage('db'));
    const setAside = () => Promise.reject(new Error('The folder is read-only.'));
    const app = await launchOn(file, { database: { ...nodeDatabase(file), setAside } });
    await driveThroughZone(app);

    expect(app.storage.state.getState()).toMatchObject({
      problem: expect.any(String),
      wasSetAside: false,
    });
    expect(await app.history.find(app.history.recent.trip.id)).toMatchObject({
      origin: 'unsaved',
      trip: { result: 'under' },
    });
    expect(readFileSync(file, 'utf8')).toBe(garbage('db'));
  });
});

describe('damage that shows only later', () => {
  const FIVE_MONTHS_MS = 150 * 24 * HOUR_MS;
  // Each is slow enough for its samples to fill several pages.
  const records = [7.1, 7.2, 7.3].map((speedKmh, index) =>
    madeUpTrip({ entryAt: START_AT - FIVE_MONTHS_MS + index * HOUR_MS, speedKmh: () => speedKmh }),
  );

  async function usedDatabase() {
    const file = newDatabaseFile();
    const { storage, settings } = await launchOn(file);
    await settings.update({ vehicleClass: 'truck', retentionMonths: 6 });
    await saveTrips(storage, records);
    await storage.write((database) => writeDocument(database, 'checkpoint', null));
    return { file, storage };
  }

  async function launchWithSpoilt(name) {
    const used = await usedDatabase();
    const page = await valueOf(
      used.storage,
      `SELECT rootpage FROM sqlite_schema WHERE name = '${name}'`,
    );
    const file = await copyAtRest(used);
    spoilPageAt(file, (page - 1) * PAGE_BYTES);
    return launchOn(file);
  }

  test('costs only the trip on the bad page', async () => {
    const file = await copyAtRest(await usedDatabase());
    const midway = Buffer.alloc(8);
    midway.writeDoubleBE(records[0].samples[601].distanceM);
    spoilPageAt(file, readFileSync(file).indexOf(midway));

    const { storage } = await launchOn(file);
    expect(await readTrip(storage, records[0])).toBeNull();
    expect(storage.state.getState()).toMatchObject({ problem: null, wasSetAside: true });
    expect(await readTrip(storage, records[1])).toMatchObject(records[1]);
    expect(await readTrip(storage, records[2])).toMatchObject(records[2]);

    const { settings, history } = await launchOn(file);
    expect(settings.values.vehicleClass).toBe('truck');
    expect(await history.readLoss()).toEqual({ tripCount: 1 });
    await history.dismissLoss();
    expect(await history.readLoss()).toBeNull();
  });

  test.each(['tripsByTime', 'documents', 'settings'])('in %s costs no trip', async (name) => {
    const { history, storage } = await launchWithSpoilt(name);
    expect(await history.list(9)).toHaveLength(3);
    expect(await history.readLoss()).toBeNull();
    expect(storage.state.getState().wasSetAside).toBe(true);
    expect(await valueOf(storage, 'PRAGMA integrity_check')).toBe('ok');
  });
});

test('damage that a migration is the first to meet costs no trip', async () => {
  const file = copyOfFixture('database-v1.db');
  const database = openNodeDatabase(copyOfFixture('database-v1.db'));
  const [{ rootpage }] = await database.getAllAsync(
    "SELECT rootpage FROM sqlite_schema WHERE name = 'tripsByTime'",
    [],
  );
  spoilPageAt(file, (rootpage - 1) * PAGE_BYTES);

  const { history, storage, settings } = await launchOn(file);
  expect(storage.state.getState()).toEqual({ problem: null, wasSetAside: true });
  expect(settings.values.vehicleClass).toBe('bus');
  expect(await history.list(9)).toMatchObject([{ result: 'over' }, { result: 'under' }]);
});
