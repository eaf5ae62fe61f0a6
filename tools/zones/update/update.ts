import { namesOf } from './ends';
import { joinSharedCameras } from './join';
import { match } from './match';
import { merge, type Revision } from './merge';
import { orient } from './orient';
import { withoutRepeats } from './repeats';
import { Corrector, type Correction } from '../corrections';
import { parseOfficialMap, type OfficialMap } from '../map/officialMap';
import type { Section } from '../source';

/** What importing a map would do to the list. */
export interface Update extends Omit<OfficialMap, 'sections'> {
  /** The whole new list. */
  sections: Section[];
  changes: Revision[];
  appliedCorrections: ReadonlySet<Correction>;
}

export function planUpdate(
  mapBytes: Uint8Array,
  list: readonly Section[],
  corrections: readonly Correction[],
): Update {
  const corrector = new Corrector(corrections);
  const official = parseOfficialMap(mapBytes, {
    knownNames: list.flatMap((section) => Object.values(namesOf(section))),
    respell: (name) => corrector.respell(name),
  });
  const { sections, cameras, skipped } = corrector.mend(official);
  const oriented = orient(withoutRepeats(sections), cameras, list);
  const matches = joinSharedCameras(match(oriented, list));
  return {
    ...merge(list, matches, cameras),
    cameras,
    skipped,
    appliedCorrections: corrector.applied,
  };
}
