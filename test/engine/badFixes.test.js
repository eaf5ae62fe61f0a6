import { HOUR_MS, translate } from '@/engine';

import { collect, feed, fixesOf, onTestRoad, play, startSession, without, ZONE } from './support';
import { simulate, START_AT } from '../../dev/simulator/journey';
import { createRandom } from '../../dev/simulator/random';

const steady = () => fixesOf({ speedKmh: 126 });
const moved = (fix, east, north) => ({ ...fix, ...translate(fix, { east, north }) });
const isNear = (fix, alongM, withinM) => Math.abs(fix.alongM - alongM) < withinM;
const atCamerasAndMiddle = (withinM, spoil) => (fixes) =>
  fixes.map((fix) =>
    [0, 5000, 10_000].some((alongM) => isNear(fix, alongM, withinM)) ? spoil(fix) : fix,
  );
const clockSet = (byMs) => (fixes) =>
  fixes.map((fix) => (fix.alongM > 5000 ? { ...fix, at: fix.at + byMs } : fix));
const frozen =
  (speedMps, trembleM = 0) =>
  (fixes) =>
    fixes.map((fix, index) =>
      index > 200 && index < 225
        ? { ...moved(fixes[200], trembleM * Math.sin(index), 0), at: fix.at, speedMps }
        : fix,
    );
const staleAfter = (fromM, toM) => (fixes) => {
  const seen = without(fixes, fromM, toM);
  const first = seen.findIndex(({ alongM }) => alongM > toM);
  return seen.with(first, { ...moved(seen[first - 1], 21, 28), at: seen[first].at });
};

test.each(
  Object.entries({
    'every fix twice': (fixes) => fixes.flatMap((fix) => [fix, fix]),
    'late fixes': (fixes) => fixes.flatMap((fix, index) => [fix, fixes[Math.max(0, index - 6)]]),
    'a minute of fixes delivered again': (fixes) => [...fixes.slice(0, 200), ...fixes.slice(140)],
    'single jumps of a kilometre': atCamerasAndMiddle(18, (fix) => moved(fix, 600, 800)),
    'single jumps of 45 m to the side': atCamerasAndMiddle(18, (fix) => moved(fix, 36, -27)),
    'single jumps of 70 m ahead': atCamerasAndMiddle(18, (fix) => moved(fix, 42, 56)),
    'a jump of 50 m ahead just before the exit, with no headings': (fixes) =>
      fixes.map((fix) => ({
        ...(isNear(fix, 9900, 18) ? moved(fix, 30, 40) : fix),
        headingDeg: null,
      })),
    'jumps that last six seconds': atCamerasAndMiddle(105, (fix) => moved(fix, 300, 400)),
    'poor fixes': atCamerasAndMiddle(120, (fix) => ({ ...moved(fix, 70, 90), accuracyM: 120 })),
    'a first fix in the wrong place': ([first, ...rest]) => [moved(first, 90_000, 0), ...rest],
    'a first fix from the future': ([first, ...rest]) => [
      { ...moved(first, 900, 0), at: first.at + 600_000 },
      ...rest,
    ],
    'a wrong first fix after a tunnel over the exit': (fixes) =>
      without(fixes, 9500, 10_020).map((fix) =>
        isNear(fix, 10_050, 18) ? moved(fix, 400, -100) : fix,
      ),
    'a position frozen in a tunnel': (fixes) =>
      fixes.map((fix, index) => (index > 200 && index < 240 ? { ...fixes[200], at: fix.at } : fix)),
    'a spike of speed in the first fix after a gap': (fixes) =>
      without(fixes, 4880, 4980).map((fix) =>
        isNear(fix, 5000, 18) ? { ...fix, speedMps: 68 } : fix,
      ),
    'speed and heading of -1': (fixes) =>
      fixes.map((fix) => ({ ...fix, speedMps: -1, headingDeg: -1 })),
    'speed and heading of 0': (fixes) =>
      fixes.map((fix) => ({ ...fix, speedMps: 0, headingDeg: 0 })),
    'positions that are not numbers': atCamerasAndMiddle(50, (fix) => ({ ...fix, lat: NaN })),
    'a position frozen at speed 0': frozen(0),
    'a position frozen with no speed': frozen(null),
    'a frozen position that trembles': frozen(0, 1),
    "a tunnel's mouth as the first fix after it": staleAfter(4000, 5000),
    'three fixes from the middle of a tunnel after it': (fixes) =>
      fixes.flatMap((fix, index) => {
        if (index <= 150 || index > 183) return fix;
        return index <= 180 ? [] : { ...fixes[index - 15], at: fix.at };
      }),
    'two fixes every 5 s': (fixes) => fixes.filter((_, index) => index % 5 < 2),
    'poor fixes from a jammer abroad': (fixes) =>
      fixes.map((fix) =>
        isNear(fix, 8000, 1300) ? { ...moved(fix, 800_000, 0), accuracyM: 70 } : fix,
      ),
    'a clock set back 5 s': clockSet(-5000),
    'the same across the exit': staleAfter(9300, 10_100),
    'three fixes displaced by 40 m to the side': atCamerasAndMiddle(50, (fix) =>
      moved(fix, 32, -24),
    ),
    'headings 180° off': (fixes) =>
      fixes.map((fix) => ({ ...fix, headingDeg: fix.headingDeg + 180 })),
    'a jammer that puts the car abroad': atCamerasAndMiddle(800, (fix) => moved(fix, 800_000, 0)),
    "a mast's position in a tunnel": (fixes) =>
      fixes.flatMap((fix, index) => {
        if (!isNear(fix, 5000, 800)) return fix;
        const mast = translate(onTestRoad(4500), { east: 200 + (index % 7), north: 0 });
        return index % 5 ? [] : { ...fix, ...mast, speedMps: 0, accuracyM: 30 };
      }),
    'each position in ten rows, with no speed': (fixes) =>
      fixes.flatMap((fix) =>
        Array.from({ length: 10 }, (_, row) => ({
          ...fix,
          at: fix.at + 100 * row,
          speedMps: null,
        })),
      ),
    'a clock set back an hour': clockSet(-HOUR_MS),
    'a clock set forward 10 s': clockSet(10_000),
  }),
)('%s: the pass is the same, and the driver hears nothing more', (_, spoil) => {
  const { trips, kinds, statuses } = play(spoil(steady()));

  expect(trips).toMatchObject([
    {
      avgKmh: expect.closeTo(126, 1),
      maxKmh: expect.closeTo(126, 0),
      minKmh: expect.closeTo(126, 0),
    },
  ]);
  expect(statuses).toEqual(['safe']);
  expect(kinds).toEqual(['approach', 'entry', 'exit']);
});

