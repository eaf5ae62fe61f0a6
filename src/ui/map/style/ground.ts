import type { LayerSpecification } from '@maplibre/maplibre-react-native';

import type { MapColours } from './colours';
import { byZoom, fromTiles, ROUND_LINE, type TileSelection } from './expressions';
import { GRID_MIN_ZOOM } from './tileLayers';

const fill = (id: string, selection: TileSelection, colour: string): LayerSpecification => ({
  id,
  type: 'fill',
  ...selection,
  paint: { 'fill-color': colour },
});

const line = (
  id: string,
  selection: TileSelection,
  colour: string,
  widths: Record<number, number>,
): LayerSpecification => ({
  id,
  type: 'line',
  ...selection,
  minzoom: Math.min(...Object.keys(widths).map(Number)),
  layout: ROUND_LINE,
  paint: { 'line-color': colour, 'line-width': byZoom(widths) },
});

/** Land, water and roads, from the bottom up. */
export function groundLayers(colours: MapColours): LayerSpecification[] {
  const { road, roadEdge, minorRoad, water } = colours;
  const streets = fromTiles('transportation', 'minor');
  const localRoads = fromTiles('transportation', 'secondary', 'tertiary');
  const mainRoads = fromTiles('transportation', 'trunk', 'primary');
  const motorways = fromTiles('transportation', 'motorway');
  return [
    { id: 'land', type: 'background', paint: { 'background-color': colours.land } },
    fill('abroad', fromTiles('abroad'), colours.abroad),
    { ...fill('wood', fromTiles('landcover'), colours.wood), minzoom: 7 },
    fill('built-up', fromTiles('landuse'), colours.builtUp),
    line('grid', fromTiles('grid'), colours.grid, { [GRID_MIN_ZOOM]: 0.3, 11: 1 }),
    line('river', fromTiles('waterway'), water, { 8: 0.5, 12: 1.5, 15: 4 }),
    fill('lake', fromTiles('water'), water),
    fill('sea', fromTiles('sea'), water),
    line('border', fromTiles('border'), colours.border, { 3: 0.6, 10: 1.5 }),
    line('street', streets, minorRoad, { 11: 0.5, 15: 3 }),
    line('local-road', localRoads, minorRoad, { 9: 0.8, 12: 2, 15: 6 }),
    line('main-road-edge', mainRoads, roadEdge, { 5: 0.4, 9: 1.3, 10: 3, 12: 5, 15: 12 }),
    line('motorway-edge', motorways, roadEdge, { 3: 0.8, 9: 2.5, 10: 4.5, 12: 7, 15: 16 }),
    line('main-road', mainRoads, road, { 9: 0, 10: 1.5, 12: 3, 15: 9 }),
    line('motorway', motorways, road, { 9: 0, 10: 2.5, 12: 4.5, 15: 13 }),
  ];
}
