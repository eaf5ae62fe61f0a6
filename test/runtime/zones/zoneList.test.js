import { createRuntime } from '@/runtime/runtime';

import { launchWith, list, SECOND, SHORT, THIRD } from './lists';
import { createFakeDevice } from '../../../dev/fakePorts';
import { simulate } from '../../../dev/simulator/journey';
import { settle } from '../../support/timers';

async function deliver({ fake }, fixes) {
  for (const fix of fixes) await fake.deliver(fix);
  await settle();
}

/** Drives to the middle of a zone at 120 km/h, and returns the rest of the way. */
async function driveInto(app, zone) {
  const fixes = simulate({ zones: [zone], speedKmh: 120 }).fixes();
  await app.drive.start();
  await deliver(app, fixes.splice(0, fixes.length / 2));
  expect(app.drive.session.view.state).toBe('inZone');
  return fixes;
}

async function expectTrip({ database }, zone) {
  const trips = await database.sqlite.getAllAsync('SELECT zoneId, avgKmh FROM trips', []);
  expect(trips).toMatchObject([{ zoneId: zone.id, avgKmh: expect.closeTo(120, 0) }]);
}

const restart = ({ database, fake }, options) =>
  launchWith({ database, now: fake.now, ...options });

async function launchUpdated() {
  const app = await launchWith({ answer: list('2027', THIRD) });
  await app.zoneUpdates.check();
  return app;
}

describe('at launch', () => {
  test('no list is opened until something needs it, and then only once', async () => {
    const app = await restart(await launchUpdated(), { isForeground: true });
    app.fake.comeToForeground();
    await settle();
    expect(app.readBundled).not.toHaveBeenCalled();

    await driveInto(app, THIRD);
    expect(app.readBundled).toHaveBeenCalledTimes(1);
  });

  test('the index is whole even before the runtime is ready', async () => {
    const { zones, ready } = createRuntime(createFakeDevice().ports);
    expect(zones.index.get(SHORT.id)).toBeDefined();
    await ready;
  });

  test.each([
    ['2026.12.1', 'downloaded'],
    ['2027', 'bundled'],
    ['2027.1', 'bundled'],
  ])('a download of 2027 and a bundled %s give the %s list', async (version, source) => {
    const { zones } = await restart(await launchUpdated(), { bundled: list(version, SECOND) });
    expect(zones.current.source).toBe(source);
  });

  test.each([
    ['cut short', 'substr(json, 1, 200)'],
    ['of another shape', "'[1]'"],
    ['with an impossible limit', "replace(json, ':140', ':940')"],
  ])('a stored list %s gives way to the bundled one, until a check mends it', async (_, damage) => {
    const before = await launchUpdated();
    await before.database.sqlite.execAsync(
      `UPDATE documents SET json = ${damage} WHERE name = 'zones'`,
    );
    const { zones, zoneUpdates } = await restart(before, { answer: list('2027', THIRD) });
    expect(zones.current.source).toBe('bundled');

    await zoneUpdates.check();
    expect(zones.current.zones).toEqual([THIRD]);
  });
});

test('a listener never sees the list of one version with the index of another', async () => {
  const { zones, zoneUpdates } = await launchWith({ answer: list('2027', THIRD) });
  const seen = new Set();
  const look = () =>
    seen.add(`${zones.current.version} ${zones.index.get(THIRD.id) !== undefined}`);
  look();
  zones.subscribe(look);
  await zoneUpdates.check();

  expect([...seen]).toEqual(['2026.9.2 false', '2027 true']);
});

describe('an update that removes the zone being measured', () => {
  test('waits for the pass to end', async () => {
    const app = await launchWith({ answer: list('2027', THIRD) });
    const rest = await driveInto(app, SHORT);
    expect(await app.zoneUpdates.check()).toMatchObject({ kind: 'updated' });
    expect(await app.zoneUpdates.check()).toEqual({ kind: 'upToDate' });
    expect(app.zones.current.version).toBe('2026.9.2');

    await deliver(app, rest);
    await expectTrip(app, SHORT);
    expect(app.zones.current.version).toBe('2027');
  });

  test('comes into force at Stop', async () => {
    const app = await launchWith({ answer: list('2027', THIRD) });
    await driveInto(app, SHORT);
    await app.zoneUpdates.check();
    await app.drive.stop();

    expect(app.zones.current.version).toBe('2027');
  });

  test.each([
    ['bundled', launchWith, SHORT],
    ['downloaded', launchUpdated, THIRD],
  ])('waits across a restart for a pass on the %s list', async (_, start, zone) => {
    const killed = await start();
    const rest = await driveInto(killed, zone);
    killed.server.answer = list('2028', SECOND);
    await killed.zoneUpdates.check();

    const app = await restart(killed);
    await deliver(app, rest);
    await expectTrip(app, zone);
    expect(app.zones.current.version).toBe('2028');
  });
});

test('going back to the built-in list waits for the pass to end too', async () => {
  const app = await launchUpdated();
  const rest = await driveInto(app, THIRD);
  await app.zoneUpdates.revert();
  expect(app.zones.isWaiting).toBe(true);

  await deliver(app, rest);
  await expectTrip(app, THIRD);
  expect(app.zones.current.source).toBe('bundled');
});

describe('when the database fails', () => {
  test('a pass whose end was not stored is resumed on its own list, after the swap too', async () => {
    const killed = await launchWith({ answer: list('2027', THIRD) });
    const rest = await driveInto(killed, SHORT);
    await killed.zoneUpdates.check();
    killed.database.failOn = /INSERT INTO trips/;
    while (killed.drive.session.isMeasuring) await deliver(killed, [rest.shift()]);

    killed.database.failOn = null;
    const app = await restart(killed);
    await deliver(app, rest);
    await expectTrip(app, SHORT);
    expect(app.zones.current.version).toBe('2027');
  });

  test('a download that is read late waits for a pass that began without it', async () => {
    const before = await launchUpdated();
    before.database.failOn = /^SELECT.* zones$/;
    const app = await restart(before);
    const rest = await driveInto(app, SHORT);

    app.database.failOn = null;
    await deliver(app, rest);
    await expectTrip(app, SHORT);
    expect(app.zones.current.version).toBe('2027');
  });

  test('a download that is read late still serves a pass that was resumed on it', async () => {
    const killed = await launchUpdated();
    const rest = await driveInto(killed, THIRD);
    killed.database.failOn = /^SELECT.* zones$/;
    const app = await restart(killed);

    app.database.failOn = null;
    await deliver(app, rest);
    await expectTrip(app, THIRD);
  });
});
