import { fixesOf, legs, onTestRoad, play, straightZone, without } from './support';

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

  test('counts a dash through a tunnel towards the top speed', () => {
    const fixes = legs(-500, [4000, 135], [5200, 160], [10_200, 135]);

    expect(play(without(fixes, 4001, 5199)).trips[0].maxKmh).toBeCloseTo(159, -0.5);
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
