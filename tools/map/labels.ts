import { drawable } from '@/ui/map/style/glyphs';

import { toLatin } from '../zones/spelling';

export type Properties = Record<string, string | number | boolean>;

/** Letters of the neighbours' alphabets, which the Bulgarian system does not cover. */
const NEIGHBOURS_LETTERS: Record<string, string> = {
  ђ: 'dj',
  ѓ: 'gj',
  ѕ: 'dz',
  ј: 'j',
  љ: 'lj',
  њ: 'nj',
  ћ: 'c',
  ќ: 'kj',
  џ: 'dzh',
  ы: 'y',
  э: 'e',
  ё: 'yo',
  і: 'i',
};

function inLatin(name: string): string {
  const respell = (letter: string): string => NEIGHBOURS_LETTERS[letter.toLowerCase()] ?? letter;
  const latin = toLatin(drawable(name).replace(/\p{L}/gu, respell));
  return drawable(latin.replace(/\p{Script=Cyrillic}/gu, ''));
}

/** A name in both scripts, under the keys that the style reads. */
export const labelsFor = (name: string): Properties => ({
  'name:bg': drawable(name),
  'name:en': inLatin(name),
});

/** Where labels collide, the larger city's stays. */
const LARGEST_CITIES = ['София', 'Пловдив', 'Варна', 'Бургас', 'Русе', 'Стара Загора', 'Плевен'];

export function placeLabels(name: string): Properties {
  const rank = LARGEST_CITIES.indexOf(name) + 1;
  return { ...labelsFor(name), ...(rank > 0 && { rank }) };
}

/** A road's first number, in Latin letters: "А 1;E 80" becomes "A1". */
export const roadNumber = (ref: string): string => inLatin(ref).replace(/;.*|\s/g, '');
