/** What the app draws on the map: zones, cameras and arrows, described once for both renderers. */

import type { LayerSpecification } from '@maplibre/maplibre-react-native';
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

import {
  bearingOf,
  Line,
  vectorBetween,
  type Point,
  type Position,
  type Status,
  type Zone,
} from '@/engine';
import { formats } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import type { Theme } from '@/look/colors';

import { lineFeature, pointFeature } from './features';
import { markColours, type MarkTone } from './style/colours';
import { drawable } from './style/glyphs';
import { badgeLayers, badgeNameLayer, stopNameLayer, zoneLineLayers } from './style/marks';

export type ZoneTone = Status | 'neutral';

/** A GeoJSON source and the layers that draw it. */
export interface Overlay {
  id: string;
  data: FeatureCollection;
  underLabels: LayerSpecification[];
  overLabels: LayerSpecification[];
}

export const ARROW_RADIUS = 17;
/** An arrow covers some hundred metres of road, so it points along them and not at the first bend. */
const ENTRY_ARROW_REACH_M = 400;

const collect = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});

/** A zone is usually named after its two cameras: "Vakarel – Ihtiman". Names stand off its line. */
function cameraNames(zone: Zone, language: Language): GeoJsonProperties[] {
  const names = drawable(formats[language].name(zone)).split(' - ');
  const { east, north } = vectorBetween(zone.entry, zone.exit);
  const inwards = east > 0 ? ['left', 'right'] : ['right', 'left'];
  const anchors = Math.abs(north) > Math.abs(east) ? inwards : ['bottom', 'bottom'];
  return names.length === 2 ? names.map((name, end) => ({ name, anchor: anchors[end] })) : [];
}

const zoneFeatures = (
  { polyline, entry, exit }: Zone,
  names: GeoJsonProperties[] = [],
): Feature[] => [
  lineFeature(polyline),
  pointFeature(entry, names[0]),
  pointFeature(exit, names[1]),
];

/** Up to four zones share a camera, and each would print its name. */
const withoutRepeats = (features: Feature[]): Feature[] => [
  ...new Map(
    features.map((feature) => {
      const { geometry } = feature;
      return [geometry.type === 'Point' ? geometry.coordinates.join() : geometry, feature];
    }),
  ).values(),
];

const arrowFeature = ({ headingDeg, ...point }: Position): Feature =>
  pointFeature(point, headingDeg === null ? {} : { headingDeg });

export function zonesOverlay(
  zones: readonly Zone[],
  theme: Theme,
  language: Language,
  { isBold = false } = {},
): Overlay {
  const id = 'zones';
  const { ink, softInk, ground: rim } = theme.tones.plain;
  const colour = isBold ? ink : softInk;
  const widths = isBold ? { 4: 4, 8: 5, 12: 6 } : { 4: 2.5, 8: 3.5, 12: 6 };
  const [disc, icon] = badgeLayers(id, {
    colour,
    rim,
    icon: 'camera',
    radius: 11,
    isDotFromAfar: true,
  });
  return {
    id,
    data: collect(
      withoutRepeats(zones.flatMap((zone) => zoneFeatures(zone, cameraNames(zone, language)))),
    ),
    underLabels: [...zoneLineLayers(id, { colour, rim, widths }), disc],
    overLabels: [badgeNameLayer(id, { colour: ink, rim }), icon],
  };
}

/** One zone in the colour of its status. */
export function markedZoneOverlay(zone: Zone | undefined, tone: ZoneTone, theme: Theme): Overlay {
  const id = 'marked-zone';
  const { colour, rim } = markColours(tone, theme);
  return {
    id,
    data: collect(zone ? zoneFeatures(zone) : []),
    underLabels: zoneLineLayers(id, { colour, rim, widths: { 4: 4, 8: 6, 12: 10 } }),
    overLabels: badgeLayers(id, { colour, rim, icon: 'camera', radius: 13 }),
  };
}

/** The places that a journey joins, each with its name. */
export function stopsOverlay(stops: readonly (Point & { name: string })[], theme: Theme): Overlay {
  const id = 'stops';
  const { ink, ground } = theme.tones.plain;
  const [ring] = badgeLayers(id, { colour: ground, rim: ink, icon: 'arrow', radius: 4 });
  return {
    id,
    data: collect(stops.map((stop) => pointFeature(stop, { name: drawable(stop.name) }))),
    underLabels: [],
    overLabels: [ring, stopNameLayer(id, { colour: ink, rim: ground })],
  };
}

export function entryArrowOverlay(zone: Zone, tone: ZoneTone, theme: Theme): Overlay {
  const line = new Line(zone.polyline);
  const ahead = line.pointAt(Math.min(ENTRY_ARROW_REACH_M, line.lengthM));
  const headingDeg = bearingOf(vectorBetween(line.pointAt(0), ahead));
  return arrowOverlay('entry', { ...zone.entry, headingDeg }, tone, theme);
}

export const driverOverlay = (position: Position | null, theme: Theme): Overlay =>
  arrowOverlay('driver', position, 'practice', theme);

function arrowOverlay(id: string, at: Position | null, tone: MarkTone, theme: Theme): Overlay {
  const { colour, rim } = markColours(tone, theme);
  return {
    id,
    data: collect(at ? [arrowFeature(at)] : []),
    underLabels: [],
    overLabels: badgeLayers(id, { colour, rim, icon: 'arrow', radius: ARROW_RADIUS }),
  };
}
