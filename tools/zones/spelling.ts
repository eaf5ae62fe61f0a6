import { distance } from 'fastest-levenshtein';
import translitbg from 'translitbg';

/** Letters that look the same in both alphabets, which the agency mixes even within a word. */
const CYRILLIC = 'АВСЕНІКМОРТХУасеорхук';
const LATIN = 'ABCEHIKMOPTXYaceopxyk';
const CYRILLIC_LOOK_ALIKE = new RegExp(`[${CYRILLIC}]`, 'g');
const LATIN_LOOK_ALIKE = new RegExp(`[${LATIN}]`, 'g');

/** Text without invisible characters, and with single plain spaces. */
export const plain = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** The same for all texts that read the same, whatever their case, alphabet and dashes. */
export const fold = (text: string): string =>
  plain(text)
    .toUpperCase()
    .replace(/\p{Dash}/gu, '-')
    .replace(CYRILLIC_LOOK_ALIKE, (letter) => LATIN.charAt(CYRILLIC.indexOf(letter)));

/** A word this long is still itself with one letter wrong. */
const MIN_LETTERS_FOR_TYPO = 5;

/** Folded, and without abbreviations such as "яз." */
const wordsOf = (name: string): string[] => fold(name).match(/[\p{L}\d]+(?![\p{L}\d.])/gu) ?? [];

const isSameWord = (a: string, b: string): boolean =>
  distance(a, b) <= (Math.min(a.length, b.length) < MIN_LETTERS_FOR_TYPO ? 0 : 1);

/** "Мотел Ихтиман" mentions "Ихтиман", and "Горни Богоров" mentions "Горни Богров". */
export function mentions(text: string, name: string): boolean {
  const [said, sought] = [wordsOf(text), wordsOf(name)];
  return sought.length > 0 && sought.every((word) => said.some((each) => isSameWord(each, word)));
}

/** Whether two names may be spellings of one place. */
export const isAlike = (a: string, b: string): boolean =>
  fold(a) === fold(b) || mentions(a, b) || mentions(b, a);

/** Mends Latin letters inside Bulgarian words, which would defeat search and speech. */
export const toCyrillic = (name: string): string =>
  name.replace(/\p{L}+/gu, (word) =>
    /\p{Script=Cyrillic}/u.test(word)
      ? word.replace(LATIN_LOOK_ALIKE, (letter) => CYRILLIC.charAt(LATIN.indexOf(letter)))
      : word,
  );

/** The official Latin spelling, with each word capitalised as on road signs. */
export const toLatin = (name: string): string =>
  translitbg
    // "ия" is "ia" only at the end of a word, but the library takes any Cyrillic letter for an end.
    .go(name.replace(/[А-Я]/g, (letter) => letter.toLowerCase()).replace(/ия(?=\p{L})/gu, 'iya'))
    .replace(/(?<!\p{L})\p{Ll}/gu, (letter) => letter.toUpperCase());
