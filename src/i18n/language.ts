import * as registry from './catalogues';
import type { Catalogue } from './catalogues/en';

export type { Catalogue, Script } from './catalogues/en';

export type Language = keyof typeof registry;

export const catalogues: Record<Language, Catalogue> = { ...registry };

export const LANGUAGES = Object.keys(catalogues).sort() as readonly Language[];

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: catalogues[value].language.name,
}));

export const inEachLanguage = <T>(create: (language: Language) => T): Record<Language, T> =>
  Object.fromEntries(LANGUAGES.map((each) => [each, create(each)])) as Record<Language, T>;
