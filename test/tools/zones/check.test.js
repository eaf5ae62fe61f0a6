import { strToU8, zipSync } from 'fflate';

import {
  CERTIFIED,
  changing,
  DRAWINGS,
  FIRST,
  MOTORWAY,
  newDrawing,
  ORDINARY,
  pointAlong,
  pointPast,
  SECOND,
  shifted,
  SUSPENDED,
  THIRD,
  writeKml,
  writeKmz,
} from './agencyMap';
import { createProject } from './support';

const kml = writeKml(DRAWINGS);
const everywhere = (change) => DRAWINGS.map((each) => ({ ...each, ...change(each) }));
const lastCameraAt = (drawing, position) =>
  changing(drawing, { cameras: drawing.cameras.with(1, { ...drawing.cameras[1], position }) });

describe('no difference', () => {
  test.each(
    Object.entries({
      'a KML': kml,
      'a KMZ': writeKmz(kml),
      'a KMZ zipped on a Mac': zipSync({
        '__MACOSX/._Карта.kml': strToU8('x'),
        'files/Карта.KML': strToU8(kml),
      }),
      'a byte order mark and Windows line ends': `\ufeff${kml.replaceAll('\n', '\r\n')}`,
      'escaped descriptions': kml.replace(/<!\[CDATA\[|]]>/g, '').replaceAll('<br>', '&lt;br&gt;'),
      'bold labels and fixed spaces': kml.replace(/<br> (\S[^<]*?) {3}/g, '<br><b>$1:</b>&nbsp;'),
      'letters of the other alphabet': kml
        .replaceAll('А, А2, В', 'A,A2,B')
        .replaceAll('C, CE', 'С и СЕ')
        .replaceAll('A-1', 'А 1')
        .replaceAll('о', 'o'),
      'folders named otherwise': kml.replace(CERTIFIED, 'Отсечки за средна скорост'),
      'no folders': kml.replace(/<Folder><name>.*?<\/name>|<\/Folder>/g, ''),
      'sections in another order': DRAWINGS.toReversed(),
      'lengths of 0': everywhere(() => ({ statedLengthM: 0 })),
      'no lengths': everywhere(() => ({ statedLengthM: null })),
      'a length with a space': changing(FIRST, { statedLengthM: '5 000' }),
      'names in the other order': everywhere(({ name }) => ({
        name: name.split(' - ').reverse().join('-'),
      })),
      'names in capitals, with a long dash': everywhere(({ name }) => ({
        name: name.toUpperCase().replace('-', '–'),
      })),
      'a misspelling': changing(SECOND, { name: 'Брезник-Горно Яворво' }),
      'an abbreviation': changing(THIRD, { name: 'яз. Дъбово-Дъбово' }),
      'longer names': changing(FIRST, { name: 'Липово-град-Тунел Брезник' }),
      'points named unlike their sections': everywhere(({ cameras }) => ({
        cameras: cameras.map((camera) => ({ ...camera, name: 'Рамка' })),
      })),
      'reversed lines': everywhere(({ line }) => ({ line: line.toReversed() })),
      'lines with fewer points': everywhere(({ line }) => ({
        line: line.filter((_, at) => at % 5 === 0),
      })),
      'a line on the other carriageway': changing(FIRST, {
        line: FIRST.line.map((point) => shifted(point, 0, 26)),
      }),
      'lines that stop short': everywhere(({ line }) => ({ line: line.slice(1, -2) })),
      'lines that run on': everywhere(({ line }) => ({ line: [...line, pointPast(line, 700)] })),
      'lines that double back': everywhere(({ line }) => ({
        line: [...line.slice(0, 20), ...line.slice(8, 19).reverse(), ...line.slice(9)],
      })),
      'a point 39 m from the end': lastCameraAt(SECOND, pointPast(SECOND.line, -39)),
    }),
  )('%s', async (_, map) => {
    const { status, text } = await createProject().check(map);
    expect(text).toMatch(/^Read 3 sections.*\nNo difference.*$/);
    expect(status).toBe(0);
  });
});

