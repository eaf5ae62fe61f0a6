import { deductTolerance, fineFor, lastDayOf, restoreTolerance } from '@/runtime/ticket/law';

/** Article 182: km/h over, then leva in the general table and for public or dangerous transport. */
test.each([
  [1, 20, 20],
  [10, 20, 20],
  [11, 50, 50],
  [20, 50, 50],
  [21, 100, 150],
  [30, 100, 150],
  [31, 300, 500],
  [40, 300, 500],
  [41, 400, 800],
  [50, 400, 800],
  [51, 600, 1000],
  [54, 600, 1000],
  [55, 650, 1050],
  [59, 650, 1050],
  [60, 700, 1100],
  [100, 1100, 1500],
])('%s km/h over costs %s leva, or %s', (excessKmh, general, publicOrDangerous) => {
  const fines = [fineFor(excessKmh, 'general'), fineFor(excessKmh, 'publicOrDangerous')];
  expect(fines.map(({ leva }) => leva)).toEqual([general, publicOrDangerous]);
  expect(fines.map(({ banMonths }) => banMonths)).toEqual(excessKmh > 50 ? [2, 3] : [0, 0]);
  for (const { fromKmh, toKmh } of fines) expect([fromKmh, toKmh]).toContain(excessKmh);
});

test('a speed at the limit has no fine', () => {
  expect(fineFor(0, 'general')).toBeNull();
});

test.each([
  [10, 10.23, 7.16],
  [30, 51.13, 35.79],
  [51, 306.78, 214.75],
])('%s km/h over is €%s at 1.95583 leva, and €%s if paid in time', (excess, euro, reducedEuro) => {
  expect(fineFor(excess, 'general')).toMatchObject({ euro, reducedEuro });
});

test.each([
  [60, 57],
  [100, 97],
  [101, 97.97],
  [200, 194],
])('the tolerance takes %s km/h to %s', (measuredKmh, chargedKmh) => {
  expect(deductTolerance(measuredKmh)).toBeCloseTo(chargedKmh, 6);
  expect(restoreTolerance(chargedKmh)).toBeCloseTo(measuredKmh, 6);
});

test('a deadline counts calendar days, also across a change of the clocks', () => {
  const receivedOn = Date.parse('2026-10-20T00:00+03:00');
  expect(lastDayOf(receivedOn, 14)).toBe(Date.parse('2026-11-03T00:00+02:00'));
});
