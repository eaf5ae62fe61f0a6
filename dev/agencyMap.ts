/** Writes maps in the agency's format, for tests and benchmarks of the zone import. */

import { strToU8, zipSync } from 'fflate';

import { isMotorway, type LatLon, type Limits } from '@/engine';

interface CameraPoint {
  name: string;
  kmPost: string | null;
  position: LatLon;
}

interface Drawing {
  name: string;
  road: string;
  statedLengthM: number | null;
  limits: Limits;
  line: LatLon[];
  cameras: CameraPoint[];
}

export const shapeOf = (tag: 'Point' | 'LineString', points: readonly LatLon[]): string =>
  `<${tag}><coordinates>\n${points.map(([lat, lon]) => `${lon},${lat},0`).join('\n')}\n</coordinates></${tag}>`;

function placemark(
  name: string,
  rows: Record<string, string | number | null>,
  shape: string,
): string {
  const pairs = Object.entries(rows).map(([label, value]) => `${label}   ${value ?? ''}`);
  const description = [name, '', ...pairs].join('    <br>   ');
  return `<Placemark><name>${name}</name><description><![CDATA[${description}]]></description>${shape}</Placemark>`;
}

const cameraPlacemark = ({ name, kmPost, position }: CameraPoint, index: number): string =>
  placemark(
    name,
    { Номер: 1001 + index, Местоположение: name, км: kmPost },
    shapeOf('Point', [position]),
  );

export const sectionPlacemark = ({ name, road, statedLengthM, limits, line }: Drawing): string =>
  placemark(
    name,
    {
      'Сертифициран участък за измерване на средна скорост (в двете посоки)': name,
      Път: road,
      'Дължина на участъка в метри': statedLengthM,
      'Ограничение на скоростта по категории': null,
      'Категория А,А2,В': `- ${limits.car} km/h`,
      'Категория В1': isMotorway(road) ? '- забранено' : '- 70 km/h',
      'Категория BE,C1,C1E,D,D1,D1E,DE': `- ${limits.bus} km/h`,
      'Категория C и CE': `- ${limits.truck} km/h`,
    },
    shapeOf('LineString', line),
  );

const folder = (name: string, placemarks: string[]): string =>
  `<Folder><name>${name}</name>\n${placemarks.join('\n')}\n</Folder>`;

export const writeKml = (drawings: readonly Drawing[]): string =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    folder(
      'камери за средна скорост',
      drawings.flatMap(({ cameras }) => cameras).map(cameraPlacemark),
    ),
    folder(
      'сертифицирани участъци за измерване на средната скорост',
      drawings.map(sectionPlacemark),
    ),
    '</Document></kml>',
  ].join('\n');

export const writeKmz = (kml: string): Uint8Array => zipSync({ 'doc.kml': strToU8(kml) });
