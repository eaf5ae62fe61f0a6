import { Line } from '@/engine';

import { compare, type Difference } from './compare';
import { endsOf, namesOf, SURVEY_ERROR_M, type End } from './ends';
import type { Match } from './match';
import type { OrientedSection } from './orient';
import { describeRoad } from './roads';
import { endGapM, endOf, endsGapM, SAME_PLACE_M, withoutBackwardSteps, type Side } from '../lines';
import type { MapCamera, MapSection } from '../map/officialMap';
import { Nearby } from '../nearby';
import { describeLimits, metres } from '../report';
import type { Camera, Section } from '../source';
import { isSameName, toLatin } from '../spelling';

/** A section as it is to be written, and how it differs from the list's. */
export interface Revision {
  section: Section;
  /** The map's drawing of it, unless it is removed. */
  drawn?: OrientedSection;
  differences: Difference[];
}

function wholeSection(kind: 'added' | 'removed', section: Section): Revision {
  const { statedLengthM, line, limits } = section;
  const length = metres(statedLengthM ?? new Line(line).lengthM);
  const detail = `${length}, ${describeLimits(limits)}`;
  return { section, differences: [{ kind, detail }] };
}

/** Turns the map's sections into the source's, changing only the facts that differ. */
class Editor {
  private readonly cameraPoints: Nearby<MapCamera>;
  private readonly listedEnds: Nearby<End<Section>>;
  private readonly siblings: Map<string, Section>;
  private readonly takenIds: Set<string>;

  constructor(list: readonly Section[], cameras: readonly MapCamera[]) {
    this.cameraPoints = new Nearby(cameras);
    this.listedEnds = new Nearby(endsOf(list));
    this.siblings = new Map(list.map((section) => [section.road, section]));
    this.takenIds = new Set(list.flatMap(({ zoneIds }) => zoneIds));
  }

  add(drawn: OrientedSection): Revision {
    const { road, statedLengthM, limits, line } = drawn;
    const [from, to] = [this.newCamera(drawn, 'from'), this.newCamera(drawn, 'to')];
    const sibling = this.siblings.get(road);
    const section: Section = {
      zoneIds: [this.newId(road, from, to), this.newId(road, to, from)],
      ...describeRoad(road, sibling),
      from,
      to,
      status: ['certified', 'certified'],
      statedLengthM,
      limits,
      line: withoutBackwardSteps(line),
    };
    this.siblings.set(road, sibling ?? section);
    return { ...wholeSection('added', section), drawn };
  }

  revise(listed: Section, drawn: OrientedSection): Revision {
    const differences = compare({ ...listed, names: namesOf(listed) }, drawn);
    const has = (...kinds: Difference['kind'][]): boolean =>
      differences.some(({ kind }) => kinds.includes(kind));
    const hasNewEnds = endsGapM(listed.line, drawn.line) > SAME_PLACE_M;
    const section: Section = {
      ...listed,
      ...(drawn.road !== listed.road && describeRoad(drawn.road, this.siblings.get(drawn.road))),
      from: this.revisedCamera(listed, drawn, 'from'),
      to: this.revisedCamera(listed, drawn, 'to'),
      limits: drawn.limits,
      ...((hasNewEnds || has('lengthened', 'shortened')) && { statedLengthM: drawn.statedLengthM }),
      ...(has('moved') && { line: withoutBackwardSteps(drawn.line) }),
    };
    return { section, drawn, differences };
  }

  private revisedCamera(listed: Section, drawn: MapSection, side: Side): Camera {
    const { nameBg, nameEn, kmPost } = this.newCamera(drawn, side);
    return {
      ...listed[side],
      ...(!isSameName(nameBg, listed[side].nameBg) && { nameBg, nameEn }),
      ...(endGapM(listed.line, drawn.line, side) > SAME_PLACE_M && { kmPost }),
    };
  }

  /** A camera that another section already has keeps its spelling and its community position. */
  private newCamera({ names, line }: MapSection, side: Side): Camera {
    const [nameBg, position] = [names[side], endOf(line, side)];
    const [point] = this.cameraPoints.around(position, SURVEY_ERROR_M);
    const camera = this.listedEnds
      .around(position, SURVEY_ERROR_M)
      .map((end) => end.section[end.side])
      .find((each) => isSameName(each.nameBg, nameBg));
    return {
      ...(camera ?? { nameBg, nameEn: toLatin(nameBg), communityPosition: null }),
      kmPost: point?.kmPost ?? camera?.kmPost ?? null,
    };
  }

  private newId(road: string, entry: Camera, exit: Camera): string {
    const words = `${road} ${entry.nameEn} ${exit.nameEn}`.toLowerCase().split(/[^a-z0-9]+/);
    const stem = words.filter(Boolean).join('-');
    let id = stem;
    // A renamed section keeps its id, and a new one may come under its old names.
    for (let count = 2; this.takenIds.has(id); count++) id = `${stem}-${count}`;
    this.takenIds.add(id);
    return id;
  }
}

/** Listed sections keep their order, and new ones follow the last of their road. */
export function merge(
  list: readonly Section[],
  matches: readonly Match[],
  cameras: readonly MapCamera[],
): { sections: Section[]; changes: Revision[] } {
  const editor = new Editor(list, cameras);
  const drawings = new Map(matches.map(({ listed, drawn }) => [listed, drawn]));
  const kept = list.flatMap((listed) => {
    const drawn = drawings.get(listed);
    return drawn ? editor.revise(listed, drawn) : [];
  });
  const added = matches.flatMap(({ listed, drawn }) => (listed ? [] : editor.add(drawn)));
  const removed = list.flatMap((each) => (drawings.has(each) ? [] : wholeSection('removed', each)));

  const lastOfRoad = new Map(kept.map(({ section }, place) => [section.road, place]));
  const sections = [
    ...kept.map(({ section }, place) => ({ section, place })),
    ...added.map(({ section }) => ({
      section,
      place: lastOfRoad.get(section.road) ?? kept.length,
    })),
  ]
    .sort((a, b) => a.place - b.place)
    .map(({ section }) => section);

  const changed = kept.filter(({ differences }) => differences.length > 0);
  return { sections, changes: [...added, ...removed, ...changed] };
}
