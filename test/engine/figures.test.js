import { translate } from '@/engine';

import { fixesOf, onTestRoad, play, straightZone, without, ZONE } from './support';
import { createRandom } from '../../dev/simulator/random';
import { createNoise } from '../../dev/simulator/receiver';

const secondsApart = (alerts) =>
  alerts.slice(1).map((alert, index) => (alert.at - alerts[index].at) / 1000);

describe('the figures', () => {
  test('stay safe, with no max-to-end, once the least lawful time has passed', () => {
    // At 120 the 276.9 s run out 769 m before the exit.
    const { figures } = play(fixesOf({ speedKmh: 120 })).viewAt(9300);

    expect(figures).toMatchObject({
      status: 'safe',
      maxToEndKmh: null,
      advice: { kind: 'keepToLimit' },
    });
  });

  test('advise no more than 30 above the limit', () => {
    const { viewAt } = play(fixesOf({ speedKmh: 120 }));

    // Max-to-end passes 160 at 6,923 m, and would be 520 at 9 km.
    expect(viewAt(6900).figures).toMatchObject({
      maxToEndKmh: expect.closeTo(159.6, 1),
      advice: { kind: 'upTo', speedKmh: 159 },
    });
    for (const alongM of [6930, 9000]) {
      expect(viewAt(alongM).figures).toMatchObject({
        maxToEndKmh: null,
        advice: { kind: 'keepToLimit' },
      });
    }
  });

  test.each([
    [130.4, 130, 'under'],
    [130.6, 131, 'over'],
  ])('judge an average of %d as %d, %s', (speedKmh, avgKmh, result) => {
    const { trips, alerts } = play(fixesOf({ speedKmh }));

    expect(trips).toMatchObject([{ result }]);
    expect(alerts.at(-1)).toMatchObject({ kind: 'exit', avgKmh, result });
  });

  test('count the stated length, so that the running average ends on the final one', () => {
    const zones = [straightZone('long', 0, 10_000, { lengthM: 10_300 })];
    const { viewAt, trips } = play(fixesOf({ zones, speedKmh: 100 }), zones);

    expect(viewAt(9900).figures.avgKmh).toBeCloseTo(103, 1);
    expect(trips[0].avgKmh).toBeCloseTo(103, 2);
  });

  test('keep the clock running through a stop', () => {
    const { trips } = play(fixesOf({ speedKmh: 108, stop: { atM: 5000, forS: 600 } }));

    // 30 m/s for 10 km, the stop, and the time lost to braking at 3 m/s² and pulling away at 2.
    const durationS = 10_000 / 30 + 600 + 30 / 6 + 30 / 4;
    expect(trips).toMatchObject([
      { avgKmh: expect.closeTo(36_000 / durationS, 1), minKmh: 0, maxKmh: expect.closeTo(108, 0) },
    ]);
  });
});

