import { getPathLength, getPreciseDistance } from 'geolib';
import simplify from 'simplify-js';

import { distanceBetween, Line, toPoint, vectorBetween, type LatLon, type Point } from '@/engine';

export type Polyline = LatLon[];
export const SIDES = ['from', 'to'] as const;
export type Side = (typeof SIDES)[number];

/** Two drawings this close show the same camera, or the same road. */
export const SAME_PLACE_M = 40;
/** Two surveys of one camera differ by up to 83 m, and a line stops up to 117 m short of it. */
export const SURVEY_ERROR_M = 150;

const MILLIMETRE = 0.001;
const SIMPLIFY_M = 1;
/** The two legs of a hairpin are further apart than this. */
const RETRACE_M = 15;
const RETRACE_POINTS = 100;

/** Six decimals are about 10 cm. */
export const toLatLon = ({ lat, lon }: Point): LatLon => [
  Number(lat.toFixed(6)),
  Number(lon.toFixed(6)),
];

export function endOf(line: Polyline, side: Side): Point {
  const end = line.at(side === 'from' ? 0 : -1);
  if (!end) throw new RangeError('An empty line has no ends.');
  return toPoint(end);
}

/** In whole metres on WGS84. */
export const lengthOf = (line: Polyline): number =>
  Math.round(getPathLength(line.map(toPoint), (a, b) => getPreciseDistance(a, b, MILLIMETRE)));

/** The wider of the gaps between two lines' starts and between their ends. */
export const endsGapM = (a: Polyline, b: Polyline): number =>
  Math.max(...SIDES.map((side) => distanceBetween(endOf(a, side), endOf(b, side))));

export function nearest<T extends { position: Point }>(
  items: readonly T[],
  point: Point,
  withinM: number,
): T | undefined {
  const gapM = ({ position }: T): number => distanceBetween(point, position);
  return items.filter((each) => gapM(each) <= withinM).sort((a, b) => gapM(a) - gapM(b))[0];
}

function simplified(line: Polyline): Polyline {
  const origin = endOf(line, 'from');
  const flat = line.map(toPoint).map((point) => {
    const { east, north } = vectorBetween(origin, point);
    return { x: east, y: north, point };
  });
  const kept = new Set(simplify(flat, SIMPLIFY_M, true));
  return flat.filter((each) => kept.has(each)).map(({ point }) => toLatLon(point));
}

/** Leaves out each point that lies on the stretch already drawn. */
function withoutRetracing(line: Polyline): Polyline {
  const kept: Polyline = [];
  for (const point of line) {
    const drawn = new Line(kept.slice(-RETRACE_POINTS));
    const { alongM, distanceM } = drawn.locate(toPoint(point));
    if (distanceM > RETRACE_M || alongM > drawn.lengthM) kept.push(point);
  }
  return kept;
}

/** One way through a drawing that doubles back. A false start shows only from the other end. */
export const tidied = (line: Polyline): Polyline =>
  simplified(withoutRetracing(withoutRetracing(simplified(line)).reverse()).reverse());

/** The line, cut or continued so that it starts at `point`. */
function startingAt(line: Polyline, point: Point): Polyline {
  const whole = new Line(line);
  const { alongM, offsetM } = whole.locate(point);
  // A sideways step is spread over three times its size, so that it leaves no kink.
  const resumeM = alongM + 3 * Math.abs(offsetM) + SIMPLIFY_M;
  const rest = line.findIndex((each) => whole.locate(toPoint(each)).alongM > resumeM);
  return [toLatLon(point), ...line.slice(rest)];
}

export const between = (line: Polyline, from: Point, to: Point): Polyline =>
  startingAt(startingAt(line, from).reverse(), to).reverse();
