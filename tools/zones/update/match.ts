import { endsOf, swapped } from './ends';
import type { OrientedSection } from './orient';
import { alignedWith, endOf, endsGapM, runsAgainst, SIDES } from '../lines';
import { keyOf, sectionKey, type MapSection } from '../map/officialMap';
import { Nearby } from '../nearby';
import type { Section } from '../source';
import { isSameName } from '../spelling';

/** A section of the map, turned the same way as its entry in the list if it has one. */
export interface Match {
  drawn: OrientedSection;
  listed: Section | undefined;
}

/** A section under other names is the same one while neither end has moved further than this. */
const RENAMED_REACH_M = 500;

const listedKey = ({ road, from, to }: Section): string =>
  sectionKey(road, [from.nameBg, to.nameBg]);

function align(drawn: OrientedSection, listed: Section): OrientedSection {
  const keptNames = (names: MapSection['names']): number =>
    SIDES.filter((side) => isSameName(names[side], listed[side].nameBg)).length;
  const gain = keptNames(swapped(drawn.names)) - keptNames(drawn.names);
  const isSwapped = gain === 0 ? runsAgainst(drawn.line, listed.line) : gain > 0;
  return {
    ...drawn,
    names: isSwapped ? swapped(drawn.names) : drawn.names,
    line: alignedWith(drawn.line, listed.line),
    isGuessed: drawn.isGuessed && gain === 0,
  };
}

/** Finds each section in the list by its road and names, or failing that by where it lies. */
export function match(sections: readonly OrientedSection[], list: readonly Section[]): Match[] {
  const byKey = new Map(list.map((each) => [listedKey(each), each]));
  const namesakes = sections.map((drawn) => byKey.get(keyOf(drawn)));
  const taken = new Set(namesakes);
  const ends = new Nearby(endsOf(list));

  const findByPlace = ({ road, names, line }: MapSection): Section | undefined =>
    ends
      .around(endOf(line, 'from'), RENAMED_REACH_M)
      .map(({ section }) => section)
      .filter((section) => !taken.has(section))
      // With both another road and other names, it is a different section on a parallel road.
      .filter(
        (each) =>
          each.road === road || listedKey(each) === sectionKey(each.road, Object.values(names)),
      )
      .find((each) => endsGapM(alignedWith(line, each.line), each.line) <= RENAMED_REACH_M);

  return sections.map((drawn, index) => {
    const listed = namesakes[index] ?? findByPlace(drawn);
    taken.add(listed);
    return { drawn: listed ? align(drawn, listed) : drawn, listed };
  });
}
