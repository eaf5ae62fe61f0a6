import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

import { COVERAGE } from '@/engine';
import { TILE_ZOOMS } from '@/ui/map/style/tileLayers';
import { fromMercator, toMercator } from '@/ui/map/viewpoint';

export type TileAddress = [zoom: number, x: number, y: number];

export interface TileSet {
  /** Where there may be tiles. */
  addresses: TileAddress[];
  /** An uncompressed vector tile. */
  read: (address: TileAddress) => Promise<Uint8Array | undefined>;
}

/** West, south, east and north: all that a tall or a wide window shows beside the whole country. */
export const REGION = [10, 32, 41, 52] as const;

/** Two tiles are 1,024 points or more: half of a wide window that is centred on the border. */
const MARGIN_TILES = 2;

export const range = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** The tiles of one zoom that cover Bulgaria, and so many more on each side. */
export function countryTiles(zoom: number, margin = 0): TileAddress[] {
  const northWest = toMercator({ lat: COVERAGE.north, lon: COVERAGE.west });
  const southEast = toMercator({ lat: COVERAGE.south, lon: COVERAGE.east });
  const along = (axis: 'x' | 'y'): number[] =>
    range(
      Math.floor(northWest[axis] * 2 ** zoom) - margin,
      Math.floor(southEast[axis] * 2 ** zoom) + margin,
    );
  return along('x').flatMap((x) => along('y').map((y): TileAddress => [zoom, x, y]));
}

/** Every tile that the app can show. */
export const visibleTiles = (): TileAddress[] =>
  range(TILE_ZOOMS.min, TILE_ZOOMS.max).flatMap((zoom) => countryTiles(zoom, MARGIN_TILES));

/** West, south, east and north of all the tiles. */
export function boundsOf(addresses: TileAddress[]): [number, number, number, number] {
  const corners = addresses.flatMap(([zoom, x, y]) =>
    [0, 1].map((step) => fromMercator((x + step) / 2 ** zoom, (y + step) / 2 ** zoom)),
  );
  const edge = (axis: 'lat' | 'lon', pick: (a: number, b: number) => number): number =>
    corners.map((corner) => corner[axis]).reduce((a, b) => pick(a, b));
  return [
    edge('lon', Math.min),
    edge('lat', Math.min),
    edge('lon', Math.max),
    edge('lat', Math.max),
  ];
}

export const layersOf = (tile: Uint8Array | undefined): VectorTile['layers'] =>
  tile ? new VectorTile(new PbfReader(tile)).layers : {};
