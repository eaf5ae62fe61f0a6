import { distance as editsBetween } from 'fastest-levenshtein';

import type { Point } from '@/engine';
import type { Format } from '@/i18n/format';
import { SEARCH_WORDS } from '@/i18n/searchWords';

import { once } from '../once';
import { wordsOf } from '../words';
import { BEYOND_CROSSING } from './atlas/abroad';
import { CROSSINGS, type Country } from './atlas/crossings';
import { CAPITALS, TOWNS } from './atlas/towns';

interface Named {
  nameEn: string;
  nameBg: string;
}

/** Where a journey can begin or end. */
export interface Place extends Named, Point {
  /** Its name in the atlas's roads. */
  id: string;
  /** The far side of a border crossing. */
  abroad?: Named & { country: Country };
  aliases: readonly string[];
}

const NEAREST_COUNT = 3;

const towns = [...CAPITALS, ...TOWNS].map(([nameEn, nameBg, lat, lon, ...aliases]): Place => ({
  id: nameEn,
  nameEn,
  nameBg,
  lat,
  lon,
  aliases,
}));

const crossings = CROSSINGS.map(([country, bothEn, bothBg, lat, lon, ...aliases]): Place => {
  const [nameEn = '', farEn = ''] = bothEn.split('/');
  const [nameBg = '', farBg = ''] = bothBg.split('/');
  const countryNames = SEARCH_WORDS.flatMap(({ countries }) => countries[country]);
  const beyond = BEYOND_CROSSING[nameEn]?.flat() ?? [];
  return {
    id: `${nameEn} border`,
    nameEn,
    nameBg,
    lat,
    lon,
    abroad: { country, nameEn: farEn, nameBg: farBg },
    aliases: [farEn, farBg, bothEn, bothBg, ...aliases, ...countryNames, ...beyond],
  };
});

/** The likeliest first: provincial capitals, other towns, then border crossings. */
export const PLACES: readonly Place[] = [...towns, ...crossings];

export const placeById = (id: string | undefined): Place | undefined =>
  PLACES.find((place) => place.id === id);

/** A crossing goes by both its sides: "Ruse–Giurgiu". */
export const nameOf = (place: Place, format: Format): string =>
  [place, place.abroad ?? []].flat().map(format.name).join('–');

const allNames = once(() =>
  PLACES.flatMap((place) =>
    [...new Set([place.nameEn, place.nameBg, ...place.aliases, place.id])].map((name) => {
      const words = wordsOf(name);
      return { place, name, words, text: words.join(' ') };
    }),
  ),
);

type Name = ReturnType<typeof allNames>[number];

/** The places with a name that passes a test, in the order of the tests. */
const placesWhere = (...tests: ((name: Name) => boolean)[]): Place[] => [
  ...new Set(tests.flatMap((test) => allNames().filter(test)).map(({ place }) => place)),
];

/** Whether the typed words begin a run of a name's words. */
const beginInTurn = (typed: readonly string[], words: readonly string[]): boolean =>
  words.some((_, start) => typed.every((word, index) => words[start + index]?.startsWith(word)));

/** What half a name may stand for, the likeliest first. */
export function suggestPlaces(query: string): Place[] {
  const typed = wordsOf(query);
  const whole = typed.join(' ');
  return placesWhere(
    ({ text }) => text === whole,
    ({ text }) => text.startsWith(whole),
    ({ words }) => beginInTurn(typed, words),
  );
}

/** The place of this name. Any word but the last may be cut short, as in V. Tarnovo. */
export function findPlace(query: string): Place | undefined {
  const typed = wordsOf(query);
  const whole = typed.join(' ');
  return placesWhere(
    ({ text }) => text === whole,
    ({ words }) =>
      words.length === typed.length && words.at(-1) === typed.at(-1) && beginInTurn(typed, words),
  )[0];
}

/** The places whose names a misspelt or unfinished one is closest to. */
export function nearestPlaces(query: string): Place[] {
  const whole = wordsOf(query).join(' ');
  const bySpelling = allNames()
    .map(({ place, text }) => ({ place, edits: editsBetween(whole, text) }))
    .sort((a, b) => a.edits - b.edits)
    .map(({ place }) => place);
  return [...new Set([...suggestPlaces(query), ...bySpelling])].slice(0, NEAREST_COUNT);
}
