import type { ImageProps } from '@expo/ui/swift-ui';

import type { Theme, Tone } from '@/look/colors';
import type { LiveStatus } from '@/runtime/liveDisplay/port';

export interface Look {
  tone: Exclude<Tone, 'quiet' | 'practice'>;
  /** The shape: an SF Symbol on iOS, and a Material icon on Android. */
  symbol: NonNullable<ImageProps['systemName']>;
  glyph: string;
}

/** Outside a zone the display is black and white, so that colour always means something. */
export const LOOKS = {
  safe: { tone: 'safe', symbol: 'checkmark.circle.fill', glyph: 'check-circle' },
  watch: { tone: 'watch', symbol: 'exclamationmark.triangle.fill', glyph: 'warning' },
  over: { tone: 'over', symbol: 'exclamationmark.octagon.fill', glyph: 'report' },
  notMeasured: { tone: 'neutral', symbol: 'minus.circle', glyph: 'remove-circle-outline' },
  stale: { tone: 'neutral', symbol: 'location.slash.fill', glyph: 'gps-off' },
  waiting: { tone: 'plain', symbol: 'location', glyph: 'gps-not-fixed' },
  idle: { tone: 'plain', symbol: 'location.north.fill', glyph: 'navigation' },
  outsideCoverage: { tone: 'plain', symbol: 'globe', glyph: 'public' },
  ended: { tone: 'plain', symbol: 'stop.circle', glyph: 'stop-circle' },
} as const satisfies Record<LiveStatus, Look>;

/** The Android drawable for a status, which `npm run icons` draws from its glyph. */
export const drawableOf = (status: string): string => `status_${status.toLowerCase()}`;

/** A status's colour on a ground that the system owns. */
export function markOf(status: LiveStatus, theme: Theme): string {
  const { tone } = LOOKS[status];
  return tone === 'plain' ? theme.tones.plain.ink : theme.marks[tone];
}
