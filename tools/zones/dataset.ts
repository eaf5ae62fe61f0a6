/** assets/zones.json, the list that the app bundles and downloads. */

import { getPathLength, getPreciseDistance } from 'geolib';

import { parseZoneDataset, toPoint, type ZoneDataset } from '@/engine';

import type { Section, SectionSource } from './source';

export const OPPOSITE = { N: 'S', E: 'W', S: 'N', W: 'E' } as const;
const MILLIMETRE = 0.001;

const reversed = (section: Section): Section => ({
  ...section,
  zoneIds: [section.zoneIds[1], section.zoneIds[0]],
  from: section.to,
  to: section.from,
  direction: OPPOSITE[section.direction],
  line: section.line.toReversed(),
});

function zoneOf(section: Section): unknown {
  const { road, roadNameBg, roadNameEn, from, to, direction, statedLengthM, limits, line } =
    section;
  const points = line.map(toPoint);
  const lineLengthM = getPathLength(points, (a, b) => getPreciseDistance(a, b, MILLIMETRE));
  return {
    id: section.zoneIds[0],
    nameBg: `${from.nameBg} – ${to.nameBg}`,
    nameEn: `${from.nameEn} – ${to.nameEn}`,
    road,
    roadNameBg,
    roadNameEn,
    direction,
    entry: points.at(0),
    exit: points.at(-1),
    // The longer of the two, so that the average is never flattering.
    lengthM: Math.round(Math.max(statedLengthM ?? 0, lineLengthM)),
    limits,
    polyline: line,
  };
}

export function buildDataset({ version, dataDate, sections }: SectionSource): ZoneDataset {
  const zones = sections.flatMap((section) => [section, reversed(section)]).map(zoneOf);
  return parseZoneDataset({ version, dataDate, zones });
}

/** One zone a line: small to download, and a diff shows which zones changed. */
export function formatDataset({ version, dataDate, zones }: ZoneDataset, credit: string): string {
  const head = JSON.stringify({ version, dataDate, credit }).slice(0, -1);
  return `${head},"zones":[\n${zones.map((zone) => JSON.stringify(zone)).join(',\n')}\n]}\n`;
}
