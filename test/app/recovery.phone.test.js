import {
  BLIND,
  INTERRUPTED,
  isAndroid,
  journey,
  lockFor,
  MID_ZONE,
  NOT_MEASURED,
  query,
  startedPhone,
  stateOf,
  storedAverages,
} from './support';
import { createPhone } from '../support/phone';

/** A phone in the middle of a zone, and the fixes that are still to come. */
async function inMidZone(settings) {
  const phone = await startedPhone(settings);
  const fixes = journey().fixes();
  await phone.drive(fixes.slice(0, MID_ZONE));
  return { phone, rest: fixes.slice(MID_ZONE), lock: await lockFor(phone) };
}

/** Returns the function that lets the write go on. */
function stallOneWrite({ runtime: { storage } }) {
  let finish;
  const stalled = new Promise((resolve) => (finish = resolve));
  jest
    .spyOn(storage, 'write')
    .mockImplementationOnce((task) => stalled.then(() => storage.write(task)));
  return finish;
}

test('Stop does not wait for a write that hangs', async () => {
  const phone = createPhone();
  const { drive } = await phone.launch();
  stallOneWrite(phone);
  void drive.start();
  await phone.settle();
  expect(stateOf(phone)).toBe('idle');

  void drive.stop();
  await phone.settle();
  expect([stateOf(phone), phone.tracking]).toEqual(['off', null]);
});

describe('at launch', () => {
  test('a pass resumes after half a minute without the app', async () => {
    const { phone, rest } = await inMidZone();
    phone.kill();
    await phone.wait(25_000);
    await phone.launch({ headless: true });
    await phone.drive(rest.slice(25));

    expect(await storedAverages(phone)).toEqual([120]);
    const samples = await query(phone, 'SELECT tOffsetS FROM tripSamples ORDER BY 1');
    expect(samples.map(({ tOffsetS }) => tOffsetS).slice(0, 70)).toEqual([...Array(70).keys()]);
  });

  test("Android's service, which a relaunch with no screen cannot start, returns with the screen", async () => {
    const { phone } = await inMidZone();
    phone.kill();
    await phone.launch({ headless: true });
    expect(phone.logged).toEqual([]);

    await phone.toForeground();
    expect(phone.location.hasService).toBe(isAndroid);
  });

  test('the fix that woke the app is not overtaken by later ones while the disk is slow', async () => {
    const { phone, rest } = await inMidZone();
    phone.kill();
    await phone.wait(1000);
    const deliveries = [phone.launch({ headless: true })];
    const finishWrite = stallOneWrite(phone);
    const send = jest.spyOn(phone.runtime.drive.session, 'send');
    for (const fix of rest.slice(0, 3)) {
      deliveries.push(phone.deliver(fix));
      await phone.wait(1000);
    }
    finishWrite();
    await Promise.all(deliveries);

    const sent = send.mock.calls.flatMap(([{ fix }]) => fix?.at ?? []);
    expect(sent).toEqual(rest.slice(0, 3).map(({ at }) => at));
  });

  test("yesterday's session is cleared away, with its last position", async () => {
    const { phone } = await inMidZone({ autoStopHours: null });
    phone.kill();
    await phone.wait(24 * 3_600_000);
    await phone.launch({ headless: true });
    await phone.wait(10_000);

    expect(phone.speech.phrases.at(-1).text).toBe(INTERRUPTED);
    expect(stateOf(phone)).toBe('off');
    expect(phone.tracking).toBeNull();
    expect(await query(phone, "SELECT 1 FROM documents WHERE json LIKE '%lat%'")).toEqual([]);
    expect(await query(phone, 'SELECT 1 FROM passSamples')).toEqual([]);
  });

  test('a session does not come back from a Stop that could not be written', async () => {
    const { phone, lock } = await inMidZone();
    const release = await lock();
    await phone.runtime.drive.stop();
    phone.kill();
    await release();
    await phone.launch();

    expect(stateOf(phone)).toBe('off');
    expect(phone.tracking).toBeNull();
  });

  test.each([
    ['from another version', "json_set(json, '$.version', 0)"],
    ['without its place', "json_remove(json, '$.context.place')"],
    ['without its entry time', "json_remove(json, '$.context.pass.entryAt')"],
    ['with text for a number', "json_set(json, '$.context.place.visit.alongM', 'far')"],
  ])(
    'a checkpoint %s gives a new session, which says that the zone is not measured',
    async (_, edit) => {
      const { phone, rest } = await inMidZone();
      await query(phone, `UPDATE documents SET json = ${edit} WHERE name = 'checkpoint'`);
      phone.kill();
      await phone.launch();
      await phone.drive(rest);

      expect(phone.heard).toContain(NOT_MEASURED);
      expect(await storedAverages(phone)).toEqual([]);
    },
  );

  test.each(['[]', '{"version":1', '7'])('the checkpoint %s leaves Start working', async (json) => {
    const { phone } = await inMidZone();
    await query(phone, `UPDATE documents SET json = '${json}' WHERE name = 'checkpoint'`);
    phone.kill();
    const { drive } = await phone.launch();
    expect(phone.tracking).toBeNull();

    await drive.start();
    await phone.drive(journey().fixes());
    expect(await storedAverages(phone)).toEqual([120]);
  });
});

