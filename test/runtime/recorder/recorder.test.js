import { HOUR_MS, SECOND_MS } from '@/engine';

import { zoneById } from '../../../dev/bundledZones';
import { simulate, START_AT } from '../../../dev/simulator/journey';
import { createRandom } from '../../../dev/simulator/random';
import { createNoise } from '../../../dev/simulator/receiver';
import { read } from '../../cli/replay/support';
import { launch, launchOn } from '../../support/launch';
import { bytesOf, newDatabaseFile, valueOf } from '../../support/stored';
import { settle } from '../../support/timers';

const FIXES = simulate({ zones: [zoneById('a3-balgarchevo-pokrovnik')], speedKmh: 120 })
  .fixes()
  .map(createNoise(createRandom(1)))
  .map((fix) => ({ ...fix, at: Math.round(fix.at) }));
const PARKED = { ...FIXES[0], speedMps: 0 };

async function deliver({ fake }, fixes) {
  for (const fix of fixes) await fake.deliver(fix);
}

async function startRecording(launched = launch()) {
  const app = await launched;
  await app.settings.update({ recorder: 'armed' });
  await app.drive.start();
  return app;
}

/** Null if there is nothing to share. */
async function share({ recorder, fake }) {
  let file = null;
  fake.ports.sharing.shareCsv = async (name, text) => void (file = { name, text });
  await recorder.share();
  return file;
}

const sharedFixes = async (app) => (await read((await share(app)).text)).fixes;

test('nothing is recorded unless the driver asks', async () => {
  const app = await launch();
  await app.drive.start();
  await deliver(app, FIXES);
  expect(await share(app)).toBeNull();
});

test('just one drive is recorded: not the one under way, nor the one after', async () => {
  const app = await launch();
  await app.drive.start();
  await app.settings.update({ recorder: 'armed' });
  for (const from of [0, 10, 20]) {
    await app.drive.start();
    await deliver(app, FIXES.slice(from, from + 9));
    await app.drive.stop();
    await deliver(app, [FIXES[from + 9]]);
  }

  expect(await sharedFixes(app)).toEqual(FIXES.slice(10, 19));
  await app.recorder.load();
  expect(app.recorder.state.getState().span).toEqual({ from: FIXES[10].at, to: FIXES[18].at });
});

test('fixes are kept as they came, the repeated and the unbelievable too', async () => {
  const app = await launch();
  await app.settings.update({ vehicleClass: 'truck' });
  await startRecording(app);
  const fix = {
    at: START_AT,
    lat: 42.123456789,
    lon: 23.5,
    speedMps: -1,
    headingDeg: 0,
    accuracyM: 900,
  };
  const abroad = {
    at: START_AT - 1500,
    lat: -33.9,
    lon: 0,
    speedMps: null,
    headingDeg: NaN,
    accuracyM: 3.5,
  };
  for (const each of [fix, fix, abroad]) await app.drive.receive([each]);
  await app.drive.stop();
  await app.settings.update({ vehicleClass: 'car' });

  expect(await share(app)).toEqual({
    name: 'drive-2026-09-14-1000-truck.csv',
    text: [
      'time,lat,lon,speed,bearing,accuracy,delay_ms',
      '2026-09-14T07:00:00.000Z,42.123456789,23.5,-1,0,900,0',
      '2026-09-14T07:00:00.000Z,42.123456789,23.5,-1,0,900,0',
      '2026-09-14T06:59:58.500Z,-33.9,0,,,3.5,1500',
      '',
    ].join('\r\n'),
  });
});

test('every fix is there once, across restarts and a failing disk', async () => {
  const armed = await launch();
  await armed.settings.update({ recorder: 'armed' });
  const { database } = armed;

  const killed = await launch({ database });
  await killed.drive.start();
  database.failOn = /COMMIT/;
  await deliver(killed, FIXES.slice(0, 60));
  database.failOn = null;
  await deliver(killed, FIXES.slice(60, 80));

  const app = await launch({ database, now: killed.fake.now });
  await deliver(app, FIXES.slice(80));
  await app.drive.stop();
  expect(await read((await share(app)).text)).toEqual({ fixes: FIXES, warnings: [] });
});

test.each([
  ['an auto-stop', (app, now) => app.fake.deliver({ ...PARKED, at: now }).then(() => app)],
  ['a restart too late to carry on', ({ database }, now) => launch({ database, now })],
])('%s ends the recording', async (_, wait) => {
  const parked = await startRecording();
  await deliver(parked, [PARKED]);
  const { drive, settings } = await wait(parked, START_AT + 4 * HOUR_MS);

  expect([drive.isRunning, settings.values.recorder]).toEqual([false, 'off']);
});

test('a drive of over twelve hours keeps its last twelve, in under 3 MB', async () => {
  const app = await startRecording();
  const seconds = 12 * 3600 + 100;
  const fixes = Array.from({ length: seconds }, (_, second) => ({
    ...FIXES[0],
    lat: 45 + second * 0.0003,
    headingDeg: 0.5,
    at: START_AT + second * SECOND_MS,
  }));
  for (let from = 0; from < seconds; from += 3600) {
    await app.fake.deliver(...fixes.slice(from, from + 3600));
  }

  const rows = (await share(app)).text.trimEnd().split('\r\n').slice(1);
  expect(rows).toHaveLength(12 * 3600);
  expect(rows[0]).toMatch(/^2026-09-14T07:01:40/);
  const bytes = 'SELECT page_count * page_size FROM pragma_page_count, pragma_page_size';
  expect(await valueOf(app.storage, bytes)).toBeLessThan(3_000_000);
});

test.each([
  ['its own button', ({ recorder }) => recorder.delete()],
  ['"Delete all"', ({ history }) => history.deleteAll()],
  ['switching history off', ({ settings }) => settings.update({ retentionMonths: 0 })],
])('%s ends a recording, and leaves no trace of it in any file', async (_, erase) => {
  const app = await startRecording(launchOn(newDatabaseFile()));
  const discardCopies = jest.spyOn(app.fake.ports.sharing, 'discardCopies');
  const latitude = Buffer.alloc(8);
  latitude.writeDoubleBE(FIXES[3].lat);
  await deliver(app, FIXES.slice(0, 20));
  expect(bytesOf(app.file).includes(latitude)).toBe(true);

  await Promise.all([app.fake.deliver(FIXES[20]), erase(app), app.fake.deliver(FIXES[21])]);
  await settle();
  await deliver(app, FIXES.slice(22, 30));

  expect(await share(app)).toBeNull();
  expect(bytesOf(app.file).includes(latitude)).toBe(false);
  expect(discardCopies).toHaveBeenCalled();
});
