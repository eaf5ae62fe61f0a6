import { findSuccessor, HOUR_MS, ZoneIndex } from '@/engine';

import { fixesOf, legs, NEXT, OPPOSITE, play, straightZone, without, ZONE } from './support';
import { bundledZones } from '../../dev/bundledZones';
import { simulate, START_AT } from '../../dev/simulator/journey';
import { createRandom } from '../../dev/simulator/random';
import { createNoise } from '../../dev/simulator/receiver';

const steady = () => fixesOf({ speedKmh: 108 });
const STEADY_TRIP = [{ zoneId: 'north', avgKmh: expect.closeTo(108, 1) }];

describe('an entry', () => {
  test('is timed at the camera, though no fix is within 30 m of it', () => {
    const { trips } = play(fixesOf({ speedKmh: 252, fromM: -735 }));

    // At 70 m/s the fixes fall 35 m on either side.
    expect(trips[0].entryAt).toBe(START_AT + 10_500);
  });

  test('is announced about 30 s ahead, and confirmed after about 100 m', () => {
    const { alerts, trips } = play(fixesOf({ speedKmh: 120 }));
    const [approach, entry] = alerts.map(({ at }) => (at - trips[0].entryAt) / 1000);

    expect(alerts.slice(0, 2)).toMatchObject([
      { kind: 'approach' },
      { kind: 'entry', limitKmh: 130, lengthM: 10_000 },
    ]);
    expect(Math.abs(approach + 30)).toBeLessThanOrEqual(1);
    expect(entry).toBeCloseTo(3, 0);
  });

  test.each([
    ['A9', 23, 1],
    ['I-9', 15, 1],
    ['I-9', 23, 0],
    ['A9', 40, 0],
  ])('on road %s, %d m from the line, makes %d trips', (road, asideM, count) => {
    const zones = [straightZone('z', 0, 10_000, { road })];

    expect(play(fixesOf({ speedKmh: 80, offsetM: () => asideM }), zones).trips).toHaveLength(count);
  });

  test('is not made by a slow side road that brushes the camera and veers off', () => {
    const offsetM = (alongM) => 15 + Math.max(0, alongM - 30) * 0.6;

    expect(play(fixesOf({ speedKmh: 30, toM: 1000, offsetM })).states).toEqual(['approaching']);
  });

  test('is not made by a car that crosses under the camera, and then turns onto the road', () => {
    // It comes in at 70° to the line, and is in its lane 4 m later.
    const offsetM = (alongM) => Math.min(10, alongM * 2.75);
    const { trips, kinds } = play(
      fixesOf({ speedKmh: (alongM) => (alongM < 20 ? 12 : 90), fromM: -100, offsetM }),
    );

    expect(trips).toEqual([]);
    expect(kinds).toEqual(['entryUnseen', 'zoneEnd']);
  });

  test('is confirmed by the exit camera in a log with a fix every 30 s', () => {
    const zones = [straightZone('short', 0, 2300)];
    const fixes = fixesOf({ zones, speedKmh: 150, fromM: -4000, toM: 4000 });

    expect(
      play(
        fixes.filter((_, index) => index % 30 === 0),
        zones,
      ).trips,
    ).toMatchObject([{ avgKmh: expect.closeTo(150, 1) }]);
  });

  test('counts a queue that creeps under the camera', () => {
    const { trips } = play(legs(-50, [100, 3], [10_200, 108]));

    // 50 m at 3 km/h take a minute.
    expect((trips[0].entryAt - START_AT) / 1000).toBeCloseTo(60, 0);
  });

  test('is timed right just after a turn, with speeds but no headings', () => {
    const fixes = legs(-50, [-300, 108], [10_200, 108]).map((fix) => ({
      ...fix,
      headingDeg: null,
    }));

    expect(play(fixes).trips).toMatchObject(STEADY_TRIP);
  });

  test('is timed afresh for a car that turns back and comes through the camera again', () => {
    const { trips } = play(legs(-500, [200, 54], [-100, 54], [10_200, 108]));

    expect(trips).toMatchObject(STEADY_TRIP);
  });

  test('outlasts a drift of the receiver beyond the far carriageway', () => {
    const offsetM = (alongM) => (alongM < 400 ? 32 : 23);

    expect(play(fixesOf({ speedKmh: 108, offsetM })).trips).toMatchObject(STEADY_TRIP);
  });

  test.each([
    [-8, 0],
    [8, 120],
  ])('after a wait of two minutes %d m from the camera counts %d s of it', (atM, countedS) => {
    const fixes = fixesOf({ speedKmh: 108, stop: { atM, forS: 120 } });

    for (let seed = 0; seed < 20; seed++) {
      const [{ entryAt, exitAt }] = play(fixes.map(createNoise(createRandom(seed)))).trips;
      // Pulling away at 2 m/s² costs about 7 s.
      expect(Math.abs((exitAt - entryAt) / 1000 - (10_000 / 30 + 7 + countedS))).toBeLessThan(4);
    }
  });

  test('is seen from inside another zone that is not measured', () => {
    const around = straightZone('around', -5000, 15_000);

    expect(play(steady(), [ZONE, around]).trips).toMatchObject(STEADY_TRIP);
  });

  test('is ignored where the zone is not active', () => {
    expect(play(steady(), [{ ...ZONE, active: false }]).states).toEqual(['idle']);
  });
});

