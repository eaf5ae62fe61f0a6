import Papa from 'papaparse';

import type { Timestamp, Trip, TripSample } from '@/engine';
import { inBulgaria } from '@/i18n/bulgarianTime';
import { formats } from '@/i18n/format';
import type { Language } from '@/i18n/language';

import { readingsOf } from './analysis';
import type { TripRecord } from './tripTable';
import { workingOf } from './working';

type Cell = string | number;
type Columns<Source> = Record<string, (source: Source) => Cell>;

const tenths = (value: number): number => Math.round(value * 10) / 10;
const isoTime = (at: Timestamp): string => inBulgaria(at).toISO({ precision: 'second' }) ?? '';

const TRIP_COLUMNS: Columns<Trip> = {
  entry_time: (trip) => isoTime(workingOf(trip).entryAt),
  exit_time: (trip) => isoTime(workingOf(trip).exitAt),
  zone_bg: (trip) => trip.zoneNameSnapshot.nameBg,
  zone_en: (trip) => trip.zoneNameSnapshot.nameEn,
  road: (trip) => trip.road,
  direction: (trip) => trip.direction,
  vehicle: (trip) => trip.vehicleClass,
  length_m: (trip) => Math.round(trip.lengthM),
  duration_s: (trip) => workingOf(trip).durationS,
  limit_kmh: (trip) => trip.limitKmh,
  average_kmh: (trip) => Math.round(trip.avgKmh),
  top_kmh: (trip) => Math.round(trip.maxKmh),
  lowest_kmh: (trip) => Math.round(trip.minKmh),
  result: (trip) => trip.result,
  zone_id: (trip) => trip.zoneId,
  trip_id: (trip) => trip.id,
};

const SAMPLE_COLUMNS: Columns<TripSample> = {
  second: (sample) => sample.tOffsetS,
  speed_kmh: (sample) => tenths(sample.speedKmh),
  distance_m: (sample) => Math.round(sample.distanceM),
  gps_gap: (sample) => Number(sample.isGap),
};

/** Without it, Excel reads UTF-8 in the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern lets a formula through if it has a line break in it. */
const FORMULA = /^(\s*[=+\-@]|[\t\r])/;

const cellsOf = <Source>(columns: Columns<Source>, source: Source): Cell[] =>
  Object.values(columns).map((read) => read(source));

const withDecimalComma = (cell: Cell): Cell =>
  typeof cell === 'number' && !Number.isInteger(cell) ? String(cell).replace('.', ',') : cell;

function toCsv(fields: string[], rows: Cell[][], language: Language): string {
  // A spreadsheet with decimal commas splits on semicolons, and takes "12.5" for 12 May.
  const [delimiter, data] =
    formats[language].point === ','
      ? [';', rows.map((row) => row.map(withDecimalComma))]
      : [',', rows];
  const text = Papa.unparse([fields, ...data], { delimiter, escapeFormulae: FORMULA });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

/** A row for each trip. */
export const historyCsv = (trips: Trip[], language: Language): string =>
  toCsv(
    Object.keys(TRIP_COLUMNS),
    trips.map((trip) => cellsOf(TRIP_COLUMNS, trip)),
    language,
  );

/** A row for each second as the graph shows it, each with the trip's own columns after it. */
export function tripCsv(record: TripRecord, language: Language): string {
  const tripCells = cellsOf(TRIP_COLUMNS, record.trip);
  return toCsv(
    [...Object.keys(SAMPLE_COLUMNS), ...Object.keys(TRIP_COLUMNS)],
    readingsOf(record).map((sample) => [...cellsOf(SAMPLE_COLUMNS, sample), ...tripCells]),
    language,
  );
}
