import type { LineLayerSpecification } from '@maplibre/maplibre-react-native';

import type { DetailClass, DetailLayer, TileLayer } from './tileLayers';

type Width = NonNullable<LineLayerSpecification['paint']>['line-width'];

/** A size that changes smoothly between the zooms given as keys. */
export const byZoom = (sizes: Record<number, number>): Width => [
  'interpolate',
  ['linear'],
  ['zoom'],
  ...Object.entries(sizes).flatMap(([zoom, size]) => [Number(zoom), size]),
];

export const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

export const TILE_SOURCE = 'tiles';
export type TileSelection = Pick<LineLayerSpecification, 'source' | 'source-layer' | 'filter'>;

/** A layer of the map package: all of it, or only the given classes. */
export const fromTiles = <Layer extends TileLayer>(
  layer: Layer,
  ...classes: (Layer extends DetailLayer ? DetailClass<Layer> : string)[]
): TileSelection => ({
  source: TILE_SOURCE,
  'source-layer': layer,
  ...(classes.length > 0 && { filter: ['match', ['get', 'class'], classes, true, false] }),
});
