import fs, { readdirSync } from 'node:fs';
import path from 'node:path';

import { toPoint } from '@/engine';

import {
  changing,
  DRAWINGS,
  FIRST,
  MOTORWAY,
  newDrawing,
  ORDINARY,
  pointPast,
  roadFrom,
  SECOND,
  SECTIONS,
  shifted,
  SUSPENDED,
  THIRD,
} from './agencyMap';
import { createProject } from './support';
import { nextVersion } from '../../../tools/zones/release';

const FIRST_ID = 'a1-lipovo-breznik';
const NEW_ID = 'a1-nova-zagora-stara-reka';
const withCarLimit = (car) => changing(FIRST, { limits: { ...MOTORWAY, car } });

/** Imports a map, and shows that the list then agrees with it and a second import changes nothing. */
async function imported(map, project = createProject(), ...flags) {
  const result = await project.import(map, ...flags);
  expect(result).toMatchObject({ status: 0, errors: [] });
  const files = project.files();
  expect((await project.check(map)).status).toBe(0);
  expect((await project.import(map)).status).toBe(0);
  expect(project.files()).toEqual(files);
  return { ...project, ...result };
}

test('a new limit changes that limit, the version and the date, and no other byte', async () => {
  const before = createProject()
    .files()
    .map((text) => text.split('\n'));
  const redrawn = withCarLimit(120).map((each) => ({
    ...each,
    line: each.line.slice(1).reverse(),
  }));
  const [source, dataset] = (await imported(redrawn))
    .files()
    .map((text, file) => text.split('\n').filter((line, at) => line !== before[file][at]));
  expect(source.map((line) => line.trim())).toEqual([
    '"version": "2026.11.1",',
    '"dataDate": "2026-11-20",',
    '"limits": {"car":120,"bus":100,"truck":90},',
  ]);
  expect(dataset).toEqual([
    expect.stringContaining('{"version":"2026.11.1","dataDate":"2026-11-20"'),
    expect.stringMatching(/"a1-lipovo-breznik".*"car":120/),
    expect.stringMatching(/"a1-breznik-lipovo".*"car":120/),
  ]);
});

describe('the version and the date', () => {
  test.each([
    ['2026.9.2', new Date(2026, 9, 1), '2026.10.1'],
    ['2026.10.9', new Date(2026, 9, 31), '2026.10.10'],
    ['2026.12.3', new Date(2027, 0, 1), '2027.1.1'],
    ['2026.8.1', new Date(2025, 11, 1), '2026.8.2'],
  ])('after version %s on %j comes %s', (current, today, next) => {
    expect(nextVersion(current, today)).toBe(next);
  });

  test.each([
    ['is renewed at four weeks', '2026-10-23', DRAWINGS, ['--renew'], '2026.11.1', '2026-11-20'],
    ['is not renewed sooner', '2026-10-24', DRAWINGS, ['--renew'], '2026.8.1', '2026-10-24'],
    ['is not renewed unasked', '2026-08-31', DRAWINGS, [], '2026.8.1', '2026-08-31'],
    [
      'is not renewed unconfirmed',
      '2026-08-31',
      withCarLimit('?'),
      ['--renew'],
      '2026.8.1',
      '2026-08-31',
    ],
    ['never gets an earlier date', '2026-11-21', withCarLimit(120), [], '2026.11.1', '2026-11-21'],
  ])('a list %s', async (_, listDate, map, flags, version, dataDate) => {
    const project = createProject({ dataDate: listDate });
    await project.import(map, ...flags);
    expect(project.dataset()).toMatchObject({ version, dataDate });
  });
});

describe('status', () => {
  test('a zone suspended one way is measured and marked, until it is certified again', async () => {
    const wayBack = { ...FIRST, name: 'Брезник - Липово', ways: 'в едната посока' };
    const project = await imported([...changing(FIRST, { folder: SUSPENDED }), wayBack]);
    expect(project.zone(FIRST_ID)).toMatchObject({ active: true, suspended: true });
    expect(project.zone('a1-breznik-lipovo').suspended).toBeUndefined();

    expect((await imported(DRAWINGS, project)).text).toMatch(/^certified .*: Lipovo → Breznik$/m);
    expect(project.sections()).toEqual(SECTIONS);
  });

  test('a withdrawn section stays listed as inactive, and comes back as it was', async () => {
    const project = await imported([SECOND, THIRD], createProject(), '--allow-removals');
    expect(project.zone(FIRST_ID).active).toBe(false);

    expect((await imported(DRAWINGS, project)).rows).toEqual([`added ${FIRST.name}`]);
    expect(project.sections()).toEqual(SECTIONS);
  });
});