test.each([
  ['a clock set forward an hour', clockSet(HOUR_MS)],
  [
    'one fix stamped tomorrow',
    (fixes) => fixes.with(200, { ...fixes[200], at: fixes[200].at + 24 * HOUR_MS }),
  ],
])('%s moves no time of the pass', (_, spoil) => {
  expect(play(spoil(steady())).trips).toMatchObject([{ avgKmh: expect.closeTo(126, 1) }]);
});

test('timestamps that jitter, with no speed, bring no warning and no wild top speed', () => {
  const { between } = createRandom(7);
  const { trips, statuses } = play(
    fixesOf({ speedKmh: 129 }).map((fix) => ({
      ...fix,
      at: fix.at + between(-700, 700),
      speedMps: null,
    })),
  );

  expect(statuses).toEqual(['safe']);
  expect(trips[0].avgKmh).toBeCloseTo(129, 0);
  expect(trips[0].maxKmh).toBeLessThan(135);
});

test('three jittery fixes after a tunnel give no wild speed', () => {
  const fixes = without(steady(), 4000, 5000).map((fix, index) => ({
    ...fix,
    at: fix.at + [600, 0, -500][index % 3],
    speedMps: null,
  }));
  const speeds = play(fixes).views.flatMap(({ alongM, speedKmh }) =>
    alongM > 5000 ? speedKmh : [],
  );

  expect(speeds.filter((speedKmh) => Math.abs(speedKmh - 126) > 15)).toEqual([]);
});

