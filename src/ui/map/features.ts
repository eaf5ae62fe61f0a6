/** The app puts latitude first, and GeoJSON longitude. This is where they are turned round. */

import type { Feature, GeoJsonProperties } from 'geojson';

import type { LatLon, Point } from '@/engine';

export const pointFeature = ({ lat, lon }: Point, properties: GeoJsonProperties = {}): Feature => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lon, lat] },
  properties,
});

export const lineFeature = (
  line: readonly LatLon[],
  properties: GeoJsonProperties = {},
): Feature => ({
  type: 'Feature',
  geometry: { type: 'LineString', coordinates: line.map(([lat, lon]) => [lon, lat]) },
  properties,
});
