import { translate, vectorAt } from '@/engine';
import { isWhole, partOf, placeZones } from '@/runtime/journey/placement';
import { findPlace } from '@/runtime/journey/places';
import { planRoutes } from '@/runtime/journey/plan';

import { bundledZones } from '../../../dev/bundledZones';

export const placement = placeZones(bundledZones);

/** Each route with its whole zones' ids, and its partial ones as "joins ID" or "leaves ID". */
export function plan(from, to, { via, zones } = {}) {
  const stops = { from: findPlace(from), via: via && findPlace(via), to: findPlace(to) };
  return planRoutes(stops, zones ? placeZones(zones) : placement).map((route) => ({
    ...route,
    whole: route.passages.filter(isWhole).map(({ zone }) => zone.id),
    partial: route.passages.filter(partOf).map((each) => `${partOf(each)} ${each.zone.id}`),
  }));
}

/** A straight zone such as a later list might add. */
export function newZone(id, road, [lat, lon], bearingDeg, lengthM = 5000) {
  const entry = { lat, lon };
  const exit = translate(entry, vectorAt(bearingDeg, lengthM));
  const polyline = [entry, exit].map((point) => [point.lat, point.lon]);
  return { ...bundledZones[0], id, nameEn: id, road, entry, exit, polyline, lengthM };
}
