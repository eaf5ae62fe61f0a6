import type { Feature } from 'geojson';

import { isMotorway } from '@/engine';
import { lineFeature } from '@/ui/map/features';

import { bundledZones } from '../../../dev/bundledZones';
import { range, REGION } from '../tiles';

/** The only roads that the base map knows: those of the zones, each once. */
export const zoneRoads = (): Feature[] =>
  bundledZones
    .filter(({ entry, exit }) => entry.lon < exit.lon)
    .map(({ road, polyline }) =>
      lineFeature(polyline, { class: isMotorway(road) ? 'motorway' : 'primary', ref: road }),
    );

/** Squares of about 1.6 km at Bulgaria's latitude. */
const GRID_STEP_DEG = { lat: 0.015, lon: 0.02 };

export function gridLines(): Feature[] {
  const [west, south, east, north] = REGION;
  const steps = (from: number, to: number, step: number): number[] =>
    range(0, Math.floor((to - from) / step)).map((index) => from + index * step);
  return [
    ...steps(west, east, GRID_STEP_DEG.lon).map((lon) =>
      lineFeature([
        [south, lon],
        [north, lon],
      ]),
    ),
    ...steps(south, north, GRID_STEP_DEG.lat).map((lat) =>
      lineFeature([
        [lat, west],
        [lat, east],
      ]),
    ),
  ];
}
