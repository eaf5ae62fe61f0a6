import type { Point } from '../geometry/plane';

/** Bulgaria's bounding box, in degrees. */
export const COVERAGE = { west: 22.35, south: 41.23, east: 28.62, north: 44.22 } as const;

export const isInCoverage = ({ lat, lon }: Point): boolean =>
  lat >= COVERAGE.south && lat <= COVERAGE.north && lon >= COVERAGE.west && lon <= COVERAGE.east;
