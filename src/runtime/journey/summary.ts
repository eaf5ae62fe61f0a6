/** A journey in words, the same on screen and in the command. */

import { leastTimeOf, type VehicleClass } from '@/engine';
import { formats } from '@/i18n/format';
import { catalogues, type Language } from '@/i18n/language';

import { isWhole } from './placement';
import { nameOf } from './places';
import type { Route, Stops } from './plan';

export function titleOf({ from, via, to }: Stops, language: Language): string {
  const format = formats[language];
  return catalogues[language].journey.between(
    nameOf(from, format),
    nameOf(to, format),
    via && nameOf(via, format),
  );
}

export interface RouteSummary {
  roads: string;
  length: string;
  zones: string;
  /** Of the whole zones, which are the ones that the cameras time. */
  totals: string | undefined;
}

export function summarise(
  { km, roads, passages }: Route,
  vehicleClass: VehicleClass,
  language: Language,
): RouteSummary {
  const words = catalogues[language].journey;
  const format = formats[language];
  const timed = passages
    .filter(isWhole)
    .map(({ zone }) => ({ lengthM: zone.lengthM, limitKmh: zone.limits[vehicleClass] }));
  const timedM = timed.reduce((sum, { lengthM }) => sum + lengthM, 0);
  const leastS = timed.reduce((sum, each) => sum + leastTimeOf(each), 0);
  const leastTime = format.duration(leastS).replace(/ /g, '\u00A0');
  return {
    roads: roads.join(', ') || words.localRoads,
    length: `${km}\u00A0${format.km}`,
    zones: words.zoneCount(timed.length, passages.length - timed.length),
    totals: timed.length > 0 ? words.totals(format.distance(timedM), leastTime) : undefined,
  };
}
