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

/** A place name's folded words, without punctuation. */
export const nameKey = (name: string): string =>
  fold(name)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

export const isSameName = (a: string, b: string): boolean => nameKey(a) === nameKey(b);

/** "Мотел Ихтиман" mentions "Ихтиман". */
export const mentions = (text: string, name: string): boolean =>
  ` ${nameKey(text)} `.includes(` ${nameKey(name)} `);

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
