import {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';

import { themes } from '@/look/colors';
import type { LiveContent } from '@/runtime/liveDisplay/port';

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

export function notificationOf(
  id: string,
  content: LiveContent,
  behaviour: Pick<NotificationAndroid, 'ongoing' | 'autoCancel' | 'timeoutAfter'> = {},
): Notification {
  const { status, remainingKm, lengthKm } = content;
  return {
    id,
    title: line(content.title, content.average),
    body: line(content.advice, content.distance?.long),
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
      ...behaviour,
    },
  };
}
