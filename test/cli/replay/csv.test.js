import { FIXES, read, UNKNOWN } from './support';

const HEADER = 'time,lat,lon,speed,bearing,accuracy';
const FIRST = '2026-09-14T07:30:15Z,42.5,23.75,25,90.5,4';
const SECOND = '2026-09-14T07:30:16Z,42.5,23.7503,27.5,91,5';
const LINES = [HEADER, FIRST, SECOND];
const CLEAN = LINES.join('\n');

const eachRow = (change) => LINES.map((line) => change(line.split(','))).join('\n');
const under = (header) => [header, FIRST, SECOND].join('\n');
const around = (row) => [HEADER, FIRST, row, SECOND].join('\n');

test.each(
  Object.entries({
    'nothing special': CLEAN,
    'mixed line ends': `${HEADER}\r\n${FIRST}\r${SECOND}\n`,
    tabs: eachRow((cells) => cells.join('\t')),
    bars: eachRow((cells) => cells.join(' | ')),
    'semicolons and decimal commas': eachRow((cells) => cells.join(';').replaceAll('.', ',')),
    'quoted decimal commas': eachRow((cells) => `"${cells.join('","').replaceAll('.', ',')}"`),
    'quotes after a space': eachRow((cells) => `"${cells.join('", "')}"`),
    'the columns in reverse': eachRow((cells) => cells.reverse().join()),
    'trailing separators': eachRow((cells) => `${cells.join()},,`),
    'an unnamed first column': `,${HEADER}\n0,${FIRST}\n1,${SECOND}`.replaceAll(',', '\t'),
    'a title and details above': `sep=,\nTo "Burgas\nDate,14.09.2026\n\n${CLEAN}`,
    'empty rows': around('\n  \n,,,,,'),
    'the header again, as in two files joined': around(HEADER),
    'a note of several lines': `${HEADER},note\n${FIRST},"fuel,\n\nthen ""lunch"""\n${SECOND},`,
    capitals: under(HEADER.toUpperCase()),
    'other names': under('Timestamp,Latitude,Lng,Velocity,Course,horizontalAccuracy'),
    'units in the names': under('Time (UTC),lat_deg,GPS Lon (°),Speed [m/s],heading,accuracy_m'),
    'Bulgarian names': under('Време,Ширина,Дължина,Скорост (м/с),Курс,Точност'),
    lookalikes: `speedAccuracy,timezone,heading,${HEADER}\n1,2,3,${FIRST}\n1,2,3,${SECOND}`,
    "Torque's headings, dates and rows without a fix": [
      'GPS Time, Device Time, Longitude, Latitude,GPS Speed (Meters/second), Bearing,GPS Accuracy(m),Speed (OBD)(km/h)',
      '-,14-Sep-2026 10:30:01.120,0.0,0.0,-,-,-,88',
      ...Array(30).fill('-,14-Sep-2026 10:30:02.120,-,-,-,-,-,88'),
      'Mon Sep 14 10:30:15 GMT+03:00 2026,14-Sep-2026 10:30:15.120,23.75,42.5,25,90.5,4,88',
      'Mon Sep 14 10:30:15 GMT+03:00 2026,14-Sep-2026 10:30:15.620,-,-,-,-,-,88',
      'Mon Sep 14 10:30:16 EEST 2026,14-Sep-2026 10:30:16.120,23.7503,42.5,27.5,91,5,-',
    ].join('\n'),
    "ExifTool's headings and dates": under(
      'GPSDateTime,GPSLatitude,GPSLongitude,GPSSpeed,GPSTrack,accuracy',
    ).replaceAll('2026-09-14T', '2026:09:14 '),
    'a speed in an unknown unit before one in a known': `Speed (OBD),${HEADER.replace('speed', 'GPS Speed (m/s)')}\n1,${FIRST}\n1,${SECOND}`,
    'only the device’s time': CLEAN.replace('time', 'Device Time'),
    'date and time apart': `date,${CLEAN.replaceAll('T07', ',07')}`,
  }),
)('reads a file with %s', async (_, text) => {
  expect(await read(text)).toEqual({ fixes: FIXES, warnings: [] });
});

test.each([
  ['Speed (km/h)', 90, 25],
  ['speed_kph', 90, 25],
  ['speedMph', 50, 22.352],
  ['speed (knots)', 36, 18.52],
])('converts the column %s', async (heading, value, mps) => {
  const { fixes } = await read(`time,lat,lon,${heading}\n1789371015,42.5,23.75,${value}`);
  expect(fixes[0].speedMps).toBeCloseTo(mps, 6);
});

