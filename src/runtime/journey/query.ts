/** Reads a journey out of a search: "Ruse Kulata", "to Burgas from Sofia", "от София до Варна". */

import { catalogues } from '@/i18n/language';

import { once } from '../once';
import { wordsOf } from '../words';
import { findPlace, suggestPlaces, type Place } from './places';
import type { Stop, Stops } from './plan';

const STOPS: readonly Stop[] = ['from', 'via', 'to'];
/** As in "Kapitan Petko Voyvoda–Ormenio". */
const MAX_NAME_WORDS = 4;
/** Fewer letters than this begin too many names to guess from. */
const MIN_GUESS_LETTERS = 3;

const vocabulary = once(() => {
  const languages = Object.values(catalogues).map(({ journey }) => journey.searchWords);
  return {
    ignored: new Set(languages.flatMap(({ ignored }) => ignored.flatMap(wordsOf))),
    markers: STOPS.flatMap((stop) =>
      languages
        .flatMap((phrases) => phrases[stop])
        .map((phrase) => ({ stop, words: wordsOf(phrase) })),
    ).sort((a, b) => b.words.length - a.words.length),
  };
});

interface Mention {
  place: Place;
  /** What a word before the name made it. */
  stop: Stop | undefined;
}

/** Takes the longest name first. The last may be unfinished, since it is still being typed. */
function mentionsIn(words: readonly string[], room = STOPS.length): Mention[] | undefined {
  if (words.length === 0) return [];
  if (room === 0) return undefined;
  const marker = vocabulary().markers.find((each) =>
    each.words.every((word, index) => word === words[index]),
  );
  const rest = words.slice(marker?.words.length);
  if (rest.length === 0) return [];

  for (let count = Math.min(rest.length, MAX_NAME_WORDS); count > 0; count--) {
    const name = rest.slice(0, count).join(' ');
    const mayGuess = count === rest.length && name.length >= MIN_GUESS_LETTERS;
    const place = findPlace(name) ?? (mayGuess ? suggestPlaces(name)[0] : undefined);
    const others = place && mentionsIn(rest.slice(count), room - 1);
    if (others) return [{ place, stop: marker?.stop }, ...others];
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
