import { isInCoverage, toPoint, type Point } from '@/engine';

import { readPlacemarks, type Placemark } from './kml';
import {
  readCoordinates,
  readKmPost,
  readLimits,
  readLine,
  readNames,
  readRoad,
  readStatedLengthM,
} from './placemark';
import { InputError } from '../../../cli/inputError';
import type { Polyline } from '../lines';
import type { Section } from '../source';
import { plain, toCyrillic } from '../spelling';

/** One line of the map. It may run against its names, whose order `status` follows. */
export interface Drawing extends Pick<
  Section,
  'road' | 'statedLengthM' | 'limits' | 'status' | 'line'
> {
  names: [string, string];
  folders: string[];
}

export interface CameraPoint {
  name: string;
  kmPost: string | null;
  position: Point;
}

export interface Unreadable {
  title: string;
  cause: string;
  /** Whatever could be read of its line. */
  points: Polyline;
}

export interface AgencyMap {
  drawings: Drawing[];
  cameraPoints: CameraPoint[];
  unreadable: Unreadable[];
}

/** The wording varies between editions. */
const SUSPENDED = /метролог|проверка|спр[ея]н|преустанов|временно/;
const CERTIFIED = /(?<!\p{L}|не )сертифициран[аи]?(?!\p{L})/u;
const ONE_WAY = /една(та)? посока|еднопосочн/;

const says = (text: string, words: RegExp): boolean =>
  words.test(toCyrillic(plain(text)).toLowerCase());

const isSection = ({ lines, description }: Placemark): boolean =>
  lines.length > 0 || says(description, /категория/);

/** A direction that the placemark does not vouch for is `withdrawn`, unless another one does. */
function statusOf({ name, folders, description }: Placemark, isFiled: boolean): Section['status'] {
  if (says(folders.join(), SUSPENDED)) return ['suspended', 'suspended'];
  if (!says(isFiled ? folders.join() : description, CERTIFIED)) return ['withdrawn', 'withdrawn'];
  return ['certified', says(`${name} ${description}`, ONE_WAY) ? 'withdrawn' : 'certified'];
}

const cameraPointsOf = ({ name, description, points }: Placemark): CameraPoint[] =>
  points
    .flatMap(readCoordinates)
    .map((point) => ({ name, kmPost: readKmPost(description), position: toPoint(point) }))
    .filter(({ position }) => isInCoverage(position));

export function readAgencyMap(bytes: Uint8Array, respell: (name: string) => string): AgencyMap {
  const placemarks = readPlacemarks(bytes);
  const sections = placemarks.filter(isSection);
  if (sections.length === 0) throw new InputError('no section is drawn in it');
  // Where no folder is named for the certified sections, their own descriptions tell.
  const isFiled = sections.some((each) => statusOf(each, true).includes('certified'));

  const cameraPoints = placemarks.filter((each) => !isSection(each)).flatMap(cameraPointsOf);
  const map: AgencyMap = { drawings: [], cameraPoints, unreadable: [] };
  for (const placemark of sections) {
    const { name, folders, description, lines } = placemark;
    try {
      const [from, to] = readNames(toCyrillic(respell(name)));
      map.drawings.push({
        names: [respell(from), respell(to)],
        folders,
        road: readRoad(description),
        statedLengthM: readStatedLengthM(description),
        limits: readLimits(description),
        status: statusOf(placemark, isFiled),
        line: readLine(lines),
      });
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      const points = lines.flatMap(readCoordinates).filter((each) => isInCoverage(toPoint(each)));
      map.unreadable.push({ title: name, cause: error.message, points });
    }
  }
  return map;
}