describe('a new section', () => {
  const { line } = newDrawing();
  const adding = (fields) => imported([...DRAWINGS, { ...newDrawing(), ...fields }]);

  test('is named in both scripts, and put with its road', async () => {
    const project = await adding({});
    expect(project.sections()[2]).toMatchObject({
      zoneIds: [NEW_ID, 'a1-stara-reka-nova-zagora'],
      from: { nameBg: 'Нова Загора', nameEn: 'Nova Zagora', kmPost: '240+000' },
      to: { nameBg: 'Стара река', nameEn: 'Stara Reka', kmPost: '246+010' },
      statedLengthM: 6010,
      limits: MOTORWAY,
    });
    expect(project.sections().toSpliced(2, 1)).toEqual(SECTIONS);
  });

  test.each(
    Object.entries({
      'runs either way': line.toReversed(),
      'stops short': line.slice(1, -2),
      'runs on': [...line, pointPast(line, 400)],
      'doubles back': [...line.slice(0, 40), ...line.slice(17, 39).reverse(), ...line.slice(18)],
      'overshoots twice, and ends by going back': [
        ...line,
        pointPast(line, 95),
        ...line.slice(-10).reverse(),
        ...line.slice(-10),
        pointPast(line, 95),
        line.at(-1),
      ].reverse(),
    }),
  )('runs from point to point, though its line %s', async (_, drawn) => {
    expect((await adding({ line: drawn })).zone(NEW_ID)).toMatchObject({
      entry: { lat: expect.closeTo(line[0][0], 5), lon: expect.closeTo(line[0][1], 5) },
      lengthM: expect.closeTo(6000, -0.5),
    });
  });

  test('with names that are nearly alike is still turned the right way', async () => {
    const added = newDrawing({ names: ['яз. Ясен', 'Ясен'] });
    for (const drawn of [line, line.toReversed()]) {
      const project = await adding({ ...added, line: drawn });
      expect(project.zone('a1-yaz-yasen-yasen').entry).toEqual(toPoint(line[0]));
    }
  });

  test('with no points is taken to run against its name, with a warning', async () => {
    const project = await adding({ cameras: [] });
    expect(project.zone(NEW_ID).exit).toEqual(toPoint(line[0]));
    expect(project.text).toContain('no camera shows which end is which');
  });

  test('that is certified one way is measured that way alone', async () => {
    const project = await adding({ ways: 'в едната посока' });
    expect(project.sections()[2].status).toEqual(['certified', 'withdrawn']);
  });

  test.each([0, 90, 180, 270])('35 m from a listed camera at %d° shares it', async (gapDeg) => {
    const onward = roadFrom(shifted(SECOND.line.at(-1), gapDeg, 35), 90, 6000);
    const project = await adding(newDrawing({ names: ['Горно Яворво', 'Мухово'], line: onward }));
    expect(project.zone('a1-gorno-yavorovo-muhovo').polyline[0]).toEqual(SECOND.line.at(-1));
    expect(project.sections().toSpliced(2, 1)).toEqual(SECTIONS);
  });

  test('shares a camera with another new one', async () => {
    const onward = roadFrom(shifted(line.at(-1), 20, 20), 90, 6000);
    const next = newDrawing({ names: ['Стара река', 'Ямбол'], line: onward });
    const project = await imported([...DRAWINGS, newDrawing(), next]);
    expect(project.zone('a1-stara-reka-yambol').entry).toEqual(project.zone(NEW_ID).exit);
  });

  test.each([
    ['A-5', 10, { road: 'A5', roadNameEn: 'Cherno More motorway', direction: 'N' }],
    ['III-5004', 250, { road: 'III-5004', roadNameBg: 'Път III-5004', direction: 'W' }],
    ['A-1', 160, { road: 'A1', direction: 'E' }],
  ])('on the %s heading %d° is described by its road', async (road, bearingDeg, expected) => {
    const drawing = newDrawing({ line: roadFrom(line[0], bearingDeg, 6000) });
    const project = await adding({ ...drawing, road, limits: ORDINARY });
    const id = `${expected.road.toLowerCase()}-nova-zagora-stara-reka`;
    expect(project.zone(id)).toMatchObject(expected);
  });
});

test('a shared camera whose point moves takes both ends with it', async () => {
  const camera = { name: 'Брезник', kmPost: '5+300', position: SECOND.line[3] };
  const project = await imported([
    { ...FIRST, cameras: [FIRST.cameras[0], camera] },
    { ...SECOND, cameras: [SECOND.cameras[1]] },
    THIRD,
  ]);
  const at = toPoint(camera.position);
  expect(project.zone(FIRST_ID)).toMatchObject({ exit: at, lengthM: 5300 });
  expect(project.zone('a1-breznik-gorno-yavorovo')).toMatchObject({ entry: at, lengthM: 3700 });
  expect(project.sections()[1].from.kmPost).toBe('5+300');
});

describe('ids are kept', () => {
  test.each([
    ['a camera is renamed', { name: 'Брезник - Пауново' }, { nameEn: 'Paunovo – Breznik' }],
    ['the road is renumbered', { road: 'A-9' }, { road: 'A9', roadNameEn: 'A9 motorway' }],
    [
      'a camera moves far',
      { cameras: [{ name: 'Липово', position: FIRST.line[15] }], line: FIRST.line.slice(15) },
      { lengthM: 3500 },
    ],
  ])('when %s', async (_, fields, expected) => {
    const project = await imported(changing(FIRST, fields));
    expect(project.sections().map(({ zoneIds }) => zoneIds)).toEqual(
      SECTIONS.map(({ zoneIds }) => zoneIds),
    );
    expect(project.zone(FIRST_ID)).toMatchObject(expected);
  });

  test('when a new section takes the old names of a renamed one', async () => {
    const renamed = changing(FIRST, { name: 'Пауново - Брезник' });
    const namesake = newDrawing({ names: ['Липово', 'Брезник'] });
    const project = await imported([...renamed, namesake], await imported(renamed));
    expect(project.zone(FIRST_ID).nameEn).toBe('Paunovo – Breznik');
    expect(project.zone(`${FIRST_ID}-2`).lengthM).toBe(6000);
  });
});

