import { MINUTE_MS, SECOND_MS, type RunningDriveView, type Timestamp } from '@/engine';
import { formats } from '@/i18n/format';
import { catalogues, type Language } from '@/i18n/language';

import { contentOf, notice, staleNotice } from './content';
import { glanceOf, isInOrJustBeforeZone } from './glance';
import type { LiveCommand, LiveContent, LiveFrame } from './port';

/** What a frame shows besides the session. */
export interface Circumstances {
  language: Language;
  voice: 'on' | 'muted' | 'failing';
  isBadgeOn: boolean;
  /** Fixes have been missing for longer than any tunnel lasts. */
  isLongLost: boolean;
}

/**
 * Words that cannot go out of date get a stale date too, because on Android it wakes the app. That
 * is how one without its service comes to say that it is blind, and one in a garage to stop itself.
 */
const NOTICE_MS = { recent: 45 * SECOND_MS, longLost: 15 * MINUTE_MS };

function plainFrame(
  content: LiveContent,
  now: Timestamp,
  staleAt: Timestamp,
  language: Language,
): LiveFrame {
  const words = catalogues[language].liveDisplay;
  const { kmh, time } = formats[language];
  return {
    content,
    staleAt,
    whenStale: staleNotice(language),
    whenRetired: notice('ended', words.retired, words.stillTracking),
    glance: null,
    isBadgeOn: false,
    commands: [],
    labels: { name: words.name, kmh, asOf: words.asOf(time(now)) },
  };
}

export function frameOf(
  view: RunningDriveView,
  now: Timestamp,
  { language, voice, isBadgeOn, isLongLost }: Circumstances,
): LiveFrame {
  const words = catalogues[language].liveDisplay;
  const isLive = view.staleAt > now;
  const content = {
    ...(isLive ? contentOf(view, language) : staleNotice(language)),
    warning: voice === 'failing' ? words.noVoice : null,
  };
  const staleAt = isLive ? view.staleAt : now + NOTICE_MS[isLongLost ? 'longLost' : 'recent'];
  const frame = plainFrame(content, now, staleAt, language);
  const hasGlance = isInOrJustBeforeZone(view) && !isLongLost;
  const commands: LiveCommand[] = [voice === 'muted' ? 'unmute' : 'mute', 'stop'];
  return {
    ...frame,
    glance: hasGlance ? { fresh: glanceOf(content), stale: glanceOf(frame.whenStale) } : null,
    isBadgeOn,
    commands: commands.map((id) => ({ id, label: words.commands[id] })),
  };
}

export function autoStopFrame(now: Timestamp, language: Language): LiveFrame {
  const { stoppedAt, parked } = catalogues[language].liveDisplay;
  const content = notice('ended', stoppedAt(formats[language].time(now)), parked);
  return plainFrame(content, now, now + NOTICE_MS.longLost, language);
}
