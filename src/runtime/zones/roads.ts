import { distanceBetween, findSuccessor, type Zone, type ZoneIndex } from '@/engine';
import { formats } from '@/i18n/format';
import { catalogues, type Language } from '@/i18n/language';

import { placeById, type Place } from '../journey/places';

/** One direction of one road. */
export interface Carriageway extends Pick<Zone, 'road' | 'direction'> {
  /** In the order that a driver meets them. */
  zones: Zone[];
}

/** The places that drivers know a road by, from west to east or from north to south. */
const KNOWN_BY = new Map([
  ['A1', ['Sofia', 'Plovdiv', 'Burgas']],
  ['A2', ['Sofia', 'Shumen', 'Varna']],
  ['A3', ['Sofia', 'Blagoevgrad', 'Kulata border']],
  ['A4', ['Chirpan', 'Kapitan Andreevo border']],
  ['A6', ['Kalotina border', 'Sofia']],
  ['I-1', ['Vidin', 'Sofia', 'Kulata border']],
  ['I-2', ['Ruse', 'Razgrad', 'Varna']],
  ['I-3', ['Botevgrad', 'Pleven', 'Ruse']],
  ['I-4', ['Yablanitsa', 'Veliko Tarnovo', 'Shumen']],
  ['I-5', ['Ruse', 'Stara Zagora', 'Makaza border']],
  ['I-6', ['Gyueshevo border', 'Sofia', 'Burgas']],
  ['I-8', ['Kalotina border', 'Sofia', 'Kapitan Andreevo border']],
  ['II-55', ['Veliko Tarnovo', 'Svilengrad']],
]);

export function placesAlong({ road, direction }: Carriageway): Place[] {
  const places = KNOWN_BY.get(road)?.flatMap((id) => placeById(id) ?? []) ?? [];
  return direction === 'W' || direction === 'N' ? places.reverse() : places;
}

/** "A1 · Trakia motorway". The list's names in Latin letters have an English word to translate. */
export function roadTitle({ road, zones: [zone] }: Carriageway, language: Language): string {
  const words = catalogues[language].zones;
  const name = formats[language].name({
    nameBg: zone?.roadNameBg ?? road,
    nameEn: (zone?.roadNameEn ?? road)
      .replace(/^(.+) motorway$/, words.motorway('$1'))
      .replace(/^Road (.+)$/, words.road('$1')),
  });
  return name.includes(road) ? name : `${road} · ${name}`;
}

/** The zone that begins at this one's exit camera. */
export function successorIdOf(zone: Zone, index: ZoneIndex): string | undefined {
  const course = index.get(zone.id);
  return course && findSuccessor(index, course)?.facts.id;
}

/** Motorways, then first-class roads and so on, each by its number. */
export function groupByRoad(zones: readonly Zone[]): Carriageway[] {
  const groups = new Map<string, Carriageway>();
  for (const zone of zones) {
    const { road, direction } = zone;
    const key = `${road.replace(/\d+/, (number) => number.padStart(5, '0'))} ${direction}`;
    const group = groups.get(key) ?? { road, direction, zones: [] };
    group.zones.push(zone);
    groups.set(key, group);
  }
  return [...groups]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, group]) => ({ ...group, zones: inDrivingOrder(group.zones) }));
}

/**
 * Joins exits to entries, the shortest gap first, until one chain is left. The list has no
 * kilometre posts, and sorting by the compass fails on a road that bends or rings a city.
 */
function inDrivingOrder(zones: readonly Zone[]): Zone[] {
  const gaps = zones
    .flatMap((from) =>
      zones.map((to) => ({ from, to, gapM: distanceBetween(from.exit, to.entry) })),
    )
    .sort((a, b) => a.gapM - b.gapM);

  const chainOf = new Map(zones.map((zone) => [zone, [zone]]));
  for (const { from, to } of gaps) {
    const before = chainOf.get(from);
    const after = chainOf.get(to);
    if (before === after || before?.at(-1) !== from || after?.[0] !== to) continue;
    before.push(...after);
    for (const zone of after) chainOf.set(zone, before);
  }
  return [...new Set(chainOf.values())].flat();
}
