import { InvalidZonesError } from '@/engine';

import { compare, type Difference } from './compare';
import { match, mayShow, type Match } from './match';
import { revise } from './revise';
import { InputError, quote } from '../../../cli/inputError';
import { Corrector, type Correction } from '../corrections';
import { buildDataset } from '../dataset';
import { lengthOf, SIDES } from '../lines';
import { readAgencyMap } from '../map/agencyMap';
import { withCameras } from '../map/cameras';
import { metres, titleOf } from '../report';
import { endsOf, isMeasured, type Section, type SectionSource, type Stretch } from '../source';
import { toLatin } from '../spelling';

export interface Change extends Difference {
  title: string;
}

/** What importing a map would do to the list. */
export interface Update {
  sectionsRead: number;
  /** The whole new list. */
  sections: Section[];
  changes: Change[];
  /** Each section that stays as it is because the map cannot be believed, with the cause. */
  blocked: string[];
  warnings: string[];
  appliedCorrections: ReadonlySet<Correction>;
}

/** The worst of the stated lengths is 3% out. More may mean that the line is wrong. */
const MAX_STATED_ERROR = 0.05;

const isSuspended = ({ status }: Stretch): boolean => status.includes('suspended');

function doubtsAbout(drawings: Match['drawings'], section: Section): string[] {
  const [drawn] = drawings;
  const { line, statedLengthM } = section;
  const lengthM = lengthOf(line);
  const isLengthOdd = Math.abs((statedLengthM ?? lengthM) / lengthM - 1) > MAX_STATED_ERROR;
  const isStatusOdd = isMeasured(drawn) && isSuspended(section) !== drawings.some(isSuspended);
  return [
    isStatusOdd && 'its folders and its description disagree on its status',
    ...SIDES.map((side) => !drawn[side].hasPoint && `no camera point at ${drawn[side].nameBg}`),
    drawn.isGuessed && 'no camera shows which end is which, so check its two names',
    isLengthOdd && `its line of ${metres(lengthM)} is far from its stated length`,
  ].filter((doubt) => doubt !== false);
}

/** Listed sections keep their places, and a new one follows the last of its road. */
function put(update: Update, listed: Section | undefined, section: Section): void {
  const { sections, changes } = update;
  const lastOfRoad = sections.findLastIndex(({ road }) => road === section.road);
  if (listed) sections[sections.indexOf(listed)] = section;
  else sections.splice(lastOfRoad + 1 || sections.length, 0, section);
  changes.push(...compare(listed, section).map((each) => ({ ...each, title: titleOf(section) })));
}

function apply(update: Update, { listed, drawings }: Match, source: SectionSource): void {
  const [drawn] = drawings;
  const title = titleOf(listed ?? drawn);
  if (!drawings.some(isMeasured)) {
    const folder = quote(drawn.folders.join(' / '));
    update.warnings.push(`${title}: not among the certified sections, but in the folder ${folder}`);
    if (!listed || !isMeasured(listed)) return;
  }

  try {
    const section = revise({ listed, drawings }, update.sections);
    // Built alone, so that a zone which the app would refuse holds up no other.
    buildDataset({ ...source, sections: [section] });
    put(update, listed, section);
    update.warnings.push(...doubtsAbout(drawings, section).map((doubt) => `${title}: ${doubt}`));
  } catch (error) {
    if (!(error instanceof InputError || error instanceof InvalidZonesError)) throw error;
    update.blocked.push(`${title}: ${error.message}`);
  }
}

export function planUpdate(
  mapBytes: Uint8Array,
  source: SectionSource,
  corrections: readonly Correction[],
): Update {
  const list = source.sections;
  const corrector = new Corrector(corrections);
  const map = readAgencyMap(mapBytes, (name) => corrector.respell(name));
  const listedEnds = list.flatMap(endsOf);
  const drawn = map.drawings.map((each) =>
    corrector.mend(withCameras(each, map.cameraPoints, listedEnds)),
  );
  const matches = match(drawn, list);

  const update: Update = {
    sectionsRead: matches.length,
    sections: [...list],
    changes: [],
    blocked: map.unreadable.map((each) => {
      const listed = list.find((section) => mayShow(each, section));
      return `${listed ? titleOf(listed) : `${each.title} (${toLatin(each.title)})`}: ${each.cause}`;
    }),
    warnings: [],
    appliedCorrections: corrector.applied,
  };
  const isReadable = (section: Stretch): boolean =>
    !map.unreadable.some((each) => mayShow(each, section));

  for (const each of matches) {
    if (isReadable(each.listed ?? each.drawings[0])) apply(update, each, source);
  }
  const onMap = new Set(matches.map(({ listed }) => listed));
  for (const gone of list.filter((each) => !onMap.has(each) && isReadable(each))) {
    put(update, gone, { ...gone, status: ['withdrawn', 'withdrawn'] });
  }
  return update;
}
