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
const ZONE = String.raw`([A-Z]{1,4})?(?:([+-])(1[0-4]|0?\d)(?::?([0-5]\d))?)?`;
const DATE_AND_TIME = new RegExp(String.raw`^([^:]+?)[T _]${CLOCK} ?${ZONE}(?: ?[[(].*)?$`, 'i');

/** Hours ahead of UTC. Other abbreviations name several zones, or none that a driver here is in. */
const NAMED_ZONES = new Map(
  Object.entries({ Z: 0, UTC: 0, GMT: 0, WET: 0, WEST: 1, CET: 1, CEST: 2, EET: 2, EEST: 3 }),
);

/** Puts other spellings in the usual order: the date, the clock, the zone. */
const respell = (text: string): string =>
  text
    .replace(/\s+/g, ' ')
    // 20260914T073015
    .replace(/^(\d{8})[T _]?(\d\d)(\d\d)(\d\d)(?!\d)/, '$1T$2:$3:$4')
    // Exif: 2026:09:14 07:30:15
    .replace(/^(\d{4}):(\d\d):(\d\d)/, '$1-$2-$3')
    // Java, and so Torque: Mon Sep 14 10:30:15 EEST 2026
    .replace(/^([A-Z]{3} [A-Z]{3} \d\d?) (\d\d:.+) (\d{4})$/i, '$1 $3 $2');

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
    const parts = DATE_AND_TIME.exec(respell(text));
    if (!parts) return null;

    const [, date = '', hour, minute, second = '0', half, zone, sign, zoneH = 0, zoneMin = 0] =
      parts;
    const midnight = this.days.read(date);
    const hours = hourOfDay(Number(hour), half);
    const namedH = NAMED_ZONES.get(zone?.toUpperCase() ?? 'UTC');
    if (midnight === null || hours === null || namedH === undefined) return null;

    this.hasAssumedUtc ||= !zone && !sign;
    const clockMs =
      hours * HOUR_MS + Number(minute) * MINUTE_MS + Number(second.replace(',', '.')) * SECOND_MS;
    const offsetMs = (sign ? Number(zoneH) : namedH) * HOUR_MS + Number(zoneMin) * MINUTE_MS;
    return midnight + clockMs + (sign === '-' ? offsetMs : -offsetMs);
  }
}

function readUnix(text: string): Timestamp | null {
  const count = parseDecimal(text);
  return count === null
    ? null
    : (UNIX_UNITS_MS.map((unitMs) => count * unitMs).find(isPlausible) ?? null);
}
