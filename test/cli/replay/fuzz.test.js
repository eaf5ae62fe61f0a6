import fc from 'fast-check';

import { read } from './support';
import { InputError } from '../../../cli/inputError';
import { toCsv, toGpx } from '../../../dev/driveLogs';

const SETTINGS = { seed: 20260914, numRuns: 400 };

const steps = (min, max, size) =>
  fc.integer({ min: min / size, max: max / size }).map((count) => count * size);
const anyFix = fc.record({
  at: fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2090, 0) }),
  lat: steps(-90, 90, 2 ** -24),
  lon: steps(-180, 180, 2 ** -24),
  speedMps: fc.option(steps(0, 80, 1 / 8)),
  headingDeg: fc.option(steps(0, 360, 1 / 8)),
  accuracyM: fc.option(steps(0, 500, 1 / 8)),
});
const fewFixes = fc.array(anyFix, { minLength: 3, maxLength: 5 });
const anyFormat = fc.constantFrom(toCsv, toGpx);
const junk = fc.oneof(
  fc.constantFrom(
    '"',
    '""',
    ',',
    ';',
    '\n',
    '\r',
    '\0',
    '<',
    '>',
    '&',
    '-',
    ':',
    'e999',
    '</trkpt>',
    '<!--',
  ),
  fc.string({ unit: 'binary', maxLength: 5 }),
);

/** What reading gives, or the reason for a refusal. Any other failure is a fault. */
const outcomeOf = (text) =>
  read(text).catch((error) => {
    if (error instanceof InputError) return { fixes: [], warnings: [error.message] };
    throw error;
  });

function cutUp(text, size) {
  const count = Math.ceil(text.length / size);
  return Array.from({ length: count }, (_, index) => text.slice(index * size, (index + 1) * size));
}

test('fixes come back as written, wherever the text is cut into pieces', () =>
  fc.assert(
    fc.asyncProperty(
      fewFixes,
      anyFormat,
      fc.constantFrom('\n', '\r\n', '\r'),
      fc.integer({ min: 1, max: 90 }),
      async (fixes, write, lineEnd, size) => {
        const pieces = cutUp(write(fixes).replaceAll('\n', lineEnd), size);
        expect((await read(pieces)).fixes).toEqual(fixes);
      },
    ),
    SETTINGS,
  ));

test('any damage gives possible fixes or a refusal, never a crash', () =>
  fc.assert(
    fc.asyncProperty(
      fewFixes,
      anyFormat,
      fc.array(fc.tuple(fc.nat(), fc.nat(12), junk), { minLength: 1, maxLength: 4 }),
      async (fixes, write, edits) => {
        const damaged = edits.reduce((text, [place, removed, inserted]) => {
          const index = place % text.length;
          return text.slice(0, index) + inserted + text.slice(index + removed);
        }, write(fixes));

        for (const { at, lat, lon, ...extras } of (await outcomeOf(damaged)).fixes) {
          expect(Number.isInteger(at)).toBe(true);
          expect(Math.abs(lat)).toBeLessThanOrEqual(90);
          expect(Math.abs(lon)).toBeLessThanOrEqual(180);
          expect(Object.values(extras).every((value) => value >= 0 && value < Infinity)).toBe(true);
        }
      },
    ),
    SETTINGS,
  ));

test('damage to one CSV row costs no other row, and that row is never lost unnamed', () =>
  fc.assert(
    fc.asyncProperty(fewFixes, fc.nat(), junk, async (written, place, inserted) => {
      const lines = toCsv(written).split('\n');
      const index = place % lines[2].length;
      lines[2] = lines[2].slice(0, index) + inserted + lines[2].slice(index);

      const { fixes, warnings } = await read(lines.join('\n'));
      expect(fixes).toEqual(expect.arrayContaining(written.toSpliced(1, 1)));
      expect(fixes.length === written.length || warnings.length > 0).toBe(true);
    }),
    SETTINGS,
  ));
