import type { Timestamp } from '@/engine';

import { IN_BULGARIA, inBulgaria } from './bulgarianTime';
import { formats, withUnit, type Format } from './format';
import { inEachLanguage } from './language';

/** Figures that can be held against a ticket: exact, and in Bulgarian time. */
export interface TripFormat extends Format {
  /** "31.08.2026", as on a ticket. */
  shortDate: (at: Timestamp) => string;
  /** "14:05:09", or "14:05:09.3" with one decimal. */
  clock: (at: Timestamp, decimals?: number) => string;
  /** "31 August 2026, 14:05:09". */
  moment: (at: Timestamp, decimals?: number) => string;
  /** "31 August 2026, 14:05:09–14:13:22", with both dates if they differ. */
  span: (from: Timestamp, to: Timestamp) => string;
  /** "493.2 s". */
  seconds: (seconds: number, decimals?: number) => string;
  /** "19,174 m". */
  metres: (metres: number) => string;
  /** "139.9 km/h". */
  exactSpeed: (kmh: number) => string;
  /** "19,174 m ÷ 493.2 s = 139.9 km/h". */
  sum: (sum: { lengthM: number; durationS: number; avgKmh: number; decimals?: number }) => string;
  euro: (amount: number) => string;
}

function createTripFormat(format: Format): TripFormat {
  const { locale, point } = format;
  const fixed = (value: number, decimals: number): string =>
    value.toFixed(decimals).replace('.', point);

  const self: TripFormat = {
    ...format,
    date: (at) => format.date(at, IN_BULGARIA.zone),
    shortDate: (at) => inBulgaria(at).toFormat('dd.MM.yyyy'),
    time: (at) => inBulgaria(at).toFormat('HH:mm'),
    clock: (at, decimals = 0) => {
      const time = inBulgaria(at);
      const fraction = decimals > 0 ? point + time.toFormat('SSS').slice(0, decimals) : '';
      return time.toFormat('HH:mm:ss') + fraction;
    },
    moment: (at, decimals) => `${self.date(at)}, ${self.clock(at, decimals)}`,
    span: (from, to) =>
      self.date(from) === self.date(to)
        ? `${self.moment(from)}\u2060–\u2060${self.clock(to)}`
        : `${self.moment(from)} – ${self.moment(to)}`,
    seconds: (seconds, decimals = 0) => withUnit(fixed(seconds, decimals), format.timeUnits.s),
    metres: (metres) => withUnit(Math.round(metres).toLocaleString(locale), format.m),
    // 90.47 is judged as 90, so it must not read 90.5.
    exactSpeed: (kmh) => withUnit(fixed(Math.min(kmh, Math.round(kmh) + 0.4), 1), format.kmh),
    sum: ({ lengthM, durationS, avgKmh, decimals }) =>
      `${self.metres(lengthM)} ÷ ${self.seconds(durationS, decimals)} = ${self.exactSpeed(avgKmh)}`,
    euro: (amount) => amount.toLocaleString(locale, { style: 'currency', currency: 'EUR' }),
  };
  return self;
}

export const tripFormats = inEachLanguage((language) => createTripFormat(formats[language]));
