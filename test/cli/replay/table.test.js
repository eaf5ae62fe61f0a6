import { Readable } from 'node:stream';

import { ZoneIndex } from '@/engine';

import { tableLayout } from '../../../cli/replay/output/table';
import { replay } from '../../../cli/replay/replay';
import { bundledZones, zoneById } from '../../../dev/bundledZones';
import { toCsv, toGpx } from '../../../dev/driveLogs';
import { simulate } from '../../../dev/simulator/journey';

const zones = new ZoneIndex(bundledZones);
const zone = zoneById('a3-balgarchevo-pokrovnik');
/** 10:00 in Bulgaria, 1.5 km before the entry of a zone of 2,333 m. */
const startAt = Date.UTC(2026, 8, 14, 7);
const drive = (plan) =>
  simulate({ zones: [zone], speedKmh: 108, startAt, fromM: -1500, ...plan }).fixes();

const reportOf = (fixes, vehicleClass = 'car') =>
  replay(Readable.from(toCsv(fixes)), { zones, vehicleClass });

async function tableOf(fixes, language = 'en', vehicleClass = 'car') {
  const report = await reportOf(fixes, vehicleClass);
  return [...tableLayout(language, vehicleClass).report('drive.csv', report)].join('');
}

test('shows a pass in Bulgarian time, with its figures and the verdict', async () => {
  const table = await tableOf(drive());
  expect(table).toContain('14 September 2026, 10:00:00');
  expect(table).toMatch(
    /10:00:(49|50) +A3 Balgarchevo – Pokrovnik +2\.3 +1:18 +108 +108 +140 +Under/,
  );
  expect(table).toContain('1 zone measured: within the limit.');
});

test('says in Bulgarian by how much a truck was over', async () => {
  const table = await tableOf(drive(), 'bg', 'truck');
  expect(table).toMatch(/A3 Българчево – Покровник +2,3 +1:18 +108 +108 +90 +Превишена с 18/);
  expect(table).toContain('км/ч');
});

test('dates the passes of a later day', async () => {
  const table = await tableOf([
    ...drive(),
    ...drive({ startAt: startAt + 86_400_000, speedKmh: 150 }),
  ]);
  expect(table).toMatch(/Under\n15 September 2026\n10:00:3.*Over by 10/);
  expect(table).toContain('2 zones measured: 1 over the limit.');
});

test.each([
  ['Not finished', 'the log ends before the exit camera', drive({ toM: 1500 })],
  ['Not measured', 'the drive was not seen to pass the entry camera', drive({ fromM: 500 })],
  [
    'Not finished',
    'the drive left the zone before the exit camera',
    drive({ offsetM: (alongM) => Math.max(0, alongM - 800) / 2 }),
  ],
  [
    'Not measured',
    'the signal was lost before the exit camera',
    drive({ toM: 6000 }).filter(({ at }) => at < startAt + 90_000 || at > startAt + 200_000),
  ],
])('shows "%s" when %s', async (result, cause, fixes) => {
  const table = await tableOf(fixes);
  expect(table).toMatch(new RegExp(`Pokrovnik +2\\.3 +– +– +– +140 +${result}`));
  expect(table).toContain(`A3 Balgarchevo – Pokrovnik: ${cause}.`);
  expect(table).toContain('No zone was measured from camera to camera.');
});

test.each([
  ['No zone was passed.', drive({ toM: -300 })],
  ['the whole drive is outside Bulgaria', drive().map((fix) => ({ ...fix, lon: fix.lon - 10 }))],
  ['no fix is accurate enough', drive().map((fix) => ({ ...fix, accuracyM: 500 }))],
])('with no zone to show, says: %s', async (verdict, fixes) => {
  expect(await tableOf(fixes)).toContain(verdict);
});

describe('a log with a fix every two minutes', () => {
  const sparse = drive({ fromM: -8000, toM: 10_100 }).filter((_, second) => second % 120 === 0);

  test('is called too sparse, and not free of zones', async () => {
    const table = await tableOf(sparse);
    expect(table).toContain('The log is too sparse');
    expect(table).not.toContain('No zone was passed');
  });

  test('gets a warning too, since JSON has no verdict', async () => {
    expect((await reportOf(sparse)).warnings).toEqual([
      'too sparse to measure: on 18 of 18 km the points are over a minute apart',
    ]);
  });
});

test('the night between two drives does not make a log sparse', async () => {
  const twoDays = [
    ...drive({ toM: -300 }),
    ...drive({ startAt: startAt + 86_400_000, fromM: 3000 }),
  ];
  expect((await reportOf(twoDays)).warnings).toEqual([]);
  expect(await tableOf(twoDays)).toContain('No zone was passed.');
});

test('a log dated 1,024 weeks back is measured under its own date, and the likely one is named', async () => {
  const { visits, warnings } = await reportOf(drive({ startAt: Date.UTC(2005, 0, 1, 7) }));
  expect(visits).toMatchObject([{ trip: { avgKmh: expect.closeTo(108, 0) } }]);
  expect(new Date(visits[0].trip.entryAt).getUTCFullYear()).toBe(2005);
  expect(warnings).toEqual([expect.stringMatching(/dated 2005-01-01.*was on 2024-08-17/)]);
});

describe('a pass that is broken off and taken up again', () => {
  const viaPetrolStation = {
    speedKmh: 54,
    offsetM: (alongM) => Math.max(0, 250 - Math.abs(alongM - 1000) / 2),
    stop: { atM: 1000, forS: 300 },
  };
  const rowsIn = (table) => table.match(/^\d\d:\d\d:\d\d .*/gm);

  test('is one row', async () => {
    const table = await tableOf(drive(viaPetrolStation));
    expect(rowsIn(table)).toEqual([expect.stringMatching(/^10:01:(39|40) .*Under/)]);
    expect(table).not.toContain('left the zone');
  });

  test('is one row also if the log then ends', async () => {
    const table = await tableOf(drive({ ...viaPetrolStation, toM: 2100 }));
    expect(rowsIn(table)).toEqual([expect.stringMatching(/^10:01:4\d .*Not finished/)]);
    expect(table).toContain('the log ends before the exit camera');
  });
});

test('says when the fixes became too poor, although no zone was seen', async () => {
  const table = await tableOf(
    drive().map((fix, second) => (second < 20 ? fix : { ...fix, accuracyM: 300 })),
  );
  expect(table).toMatch(/no usable fixes for a while before 10:0[01]/);
  expect(table).toContain('No zone was measured from camera to camera.');
});

test.each([
  ['GPX', toGpx],
  ['CSV', toCsv],
])('two %s logs joined newest first give both passes', async (_, write) => {
  const joined = write(drive({ startAt: startAt + 86_400_000, speedKmh: 150 })) + write(drive());
  const { visits } = await replay(Readable.from(joined), { zones, vehicleClass: 'car' });
  expect(visits.map(({ trip }) => Math.round(trip.avgKmh))).toEqual([150, 108]);
});
