import { distanceBetween, isMotorway, type Zone } from '@/engine';
import { SEARCH_WORDS } from '@/i18n/searchWords';

import { E_ROADS } from '../journey/atlas/roads';
import { bestWay, turnRound } from '../journey/network';
import type { Placement } from '../journey/placement';
import { findPlace, type Place } from '../journey/places';
import type { Stops } from '../journey/plan';
import { readStops } from '../journey/query';
import { once } from '../once';
import { beginAll, wordsOf } from '../words';

const MOTORWAY_WORDS = SEARCH_WORDS.flatMap(({ motorway }) => motorway).join(' ');
/** Takes in a town's own motorway exits. */
const NEAR_M = 25_000;

/** What a zone is found by, in both scripts. */
function keywordsOf({ nameBg, nameEn, road, roadNameBg, roadNameEn }: Zone): string[] {
  const roadNumber = road.replace(/\D/g, '');
  const kind = isMotorway(road) ? MOTORWAY_WORDS : '';
  return wordsOf([roadNumber, road, roadNameBg, roadNameEn, kind, nameBg, nameEn].join(' '));
}

export interface Findings {
  zones: ReadonlySet<Zone>;
  /** Set if the zones near this place are among them. */
  near: Place | undefined;
  /** The places that the search names, for a journey. */
  stops: Partial<Stops>;
}

const isNear = (place: Place, { entry, exit }: Zone): boolean =>
  [entry, exit].some((camera) => distanceBetween(place, camera) < NEAR_M);

/** Finds zones by name, road or E-number, and by a place that they lie near. */
export function createSearch(
  zones: readonly Zone[],
  placement: Placement,
): (query: string) => Findings {
  const entries = once(() => {
    const eRoads = Object.entries(E_ROADS).map(([number, stops]) => {
      const way = bestWay(stops);
      return { number, passages: [way, turnRound(way)].flatMap(placement.along) };
    });
    return zones.map((zone) => {
      const numbers = eRoads
        .filter(({ passages }) => passages.some((passage) => passage.zone === zone))
        .flatMap(({ number }) => wordsOf(number));
      return { zone, keywords: [...keywordsOf(zone), ...numbers] };
    });
  });

  return (query) => {
    const stops = readStops(query);
    const [place, another] = Object.values(stops);
    const words = wordsOf(query);
    const named = query
      ? entries()
          .filter(({ keywords }) => beginAll(words, keywords))
          .map(({ zone }) => zone)
      : zones;
    // Half a zone's name can begin a town's too, and then means the zone.
    const near = place && !another && (named.length === 0 || findPlace(query)) ? place : undefined;
    const nearby = near ? zones.filter((zone) => isNear(near, zone)) : [];
    return { stops, near, zones: new Set([...named, ...nearby]) };
  };
}
