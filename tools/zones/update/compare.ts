import { distanceBetween, VEHICLE_CLASSES } from '@/engine';

import { endOf, lengthOf, SIDES } from '../lines';
import { describeLimits, metres } from '../report';
import { isMeasured, reversed, type Section, type Status } from '../source';

export interface Difference {
  kind: 'added' | 'removed' | Status | 'renamed' | 'moved' | 'lengthened' | 'shortened' | 'limits';
  detail: string;
}

const summed = (kind: Difference['kind'], details: string[]): Difference[] =>
  details.length > 0 ? [{ kind, detail: details.join(', ') }] : [];

function statusChanges(before: Section['status'], after: Section): Difference[] {
  const changed = [after, reversed(after)].filter(({ status }, way) => status[0] !== before[way]);
  if (changed.length === 2 && after.status[0] === after.status[1]) {
    return [{ kind: after.status[0], detail: 'both ways' }];
  }
  return changed.map(({ from, to, status }) => ({
    kind: status[0],
    detail: `${from.nameEn} → ${to.nameEn}`,
  }));
}

const renamings = (before: Section, after: Section): string[] =>
  [[before.road, after.road], ...SIDES.map((side) => [before[side].nameBg, after[side].nameBg])]
    .filter(([was, is]) => was !== is)
    .map((names) => names.join(' → '));

function moves(before: Section, after: Section): string[] {
  if (before.line === after.line) return [];
  const ends = SIDES.flatMap((side) => {
    const gapM = distanceBetween(endOf(before.line, side), endOf(after.line, side));
    return gapM > 0 ? `the camera at ${after[side].nameBg} by ${metres(gapM)}` : [];
  });
  return [
    ...(ends.length > 0 ? ends : ['the road between the cameras']),
    `its length ${metres(lengthOf(before.line))} → ${metres(lengthOf(after.line))}`,
  ];
}

function lengthChange(before: Section, { statedLengthM }: Section): Difference[] {
  if (statedLengthM === null || statedLengthM === before.statedLengthM) return [];
  const wasM = before.statedLengthM ?? lengthOf(before.line);
  const detail = `stated as ${metres(wasM)} → ${metres(statedLengthM)}`;
  return [{ kind: statedLengthM > wasM ? 'lengthened' : 'shortened', detail }];
}

const limitChanges = ({ limits: was }: Section, { limits: is }: Section): string[] =>
  VEHICLE_CLASSES.filter((each) => was[each] !== is[each]).map(
    (each) => `${each} ${was[each]} → ${is[each]} km/h`,
  );

/** Puts into words what an import would do to one section. */
export function compare(before: Section | undefined, after: Section): Difference[] {
  const whole = (kind: 'added' | 'removed'): Difference[] =>
    summed(kind, [metres(lengthOf(after.line)), describeLimits(after.limits)]);

  if (!isMeasured(after)) return before && isMeasured(before) ? whole('removed') : [];
  if (!before || !isMeasured(before)) {
    return [...whole('added'), ...statusChanges(['certified', 'certified'], after)];
  }
  return [
    ...statusChanges(before.status, after),
    ...summed('renamed', renamings(before, after)),
    ...summed('moved', moves(before, after)),
    ...lengthChange(before, after),
    ...summed('limits', limitChanges(before, after)),
  ];
}