describe('a shared camera', () => {
  const zones = [ZONE, NEXT];

  test('ends one zone and starts the next with one crossing', () => {
    const { trips, alerts, viewAt } = play(fixesOf({ zones, speedKmh: 108 }), zones);

    expect(trips.map(({ zoneId }) => zoneId)).toEqual(['north', 'next']);
    expect(trips[1].entryAt).toBe(trips[0].exitAt);
    expect(alerts.slice(2, 4)).toMatchObject([
      { kind: 'exit' },
      { kind: 'entry', limitKmh: 120, at: alerts[2].at },
    ]);
    expect(viewAt(10_020)).toMatchObject({
      zone: { id: 'next' },
      figures: { avgKmh: expect.closeTo(108, 0) },
      summary: { kind: 'completed', trip: trips[0] },
    });
  });

  test('brings a speeding driver the new warning with the entry, so that neither cuts the other short', () => {
    const { alerts } = play(fixesOf({ zones, speedKmh: 140 }), zones);
    const entry = alerts.findLastIndex(({ kind }) => kind === 'entry');

    expect(alerts[entry + 1]).toMatchObject({ kind: 'watch', at: alerts[entry].at });
  });

  test('hands over once to a car that waits right under it, however its receiver drifts', () => {
    const all = [...zones, OPPOSITE, straightZone('back', 15_000, 10_000)];
    const fixes = fixesOf({ zones, speedKmh: 108, fromM: 9000, stop: { atM: 9999, forS: 180 } });
    const tripsOf = (seed) => play(fixes.map(createNoise(createRandom(seed))), all).trips;

    expect(Array.from({ length: 30 }, (_, seed) => tripsOf(seed))).toMatchObject(
      Array(30).fill([{ zoneId: 'next' }]),
    );
  });

  test('starts measuring after a zone that was not measured', () => {
    const { trips } = play(fixesOf({ zones, speedKmh: 108, fromM: 5000 }), zones);

    expect(trips).toMatchObject([{ zoneId: 'next', avgKmh: expect.closeTo(108, 1) }]);
  });

  test.each([-25, 25])('that is drawn as two, %d m apart, times each by its own place', (gapM) => {
    const drawn = [ZONE, straightZone('next', 10_000 + gapM, 15_000)];
    const { trips } = play(fixesOf({ zones, speedKmh: 108 }), drawn);

    expect(trips.map(({ avgKmh }) => avgKmh)).toEqual([
      expect.closeTo(108, 1),
      expect.closeTo(108, 1),
    ]);
  });

  test('stands at 26 of the real exits', () => {
    const index = new ZoneIndex(bundledZones);

    expect(
      bundledZones.filter(({ id }) => findSuccessor(index, index.get(id))).length,
    ).toBeGreaterThanOrEqual(26);
  });
});

