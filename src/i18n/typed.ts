/** Dates, times and numbers as people type them, on keypads that may lack the usual separator. */

import { DateTime } from 'luxon';

import { IN_BULGARIA } from './bulgarianTime';

export interface TimeOfDay {
  hour: number;
  minute: number;
  /** Null if it was not typed. */
  second: number | null;
}

/** Groups of digits with a dot between them, less the "г." or "ч." that Bulgarian puts last. */
const withDots = (text: string): string =>
  text
    .replace(/[гч]\.?\s*$/, '')
    .split(/[\s.,:/-]+/)
    .filter(Boolean)
    .join('.');

/** The start of that day in Bulgaria. The day comes first, unless the text begins with the year. */
export const parseDay = (text: string): DateTime | null =>
  ['d.M.yyyy', 'ddMMyyyy', 'yyyy.M.d']
    .map((pattern) => DateTime.fromFormat(withDots(text), pattern, IN_BULGARIA))
    .find(({ isValid }) => isValid) ?? null;

export function parseTimeOfDay(text: string): TimeOfDay | null {
  const match = /^([01]?\d|2[0-3])\.?([0-5]\d)(?:\.?([0-5]\d))?$/.exec(withDots(text));
  if (!match) return null;
  const [, hour, minute, second] = match;
  return { hour: Number(hour), minute: Number(minute), second: second ? Number(second) : null };
}

/** With a decimal point or comma. */
export const parseNumber = (text: string): number | null =>
  /^\d+([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : null;

/** No section is shorter than this in metres, or as long in kilometres. */
const KILOMETRES_BELOW = 200;

/** "19174", "19 174", "19,174" and "19.174" are all the same length. */
export function parseLengthM(text: string): number | null {
  const value = parseNumber(text.replace(/\s/g, ''));
  return value && Math.round(value < KILOMETRES_BELOW ? value * 1000 : value);
}
