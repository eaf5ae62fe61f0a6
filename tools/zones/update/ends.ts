import type { Point } from '@/engine';

import { endOf, SIDES, type Polyline, type Side } from '../lines';
import type { MapSection } from '../map/officialMap';
import type { Section } from '../source';

/** A camera of the right name this near an end is that end's. The two at Ihtiman are 5.6 km apart. */
export const NAMESAKE_M = 2000;
/** Two surveys of one camera differ by up to 83 m. Beyond this, one of them is wrong. */
export const SURVEY_ERROR_M = 150;

export interface End<T> {
  section: T;
  side: Side;
  position: Point;
}

export const endsOf = <T extends { line: Polyline }>(sections: readonly T[]): End<T>[] =>
  sections.flatMap((section) =>
    SIDES.map((side) => ({ section, side, position: endOf(section.line, side) })),
  );

export const namesOf = ({ from, to }: Section): MapSection['names'] => ({
  from: from.nameBg,
  to: to.nameBg,
});

export const swapped = ({ from, to }: MapSection['names']): MapSection['names'] => ({
  from: to,
  to: from,
});
