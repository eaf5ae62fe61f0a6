/** What the runtime promises a driver, whatever the engine, the receiver and the voice do. */
import { zoneById } from '../../../dev/bundledZones';
import { simulate } from '../../../dev/simulator/journey';
import { launch } from '../../support/launch';
import { valueOf } from '../../support/stored';
import { settle } from '../../support/timers';
import { launchWith, list } from '../zones/lists';

const ZONE = zoneById('a3-balgarchevo-pokrovnik');
const PASS = simulate({ zones: [ZONE], speedKmh: 120 }).fixes();

async function driveThrough(app, fixes) {
  await app.drive.start();
  for (const fix of fixes) await app.fake.deliver(fix);
  return app;
}

const rowsIn = ({ storage }) =>
  Promise.all(
    ['trips', 'tripSamples', 'passSamples'].map((table) =>
      valueOf(storage, `SELECT count(*) FROM ${table}`),
    ),
  );

test('with history off, a pass is shown but nothing of it stays stored', async () => {
  const app = await launch();
  await app.settings.update({ retentionMonths: 0 });
  await settle();
  await driveThrough(app, PASS);

  expect(app.history.recent.trip.avgKmh).toBeCloseTo(120, 0);
  expect(await rowsIn(app)).toEqual([0, 0, 0]);
});

test('a deleted trip takes its speeds with it', async () => {
  const app = await driveThrough(await launch(), PASS);
  const seconds = Math.ceil(ZONE.lengthM / (120 / 3.6));
  expect(await rowsIn(app)).toEqual([1, expect.closeTo(seconds, -0.5), 0]);

  await app.history.delete(app.history.recent.trip.id);
  expect(await rowsIn(app)).toEqual([0, 0, 0]);
});

test('batches that come newest first lose no fix', async () => {
  const { drive, fake, history } = await launch();
  await drive.start();
  for (let from = 0; from < PASS.length; from += 10) {
    const batch = PASS.slice(from, from + 10).reverse();
    fake.now = batch[0].at;
    await drive.receive(batch);
  }

  const { trip, samples } = history.recent;
  expect(trip.avgKmh).toBeCloseTo(120, 1);
  expect(samples.filter(({ isGap }) => isGap)).toEqual([]);
});

test.each([
  ['speeds on', 165],
  ['has slowed down', (alongM) => (alongM < 700 ? 160 : 125)],
])('after a late batch, a driver who %s hears only the speed to hold now', async (_, speedKmh) => {
  const { drive, fake } = await launch();
  const speeds = [];
  fake.ports.speech.speak = async (text) => {
    const { kind, speedKmh: shownKmh } = drive.session.view.figures?.advice ?? {};
    for (const [, spoken] of text.matchAll(/(?:Slow to|No faster than) (\d+)/g)) {
      speeds.push({ spokenKmh: Number(spoken), holdKmh: kind === 'hold' ? shownKmh : null });
    }
  };
  const zones = [zoneById('a1-tsaratsovo-radinovo')];
  const fixes = simulate({ zones, speedKmh, fromM: -200 }).fixes();

  for (let count = 5; count < fixes.length; count += 2) {
    fake.now = fixes[0].at;
    await driveThrough({ drive, fake }, fixes.slice(0, 3));
    await fake.deliver(...fixes.slice(3, count));
    await settle();
    await drive.stop();
  }

  expect(speeds.length).toBeGreaterThan(9);
  expect(speeds.filter(({ spokenKmh, holdKmh }) => spokenKmh !== holdKmh)).toEqual([]);
});

describe('a new release of the app, installed in mid-pass', () => {
  test.each([
    ['is the same', {}, [120]],
    ['has another length', { lengthM: ZONE.lengthM + 90 }, []],
    ['begins elsewhere', { entry: { ...ZONE.entry, lat: ZONE.entry.lat - 0.0005 } }, []],
  ])('whose zone %s', async (_, change, averages) => {
    const before = await launchWith({ bundled: list('1', ZONE) });
    const { database, fake } = await driveThrough(before, PASS.slice(0, 80));
    const bundled = list('2', { ...ZONE, ...change });
    const after = await launchWith({ bundled, database, now: fake.now });
    await driveThrough(after, PASS.slice(80));

    expect((await after.history.list(9)).map(({ avgKmh }) => Math.round(avgKmh))).toEqual(averages);
  });
});
