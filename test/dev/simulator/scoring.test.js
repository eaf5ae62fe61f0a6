import { bundledZones, zoneById } from '../../../dev/bundledZones';
import { toleranceKmh } from '../../../dev/simulator/checks/figures';
import { hear } from '../../../dev/simulator/checks/hearing';
import { driveZone } from '../../../dev/simulator/drive';
import { evidenceOf, weigh } from '../../../dev/simulator/evidence';
import { simulate } from '../../../dev/simulator/journey';
import { displace } from '../../../dev/simulator/receiver';
import { judge } from '../../../dev/simulator/score';

const zone = zoneById('a3-balgarchevo-pokrovnik');
const driveOf = (kinds, seed = 1) =>
  driveZone({ zone, kinds, vehicleClass: 'car', seed }, bundledZones);

test('a recipe always gives the same fixes, and another seed gives others', () => {
  const kinds = ['frozen', 'jittery'];
  expect(driveOf(kinds).fixes).toEqual(driveOf(kinds.toReversed()).fixes);
  expect(driveOf(kinds).fixes).not.toEqual(driveOf(kinds, 2).fixes);
});

describe('what fixes can tell, at 30 m/s with the entry camera at 100.5 s', () => {
  const journey = simulate({ zones: [zone], speedKmh: 108, fromM: -3015 });
  const perfect = journey.fixes().map((fix) => ({ ...fix, takenAt: fix.at }));
  const between = (fromS, toS, change) =>
    perfect.flatMap((fix, second) => (second > fromS && second < toS ? change(fix) : fix));
  const evidence = (fixes) => evidenceOf(journey.passes[0], weigh(fixes, journey), journey);
  const ahead = (byM) => (fix) => displace(fix, fix.headingDeg, byM);

  test.each([
    ['required', 'a gap of 50 s', between(70, 120, () => [])],
    ['impossible', 'a gap of 70 s', between(60, 130, () => [])],
    ['impossible', '70 s abroad', between(60, 130, (fix) => ({ ...fix, lon: 34 }))],
    ['allowed', '70 s of poor fixes', between(60, 130, (fix) => ({ ...fix, accuracyM: 70 }))],
  ])('timing is %s across %s', (timing, _, fixes) => {
    expect(evidence(fixes).entry.timing).toBe(timing);
  });

  test('an error that could be noise is allowed for, and an impossible jump is not', () => {
    const noisy = evidence(between(97, 103, ahead(30)));
    expect(noisy.entry.doubtS).toBeCloseTo(1, 1);
    // 30 m at the entry and 3 m at the exit are 1.1 s in 78.
    expect(toleranceKmh(noisy)).toBeCloseTo(0.2 + (108 * 1.1) / 77, 1);
    expect(toleranceKmh(evidence(between(97, 103, ahead(150))))).toBeLessThan(0.5);
  });
});

describe('the scoring catches', () => {
  const changeTrip =
    (change) =>
    ({ trips: [trip] }) => ({ trips: [{ ...trip, ...change(trip) }] });
  const unsay =
    (...kinds) =>
    ({ phrases }) => ({ phrases: phrases.filter(({ kind }) => !kinds.includes(kind)) });
  const say =
    (alert, ...secondsIn) =>
    ({ phrases }) => {
      const entry = phrases.find(({ kind }) => kind === 'entry');
      const added = secondsIn.map((second) => ({
        ...entry,
        ...alert,
        at: entry.at + second * 1000,
      }));
      return { phrases: [...phrases, ...added].sort((a, b) => a.at - b.at) };
    };
  const losePass = (hearing) => ({ ...unsay('exit')(hearing), trips: [] });
  const slowTo = (holdKmh) => ({ kind: 'watch', holdKmh });

  test.each([
    ['wrong average', 'lawful', changeTrip(({ avgKmh }) => ({ avgKmh: avgKmh + 1.5 }))],
    ['wrong top speed', 'lawful', changeTrip(({ maxKmh }) => ({ maxKmh: maxKmh + 15 }))],
    ['wrong top speed', 'fast-gap', changeTrip(({ maxKmh }) => ({ maxKmh: maxKmh - 12 }))],
    [
      'wrong date',
      'rollover',
      changeTrip(({ entryAt }) => ({ entryAt: entryAt - 7168 * 86_400_000 })),
    ],
    ['pass lost', 'lawful', losePass],
    ['no word at the end', 'lawful', losePass],
    ['no word at the end', 'turned-off', unsay('notMeasured')],
    ['no word at the end', 'joined-late', unsay('zoneEnd')],
    ['not told of an unmeasured pass', 'joined-late', unsay('notMeasured')],
    ['invented pass', 'parallel', () => ({ trips: [{ zoneId: zone.id }] })],
    ['false warning', 'cruise', say(slowTo(135), 10)],
    ['false all-clear', 'speeding', say({ kind: 'recovered' }, 20)],
    ['ended over unwarned', 'speeding', unsay('watch', 'over')],
    ['too many warnings', 'speeding', say(slowTo(120), 10, 20, 30, 40)],
    ['unfit speed to hold', 'speeding', say(slowTo(75), 20)],
    [
      'obeyed and ended over',
      'speeding',
      ({ drive }) => ({ drive: { ...drive, isObedient: true } }),
    ],
  ])('"%s" in a %s drive', (fault, kind, tamper) => {
    const hearing = hear(driveOf([kind]), bundledZones, 'phone');
    const faultsOf = (changes) =>
      judge({ ...hearing, ...changes }, bundledZones).faults.map(([name]) => name);
    expect(faultsOf({})).not.toContain(fault);
    expect(faultsOf(tamper(hearing))).toContain(fault);
  });
});
