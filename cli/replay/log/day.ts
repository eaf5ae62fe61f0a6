import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import type { Timestamp } from '@/engine';

import { InputError, quote } from '../../inputError';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Patterns for a date whose punctuation has become spaces. */
const YEAR_FIRST = ['yyyy M d', 'yyyyMMdd', 'yyyy MMMM d'];
const MONTH_NAMED = [
  'd MMMM yy',
  'd MMMM yyyy',
  'MMMM d yyyy',
  'EEEE d MMMM yyyy',
  'EEEE MMMM d yyyy',
];
const YEAR_LAST = { dmy: ['d M yy', 'd M yyyy'], mdy: ['M d yy', 'M d yyyy'] };

/** A two-digit year is taken within 50 years of this date, so from 2000 on. */
const MID_CENTURY = new Date(2050, 0);

function match(text: string, patterns: readonly string[]): Timestamp | null {
  // Bulgarian dates end in "г.", for "year".
  const words = text.replace(/[\s,./г-]+/g, ' ').trim();
  for (const pattern of patterns) {
    const date = parse(words, pattern, MID_CENTURY);
    if (isValid(date)) return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  }
  return null;
}

/** Reads the dates of one file, which keeps to one order of day and month. */
export class DayReader {
  private last: { text: string; midnight: Timestamp | null } | undefined;

  constructor(private order?: DateOrder) {}

  /**
   * The day's start in UTC, or null if the text is no date.
   * @throws {InputError} if it could be either of two dates.
   */
  read(text: string): Timestamp | null {
    if (text !== this.last?.text) this.last = { text, midnight: this.parse(text) };
    return this.last.midnight;
  }

  private parse(text: string): Timestamp | null {
    if (/^\d{4}/.test(text)) return match(text, YEAR_FIRST);
    if (/[a-z]{3}/i.test(text)) return match(text, MONTH_NAMED);
    if (this.order) return match(text, YEAR_LAST[this.order]);
    // Wherever dates are written with dots, the day comes before the month.
    if (text.includes('.')) return match(text, YEAR_LAST.dmy);
    // In 26-09-14 even the year could be at either end.
    if (/^\d+-\d+-\d\d$/.test(text)) return null;

    const dayFirst = match(text, YEAR_LAST.dmy);
    const monthFirst = match(text, YEAR_LAST.mdy);
    if (dayFirst === monthFirst) return dayFirst;
    if (dayFirst !== null && monthFirst !== null) {
      throw new InputError(
        `the date ${quote(text)} is ambiguous: add --date-order dmy if the day comes first, or mdy if the month does`,
      );
    }
    this.order = dayFirst === null ? 'mdy' : 'dmy';
    return dayFirst ?? monthFirst;
  }
}
