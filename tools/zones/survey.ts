/** Camera positions from another source, as GeoJSON. */

import * as z from 'zod';

import { isInCoverage, type Point } from '@/engine';

import { plain } from './spelling';

export interface SurveyPoint {
  name: string;
  position: Point;
}

const position = z
  .tuple([z.number(), z.number()], z.unknown())
  .transform(([lon, lat]) => ({ lat, lon }));

/** A line stands for the cameras at its two ends. */
const geometry = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: position.transform((point) => [point]) }),
  z.object({ type: z.literal('MultiPoint'), coordinates: z.array(position) }),
  z.object({
    type: z.literal('LineString'),
    coordinates: z.array(position).transform((line) => [...line.slice(0, 1), ...line.slice(-1)]),
  }),
]);

const feature = z.object({
  type: z.literal('Feature'),
  properties: z
    .object({ name: z.string().min(1) })
    .nullable()
    .catch(null),
  geometry: geometry.nullable(),
});

const collection = z.object({ type: z.literal('FeatureCollection'), features: z.array(feature) });

export const surveySchema = z
  .discriminatedUnion('type', [collection, feature], 'not a GeoJSON Feature or FeatureCollection')
  .transform((json): SurveyPoint[] =>
    (json.type === 'Feature' ? [json] : json.features).flatMap((each, index) =>
      (each.geometry?.coordinates ?? []).map((point) => ({
        name: plain(each.properties?.name ?? `feature ${index + 1}`),
        position: point,
      })),
    ),
  )
  .refine(
    (points) => points.some((point) => isInCoverage(point.position)),
    'no point in it lies in Bulgaria; GeoJSON puts the longitude first',
  );
