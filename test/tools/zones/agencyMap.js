/** A made-up list of sections, and maps of it in the agency's format. */

import { strToU8, zipSync } from 'fflate';

import { Line, toPoint, translate, vectorAt } from '@/engine';

import { toLatLon } from '../../../tools/zones/lines';

export const MOTORWAY = { car: 140, bus: 100, truck: 90 };
export const ORDINARY = { car: 90, bus: 80, truck: 80 };
export const CERTIFIED = 'сертифицирани участъци';
export const SUSPENDED = 'чакат метрологична проверка';

export const shifted = (point, bearingDeg, byM) =>
  toLatLon(translate(toPoint(point), vectorAt(bearingDeg, byM)));

/** Beyond either end the line continues straight. */
export const pointAlong = (line, alongM) => toLatLon(new Line(line).pointAt(alongM));
export const pointPast = (line, byM) => pointAlong(line, new Line(line).lengthM + byM);

/** Steps of 100 m, which wind gently about a bearing and run straight near the ends. */
export function roadFrom(start, bearingDeg, lengthM) {
  const line = [toPoint(start)];
  for (let atM = 0; atM < lengthM; atM += 100) {
    const windDeg = atM < 600 || atM >= lengthM - 600 ? 0 : 20 * Math.sin(atM / 500);
    line.push(translate(line.at(-1), vectorAt(bearingDeg + windDeg, 100)));
  }
  return line.map(toLatLon);
}

function section(road, names, line, limits) {
  const [from, to] = Object.entries(names).map(([nameBg, nameEn]) => ({
    nameBg,
    nameEn,
    kmPost: null,
    communityPosition: null,
  }));
  const idOf = (a, b) => `${road} ${a.nameEn} ${b.nameEn}`.toLowerCase().replaceAll(' ', '-');
  return {
    zoneIds: [idOf(from, to), idOf(to, from)],
    road,
    roadNameBg: `Път ${road}`,
    roadNameEn: `Road ${road}`,
    from,
    to: { ...to, communityPosition: line.at(-1) },
    statedLengthM: (line.length - 1) * 100,
    limits,
    status: ['certified', 'certified'],
    line,
  };
}

const first = roadFrom([42.5, 24], 90, 5000);

/** The first two share a camera. */
export const SECTIONS = [
  section('A1', { Липово: 'Lipovo', Брезник: 'Breznik' }, first, MOTORWAY),
  section(
    'A1',
    { Брезник: 'Breznik', 'Горно Яворово': 'Gorno Yavorovo' },
    roadFrom(first.at(-1), 90, 4000),
    MOTORWAY,
  ),
  section(
    'I-5',
    { 'Язовир Дъбово': 'Yazovir Dabovo', Дъбово: 'Dabovo' },
    roadFrom([43, 25], 180, 2500),
    ORDINARY,
  ),
];

const drawingOf = ({ road, from, to, statedLengthM, limits, line }) => ({
  name: `${from.nameBg} - ${to.nameBg}`,
  folder: CERTIFIED,
  ways: 'в двете посоки',
  road: road.replace(/^A/, 'A-'),
  statedLengthM,
  limits,
  line,
  cameras: [
    { name: from.nameBg, kmPost: from.kmPost, position: line[0] },
    { name: to.nameBg, kmPost: to.kmPost, position: line.at(-1) },
  ],
});

export const DRAWINGS = SECTIONS.map(drawingOf);
export const [FIRST, SECOND, THIRD] = DRAWINGS;

/** The map with some fields of one drawing replaced. */
export const changing = ({ name }, fields, map = DRAWINGS) =>
  map.map((each) => (each.name === name ? { ...each, ...fields } : each));

/** A 6 km section, by default far from all others. */
export const newDrawing = ({
  names = ['Нова Загора', 'Стара река'],
  line = roadFrom([42.45, 26], 90, 6000),
} = {}) => ({
  ...FIRST,
  name: names.join(' - '),
  statedLengthM: 6010,
  line,
  cameras: [
    { name: names[0], kmPost: '240+000', position: line[0] },
    { name: names[1], kmPost: '246+010', position: line.at(-1) },
  ],
});

function placemark(name, rows, shape, points) {
  const coordinates = points.map(([lat, lon]) => `${lon},${lat},0`).join('\n');
  return `<Placemark><name>${name}</name>
    <description><![CDATA[${[name, '', ...rows].join(' <br> ')}]]></description>
    <${shape}><coordinates>\n${coordinates}\n</coordinates></${shape}></Placemark>`;
}

const cameraPlacemark = ({ name, kmPost, position }) =>
  placemark(name, [`км   ${kmPost ?? ''}`], 'Point', [position]);

function sectionPlacemark({ name, folder, ways, road, statedLengthM, limits, line }) {
  const rows = [
    folder === CERTIFIED ? `Сертифициран участък (${ways})   ${name}` : `Отсечка   ${name}`,
    `Път   ${road}`,
    `Дължина в метри   ${statedLengthM ?? ''}`,
    `Категория А, А2, В   - ${limits.car} km/h`,
    'Категория В1   - не',
    `Категория BE, C1, D   - ${limits.bus} km/h`,
    `Категория C, CE   - ${limits.truck} km/h`,
  ];
  return placemark(name, rows, 'LineString', line);
}

export function writeKml(drawings) {
  const folders = { камери: drawings.flatMap(({ cameras }) => cameras).map(cameraPlacemark) };
  for (const each of drawings) (folders[each.folder] ??= []).push(sectionPlacemark(each));
  const body = Object.entries(folders).map(
    ([name, placemarks]) => `<Folder><name>${name}</name>\n${placemarks.join('\n')}</Folder>`,
  );
  return `<?xml version="1.0"?>\n<kml><Document>${body.join('\n')}</Document></kml>`;
}

export const writeKmz = (kml) => zipSync({ 'doc.kml': strToU8(kml) });
