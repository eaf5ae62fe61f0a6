import { HOUR_MS, MINUTE_MS } from '@/engine';

import { collect, feed, fixesOf, onTestRoad, play, startSession, ZONE } from './support';
import { bundledZones } from '../../dev/bundledZones';
import { simulate, START_AT } from '../../dev/simulator/journey';
import { driveAtAskedRate } from '../../dev/simulator/paced';
import { createRandom } from '../../dev/simulator/random';
import { createNoise } from '../../dev/simulator/receiver';

const parked = (forMs, speedMps = 0) =>
  Array.from({ length: forMs / 30_000 + 1 }, (_, index) => ({
    ...onTestRoad(-40_000),
    at: START_AT + index * 30_000,
    speedMps,
    headingDeg: null,
  })).map(createNoise(createRandom(1)));

describe('the location rate', () => {
  test.each([
    [-15_000, 'idle', 30],
    [-9900, 'idle', 5],
    [-2100, 'idle', 5],
    [-1900, 'approaching', 1],
    [5000, 'inZone', 1],
  ])('at %d m from the entry is that of %s, %d s', (alongM, state, gpsIntervalS) => {
    expect(play(fixesOf({ speedKmh: 108, fromM: -21_000 })).viewAt(alongM)).toMatchObject({
      state,
      gpsIntervalS,
    });
  });

  test('misses no entry at 200 km/h when fixes come only as asked', () => {
    const missed = bundledZones.filter((zone, index) => {
      const journey = simulate({
        zones: [zone],
        speedKmh: 200,
        fromM: -14_000 - 37 * index,
        toM: 500,
      });
      return driveAtAskedRate(journey, [zone], createRandom(index)).at(-1).view.state !== 'inZone';
    });

    expect(missed).toEqual([]);
  });

  test.each([
    ['in mid-zone', 5000, 1],
    ['just past the camera, with the entry unconfirmed', 40, 5],
  ])('for a car that stands %s (at %d m) is %d s', (_, atM, gpsIntervalS) => {
    const { views } = play(fixesOf({ speedKmh: 108, toM: 5100, stop: { atM, forS: 1500 } }));

    expect([views[600], views[1500]]).toMatchObject([{ gpsIntervalS }, { gpsIntervalS }]);
  });

  test('steps down for a car parked near a camera, which still catches the entry', () => {
    const journey = simulate({ zones: [ZONE], speedKmh: 108, stop: { atM: -40, forS: 3600 } });
    const steps = driveAtAskedRate(journey, [ZONE], createRandom(1));
    const whileParked = steps.find(({ fix }) => fix.at > START_AT + 10 * MINUTE_MS);

    expect(whileParked.view.gpsIntervalS).toBe(5);
    expect(collect(steps.flatMap((step) => step.effects)).trips).toMatchObject([
      { avgKmh: expect.closeTo(journey.passes[0].avgKmh, 0) },
    ]);
  });
});

describe('without fixes', () => {
  test('the figures go stale within 5 s, in silence, and come back once the next fixes agree', () => {
    const session = startSession();
    const fixes = fixesOf({ speedKmh: 108 });
    feed(session, fixes.slice(0, 101));
    expect(session.view).toMatchObject({ signal: 'live', staleAt: fixes[105].at });

    expect(session.send({ type: 'tick', at: fixes[105].at })).toEqual([]);
    expect(session.view).toMatchObject({ state: 'inZone', signal: 'stale' });

    feed(session, fixes.slice(110, 114));
    expect(session.view.signal).toBe('live');
  });

  test('the summary still ends after 10 s', () => {
    const session = startSession();
    const fixes = fixesOf({ speedKmh: 108, toM: 10_030 });
    feed(session, fixes);

    session.send({ type: 'tick', at: fixes.at(-1).at + 9999 });
    expect(session.view.summary.kind).toBe('completed');
    session.send({ type: 'tick', at: fixes.at(-1).at + 10_000 });
    expect(session.view.summary).toBeNull();
  });
});

describe('auto-stop', () => {
  test.each([
    [3, 0],
    [6, 0],
    [3, null],
  ])('comes after %d hours at rest, with a reported speed of %s', (autoStopHours, speedMps) => {
    const session = startSession({ autoStopHours });
    const { alerts } = feed(session, parked(7 * HOUR_MS, speedMps));

    expect(alerts).toEqual([{ kind: 'autoStop', at: START_AT + autoStopHours * HOUR_MS }]);
    expect(session.view).toEqual({ state: 'off', wasAutoStopped: true });
  });

  test('comes in a garage, where there are no fixes', () => {
    const session = startSession({ autoStopHours: 3 });
    feed(session, parked(MINUTE_MS));
    session.send({ type: 'tick', at: START_AT + 3 * HOUR_MS });

    expect(session.view.state).toBe('off');
  });

  test('never comes when set to never', () => {
    const session = startSession({ autoStopHours: null });
    feed(session, parked(24 * HOUR_MS));

    expect(session.view.state).toBe('idle');
  });

  test('does not come to a moving car whose clock jumps', () => {
    const session = startSession({ autoStopHours: 3 });
    feed(session, fixesOf({ speedKmh: 108, toM: 3000 }));
    session.send({ type: 'tick', at: START_AT + 24 * HOUR_MS });

    expect(session.view.state).toBe('inZone');
  });
});

test('Stop forgets the pass and the place, and later fixes do nothing', () => {
  const session = startSession();
  const fixes = fixesOf({ speedKmh: 108 });
  feed(session, fixes.slice(0, 200));
  session.send({ type: 'stop', at: fixes[200].at });

  expect(feed(session, fixes.slice(200))).toMatchObject({ alerts: [], trips: [] });
  expect(session.checkpoint).toBeNull();
  expect(session.view).toEqual({ state: 'off', wasAutoStopped: false });
});
