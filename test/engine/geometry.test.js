import { getPathLength, getPreciseDistance } from 'geolib';

import { angleBetween, distanceBetween, Line, toPoint, translate } from '@/engine';

import { bundledZones } from '../../dev/bundledZones';

const ORIGIN = { lat: 42.5, lon: 25 };
const at = (east, north) => translate(ORIGIN, { east, north });
const lineThrough = (...points) => new Line(points.map(({ lat, lon }) => [lat, lon]));

test("every zone's line is as long as Vincenty's formula makes it, within 5 cm", () => {
  const errorsM = bundledZones.map(({ polyline }) => {
    const vincentyM = getPathLength(polyline.map(toPoint), (a, b) =>
      getPreciseDistance(a, b, 0.0001),
    );
    return Math.abs(new Line(polyline).lengthM - vincentyM);
  });

  expect(Math.max(...errorsM)).toBeLessThan(0.05);
});

test('a move of 3 km east and 4 km north is 5 km', () => {
  expect(getPreciseDistance(ORIGIN, at(3000, 4000), 0.001)).toBeCloseTo(5000, 1);
  expect(distanceBetween(ORIGIN, at(3000, 4000))).toBeCloseTo(5000, 1);
});

test('the angle between bearings wraps around north', () => {
  expect([angleBetween(350, 10), angleBetween(10, 350), angleBetween(90, 270)]).toEqual([
    20, 20, 180,
  ]);
});

test.each([
  ['beside it', at(20, 400), 400, 20],
  ['round the corner', at(300, 1010), 1300, -10],
  ['before its start', at(-5, -100), -100, -5],
  ['past its end', at(1200, 990), 2200, 10],
])('a line locates a point %s', (_, point, alongM, offsetM) => {
  expect(lineThrough(at(0, 0), at(0, 1000), at(1000, 1000)).locate(point)).toMatchObject({
    alongM: expect.closeTo(alongM, 0),
    offsetM: expect.closeTo(offsetM, 0),
  });
});

test('a stretch keeps a car on its own leg of a hairpin', () => {
  const hairpin = lineThrough(at(0, 0), at(0, 1000), at(30, 1000), at(30, 0));

  expect(hairpin.locate(at(20, 500), 400, 600).alongM).toBeCloseTo(500, 0);
  expect(hairpin.locate(at(20, 500)).alongM).toBeCloseTo(1530, 0);
});
