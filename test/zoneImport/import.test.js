import fs, { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { findSuccessor, Line, parseZoneDataset, ZoneIndex } from '@/engine';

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
  sections,
  shifted,
  VAKAREL,
} from './support';
import { nextVersion } from '../../tools/zones/release';

const NEW_ID = 'a1-nova-zagora-stara-reka';
const withCarLimit = (car, name = VAKAREL) =>
  changing(name, ({ limits }) => ({ limits: { ...limits, car } }));

/** Imports a map, and shows that the list then agrees with it and a second import changes nothing. */
async function imported(map, project = createProject()) {
  const result = await project.import(map);
  expect(result).toMatchObject({ status: 0, errors: [] });
  const files = project.files();
  expect((await project.check(map)).status).toBe(0);
  expect((await project.import(map)).status).toBe(0);
  expect(project.files()).toEqual(files);
  return { ...project, text: result.text };
}

test('an unchanged map writes nothing', async () => {
  const project = createProject();
  const inodes = () =>
    ['data/sections.json', 'assets/zones.json'].map(
      (file) => statSync(path.join(project.folder, file)).ino,
    );
  const before = [project.files(), inodes()];
  expect((await project.import(drawings)).status).toBe(0);
  expect([project.files(), inodes()]).toEqual(before);
});

