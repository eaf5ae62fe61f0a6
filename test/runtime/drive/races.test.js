import { HOUR_MS } from '@/engine';

import { zoneById } from '../../../dev/bundledZones';
import { madeUpTrip } from '../../../dev/madeUpTrip';
import { simulate } from '../../../dev/simulator/journey';
import { launch } from '../../support/launch';
import { saveTrips } from '../../support/stored';
import { settle } from '../../support/timers';

const PASS = simulate({ zones: [zoneById('a3-balgarchevo-pokrovnik')], speedKmh: 120 }).fixes();

/** Keeps the database busy, as a long purge does. Returns the function that frees it. */
function occupy(storage) {
  let free;
  const freed = new Promise((resolve) => (free = resolve));
  void storage.read(() => freed);
  return free;
}

describe('with a slow disk', () => {
  test('the second tap of a double Start does not undo a later Stop', async () => {
    const { drive, storage, fake } = await launch();
    const free = occupy(storage);
    const taps = [drive.start(), drive.start()];
    await settle();
    taps.push(drive.stop());
    free();
    await Promise.all(taps);

    expect([drive.isRunning, fake.intervalS]).toEqual([false, null]);
  });

  test('Start, Stop and Start in one breath leave the session running', async () => {
    const { drive, storage, fake } = await launch();
    const free = occupy(storage);
    const taps = [drive.start(), drive.stop(), drive.start()];
    await settle();
    free();
    await Promise.all(taps);

    expect([drive.isRunning, fake.intervalS]).toEqual([true, 1]);
  });

  test('the system is not told that a delivery is done before its trip is stored', async () => {
    const { drive, storage, history, fake } = await launch();
    await drive.start();
    const free = occupy(storage);
    let last;
    for (const fix of PASS) last = fake.deliver(fix);
    const revisionWhenDone = last.then(() => history.state.getState().revision);
    await settle();
    free();

    expect(await revisionWhenDone).toBe(1);
  });
});

describe('"Delete all"', () => {
  test('takes a trip that is still waiting to be written', async () => {
    const { drive, history, database, fake } = await launch();
    await drive.start();
    database.failOn = /INSERT INTO trips/;
    for (const fix of PASS) await fake.deliver(fix);
    await history.deleteAll();
    database.failOn = null;
    await drive.stop();

    expect(await history.list(9)).toEqual([]);
  });

  test('spares the pass in progress', async () => {
    const { drive, history, storage, fake } = await launch();
    await saveTrips(storage, [madeUpTrip({ speedKmh: () => 60 })]);
    await drive.start();
    for (const fix of PASS.slice(0, 80)) await fake.deliver(fix);
    await history.deleteAll();
    for (const fix of PASS.slice(80)) await fake.deliver(fix);

    expect(await history.list(9)).toMatchObject([{ avgKmh: expect.closeTo(120, 0) }]);
  });

  test('leaves no undo for a delete that it overlaps', async () => {
    const { history, storage } = await launch();
    const record = madeUpTrip();
    await saveTrips(storage, [record]);
    await Promise.all([history.delete(record.trip.id), history.deleteAll()]);
    await history.undoDelete(record.trip.id);

    expect(await history.list(9)).toEqual([]);
  });
});

test('an auto-stop that comes of shortening its time is spoken like any other', async () => {
  const { drive, settings, fake } = await launch();
  await settings.update({ autoStopHours: 6 });
  await drive.start();
  fake.now += 4 * HOUR_MS;
  await settings.update({ autoStopHours: 3 });
  await settle();

  expect(fake.spoken.slice(1)).toEqual([expect.stringMatching(/tracking has stopped/i)]);
});
