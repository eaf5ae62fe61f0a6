/** The Road Traffic Act on fines outside towns. docs/tickets.md gives the source of each figure. */

import type { Timestamp } from '@/engine';
import { inBulgaria } from '@/i18n/bulgarianTime';

/** The day to which the text of the Act was consolidated. */
export const LAW_DATE: Timestamp = Date.parse('2026-06-16T12:00Z');

export type FineTable = 'general' | 'publicOrDangerous';

export interface Fine {
  /** The band, in whole km/h over the limit. */
  fromKmh: number;
  toKmh: number;
  leva: number;
  euro: number;
  /** If it is paid in time. */
  reducedEuro: number;
  banMonths: number;
}

/** Article 182(2), (3) and (3a), in leva: for up to 10, 20, 30, 40 and 50 km/h over, and beyond. */
const TABLES = {
  general: { bands: [20, 50, 100, 300, 400], beyond: 600, banMonths: 2 },
  publicOrDangerous: { bands: [20, 50, 150, 500, 800], beyond: 1000, banMonths: 3 },
};
const BAND_KMH = 10;
/** Beyond the bands, the fine rises by so much for each whole step. */
const STEP = { kmh: 5, leva: 50 };
const LEVA_PER_EURO = 1.95583;
const REDUCED_SHARE = 0.7;

/** Article 189: days from receipt to object; and to pay less, name another driver or appeal. */
export const DEADLINE_DAYS = { object: 7, payOrAppeal: 14 };

/** The agency deducts 3 km/h up to 100 km/h, and 3% above. */
export const deductTolerance = (measuredKmh: number): number =>
  Math.min(measuredKmh - 3, measuredKmh * 0.97);

export const restoreTolerance = (chargedKmh: number): number =>
  Math.max(chargedKmh + 3, chargedKmh / 0.97);

const toCents = (euro: number): number => Math.round(euro * 100) / 100;

function fineOf(fromKmh: number, toKmh: number, leva: number, banMonths: number): Fine {
  const euro = toCents(leva / LEVA_PER_EURO);
  return { fromKmh, toKmh, leva, euro, reducedEuro: toCents(euro * REDUCED_SHARE), banMonths };
}

/** For a whole number of km/h over the limit. Null if that is none. */
export function fineFor(excessKmh: number, table: FineTable): Fine | null {
  if (excessKmh <= 0) return null;
  const { bands, beyond, banMonths } = TABLES[table];
  const band = Math.ceil(excessKmh / BAND_KMH);
  const leva = bands[band - 1];
  if (leva !== undefined) return fineOf((band - 1) * BAND_KMH + 1, band * BAND_KMH, leva, 0);

  const topKmh = bands.length * BAND_KMH;
  const steps = Math.floor((excessKmh - topKmh) / STEP.kmh);
  const fromKmh = topKmh + steps * STEP.kmh;
  const toKmh = fromKmh + STEP.kmh - 1;
  return fineOf(Math.max(fromKmh, topKmh + 1), toKmh, beyond + steps * STEP.leva, banMonths);
}

/** The day of receipt is not counted. */
export const lastDayOf = (receivedOn: Timestamp, days: number): Timestamp =>
  inBulgaria(receivedOn).plus({ days }).toMillis();
