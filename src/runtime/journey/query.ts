/** Reads a journey out of a search: "Ruse Kulata", "to Burgas from Sofia", "Sofya'dan Varna'ya". */

import { SEARCH_WORDS } from '@/i18n/searchWords';

import { once } from '../once';
import { wordsOf } from '../words';
import { findPlace, suggestPlaces, type Place } from './places';
import type { Stop, Stops } from './plan';

const STOPS: readonly Stop[] = ['from', 'via', 'to'];
/** As in "Kapitan Petko Voyvoda–Ormenio". */
const MAX_NAME_WORDS = 4;
/** Fewer letters than this begin too many names to guess from. */
const MIN_GUESS_LETTERS = 3;

/** Words that say which stop a place is. */
interface Marker {
  stop: Stop;
  words: string[];
}

/** The longest first. */
const markersOf = (languages: typeof SEARCH_WORDS): Marker[] =>
  STOPS.flatMap((stop) =>
    languages
      .flatMap((phrases) => phrases[stop])
      .map((phrase) => ({ stop, words: wordsOf(phrase) })),
  ).sort((a, b) => b.words.length - a.words.length);

const vocabulary = once(() => ({
  ignored: new Set(SEARCH_WORDS.flatMap(({ ignored }) => ignored.flatMap(wordsOf))),
  before: markersOf(SEARCH_WORDS.filter(({ areAfterName }) => !areAfterName)),
  after: markersOf(SEARCH_WORDS.filter(({ areAfterName }) => areAfterName)),
}));

const leadingMarker = (side: 'before' | 'after', words: readonly string[]): Marker | undefined =>
  vocabulary()[side].find((marker) => marker.words.every((word, index) => word === words[index]));

interface Mention {
  place: Place;
  /** What a word beside the name made it. */
  stop: Stop | undefined;
}

/** Takes the longest name first. The last may be unfinished, since it is still being typed. */
function mentionsIn(words: readonly string[], room = STOPS.length): Mention[] | undefined {
  if (words.length === 0) return [];
  if (room === 0) return undefined;
  const before = leadingMarker('before', words);
  const rest = words.slice(before?.words.length);
  if (rest.length === 0) return [];

  for (let count = Math.min(rest.length, MAX_NAME_WORDS); count > 0; count--) {
    const name = rest.slice(0, count).join(' ');
    const mayGuess = count === rest.length && name.length >= MIN_GUESS_LETTERS;
    const place = findPlace(name) ?? (mayGuess ? suggestPlaces(name)[0] : undefined);
    const tail = rest.slice(count);
    const after = leadingMarker('after', tail);
    const others = place && mentionsIn(tail.slice(after?.words.length), room - 1);
    if (others) return [{ place, stop: (before ?? after)?.stop }, ...others];
  }
  return undefined;
}

/** The stops that a search names, or none if it holds anything else. */
export function readStops(query: string): Partial<Stops> {
  const words = wordsOf(query).filter((word) => !vocabulary().ignored.has(word));
  const mentions = mentionsIn(words) ?? [];
  const unnamed = STOPS.filter(
    (each) =>
      (each !== 'via' || mentions.length === STOPS.length) &&
      !mentions.some(({ stop }) => stop === each),
  );
  const stops: Partial<Stops> = {};
  for (const { place, stop = unnamed.shift() } of mentions) if (stop) stops[stop] = place;
  return stops;
}
