import type { Point } from '@/engine';

import { parseCoordinates, parseLine } from './coordinates';
import { givesLimits, readCameraFacts, readSectionFacts, type SectionFacts } from './description';
import { readPlacemarks, type Placemark } from './kml';
import { splitTitle } from './title';
import { InputError, quote, within } from '../../../cli/inputError';
import { endOf, type Polyline, type Side } from '../lines';
import { mentions, nameKey } from '../spelling';

/** A section as the agency draws it. Until it is oriented, its line may run against its names. */
export interface MapSection extends SectionFacts {
  names: Record<Side, string>;
  line: Polyline;
  hasCorrectedLimits?: boolean;
}

export interface MapCamera {
  /** Its own name and its place, either of which may differ from what its sections call it. */
  names: string[];
  kmPost: string | null;
  position: Point;
}

export interface OfficialMap {
  sections: MapSection[];
  cameras: MapCamera[];
  /** The names of lines outside the folder of certified sections. */
  skipped: string[];
}

export interface Vocabulary {
  knownNames: readonly string[];
  respell: (name: string) => string;
}

/** The same for every spelling and order of a section's names. */
export const sectionKey = (road: string, names: readonly string[]): string =>
  [nameKey(road).replaceAll(' ', ''), ...names.map(nameKey).sort()].join('|');

export const keyOf = ({ road, names }: MapSection): string =>
  sectionKey(road, Object.values(names));

const isSection = ({ lines, description }: Placemark): boolean =>
  lines.length > 0 || givesLimits(description);

const isCertified = ({ folders }: Placemark): boolean =>
  folders.some((folder) => mentions(folder, 'сертифицирани'));

export function parseOfficialMap(bytes: Uint8Array, vocabulary: Vocabulary): OfficialMap {
  const { knownNames, respell } = vocabulary;
  const placemarks = readPlacemarks(bytes);
  const drawn = new Set(placemarks.filter(isSection));
  if (drawn.size === 0) throw new InputError('no section is drawn in it');

  const cameras = placemarks
    .filter((placemark) => !drawn.has(placemark))
    .flatMap(({ name, description, points }) => {
      const { place, kmPost } = readCameraFacts(description);
      return points.map((point) => ({
        names: [name, place].map(respell),
        kmPost,
        position: within(`camera ${quote(name)}`, () => endOf(parseCoordinates(point), 'from')),
      }));
    });

  const allNames = new Set([...knownNames, ...cameras.flatMap(({ names }) => names)].map(nameKey));
  const readSection = ({ name, description, lines }: Placemark): MapSection =>
    within(`section ${quote(name)}`, () => ({
      names: splitTitle(respell(name), allNames),
      ...readSectionFacts(description),
      line: parseLine(lines),
    }));

  // A map that sets certified sections apart may show planned ones too.
  const counts = [...drawn].some(isCertified) ? isCertified : (): boolean => true;
  return {
    sections: [...drawn].filter(counts).map(readSection),
    cameras,
    skipped: [...drawn].filter((placemark) => !counts(placemark)).map(({ name }) => name),
  };
}
