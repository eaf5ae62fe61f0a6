import {
  clamp,
  COVERAGE,
  distanceBetween,
  translate,
  vectorAt,
  type Point,
  type ZoneIndex,
} from '@/engine';

import { TILE_ZOOMS } from './style/tileLayers';

/** Where the map looks. North is always up. */
export interface Viewpoint extends Point {
  zoom: number;
}

/** In points. */
export interface Size {
  width: number;
  height: number;
}

/** Tiles hold nothing finer than a street, which is wide by now. */
export const MAX_ZOOM = 15;
/** The width of the world at zoom 0, in points. */
const WORLD_WIDTH = 512;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Web Mercator, from 0 to 1 eastwards and southwards. */
export const toMercator = ({ lat, lon }: Point): { x: number; y: number } => ({
  x: lon / 360 + 0.5,
  y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
});

export const fromMercator = (x: number, y: number): Point => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
  lon: (x - 0.5) * 360,
});

/** The closest view of all the points that keeps a margin, of at most a quarter of each side. */
export function fit(points: readonly Point[], { width, height }: Size, margin: number): Viewpoint {
  const projected = points.map(toMercator);
  const along = (axis: 'x' | 'y', side: number): { middle: number; zoom: number } => {
    const values = projected.map((point) => point[axis]);
    const low = values.reduce((a, b) => Math.min(a, b));
    const high = values.reduce((a, b) => Math.max(a, b));
    const room = Math.max(side - 2 * margin, side / 2);
    return { middle: (low + high) / 2, zoom: Math.log2(room / WORLD_WIDTH / (high - low)) };
  };
  const x = along('x', width);
  const y = along('y', height);
  return {
    ...fromMercator(x.middle, y.middle),
    zoom: clamp(Math.min(x.zoom, y.zoom), TILE_ZOOMS.min, MAX_ZOOM),
  };
}

const COUNTRY_CORNERS = [
  { lat: COVERAGE.south, lon: COVERAGE.west },
  { lat: COVERAGE.north, lon: COVERAGE.east },
];

export const wholeCountry = (size: Size): Viewpoint => fit(COUNTRY_CORNERS, size, 12);

/**
 * A phone shows about 4 km each way. At 140 km/h the map moves two points a second, so one frame
 * for each fix looks smooth, and nothing needs animating.
 */
const ZONE_ZOOM = 11.5;
/** Still names the towns. */
const OPEN_ROAD_ZOOM = 8;
/** A quarter of an hour's driving. */
const HORIZON_M = 30_000;
const COMPASS_DEG = [0, 90, 180, 270];

export const inZone = ({ lat, lon }: Point): Viewpoint => ({ lat, lon, zoom: ZONE_ZOOM });

/** Wide enough to show the nearest camera, so it closes in as the camera comes nearer. */
export function onOpenRoad(car: Point, zones: ZoneIndex, size: Size): Viewpoint {
  const nearest = zones.nearestEntry(car, HORIZON_M);
  const reachM = nearest ? distanceBetween(car, nearest.entry) : HORIZON_M;
  const around = COMPASS_DEG.map((bearingDeg) => translate(car, vectorAt(bearingDeg, reachM)));
  const zoom = clamp(fit(around, size, 24).zoom, OPEN_ROAD_ZOOM, ZONE_ZOOM);
  return { lat: car.lat, lon: car.lon, zoom };
}

/** A viewpoint as both renderers take it. */
export const toCamera = ({
  lat,
  lon,
  zoom,
}: Viewpoint): { center: [number, number]; zoom: number } => ({
  center: [lon, lat],
  zoom,
});
