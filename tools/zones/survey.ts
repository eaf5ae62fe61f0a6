/** The cross-check with camera positions from other sources: the community's, and any GeoJSON. */

import * as z from 'zod';

import { distanceBetween, isInCoverage, toPoint, type Point } from '@/engine';

import { nearest, SURVEY_ERROR_M } from './lines';
import { metres, titleOf } from './report';
import { endsOf, type ListedEnd, type Section } from './source';
import { plain } from './spelling';
import { quote } from '../../cli/inputError';

/** A surveyed point further than this from every camera belongs to none of them. */
const SURVEY_REACH_M = 10_000;

interface SurveyPoint {
  name: string;
  position: Point;
}

const lonLat = z
  .tuple([z.number(), z.number()], z.unknown())
  .transform(([lon, lat]) => ({ lat, lon }));

/** A line stands for the cameras at its two ends. */
const geometry = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: lonLat.transform((point) => [point]) }),
  z.object({ type: z.literal('MultiPoint'), coordinates: z.array(lonLat) }),
  z.object({
    type: z.literal('LineString'),
    coordinates: z.array(lonLat).transform((line) => [...line.slice(0, 1), ...line.slice(-1)]),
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

function doubtAbout(
  { section, camera, position }: ListedEnd,
  other: Point,
  what: string,
): string[] {
  const gapM = distanceBetween(position, other);
  if (gapM <= SURVEY_ERROR_M) return [];
  return [`${titleOf(section)}: the end at ${camera.nameBg} is ${metres(gapM)} from ${what}`];
}

export function crossCheck(sections: readonly Section[], survey: readonly SurveyPoint[]): string[] {
  const ends = sections.flatMap(endsOf);
  return [
    ...ends.flatMap((end) => {
      const other = end.camera.communityPosition;
      return other ? doubtAbout(end, toPoint(other), 'its community position') : [];
    }),
    ...survey.flatMap(({ name, position }) => {
      const end = nearest(ends, position, SURVEY_REACH_M);
      const what = `the surveyed point ${quote(name)} at ${position.lat}, ${position.lon}`;
      return end
        ? doubtAbout(end, position, what)
        : `no camera is within ${metres(SURVEY_REACH_M)} of ${what}`;
    }),
  ];
}
