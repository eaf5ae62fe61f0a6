import { HOUR_MS } from '@/engine';

import { zoneById } from '../../../dev/bundledZones';
import { simulate } from '../../../dev/simulator/journey';
import { flakyDatabase } from '../../support/flakyDatabase';
import { launch, launchOn } from '../../support/launch';
import { bytesOf, newDatabaseFile } from '../../support/stored';
import { settle } from '../../support/timers';

const ZONE = zoneById('a3-balgarchevo-pokrovnik');
const TO_MID_ZONE = simulate({ zones: [ZONE], speedKmh: 120, toM: 1000 }).fixes();

describe('an app that was killed during a long rest', () => {
  async function relaunched(autoStopHours, afterHours, isForeground = false) {
    const { drive, settings, fake, database } = await launch();
    await settings.update({ autoStopHours });
    await drive.start();
    await fake.deliver({ ...TO_MID_ZONE[0], speedMps: 0 });
    return launch({ database, isForeground, now: fake.now + afterHours * HOUR_MS });
  }

  test.each([
    [3, 2.9, true],
    [3, 3.1, false],
    [6, 5.9, true],
    [6, 6.1, false],
    [null, 11, true],
  ])('with auto-stop %s, back after %s hours, is tracking: %s', async (hours, after, expected) => {
    const { drive, fake } = await relaunched(hours, after);
    expect([drive.isRunning, fake.intervalS !== null]).toEqual([expected, expected]);
    expect(fake.spoken).toEqual([]);
  });

  test.each([
    [false, ['The average-speed app has stopped. Open it when it is safe.']],
    [true, []],
  ])('with no auto-stop, is never off unnoticed (on screen: %s)', async (isForeground, spoken) => {
    const { drive, fake } = await relaunched(null, 13, isForeground);
    expect([drive.isRunning, fake.intervalS, fake.spoken]).toEqual([false, null, spoken]);
  });
});

test('Stop leaves no position in any file', async () => {
  const { drive, fake, file } = await launchOn(newDatabaseFile());
  const hasPositions = () => bytesOf(file).includes('"lat":');
  await drive.start();
  for (const fix of TO_MID_ZONE) await fake.deliver(fix);
  expect(hasPositions()).toBe(true);

  await drive.stop();
  expect(hasPositions()).toBe(false);
});

test.each([
  ['this release', 0],
  ['a newer release', 99],
])('Stop leaves no timer running, with a database of %s', async (_, version) => {
  const database = flakyDatabase();
  await database.sqlite.execAsync(`PRAGMA user_version = ${version}`);
  const { drive, fake } = await launch({ database });
  await drive.start();
  for (const fix of TO_MID_ZONE) await fake.deliver(fix);
  await drive.stop();
  await settle();

  expect(jest.getTimerCount()).toBe(0);
});
