import type { Point } from '@/engine';

import { endsOf, NAMESAKE_M, swapped } from './ends';
import { endOf, SIDES } from '../lines';
import type { MapCamera, MapSection } from '../map/officialMap';
import { Nearby } from '../nearby';
import type { Section } from '../source';
import { mentions } from '../spelling';

export interface OrientedSection extends MapSection {
  /** Nothing showed which end is which, so the line was taken to run in the order of its name. */
  isGuessed: boolean;
}

interface Landmark {
  names: string[];
  position: Point;
  section?: MapSection;
}

/** Turns each line so that it runs from its first name to its second. */
export function orient(
  sections: readonly MapSection[],
  cameras: readonly MapCamera[],
  listed: readonly Section[],
): OrientedSection[] {
  /** From the most trusted to the least: camera points, the list, and neighbouring sections. */
  const witnesses = [
    cameras,
    endsOf(listed).map(({ section, side, position }) => ({
      names: [section[side].nameBg],
      position,
    })),
    endsOf(sections).map((end) => ({ ...end, names: Object.values(end.section.names) })),
  ].map((landmarks) => new Nearby<Landmark>(landmarks));

  return sections.map((section) => {
    const { names, line } = section;
    const misfitM = (landmarks: Nearby<Landmark>, order: MapSection['names']): number =>
      SIDES.reduce((sumM, side) => {
        const namesake = landmarks
          .around(endOf(line, side), NAMESAKE_M)
          .filter((landmark) => landmark.section !== section)
          .find((landmark) => landmark.names.some((name) => mentions(name, order[side])));
        return sumM + (namesake?.distanceM ?? NAMESAKE_M);
      }, 0);

    for (const landmarks of witnesses) {
      const gainM = misfitM(landmarks, names) - misfitM(landmarks, swapped(names));
      if (gainM === 0) continue;
      return { ...section, line: gainM > 0 ? line.toReversed() : line, isGuessed: false };
    }
    return { ...section, isGuessed: true };
  });
}