test('a new limit changes that limit, the version and the date, and no other byte', async () => {
  const before = createProject()
    .files()
    .map((text) => text.split('\n'));
  const redrawn = withCarLimit(120).map((each) => ({
    ...each,
    line: densified(each.line, 3).reverse(),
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
    expect.stringMatching(/"a1-vakarel-ihtiman".*"car":120/),
    expect.stringMatching(/"a1-ihtiman-vakarel".*"car":120/),
  ]);
});

test('a second change on one day gets a greater version', async () => {
  const project = await imported(withCarLimit(130), await imported(withCarLimit(120)));
  expect(project.dataset().version).toBe('2026.11.2');
});

test.each([
  ['2026.9.2', new Date(2026, 9, 1), '2026.10.1'],
  ['2026.10.9', new Date(2026, 9, 31), '2026.10.10'],
  ['2026.12.3', new Date(2027, 0, 1), '2027.1.1'],
  ['2026.8.1', new Date(2025, 11, 1), '2026.8.2'],
])('after version %s on %j comes %s', (current, today, next) => {
  expect(nextVersion(current, today)).toBe(next);
});

describe('a new section', () => {
  const { line } = newDrawing();

  test('is oriented by its cameras, tidied, transliterated and put with its road', async () => {
    const untidy = line.toSpliced(30, 0, shifted(line[27], 0, 4)).reverse();
    const project = await imported([newDrawing({ line: untidy }), ...drawings]);
    const section = project.sections()[1];
    expect(section).toEqual({
      zoneIds: [NEW_ID, 'a1-stara-reka-nova-zagora'],
      road: 'A1',
      roadNameBg: 'АМ „Тракия“',
      roadNameEn: 'Trakia motorway',
      from: {
        nameBg: 'Нова Загора',
        nameEn: 'Nova Zagora',
        kmPost: '240+000',
        communityPosition: null,
      },
      to: {
        nameBg: 'Стара река',
        nameEn: 'Stara Reka',
        kmPost: '246+010',
        communityPosition: null,
      },
      direction: 'E',
      statedLengthM: 6010,
      limits: { car: 140, bus: 100, truck: 90 },
      line: [line[0], line.at(-1)],
    });
    expect(project.sections().toSpliced(1, 1)).toEqual(sections);
    expect(project.zone(section.zoneIds[1])).toMatchObject({ direction: 'W', lengthM: 6010 });
    expect(project.text).toContain('Drove all 14 zones');
  });

  test('with no cameras runs in the order of its name, with a warning', async () => {
    const project = await imported([...drawings, newDrawing({ cameras: [] })]);
    expect(project.zone(NEW_ID).polyline[0]).toEqual(line[0]);
    expect(project.text).toContain('no camera shows which end is which');
  });

  test('is not turned round by a camera of the same name on another road', async () => {
    // The listed Sopot lies to the west, nearer to this section's other end.
    const added = newDrawing({ names: ['Карлово', 'Сопот'], line: line.toReversed() });
    const project = await imported([...drawings, { ...added, cameras: added.cameras.slice(1) }]);
    expect(project.zone('a1-karlovo-sopot').polyline[0]).toEqual(line[0]);
  });

  test.each([0, 90, 180, 270])(
    'that starts 35 m from a listed camera at %d° is joined to it',
    async (gapDeg) => {
      const before = new Line(drawing(VAKAREL).line);
      const camera = drawing(VAKAREL).line.at(-1);
      const added = newDrawing({
        names: ['Ихтиман', 'Мухово'],
        start: shifted(camera, gapDeg, 35),
        bearingDeg: before.bearingAt(before.lengthM),
        cameras: [],
      });
      const map = [{ ...added, line: added.line.toReversed() }, drawing(VAKAREL)];
      const project = await imported(map, createProject(sections.slice(0, 1)));

      const index = new ZoneIndex(parseZoneDataset(project.dataset()).zones);
      expect(findSuccessor(index, index.get('a1-vakarel-ihtiman')).facts.id).toBe(
        'a1-ihtiman-muhovo',
      );
      expect(project.zone('a1-ihtiman-muhovo').polyline[0]).toEqual(camera);
      expect(project.sections()[1].from).toEqual(sections[0].to);
      expect(project.sections()[0]).toEqual(sections[0]);
    },
  );

  test('is joined to another new one, which also shows which end is which', async () => {
    const second = newDrawing({
      names: ['Стара река', 'Ямбол'],
      start: shifted(line.at(-1), 20, 20),
      cameras: [],
    });
    const project = await imported([
      ...drawings,
      newDrawing({ cameras: [], line: line.toReversed() }),
      second,
    ]);
    expect(project.zone('a1-stara-reka-yambol').entry).toEqual(project.zone(NEW_ID).exit);
  });

  test.each([
    [
      'A-5',
      10,
      {
        road: 'A5',
        roadNameBg: 'АМ „Черно море“',
        roadNameEn: 'Cherno More motorway',
        direction: 'N',
      },
    ],
    [
      'III-5004',
      250,
      { road: 'III-5004', roadNameBg: 'Път III-5004', roadNameEn: 'Road III-5004', direction: 'W' },
    ],
    ['I-3', 125, { road: 'I-3', direction: 'S' }],
  ])('on the %s heading %d° is described by its road', async (road, bearingDeg, expected) => {
    const limits = { car: 90, bus: 80, truck: 80 };
    const project = await imported([...drawings, newDrawing({ road, bearingDeg, limits })]);
    expect(project.zone(`${expected.road.toLowerCase()}-nova-zagora-stara-reka`)).toMatchObject(
      expected,
    );
  });
});

test('all 38 sections, imported as new, get the ids, names, ends and lengths that they have', async () => {
  const project = createProject(allSections);
  const facts = () =>
    project
      .dataset()
      .zones.filter(({ id }) => !/opalchenets|tsaratsovo|zagora/.test(id))
      .map(({ direction, polyline, ...rest }) => rest);
  const before = facts();
  expect((await project.import([newDrawing()], '--allow-removals')).status).toBe(0);
  await imported(
    [newDrawing(), ...allDrawings.map((each) => ({ ...each, line: each.line.toReversed() }))],
    project,
  );
  // Opalchenets and Tsaratsovo are left out: the list has their ends apart, and an import joins them.
  expect(facts()).toEqual(before);
  expect(project.dataset().zones).toHaveLength(78);
});

test('a shared camera that moves stays shared', async () => {
  const [, ...rest] = drawing('Сопот - Голец').line;
  const shorter = changing('Сопот - Голец', () => ({ line: rest }));
  const map = changing(
    'Български извор - Сопот',
    ({ line }) => ({ line: [...line, shifted(rest[0], 0, 10)] }),
    shorter,
  );
  const project = await imported(map);
  const { exit } = project.zone('i-4-balgarski-izvor-sopot');
  expect(project.zone('i-4-sopot-golets').entry).toEqual(exit);
  expect(exit.lon).toBe(rest[0][1]);
});

describe('ids are kept', () => {
  const moved = ({ line }) => ({ line: extended(line, 300).reverse(), statedLengthM: 19500 });

  test.each([
    [
      'a camera is renamed',
      () => ({ name: 'Ихтиман - Пауново' }),
      { nameBg: 'Пауново – Ихтиман', nameEn: 'Paunovo – Ihtiman' },
    ],
    ['both are renamed', () => ({ name: 'Пауново - Живково' }), { nameEn: 'Paunovo – Zhivkovo' }],
    ['a camera is moved', moved, { lengthM: 19500, entry: { lat: 42.550487, lon: 23.702641 } }],
    [
      'it is renamed and moved',
      (each) => ({ ...moved(each), name: 'Вакарел - Живково' }),
      { nameEn: 'Vakarel – Zhivkovo', lengthM: 19500 },
    ],
    ['the road is renumbered', () => ({ road: 'A-9' }), { road: 'A9', roadNameEn: 'A9 motorway' }],
  ])('when %s', async (_, change, expected) => {
    const ids = (project) => project.dataset().zones.map(({ id }) => id);
    const project = await imported(changing(VAKAREL, change));
    expect(ids(project)).toEqual(ids(createProject()));
    expect(project.zone('a1-vakarel-ihtiman')).toMatchObject(expected);
  });

  test('when a new section takes the old names of a renamed one', async () => {
    const renamed = changing(VAKAREL, () => ({ name: 'Пауново - Ихтиман' }));
    const namesake = newDrawing({ names: ['Вакарел', 'Ихтиман'] });
    const project = await imported([...renamed, namesake], await imported(renamed));
    expect(project.zone('a1-vakarel-ihtiman').nameEn).toBe('Paunovo – Ihtiman');
    expect(project.zone('a1-vakarel-ihtiman-2').lengthM).toBe(6010);
  });
});

describe('nothing is written', () => {
  test.each([
    [
      '140 km/h on an ordinary road',
      withCarLimit(140, 'Сопот - Голец'),
      /Сопот - Голец.*ordinary road: car 140 km\/h \(at most 90\)/,
    ],
    ['150 km/h on a motorway', withCarLimit(150), /Вакарел - Ихтиман.*motorway: car 150/],
    [
      'a lower limit for cars than for buses',
      withCarLimit(40),
      /Вакарел - Ихтиман.*car 40, bus 100/,
    ],
    ['14 km/h', withCarLimit(14), /Вакарел - Ихтиман.*impossible limit of 14/],
    [
      'motorway limits on a new section of the I-8',
      [...drawings, newDrawing({ road: 'I-8' })],
      /Нова Загора.*truck 90 km\/h \(at most 80\)/,
    ],
    [
      'a limit that is no number',
      withCarLimit('много'),
      /Вакарел - Ихтиман.*cannot read the car limit/,
    ],
    [
      'a length that its line cannot have',
      changing(VAKAREL, () => ({ statedLengthM: 25000 })),
      /Вакарел - Ихтиман.*more than 5%/,
    ],
  ])('for %s', async (_, map, message) => {
    const project = createProject();
    const before = project.files();
    expect(await project.import(map)).toMatchObject({
      status: 2,
      errors: [expect.stringMatching(message)],
    });
    expect(project.files()).toEqual(before);
  });

  test('for four of 38 sections gone, unless that is allowed', async () => {
    const project = createProject(allSections);
    const before = project.files();
    expect(await project.import(allDrawings.slice(4))).toMatchObject({
      status: 2,
      errors: [expect.stringMatching(/8 of 76 zones would vanish.*--allow-removals/)],
    });
    expect(project.files()).toEqual(before);

    expect((await project.import(allDrawings.slice(-1), '--allow-removals')).status).toBe(0);
    expect(project.dataset().zones).toHaveLength(2);
  });

  test('for a section that the engine cannot tell from another', async () => {
    const project = createProject();
    const before = project.files();
    const inside = newDrawing({ line: drawing(VAKAREL).line.slice(0, 30), statedLengthM: null });
    const { status, errors } = await project.import([...drawings, inside]);
    expect(errors[0]).toMatch(/Вакарел – Ихтиман.*a test drive was measured as a1-nova-zagora/);
    expect(status).toBe(2);
    expect(project.files()).toEqual(before);
  });

  test('for a section that runs on into the next', async () => {
    const map = changing('Български извор - Сопот', ({ line }) => ({
      line: [...line, ...drawing('Сопот - Голец').line.slice(1, 6)],
      statedLengthM: null,
    }));
    const { status, errors } = await createProject().import(map);
    expect(errors.join()).toContain(
      '(i-4-sopot-golets): a test drive from i-4-balgarski-izvor-sopot would give no trip',
    );
    expect(status).toBe(2);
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

describe('the guards let through', () => {
  test('exactly a tenth gone', async () => {
    const project = await imported(allDrawings.slice(-9), createProject(allSections.slice(-10)));
    expect(project.sections()).toEqual(allSections.slice(-9));
  });

  test('expressway limits that a correction confirms', async () => {
    const limits = { car: 120, bus: 100, truck: 90 };
    const correction = {
      kind: 'limits',
      road: 'I-4',
      cameras: ['Голец', 'Сопот'],
      official: limits,
      corrected: limits,
      reason: 'An expressway.',
    };
    const project = createProject();
    project.write('data/corrections.json', JSON.stringify([correction]));
    await imported(
      changing('Сопот - Голец', () => ({ limits })),
      project,
    );
    expect(project.zone('i-4-sopot-golets').limits).toEqual(limits);
  });
});
