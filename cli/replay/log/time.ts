import { HOUR_MS, MINUTE_MS, SECOND_MS, type Timestamp } from '@/engine';

import { DayReader, type DateOrder } from './day';
import { Flaw } from './flaws';
import { parseDecimal } from './numbers';

/** GPS time starts in 1980. The span is narrow enough to tell the unit of a Unix time. */
const EARLIEST = Date.UTC(1980, 0);
const LATEST = Date.UTC(2100, 0);
/** Seconds, milliseconds, microseconds and nanoseconds. */
const UNIX_UNITS_MS = [1e3, 1, 1e-3, 1e-6];
const MAX_TIME_LENGTH = 100;

const CLOCK = String.raw`(\d\d?):([0-5]\d)(?::((?:[0-5]\d|60)(?:[.,]\d+)?))?(?: ?([AP])M| ч\.)?`;
const ZONE = String.raw`(Z|UTC|GMT)?(?:([+-])(1[0-4]|0?\d)(?::?([0-5]\d))?)?`;
const DATE_AND_TIME = new RegExp(String.raw`^([^:]+?)[T _]${CLOCK} ?${ZONE}(?: ?[[(].*)?$`, 'i');
const COMPACT = /^(\d{8})[T _]?(\d\d)(\d\d)(\d\d)(?!\d)/;

const isPlausible = (at: Timestamp): boolean => at >= EARLIEST && at < LATEST;

/** A time of day with no date before it. */
export const isClockOnly = (text: string): boolean => /^\d\d?:\d\d/.test(text);

/** Null for an hour that no clock shows. */
function hourOfDay(hour: number, half: string | undefined): number | null {
  if (half === undefined) return hour < 24 ? hour : null;
  return hour > 12 ? null : (hour % 12) + (half.toUpperCase() === 'P' ? 12 : 0);
}

/** Reads the times of one file. The computer's own time zone plays no part. */
export class TimeReader {
  /** Whether some time had no zone, and so was read as UTC. */
  hasAssumedUtc = false;
  private readonly days: DayReader;

  constructor(dateOrder?: DateOrder) {
    this.days = new DayReader(dateOrder);
  }

  read(text: string): Timestamp | Flaw {
    if (text === '') return new Flaw('time', text, 'is missing');
    if (isClockOnly(text)) return new Flaw('time', text, 'has no date');

    const at = this.readWritten(text) ?? readUnix(text);
    if (at === null) {
      return new Flaw(
        'time',
        text,
        'is neither a date and time like 2026-09-14T07:30:00Z nor Unix time',
      );
    }
    return isPlausible(at)
      ? Math.round(at)
      : new Flaw('time', text, 'is not between 1980 and 2100');
  }

  private readWritten(text: string): Timestamp | null {
    if (text.length > MAX_TIME_LENGTH) return null;
    const parts = DATE_AND_TIME.exec(text.replace(/\s+/g, ' ').replace(COMPACT, '$1T$2:$3:$4'));
    if (!parts) return null;

    const [, date = '', hour, minute, second = '0', half, utc, sign, zoneH = 0, zoneMin = 0] =
      parts;
    const midnight = this.days.read(date);
    const hours = hourOfDay(Number(hour), half);
    if (midnight === null || hours === null) return null;

    this.hasAssumedUtc ||= !utc && !sign;
    const clockMs =
      hours * HOUR_MS + Number(minute) * MINUTE_MS + Number(second.replace(',', '.')) * SECOND_MS;
    const offsetMs = Number(zoneH) * HOUR_MS + Number(zoneMin) * MINUTE_MS;
    return midnight + clockMs + (sign === '-' ? offsetMs : -offsetMs);
  }
}

function readUnix(text: string): Timestamp | null {
  const count = parseDecimal(text);
  return count === null
    ? null
    : (UNIX_UNITS_MS.map((unitMs) => count * unitMs).find(isPlausible) ?? null);
}
