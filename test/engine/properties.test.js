import fc from 'fast-check';

import { clamp, Session, toMps, translate, ZoneIndex } from '@/engine';

import { collect, feed, fixesOf, startSession, straightZone } from './support';
import { bundledZones } from '../../dev/bundledZones';
import { roadThrough, START_AT } from '../../dev/simulator/journey';
import { createRandom } from '../../dev/simulator/random';
import { createNoise } from '../../dev/simulator/receiver';
import { driveZone, WAYS } from '../../dev/simulator/ways';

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

test('a driver who holds the advised speed ends under the limit', () => {
  const excess = fc.integer({ min: 105, max: 140 });
  const heedsAfter = fc.integer({ min: 10, max: 55 });

  fc.assert(
    fc.property(
      anyZone,
      excess,
      heedsAfter,
      fc.nat(),
      (zone, speedPercent, lengthPercent, seed) => {
        const [session, road, addNoise] = [
          startSession({}, [zone]),
          roadThrough([zone]),
          createNoise(createRandom(seed)),
        ];
        const trips = [];
        let speedMps = toMps((zone.limits.car * speedPercent) / 100);
        let heldMps;
        for (let alongM = -300, at = START_AT; alongM < road.lengthM + 100; at += 1000) {
          const fix = { ...road.pointAt(alongM), at, speedMps, headingDeg: road.bearingAt(alongM) };
          trips.push(...feed(session, [addNoise(fix)]).trips);
          const advice = session.view.figures?.advice;
          if (alongM > (road.lengthM * lengthPercent) / 100 && advice?.kind === 'hold')
            heldMps = toMps(advice.speedKmh);
          const changeMps = clamp((heldMps ?? speedMps) - speedMps, -3, 0);
          alongM += speedMps + changeMps / 2;
          speedMps += changeMps;
        }
        expect(trips).toMatchObject([{ result: 'under' }]);
      },
    ),
    { numRuns: 60 },
  );
});

test('a session restored from a checkpoint at every fix gives the same trips and alerts', () => {
  const index = new ZoneIndex(bundledZones);

  fc.assert(
    fc.property(anyZone, fc.constantFrom(...Object.keys(WAYS)), fc.nat(), (zone, way, seed) => {
      const { fixes } = driveZone(zone, bundledZones, way, seed);
      const unbroken = startSession({}, bundledZones);
      let { checkpoint } = unbroken;
      const [expected, restored] = [[], []];
      let at = START_AT;
      for (const fix of fixes) {
        at = Math.max(at, fix.at);
        expected.push(...unbroken.send({ type: 'fix', at, fix }));

        const session = new Session();
        restored.push(
          ...session.resume(JSON.parse(JSON.stringify(checkpoint)), at),
          ...session.send({ type: 'fix', at, fix }),
        );
        ({ checkpoint } = session);
      }
      expect(collect(restored)).toEqual(collect(expected));
    }),
    { numRuns: 20 },
  );
});
