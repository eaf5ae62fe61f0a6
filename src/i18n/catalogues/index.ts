// A language is one file here, and one line below under its ISO 639-1 code.
export { bg } from './bg';
export { de } from './de';
export { en } from './en';
export { ro } from './ro';
export { tr } from './tr';