describe('a change is named in both scripts, and nothing else is', () => {
  const wayBack = { ...FIRST, name: 'Брезник-Липово', ways: 'в едната посока' };

  test.each([
    ['limits', 'car 140 → 120 km/h', changing(FIRST, { limits: { ...MOTORWAY, car: 120 } })],
    [
      'limits',
      'bus 100 → 90 km/h, truck 90 → 80 km/h',
      changing(FIRST, { limits: { car: 140, bus: 90, truck: 80 } }),
    ],
    ['suspended', 'both ways', changing(FIRST, { folder: SUSPENDED })],
    ['suspended', 'both ways', changing(FIRST, { folder: 'Сертифицирани, ВРЕМЕННО СПРЕНИ' })],
    [
      'suspended',
      'Lipovo → Breznik',
      [...changing(FIRST, { folder: SUSPENDED, statedLengthM: 5003 }), wayBack],
    ],
    ['removed', '5000 m', [SECOND, THIRD]],
    ['lengthened', 'stated as 5000 m → 5100 m', changing(FIRST, { statedLengthM: 5100 })],
    ['shortened', 'stated as 5000 m → 4900 m', changing(FIRST, { statedLengthM: 4900 })],
    [
      'moved',
      'the camera at Липово by 41 m, its length 5000 m → 4959 m',
      changing(FIRST, { cameras: [{ name: 'Липово', position: pointAlong(FIRST.line, 41) }] }),
    ],
    [
      'moved',
      'the road between the cameras',
      changing(FIRST, { line: FIRST.line.with(25, shifted(FIRST.line[25], 0, 80)) }),
    ],
  ])('%s: %s', async (kind, detail, map) => {
    const project = createProject();
    const before = project.files();
    const result = await project.check(map);
    expect(result).toMatchObject({ status: 1, rows: [`${kind} Липово - Брезник`], errors: [] });
    expect(result.text).toContain(`Липово - Брезник (Lipovo - Breznik, A1): ${detail}`);
    expect(project.files()).toEqual(before);
  });

  test.each([
    [
      'added Нова Загора - Стара река',
      '(Nova Zagora - Stara Reka, A1): 6000 m',
      [...DRAWINGS, newDrawing()],
    ],
    ['renamed Пауново - Брезник', 'Липово → Пауново', changing(FIRST, { name: 'Пауново-Брезник' })],
    [`renamed ${THIRD.name}`, 'I-5 → II-55', changing(THIRD, { road: 'II-55' })],
  ])('%s', async (row, detail, map) => {
    const result = await createProject().check(map);
    expect(result).toMatchObject({ status: 1, rows: [row] });
    expect(result.text).toContain(detail);
  });
});

describe('a correction', () => {
  const cameras = ['Дъбово', 'Язовир Дъбово'];
  const corrections = [
    {
      kind: 'limits',
      road: 'I-5',
      cameras,
      official: MOTORWAY,
      corrected: ORDINARY,
      reason: 'By law.',
    },
    {
      kind: 'overrun',
      road: 'I-5',
      cameras,
      official: { statedLengthM: 2500, maxOverrunM: 150 },
      corrected: { end: THIRD.line.at(-1) },
      reason: 'By the posts.',
    },
  ];
  const check = (...args) => createProject({ corrections }).check(...args);
  const misplaced = (byM) => lastCameraAt(THIRD, pointPast(THIRD.line, byM));

  test.each([
    ['motorway limits on an ordinary road', changing(THIRD, { limits: MOTORWAY })],
    ['a point short of its camera', misplaced(-134)],
    ['a point past its camera', misplaced(134)],
  ])('mends %s', async (_, map) => {
    expect(await check(map)).toMatchObject({ status: 0, rows: [] });
  });

  test.each([
    ['limits', changing(THIRD, { limits: { car: 70, bus: 70, truck: 70 } })],
    ['blocked', changing(THIRD, { limits: { ...MOTORWAY, car: 120 } })],
    ['moved', misplaced(-200)],
    ['moved', changing(THIRD, { statedLengthM: 2366 }, misplaced(-134))],
  ])('hides no other change: %s', async (kind, map) => {
    expect((await check(map)).rows).toContain(`${kind} ${THIRD.name}`);
  });

  test('is listed by --verbose as needed or not', async () => {
    const { text } = await check(misplaced(134), '--verbose');
    expect(text).toMatch(/^not needed .*By law\.\ncorrected .*By the posts\.$/m);
  });
});

