import { Line, VEHICLE_CLASSES } from '@/engine';

import { endGapM, SAME_PLACE_M, separationM, SIDES, withoutBackwardSteps } from '../lines';
import type { MapSection } from '../map/officialMap';
import { metres } from '../report';
import { isSameName } from '../spelling';

export interface Difference {
  kind: 'added' | 'removed' | 'renamed' | 'moved' | 'lengthened' | 'shortened' | 'limits';
  detail: string;
}

/** A line measured on a sphere comes out up to this much longer or shorter than on WGS84. */
const MEASURING_ERROR = 0.003;

function renamings(before: MapSection, after: MapSection): string[] {
  return [
    [before.road, after.road] as const,
    ...SIDES.map((side) => [before.names[side], after.names[side]] as const),
  ]
    .filter(([was, is]) => !isSameName(was, is))
    .map(([was, is]) => `${was} → ${is}`);
}

function moves(before: MapSection, after: MapSection): string[] {
  const movedEnds = SIDES.flatMap((side) => {
    const gapM = endGapM(before.line, after.line, side);
    return gapM > SAME_PLACE_M ? `the camera at ${after.names[side]} by ${metres(gapM)}` : [];
  });
  if (movedEnds.length > 0) return movedEnds;

  // The line is unchanged if it agrees either as drawn or as it would be imported.
  if (separationM(before.line, after.line) <= SAME_PLACE_M) return [];
  const gapM = separationM(before.line, withoutBackwardSteps(after.line));
  return gapM > SAME_PLACE_M ? [`the line between the cameras by up to ${metres(gapM)}`] : [];
}

/** A length that the map leaves out, or first states just as the line measures, is no news. */
function lengthChange(before: MapSection, { statedLengthM }: MapSection): Difference[] {
  const wasM = before.statedLengthM ?? new Line(before.line).lengthM;
  const slackM = before.statedLengthM === null ? wasM * MEASURING_ERROR : 0;
  if (statedLengthM === null || Math.abs(statedLengthM - wasM) <= slackM) return [];
  const kind = statedLengthM > wasM ? 'lengthened' : 'shortened';
  return [{ kind, detail: `${metres(wasM)} → ${metres(statedLengthM)}` }];
}

const limitChanges = ({ limits: was }: MapSection, { limits: is }: MapSection): string[] =>
  VEHICLE_CLASSES.filter((each) => was[each] !== is[each]).map(
    (each) => `${each} ${was[each]} → ${is[each]} km/h`,
  );

const summed = (kind: Difference['kind'], details: string[]): Difference[] =>
  details.length > 0 ? [{ kind, detail: details.join(', ') }] : [];

/** How two drawings of one section differ. Both must run the same way. */
export const compare = (before: MapSection, after: MapSection): Difference[] => [
  ...summed('renamed', renamings(before, after)),
  ...summed('moved', moves(before, after)),
  ...lengthChange(before, after),
  ...summed('limits', limitChanges(before, after)),
];
