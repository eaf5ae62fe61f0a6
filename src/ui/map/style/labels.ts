import type { LayerSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import { catalogues, type Language, type Script } from '@/i18n/language';

import type { MapColours } from './colours';
import { byZoom, fromTiles, type TileSelection } from './expressions';
import { TILE_ZOOMS } from './tileLayers';

type Layout = SymbolLayerSpecification['layout'];

/** Zones are drawn just below this layer, so that they cover no name. */
export const LOWEST_LABEL_LAYER = 'street-name';

const NAME_KEYS: Record<Script, string> = { latin: 'name:en', cyrillic: 'name:bg' };

/** Closer in, a town is wider than a dot. */
const DOT_MAX_ZOOM = 10;
const BESIDE_DOT: Layout = {
  'text-variable-anchor': ['bottom', 'top', 'left'],
  'text-radial-offset': 0.45,
};

/** Further out, the names of all 27 would hide the zones. */
const ALL_CITIES_ZOOM = 6;
const CITY: Layout = {
  ...BESIDE_DOT,
  'text-font': ['bold'],
  'text-size': byZoom({ 4: 10, 7: 13, 12: 19 }),
  'symbol-sort-key': ['coalesce', ['get', 'rank'], 99],
};

/** From the least important up: where two labels collide, the later one stays. */
export function labelLayers(colours: MapColours, language: Language): LayerSpecification[] {
  const label = (
    id: string,
    selection: TileSelection & { minzoom?: number; maxzoom?: number },
    layout: Layout,
    [ink, halo] = [colours.softInk, colours.land],
  ): LayerSpecification => ({
    id,
    type: 'symbol',
    ...selection,
    layout: {
      'text-field': ['get', NAME_KEYS[catalogues[language].language.script]],
      'text-font': ['medium'],
      'text-size': 11,
      'text-max-width': 8,
      'text-padding': 4,
      ...layout,
    },
    paint: { 'text-color': ink, 'text-halo-color': halo, 'text-halo-width': 1.5 },
  });
  const dots = (id: string, selection: TileSelection, minzoom: number): LayerSpecification => ({
    id,
    type: 'circle',
    ...selection,
    minzoom,
    maxzoom: DOT_MAX_ZOOM,
    paint: { 'circle-color': colours.border, 'circle-radius': byZoom({ 4: 1.8, 9: 3 }) },
  });

  const { landmarks } = catalogues[language].map;
  const landmarkName: Layout = {
    'text-field': ['get', ['get', NAME_KEYS.latin], ['literal', landmarks]],
  };
  const roads = fromTiles('transportation_name');
  const towns = fromTiles('place', 'town');
  const cities = fromTiles('place', 'city');
  const largeCities: TileSelection = { ...cities, filter: ['has', 'rank'] };
  const strong: [string, string] = [colours.ink, colours.land];
  const abroad: [string, string] = [colours.softInk, colours.abroad];
  return [
    label(LOWEST_LABEL_LAYER, { ...roads, minzoom: 13 }, { 'symbol-placement': 'line' }),
    dots('town-dot', towns, 7),
    dots('city-dot', cities, ALL_CITIES_ZOOM),
    dots('large-city-dot', largeCities, TILE_ZOOMS.min),
    label('suburb', { ...fromTiles('place', 'suburb'), minzoom: 12 }, { 'text-padding': 16 }),
    label(
      'road-number',
      { ...roads, minzoom: 8 },
      {
        'text-field': ['get', 'ref'],
        'text-font': ['bold'],
        'text-offset': [0, 1.4],
        'text-padding': 12,
        'symbol-placement': 'line',
        'symbol-spacing': 320,
      },
    ),
    label(
      'village',
      { ...fromTiles('place', 'village'), minzoom: 9 },
      {
        'text-size': byZoom({ 9: 10.5, 13: 14 }),
        'text-padding': 10,
      },
    ),
    label(
      'town',
      { ...towns, minzoom: 7 },
      { ...BESIDE_DOT, 'text-size': byZoom({ 7: 11, 13: 17 }) },
    ),
    label(
      'foreign-city',
      { ...fromTiles('landmark', 'city'), minzoom: ALL_CITIES_ZOOM },
      { ...landmarkName, 'text-size': byZoom({ 5: 10, 12: 17 }) },
      abroad,
    ),
    label(
      'country',
      { ...fromTiles('landmark', 'country'), maxzoom: 9 },
      {
        ...landmarkName,
        'text-letter-spacing': 0.15,
        'text-size': byZoom({ 4: 9, 8: 14 }),
      },
      abroad,
    ),
    label(
      'sea-name',
      { ...fromTiles('landmark', 'sea'), minzoom: 6 },
      {
        ...landmarkName,
        'text-letter-spacing': 0.15,
        'text-max-width': 4,
        'text-size': 13,
      },
      [colours.waterInk, colours.water],
    ),
    label('city', { ...cities, minzoom: ALL_CITIES_ZOOM }, CITY, strong),
    label('large-city', { ...largeCities, maxzoom: ALL_CITIES_ZOOM }, CITY, strong),
  ];
}
