import { statSync } from 'node:fs';

import { MINUTE_MS } from '@/engine';
import { TripPager, TRIPS_PER_PAGE } from '@/runtime/history/tripPager';
import { cursorAt } from '@/runtime/history/tripTable';

import { bundledZones, zoneById } from '../../../dev/bundledZones';
import { madeUpTrip } from '../../../dev/madeUpTrip';
import { START_AT } from '../../../dev/simulator/journey';
import { launchOn } from '../../support/launch';
import { bytesOf, newDatabaseFile, query, saveTrips, valueOf } from '../../support/stored';

const minutesAgo = (minutes, plan) =>
  madeUpTrip({ entryAt: START_AT - minutes * MINUTE_MS, ...plan });
const newestFirst = (count) => Array.from({ length: count }, (_, index) => minutesAgo(index + 1));
const tripsOf = (records) => records.map(({ trip }) => ({ ...trip, isKept: false }));

async function appWith(records) {
  const app = await launchOn(newDatabaseFile());
  await saveTrips(app.storage, records);
  return app;
}

describe('saving', () => {
  test('keeps every field and sample, and never keeps a trip twice', async () => {
    const record = minutesAgo(1, { speedKmh: (s) => 100 + s / 3, isGap: (s) => s > 9 && s < 20 });
    const { history, storage } = await appWith([record, record]);

    expect(await history.list(9)).toEqual(tripsOf([record]));
    expect(await history.find(record.trip.id)).toMatchObject({ ...record, origin: 'stored' });
    expect(await valueOf(storage, 'SELECT count(*) FROM tripSamples')).toBe(record.samples.length);
  });

  test('takes times with a fraction of a millisecond, as iOS gives them', async () => {
    const { history } = await appWith([madeUpTrip({ entryAt: START_AT + 0.25 })]);
    expect(await history.list(9)).toMatchObject([{ entryAt: START_AT }]);
  });
});

test.each([
  [true, 'practice'],
  [false, 'unsaved'],
])('the pass just finished is found though it is not stored (%s)', async (isPractice, origin) => {
  const { history } = await appWith([]);
  const record = madeUpTrip();
  history.recent = { ...record, isPractice };
  expect(await history.find(record.trip.id)).toMatchObject({ ...record, origin });
  expect(await history.find('another')).toBeNull();
});

describe('paging', () => {
  async function readToEnd(pager) {
    while (pager.state.getState().hasMore) await pager.loadMore();
    return pager.state.getState().trips;
  }

  test('skips and repeats nothing when trips come and go between pages', async () => {
    const records = newestFirst(2.5 * TRIPS_PER_PAGE);
    const { history, storage, device } = await appWith(records);
    const pager = new TripPager(history, device);
    await pager.refresh();
    expect(pager.state.getState().trips).toHaveLength(TRIPS_PER_PAGE);

    await saveTrips(storage, [minutesAgo(0), minutesAgo(0.5)]);
    await history.delete(records[TRIPS_PER_PAGE - 1].trip.id);
    expect(await readToEnd(pager)).toEqual(tripsOf(records));

    await pager.refresh();
    expect(pager.state.getState().trips).toHaveLength(records.length);
    expect(pager.state.getState().trips[0].entryAt).toBe(START_AT);
  });

  test('gets through trips that share one entry time', async () => {
    const { history, device } = await appWith(bundledZones.map((zone) => madeUpTrip({ zone })));
    const pager = new TripPager(history, device);
    await pager.refresh();
    const zoneIds = (await readToEnd(pager)).map(({ zoneId }) => zoneId);
    expect(zoneIds.sort()).toEqual(bundledZones.map(({ id }) => id).sort());
  });

  test('filters to trips that were over or are kept, and begins at a date', async () => {
    const records = Array.from({ length: 3 * TRIPS_PER_PAGE }, (_, index) =>
      minutesAgo(index, { speedKmh: () => (index % 2 === 0 ? 150 : 120) }),
    );
    const ids = records.map(({ trip }) => trip.id);
    const { history, device } = await appWith(records);
    for (const id of [ids[3], ids[80]]) await history.keep(id, true);
    const idsFor = async (query) =>
      (await readToEnd(new TripPager(history, device, query))).map(({ id }) => id);
    const after = cursorAt(records[9].trip.entryAt);

    expect(await idsFor({ filter: 'over' })).toEqual(ids.filter((_, index) => index % 2 === 0));
    expect(await idsFor({ filter: 'kept' })).toEqual([ids[3], ids[80]]);
    expect(await idsFor({ after })).toEqual(ids.slice(10));
    expect(await idsFor({ filter: 'kept', after })).toEqual([ids[80]]);
  });

  test('reads by index, with no sorting and no scan of a table', async () => {
    const records = newestFirst(3);
    const { history, storage } = await appWith(records);
    const reads = await storage.read(async (database) => jest.spyOn(database, 'getAllAsync'));
    await history.list(1);
    for (const filter of ['all', 'over', 'kept']) {
      await history.list(1, { filter, after: records[0].trip });
    }
    await history.listBetween(0, START_AT);
    await history.find(records[0].trip.id);

    expect(reads).toHaveBeenCalledTimes(7);
    for (const [sql, params] of [...reads.mock.calls]) {
      expect(await reads(`EXPLAIN QUERY PLAN ${sql}`, params)).toMatchObject([
        { detail: expect.stringMatching(/^SEARCH .* USING (INDEX|PRIMARY KEY)/) },
      ]);
    }
  });
});

