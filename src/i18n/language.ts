export const LANGUAGES = ['bg', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Messages<T> = Record<Language, T>;

/** Declares a dictionary. English sets its shape, and the compiler holds Bulgarian to it. */
export const defineMessages = <T>(messages: { en: T; bg: NoInfer<T> }): Messages<T> => messages;

/** Each in its own words, so that a reader of only one can find it. */
const LANGUAGE_NAMES: Messages<string> = { bg: 'Български', en: 'English' };

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
