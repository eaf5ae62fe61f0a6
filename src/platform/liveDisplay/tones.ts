import type { Theme } from '@/look/colors';
import type { LiveStatus } from '@/runtime/liveDisplay/port';

/** Outside a zone the display is black and white, so that colour always means something. */
export const TONES = {
  safe: 'safe',
  watch: 'watch',
  over: 'over',
  notMeasured: 'neutral',
  stale: 'neutral',
  waiting: 'plain',
  idle: 'plain',
  outsideCoverage: 'plain',
  ended: 'plain',
} as const satisfies Record<LiveStatus, keyof Theme['tones']>;

/** A status's colour on a ground that the system owns. */
export function markOf(status: LiveStatus, theme: Theme): string {
  const tone = TONES[status];
  return tone === 'plain' ? theme.tones.plain.ink : theme.marks[tone];
}
