import {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
} from 'react-native-notify-kit';

import type { Timestamp } from '@/engine';
import { themes } from '@/look/colors';
import type { LiveContent, LiveFrame } from '@/runtime/liveDisplay/port';

import { drawableOf, markOf } from './looks';

const CHANNEL_ID = 'live-display';

/** Soundless, yet of default importance: Android hides anything lower from the lock screen. */
export const channelNamed = (name: string): AndroidChannel => ({
  id: CHANNEL_ID,
  name,
  importance: AndroidImportance.DEFAULT,
  visibility: AndroidVisibility.PUBLIC,
  badge: false,
  lights: false,
  vibration: false,
});

/** The library reads each line as HTML, and a zone's name may come from a download. */
const line = (...parts: (string | null | undefined)[]): string =>
  parts
    .filter(Boolean)
    .join(' · ')
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);

/** All of a notification's text has one size, so what would be largest comes first. */
function inOrder({ lead, title, average, advice }: LiveContent): (string | null)[] {
  if (!lead || lead.kind === 'average') return [title, average, advice];
  return [lead.kind === 'hold' ? `↓ ${advice ?? ''}` : advice, title, average];
}

export function notificationOf(id: string, content: LiveContent): Notification {
  const { status, remainingKm, lengthKm, distance } = content;
  const [first, second, third] = inOrder(content);
  return {
    id,
    title: line(first, second),
    body: line(content.warning, third, distance?.long),
    subtitle: line(content.limitLabel, content.footnote),
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.STATUS,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: drawableOf(status),
      color: markOf(status, themes.light),
      onlyAlertOnce: true,
      localOnly: true,
      // Android 7 has no channels, and the library's default there is sound and vibration.
      defaults: [AndroidDefaults.LIGHTS],
      ...(lengthKm &&
        remainingKm !== null && {
          progress: { max: 100, current: Math.round(100 * (1 - remainingKm / lengthKm)) },
        }),
    },
  };
}

/** The session's own notification. The system takes it down on time, whatever the app is doing. */
export function ongoingOf(id: string, frame: LiveFrame, now: Timestamp): Notification {
  const { content, glance, commands, staleAt } = frame;
  const notification = notificationOf(id, content);
  return {
    ...notification,
    // These become the extras by which Android 16 shows a chip in the status bar.
    ...(glance && {
      data: {
        'android.requestPromotedOngoing': true,
        'android.shortCriticalText': glance.fresh.figure,
      },
    }),
    android: {
      ...notification.android,
      ongoing: true,
      autoCancel: false,
      timeoutAfter: Math.max(1, staleAt - now),
      actions: commands.map(({ id, label }) => ({ title: label, pressAction: { id } })),
    },
  };
}
