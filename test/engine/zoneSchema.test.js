import fc from 'fast-check';

import { InvalidZonesError, parseZoneDataset } from '@/engine';

const ZONE = {
  id: 'z041',
  nameBg: 'Примерен проход',
  nameEn: 'Sample Pass North',
  road: 'A9',
  direction: 'N',
  entry: { lat: 42.51, lon: 23.4 },
  exit: { lat: 42.6, lon: 23.38 },
  polyline: [
    [42.51, 23.4],
    [42.6, 23.38],
  ],
  lengthM: 10200,
  limits: { car: 130, bus: 100, truck: 90 },
};
const listOf = (...zones) => ({ version: '2024.11.2', dataDate: '2024-11-20', zones });

test('the download format is accepted, and a zone is active unless it says otherwise', () => {
  expect(parseZoneDataset(listOf(ZONE))).toEqual(listOf({ ...ZONE, active: true }));
});

test.each([
  [{ polyline: [[42.51, 23.4]] }, 'zone z041: polyline: fewer than two points'],
  [
    {
      polyline: [
        [23.4, 42.51],
        [23.38, 42.6],
      ],
    },
    'zone z041: the point 23.4, 42.51 is outside Bulgaria',
  ],
  [
    { entry: { lat: 42.5, lon: 23.4 } },
    'zone z041: the polyline ends 1111 m from the entry camera',
  ],
  [
    { exit: { lat: 42.61, lon: 23.38 } },
    'zone z041: the polyline ends 1111 m from the exit camera',
  ],
  [{ lengthM: 10_700 }, 'zone z041: the length of 10700 m is more than 5% from'],
  [{ limits: { car: 130, bus: 100 } }, 'zone z041: limits.truck: missing limit'],
  [
    { limits: { car: 1300, bus: 100, truck: 90 } },
    'zone z041: limits.car: impossible limit of 1300 km/h',
  ],
  [
    { limits: { car: 130, bus: 0, truck: 90 } },
    'zone z041: limits.bus: impossible limit of 0 km/h',
  ],
  [{ limits: undefined }, 'zone z041: limits: missing limits'],
  [{ nameBg: '\uFFFD\uFFFD\uFFFD' }, 'zone z041: nameBg: not saved as UTF-8'],
  [{ id: undefined }, 'zone number 1: id: missing'],
])('a zone with %j is refused', (change, message) => {
  expect(() => parseZoneDataset(listOf({ ...ZONE, ...change }))).toThrow(message);
});

test.each([
  [listOf(), 'zones: the list has no active zone'],
  [listOf({ ...ZONE, active: false }), 'zones: the list has no active zone'],
  [listOf(ZONE, ZONE), 'zone z041: duplicate id'],
  [{ ...listOf(ZONE), version: 'latest' }, 'version: not numbers with dots'],
  [{ ...listOf(ZONE), dataDate: '2024-13-01' }, 'dataDate: not a date'],
])('a faulty list is refused (%#)', (list, message) => {
  expect(() => parseZoneDataset(list)).toThrow(message);
});

test.each([
  ['encoding', listOf({ ...ZONE, lengthM: 1 }, { ...ZONE, id: 'z042', nameBg: '\uFFFD' })],
  ['noActiveZone', listOf({ ...ZONE, active: false })],
  ['invalid', listOf({ ...ZONE, lengthM: 1 })],
])('a refusal of the kind %s says so', (kind, list) => {
  expect(() => parseZoneDataset(list)).toThrow(expect.objectContaining({ kind }));
});

test('any other JSON is refused with a reason, never with a crash', () => {
  const inPlaceOfPolyline = fc.jsonValue().map((polyline) => listOf({ ...ZONE, polyline }));
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), fc.jsonValue().map(listOf), inPlaceOfPolyline), (json) => {
      expect(() => parseZoneDataset(json)).toThrow(InvalidZonesError);
    }),
    { seed: 2026, numRuns: 300 },
  );
});
