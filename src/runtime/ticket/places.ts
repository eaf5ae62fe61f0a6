import type { Zone } from '@/engine';

import { beginAll, wordsOf } from '../words';

/** Between the two cameras in a zone's name. */
const DASH = /\s[-–—]\s/;

const namesOf = ({ nameBg, nameEn }: Zone): string[] => [nameBg, nameEn];
const hasWords = (texts: (string | undefined)[], words: string[]): boolean =>
  words.length > 0 && beginAll(words, wordsOf(texts.join(' ')));

/** The zones whose name or road has every word of the text, or a word that begins with it. */
export function zonesMentioning(text: string, zones: readonly Zone[]): Zone[] {
  const words = wordsOf(text);
  return zones.filter((zone) =>
    hasWords([...namesOf(zone), zone.road, zone.roadNameBg, zone.roadNameEn], words),
  );
}

/**
 * The zones that a ticket can mean. The place that it names last is the section's end, so a place
 * alone can mean two: one from each side.
 */
export function zonesMeantBy(text: string, zones: readonly Zone[]): Zone[] {
  const words = wordsOf(text);
  const mentioned = zonesMentioning(text, zones);
  const named = mentioned.filter((zone) =>
    namesOf(zone).some((name) => wordsOf(name).join() === words.join()),
  );
  if (named.length > 0) return named;

  return mentioned.filter((zone) => {
    const places = words.filter((word) => hasWords(namesOf(zone), [word]));
    const ends = namesOf(zone).map((name) => name.split(DASH).at(-1));
    return hasWords(ends, places.slice(-1));
  });
}
