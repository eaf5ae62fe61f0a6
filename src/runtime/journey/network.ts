import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';

import { toPoint, type Point } from '@/engine';

import { once } from '../once';
import { JUNCTIONS } from './atlas/junctions';
import { STREET_KMH, STRIPS, USUAL_KMH } from './atlas/roads';
import { placeById } from './places';

/** A road from one town or junction to the next. */
export interface Leg {
  road: string;
  from: string;
  to: string;
  km: number;
  hours: number;
}

export function pointOf(name: string): Point {
  const junction = JUNCTIONS[name];
  const point = junction ? toPoint(junction) : placeById(name);
  if (!point) throw new Error(`The atlas has no town or junction called "${name}".`);
  return point;
}

/** Each item with the one after it. */
const pairsOf = <T>(items: readonly T[]): [T, T][] =>
  items.slice(1).map((item, index) => [items[index] as T, item]);

export const keyOf = ({ from, to }: Pick<Leg, 'from' | 'to'>): string => `${from} > ${to}`;

export const turnRound = (legs: readonly Leg[]): Leg[] =>
  legs.map((leg) => ({ ...leg, from: leg.to, to: leg.from })).reverse();

function readStrip(road: string, course: string): Leg[] {
  const usualKmh = USUAL_KMH[road.replace(/-?\d+/, '')] ?? STREET_KMH;
  const parts = course.split(/\s+-([\d@]+)-\s+/);
  return pairsOf(parts.filter((_, index) => index % 2 === 0)).map(([from, to], index) => {
    const [km = 0, kmh = usualKmh] = parts[2 * index + 1]?.split('@').map(Number) ?? [];
    return { road, from, to, km, hours: km / kmh };
  });
}

/** Each strip of the atlas, once in each direction. */
export const carriageways = once(() =>
  STRIPS.map((strip) => readStrip(...strip)).flatMap((legs) => [legs, turnRound(legs)]),
);

const graph = once(() => {
  const roads = createGraph<undefined, Leg>();
  // A shared stretch goes by the road that the atlas lists first.
  for (const leg of carriageways().flat()) {
    if (!roads.hasLink(leg.from, leg.to)) roads.addLink(leg.from, leg.to, leg);
  }
  return roads;
});

/** The way through the given towns or junctions that costs least, which by default is in time. */
export function bestWay(stops: readonly string[], costOf = (leg: Leg): number => leg.hours): Leg[] {
  const finder = aStar(graph(), { oriented: true, distance: (_, __, { data }) => costOf(data) });
  return pairsOf(stops)
    .flatMap(([from, to]) => pairsOf(finder.find(from, to).reverse()))
    .flatMap(([from, to]) => graph().getLink(from.id, to.id)?.data ?? []);
}