describe('the warnings', () => {
  test.each([1, 2, 3, 4, 5])('never come to cruise control at the limit (noise %d)', (seed) => {
    const { statuses, kinds } = play(
      fixesOf({ speedKmh: 130 }).map(createNoise(createRandom(seed))),
    );

    expect(statuses).toEqual(['safe']);
    expect(kinds).toEqual(['approach', 'entry', 'exit']);
  });

  test('come before the exit to a pass that ends barely over', () => {
    const { kinds, viewAt } = play(fixesOf({ speedKmh: 130.6 }));

    expect(viewAt(9000).figures.status).toBe('watch');
    expect(kinds).toContain('watch');
  });

  test('do not come from a road that cuts across a bend of the line', () => {
    const { entry, exit } = ZONE;
    const corner = translate(onTestRoad(500), { east: 80, north: -60 });
    const polyline = [entry, onTestRoad(200), corner, onTestRoad(3000), exit];
    const zone = straightZone('bent', 0, 10_000, {
      polyline: polyline.map(({ lat, lon }) => [lat, lon]),
      lengthM: 10_018,
    });

    // The line's detour adds 20 m, which is 3 km/h of the average after 800 m.
    expect(play(fixesOf({ speedKmh: 130, toM: 1500 }), [zone]).statuses).toEqual(['safe']);
  });

  test('name the speed to hold once a minute while it is ignored, then say "over"', () => {
    const { statuses, alerts, trips } = play(fixesOf({ speedKmh: 150 }));
    const watches = alerts.filter(({ kind }) => kind === 'watch');
    const overs = alerts.filter(({ kind }) => kind === 'over');

    expect(statuses).toEqual(['safe', 'watch', 'over']);
    expect(secondsApart(watches)).toEqual([60, 60, 60]);
    expect(watches[0].holdKmh).toBe(129);
    // Max-to-end falls below 30 at 385 m, or 9.2 s, before the exit.
    expect(overs.map(({ at }) => Math.round((trips[0].exitAt - at) / 1000))).toEqual([9]);
  });

  test('fall silent when the driver slows, and tell of the recovery once', () => {
    const { kinds } = play(fixesOf({ speedKmh: (alongM) => (alongM < 2000 ? 150 : 120) }));

    expect(kinds).toEqual(['approach', 'entry', 'watch', 'recovered', 'exit']);
  });

  test('name no speed below half the limit', () => {
    const { alerts, viewAt } = play(fixesOf({ speedKmh: 230 }));

    // After 8 km at 230, the last 2 km would have to take 151.7 s.
    expect(viewAt(8000).figures.advice).toEqual({ kind: 'outOfReach', speedKmh: 47 });
    expect(alerts.filter(({ kind }) => kind === 'watch').at(-1).holdKmh).toBeNull();
  });

  test('repeat "over" at most once a minute', () => {
    const { alerts } = play(fixesOf({ speedKmh: (alongM) => (alongM < 8500 ? 280 : 25) }));

    expect(secondsApart(alerts.filter(({ kind }) => kind === 'over'))).toEqual([60]);
  });
});

describe('a trip', () => {
  test('has one sample for each second from camera to camera', () => {
    const { samples } = play(fixesOf({ speedKmh: 108 }));

    expect(samples.map(({ tOffsetS }) => tOffsetS)).toEqual([...Array(334).keys()]);
    expect(samples[100]).toEqual({
      tOffsetS: 100,
      speedKmh: expect.closeTo(108, 1),
      distanceM: expect.closeTo(3000, 0),
      isGap: false,
    });
  });

  test('marks the seconds without fixes as a gap', () => {
    const { samples } = play(without(fixesOf({ speedKmh: 108 }), 3001, 5999));
    const gap = samples.filter(({ isGap }) => isGap);

    expect([gap[0].tOffsetS, gap.at(-1).tOffsetS]).toEqual([101, 199]);
    expect(gap[50].speedKmh).toBeCloseTo(108, 1);
  });

  test.each([0, 36, 140])(
    'takes neither top nor lowest speed from one fix at %d m/s',
    (speedMps) => {
      const fixes = fixesOf({ speedKmh: 120 });
      fixes[150].speedMps = speedMps;

      expect(play(fixes).trips).toMatchObject([
        { maxKmh: expect.closeTo(120, 0), minKmh: expect.closeTo(120, 0) },
      ]);
    },
  );

  test.each([-50, 50])('nor from one fix %d m out, where speeds come from positions', (errorM) => {
    const fixes = fixesOf({ speedKmh: 120 }).map((fix) => ({ ...fix, speedMps: null }));
    Object.assign(fixes[150], onTestRoad(fixes[150].alongM + errorM));

    expect(play(fixes).trips).toMatchObject([
      { maxKmh: expect.closeTo(120, 0), minKmh: expect.closeTo(120, 0) },
    ]);
  });

  test('counts a hold-up in a tunnel towards the lowest speed', () => {
    const fixes = without(fixesOf({ speedKmh: 108, stop: { atM: 4500, forS: 187.5 } }), 3001, 5999);

    // The 3 km took 300 s: 100 of driving, the stop, and 12.5 lost around it.
    expect(play(fixes).trips[0].minKmh).toBeCloseTo(36, 0);
  });

  test('has the same id however often the pass is measured', () => {
    const [first, again, other] = [120, 120, 100].map(
      (speedKmh) => play(fixesOf({ speedKmh })).trips[0].id,
    );

    expect(first).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
    expect(again).toBe(first);
    expect(other).not.toBe(first);
  });
});