describe('a gap in the fixes', () => {
  test('of up to a minute over either camera is bridged', () => {
    expect(play(without(without(steady(), -800, 900), 9100, 10_800)).trips).toMatchObject(
      STEADY_TRIP,
    );
  });

  test('over a camera allows for braking', () => {
    const plan = {
      speedKmh: (alongM) => Math.max(60, Math.min(130, 130 - (alongM - 9500) * 0.07)),
    };
    const [truth] = simulate({ zones: [ZONE], ...plan }).passes;
    const { trips } = play(without(fixesOf(plan), 9500, 10_500));

    // A straight interpolation would be 3.8 s late.
    expect(Math.abs(trips[0].exitAt - truth.exitAt)).toBeLessThan(500);
  });

  test.each([
    ['in mid-zone', 2000, 8000, ['entry', 'blind', 'resumed']],
    ['straight after the entry', 40, 4000, ['blind', 'entry']],
  ])('of minutes %s does not end the pass', (_, fromM, toM, said) => {
    const { trips, kinds } = play(without(steady(), fromM, toM));

    expect(trips).toMatchObject(STEADY_TRIP);
    expect(kinds).toEqual(['approach', ...said, 'exit']);
  });

  test('of over a minute across the entry leaves the zone not measured', () => {
    const { trips, kinds } = play(without(steady(), -1000, 1000));

    expect(trips).toEqual([]);
    expect(kinds).toEqual(['entryUnseen', 'zoneEnd']);
  });

  test('of over a minute across the exit saves nothing, and the driver is told', () => {
    const { trips, alerts, viewAt } = play(without(steady(), 8500, 10_500));

    expect(trips).toEqual([]);
    expect(alerts.at(-1)).toMatchObject({ kind: 'notMeasured', cause: 'exitUnseen' });
    expect(viewAt(10_700).summary).toMatchObject({ kind: 'exitUnseen' });
  });

  test('in which the car turned off makes no trip, though it comes out level with the exit', () => {
    const offsetM = (alongM) => Math.max(0, alongM - 9000) * 0.7;
    const { trips, kinds } = play(without(fixesOf({ speedKmh: 108, offsetM }), 8800, 10_100));

    expect({ trips, last: kinds.at(-1) }).toEqual({ trips: [], last: 'left' });
  });

  test.each([1950, 2100, 2400])('that swallows a whole zone, up to %d m, is spoken', (toM) => {
    const zones = [straightZone('short', 0, 2000)];

    expect(play(without(fixesOf({ zones, speedKmh: 108 }), -100, toM), zones).kinds).toEqual([
      'approach',
      'exitUnseen',
    ]);
  });

  test('after which the car has come round again ends the pass', () => {
    const first = fixesOf({ speedKmh: 108, toM: 6000 });
    const second = fixesOf({ speedKmh: 108, fromM: 2000, startAt: START_AT + 2 * HOUR_MS });
    const { trips, viewAt } = play([...first, ...second]);

    expect(viewAt(7000).state).toBe('notMeasured');
    expect(trips).toEqual([]);
  });
});

describe('away from the line', () => {
  const bulge = (peakM, fromM, toM) => (alongM) =>
    Math.max(0, Math.min(peakM, (alongM - fromM) / 3, (toM - alongM) / 3));

  test('up to 150 m the pass goes on', () => {
    expect(play(fixesOf({ speedKmh: 108, offsetM: bulge(140, 2000, 8000) })).trips).toMatchObject(
      STEADY_TRIP,
    );
  });

  test('further, for under 30 s, it goes on too', () => {
    expect(play(fixesOf({ speedKmh: 108, offsetM: bulge(200, 2000, 3600) })).trips).toMatchObject(
      STEADY_TRIP,
    );
  });

  test('further for 30 s the driver hears that measuring has stopped', () => {
    // 150 m aside at 2450 m, and 30 s later at 3350 m.
    const { trips, kinds, viewAt } = play(
      fixesOf({ speedKmh: 108, offsetM: bulge(900, 2000, 99_000) }),
    );

    expect(viewAt(3300).state).toBe('inZone');
    expect(viewAt(3400)).toMatchObject({ state: 'idle', summary: { kind: 'left' } });
    expect(kinds).toEqual(['approach', 'entry', 'left']);
    expect(trips).toEqual([]);
  });

  test.each([
    [0.1, 1],
    [11, 1],
    [13, 0],
  ])('a stop of %d hours, 300 m away, makes %d trips', (hours, count) => {
    const fixes = fixesOf({
      speedKmh: 54,
      offsetM: bulge(300, 4000, 6000),
      stop: { atM: 5000, forS: 60 },
    });
    const restAt = fixes.findLast(({ speedMps }) => speedMps === 0).at - 20_000;
    const { trips, kinds } = play(
      fixes.map((fix) => (fix.at > restAt ? { ...fix, at: fix.at + hours * HOUR_MS } : fix)),
    );

    const durationS = 10_000 / 15 + 60 + 6.25 + hours * 3600;
    expect(trips).toMatchObject(
      Array(count).fill({ avgKmh: expect.closeTo(36_000 / durationS, 1) }),
    );
    expect(kinds.slice(2)).toEqual(
      count ? ['left', 'resumed', 'exit'] : ['left', 'entryUnseen', 'zoneEnd'],
    );
  });

  test('a stop soon after the entry keeps the pass of a log with a fix every 30 s', () => {
    const fixes = fixesOf({
      speedKmh: 54,
      offsetM: bulge(300, 450, 3000),
      stop: { atM: 1700, forS: 120 },
    });

    expect(play(fixes.filter((_, index) => index % 30 === 0)).trips).toMatchObject([
      { avgKmh: expect.closeTo(36_000 / (10_000 / 15 + 126.25), 1) },
    ]);
  });

  test('an entry is forgotten once the car has passed the camera again, even unseen', () => {
    const first = fixesOf({ speedKmh: 108, toM: 4000, offsetM: bulge(900, 2000, 99_000) });
    const second = fixesOf({ speedKmh: 108, fromM: -4000, startAt: START_AT + HOUR_MS });
    const { trips, kinds } = play([...first, ...without(second, -1800, 300)]);

    expect(trips).toEqual([]);
    expect(kinds.slice(-2)).toEqual(['entryUnseen', 'zoneEnd']);
  });

  test('an old road that brushes the line for 400 m is not in the zone', () => {
    const offsetM = (alongM) => 20 + Math.max(0, Math.abs(alongM - 5000) - 170) / 3;

    expect(play(fixesOf({ speedKmh: 80, fromM: 3000, toM: 7000, offsetM })).kinds).toEqual([]);
  });

  test('passing the end beside the exit camera saves nothing', () => {
    const { trips, viewAt } = play(fixesOf({ speedKmh: 108, offsetM: bulge(80, 9000, 99_000) }));

    expect(trips).toEqual([]);
    expect(viewAt(10_200).state).toBe('approaching');
  });

  test.each([5, 10])('nor does it with a fix every %d s', (stepS) => {
    const fixes = fixesOf({ speedKmh: 108, offsetM: bulge(60, 8000, 99_000) });

    expect(play(fixes.filter((_, index) => index % stepS === 3)).trips).toEqual([]);
  });

  test('the 30 s count from the first fix away, also if it was not believed at once', () => {
    const fixes = fixesOf({ speedKmh: 108, offsetM: (alongM) => (alongM < 2985 ? 0 : 500) });
    const { viewAt } = play(fixes);

    expect([viewAt(3870).state, viewAt(3900).state]).toEqual(['inZone', 'idle']);
  });

  test('joining by a ramp is not measured, and said once', () => {
    const { kinds, trips } = play(fixesOf({ speedKmh: 108, offsetM: bulge(900, -9000, 4000) }));

    expect(kinds).toEqual(['entryUnseen', 'zoneEnd']);
    expect(trips).toEqual([]);
  });

  test('a U-turn abandons the pass, and the way back is not measured', () => {
    const out = fixesOf({ speedKmh: (alongM) => (alongM < 4700 ? 108 : 10), toM: 5000 });
    const back = fixesOf({
      zones: [OPPOSITE],
      speedKmh: (alongM) => (alongM < 5010 ? 10 : 108),
      fromM: 5000,
      startAt: out.at(-1).at + 1000,
    });
    const { trips, kinds } = play([...out, ...back]);

    expect(kinds).toEqual(['approach', 'entry', 'left', 'entryUnseen', 'zoneEnd']);
    expect(trips).toEqual([]);
  });
});

