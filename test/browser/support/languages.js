import { expect } from './fixtures';
import { catalogues, LANGUAGES } from '../../../src/i18n/language';

/** Matches one of the catalogues' plain labels, whichever language the app is in. */
export const inAnyLanguage = (labelOf) =>
  new RegExp(`^(${Object.values(catalogues).map(labelOf).join('|')})$`);

/** Changes the browser's list of languages, as its settings would. */
export const setBrowserLanguages = (page, tags) =>
  page.evaluate((value) => {
    Object.defineProperty(globalThis.navigator, 'languages', { value, configurable: true });
    globalThis.dispatchEvent(new Event('languagechange'));
  }, tags);

/** Turns the screen as it stands into each language for a look, and then back. */
export async function forEachLanguage(page, look) {
  const html = page.locator('html');
  async function switchTo(language) {
    await setBrowserLanguages(page, [language]);
    await expect(html).toHaveAttribute('lang', language);
  }
  const usual = await html.getAttribute('lang');
  for (const language of [...LANGUAGES.filter((each) => each !== usual), usual]) {
    await switchTo(language);
    await look(language);
  }
}

/** Runs in the page. Gives the words that are too long for their line, and so are split. */
export function findBrokenWords() {
  const { document } = globalThis;
  const isSplit = (text, { 0: word, index }) => {
    const range = document.createRange();
    range.setStart(text, index);
    range.setEnd(text, index + word.length);
    return range.getClientRects().length > 1;
  };
  return [...document.querySelectorAll('[dir=auto]')]
    .flatMap((element) => [...element.childNodes])
    .flatMap((text) =>
      [...(text.data ?? '').matchAll(/[\p{L}\d]+/gu)].filter((word) => isSplit(text, word)),
    )
    .map(([word]) => `${word} is split`);
}
