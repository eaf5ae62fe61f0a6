import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import {
  angleBetween,
  bearingOf,
  createPlayback,
  Line,
  vectorBetween,
  VEHICLE_CLASSES,
  ZoneIndex,
} from '@/engine';

import { pointAlong } from './agencyMap';
import { createProject } from './support';
import { bundledZones } from '../../../dev/bundledZones';
import { simulate } from '../../../dev/simulator/journey';
import { createRandom } from '../../../dev/simulator/random';
import { createNoise } from '../../../dev/simulator/receiver';
import { projectPath } from '../../../tools/paths';
import { tidied } from '../../../tools/zones/lines';
import { readCorrections } from '../../../tools/zones/project';
import { formatSource } from '../../../tools/zones/source';
import { toLatin } from '../../../tools/zones/spelling';
import { testDrive } from '../../../tools/zones/testDrive';

const read = (file) => readFileSync(projectPath(file), 'utf8').replaceAll('\r\n', '\n');

describe('the committed list', () => {
  const source = read('data/sections.json');

  test('is exactly what its source builds', async () => {
    const project = createProject();
    project.write('data/sections.json', source);
    expect((await project.run('build')).status).toBe(0);
    expect(project.read('assets/zones.json')).toBe(read('assets/zones.json'));
  });

  test('has a source that an import writes back as it is', () => {
    expect(formatSource(JSON.parse(source))).toBe(source);
  });

  test('has corrections that can be read', async () => {
    await expect(readCorrections(projectPath())).resolves.toEqual(expect.any(Array));
  });

  test('gives one right trip in every zone', () => {
    expect(testDrive(bundledZones)).toEqual([]);
  });

  test('gives each zone a direction that it really heads in', () => {
    const astray = bundledZones.filter(({ entry, exit, direction }) => {
      const headingDeg = bearingOf(vectorBetween(entry, exit));
      return angleBetween(headingDeg, 'NESW'.indexOf(direction) * 90) >= 90;
    });
    expect(astray).toEqual([]);
  });

  test.each(VEHICLE_CLASSES)(
    'never warns a %s on cruise control at exactly the limit',
    (vehicle) => {
      const index = new ZoneIndex(bundledZones);
      const random = createRandom(2027);
      for (const zone of bundledZones) {
        const speedKmh = zone.limits[vehicle];
        const steps = simulate({ zones: [zone], speedKmh })
          .fixes()
          .map(createNoise(random))
          .map(createPlayback(index, vehicle));
        const effects = steps.flatMap((step) => step.effects);
        const warnings = [
          ...steps.map(({ view }) => view.figures?.status),
          ...effects.map(({ alert }) => alert?.kind),
        ].filter((word) => word === 'watch' || word === 'over');
        expect({ warnings, trips: effects.flatMap(({ trip }) => trip ?? []) }).toMatchObject({
          warnings: [],
          trips: [{ zoneId: zone.id, avgKmh: expect.closeTo(speedKmh, 0), result: 'under' }],
        });
      }
    },
  );
});

test('any listed line keeps its length when it is drawn with a step back, and tidied', () => {
  const step = fc.record({
    zone: fc.nat(bundledZones.length - 1),
    at: fc.nat(),
    backM: fc.integer({ min: 2, max: 2500 }),
  });
  fc.assert(
    fc.property(step, ({ zone, at, backM }) => {
      const { polyline: line, lengthM } = bundledZones[zone];
      const drawn = line.slice(0, 2 + (at % (line.length - 1)));
      const tipM = new Line(drawn).lengthM;
      const back = [0.5, 1, 0.5].map((share) =>
        pointAlong(line, Math.max(0, tipM - share * backM)),
      );
      const tidy = tidied([...drawn, ...back, ...line.slice(drawn.length - 1)]);
      expect(Math.abs(new Line(tidy).lengthM - lengthM)).toBeLessThan(2);
    }),
    { seed: 6, numRuns: 200 },
  );
});

test.each([
  ['София', 'Sofia'],
  ['Илиянци', 'Iliyantsi'],
  ['София-юг', 'Sofia-Yug'],
  ['Щърково', 'Shtarkovo'],
  ['ГОРНА ОРЯХОВИЦА', 'Gorna Oryahovitsa'],
])('%s is spelt %s', (bulgarian, latin) => {
  expect(toLatin(bulgarian)).toBe(latin);
});
