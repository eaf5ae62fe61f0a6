import { catalogues, type Language } from '@/i18n/language';
import type { Theme } from '@/look/colors';

import type { GraphLayout } from './layout';
import type { Margin } from '../analysis';

type Inks = Record<keyof GraphLayout['paths'], string>;

export interface Key {
  label: string;
  ink: string;
  /** Of its swatch. */
  height: number;
  isDashed?: boolean;
}

export const LINE_WIDTH = 2;
export const DASH_LENGTH = 4;
const AREA_HEIGHT = 12;

/** The colour of each part of the graph, for the plot and its legend, on screen and on paper. */
export const inksOf = ({ tones, marks }: Theme): Inks => ({
  grid: tones.plain.line,
  gaps: `${marks.neutral}33`,
  folds: `${marks.neutral}80`,
  excess: `${marks.over}4D`,
  limit: marks.over,
  speed: tones.plain.ink,
  average: tones.plain.softInk,
});

/** The parts that this trip's graph has. */
export function legendOf(margin: Margin, inks: Inks, language: Language): Key[] {
  const words = catalogues[language].trip;
  const [line, area] = [{ height: LINE_WIDTH }, { height: AREA_HEIGHT }];
  return [
    { ...line, label: words.speed, ink: inks.speed },
    { ...line, label: words.runningAverage, ink: inks.average, isDashed: true },
    { ...line, label: catalogues[language].common.limit, ink: inks.limit },
    margin.aboveS > 0 && { ...area, label: words.aboveLimit, ink: inks.excess },
    margin.gapS > 0 && { ...area, label: words.noGps, ink: inks.gaps },
    margin.standingS > 0 && { ...area, label: words.foldedStop, ink: inks.folds, isDashed: true },
  ].filter((key) => key !== false);
}
