import { parseCheckpoint, Session, ZoneIndex } from '@/engine';

import { collect, feed, fixesOf, startSession, straightZone, ZONE } from './support';

const fixes = fixesOf({ speedKmh: 150 });

function storedInMidZone() {
  const session = startSession();
  feed(session, fixes.slice(0, 150));
  return JSON.parse(JSON.stringify(session.checkpoint));
}

function driveOn(zones) {
  const [session, index] = [new Session(), new ZoneIndex(zones)];
  session.resume(parseCheckpoint(storedInMidZone()), fixes[149].at, index);
  return collect(
    fixes.slice(150).flatMap((fix) => session.send({ type: 'fix', at: fix.at, fix }, index)),
  );
}

const pathsIn = (value) =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, each]) => [
        [key],
        ...pathsIn(each).map((path) => [key, ...path]),
      ])
    : [];

test('a checkpoint with any one part spoilt is refused', () => {
  const accepted = pathsIn(storedInMidZone()).filter((path) => {
    const stored = storedInMidZone();
    path.slice(0, -1).reduce((part, key) => part[key], stored)[path.at(-1)] = { spoilt: true };
    return parseCheckpoint(stored) !== null;
  });

  expect(accepted).toEqual([['context', 'summary']]);
});

test('a pass carries on in a newer list that has the same zone', () => {
  expect(driveOn([ZONE]).trips).toMatchObject([{ avgKmh: expect.closeTo(150, 1) }]);
});

test.each([
  ['its entry', 500, 10_000],
  ['its exit', 0, 9000],
  ['both cameras', 500, 10_500],
])('a pass is not carried on in a zone that has had %s moved', (_, fromM, toM) => {
  expect(driveOn([straightZone('north', fromM, toM)])).toMatchObject({
    trips: [],
    kinds: ['entryUnseen', 'zoneEnd'],
  });
});

test('fixes that the engine fails on are no fixes, so the driver hears that it is blind', () => {
  const session = startSession();
  const broken = Object.assign(new ZoneIndex([ZONE]), { entriesAround: null });
  const effects = fixes.flatMap((fix) => session.send({ type: 'fix', at: fix.at, fix }, broken));

  expect(effects[0].type).toBe('fault');
  expect(collect(effects).kinds).toEqual(['blind']);
});
