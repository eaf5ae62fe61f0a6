import simplify from 'simplify-js';

import {
  angleBetween,
  bearingOf,
  distanceBetween,
  Line,
  toPoint,
  vectorBetween,
  type LatLon,
  type Point,
} from '@/engine';

export type Polyline = LatLon[];
export const SIDES = ['from', 'to'] as const;
export type Side = (typeof SIDES)[number];

/** A carriageway's width: two drawings this close show the same place. */
export const SAME_PLACE_M = 15;
/** Points this close are on one road: a motorway with both its carriageways is narrower. */
export const ROAD_WIDTH_M = 50;
const SIMPLIFY_M = 1;
/** On a ragged line the simplifier takes quadratic time, and a level of stack for each point. */
const SIMPLIFY_BATCH_POINTS = 2000;
/** No road turns this sharply at one point, unless it is a hairpin. */
const REVERSAL_DEG = 120;
/** A step back that strays less than this share of its length follows the road that it came by. */
const RETRACE_SLOPE = 0.25;
const RETRACE_POINTS = 50;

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

export const endGapM = (a: Polyline, b: Polyline, side: Side): number =>
  distanceBetween(endOf(a, side), endOf(b, side));

/** The wider of the gaps between two lines' starts and between their ends. */
export const endsGapM = (a: Polyline, b: Polyline): number =>
  Math.max(...SIDES.map((side) => endGapM(a, b, side)));

export const overallBearingDeg = (line: Polyline): number =>
  bearingOf(vectorBetween(endOf(line, 'from'), endOf(line, 'to')));

export const runsAgainst = (a: Polyline, b: Polyline): boolean =>
  angleBetween(overallBearingDeg(a), overallBearingDeg(b)) > 90;

export const alignedWith = (line: Polyline, model: Polyline): Polyline =>
  runsAgainst(line, model) ? line.toReversed() : line;

/** The furthest that a point of either line lies from the other line. */
export function separationM(a: Polyline, b: Polyline): number {
  const furthestM = (points: Polyline, line: Line): number =>
    points.reduce((most, point) => Math.max(most, line.locate(toPoint(point)).distanceM), 0);
  return Math.max(furthestM(a, new Line(b)), furthestM(b, new Line(a)));
}

export function simplified(line: Polyline): Polyline {
  if (line.length > SIMPLIFY_BATCH_POINTS) {
    const middle = line.length >> 1;
    return [...simplified(line.slice(0, middle + 1)), ...simplified(line.slice(middle)).slice(1)];
  }

  const origin = endOf(line, 'from');
  const flat = line.map(toPoint).map((point) => {
    const { east, north } = vectorBetween(origin, point);
    return { x: east, y: north, point };
  });
  const kept = new Set(simplify(flat, SIMPLIFY_M, true));
  return flat.filter((each) => kept.has(each)).map(({ point }) => toLatLon(point));
}

/** Where a line doubles back on itself and goes on again, keeps one way through. Ends stay. */
export function withoutBackwardSteps(line: Polyline): Polyline {
  const kept: Polyline = [];

  function add(next: LatLon, isLast: boolean): void {
    const [before, tip] = [kept.at(-2), kept.at(-1)];
    const stepM = tip ? new Line([tip, next]).lengthM : Infinity;
    if (stepM === 0) return;

    if (before && tip && turnDeg(before, tip, next) > REVERSAL_DEG) {
      if (!isLast && retraces(next, tip, kept.slice(-RETRACE_POINTS))) return;
      if (retraces(before, tip, [tip, next]) || retraces(next, tip, [before, tip])) {
        kept.pop();
        add(next, isLast);
        return;
      }
    }
    kept.push(next);
  }

  line.forEach((point, index) => add(point, index === line.length - 1));
  return kept.length < line.length ? simplified(kept) : kept;
}

const turnDeg = (a: LatLon, b: LatLon, c: LatLon): number =>
  angleBetween(overallBearingDeg([a, b]), overallBearingDeg([b, c]));

/** Whether a point on one side of a sharp tip lies on the stretch that forms its other side. */
function retraces(point: LatLon, tip: LatLon, stretch: Polyline): boolean {
  const slackM = distanceBetween(toPoint(point), toPoint(tip)) * RETRACE_SLOPE;
  return new Line(stretch).locate(toPoint(point)).distanceM <= Math.max(SAME_PLACE_M, slackM);
}

/** The line, cut or continued so that one end is `point`. */
export function withEndAt(line: Polyline, side: Side, point: Point): Polyline {
  if (side === 'to') return withEndAt(line.toReversed(), 'from', point).reverse();

  const whole = new Line(line);
  const { alongM, offsetM } = whole.locate(point);
  // A sideways step is spread over three times its size, so that it leaves no kink.
  const resumeM = Math.max(0, alongM) + 3 * Math.abs(offsetM) + SIMPLIFY_M;
  const rest = line.findIndex((each) => whole.locate(toPoint(each)).alongM > resumeM);
  return [toLatLon(point), ...line.slice(rest)];
}
