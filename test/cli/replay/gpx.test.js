import { FIXES, read, UNKNOWN } from './support';
import { toGpx } from '../../../dev/driveLogs';

const TIME = '<time>2026-09-14T07:30:15Z</time>';
const point = (inside = TIME, name = 'trkpt') =>
  `<${name} lat="42.5" lon="23.75">${inside}</${name}>`;
const track = (...segments) => `<trk><trkseg>${segments.join('</trkseg><trkseg>')}</trkseg></trk>`;
const gpx = (inside) => `<gpx>${inside}</gpx>`;

const BARE = { ...FIXES[0], ...UNKNOWN };
const MOVING = { speedMps: 25, headingDeg: 90.5 };

test.each([
  ['GPX 1.0 elements', '<course>90.5</course><speed>25</speed>', MOVING],
  [
    'Garmin extensions with an undeclared prefix',
    '<extensions><t:TrackPointExtension><t:speed>25</t:speed><t:course>90.5</t:course></t:TrackPointExtension></extensions>',
    MOVING,
  ],
  [
    'a bearing and an accuracy',
    '<extensions><bearing>\n 90.5\n</bearing><o:accuracy_horizontal><![CDATA[4]]></o:accuracy_horizontal></extensions>',
    { headingDeg: 90.5, accuracyM: 4 },
  ],
  ['hdop, which is not metres', '<hdop>99</hdop>', {}],
  ['a compass heading', '<extensions><osmand:heading>270</osmand:heading></extensions>', {}],
  ['another time in its extensions', '<extensions><time>12</time></extensions>', {}],
])('reads a point with %s', async (_, inside, values) => {
  expect(await read(gpx(track(point(inside + TIME))))).toEqual({
    fixes: [{ ...BARE, ...values }],
    warnings: [],
  });
});

test.each(
  Object.entries({
    'nothing special': toGpx(FIXES),
    'blank lines before the declaration': `\n\n${toGpx(FIXES)}`,
    'a prefix on every element': toGpx(FIXES).replace(/<(\/?)(?=\w)/g, '<$1g:'),
    'two documents, as in two files joined': `${toGpx([FIXES[0]])}\uFEFF${toGpx([FIXES[1]])}`,
    'times with no zone, which GPX defines as UTC': toGpx(FIXES).replaceAll('Z<', '<'),
  }),
)('reads a file with %s', async (_, text) => {
  expect(await read(text)).toEqual({ fixes: FIXES, warnings: [] });
});

test('reads every track and segment in file order, and no waypoint or route', async () => {
  const at = (second) => point(TIME.replace('15Z', `${second}Z`));
  const others = `<metadata>${TIME}</metadata>${point(TIME, 'wpt')}<rte>${point(TIME, 'rtept')}</rte>`;
  const { fixes } = await read(gpx(others + track(at(21), '', at(23)) + track(at(22))));
  expect(fixes.map((fix) => new Date(fix.at).getUTCSeconds())).toEqual([21, 23, 22]);
});

test.each(['', '\0\0\0\0'])(
  'reads a file cut off anywhere after a point and padded with %j',
  async (padding) => {
    const whole = toGpx(FIXES);
    const [first, second] = [whole.indexOf('</trkpt>') + 8, whole.lastIndexOf('</trkpt>') + 8];
    for (let length = first; length < whole.trim().length; length++) {
      expect(await read(whole.slice(0, length) + padding)).toEqual({
        fixes: FIXES.slice(0, length < second ? 1 : 2),
        warnings: [expect.stringMatching(/^the file is cut short on line [345];/)],
      });
    }
  },
);

test('does not pass over text after the document in silence', async () => {
  expect(await read(`${toGpx(FIXES)}time,lat,lon`)).toEqual({
    fixes: FIXES,
    warnings: ['ignored text outside <gpx>, up to line 6'],
  });
});

test('names the points that it skips', async () => {
  expect(await read(`\n${gpx(track(`${point()}\n${point('')}`))}`)).toEqual({
    fixes: [BARE],
    warnings: ['skipped 1 point, on line 3: the time is missing'],
  });
});

test.each([
  ['no point can be used; line 1: the time is missing', gpx(track(point('')))],
  ['only a planned route', gpx(`<rte>${point(TIME, 'rtept')}</rte>`)],
  ['only waypoints', gpx(point(TIME, 'wpt'))],
  ['no track points', gpx(track(''))],
  ['its root element is "html"', '<html><body/></html>'],
  ['cut short before its first track point', toGpx(FIXES).slice(0, 150)],
  ['broken XML on line 3', toGpx(FIXES).replace('</time>', '')],
  ['an earlier element was never closed', toGpx(FIXES).replace('</trkpt>', '')],
  ['an earlier element was never closed', `<gpx>${'<trk>'.repeat(1000)}`],
  ['undefined entity', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>'],
])('refuses a file, saying: %s', async (cause, text) => {
  await expect(read(text)).rejects.toThrow(cause);
});
