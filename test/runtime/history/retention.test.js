import { madeUpTrip } from '../../../dev/madeUpTrip';
import { nodeDatabase, openNodeDatabase } from '../../../dev/nodeDatabase';
import { launchOn } from '../../support/launch';
import { newDatabaseFile, query, saveTrips, valueOf } from '../../support/stored';
import { settle } from '../../support/timers';

/** Local time, whatever the zone of the machine. */
const at = (day, time = '12:00') => new Date(`${day}T${time}`).getTime();
const NOW = at('2026-09-14');

async function appWith(retentionMonths, times, now = NOW) {
  const app = await launchOn(newDatabaseFile(), { now });
  if (retentionMonths !== undefined) await app.settings.update({ retentionMonths });
  await settle();
  await saveTrips(
    app.storage,
    times.map((entryAt) => madeUpTrip({ entryAt })),
  );
  return app;
}

async function kept({ history }) {
  await settle();
  return (await history.list(99)).map(({ entryAt }) => entryAt).reverse();
}

const countTrips = ({ storage }) => valueOf(storage, 'SELECT count(*) FROM trips');

test('acceptance 9: a trip of four months ago is purged when retention changes to 1', async () => {
  const app = await appWith(6, [at('2026-05-14'), at('2026-09-01')]);
  await app.retention.purge();
  expect(await kept(app)).toHaveLength(2);

  await app.settings.update({ retentionMonths: 1 });
  expect(await kept(app)).toEqual([at('2026-09-01')]);
  const weekLater = await launchOn(app.file, { now: at('2026-09-21') });
  // 2.3 km at 120 km/h take about 70 s.
  expect(await valueOf(weekLater.storage, 'SELECT count(*) FROM tripSamples')).toBeCloseTo(70, -1);
});

test.each([
  [undefined, '2026-09-14', '2026-06-14'],
  [1, '2027-03-31', '2027-02-28'],
  [3, '2028-05-31', '2028-02-29'],
  [6, '2027-01-10', '2026-07-10'],
])('retention %s at a launch on %s keeps calendar months, from %s', async (months, today, from) => {
  const { file } = await appWith(months, [at(from, '11:59'), at(from)], at(today));
  expect(await kept(await launchOn(file, { now: at(today) }))).toEqual([at(from)]);
});

test('off deletes every trip, whatever its date', async () => {
  const app = await appWith(3, [at('2026-09-14'), at('2040-01-01')]);
  await app.settings.update({ retentionMonths: 0 });
  expect(await kept(app)).toEqual([]);
  expect(await valueOf(app.storage, 'SELECT count(*) FROM tripSamples')).toBe(0);
});

test('a purge that met a lock is made when the app next comes on screen', async () => {
  const app = await appWith(6, [at('2026-05-14')]);
  const other = openNodeDatabase(app.file);
  await other.execAsync('BEGIN IMMEDIATE');
  await app.settings.update({ retentionMonths: 1 });
  expect(await kept(app)).toHaveLength(1);

  await other.closeAsync();
  app.fake.comeToForeground();
  expect(await kept(app)).toEqual([]);
});

describe('the default purges nothing', () => {
  test.each(['12', '"6"', 'null', '{broken'])('in place of a stored %s', async (json) => {
    const { file, storage } = await appWith(6, [at('2026-05-14')]);
    await query(storage, `UPDATE settings SET json = '${json}' WHERE name = 'retentionMonths'`);
    expect(await kept(await launchOn(file, { now: NOW }))).toHaveLength(1);
  });

  test('when the settings could not be read', async () => {
    const { file } = await appWith(6, [at('2026-05-14')]);
    const database = nodeDatabase(file);
    jest.spyOn(database, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
    expect(await kept(await launchOn(file, { now: NOW, database }))).toHaveLength(1);
  });
});

describe('an expired trip', () => {
  const TRIP_AT = at('2026-09-01');

  /** How many trips are shown, and how many stored, after a launch at each time in turn. */
  async function countsAfter({ file }, times) {
    const counts = [];
    for (const now of times) {
      const app = await launchOn(file, { now });
      counts.push([(await kept(app)).length, await countTrips(app)]);
    }
    return counts;
  }
  const [SHOWN, HIDDEN, ERASED] = [
    [1, 1],
    [0, 1],
    [0, 0],
  ];

  test('is hidden at once, and erased a week later', async () => {
    const times = [at('2026-12-02'), at('2026-12-09', '11:59'), at('2026-12-09')];
    expect(await countsAfter(await appWith(3, [TRIP_AT]), times)).toEqual([HIDDEN, HIDDEN, ERASED]);
  });

  test.each(['2027-01-14', '2036-09-14'])('is back when a date of %s is put right', async (day) => {
    const times = [at(day), at('2026-09-30'), at(day, '13:00'), at('2026-10-30')];
    const counts = await countsAfter(await appWith(3, [TRIP_AT]), times);
    expect(counts).toEqual([HIDDEN, SHOWN, HIDDEN, SHOWN]);
  });

  test('gets a whole week again after it has been back', async () => {
    const times = [at('2026-12-02'), at('2026-10-01'), at('2027-01-01')];
    expect(await countsAfter(await appWith(3, [TRIP_AT]), times)).toEqual([HIDDEN, SHOWN, HIDDEN]);
  });

  test('does not wait for the wrong date on which it was hidden', async () => {
    const times = [at('2036-01-01'), at('2027-01-01'), at('2027-01-08')];
    expect(await countsAfter(await appWith(3, [TRIP_AT]), times)).toEqual([HIDDEN, HIDDEN, ERASED]);
  });

  test('cannot be opened, and is back when the driver chooses a longer period', async () => {
    const app = await appWith(6, [at('2026-05-14')]);
    const [{ id }] = await app.history.list(1);
    await app.settings.update({ retentionMonths: 1 });
    await settle();
    expect(await app.history.find(id)).toBeNull();

    const { revision } = app.history.state.getState();
    await app.settings.update({ retentionMonths: 6 });
    expect(await kept(app)).toEqual([at('2026-05-14')]);
    expect(app.history.state.getState().revision).toBeGreaterThan(revision);
  });

  test('goes at once with "Delete all"', async () => {
    const app = await appWith(1, [at('2026-05-14')]);
    await app.retention.purge();
    await app.history.deleteAll();
    expect(await countTrips(app)).toBe(0);
  });
});

describe('a kept trip', () => {
  async function appWithKept() {
    const app = await appWith(6, [at('2026-04-14'), at('2026-05-14'), at('2026-07-14'), NOW]);
    await app.history.keep((await app.history.list(9)).at(-1).id, true);
    return app;
  }

  test('is there three years later', async () => {
    const { file } = await appWithKept();
    await launchOn(file, { now: at('2029-09-01') });
    const app = await launchOn(file, { now: at('2029-09-14') });
    expect(await kept(app)).toEqual([at('2026-04-14')]);
    expect(await countTrips(app)).toBe(1);
  });

  test('is counted among those that would go only for Off, and goes with it', async () => {
    const app = await appWithKept();
    const counts = await Promise.all([6, 3, 1, 0].map((each) => app.retention.countLeaving(each)));
    expect(counts).toEqual([0, 1, 2, 4]);

    await app.settings.update({ retentionMonths: 0 });
    await settle();
    expect(await countTrips(app)).toBe(0);
  });
});
