/** assets/zones.json, the list that the app bundles and downloads. */

import { parseZoneDataset, vectorBetween, type ZoneDataset } from '@/engine';

import { endOf, lengthOf, SIDES } from './lines';
import { reversed, type Section, type SectionSource } from './source';

const wayBack = (section: Section): Section => ({
  ...reversed(section),
  zoneIds: [section.zoneIds[1], section.zoneIds[0]],
});

/**
 * A road has two directions however it winds: east and west if its cameras spread further that
 * way, or else north and south.
 */
function directionOf({ road, line }: Section, sections: readonly Section[]): string {
  const start = endOf(line, 'from');
  const cameras = sections
    .filter((each) => each.road === road)
    .flatMap((each) => SIDES.map((side) => vectorBetween(start, endOf(each.line, side))));
  const spreadM = (axis: 'east' | 'north'): number =>
    Math.max(...cameras.map((each) => each[axis])) - Math.min(...cameras.map((each) => each[axis]));

  const { east, north } = vectorBetween(start, endOf(line, 'to'));
  if (spreadM('east') > spreadM('north')) return east > 0 ? 'E' : 'W';
  return north > 0 ? 'N' : 'S';
}

function zoneOf(section: Section, direction: string): unknown {
  const { road, roadNameBg, roadNameEn, from, to, statedLengthM, limits, status, line } = section;
  return {
    id: section.zoneIds[0],
    nameBg: `${from.nameBg} – ${to.nameBg}`,
    nameEn: `${from.nameEn} – ${to.nameEn}`,
    road,
    roadNameBg,
    roadNameEn,
    direction,
    entry: endOf(line, 'from'),
    exit: endOf(line, 'to'),
    lengthM: lengthOf(line),
    ...(statedLengthM !== null && { statedLengthM }),
    limits,
    // A withdrawn zone stays in the list, since a ticket may name it years later.
    active: status[0] !== 'withdrawn',
    ...(status[0] === 'suspended' && { suspended: true }),
    polyline: line,
  };
}

export function buildDataset({ version, dataDate, sections }: SectionSource): ZoneDataset {
  const zones = sections
    .flatMap((section) => [section, wayBack(section)])
    .map((section) => zoneOf(section, directionOf(section, sections)));
  return parseZoneDataset({ version, dataDate, zones });
}

/** One zone a line: small to download, and a diff shows which zones changed. */
export function formatDataset({ version, dataDate, zones }: ZoneDataset, credit: string): string {
  const head = JSON.stringify({ version, dataDate, credit }).slice(0, -1);
  return `${head},"zones":[\n${zones.map((zone) => JSON.stringify(zone)).join(',\n')}\n]}\n`;
}
