import fc from 'fast-check';

import { tripFormats } from '@/i18n/tripFormat';
import { otherFactsOf, storyOf, verdictOf, workingFactsOf } from '@/runtime/history/account';
import { marginOf, readingsOf } from '@/runtime/history/analysis';
import { workingOf } from '@/runtime/history/working';

import { zoneById } from '../../../dev/bundledZones';
import { madeUpTrip } from '../../../dev/madeUpTrip';
import { START_AT } from '../../../dev/simulator/journey';

/** At the limit, 25 m/s, it takes 400 s. */
const zone = { ...zoneById('i-2-struyno-shumen'), lengthM: 10_000 };
const plain = (text) => text.replace(/\s/g, ' ').replaceAll('\u2060', '');
const factsAsText = (facts) => facts.map((fact) => plain(fact.join(' ')));
const story = (record) =>
  storyOf(record.trip, marginOf(readingsOf(record), record.trip), 'en').map(plain);

test('the times and the length as they are shown give the average that is shown', () => {
  const secondsOf = (time) => time.split(':').reduce((sum, part) => 60 * sum + Number(part), 0);
  const speeds = fc.integer({ min: 60_000, max: 220_000 }).map((each) => each / 1000);
  fc.assert(
    fc.property(speeds, fc.nat(999), (speedKmh, ms) => {
      const { trip } = madeUpTrip({ entryAt: START_AT + ms, speedKmh: () => speedKmh });
      const { Entry, Exit, Duration, Length } = Object.fromEntries(workingFactsOf(trip, 'en'));
      const durationS = secondsOf(Exit) - secondsOf(Entry);
      const lengthM = Number(Length.replace(/\D/g, ''));
      expect(Math.round((3.6 * lengthM) / durationS)).toBe(Math.round(speedKmh));
      expect(secondsOf(Duration.match(/[\d.]+/g).join(':'))).toBeCloseTo(durationS, 6);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([90.4, 90.49])('at %s in a 90 zone nothing contradicts "Under"', (speedKmh) => {
  const record = madeUpTrip({ zone, speedKmh: () => speedKmh });
  expect(plain(verdictOf(record.trip, 'en'))).toBe('90.4 km/h rounds to 90 km/h: nothing to spare');
  expect(factsAsText(otherFactsOf(record.trip, 'en')).join()).not.toContain('6 min 40');
  expect(story(record)).toEqual(['No reading was above the limit.']);
});

test('a pass that ends over is held against the time at the limit', () => {
  const { trip } = madeUpTrip({ zone, speedKmh: () => 100 });
  expect(plain(tripFormats.bg.sum(workingOf(trip)))).toBe('10 000 м ÷ 360,0 с = 100,0 км/ч');
  expect(factsAsText(otherFactsOf(trip, 'en'))).toContain('Least lawful time 6 min 40.0 s');
  expect(plain(verdictOf(trip, 'en'))).toBe('40 s too soon at the exit camera');
});

test('a margin that went in a GPS gap is said to have gone there', () => {
  // From 2,500 m, 50 s at 40 m/s cover what takes 80 s at the limit.
  const isGap = (s) => s >= 100 && s < 150;
  expect(story(madeUpTrip({ zone, isGap, speedKmh: (s) => (isGap(s) ? 144 : 90) }))).toEqual([
    'From 2.5 km to 4.5 km, with no GPS, you averaged 144 km/h, which used 30 s of margin.',
    expect.stringContaining('no GPS position on the road for 50 s'),
  ]);
});

test('a trip that is over only on its listed length says so', () => {
  const { trip, samples } = madeUpTrip({ zone, speedKmh: () => 92 });
  const record = { trip, samples: samples.map((sample) => ({ ...sample, speedKmh: 89 })) };
  trip.minKmh = 89;
  expect(story(record)).toEqual([expect.stringContaining('listed length')]);
});

test('a pass over midnight shows both dates', () => {
  const { trip } = madeUpTrip({ zone, entryAt: Date.parse('2026-12-31T23:58:00+02:00') });
  expect(plain(tripFormats.en.span(trip.entryAt, trip.exitAt))).toBe(
    '31 December 2026, 23:58:00 – 1 January 2027, 00:03:00',
  );
  expect(factsAsText(workingFactsOf(trip, 'en'))).toContain('Exit 1 January 2027, 00:03:00.0');
});
