/** Doubts for the maintainer to look into. None of them is a difference or stops an import. */

import { distanceBetween, toPoint } from '@/engine';

import type { MapCamera } from './map/officialMap';
import { Nearby } from './nearby';
import { metres, titleOf } from './report';
import type { Section } from './source';
import { mentions } from './spelling';
import type { SurveyPoint } from './survey';
import { endsOf, NAMESAKE_M, SURVEY_ERROR_M, type End } from './update/ends';
import type { Update } from './update/update';
import { quote } from '../../cli/inputError';

/** A surveyed point further than this from every camera belongs to none of them. */
const SURVEY_REACH_M = 10_000;

const cameraOf = ({ section, side }: End<Section>): string =>
  `${titleOf(section)}: the end at ${section[side].nameBg}`;

function againstCommunity(end: End<Section>): string[] {
  const { communityPosition } = end.section[end.side];
  const gapM = communityPosition ? distanceBetween(end.position, toPoint(communityPosition)) : 0;
  return gapM > SURVEY_ERROR_M
    ? [`${cameraOf(end)} is ${metres(gapM)} from its community position`]
    : [];
}

function againstCameraPoint(end: End<Section>, cameras: Nearby<MapCamera>): string[] {
  const gapM =
    cameras
      .around(end.position, NAMESAKE_M)
      .find(({ names }) => names.some((name) => mentions(name, end.section[end.side].nameBg)))
      ?.distanceM ?? 0;
  return gapM > SURVEY_ERROR_M
    ? [`${cameraOf(end)} is ${metres(gapM)} from the map's own camera point`]
    : [];
}

function againstSurvey({ name, position }: SurveyPoint, ends: Nearby<End<Section>>): string[] {
  const [end] = ends.around(position, SURVEY_REACH_M);
  const point = `the surveyed point ${quote(name)} at ${position.lat}, ${position.lon}`;
  if (!end) return [`no camera is within ${metres(SURVEY_REACH_M)} of ${point}`];
  return end.distanceM > SURVEY_ERROR_M
    ? [`${cameraOf(end)} is ${metres(end.distanceM)} from ${point}`]
    : [];
}

export function crossCheck(update: Update, survey: readonly SurveyPoint[]): string[] {
  const ends = endsOf(update.sections);
  const [nearbyEnds, cameras] = [new Nearby(ends), new Nearby(update.cameras)];
  return [
    ...ends.flatMap((end) => [...againstCommunity(end), ...againstCameraPoint(end, cameras)]),
    ...survey.flatMap((point) => againstSurvey(point, nearbyEnds)),
    ...update.changes
      .filter(({ drawn }) => drawn?.isGuessed)
      .map(
        ({ section }) =>
          `${titleOf(section)}: no camera shows which end is which, so the line is taken to run in the order of its name`,
      ),
    ...update.skipped.map((name) => `${quote(name)} is not among the certified sections: left out`),
  ];
}
