import type { Fix } from '@/engine';

const iso = ({ at }: Fix): string => new Date(at).toISOString();

const element = (name: string, value: number | null): string =>
  value === null ? '' : `<${name}>${value}</${name}>`;

export const toCsv = (fixes: readonly Fix[]): string =>
  [
    'time,lat,lon,speed,bearing,accuracy',
    ...fixes.map((fix) =>
      [iso(fix), fix.lat, fix.lon, fix.speedMps, fix.headingDeg, fix.accuracyM].join(),
    ),
    '',
  ].join('\n');

/** GPX 1.1, with the extensions that Apple's devices write. */
export const toGpx = (fixes: readonly Fix[]): string =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>',
    ...fixes.map((fix) => {
      const extras =
        element('speed', fix.speedMps) +
        element('course', fix.headingDeg) +
        element('hAcc', fix.accuracyM);
      return `<trkpt lat="${fix.lat}" lon="${fix.lon}"><time>${iso(fix)}</time><extensions>${extras}</extensions></trkpt>`;
    }),
    '</trkseg></trk></gpx>',
    '',
  ].join('\n');
