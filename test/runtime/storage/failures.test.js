import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { Storage } from '@/runtime/storage/storage';

import { zoneById } from '../../../dev/bundledZones';
import { madeUpTrip } from '../../../dev/madeUpTrip';
import { nodeDatabase, openNodeDatabase } from '../../../dev/nodeDatabase';
import { simulate } from '../../../dev/simulator/journey';
import { launchOn } from '../../support/launch';
import { newDatabaseFile, query, readTrip, saveTrips, valueOf } from '../../support/stored';
import { settle } from '../../support/timers';

const HEALTHY = { problem: null, wasSetAside: false };
const failing = (problem) => ({ problem, wasSetAside: false });
const fillDisk = (storage) => query(storage, 'PRAGMA max_page_count = 1');
const freeDisk = (storage) => query(storage, 'PRAGMA max_page_count = 100000');

describe('a full disk', () => {
  test('is reported, and leaves no part of a trip', async () => {
    const storage = new Storage(nodeDatabase(newDatabaseFile()));
    await fillDisk(storage);

    await expect(saveTrips(storage, [madeUpTrip({ speedKmh: () => 5 })])).rejects.toThrow('full');
    expect(storage.state.getState()).toEqual(failing('full'));
    expect(await valueOf(storage, 'SELECT count(*) FROM trips')).toBe(0);
  });

  test('loses no pass: it is saved once there is room, also after Stop', async () => {
    const { storage, drive, history, fake } = await launchOn(newDatabaseFile());
    await drive.start();
    await fillDisk(storage);
    const journey = simulate({ zones: [zoneById('i-2-struyno-shumen')], speedKmh: 80 });
    for (const fix of journey.fixes()) await fake.deliver(fix);
    await drive.stop();
    expect(storage.state.getState()).toEqual(failing('full'));
    expect(await history.list(9)).toEqual([]);

    await freeDisk(storage);
    fake.comeToForeground();
    await settle();
    expect(storage.state.getState()).toEqual(HEALTHY);
    expect(await history.list(9)).toMatchObject([{ avgKmh: expect.closeTo(80, 0) }]);
  });
});

describe('a lock', () => {
  test.each(['opening', 'writing'])(
    'on %s is reported, is not taken for damage, and passes',
    async (when) => {
      const file = newDatabaseFile();
      const storage = new Storage(nodeDatabase(file));
      if (when === 'writing') await query(storage, 'SELECT 1');
      const other = openNodeDatabase(file);
      await other.execAsync('BEGIN EXCLUSIVE');
      const record = madeUpTrip();

      await expect(saveTrips(storage, [record])).rejects.toThrow('locked');
      expect(storage.state.getState()).toEqual(failing('locked'));

      await other.closeAsync();
      await saveTrips(storage, [record]);
      expect(storage.state.getState()).toEqual(HEALTHY);
      expect(await readTrip(storage, record)).toMatchObject(record);
      expect(readdirSync(path.dirname(file)).join()).not.toContain('damaged');
    },
  );
});

test('a transaction whose rollback failed does not block writing for good', async () => {
  const storage = new Storage(nodeDatabase());
  await query(storage, 'BEGIN');
  await expect(saveTrips(storage, [madeUpTrip()])).rejects.toThrow('within a transaction');
  await saveTrips(storage, [madeUpTrip()]);
  expect(await valueOf(storage, 'SELECT count(*) FROM trips')).toBe(1);
});

describe('a process that is killed while it saves a trip', () => {
  // 2,333 m at 0.25 m/s.
  const SAMPLES = 9332;

  test.each([
    ['BEGIN', 1, 0],
    ['the trip', 2, 0],
    ['the samples', 3, 0],
    ['COMMIT', 4, 1],
  ])('after %s leaves the whole trip or none', async (_statement, count, trips) => {
    const file = newDatabaseFile();
    const script = path.join(__dirname, 'dieWhileWriting.js');
    const child = spawnSync(process.execPath, ['--import', 'tsx', script, file, String(count)]);
    expect(child.signal).toBe('SIGKILL');

    const storage = new Storage(nodeDatabase(file));
    expect(await valueOf(storage, 'PRAGMA integrity_check')).toBe('ok');
    expect(await valueOf(storage, 'SELECT count(*) FROM trips')).toBe(trips);
    expect(await valueOf(storage, 'SELECT count(*) FROM tripSamples')).toBe(trips * SAMPLES);
    expect(storage.state.getState()).toEqual(HEALTHY);
  });
});