test('leaves out a speed in a unit that it does not know, and says so', async () => {
  const { fixes, warnings } = await read(CLEAN.replace('speed', 'speed (cm/s)'));
  expect(fixes[0]).toEqual({ ...FIXES[0], speedMps: null });
  expect(warnings).toEqual(['ignored the column "speed (cm/s)": its unit is not known']);
});

test.each([',,', '-1,-1.0,-1', 'NaN,null,n/a'])('takes "%s" as unknown', async (cells) => {
  expect(await read(`${HEADER}\n2026-09-14T07:30:15Z,42.5,23.75,${cells}`)).toEqual({
    fixes: [{ ...FIXES[0], ...UNKNOWN }],
    warnings: [],
  });
});

test('reads times with no zone as UTC, and says so', async () => {
  expect(await read(CLEAN.replaceAll('Z', ''))).toEqual({
    fixes: FIXES,
    warnings: ['times with no zone were read as UTC'],
  });
});

describe('a damaged row', () => {
  test.each([
    [FIRST.replace('42.5', ''), 'the latitude is missing'],
    [FIRST.replace('42.5', '#REF!'), 'the latitude "#REF!" is not a decimal number'],
    [FIRST.replace('42.5', '0x2A'), 'the latitude "0x2A" is not a decimal number'],
    [FIRST.replace('23.75', '2375'), 'the longitude "2375" is beyond 180 degrees'],
    [FIRST.replace('09-14', '09-31'), 'the time "2026-09-31T07:30:15Z" is neither'],
    [FIRST.replace('42.5', '"42.5'), 'has a stray quote'],
    [FIRST.replace('42.5', '42,5'), 'has more cells than the header'],
    [FIRST.slice(0, 30), 'has fewer cells than the header'],
  ])('%s is skipped and named', async (row, cause) => {
    const { fixes, warnings } = await read(around(row));
    expect(fixes).toEqual(FIXES);
    expect(warnings).toEqual([expect.stringContaining(cause)]);
    expect(warnings[0]).toContain('skipped 1 point, on line 3');
  });

  test('keeps its position if only its speed is unreadable', async () => {
    expect(await read(CLEAN.replace(',25,', ',fast,'))).toEqual({
      fixes: [{ ...FIXES[0], speedMps: null }, FIXES[1]],
      warnings: ['ignored 1 value, on line 2: the speed "fast" is not a number'],
    });
  });

  test('does not swallow the rows up to the next stray quote', async () => {
    const { fixes } = await read(
      [HEADER, `"${FIRST}`, FIRST, SECOND, `${SECOND.slice(0, 9)}"`].join('\n'),
    );
    expect(fixes).toEqual(FIXES);
  });

  test('shares one warning with the others of its kind', async () => {
    const { warnings } = await read(`\n\n${CLEAN}${'\n,42,23,,,'.repeat(3)}`);
    expect(warnings).toEqual(['skipped 3 points, the first on line 6: the time is missing']);
  });
});

test.each([
  ['the file is empty', ' \n'],
  ['no rows with a position below the header', `${HEADER}\n`],
  ['no rows with a position below the header', `${HEADER}\n-,-,-,-,-,-`],
  ['no lon column in the header on line 2', `My drive\n${under('time,lat,east')}`],
  ['a header that names the columns time, lat and lon', `${FIRST}\n${SECOND}`],
  ['two columns named "lat"', under('time,lat,lon,Lat,bearing,accuracy')],
  ['decimal commas need quotes', CLEAN.replaceAll('.', ',')],
  ['line 2: the time "07:30:15Z" has no date', CLEAN.replaceAll('2026-09-14T', '')],
  ['only 2 of 32 points can be used', CLEAN + '\n,42,23,,,'.repeat(30)],
  ['JSON, not GPX or CSV', '{"locations":[]}'],
  ['a ZIP archive, a KMZ or a workbook', 'PK\x03\x04\x14\0'],
  ['binary', '\x1F\uFFFD\x08\0'],
  ['line 1 is over a million characters long', 'x'.repeat(1_000_001)],
])('refuses a file, saying: %s', async (cause, text) => {
  await expect(read(text)).rejects.toThrow(cause);
});
