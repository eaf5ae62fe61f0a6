const SEPARATORS = /[\s\u2010-\u2015\u2212\-→>„“”"'’.,;:()/]+/g;
/** Cyrillic letters that look like those of a road's number. */
const LOOK_ALIKES: Readonly<Record<string, string>> = { а: 'a', е: 'e', і: 'i' };

/**
 * Evens out the ways of writing a Bulgarian name in Latin letters: Shumen and Şumen, Varna and
 * Warna, Ruse and Russe. A pair of letters keeps its first, so half a name still begins the whole.
 */
const evenOut = (word: string): string =>
  word
    .replace(/dj/g, 'dz')
    .replace(/([csz])h|(t)[sz]/g, '$1$2')
    .replace(/[jy]/g, 'i')
    .replace(/w/g, 'v')
    .replace(/(.)\1+/g, '$1');

/**
 * The words of a text as a search compares them: without case or diacritics, and with one i for
 * Turkish's four. A road's number is one word however it is typed: A1, а-1 or А 1.
 */
export const wordsOf = (text: string): string[] =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ı/g, 'i')
    .replace(/[аеі]/g, (letter) => LOOK_ALIKES[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .replace(/(^| )([ae]|i{1,3}) (?=\d)/g, '$1$2')
    .split(' ')
    .filter(Boolean)
    .map((word) => (/\d/.test(word) ? word : evenOut(word)));

/** Whether each typed word begins one of the keywords. */
export const beginAll = (typed: readonly string[], keywords: readonly string[]): boolean =>
  typed.every((word) => keywords.some((keyword) => keyword.startsWith(word)));
