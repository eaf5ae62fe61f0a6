import type { Point } from '@/engine';

import type { Match } from './match';
import { endGapM, endOf, ROAD_WIDTH_M, SAME_PLACE_M, SIDES, withEndAt, type Side } from '../lines';
import { Nearby } from '../nearby';
import { isSameName } from '../spelling';

interface LineEnd {
  match: Match;
  side: Side;
  position: Point;
}

const mayShareCamera = (a: LineEnd, b: LineEnd): boolean =>
  a.match !== b.match &&
  (a.match.drawn.road === b.match.drawn.road ||
    isSameName(a.match.drawn.names[a.side], b.match.drawn.names[b.side]));

/** Where the list has an end that the map has not moved. */
function listedPosition({ match: { drawn, listed }, side }: LineEnd): Point | undefined {
  const isUnmoved = listed && endGapM(drawn.line, listed.line, side) <= SAME_PLACE_M;
  return isUnmoved ? endOf(listed.line, side) : undefined;
}

/**
 * Gives sections that meet at a camera one common end, so that one crossing ends a zone and starts
 * the next. An end that has not moved stays where the list has it, and the others come to it.
 */
export function joinSharedCameras(matches: readonly Match[]): Match[] {
  const endsByMatch = matches.map((match) => ({
    match,
    ends: SIDES.map((side) => ({ match, side, position: endOf(match.drawn.line, side) })),
  }));
  const allEnds = endsByMatch.flatMap(({ ends }) => ends);
  const nearby = new Nearby(allEnds.map((end) => ({ end, position: end.position })));
  const settled = new Map(allEnds.map((end) => [end, listedPosition(end)]));

  function settle(end: LineEnd): Point {
    const position =
      settled.get(end) ??
      nearby
        .around(end.position, ROAD_WIDTH_M)
        .filter((other) => mayShareCamera(end, other.end))
        .map((other) => settled.get(other.end))
        .find(Boolean) ??
      end.position;
    settled.set(end, position);
    return position;
  }

  return endsByMatch.map(({ match: { drawn, listed }, ends }) => {
    const line = ends.reduce((each, end) => withEndAt(each, end.side, settle(end)), drawn.line);
    return { drawn: { ...drawn, line }, listed };
  });
}
