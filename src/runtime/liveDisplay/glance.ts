import type { RunningDriveView } from '@/engine';
import type { Language } from '@/i18n/language';
import { liveDisplayMessages } from '@/i18n/messages/liveDisplay';

import type { Glance, LiveContent } from './port';

/** Under a minute on a motorway. */
const JUST_BEFORE_M = 2000;

export const isInOrJustBeforeZone = (view: RunningDriveView): boolean =>
  'zone' in view || (view.ahead !== null && view.ahead.distanceM <= JUST_BEFORE_M);

/** An average that is too high is never the figure: it is the one speed not to drive. */
export function glanceOf(content: LiveContent, language: Language): Glance {
  const { figures } = liveDisplayMessages[language];
  const { status, title, holdKmh, avgKmh, limit, distance } = content;
  if (!distance || limit === null) return { figure: figures.none, caption: title };
  if (status === 'idle') return { figure: distance.short, caption: title };

  const caption = distance.long;
  if (holdKmh !== null) return { figure: figures.slowTo(holdKmh), caption };
  return { figure: status === 'safe' ? String(avgKmh) : figures.atMost(limit), caption };
}