test.each([
  ['stands', { speedKmh: 50, fromM: 5000, toM: 5100, stop: { atM: 5000, forS: 200 } }],
  ['creeps', { speedKmh: 3, fromM: 5000, toM: 5300 }],
  [
    'waits just past the camera',
    { speedKmh: 20, fromM: -100, toM: 200, stop: { atM: 40, forS: 300 } },
  ],
])('a car that %s in a zone is always shown that zone', (_, plan) => {
  const noise = createNoise(createRandom(1));
  const { views } = play(fixesOf(plan).map((fix) => ({ ...fix, ...noise(fix) })));

  expect(
    views.filter((view) => view.alongM > 15 && !view.zone && view.ahead?.distanceM !== 0),
  ).toEqual([]);
});

describe('outside a zone', () => {
  test('the nearest zone ahead is shown with its distance', () => {
    const { viewAt } = play(fixesOf({ speedKmh: 108, fromM: -21_000 }));

    expect(viewAt(-15_000).ahead).toMatchObject({ zone: { id: 'north' }, isNearby: false });
    expect(viewAt(-3000).ahead).toMatchObject({
      distanceM: expect.closeTo(3000, -1),
      limitKmh: 130,
      isNearby: true,
    });
  });

  test('it stays ahead while a hairpin leads away from it, but not once the car has turned back', () => {
    const { views } = play(legs(-3000, [-1000, 36], [-2500, 36]));

    expect(views.findLast(({ alongM }) => alongM > -1500).ahead).toMatchObject({
      zone: { id: 'north' },
    });
    expect(views.at(-1).ahead).toBeNull();
  });

  test("the opposite carriageway's zone is never ahead", () => {
    const { views, kinds } = play(steady(), [OPPOSITE]);

    expect(views.filter((view) => view.ahead)).toEqual([]);
    expect(kinds).toEqual([]);
  });

  test('a place outside Bulgaria is outside coverage', () => {
    const belgrade = { ...steady()[0], lat: 44.8, lon: 20.46 };

    expect(play([belgrade]).views).toMatchObject([
      { state: 'idle', isInCoverage: false, ahead: null },
    ]);
  });
});
