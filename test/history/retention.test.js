import { madeUpTrip } from '../../dev/madeUpTrip';
import { nodeDatabase, openNodeDatabase } from '../../dev/nodeDatabase';
import { launchOn } from '../support/launch';
import { newDatabaseFile, query, saveTrips, valueOf } from '../support/stored';
import { settle } from '../support/timers';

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

test('acceptance 9: a trip of four months ago is purged when retention changes to 1', async () => {
  const app = await appWith(6, [at('2026-05-14'), at('2026-09-01')]);
  await app.retention.purge();
  expect(await kept(app)).toHaveLength(2);

  await app.settings.update({ retentionMonths: 1 });
  expect(await kept(app)).toEqual([at('2026-09-01')]);
  // 2,333 m at 120 km/h take just under 70 s.
  expect(await valueOf(app.storage, 'SELECT count(*) FROM tripSamples')).toBe(70);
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

describe('a clock that is wrong by years', () => {
  const keptOn = async (file, day) => kept(await launchOn(file, { now: at(day) }));

  test.each([
    ['2036-09-14', '2036-09-16'],
    ['2027-09-14', '2027-09-15'],
    ['2001-01-01', '2001-02-01'],
    ['2030-01-01', '2040-01-01'],
  ])('purges nothing on %s and %s', async (...days) => {
    const { file } = await appWith(3, [at('2026-09-01')]);
    for (const day of [...days, '2026-09-20']) expect(await keptOn(file, day)).toHaveLength(1);
  });

  test('is believed after a week, since the app may just have lain unused', async () => {
    const { file } = await appWith(3, [at('2026-09-01')]);
    expect(await keptOn(file, '2028-07-01')).toHaveLength(1);
    expect(await keptOn(file, '2028-07-09')).toEqual([]);
  });

  test('does not cost the trip that it dated, which goes with the trips before it', async () => {
    const { file } = await appWith(3, [at('2026-09-01'), at('2010-01-01')]);
    expect(await keptOn(file, '2026-09-20')).toHaveLength(2);
    expect(await keptOn(file, '2026-12-20')).toEqual([]);
  });
});
