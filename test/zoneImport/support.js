import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { lerp, Line, toPoint, translate, vectorAt } from '@/engine';

import { writeKml } from '../../dev/agencyMap';
import { buildDataset, formatDataset } from '../../tools/zones/dataset';
import { toLatLon } from '../../tools/zones/lines';
import { runZones } from '../../tools/zones/program';
import { formatSource } from '../../tools/zones/source';
import corrections from '../fixtures/zoneData/corrections.json';
import source from '../fixtures/zoneData/sections.json';

const drawingOf = ({ road, from, to, statedLengthM, limits, line }) => ({
  name: `${from.nameBg} - ${to.nameBg}`,
  road: road.replace(/^A/, 'A-'),
  statedLengthM,
  limits,
  line,
  cameras: [
    ...line.slice(0, 1).map((position) => ({ name: from.nameBg, kmPost: from.kmPost, position })),
    ...line.slice(-1).map((position) => ({ name: to.nameBg, kmPost: to.kmPost, position })),
  ],
});

/** The 38 sections of 2026-08-31. They are a copy, so that a real import breaks no test. */
export const allSections = source.sections;
export const allDrawings = allSections.map(drawingOf);

/** A shorter list, for speed, with every known fault and a shared camera. */
const STARTS = ['Vakarel', 'Gorni Bogrov', 'Dolni Dabnik', 'Balgarski Izvor', 'Sopot', 'Ihtiman'];
export const sections = allSections.filter(({ from }) => STARTS.includes(from.nameEn));
export const drawings = sections.map(drawingOf);

export const VAKAREL = 'Вакарел - Ихтиман';
export const drawing = (name) => drawings.find((each) => each.name === name);

/** The map with some fields of one section replaced. */
export const changing = (name, change, map = drawings) =>
  map.map((each) => (each.name === name ? { ...each, ...change(each) } : each));

export const shifted = (point, bearingDeg, byM) =>
  toLatLon(translate(toPoint(point), vectorAt(bearingDeg, byM)));

/** Beyond either end the line continues straight. */
export const pointAlong = (line, alongM) => toLatLon(new Line(line).pointAt(alongM));
export const extended = (line, byM) => [...line, pointAlong(line, new Line(line).lengthM + byM)];

export const densified = (line, times) =>
  line.flatMap((point, index) =>
    Array.from({ length: line[index + 1] ? times : 1 }, (_, step) =>
      point.map((value, axis) => lerp(value, line[index + 1]?.[axis] ?? value, step / times)),
    ),
  );

/** A straight 6 km section with a point every 100 m, by default far from all others. */
export function newDrawing({
  names = ['Нова Загора', 'Стара река'],
  start = [42.45, 26],
  bearingDeg = 90,
  ...fields
} = {}) {
  const line = Array.from({ length: 61 }, (_, step) => shifted(start, bearingDeg, step * 100));
  return {
    name: names.join(' - '),
    road: 'A-1',
    statedLengthM: 6010,
    limits: { car: 140, bus: 100, truck: 90 },
    line,
    cameras: [
      { name: names[0], kmPost: '240+000', position: line[0] },
      { name: names[1], kmPost: '246+010', position: line.at(-1) },
    ],
    ...fields,
  };
}

const folders = [];
afterEach(() => folders.splice(0).forEach((folder) => rmSync(folder, { recursive: true })));

/** A scratch copy of the zone data, and the three commands pointed at it. */
export function createProject(list = sections) {
  const folder = mkdtempSync(path.join(tmpdir(), 'zones-'));
  folders.push(folder);
  const read = (file) => readFileSync(path.join(folder, file), 'utf8');
  const write = (file, content) => writeFileSync(path.join(folder, file), content);
  mkdirSync(path.join(folder, 'data'));
  mkdirSync(path.join(folder, 'assets'));
  write('data/corrections.json', JSON.stringify(corrections, null, 2));
  write('data/sections.json', formatSource({ ...source, sections: list }));
  write(
    'assets/zones.json',
    formatDataset(buildDataset({ ...source, sections: list }), source.credit),
  );

  async function run(...args) {
    const [out, errors] = [[], []];
    const status = await runZones([...args, '--project', '.'], {
      log: (text) => out.push(...text.split('\n')),
      error: (text) => errors.push(...text.split('\n')),
      folder,
      today: new Date(2026, 10, 20, 12),
    });
    /** Such as "limits Вакарел - Ихтиман", for each row about a section. */
    const rows = out.flatMap((line) => /^(\w+) {2,}(.+?) \(/.exec(line)?.slice(1).join(' ') ?? []);
    return { status, rows, errors, text: out.join('\n') };
  }

  const onMap =
    (command) =>
    (map, ...flags) => {
      write('map', Array.isArray(map) ? writeKml(map) : map);
      return run(command, 'map', ...flags);
    };

  return {
    folder,
    read,
    write,
    run,
    check: onMap('check'),
    import: onMap('import'),
    files: () => [read('data/sections.json'), read('assets/zones.json')],
    sections: () => JSON.parse(read('data/sections.json')).sections,
    dataset: () => JSON.parse(read('assets/zones.json')),
    zone: (id) => JSON.parse(read('assets/zones.json')).zones.find((zone) => zone.id === id),
  };
}
