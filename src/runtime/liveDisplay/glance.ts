import type { RunningDriveView } from '@/engine';
import type { Language } from '@/i18n/language';
import { liveDisplayMessages } from '@/i18n/messages/liveDisplay';

import type { Glance, LiveContent } from './port';

/** Under a minute on a motorway. */
const JUST_BEFORE_M = 2000;

/** The result of the last zone belongs to neither. */
export const isInOrJustBeforeZone = (view: RunningDriveView): boolean =>
  'zone' in view || (!view.summary && (view.ahead?.distanceM ?? Infinity) <= JUST_BEFORE_M);

export function glanceOf({ lead, title, distance }: LiveContent, language: Language): Glance {
  const { figures } = liveDisplayMessages[language];
  return lead && distance
    ? { figure: figures[lead.kind](lead.kmh), caption: distance.long }
    : { figure: distance?.short ?? figures.none, caption: title };
}
