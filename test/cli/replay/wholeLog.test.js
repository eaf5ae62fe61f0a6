import { read } from './support';
import { zoneById } from '../../../dev/bundledZones';
import { toCsv, toGpx } from '../../../dev/driveLogs';
import { simulate } from '../../../dev/simulator/journey';

const drive = simulate({ zones: [zoneById('a3-balgarchevo-pokrovnik')], speedKmh: 108 }).fixes();
const changed = (change) => drive.map((fix) => ({ ...fix, ...change(fix) }));

describe.each([
  ['CSV', toCsv],
  ['GPX', toGpx],
])('speeds in %s', (_, write) => {
  test('are left as they are when they are in m/s', async () => {
    expect(await read(write(drive))).toEqual({ fixes: drive, warnings: [] });
  });

  test.each([
    ['km/h', 108],
    ['mph', 67.108],
    ['knots', 58.315],
  ])('are converted, with a warning, when the positions show %s', async (unit, written) => {
    const { fixes, warnings } = await read(write(changed(() => ({ speedMps: written }))));
    expect(fixes).toEqual(changed(() => ({ speedMps: expect.closeTo(30, 2) })));
    expect(warnings).toEqual([expect.stringContaining(`read as ${unit}`)]);
  });
});

test('ignores speeds that fit no known unit, and says so', async () => {
  expect(await read(toCsv(changed(() => ({ speedMps: 3000 }))))).toEqual({
    fixes: changed(() => ({ speedMps: null })),
    warnings: [expect.stringContaining('ignored the speeds')],
  });
});

test('refuses a log that is sorted from newest to oldest', async () => {
  await expect(read(toCsv(drive.toReversed()))).rejects.toThrow('the times run backwards');
});

test('warns of a log that is sorted by something else', async () => {
  const { warnings } = await read(
    toCsv(drive.toSorted((a, b) => Math.sin(a.at * 2) - Math.sin(b.at * 2))),
  );
  expect(warnings).toContainEqual(expect.stringContaining('sort them by time'));
});

test('refuses times whose seconds a spreadsheet has cut off', async () => {
  await expect(read(toCsv(drive).replace(/:\d\d\.\d+Z/g, ''))).rejects.toThrow(
    'lost their seconds',
  );
});

test('warns of swapped coordinates', async () => {
  const { warnings } = await read(toCsv(changed(({ lat, lon }) => ({ lat: lon, lon: lat }))));
  expect(warnings).toContainEqual(
    expect.stringContaining('latitude and longitude seem to be swapped'),
  );
});
