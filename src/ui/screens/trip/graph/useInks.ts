import { useTheme } from '@/ui/theme';

import type { GraphLayout } from './layout';

/** The colour of each part of the graph, for the plot and its legend alike. */
export function useInks(): Record<keyof GraphLayout['paths'], string> {
  const { tones, marks } = useTheme();
  return {
    grid: tones.plain.line,
    gaps: `${marks.neutral}33`,
    excess: `${marks.over}4D`,
    limit: marks.over,
    speed: tones.plain.ink,
    average: tones.plain.softInk,
  };
}

export const LINE_WIDTH = 2;
export const DASH_LENGTH = 4;
