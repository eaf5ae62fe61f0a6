import { parseISO } from 'date-fns/parseISO';

import type { Timestamp } from '@/engine';

import { catalogues, inEachLanguage, type Language } from './language';

type Named = Record<'nameBg' | 'nameEn', string>;

export interface Format {
  locale: string;
  /** The decimal separator. */
  point: string;
  kmh: string;
  km: string;
  m: string;
  timeUnits: { h: string; min: string; s: string };
  /** "120 km/h". */
  speed: (kmh: number) => string;
  /** Kilometres with one decimal and no unit: "4.2", or "4,2" in Bulgarian. */
  kilometres: (metres: number) => string;
  /** "4.2 km". */
  distance: (metres: number) => string;
  /** "8 min 13 s", or "8 min 13.2 s" with one decimal. */
  duration: (seconds: number, decimals?: number) => string;
  /** "31 August 2026", in the device's time zone unless another is named. */
  date: (at: Timestamp | Date, timeZone?: string) => string;
  /** The same for "2026-08-31", which is that day in every time zone. */
  day: (isoDate: string) => string;
  /** "14:05". */
  time: (at: Timestamp) => string;
  /** "Northbound" for N. A downloaded list may have others, which stay as they are. */
  direction: (code: string) => string;
  name: (named: Named) => string;
  /** "A1 · Vakarel – Ihtiman". */
  roadAndName: (zone: Named & { road: string }) => string;
}

const NAME_FIELDS = { latin: 'nameEn', cyrillic: 'nameBg' } as const;

/** A number and its unit stay on one line. */
export const withUnit = (value: number | string, unit: string): string => `${value}\u00A0${unit}`;

function createFormat(language: Language): Format {
  const { locale, script, point, units, directions } = catalogues[language].language;
  const { kmh, km, m, h, min, s } = units;
  const directionNames = new Map(Object.entries(directions));
  const kilometres = (metres: number): string => (metres / 1000).toFixed(1).replace('.', point);
  const name = (named: Named): string => named[NAME_FIELDS[script]];
  const date: Format['date'] = (at, timeZone) =>
    new Date(at).toLocaleDateString(locale, {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
      timeZone,
    });
  return {
    locale,
    point,
    kmh,
    km,
    m,
    timeUnits: { h, min, s },
    speed: (value) => withUnit(Math.round(value), kmh),
    kilometres,
    distance: (metres) => withUnit(kilometres(metres), km),
    duration: (seconds, decimals = 0) => {
      const totalS = Number(seconds.toFixed(decimals));
      const parts = [
        totalS >= 3600 && withUnit(Math.floor(totalS / 3600), h),
        totalS >= 60 && withUnit(Math.floor(totalS / 60) % 60, min),
        withUnit((totalS % 60).toFixed(decimals).replace('.', point), s),
      ];
      return parts.filter(Boolean).join(' ');
    },
    date,
    day: (isoDate) => date(parseISO(isoDate)),
    time: (at) => new Date(at).toLocaleTimeString(locale, { hour: '2-digit', minute: '2-digit' }),
    direction: (code) => directionNames.get(code) ?? code,
    name,
    roadAndName: (zone) => `${zone.road} · ${name(zone)}`,
  };
}

export const formats = inEachLanguage(createFormat);