describe('a warning is given for', () => {
  test('an end over 150 m from its community position', async () => {
    const check = (byM) => createProject().check(lastCameraAt(SECOND, pointPast(SECOND.line, byM)));
    expect((await check(145)).rows).toEqual([`moved ${SECOND.name}`]);
    expect((await check(155)).text).toContain('Яворово is 155 m from its community position');
  });

  test('an end with no camera point, where a short line is then no difference', async () => {
    const map = changing(THIRD, {
      cameras: THIRD.cameras.slice(0, 1),
      line: THIRD.line.slice(0, -1),
    });
    const result = await createProject().check(map);
    expect(result).toMatchObject({ status: 0, rows: [`warning ${THIRD.name}`] });
    expect(result.text).toContain('no camera point at Дъбово');
  });

  test.each([
    [
      'one way, with the other not drawn, which is still measured',
      changing(FIRST, { ways: 'в едната посока' }),
      ['suspended', 'warning'],
    ],
    [
      'both ways, but also filed as suspended',
      [...DRAWINGS, { ...FIRST, folder: SUSPENDED }],
      ['warning'],
    ],
  ])('a section certified %s', async (_, map, kinds) => {
    const { rows } = await createProject().check(map);
    expect(rows).toEqual(kinds.map((kind) => `${kind} ${FIRST.name}`));
  });

  test('a stated length that the line cannot have', async () => {
    const { text } = await createProject().check(changing(FIRST, { statedLengthM: 13212 }));
    expect(text).toMatch(/^warning .*its line of 5000 m is far from its stated length/m);
  });

  test('GeoJSON points over 150 m from every camera', async () => {
    const feature = (name, [lat, lon]) => ({
      type: 'Feature',
      properties: name && { name },
      geometry: { type: 'Point', coordinates: [lon, lat, 600] },
    });
    const features = [
      feature('near', shifted(FIRST.line.at(-1), 0, 145)),
      feature('far', shifted(FIRST.line[0], 0, 155)),
      feature(null, [43.9, 27.2]),
      { type: 'Feature', properties: {}, geometry: null },
    ];
    const project = createProject();
    project.write('cameras.geojson', JSON.stringify({ type: 'FeatureCollection', features }));
    const { status, text } = await project.check(DRAWINGS, '--cameras', 'cameras.geojson');
    expect(status).toBe(0);
    expect(text.match(/^warning.*/gm)).toEqual([
      expect.stringContaining('Липово is 155 m from the surveyed point "far"'),
      expect.stringContaining('no camera is within 10000 m of the surveyed point "feature 3"'),
    ]);
  });

  test.each(['несертифицирани участъци', 'в процес на сертифициране'])(
    'the folder "%s", where a new section is left out and a listed one is still measured',
    async (folder) => {
      const planned = { ...newDrawing(), folder };
      expect(await createProject().check([...DRAWINGS, planned])).toMatchObject({
        status: 0,
        rows: [`warning ${planned.name}`],
      });
      expect((await createProject().check(changing(FIRST, { folder }))).rows).toEqual([
        `suspended ${FIRST.name}`,
        `warning ${FIRST.name}`,
      ]);
    },
  );
});