describe('deleting', () => {
  test('is undone one trip at a time, with its samples and its mark', async () => {
    const records = newestFirst(3);
    const [first, , last] = records.map(({ trip }) => trip.id);
    const { history } = await appWith(records);
    await history.keep(first, true);
    const before = await history.find(first);
    await history.delete(first);
    await history.delete(last);
    expect(await history.list(9)).toEqual(tripsOf([records[1]]));

    await Promise.all([history.undoDelete(last), history.undoDelete(last)]);
    expect(await history.list(9)).toEqual(tripsOf(records.slice(1)));
    await history.undoDelete(first);
    expect(await history.find(first)).toEqual(before);
    expect(before.trip.isKept).toBe(true);
    expect(history.state.getState().undoable).toEqual([]);
  });

  test('keeps its undo through a failed attempt, until the driver has left the app', async () => {
    const record = minutesAgo(1, { speedKmh: () => 5 });
    const { history, storage, fake } = await appWith([record]);
    await history.delete(record.trip.id);
    await query(storage, 'PRAGMA max_page_count = 1');

    await expect(history.undoDelete(record.trip.id)).rejects.toThrow('full');
    expect(history.state.getState().undoable).toHaveLength(1);
    fake.comeToForeground();
    expect(history.state.getState().undoable).toEqual([]);
  });

  test('leaves no trace of the trip in any file, nor as the recent pass', async () => {
    const record = minutesAgo(0, { zone: zoneById('i-2-struyno-shumen'), speedKmh: () => 123.456 });
    const { history, file } = await appWith([...newestFirst(5), record]);
    history.recent = { ...record, isPractice: false };
    const speed = Buffer.alloc(8);
    speed.writeDoubleBE(123.456);
    const traces = () =>
      ['Струйно', record.trip.id, speed].filter((trace) => bytesOf(file).includes(trace));
    expect(traces()).toHaveLength(3);

    await history.delete(record.trip.id);
    expect(traces()).toEqual([]);
    expect(await history.find(record.trip.id)).toBeNull();
  });

  test('everything cannot be undone, and gives the space back', async () => {
    const records = newestFirst(250);
    const { history, storage, file } = await appWith(records);
    await history.delete(records[0].trip.id);
    const fullBytes = statSync(file).size;
    await history.deleteAll();
    await history.undoDelete(records[0].trip.id);

    expect(await history.list(9)).toEqual([]);
    expect(await valueOf(storage, 'SELECT count(*) FROM tripSamples')).toBe(0);
    expect(statSync(file).size).toBeLessThan(fullBytes / 5);
  });
});
