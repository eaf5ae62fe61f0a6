import type {
  FilterSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';

import type { MarkColours } from './colours';
import { byZoom, ROUND_LINE } from './expressions';
import { ICONS } from './glyphs';

/** Keeps a mark apart from whatever lies under it. */
export const RIM_WIDTH = 2;
export const ICON_SIZE_PER_RADIUS = 1.35;
/** Further out, the cameras of neighbouring zones would cover each other. */
const BADGE_MIN_ZOOM = 9;

/** MapLibre centres a line of letters, which leaves an icon a little high. */
const ICON_OFFSET_EM: [number, number] = [0, 0.2];

const POINTS: FilterSpecification = ['==', ['geometry-type'], 'Point'];

export function zoneLineLayers(
  source: string,
  { colour, rim, widths }: MarkColours & { widths: Record<number, number> },
): LayerSpecification[] {
  const line = { type: 'line', source, layout: ROUND_LINE } as const;
  return [
    {
      ...line,
      id: `${source}-rim`,
      paint: {
        'line-color': rim,
        'line-gap-width': byZoom(widths),
        'line-width': byZoom({ 6: 0, 10: RIM_WIDTH }),
      },
    },
    {
      ...line,
      id: `${source}-line`,
      paint: { 'line-color': colour, 'line-width': byZoom(widths) },
    },
  ];
}

interface Badge extends MarkColours {
  icon: keyof typeof ICONS;
  radius: number;
  isDotFromAfar?: boolean;
}

/** A disc with an icon at each point. An arrow turns to `headingDeg`, and is left out without one. */
export function badgeLayers(
  source: string,
  { colour, rim, icon, radius, isDotFromAfar = false }: Badge,
): [disc: LayerSpecification, icon: LayerSpecification] {
  const sized = (full: number) =>
    isDotFromAfar
      ? byZoom({ 6: 0, 7: full / 3, [BADGE_MIN_ZOOM - 1]: full / 2.5, [BADGE_MIN_ZOOM]: full })
      : full;
  const isArrow = icon === 'arrow';
  return [
    {
      id: `${source}-disc`,
      type: 'circle',
      source,
      filter: POINTS,
      paint: {
        'circle-color': colour,
        'circle-radius': sized(radius),
        'circle-stroke-color': rim,
        'circle-stroke-width': sized(RIM_WIDTH),
      },
    },
    {
      id: `${source}-icon`,
      type: 'symbol',
      source,
      filter: isArrow ? ['has', 'headingDeg'] : POINTS,
      ...(isDotFromAfar && { minzoom: BADGE_MIN_ZOOM }),
      layout: {
        'text-field': ICONS[icon],
        'text-font': ['icons'],
        'text-size': radius * ICON_SIZE_PER_RADIUS,
        'text-offset': ICON_OFFSET_EM,
        'text-allow-overlap': true,
        ...(isArrow && { 'text-rotate': ['get', 'headingDeg'] }),
      },
      paint: { 'text-color': rim },
    },
  ];
}

const nameLayer = (
  source: string,
  { colour, rim }: MarkColours,
  placing: SymbolLayerSpecification['layout'],
): SymbolLayerSpecification => ({
  id: `${source}-name`,
  type: 'symbol',
  source,
  filter: ['has', 'name'],
  layout: {
    'text-field': ['get', 'name'],
    'text-font': ['bold'],
    'text-size': 12,
    'text-max-width': 7,
    'text-padding': 1,
    ...placing,
  },
  paint: { 'text-color': colour, 'text-halo-color': rim, 'text-halo-width': 1.5 },
});

/** Each point's `name`, beside its badge on the side opposite its `anchor`. */
export const badgeNameLayer = (source: string, colours: MarkColours): LayerSpecification => ({
  ...nameLayer(source, colours, { 'text-anchor': ['get', 'anchor'], 'text-radial-offset': 2.1 }),
  minzoom: BADGE_MIN_ZOOM,
});

/** Its padding pushes out the map's own name for the same town. */
export const stopNameLayer = (source: string, colours: MarkColours): LayerSpecification =>
  nameLayer(source, colours, {
    'text-anchor': 'bottom',
    'text-radial-offset': 0.8,
    'text-padding': 20,
    'text-allow-overlap': true,
  });
