import fc from 'fast-check';

import { marginOf, readingsOf, secondsToSpare } from '@/runtime/history/analysis';
import { layOutGraph } from '@/runtime/history/graph/layout';

import { zoneById } from '../../../dev/bundledZones';
import { madeUpTrip } from '../../../dev/madeUpTrip';

/** At the limit, 25 m/s, it takes 400 s. */
const zone = { ...zoneById('i-2-struyno-shumen'), lengthM: 10_000 };
const SIZE = { width: 300, height: 200 };
const layOut = (record) => layOutGraph(readingsOf(record), record.trip, SIZE);
const pointsOf = (path) =>
  path
    .split(/[ML]/)
    .slice(2)
    .map((point) => point.split(' ').map(Number));

test.each([
  [72, 100],
  [90, 0],
  [90.4, 0],
  [90.6, -3],
  [120, -100],
])('a steady %s km/h leaves %s s to spare', (speedKmh, spareS) => {
  expect(secondsToSpare(madeUpTrip({ zone, speedKmh: () => speedKmh }).trip)).toBe(spareS);
});

test('the margin went in the stretch that gained the most time, not the fastest', () => {
  // 10 s at 40 m/s gain 6 s. Then, from 1,400 m, 100 s at 30 m/s gain 20 s.
  const speedKmh = (s) => (s < 10 ? 144 : s >= 60 && s < 160 ? 108 : 72);
  const record = madeUpTrip({ zone, speedKmh, isGap: (s) => s >= 200 && s < 230 });
  expect(marginOf(readingsOf(record), record.trip)).toEqual({
    aboveS: 110,
    gapS: 30,
    standingS: 0,
    costliestGap: null,
    costliest: { fromM: 1400, toM: 4400, topKmh: 108, costS: expect.closeTo(20) },
  });
});

test('one bad fix is shown neither as a peak nor as time above the limit', () => {
  const record = madeUpTrip({ zone, speedKmh: () => 80 });
  record.samples[50].speedKmh = 240;
  expect(readingsOf(record)[50].speedKmh).toBe(80);
  expect(marginOf(readingsOf(record), record.trip).aboveS).toBe(0);
});

test('a 12-hour pass is drawn with two points a column, and keeps a peak of one second', () => {
  const speedKmh = (s) => (s === 20_001 ? 130 : s > 100 && s < 43_000 ? 0 : 80);
  const { paths, yAt } = layOut(madeUpTrip({ zone, speedKmh, isGap: (s) => s % 30 < 20 }));
  const points = pointsOf(paths.speed);
  expect(points.length).toBeLessThanOrEqual(2 * SIZE.width);
  expect(Math.min(...points.map(([, y]) => y))).toBeCloseTo(yAt(130), 0);
});

test('a night’s stop is folded, so that the driving keeps most of the width', () => {
  // Half the zone, ten hours with a few stray readings, and the other half.
  const isStanding = (s) => s >= 200 && s <= 36_200;
  const speedKmh = (s) => (isStanding(s) ? Number(s % 1000 === 0) * 7 : 90);
  const record = madeUpTrip({ zone, speedKmh });
  const { xAt, timeAt, timeTicks } = layOut(record);

  expect(xAt(36_200) - xAt(200)).toBeLessThan(0.15 * SIZE.width);
  expect(xAt(100)).toBeCloseTo(xAt(36_300) - xAt(36_200));
  expect(timeAt(xAt(36_300))).toBeCloseTo(36_300);
  expect(timeTicks.map(({ x }) => x > xAt(200) && x < xAt(36_200))).not.toContain(true);
  expect(timeTicks.at(-1).x).toBeGreaterThan(xAt(36_200));
  expect(marginOf(readingsOf(record), record.trip).standingS).toBe(36_000);
});

test.each([
  ['a petrol station', 8, 299],
  ['a tunnel', 80, 0],
])('five minutes unseen in %s, at a mean of %s km/h, are a stop of %s s', (_place, kmh, stopS) => {
  const isGap = (s) => s >= 60 && s < 360;
  const record = madeUpTrip({ zone, isGap, speedKmh: (s) => (isGap(s) ? kmh : 90) });
  expect(marginOf(readingsOf(record), record.trip).standingS).toBe(stopS);
});

test('a minute’s stop and a crawl are drawn to scale', () => {
  const speedKmh = (s) => (s < 60 ? 0 : s < 1060 ? 9 : 90);
  // 60 s, then 2,500 m in 1,000 s, then 7,500 m in 300 s.
  expect(layOut(madeUpTrip({ zone, speedKmh })).xAt(680)).toBeCloseTo(SIZE.width / 2);
});

test.each([
  [90.4, false],
  [90.6, true],
])('a steady %s km/h is shaded as above the limit: %s', (speedKmh, isShaded) => {
  const { paths, limitY } = layOut(madeUpTrip({ zone, speedKmh: () => speedKmh }));
  expect(pointsOf(paths.excess).some(([, y]) => y < limitY - 0.1)).toBe(isShaded);
});

test('any pass is drawn inside the plot, with room between its labels', () => {
  const leg = fc.record({ speedKmh: fc.integer({ min: 10, max: 250 }), isGap: fc.boolean() });
  fc.assert(
    fc.property(fc.array(leg, { minLength: 1 }), (legs) => {
      const legAt = (s) => legs[Math.floor(s / 25) % legs.length];
      const layout = layOut(
        madeUpTrip({ zone, speedKmh: (s) => legAt(s).speedKmh, isGap: (s) => legAt(s).isGap }),
      );
      const points = [
        [0, layout.limitY],
        ...pointsOf(layout.paths.speed),
        ...pointsOf(layout.paths.average),
      ];
      const isInside = ([x, y]) => x >= 0 && x <= SIZE.width && y >= 0 && y <= SIZE.height;
      expect(points.every(isInside)).toBe(true);
      expect(Object.values(layout.paths).join()).not.toMatch(/NaN|Infinity/);
      expect(layout.timeTicks.length).toBeGreaterThan(0);
      for (const [index, { x }] of layout.timeTicks.slice(1).entries()) {
        expect(x - layout.timeTicks[index].x).toBeGreaterThan(60);
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});
