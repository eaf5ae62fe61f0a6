/** Turns the map's drawings of a section into the source's entry, changing only what differs. */

import { fittedLine, listedEndAt } from './fit';
import { limitsOf } from './limits';
import type { Match } from './match';
import { describeRoad } from './roads';
import type { DrawnCamera } from '../map/cameras';
import type { Camera, ListedEnd, Section, Status } from '../source';
import { isAlike } from '../spelling';

/** A camera that the list has keeps its spelling and its community position. */
function cameraOf(drawn: DrawnCamera, end: ListedEnd | undefined, own: Camera | undefined): Camera {
  const known = end?.camera ?? own;
  const { nameBg, nameEn } = known && isAlike(known.nameBg, drawn.nameBg) ? known : drawn;
  const { kmPost } = end?.camera ?? drawn;
  return { nameBg, nameEn, kmPost, communityPosition: known?.communityPosition ?? null };
}

/** A direction that was measured stays so, as suspended, while its section is on the map. */
function statusOf({ listed, drawings }: Match, way: 0 | 1): Status {
  const drawn = drawings.map(({ status }) => status[way]);
  if (drawn.includes('certified')) return 'certified';
  const wasMeasured = listed !== undefined && listed.status[way] !== 'withdrawn';
  return wasMeasured || drawn.includes('suspended') ? 'suspended' : 'withdrawn';
}

/** The listed figure stands while a drawing still gives it, or none gives any. */
function statedLengthOf({ listed, drawings }: Match, hasMoved: boolean): number | null {
  const givenM = drawings.flatMap(({ statedLengthM }) => statedLengthM ?? []);
  const listedM = listed?.statedLengthM ?? null;
  return givenM.find((each) => each === listedM) ?? givenM[0] ?? (hasMoved ? null : listedM);
}

function newId(road: string, entry: Camera, exit: Camera, list: readonly Section[]): string {
  const words = `${road} ${entry.nameEn} ${exit.nameEn}`.toLowerCase().split(/[^a-z0-9]+/);
  const stem = words.filter(Boolean).join('-');
  const taken = new Set(list.flatMap(({ zoneIds }) => zoneIds));
  let id = stem;
  // A renamed section keeps its ids, and a new one may come under its old names.
  for (let count = 2; taken.has(id); count++) id = `${stem}-${count}`;
  return id;
}

/** @throws {InputError} if the drawings cannot be true. */
export function revise(match: Match, list: readonly Section[]): Section {
  const { listed, drawings } = match;
  const [drawn] = drawings;
  const { road } = drawn;
  const ends = {
    from: listedEndAt(drawn, 'from', listed, list),
    to: listedEndAt(drawn, 'to', listed, list),
  };
  const from = cameraOf(drawn.from, ends.from, listed?.from);
  const to = cameraOf(drawn.to, ends.to, listed?.to);
  const line = fittedLine(drawn, ends, listed?.line);
  return {
    zoneIds: listed?.zoneIds ?? [newId(road, from, to, list), newId(road, to, from, list)],
    ...describeRoad(
      road,
      [listed, ...list].find((each) => each?.road === road),
    ),
    from,
    to,
    statedLengthM: statedLengthOf(match, line !== listed?.line),
    limits: limitsOf(drawings),
    status: [statusOf(match, 0), statusOf(match, 1)],
    line,
  };
}
