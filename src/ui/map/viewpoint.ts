import { clamp, COVERAGE, type Point } from '@/engine';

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

/** A viewpoint as both renderers take it. */
export const toCamera = ({
  lat,
  lon,
  zoom,
}: Viewpoint): { center: [number, number]; zoom: number } => ({
  center: [lon, lat],
  zoom,
});
