import { strToU8, zipSync } from 'fflate';

import {
  allDrawings,
  allSections,
  changing,
  createProject,
  densified,
  drawing,
  drawings,
  extended,
  newDrawing,
  pointAlong,
  sections,
  shifted,
  VAKAREL,
} from './support';
import { sectionPlacemark, shapeOf, writeKml, writeKmz } from '../../dev/agencyMap';

const MIROVO = 'Ихтиман - Мирово';
const TELISH = 'Долни Дъбник - Телиш';
const MOTORWAY = { car: 140, bus: 100, truck: 90 };
const kml = writeKml(drawings);

const everywhere = (change) => (map) =>
  map.map((each, index) => ({ ...each, ...change(each, sections[index]) }));
const everyCamera = (change) =>
  everywhere(({ cameras }, { from, to }) => ({
    cameras: cameras.map((camera, index) => ({ ...camera, ...change([from, to][index]) })),
  }));
const overrunning =
  (byM) =>
  ({ line, cameras: [from, to] }) => ({
    line: extended(line, byM),
    cameras: [from, { ...to, position: extended(line, byM).at(-1) }],
  });

const KNOWN_FAULTS = {
  'the Telish end uncut': (map) => changing(TELISH, overrunning(250), map),
  'motorway limits on the I-8': (map) => changing(MIROVO, () => ({ limits: MOTORWAY }), map),
  'Горни Богоров': everywhere(({ name }) => ({ name: name.replace('Богров', 'Богоров') })),
  'ends apart at a shared camera': (map) =>
    changing('Сопот - Голец', ({ line }) => ({ line: line.with(0, shifted(line[0], 0, 25)) }), map),
  'cameras named unlike their sections': everywhere(({ cameras }) => ({
    cameras: cameras.map((camera) => ({ ...camera, name: `Мотел ${camera.name}` })),
  })),
  'backward steps': everywhere(({ line }) => ({ line: line.toSpliced(9, 0, line[7], line[8]) })),
  'more points': everywhere(({ line }) => ({ line: densified(line, 7) })),
  'reversed lines': everywhere(({ line }) => ({ line: line.toReversed() })),
  'other dashes': (map) => {
    const dashes = ['-', ' – ', '—', ' ‒', '− ', '\u00a0‑\u00a0', ' -- ', '  ―  '];
    return map.map((each, at) => ({
      ...each,
      name: each.name.replace(' - ', dashes[at % dashes.length]),
    }));
  },
};

const withKnownFaults = (map) =>
  Object.values(KNOWN_FAULTS).reduce((each, draw) => draw(each), map);

const OTHER_DRAWINGS = {
  'no camera points': everywhere(() => ({ cameras: [] })),
  'cameras at the community positions': everyCamera((each) => ({
    position: each.communityPosition,
  })),
  'cameras known only by their posts': everyCamera(({ kmPost }) => ({ name: `Рамка ${kmPost}` })),
  'names in the other order': everywhere(({ name }) => ({
    name: name.split(' - ').reverse().join(' - '),
  })),
  'names in capitals': everywhere(({ name }) => ({ name: name.toUpperCase() })),
  'Latin letters in names': everywhere(({ name }) => ({ name: name.replaceAll('о', 'o') })),
  'no stated lengths': everywhere(() => ({ statedLengthM: null })),
  'two points swapped': everywhere(({ line }) => ({
    line: line.with(7, line[8]).with(8, line[7]),
  })),
  'a step back from the first camera': everywhere(({ line }) => ({
    line: line.toSpliced(1, 0, pointAlong(line, -120)),
  })),
  'a first length that the line already has': (map) =>
    changing(MIROVO, () => ({ statedLengthM: 11446 }), map),
  'sections in another order': (map) => map.toReversed(),
  'a section drawn once for each direction': (map) => [
    ...map,
    { ...map[0], name: 'Ихтиман - Вакарел', line: map[0].line.toReversed() },
  ],
};

const inDescriptions = (change) => kml.replace(/<!\[CDATA\[(.*?)]]>/g, (_, html) => change(html));
const withLengths = (spell) => kml.replace(/(?<=метри {3})(\d+)(\d{3})/g, spell);
const { line } = drawing(VAKAREL);
const inPieces = (...pieces) =>
  kml.replace(
    shapeOf('LineString', line),
    `<MultiGeometry>${pieces.map((piece) => shapeOf('LineString', piece)).join('')}</MultiGeometry>`,
  );

