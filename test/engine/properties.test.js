import fc from 'fast-check';

import { parseCheckpoint, Session, translate, ZoneIndex } from '@/engine';

import { collect, fixesOf, startSession, straightZone } from './support';
import { bundledZones } from '../../dev/bundledZones';
import { driveZone } from '../../dev/simulator/drive';
import { START_AT } from '../../dev/simulator/journey';
import { SUITES } from '../../dev/simulator/score';

fc.configureGlobal({ seed: 2026 });

const anyZone = fc.constantFrom(...bundledZones.keys()).map((index) => bundledZones[index]);

/** The path of every number in a value that is not finite, or is negative and no coordinate. */
const badNumbers = (value, path = '') =>
  typeof value === 'number'
    ? Number.isFinite(value) && (value >= 0 || /lat$|lon$/.test(path))
      ? []
      : [`${path} = ${value}`]
    : Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, each]) =>
        badNumbers(each, `${path}.${key}`),
      );

test('no sequence of fixes gives a figure that is negative or not a number', () => {
  const zones = [
    straightZone('a', 0, 800),
    straightZone('b', 800, 1600),
    straightZone('back', 1600, 0),
  ];
  const base = fixesOf({ zones: zones.slice(0, 2), speedKmh: 150, fromM: -200, toM: 1800 });
  const wild = fc.oneof(
    fc.double(),
    fc.constantFrom(null, 0, -1),
    fc.integer({ min: 0, max: 400 }),
  );
  const metres = fc.oneof(fc.integer({ min: -60, max: 60 }), fc.integer({ min: -2000, max: 2000 }));
  const fault = fc.record({
    from: fc.nat(base.length),
    count: fc.integer({ min: 1, max: 50 }),
    change: fc.oneof(
      fc.record(
        { speedMps: wild, headingDeg: wild, accuracyM: wild, lat: fc.double() },
        { requiredKeys: [] },
      ),
      fc.record({ by: fc.record({ east: metres, north: metres }) }),
      fc.record({
        laterMs: fc.oneof(
          fc.integer({ min: -9000, max: 9000 }),
          fc.integer({ min: -1e6, max: 1e6 }),
        ),
      }),
      fc.record({ placeOf: fc.nat(base.length - 1) }),
    ),
  });
  const spoil = (fixes, { from, count, change: { by, laterMs = 0, placeOf, ...fields } }) =>
    fixes.map((fix, index) => {
      if (index < from || index >= from + count) return fix;
      return {
        ...fix,
        ...base[placeOf],
        ...(by && translate(fix, by)),
        at: fix.at + laterMs,
        ...fields,
      };
    });

  fc.assert(
    fc.property(fc.array(fault, { maxLength: 8 }), (faults) => {
      const session = startSession({}, zones);
      const steps = faults.reduce(spoil, base).map((fix) => ({
        effects: session.send({ type: 'fix', at: fix.at, fix }),
        view: session.view,
      }));
      const found = [
        ...badNumbers(steps),
        ...steps.flatMap(({ effects }) => effects.flatMap(({ error }) => error ?? [])),
      ];
      expect(found).toEqual([]);
    }),
    { numRuns: 400 },
  );
});

test('a session restored from a checkpoint at every fix gives the same trips and alerts', () => {
  const index = new ZoneIndex(bundledZones);

  fc.assert(
    fc.property(
      anyZone,
      fc.constantFrom(...SUITES.plain, ...SUITES.hard),
      fc.nat(),
      (zone, kinds, seed) => {
        const { fixes } = driveZone({ zone, kinds, vehicleClass: 'car', seed }, bundledZones);
        const unbroken = startSession({}, bundledZones);
        let { checkpoint } = unbroken;
        const [expected, restored] = [[], []];
        let at = START_AT;
        for (const fix of fixes) {
          at = Math.max(at, fix.at);
          expected.push(...unbroken.send({ type: 'fix', at, fix }));

          const session = new Session();
          restored.push(
            ...session.resume(
              parseCheckpoint(JSON.parse(JSON.stringify(checkpoint))),
              checkpoint.context.now,
              index,
            ),
            ...session.send({ type: 'fix', at, fix }, index),
          );
          ({ checkpoint } = session);
        }
        expect(collect(restored)).toEqual(collect(expected));
      },
    ),
    { numRuns: 20 },
  );
});
