import Papa from 'papaparse';

import { historyCsv, tripCsv } from '@/runtime/history/csv';

import { madeUpTrip } from '../../../dev/madeUpTrip';
import { START_AT } from '../../../dev/simulator/journey';

const rowsOf = (text, delimiter = ',') =>
  Papa.parse(text, { delimiter, header: true, skipEmptyLines: true }).data;

// 2,333 m at 37 m/s take 63.05 s.
const record = madeUpTrip({ speedKmh: () => 133.2, isGap: (second) => second === 10 });

test('the history has a row for each trip, with times that name their offset', () => {
  const [row, ...others] = rowsOf(historyCsv([record.trip], 'en'));
  expect(others).toEqual([]);
  expect(row).toMatchObject({
    zone_bg: 'Българчево – Покровник',
    road: 'A3',
    vehicle: 'car',
    length_m: '2333',
    duration_s: '63.1',
    limit_kmh: '140',
    average_kmh: '133',
    result: 'under',
    entry_time: expect.stringMatching(/(Z|[+-]\d\d:\d\d)$/),
  });
  expect(Date.parse(row.entry_time)).toBe(START_AT);
  expect(Date.parse(row.exit_time)).toBe(START_AT + 63_000);
});

test('a trip has a row for each second', () => {
  const rows = rowsOf(tripCsv(record, 'en'));
  expect(rows).toHaveLength(64);
  expect(rows.slice(9, 11)).toMatchObject([
    { second: '9', speed_kmh: '133.2', distance_m: '333', gps_gap: '0', average_kmh: '133' },
    { second: '10', speed_kmh: '133.2', distance_m: '370', gps_gap: '1', average_kmh: '133' },
  ]);
});

test('a spike that the screen drops is not in the file', () => {
  const samples = record.samples.with(20, { ...record.samples[20], speedKmh: 240 });
  expect(rowsOf(tripCsv({ ...record, samples }, 'en'))[20].speed_kmh).toBe('133.2');
});

test('a Bulgarian spreadsheet gets a byte order mark, semicolons and decimal commas', () => {
  const text = tripCsv(record, 'bg');
  expect([...Buffer.from(text).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(rowsOf(text, ';')[0]).toMatchObject({ speed_kmh: '133,2', duration_s: '63,1' });
});

describe('a zone name', () => {
  const exported = (nameEn) =>
    rowsOf(historyCsv([{ ...record.trip, zoneNameSnapshot: { nameBg: '', nameEn } }], 'en'))[0]
      .zone_en;

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1+1\nmore'])(
    '%j stays text',
    (name) => {
      expect(exported(name)).toBe(`'${name}`);
    },
  );

  test('keeps its commas, quotes and line breaks', () => {
    expect(exported('A, "B"\nC')).toBe('A, "B"\nC');
  });
});