const SPELLINGS = {
  'a KML': kml,
  'a KMZ': writeKmz(kml),
  'a KMZ zipped by hand': zipSync({
    '__MACOSX/._Карта.kml': strToU8('x'),
    'files/Карта.KML': strToU8(kml),
  }),
  'a byte order mark and Windows line ends': `\ufeff${kml.replaceAll('\n', '\r\n')}`,
  'escaped descriptions': inDescriptions((html) => html.replaceAll('<br>', '&lt;br&gt;')),
  'descriptions escaped twice': kml.replaceAll('<br>', '&lt;br&gt;'),
  'bare descriptions': inDescriptions((html) => html.replaceAll('<br>', '<br/>')),
  '<BR />': kml.replaceAll('<br>', '<BR />'),
  '</br>': kml.replaceAll('<br>', '</br>'),
  'new lines for <br>': kml.replaceAll('<br>', '\n'),
  'values on rows of their own': kml.replace(/(?<=[^ >]) {3}(?=\S)/g, '<br>'),
  colons: kml.replace(/(?<=[^ >]) {3}(?=\S)/g, ':'),
  'bold labels': kml.replace(/<br> {3}(\S.*?) {3}/g, '<br><b>$1:</b> '),
  'non-breaking spaces': inDescriptions((html) => `<![CDATA[${html.replaceAll(' ', '&nbsp;')}]]>`),
  'Latin categories': kml.replaceAll('А,А2,В', 'A, A2, B').replaceAll('Категория', 'Kaтeгopия'),
  'Cyrillic categories': kml.replaceAll('BE,C1,C1E', 'ВЕ,С1,С1Е').replaceAll('C и CE', 'С и СЕ'),
  'Cyrillic road numbers': kml.replaceAll('  A-', '  А ').replaceAll('  I-', '  І–'),
  'named roads': kml.replaceAll('A-1', 'АМ „Тракия“ (A1)'),
  'км/ч': kml.replace(/- (\d+) km\/h/g, '– $1км/ч'),
  'lengths such as 19 163 м': withLengths('$1\u202f$2 м'),
  'lengths such as 19,163': withLengths('$1,$2'),
  'lengths such as 19.163,0': withLengths('$1.$2,0'),
  'lengths such as 19163.0': withLengths('$1$2.0'),
  'no length rows': kml.replace(/Дължина.*?<br>/g, ''),
  'ExtendedData in place of descriptions': kml.replace(
    /<description><!\[CDATA\[(.*?)]]><\/description>/g,
    (_, html) => {
      const rows = html
        .split('<br>')
        .slice(2)
        .map((row) => row.trim().split('   '));
      const data = rows.map(
        ([name, value = '']) => `<Data name="${name}"><value>${value}</value></Data>`,
      );
      return `<ExtendedData>${data.join('')}</ExtendedData>`;
    },
  ),
  'nested folders': kml.replace(
    /<Placemark>.*?<\/Placemark>/gs,
    '<Folder><name>A</name>$&</Folder>',
  ),
  'no folders': kml.replace(/<Folder><name>.*?<\/name>|<\/Folder>/g, ''),
  'namespace prefixes': kml.replace(/<(\/?)(?=Placemark|name|coordinates)/g, '<$1k:'),
  altitudes: kml.replaceAll(',0\n', ', 612.5\t'),
  'no altitudes': kml.replaceAll(',0\n', ' '),
  'a line in shuffled pieces': inPieces(
    line.slice(40, 81),
    line.slice(80).reverse(),
    line.slice(0, 41),
  ),
  'a line for each carriageway': inPieces(
    line,
    line.map((point) => shifted(point, 45, 20)).reverse(),
  ),
};

describe('no difference', () => {
  test.each([
    ['as listed', allDrawings],
    ['with all known faults at once', withKnownFaults(allDrawings)],
  ])('the 38 sections %s', async (_, map) => {
    const { status, text } = await createProject(allSections).check(map);
    expect(text).toMatch(/^Read 38 sections.*\nNo difference.*$/);
    expect(status).toBe(0);
  });

  test.each([
    ...Object.entries({ ...KNOWN_FAULTS, ...OTHER_DRAWINGS }).map(([name, draw]) => [
      name,
      draw(drawings),
    ]),
    ...Object.entries(SPELLINGS),
  ])('%s', async (_, map) => {
    const result = await createProject().check(map);
    expect(result).toMatchObject({ status: 0, rows: [], errors: [] });
    expect(result.text).toMatch(/^Read 6 sections.*\nNo difference.*$/);
  });
});

