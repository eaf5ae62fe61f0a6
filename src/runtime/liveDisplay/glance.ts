import type { RunningDriveView } from '@/engine';

import type { Glance, LiveContent } from './port';

/** Under a minute on a motorway. */
const JUST_BEFORE_M = 2000;
/** They read the same in any language. */
const SIGNS = { average: '', hold: '↓', limit: '≤', none: '–' };

/** The result of the last zone belongs to neither. */
export const isInOrJustBeforeZone = (view: RunningDriveView): boolean =>
  'zone' in view || (!view.summary && (view.ahead?.distanceM ?? Infinity) <= JUST_BEFORE_M);

export function glanceOf({ lead, title, distance }: LiveContent): Glance {
  return lead && distance
    ? { figure: `${SIGNS[lead.kind]}${lead.kmh}`, caption: distance.long }
    : { figure: distance?.short ?? SIGNS.none, caption: title };
}
