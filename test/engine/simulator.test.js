import { bundledZones } from '../../dev/bundledZones';
import { recipesFor, scoreEngine, SUITES } from '../../dev/simulator/score';

const SEED = 4021;

/** A prime `every` walks through the zones as it walks through the kinds. */
const score = (suite, every) =>
  scoreEngine(
    recipesFor(suite, bundledZones, SEED).filter((_, index) => index % every === 0),
    bundledZones,
  );

test('on good GPS, every drive is measured as the cameras would', () => {
  const { failures, finalErrorP95Kmh, runningErrorP95Kmh, entryDelayMedianS } = score(
    SUITES.plain,
    3,
  );

  expect(failures).toEqual([]);
  expect(finalErrorP95Kmh).toBeLessThanOrEqual(0.15);
  expect(runningErrorP95Kmh).toBeLessThanOrEqual(0.5);
  expect(entryDelayMedianS).toBeLessThanOrEqual(4.5);
}, 600_000);

test('a car that queues under a shared camera on a bend is not taken for oncoming traffic', () => {
  const zones = bundledZones.filter(({ id }) => id === 'a1-chirpan-opalchenets');

  expect(scoreEngine(recipesFor([['entry-queue']], zones, 4), bundledZones)).toMatchObject({
    drives: 1,
    failures: [],
  });
});

// These samples are too small to show 99.5%. The benchmarks drive them all.
test.each([
  ['hard', 3],
  ['pairs', 17],
  ['quirks', 5],
  ['drivers', 3],
])(
  'of the %s drives nearly all are right, and no pass ends without a word',
  (name, every) => {
    const { drives, failures, faults } = score(SUITES[name], every);

    expect(failures.slice(Math.floor(drives * 0.02))).toEqual([]);
    expect(faults).not.toHaveProperty(['no word at the end']);
  },
  600_000,
);
