import type { StyleSpecification } from '@maplibre/maplibre-react-native';

import type { Language } from '@/i18n/language';
import type { Theme } from '@/look/colors';

import { mapColours } from './colours';
import { TILE_SOURCE } from './expressions';
import { groundLayers } from './ground';
import { labelLayers, LOWEST_LABEL_LAYER } from './labels';
import type { Overlay } from '../overlays';

/** Where a renderer finds the map's files. Neither is a network address. */
export interface MapUrls {
  tiles: string;
  glyphs: string;
}

/** The one style of the phone's map and the browser's. */
export function createStyle(urls: MapUrls, theme: Theme, language: Language): StyleSpecification {
  const colours = mapColours(theme);
  return {
    version: 8,
    name: `${theme.isDark ? 'dark' : 'light'}-${language}`,
    glyphs: urls.glyphs,
    sources: { [TILE_SOURCE]: { type: 'vector', url: urls.tiles } },
    transition: { duration: 0 },
    layers: [...groundLayers(colours), ...labelLayers(colours, language)],
  };
}

export function withOverlays(
  style: StyleSpecification,
  overlays: readonly Overlay[],
): StyleSpecification {
  const labelsAt = style.layers.findIndex(({ id }) => id === LOWEST_LABEL_LAYER);
  return {
    ...style,
    sources: {
      ...style.sources,
      ...Object.fromEntries(overlays.map(({ id, data }) => [id, { type: 'geojson', data }])),
    },
    layers: [
      ...style.layers.slice(0, labelsAt),
      ...overlays.flatMap(({ underLabels }) => underLabels),
      ...style.layers.slice(labelsAt),
      ...overlays.flatMap(({ overLabels }) => overLabels),
    ],
  };
}
