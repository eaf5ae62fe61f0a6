/** A section's line runs between its cameras, however far the map has drawn it. */

import { Line, toPoint, type Point } from '@/engine';

import { InputError } from '../../../cli/inputError';
import {
  between,
  endsGapM,
  nearest,
  SAME_PLACE_M,
  SURVEY_ERROR_M,
  type Polyline,
  type Side,
} from '../lines';
import type { DrawnSection } from '../map/cameras';
import { metres } from '../report';
import { endsOf, type ListedEnd, type Section } from '../source';
import { isAlike } from '../spelling';

/** Beyond this, a straight line is too poor a guess at the road. */
const MAX_SHORTFALL_M = 500;

/**
 * The list's end at a drawn camera: the section's own if it has not moved, or else a neighbour's.
 * Sections that meet there get one common end, so that one crossing ends a zone and starts the next.
 */
export function listedEndAt(
  drawn: DrawnSection,
  side: Side,
  listed: Section | undefined,
  list: readonly Section[],
): ListedEnd | undefined {
  const { nameBg, position, hasPoint } = drawn[side];
  const reachM = hasPoint ? SAME_PLACE_M : SURVEY_ERROR_M;
  const own = listed && nearest(endsOf(listed), position, reachM);
  if (own) return own;
  const end = nearest(list.flatMap(endsOf), position, reachM);
  return end && (end.section.road === drawn.road || isAlike(end.camera.nameBg, nameBg))
    ? end
    : undefined;
}

/** The place on the drawn line that is level with a camera. */
function drawnEndAt(drawn: DrawnSection, side: Side): Point {
  const { nameBg, position } = drawn[side];
  const line = new Line(drawn.line);
  const { alongM, offsetM, distanceM } = line.locate(position);
  if (Math.abs(offsetM) > SAME_PLACE_M || distanceM > MAX_SHORTFALL_M) {
    throw new InputError(`the camera at ${nameBg} is ${metres(distanceM)} from its line`);
  }
  return distanceM > SAME_PLACE_M ? position : line.pointAt(alongM);
}

/** The listed line itself, if the map shows the same cameras on the same road. */
export function fittedLine(
  drawn: DrawnSection,
  ends: Record<Side, ListedEnd | undefined>,
  listed: Polyline | undefined,
): Polyline {
  const endAt = (side: Side): Point => ends[side]?.position ?? drawnEndAt(drawn, side);
  const line = between(drawn.line, endAt('from'), endAt('to'));
  if (!listed || Math.round(endsGapM(line, listed)) > 0) return line;

  const road = new Line(listed);
  return line.every((point) => road.locate(toPoint(point)).distanceM <= SAME_PLACE_M)
    ? listed
    : line;
}
