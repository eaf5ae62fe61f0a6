/**
 * A journey is the fastest way over the atlas's roads (`network.ts`), with the zones that lie on it
 * (`placement.ts`). The atlas knows nothing of zones, so a downloaded list needs no change to it.
 */

import { STREET } from './atlas/roads';
import { bestWay, type Leg } from './network';
import { isWhole, type Passage, type Placement } from './placement';
import type { Place } from './places';

export interface Stops {
  from: Place;
  via?: Place | undefined;
  to: Place;
}

export type Stop = keyof Stops;

export interface Route {
  km: number;
  /** Each main road once, in the order that it is first met. */
  roads: string[];
  passages: Passage[];
}

/** A second way is usual if, where it differs, it takes at most this many times as long. */
const USUAL_DETOUR = 1.1;
/** Less of a road than this does not name a route, unless there is a zone on it. */
const MAIN_ROAD_KM = 10;

export const placesOf = ({ from, via, to }: Stops): Place[] => (via ? [from, via, to] : [from, to]);

/** Whether the stops chosen so far make a journey. One back to its start needs a place between. */
export const isJourney = (stops: Partial<Stops>): stops is Stops =>
  stops.from !== undefined &&
  stops.to !== undefined &&
  [stops.to, stops.via ?? stops.to].some((place) => place !== stops.from);

const kmOf = (legs: readonly Leg[]): number => legs.reduce((sum, { km }) => sum + km, 0);

const roadsOf = (way: readonly Leg[]): string[] =>
  [...new Set(way.map(({ road }) => road))].filter((road) => road !== STREET);

/** Beside a rival, a route is also named by the longest road that it alone takes. */
function routeOf(way: readonly Leg[], placement: Placement, rival = way): Route {
  const km = kmOf(way);
  const passages = placement.along(way);
  const kmOn = (road: string): number => kmOf(way.filter((leg) => leg.road === road));
  const [ownRoad] = roadsOf(way)
    .filter((road) => rival.every((leg) => leg.road !== road))
    .sort((a, b) => kmOn(b) - kmOn(a));
  const isMain = (road: string): boolean =>
    road === ownRoad ||
    kmOn(road) >= Math.min(MAIN_ROAD_KM, km / 4) ||
    passages.some(({ zone }) => zone.road === road);
  return { km, passages, roads: roadsOf(way).filter(isMain) };
}

const zonesOf = ({ passages }: Route): string =>
  passages.map((passage) => `${passage.zone.id} ${String(isWhole(passage))}`).join();

/** To a reader, the same roads in another order are the same name. */
const nameOf = ({ roads }: Route): string => [...roads].sort().join();

const areDistinct = ([a, b]: [Route, Route]): boolean =>
  zonesOf(a) !== zonesOf(b) && nameOf(a) !== nameOf(b);

/** The fastest route, and a second one if it is usual too and meets other zones by other roads. */
export function planRoutes(stops: Stops, placement: Placement): [Route] | [Route, Route] {
  const names = placesOf(stops).map(({ id }) => id);
  const fastest = bestWay(names);
  const other = bestWay(names, (leg) => leg.hours * (fastest.includes(leg) ? USUAL_DETOUR : 1));
  const first = routeOf(fastest, placement);
  const shortNamesFirst: [Route, Route][] = [
    [first, routeOf(other, placement)],
    [routeOf(fastest, placement, other), routeOf(other, placement, fastest)],
  ];
  return shortNamesFirst.find(areDistinct) ?? [first];
}
