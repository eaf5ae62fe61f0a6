import { endsGapM, SIDES, type Polyline } from '../lines';
import type { Unreadable } from '../map/agencyMap';
import type { DrawnSection } from '../map/cameras';
import { reversed, type Section, type Stretch } from '../source';
import { isAlike, mentions } from '../spelling';

/** The drawings of one section, all turned the same way as its entry in the list. */
export interface Match {
  listed: Section | undefined;
  drawings: [DrawnSection, ...DrawnSection[]];
}

/** A section is in its old place while neither end has moved further than this. */
const SAME_SECTION_M = 500;

const isSamePlace = (a: Polyline, b: Polyline): boolean =>
  [b, [...b.slice(-1), ...b.slice(0, 1)]].some((each) => endsGapM(a, each) <= SAME_SECTION_M);

const hasSameNames = ({ from, to }: Stretch, other: Stretch): boolean =>
  (isAlike(from.nameBg, other.from.nameBg) && isAlike(to.nameBg, other.to.nameBg)) ||
  (isAlike(from.nameBg, other.to.nameBg) && isAlike(to.nameBg, other.from.nameBg));

/** A section is known by any two of its place, its names and its road. */
function findSame<T extends Stretch>(drawn: DrawnSection, others: readonly T[]): T | undefined {
  const inPlace = others.filter(({ line }) => isSamePlace(line, drawn.line));
  const isOnRoad = ({ road }: T): boolean => road === drawn.road;
  const isNamesake = (other: T): boolean => hasSameNames(drawn, other);
  return (
    inPlace.find(isNamesake) ?? inPlace.find(isOnRoad) ?? others.filter(isOnRoad).find(isNamesake)
  );
}

function alignedWith(drawn: DrawnSection, { line }: Stretch): DrawnSection {
  const back = reversed(drawn);
  return endsGapM(back.line, line) < endsGapM(drawn.line, line) ? back : drawn;
}

/** A section that is suspended one way is drawn twice. Its certified drawing comes first. */
export function match(sections: readonly DrawnSection[], list: readonly Section[]): Match[] {
  const rank = ({ status }: DrawnSection): number => Number(!status.includes('certified'));
  const matches = new Map<Stretch, Match>();
  for (const drawn of sections.toSorted((a, b) => rank(a) - rank(b))) {
    const listed = findSame(drawn, list);
    const model = listed ?? findSame(drawn, [...matches.keys()]) ?? drawn;
    const [aligned, earlier] = [alignedWith(drawn, model), matches.get(model)];
    if (earlier) earlier.drawings.push(aligned);
    else matches.set(model, { listed, drawings: [aligned] });
  }
  return [...matches.values()];
}

/** Whether a placemark that cannot be read may be this section's. */
export const mayShow = ({ title, points }: Unreadable, section: Stretch): boolean =>
  SIDES.every((side) => mentions(title, section[side].nameBg)) ||
  (points.length > 0 && isSamePlace(points, section.line));
