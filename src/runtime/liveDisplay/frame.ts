import { MINUTE_MS, type RunningDriveView, type Timestamp } from '@/engine';
import { formats } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { liveDisplayMessages } from '@/i18n/messages/liveDisplay';

import { contentOf, notice, staleNotice } from './content';
import type { LiveContent, LiveFrame } from './port';

/**
 * Words that cannot go out of date get a stale date too. On Android it wakes the app, which is how
 * auto-stop comes to a phone in an underground car park.
 */
const NOTICE_MS = 15 * MINUTE_MS;

function frame(content: LiveContent, staleAt: Timestamp, language: Language): LiveFrame {
  const words = liveDisplayMessages[language];
  return {
    content,
    staleAt,
    whenStale: staleNotice(language),
    whenRetired: notice('ended', words.retired, words.stillTracking),
    labels: { name: words.name, kmh: formats[language].kmh },
  };
}

export const frameOf = (view: RunningDriveView, now: Timestamp, language: Language): LiveFrame =>
  view.staleAt > now
    ? frame(contentOf(view, language), view.staleAt, language)
    : frame(staleNotice(language), now + NOTICE_MS, language);

export function autoStopFrame(now: Timestamp, language: Language): LiveFrame {
  const { stoppedAt, parked } = liveDisplayMessages[language];
  const content = notice('ended', stoppedAt(formats[language].time(now)), parked);
  return frame(content, now + NOTICE_MS, language);
}
