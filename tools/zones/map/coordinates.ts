import { distanceBetween, isInCoverage, Line, toPoint } from '@/engine';

import { InputError, quote } from '../../../cli/inputError';
import {
  alignedWith,
  endOf,
  endsGapM,
  ROAD_WIDTH_M,
  SIDES,
  simplified,
  type Polyline,
} from '../lines';

/** Four times a point for each metre of the longest section. */
const MAX_POINTS = 100_000;
/** The most winding section has 212. */
const MAX_BENDS = 10_000;
const MAX_PIECES = 500;
/** Eight times the longest section. */
const MAX_LINE_M = 200_000;

const TUPLE = /^(-?\d+(?:\.\d+)?),(-?\d+(?:\.\d+)?)(?:,[^,]*)?$/;

/** KML writes "longitude,latitude,altitude", with white space between the points. */
export function parseCoordinates(text: string): Polyline {
  const tuples = text
    .replace(/\s+/g, ' ')
    .replace(/ ?, ?/g, ',')
    .trim()
    .split(' ', MAX_POINTS + 1);
  if (tuples.length > MAX_POINTS) throw new InputError(`a line of over ${MAX_POINTS} points`);
  return tuples.map((tuple) => {
    const [, lon, lat] = TUPLE.exec(tuple) ?? [];
    if (!lat) throw new InputError(`cannot read the coordinates ${quote(tuple)}`);
    const point = [Number(lat), Number(lon)] as const;
    if (isInCoverage(toPoint(point))) return point;
    throw new InputError(`the point ${quote(tuple)} (longitude first) is outside Bulgaria`);
  });
}

/** Joins pieces end to end, whatever their order and direction. */
function stitch([first = [], ...others]: Polyline[]): Polyline {
  const left = new Set(others);
  let whole = first;
  while (left.size > 0) {
    const seams = [...left].flatMap((piece) =>
      SIDES.flatMap((at) =>
        SIDES.map((by) => ({
          piece,
          at,
          by,
          gapM: distanceBetween(endOf(whole, at), endOf(piece, by)),
        })),
      ),
    );
    const { piece, at, by, gapM } = seams.reduce((a, b) => (b.gapM < a.gapM ? b : a));
    if (gapM > ROAD_WIDTH_M) throw new InputError(`its line has a gap of ${Math.round(gapM)} m`);
    left.delete(piece);
    if (isOtherCarriageway(piece, whole)) continue;

    const onward = at === by ? piece.toReversed() : piece;
    whole = at === 'to' ? whole.concat(onward) : onward.concat(whole);
  }
  return whole;
}

const isOtherCarriageway = (piece: Polyline, whole: Polyline): boolean =>
  endsGapM(alignedWith(piece, whole), whole) <= ROAD_WIDTH_M &&
  distanceBetween(endOf(piece, 'from'), endOf(piece, 'to')) > 2 * ROAD_WIDTH_M;

/** One simplified line from the LineStrings of a placemark. */
export function parseLine(pieces: readonly string[]): Polyline {
  if (pieces.length === 0) throw new InputError('it has no line');
  if (pieces.length > MAX_PIECES) throw new InputError(`a line in over ${MAX_PIECES} pieces`);
  const line = stitch(pieces.map(parseCoordinates));
  const { lengthM } = new Line(line);
  if (lengthM < ROAD_WIDTH_M || lengthM > MAX_LINE_M) {
    throw new InputError(`a line of ${Math.round(lengthM)} m cannot be a section`);
  }
  const simple = simplified(line);
  if (simple.length > MAX_BENDS) throw new InputError(`a line with over ${MAX_BENDS} bends`);
  return simple;
}
