/** The layers of a map package: what the map tools write and the style reads. */

/** Made for the base map and copied into the full one, since a country's extract has no sea. */
export const BACKDROP_LAYERS = ['abroad', 'sea', 'border', 'landmark'] as const;

/** The layers and classes of the OpenMapTiles schema that the style draws. */
export const DETAIL_CLASSES = {
  landcover: ['wood'],
  landuse: ['residential', 'commercial', 'industrial', 'retail'],
  water: ['lake', 'river'],
  waterway: ['river'],
  transportation: ['motorway', 'trunk', 'primary', 'secondary', 'tertiary', 'minor'],
  transportation_name: ['motorway', 'trunk', 'primary', 'secondary'],
  place: ['city', 'town', 'village', 'suburb'],
} as const;

export type DetailLayer = keyof typeof DETAIL_CLASSES;
export type DetailClass<Layer extends DetailLayer> = (typeof DETAIL_CLASSES)[Layer][number];

/** Only the base map has a `grid`, which shows movement where it has nothing else to draw. */
export type TileLayer = (typeof BACKDROP_LAYERS)[number] | DetailLayer | 'grid';

/** The whole country fits a small phone at the first. Past the second, tiles are enlarged. */
export const TILE_ZOOMS = { min: 3, max: 12 } as const;
export const GRID_MIN_ZOOM = 9;
