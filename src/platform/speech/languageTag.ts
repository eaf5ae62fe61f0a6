import { catalogues, type Language } from '@/i18n/language';

/** Systems write "bg", "bg-BG" or "bg_BG". "bgc-IN" is another language. */
export const isTagOf = (language: Language, tag: string): boolean =>
  tag.toLowerCase().split(/[-_]/)[0] === language;

/** Whose accent suits the language's texts: "GB" for English. */
export const countryOf = (language: Language): string =>
  catalogues[language].language.locale.slice(-2);