describe('a section that cannot be believed is named, and holds up only itself', () => {
  const limits = (change) => ({ limits: { ...MOTORWAY, ...change } });

  test.each([
    ['cannot read its car limit', limits({ car: 'много' })],
    ['cannot read its car limit', limits({ car: '140/120' })],
    ['cannot read its truck limit', limits({ truck: '' })],
    ["is above the law's car 140", limits({ car: 150 })],
    ["is above the law's car 90", { road: 'I-8' }],
    ['is lowest for cars', limits({ car: 40 })],
    ['impossible limit of 9 km/h', limits({ truck: 9 })],
    ['cannot read its road', { road: 'E80' }],
    ['its name is not two cameras', { name: 'Линия 7' }],
    ['a line of 0 m cannot be a section', { line: FIRST.line.slice(0, 1) }],
    ['m cannot be a section', { line: FIRST.line.with(3, [42.5, 27]) }],
    ['point 4 of its line is no place in Bulgaria', { line: FIRST.line.with(3, [42, NaN]) }],
    [
      'the camera at Липово is 100 m from its line',
      { cameras: [{ name: 'Липово', position: shifted(FIRST.line[0], 0, 100) }] },
    ],
  ])('%s', async (cause, fields) => {
    const project = createProject();
    const before = project.files();
    const map = changing(FIRST, fields);
    const { status, rows, text } = await project.check(map);
    expect({ status, rows }).toEqual({ status: 1, rows: [`blocked ${FIRST.name}`] });
    expect(text).toMatch(new RegExp(`Lipovo - Breznik.*${cause}`));
    expect((await project.import(map)).status).toBe(2);
    expect(project.files()).toEqual(before);

    expect((await project.import(changing(THIRD, { folder: SUSPENDED }, map))).status).toBe(0);
    expect(project.sections()).toEqual(
      SECTIONS.with(2, { ...SECTIONS[2], status: ['suspended', 'suspended'] }),
    );
  });

  test('a new one', async () => {
    const { text } = await createProject().check([...DRAWINGS, { ...newDrawing(), road: '' }]);
    expect(text).toMatch(/^blocked +Нова Загора - Стара река \(Nova Zagora - Stara Reka\)/m);
  });

  test.each([120, '?'])('one that is drawn again with a limit of %s', async (car) => {
    const map = [...changing(FIRST, { folder: SUSPENDED }), { ...FIRST, ...limits({ car }) }];
    expect((await createProject().check(map)).rows).toEqual([`blocked ${FIRST.name}`]);
  });
});

test('corrections let through an expressway, and a name with many dashes', async () => {
  const limits = { car: 120, bus: 100, truck: 90 };
  const corrections = [
    {
      kind: 'name',
      official: 'Нова-Загора-Стара река',
      corrected: 'Нова Загора - Стара река',
      reason: 'A slip.',
    },
    {
      kind: 'limits',
      road: 'I-6',
      cameras: ['Стара река', 'Нова Загора'],
      official: limits,
      corrected: limits,
      reason: 'An expressway.',
    },
  ];
  const added = { ...newDrawing(), name: 'Нова-Загора-Стара река', road: 'I-6', limits };
  const project = await imported([...DRAWINGS, added], createProject({ corrections }));
  expect(project.zone('i-6-nova-zagora-stara-reka').limits).toEqual(limits);
});

describe('nothing is written', () => {
  test.each([
    [/1 of 3 sections would be withdrawn.*--allow-removals/, [SECOND, THIRD]],
    [
      /Липово – Брезник.*a test drive|Нова Загора.*a test drive/,
      [...DRAWINGS, newDrawing({ line: FIRST.line.slice(0, 30) })],
    ],
  ])('if %s', async (message, map) => {
    const project = createProject();
    const before = project.files();
    const { status, errors } = await project.import(map);
    expect([status, errors[0]]).toEqual([2, expect.stringMatching(message)]);
    expect(project.files()).toEqual(before);
  });

  test('if the second file cannot be written', async () => {
    const project = createProject();
    const before = project.files();
    const { rename } = fs;
    const disk = jest
      .spyOn(fs, 'rename')
      .mockImplementation((from, to, done) =>
        to.endsWith('sections.json') ? done(new Error('the disk is full')) : rename(from, to, done),
      );
    const { status } = await project.import(withCarLimit(120));
    disk.mockRestore();
    expect(status).toBe(2);
    expect(project.files()).toEqual(before);
    expect(readdirSync(path.join(project.folder, 'assets'))).toEqual(['zones.json']);
  });
});
