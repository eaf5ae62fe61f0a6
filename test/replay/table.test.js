import { Readable } from 'node:stream';

import { ZoneIndex } from '@/engine';

import { tableLayout } from '../../cli/replay/output/table';
import { replay } from '../../cli/replay/replay';
import { bundledZones, zoneById } from '../../dev/bundledZones';
import { toCsv } from '../../dev/driveLogs';
import { simulate } from '../../dev/simulator/journey';

const zones = new ZoneIndex(bundledZones);
const zone = zoneById('a3-balgarchevo-pokrovnik');
/** 10:00 in Bulgaria, 1.5 km before the entry of a zone of 2,333 m. */
const startAt = Date.UTC(2026, 8, 14, 7);
const drive = (plan) =>
  simulate({ zones: [zone], speedKmh: 108, startAt, fromM: -1500, ...plan }).fixes();

async function tableOf(fixes, language = 'en', vehicleClass = 'car') {
  const report = await replay(Readable.from(toCsv(fixes)), { zones, vehicleClass });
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
