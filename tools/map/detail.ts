/** Cuts an OpenMapTiles tile down to what the style draws. */

import type { VectorTile, VectorTileFeature, VectorTileLayer } from '@mapbox/vector-tile';
import type { VectorTileLayerLike } from '@maplibre/vt-pbf';

import { DETAIL_CLASSES } from '@/ui/map/style/tileLayers';

import { labelsFor, placeLabels, roadNumber, type Properties } from './labels';

/** Some tile sets have only `name:latin`, and hold Cyrillic in it. */
const NAME_KEYS = ['name:bg', 'name', 'name:latin'];

/** Null for a feature that exists only to be labelled, and has no label. */
function labelsOf(layer: string, properties: Properties): Properties | null {
  const name = NAME_KEYS.map((key) => properties[key]?.toString()).find(Boolean);
  const ref = properties.ref?.toString();
  if (layer === 'place') return name ? placeLabels(name) : null;
  if (layer !== 'transportation_name') return {};
  if (!name && !ref) return null;
  return { ...(name && labelsFor(name)), ...(ref && { ref: roadNumber(ref) }) };
}

function keptFeatures(layer: VectorTileLayer, classes: readonly string[]): VectorTileFeature[] {
  return Array.from({ length: layer.length }, (_, index) => layer.feature(index)).flatMap(
    (feature) => {
      const kind = String(feature.properties.class);
      const labels = classes.includes(kind) && labelsOf(layer.name, feature.properties);
      if (!labels) return [];
      const properties = { class: kind, ...labels };
      return Object.assign(feature, { id: undefined, properties });
    },
  );
}

export function detailLayers(layers: VectorTile['layers']): VectorTileLayerLike[] {
  return Object.entries(DETAIL_CLASSES).flatMap(([name, classes]) => {
    const layer = layers[name];
    const features = layer ? keptFeatures(layer, classes) : [];
    if (!layer || features.length === 0) return [];
    return Object.assign(layer, {
      length: features.length,
      feature: (index: number) => features[index],
    });
  });
}
