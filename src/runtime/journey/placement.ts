/** Puts the zones of any list on the atlas's roads, by road number and the cameras' positions. */

import { clamp, Line, type Point, type Zone } from '@/engine';

import { wordsOf } from '../words';
import { carriageways, keyOf, pointOf, type Leg } from './network';

/** A zone as a way meets it. It is whole if the way passes both its cameras. */
export interface Passage {
  zone: Zone;
  passesEntry: boolean;
  passesExit: boolean;
}

export interface Placement {
  /** The zones on a way, in driving order. */
  along: (way: readonly Leg[]) => Passage[];
  /** The zones that fit no road of the atlas. Any journey may meet them. */
  unplaced: Zone[];
}

export const isWhole = ({ passesEntry, passesExit }: Passage): boolean => passesEntry && passesExit;

/** Which of a zone's cameras a way misses, if any. */
export function partOf(passage: Passage): 'joins' | 'leaves' | 'both' | undefined {
  if (passage.passesEntry) return passage.passesExit ? undefined : 'leaves';
  return passage.passesExit ? 'joins' : 'both';
}

/** A leg is drawn straight, and a mountain road strays this far from that line. */
const MAX_ASIDE_M = 10_000;
/** The atlas's positions are good to about this much. */
const MAX_BEYOND_END_M = 1000;

interface Spot {
  /** In legs from the start: 2.5 is halfway along the third. */
  at: number;
  distanceM: number;
}

const lineOf = ({ from, to }: Leg): Line =>
  new Line([from, to].map(pointOf).map(({ lat, lon }) => [lat, lon]));

function spotOn(lines: readonly Line[], camera: Point): Spot | undefined {
  const nearest = lines
    .map((line, index) => ({ index, lengthM: line.lengthM, ...line.locate(camera) }))
    .reduce((a, b) => (b.distanceM < a.distanceM ? b : a));
  const { index, lengthM, alongM, distanceM } = nearest;
  const isBeyondEnd =
    (index === 0 && alongM < -MAX_BEYOND_END_M) ||
    (index === lines.length - 1 && alongM > lengthM + MAX_BEYOND_END_M);
  if (isBeyondEnd || distanceM > MAX_ASIDE_M) return undefined;
  return { at: index + clamp(alongM / lengthM, 0, 1), distanceM };
}

const numberOf = (road: string): string => wordsOf(road).join(' ');

export function placeZones(zones: readonly Zone[]): Placement {
  const numbers = new Set(zones.map(({ road }) => numberOf(road)));
  const roads = carriageways()
    .map((legs) => ({ legs, number: numberOf(legs[0]?.road ?? '') }))
    .filter(({ number }) => numbers.has(number))
    .map((road) => ({ ...road, lines: road.legs.map(lineOf) }));

  const fitsOf = (zone: Zone) => {
    const number = numberOf(zone.road);
    return roads
      .filter((road) => road.number === number)
      .flatMap(({ legs, lines }) => {
        const entry = spotOn(lines, zone.entry);
        const exit = spotOn(lines, zone.exit);
        return entry && exit && entry.at < exit.at ? { zone, legs, entry, exit } : [];
      })
      .sort((a, b) => a.entry.distanceM - b.entry.distanceM);
  };
  const fits = zones.flatMap((zone) => fitsOf(zone)[0] ?? []);

  const byLeg = new Map<string, Passage[]>();
  for (const { zone, legs, entry, exit } of fits.sort(
    (a, b) => (a.entry.at % 1) - (b.entry.at % 1),
  )) {
    const covered = legs.slice(Math.floor(entry.at), Math.ceil(exit.at));
    covered.forEach((leg, index) => {
      const passage = { zone, passesEntry: index === 0, passesExit: index === covered.length - 1 };
      const others = byLeg.get(keyOf(leg)) ?? [];
      byLeg.set(keyOf(leg), passage.passesEntry ? [...others, passage] : [passage, ...others]);
    });
  }

  return {
    along: (way) => joinUp(way.flatMap((leg) => byLeg.get(keyOf(leg)) ?? [])),
    unplaced: zones.filter((zone) => !fits.some((fit) => fit.zone === zone)),
  };
}

/** Makes one passage of a zone's pieces, also across a stop in town: the cameras keep timing. */
function joinUp(pieces: readonly Passage[]): Passage[] {
  const passages: Passage[] = [];
  for (const piece of pieces) {
    const open = passages.find(({ zone, passesExit }) => zone === piece.zone && !passesExit);
    if (open && !piece.passesEntry) open.passesExit = piece.passesExit;
    else passages.push({ ...piece });
  }
  return passages;
}
