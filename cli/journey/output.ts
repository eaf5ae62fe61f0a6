import { leastTimeOf, type Zone } from '@/engine';
import { formats } from '@/i18n/format';
import { catalogues } from '@/i18n/language';
import { isWhole, partOf } from '@/runtime/journey/placement';
import type { Route, Stops } from '@/runtime/journey/plan';
import { summarise, titleOf } from '@/runtime/journey/summary';

import { gridFor } from '../columns';
import { printable } from '../terminal';
import type { ZoneOptions } from '../zoneOptions';

interface Answer {
  stops: Stops;
  routes: readonly Route[];
  unplaced: readonly Zone[];
}

export const asJson = ({ routes, unplaced }: Answer): string =>
  JSON.stringify({
    routes: routes.map(({ km, roads, passages }) => ({
      km,
      roads,
      zoneIds: passages.filter(isWhole).map(({ zone }) => zone.id),
      partialZoneIds: passages.filter(partOf).map(({ zone }) => zone.id),
    })),
    ...(unplaced.length > 0 && { unplacedZoneIds: unplaced.map(({ id }) => id) }),
  });

export function asText(
  { stops, routes, unplaced }: Answer,
  dataDate: string,
  { vehicle, lang }: ZoneOptions,
): string {
  const words = catalogues[lang].journey;
  const { limitsFor, atLeast, suspended } = catalogues[lang].zones;
  const format = formats[lang];

  const cellsOf = (zone: Zone, inPart?: string): string[] => {
    const limitKmh = zone.limits[vehicle];
    const remarks = [inPart, zone.suspended && suspended(format.day(dataDate))];
    return [
      zone.road,
      format.name(zone),
      format.speed(limitKmh),
      format.distance(zone.lengthM),
      atLeast(format.duration(leastTimeOf({ ...zone, limitKmh }))),
      remarks.filter(Boolean).join('. '),
    ];
  };
  const table = (rows: string[][]): string[] => {
    const columns = ['', '', format.kmh, format.km, '', ''].map((unit) => ({ heading: '', unit }));
    return rows.map(gridFor(columns, rows).line).map((line) => `  ${line}`);
  };
  const linesOf = (route: Route): string[] => {
    const { roads, length, zones, totals } = summarise(route, vehicle, lang);
    const rows = route.passages.map((passage) => {
      const part = partOf(passage);
      return cellsOf(passage.zone, part && words.inPart[part]);
    });
    return [`${roads} · ${length} · ${zones}`, ...table(rows), ...(totals ? [totals] : [])];
  };

  const paragraphs = [
    [titleOf(stops, lang), limitsFor(catalogues[lang].common.vehicles[vehicle])],
    ...routes.map(linesOf),
  ];
  if (unplaced.length > 0) {
    paragraphs.push([
      words.unplaced,
      words.unplacedDetail(unplaced.length),
      ...table(unplaced.map((zone) => cellsOf(zone))),
    ]);
  }
  return paragraphs.map((lines) => lines.map(printable).join('\n')).join('\n\n');
}
