import { translate } from '@/engine';

import { fixesOf, legs, onTestRoad, play, straightZone, without, ZONE } from './support';
import { createRandom } from '../../dev/simulator/random';
import { createNoise } from '../../dev/simulator/receiver';

const ofKind = (alerts, ...kinds) => alerts.filter(({ kind }) => kinds.includes(kind));
const holdsOf = (alerts) => ofKind(alerts, 'watch').map(({ holdKmh }) => holdKmh);

describe('the warnings', () => {
  test.each([1, 2, 3, 4, 5])('never come to cruise control at the limit (noise %d)', (seed) => {
    const { statuses, kinds } = play(
      fixesOf({ speedKmh: 130 }).map(createNoise(createRandom(seed))),
    );

    expect(statuses).toEqual(['safe']);
    expect(kinds).toEqual(['approach', 'entry', 'exit']);
  });

  test.each([
    ['wait for proof while there is road to make it up', 3000, []],
    ['come at once near the exit', 9300, ['watch']],
  ])('for 300 m at 5 km/h over %s', (_, fromM, said) => {
    const { kinds } = play(legs(-1500, [fromM, 130], [fromM + 300, 135], [10_200, 130]));

    expect(kinds).toEqual(['approach', 'entry', ...said, 'exit']);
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
});

describe('the speed to hold', () => {
  const zones = [straightZone('short', 0, 2333, { limits: { car: 140, bus: 100, truck: 90 } })];

  test('allows for reacting and braking, so that obeying it ends under', () => {
    // Heard after 3 s. By 10 s the car has done 444 m, and braking leaves at most 133.9 for the rest.
    const speedKmh = (_, timeS) => Math.max(130, 160 - 3.6 * Math.max(0, timeS - 19));
    const { alerts, trips } = play(fixesOf({ zones, speedKmh, fromM: -400 }), zones);

    expect(holdsOf(alerts)).toEqual([130]);
    expect(trips).toMatchObject([{ result: 'under' }]);
  });

  test('comes while the average is still under the limit', () => {
    const { views } = play(legs(-500, [5000, 120], [10_200, 170]));

    expect(views.find(({ figures }) => figures?.status === 'watch').figures.avgKmh).toBeLessThan(
      129,
    );
  });

  test('is said again only when it no longer suffices, and three times at most while it is ignored', () => {
    const { statuses, alerts, trips } = play(fixesOf({ speedKmh: 150 }));

    expect(statuses).toEqual(['watch', 'over']);
    expect(holdsOf(alerts)).toEqual([125, 120, 115]);
    // Max-to-end falls below 30 at 385 m, or 9.2 s, before the exit.
    expect(
      ofKind(alerts, 'over').map(({ at }) => Math.round((trips[0].exitAt - at) / 1000)),
    ).toEqual([9]);
  });

  test('is corrected for a driver who takes up an old one late', () => {
    const { alerts } = play(fixesOf({ speedKmh: (alongM) => (alongM < 6000 ? 150 : 115) }));

    // After 6 km at 150, the speed to hold is 103.6.
    expect(holdsOf(alerts)).toEqual([125, 120, 115, 100]);
  });

  test('is said only twice to a driver who stays just over, and again if he then takes it up', () => {
    const late = fixesOf({ speedKmh: (alongM) => (alongM < 8200 ? 133 : 120) });

    expect(holdsOf(play(fixesOf({ speedKmh: 133 })).alerts)).toEqual([125, 120]);
    expect(holdsOf(play(late).alerts).slice(0, 3)).toEqual([125, 120, 115]);
  });

  test('on display is the one last spoken, also when the driver slows further', () => {
    const { alerts, views } = play(fixesOf({ speedKmh: (alongM) => (alongM < 3000 ? 150 : 100) }));
    const shown = views.flatMap(({ figures }) =>
      figures?.advice.kind === 'hold' ? figures.advice.speedKmh : [],
    );

    expect([...new Set(shown)]).toEqual(holdsOf(alerts));
    expect(shown.at(-1)).toBe(120);
  });

  test('is not named below two thirds of the limit', () => {
    // After 6 km at 230, the last 4 km would have to be driven at 79.
    const { alerts, viewAt } = play(without(fixesOf({ speedKmh: 230 }), 1000, 6000));

    expect(viewAt(6500).figures).toMatchObject({
      status: 'watch',
      advice: { kind: 'keepToLimit' },
    });
    expect(holdsOf(alerts).at(-1)).toBeNull();
  });

  test('is said anew when measuring resumes', () => {
    const { kinds } = play(without(fixesOf({ speedKmh: 133, toM: 5500 }), 1500, 5000));

    expect(kinds.slice(-4)).toEqual(['watch', 'blind', 'resumed', 'watch']);
  });
});

describe('the all-clear', () => {
  test('comes once, when two seconds are in hand', () => {
    const { kinds, alerts, trips } = play(legs(-1500, [1000, 150], [10_200, 120]));

    // The first km gains 3.7 s, and each second at 120 gives back 1/13 s.
    expect(kinds).toEqual(['approach', 'entry', 'watch', 'recovered', 'exit']);
    expect((alerts[3].at - trips[0].entryAt) / 1000).toBeCloseTo(24 + 5.7 * 13, -0.5);
  });

  test('is never the last word to a driver who keeps relapsing', () => {
    const speedKmh = (alongM) => (alongM > 7000 || alongM % 2000 < 700 ? 170 : 100);
    const { kinds, trips } = play(fixesOf({ speedKmh }));

    expect(trips).toMatchObject([{ result: 'over' }]);
    expect(kinds).toContain('recovered');
    expect(kinds.filter((kind) => kind !== 'over').at(-2)).toBe('watch');
  });
});

describe('"over"', () => {
  test('is repeated at most once a minute', () => {
    const { alerts } = play(fixesOf({ speedKmh: (alongM) => (alongM < 8500 ? 280 : 25) }));
    const [first, ...later] = ofKind(alerts, 'over');

    expect(later.map(({ at }) => at - first.at)).toEqual([60_000]);
  });

  test("is not said on top of the exit's phrase", () => {
    // At 135, max-to-end falls below 30 only 3 s before the exit.
    const { kinds, statuses } = play(fixesOf({ speedKmh: 135 }));

    expect(statuses.at(-1)).toBe('over');
    expect(kinds).not.toContain('over');
  });
});
