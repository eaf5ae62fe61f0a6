import { HOUR_MS, translate } from '@/engine';

import { feed, fixesOf, play, startSession, without } from './support';

const steady = () => fixesOf({ speedKmh: 126 });
const moved = (fix, east, north) => ({ ...fix, ...translate(fix, { east, north }) });
const isNear = (fix, alongM, withinM) => Math.abs(fix.alongM - alongM) < withinM;
const atCamerasAndMiddle = (withinM, spoil) => (fixes) =>
  fixes.map((fix) =>
    [0, 5000, 10_000].some((alongM) => isNear(fix, alongM, withinM)) ? spoil(fix) : fix,
  );
const clockSet = (byMs) => (fixes) =>
  fixes.map((fix) => (fix.alongM > 5000 ? { ...fix, at: fix.at + byMs } : fix));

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
    'poor fixes': atCamerasAndMiddle(300, (fix) => ({ ...moved(fix, 70, 90), accuracyM: 120 })),
    'a first fix in the wrong place': ([first, ...rest]) => [moved(first, 90_000, 0), ...rest],
    'a first fix from the future': ([first, ...rest]) => [
      { ...moved(first, 900, 0), at: first.at + 600_000 },
      ...rest,
    ],
    'one fix stamped tomorrow': (fixes) =>
      fixes.with(200, { ...fixes[200], at: fixes[200].at + 24 * HOUR_MS }),
    'a wrong first fix after a tunnel over the exit': (fixes) =>
      without(fixes, 9500, 10_020).map((fix) =>
        isNear(fix, 10_050, 18) ? moved(fix, 400, -100) : fix,
      ),
    'a position frozen in a tunnel': (fixes) =>
      fixes.map((fix, index) => (index > 200 && index < 240 ? { ...fixes[200], at: fix.at } : fix)),
    'speed and heading of -1': (fixes) =>
      fixes.map((fix) => ({ ...fix, speedMps: -1, headingDeg: -1 })),
    'speed and heading of 0': (fixes) =>
      fixes.map((fix) => ({ ...fix, speedMps: 0, headingDeg: 0 })),
    'positions that are not numbers': atCamerasAndMiddle(50, (fix) => ({ ...fix, lat: NaN })),
    'a clock set forward an hour': clockSet(HOUR_MS),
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