describe('a database that cannot be read at launch', () => {
  async function relaunchedLocked(settings) {
    const { phone, rest } = await inMidZone(settings);
    phone.kill();
    const open = jest.spyOn(require('expo-sqlite'), 'openDatabaseAsync');
    open.mockRejectedValue(new Error('database is locked'));
    await phone.launch({ headless: true });
    return { phone, rest, release: () => open.mockRestore() };
  }

  test('loses nothing, even if the exit is passed meanwhile', async () => {
    const { phone, rest, release } = await relaunchedLocked({ vehicleClass: 'truck' });
    await phone.drive(rest.slice(0, 45));
    await release();
    await phone.drive(rest.slice(45));

    expect(await query(phone, 'SELECT * FROM trips')).toMatchObject([
      { avgKmh: expect.closeTo(120, 0), limitKmh: 90 },
    ]);
  });

  test('keeps its checkpoint for the next launch', async () => {
    const { phone, rest, release } = await relaunchedLocked();
    await phone.drive(rest.slice(0, 10));
    phone.kill();
    await release();
    await phone.launch({ headless: true });
    await phone.drive(rest.slice(10));
    expect(await storedAverages(phone)).toEqual([120]);
  });

  test('is read once more before Start would replace the pass', async () => {
    const { phone, rest, release } = await relaunchedLocked();
    await release();
    await phone.runtime.drive.start();
    await phone.drive(rest);
    expect(await storedAverages(phone)).toEqual([120]);
  });

  test('is given up after a minute, with a word to the driver, and Start still works', async () => {
    const { phone, rest } = await relaunchedLocked();
    await phone.toForeground();
    await phone.drive(rest);
    expect(phone.speech.phrases.at(-1).text).toBe(INTERRUPTED);
    expect(phone.tracking).toBeNull();

    await phone.runtime.drive.start();
    await phone.drive(journey().fixes());
    expect(phone.runtime.history.recent.trip.avgKmh).toBeCloseTo(120, 0);
  });
});

describe('a trip that could not be written', () => {
  const sampleCount = async (phone) => (await query(phone, 'SELECT 1 FROM tripSamples')).length;

  test('is written once, whole, with a later fix', async () => {
    const { phone, rest, lock } = await inMidZone();
    const release = await lock();
    await phone.drive(rest.slice(0, 45));
    expect(phone.runtime.storage.state.getState().problem).not.toBeNull();

    await release();
    await phone.drive(rest.slice(45));
    expect(await storedAverages(phone)).toEqual([120]);
    expect(await sampleCount(phone)).toBeGreaterThanOrEqual(70);
  });

  test('is written after Stop too', async () => {
    const { phone, rest, lock } = await inMidZone();
    const release = await lock();
    await phone.drive(rest);
    await phone.runtime.drive.stop();
    await phone.wait(60_000);
    await release();
    await phone.wait(60_000);
    expect(await storedAverages(phone)).toEqual([120]);
  });

  test('is dropped if history is switched off meanwhile', async () => {
    const { phone, rest, lock } = await inMidZone();
    const release = await lock();
    await phone.drive(rest.slice(0, 45));
    await phone.runtime.settings.update({ retentionMonths: 0 });
    await release();
    await phone.drive(rest.slice(45));
    expect(await sampleCount(phone)).toBe(0);
  });
});

describe('an exception in the engine', () => {
  const fault = new Error('A fault in the engine.');
  const breakEngine = ({ runtime }) =>
    jest
      .spyOn(runtime.zones.index.get(runtime.drive.session.view.zone.id).line, 'locate')
      .mockImplementation(() => {
        throw fault;
      });

  test('costs one fix and not the pass', async () => {
    const { phone, rest } = await inMidZone();
    const broken = breakEngine(phone);
    await phone.drive(rest.slice(0, 1));
    broken.mockRestore();
    await phone.drive(rest.slice(1));

    expect(phone.logged).toEqual([fault]);
    expect(await storedAverages(phone)).toEqual([120]);
  });

  test('that keeps coming is spoken as blindness, and Stop still works', async () => {
    const { phone, rest } = await inMidZone();
    breakEngine(phone);
    await phone.drive(journey({ startAt: rest[0].at, fromM: 1160, toM: 5000 }).fixes());

    expect(phone.heard.at(-1)).toBe(BLIND);
    expect(phone.tracking).not.toBeNull();
    await phone.runtime.drive.stop();
    expect(stateOf(phone)).toBe('off');
  });
});
