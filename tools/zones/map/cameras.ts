/** Finds the cameras of a drawn line. The map's points show where they stand; its lines do not. */

import { distanceBetween, type Point } from '@/engine';

import type { CameraPoint, Drawing } from './agencyMap';
import { endOf, nearest, SURVEY_ERROR_M, type Polyline, type Side } from '../lines';
import type { Camera, ListedEnd } from '../source';
import { fold, isAlike, toLatin } from '../spelling';

export interface DrawnCamera extends Omit<Camera, 'communityPosition'> {
  position: Point;
  /** If not, `position` is only the line's end. */
  hasPoint: boolean;
}

/** A drawing whose line runs from its first camera to its second. */
export interface DrawnSection extends Omit<Drawing, 'names'>, Record<Side, DrawnCamera> {
  /** No name near either end showed which is which. */
  isGuessed: boolean;
  hasCorrectedLimits?: boolean;
}

/** A camera of the right name this near an end is that end's. The two at Ihtiman are 5.6 km apart. */
const NAMESAKE_M = 4000;

/** What lies near a line's start, and nearer to it than to the other end. */
function atStart<T extends { position: Point }>(items: readonly T[], line: Polyline): T[] {
  const [start, end] = [endOf(line, 'from'), endOf(line, 'to')];
  return items.filter(({ position }) => {
    const gapM = distanceBetween(position, start);
    return gapM <= NAMESAKE_M && gapM < distanceBetween(position, end);
  });
}

/** An exact name counts for more, which tells "Дяково" from "яз. Дяково". */
const likeness = (a: string, b: string): number =>
  Number(isAlike(a, b)) + Number(fold(a) === fold(b));

function firstCamera(nameBg: string, line: Polyline, points: readonly CameraPoint[]): DrawnCamera {
  const start = endOf(line, 'from');
  const namesakes = atStart(points, line).filter(({ name }) => isAlike(name, nameBg));
  const point =
    nearest(namesakes, start, SURVEY_ERROR_M) ??
    nearest(points, start, SURVEY_ERROR_M) ??
    nearest(namesakes, start, NAMESAKE_M);
  return {
    nameBg,
    nameEn: toLatin(nameBg),
    kmPost: point?.kmPost ?? null,
    position: point?.position ?? start,
    hasPoint: point !== undefined,
  };
}

export function withCameras(
  { names, ...drawing }: Drawing,
  points: readonly CameraPoint[],
  listedEnds: readonly ListedEnd[],
): DrawnSection {
  const landmarks = [
    ...points,
    ...listedEnds.map(({ camera, position }) => ({ name: camera.nameBg, position })),
  ];
  /** How much better the first name suits a line's start than the second does. */
  const fitOf = (line: Polyline): number =>
    atStart(landmarks, line).reduce(
      (sum, { name }) => sum + likeness(name, names[0]) - likeness(name, names[1]),
      0,
    );

  // Without a sign, the line is taken to run against its names, as nearly all of the map's do.
  const gain = fitOf(drawing.line) - fitOf(drawing.line.toReversed());
  const line = gain > 0 ? drawing.line : drawing.line.toReversed();
  return {
    ...drawing,
    line,
    from: firstCamera(names[0], line, points),
    to: firstCamera(names[1], line.toReversed(), points),
    isGuessed: gain === 0,
  };
}