describe('a change is named, and nothing else', () => {
  const SOPOT = 'Сопот - Голец';
  const vakarel = (change) => changing(VAKAREL, () => change);

  test.each([
    [
      `limits ${VAKAREL}`,
      '(Vakarel - Ihtiman, A1): car 140 → 120 km/h',
      vakarel({ limits: { ...MOTORWAY, car: 120 } }),
    ],
    [
      `limits ${VAKAREL}`,
      'bus 100 → 90 km/h, truck 90 → 80 km/h',
      vakarel({ limits: { car: 140, bus: 90, truck: 80 } }),
    ],
    [
      'added Нова Загора - Стара река',
      '(Nova Zagora - Stara Reka, A1): 6010 m',
      [...drawings, newDrawing()],
    ],
    [`removed ${VAKAREL}`, '19163 m', drawings.slice(1)],
    [`lengthened ${VAKAREL}`, '19163 m → 19200 m', vakarel({ statedLengthM: 19200 })],
    [`shortened ${VAKAREL}`, '19163 m → 19000 m', vakarel({ statedLengthM: 19000 })],
    [
      `lengthened ${MIROVO}`,
      '11446 m → 11600 m',
      changing(MIROVO, () => ({ statedLengthM: 11600 })),
    ],
    [`moved ${VAKAREL}`, 'the camera at Ихтиман by 40 m', vakarel({ line: extended(line, 40) })],
    [`moved ${SOPOT}`, 'the camera at Голец by 100 m', changing(SOPOT, overrunning(100))],
    [
      `moved ${VAKAREL}`,
      'the line between the cameras',
      vakarel({ line: line.with(50, shifted(line[50], 45, 80)) }),
    ],
    ['renamed Пауново - Ихтиман', 'Вакарел → Пауново', vakarel({ name: 'Пауново - Ихтиман' })],
    [`renamed ${SOPOT}`, 'I-4 → II-44', changing(SOPOT, () => ({ road: 'II-44' }))],
  ])('%s: %s', async (row, detail, map) => {
    const project = createProject();
    const before = project.files();
    for (const each of [map, withKnownFaults(map)]) {
      const result = await project.check(each);
      expect(result).toMatchObject({ status: 1, rows: [row], errors: [] });
      expect(result.text).toContain(detail);
    }
    expect(project.files()).toEqual(before);
  });
});

describe('a correction hides no real change', () => {
  test.each([
    [
      'a new limit on the I-8',
      MIROVO,
      () => ({ limits: { car: 70, bus: 70, truck: 70 } }),
      'limits',
    ],
    [
      'other faulty limits on the I-8',
      MIROVO,
      () => ({ limits: { ...MOTORWAY, car: 120 } }),
      'blocked',
    ],
    ['a Telish end far beyond the known overrun', TELISH, overrunning(500), 'moved'],
    [
      'a Telish end with a new length',
      TELISH,
      (each) => ({ ...overrunning(100)(each), statedLengthM: 21850 }),
      'moved',
    ],
    [
      'a Telish end short of the camera',
      TELISH,
      (each) => ({ line: each.line.slice(0, -1) }),
      'moved',
    ],
  ])('%s', async (_, name, change, kind) => {
    const { status, rows } = await createProject().check(changing(name, change));
    expect(status).toBe(1);
    expect(rows).toContain(`${kind} ${name}`);
  });

  test('--verbose tells those that were needed from those that were not', async () => {
    const { text } = await createProject().check(
      KNOWN_FAULTS['Горни Богоров'](drawings),
      '--verbose',
    );
    expect(text).toMatch(/^corrected +Горни Богоров: A misspelling/m);
    expect(text).toMatch(/^not needed +Ихтиман - Мирово/m);
  });
});

describe('warnings', () => {
  test('an end over 150 m from its community position', async () => {
    // The community position of Mirovo is the listed end itself.
    const check = (byM) => createProject().check(changing(MIROVO, overrunning(byM)));
    expect((await check(145)).rows).toEqual([`moved ${MIROVO}`]);
    expect((await check(155)).text).toContain('Мирово is 155 m from its community position');
  });

  test("a camera point that has left its line's end", async () => {
    const map = changing(VAKAREL, (each) => ({ cameras: overrunning(400)(each).cameras }));
    const result = await createProject().check(map);
    expect(result).toMatchObject({ status: 0, rows: [`warning ${VAKAREL}`] });
    expect(result.text).toContain("Ихтиман is 400 m from the map's own camera point");
  });

  test('GeoJSON points over 150 m from every camera', async () => {
    const feature = (name, [lat, lon]) => ({
      type: 'Feature',
      properties: name && { name },
      geometry: { type: 'Point', coordinates: [lon, lat, 600] },
    });
    const features = [
      feature('near', shifted(line.at(-1), 0, 145)),
      feature('far', shifted(line[0], 0, 155)),
      feature(null, [43.9, 27.2]),
      { type: 'Feature', properties: {}, geometry: null },
    ];
    const project = createProject();
    project.write('cameras.geojson', JSON.stringify({ type: 'FeatureCollection', features }));
    const { status, text } = await project.check(drawings, '--cameras', 'cameras.geojson');
    expect(status).toBe(0);
    expect(text.match(/^warning.*/gm)).toEqual([
      expect.stringContaining('Вакарел is 155 m from the surveyed point "far"'),
      expect.stringContaining('no camera is within 10000 m of the surveyed point "feature 3"'),
    ]);
  });

  test('a line outside the folder of certified sections is left out', async () => {
    const planned = `<Folder><name>несертифицирани участъци</name>${sectionPlacemark(newDrawing())}</Folder>`;
    const { status, text } = await createProject().check(
      kml.replace('</Document>', `${planned}$&`),
    );
    expect(status).toBe(0);
    expect(text).toMatch(/warning +"Нова Загора - Стара река" is not among the certified/);
  });
});
