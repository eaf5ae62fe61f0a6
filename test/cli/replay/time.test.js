import { TimeReader } from '../../../cli/replay/log/time';

const MOMENT = Date.UTC(2026, 8, 14, 19, 30, 15);

test.each([
  '2026-09-14T19:30:15Z',
  '2026-09-14t19:30:15.000z',
  '2026-09-14T22:30:15+03:00',
  '2026-09-15T01:00:15+0530',
  '2026-09-14 15:30:15-04',
  '2026-09-14 19:30:15 UTC',
  '2026-09-14 19:30:15',
  '2026-09-14T22:30:15+03:00[Europe/Sofia]',
  '2026/9/14 19:30:15',
  '20260914T193015Z',
  '20260914193015',
  '14.09.2026 19:30:15',
  '14.9.26 19:30:15',
  '14.09.2026 г., 19:30:15 ч.',
  '14/09/2026 19:30:15',
  '9/14/2026, 7:30:15\u202FPM',
  '14 Sep 2026 19:30:15',
  '14-SEP-26 19:30:15',
  'September 14, 2026 19:30:15',
  'Mon, 14 Sep 2026 19:30:15 GMT',
  'Mon Sep 14 2026 22:30:15 GMT+0300 (Eastern European Summer Time)',
  'Mon Sep 14 22:30:15 GMT+03:00 2026',
  'Mon Sep 14 21:30:15 CEST 2026',
  '2026-09-14 22:30:15 EEST',
  '2026:09:14 19:30:15.000Z',
  '2026:09:14 22:30:15+03:00',
  '1789414215',
  '1789414215,0',
  '1789414215000',
  '1789414215000000',
  '1789414215000000000',
])('reads %s', (text) => {
  expect(new TimeReader().read(text)).toBe(MOMENT);
});

test.each([
  ['2026-09-14T19:30:15.994Z', 994],
  ['2026-09-14 19:30:15,5', 500],
  ['2026-09-14T19:30:15.1236789Z', 124],
  ['1789414215.032', 32],
  ['2026-09-14T19:31Z', 45_000],
  ['9/15/2026 12:30:15 AM', 5 * 3_600_000],
])('reads %s to the millisecond', (text, laterMs) => {
  expect(new TimeReader().read(text)).toBe(MOMENT + laterMs);
});

test.each([
  ['2026-02-30T10:00:00Z', 'is neither'],
  ['2026-09-14T25:00:00Z', 'is neither'],
  ['2026-09-14 19:30:15 PM', 'is neither'],
  ['2026-09-14 19:30:15 CST', 'is neither'],
  ['26-09-14 19:30:15', 'is neither'],
  ['2026-09-14', 'is neither'],
  ['46279.8127', 'is neither'],
  ['12', 'is neither'],
  ['19:30:15', 'has no date'],
  ['1970-01-01T00:00:00Z', 'is not between 1980 and 2100'],
])('does not guess at %s', (text, problem) => {
  expect(String(new TimeReader().read(text))).toContain(`the time "${text}" ${problem}`);
});

describe('a date whose day and month could be swapped', () => {
  const text = '03/04/2026 10:00:00';

  test('is refused, with the remedy', () => {
    expect(() => new TimeReader().read(text)).toThrow(/"03\/04\/2026" is ambiguous.*--date-order/);
  });

  test('follows the order that was asked for', () => {
    expect(new TimeReader('dmy').read(text)).toBe(Date.UTC(2026, 3, 3, 10));
    expect(new TimeReader('mdy').read(text)).toBe(Date.UTC(2026, 2, 4, 10));
  });

  test('follows an earlier date that could only be read one way', () => {
    const times = new TimeReader();
    times.read('02/28/2026 10:00:00');
    expect(times.read(text)).toBe(Date.UTC(2026, 2, 4, 10));
  });
});
