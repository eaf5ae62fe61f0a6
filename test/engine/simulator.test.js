import { bundledZones } from '../../dev/bundledZones';
import { scoreEngine } from '../../dev/simulator/score';

const SEED = 4021;

test('every zone, driven in each of the 13 ways, is measured as the cameras would', () => {
  const score = scoreEngine(bundledZones, SEED);

  expect(score.drives).toBe(bundledZones.length * 13);
  expect(score.failures.slice(Math.floor(score.drives * 0.002))).toEqual([]);
  expect(score.finalErrorP95Kmh).toBeLessThanOrEqual(0.15);
  expect(score.runningErrorP95Kmh).toBeLessThanOrEqual(0.5);
  expect(score.entryDelayMedianS).toBeLessThanOrEqual(4.5);
}, 600_000);
