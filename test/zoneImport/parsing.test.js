import fc from 'fast-check';

import { Line } from '@/engine';

import { allDrawings, allSections, pointAlong, shifted } from './support';
import { InputError } from '../../cli/inputError';
import { writeKml, writeKmz } from '../../dev/agencyMap';
import { withoutBackwardSteps } from '../../tools/zones/lines';
import { splitTitle } from '../../tools/zones/map/title';
import { nameKey, toLatin } from '../../tools/zones/spelling';
import { planUpdate } from '../../tools/zones/update/update';

const SEED = 6;

describe('names', () => {
  const known = new Set(['Ново-Село'].map(nameKey));

  test.each([
    ['Бяла-Слатина - Враца', 'Бяла-Слатина', 'Враца'],
    ['Враца–Бяла-Слатина', 'Враца', 'Бяла-Слатина'],
    ['Враца-Ново-Село', 'Враца', 'Ново-Село'],
    ['Пловдив - запад - Чирпан', 'Пловдив - запад', 'Чирпан'],
    ['Bpaцa - OMV Мездра', 'Враца', 'OMV Мездра'],
  ])('%s runs from %s to %s', (title, from, to) => {
    expect(splitTitle(title, known)).toEqual({ from, to });
  });

  test('a title that could be split in two ways is refused', () => {
    expect(() => splitTitle('Враца-Бяла-Слатина', known)).toThrow('which dash');
  });

  test.each([
    ['София', 'Sofia'],
    ['Илиянци', 'Iliyantsi'],
    ['София-юг', 'Sofia-Yug'],
    ['Щърково', 'Shtarkovo'],
    ['ГОРНА ОРЯХОВИЦА', 'Gorna Oryahovitsa'],
  ])('%s is %s', (bulgarian, latin) => {
    expect(toLatin(bulgarian)).toBe(latin);
  });
});

describe('backward steps', () => {
  test('are removed from any listed line, leaving its ends and its length', () => {
    const step = fc.record({
      at: fc.nat(),
      backM: fc.integer({ min: 2, max: 300 }),
      points: fc.integer({ min: 1, max: 4 }),
    });
    fc.assert(
      fc.property(fc.constantFrom(...allSections), step, ({ line }, { at, backM, points }) => {
        const index = 1 + (at % (line.length - 1));
        const tipM = new Line(line.slice(0, index)).lengthM;
        const back = Array.from({ length: points }, (_, n) =>
          pointAlong(line, tipM - (backM * (n + 1)) / points),
        );
        const tidy = withoutBackwardSteps(line.toSpliced(index, 0, ...back, line[index - 1]));
        expect([tidy[0], tidy.at(-1)]).toEqual([line[0], line.at(-1)]);
        expect(Math.abs(new Line(tidy).lengthM - new Line(line).lengthM)).toBeLessThan(1);
      }),
      { seed: SEED, numRuns: 500 },
    );
  });

  test('are not seen in a hairpin', () => {
    const tip = shifted([42, 25], 90, 500);
    const hairpin = [[42, 25], tip, shifted(tip, 300, 400)];
    expect(withoutBackwardSteps(hairpin)).toEqual(hairpin);
  });
});

describe('a damaged map is refused as input, or gives a list that it then agrees with', () => {
  const [list, kml] = [allSections.slice(2, 4), writeKml(allDrawings.slice(2, 4))];

  function outcomeOf(bytes) {
    try {
      const update = planUpdate(bytes, list, []);
      return planUpdate(bytes, update.sections, []).changes.flatMap((each) => each.differences);
    } catch (error) {
      if (error instanceof InputError) return [];
      throw error;
    }
  }

  test('as text', () => {
    const text = fc.oneof(
      fc.constantFrom('', '-', ' ', ',', '<br>', 'Път', 'Категория В', ...'0123456789'),
      fc.string({ unit: 'grapheme', maxLength: 3 }),
    );
    const edit = fc.tuple(fc.noBias(fc.nat(kml.length)), fc.nat(2), text);
    fc.assert(
      fc.property(fc.array(edit, { minLength: 1, maxLength: 3 }), (edits) => {
        const damaged = edits.reduce(
          (each, [at, cut, put]) => each.slice(0, at) + put + each.slice(at + cut),
          kml,
        );
        expect(outcomeOf(Buffer.from(damaged))).toEqual([]);
      }),
      { seed: SEED, numRuns: 1000 },
    );
  });

  test('as a zip', () => {
    const kmz = writeKmz(kml);
    fc.assert(
      fc.property(fc.noBias(fc.nat(kmz.length - 1)), fc.nat(255), (at, byte) => {
        expect(outcomeOf(kmz.with(at, byte))).toEqual([]);
      }),
      { seed: SEED, numRuns: 500 },
    );
  });
});