test('five noisy fixes a second, with no speed, do not add up to a warning', () => {
  const [journey, { normal }] = [simulate({ zones: [ZONE], speedKmh: 127 }), createRandom(2)];
  const fixes = Array.from({ length: 1700 }, (_, index) => ({
    ...moved(journey.fixAt(START_AT + 200 * index), normal(2), normal(2)),
    speedMps: null,
  }));

  expect(play(fixes).statuses).toEqual(['safe']);
});

test('a position that froze on the way is left out of a log with a fix every 30 s', () => {
  const sparse = fixesOf({ speedKmh: 126, fromM: -4000, toM: 12_000 }).filter(
    (_, index) => index % 30 === 0,
  );
  const spoilt = sparse.with(8, {
    ...sparse[8],
    ...onTestRoad(sparse[8].alongM - 600),
    speedMps: 0,
  });

  expect(play(spoilt).trips).toMatchObject([{ maxKmh: expect.closeTo(126, 0) }]);
});

test('a measured speed takes the jitter out of the time at a camera', () => {
  const late = atCamerasAndMiddle(36, (fix) => ({ ...fix, at: fix.at + 600 }));

  // 1,500 m at 35 m/s.
  expect(Math.abs(play(late(steady())).trips[0].entryAt - (START_AT + 42_857))).toBeLessThan(250);
});

test('fixes dated 1,024 weeks back make a trip of today', () => {
  const session = startSession();
  const { trips } = collect(
    steady().flatMap((fix) =>
      session.send({ type: 'fix', at: fix.at, fix: { ...fix, at: fix.at - 1024 * 168 * HOUR_MS } }),
    ),
  );

  expect(trips).toMatchObject([{ entryAt: expect.closeTo(START_AT + 42_857, -2) }]);
});

test('an estimate from poor fixes changes no status, however fast it seems', () => {
  const fixes = fixesOf({ speedKmh: (alongM) => (alongM < 2000 ? 126 : 200), toM: 6000 }).map(
    (fix) => (fix.alongM > 2000 ? { ...fix, accuracyM: 60 } : fix),
  );
  const { views, statuses } = play(fixes);

  expect(views.at(-1).figures.avgKmh).toBeGreaterThan(150);
  expect(statuses).toEqual(['safe']);
});

test('a car that stops in a tunnel and is found standing is believed within a minute', () => {
  const fixes = without(fixesOf({ speedKmh: 108, stop: { atM: 5000, forS: 300 } }), 4000, 4999);
  const foundAt = fixes.find(({ alongM }) => alongM > 4999).at;
  const { views } = play(fixes.filter(({ at }) => at <= foundAt + 61_000));

  expect(views.at(-1)).toMatchObject({ signal: 'live', speedKmh: 0, state: 'inZone' });
});

test('poor fixes keep the distance left moving, and alone cross no camera', () => {
  const fixes = steady().map((fix) =>
    fix.alongM > 5000 ? { ...moved(fix, 60, 80), accuracyM: 100 } : fix,
  );
  const { viewAt, trips } = play(fixes);

  expect(viewAt(5500)).toMatchObject({
    signal: 'stale',
    figures: { remainingM: expect.closeTo(4500, -1) },
  });
  expect(trips).toEqual([]);
});

test('a clock set back during a stop loses none of the time', () => {
  const fixes = fixesOf({ speedKmh: 108, stop: { atM: 5000, forS: 300 } });
  const set = fixes.map((fix, index) => (index > 400 ? { ...fix, at: fix.at - HOUR_MS } : fix));

  expect(feed(startSession(), set).trips[0].avgKmh).toBeCloseTo(36_000 / (10_000 / 30 + 312.5), 1);
});

test('a clock set back in a tunnel locks no fixes out', () => {
  const fixes = clockSet(-600_000)(without(steady(), 4500, 5500));

  expect(feed(startSession(), fixes).trips).toMatchObject([{ avgKmh: expect.closeTo(126, 1) }]);
});

test("a receiver's cached opening fix is not taken for the car's place", () => {
  const session = startSession();
  const [fix] = steady();
  session.send({
    type: 'fix',
    at: fix.at,
    fix: { ...moved(fix, 90_000, 0), at: fix.at - HOUR_MS },
  });

  expect(session.view).toMatchObject({ signal: 'waiting', position: null, gpsIntervalS: 1 });
});
