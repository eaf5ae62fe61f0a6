import { MAX_GAP_S, type Move } from '../fixes/track';
import { MAX_SPEED_MPS, type Reading, type TimedPoint } from '../fixes/trail';
import type { Line, LinePosition } from '../geometry/line';
import { angleBetween, distanceBetween, type Point } from '../geometry/plane';
import { clamp } from '../math';
import { secondsBetween, type Timestamp } from '../units';
import { findCrossing, type Crossing } from './crossing';

/** Where along a zone's line the car was last seen. */
export interface Progress {
  at: Timestamp;
  alongM: number;
  furthestM: number;
  /** Set while the car is away from the line. */
  astray: Astray | null;
}

interface Astray {
  forS: number;
  /** No believed fixes show how the car got there. */
  isUnseen: boolean;
}

export type Outcome =
  | { kind: 'onLine' | 'astray'; progress: Progress; position: LinePosition }
  | { kind: 'exited'; crossing: Crossing }
  | { kind: 'left' | 'exitUnseen' }
  /** Back on the line, but too late, too far on or too far back for this to be the same pass. */
  | { kind: 'lapsed' };

/** Real roads stray up to 112 m from the agency's line. */
const CORRIDOR_M = 150;
const ASTRAY_S = 30;
/** Long enough for one wrong fix beyond the exit to be overruled. */
const PAST_END_S = 3;
/** Smaller steps backwards are noise. */
const BACKSLIDE_M = 15;
/** In a longer silence the car could have left the zone and come round again. */
const MAX_SILENCE_S = 30 * 60;
/** Unless it has not moved: a lorry's daily rest is 11 hours. */
const MAX_REST_S = 12 * 3600;

export const startProgress = (at: Timestamp, alongM: number): Progress => ({
  at,
  alongM,
  furthestM: alongM,
  astray: null,
});

/** Projects a point onto the stretch of line that the car can have reached. */
function locateNear(line: Line, { alongM }: Progress, point: Point): LinePosition {
  // A road is at most a few times as long as the straight way, hairpins included.
  const reachM = 3 * distanceBetween(line.pointAt(alongM), point) + CORRIDOR_M / 3;
  return line.locate(point, alongM - reachM, alongM + reachM);
}

export function followLine(progress: Progress, line: Line, move: Move): Outcome {
  const { to } = move;
  const silenceS = secondsBetween(progress.at, to.at);
  const found =
    silenceS > PAST_END_S
      ? locateAfterSilence(line, progress, to, silenceS)
      : locateNear(line, progress, to);
  const position = { ...found, alongM: found.alongM - to.leadM };
  const gainM = position.alongM - progress.alongM;

  const crossing = position.alongM > line.lengthM - 1 && findCrossing(line, line.lengthM, move);
  if (crossing) return { kind: 'exited', crossing };

  const isPastEnd = position.alongM > line.lengthM;
  if (isPastEnd || position.distanceM > CORRIDOR_M || hasTurnedBack(progress, line, position, to)) {
    const astray = strayOn(progress, move);
    if (astray.forS < (isPastEnd ? PAST_END_S : ASTRAY_S)) {
      return { kind: 'astray', progress: { ...progress, astray }, position };
    }
    return { kind: astray.isUnseen ? 'exitUnseen' : 'left' };
  }

  const isBackAtEntry = position.alongM < 0 && progress.furthestM - position.alongM > CORRIDOR_M;
  if (isBackAtEntry || !isSamePass(silenceS, gainM)) return { kind: 'lapsed' };
  const alongM = gainM < 0 && gainM > -BACKSLIDE_M ? progress.alongM : position.alongM;
  const furthestM = Math.max(progress.furthestM, alongM);
  return { kind: 'onLine', progress: { at: to.at, alongM, furthestM, astray: null }, position };
}

/** How far along the car is if it kept its speed, as far as a position known within `errorM` allows. */
export function reckonAlongM(
  progress: Progress,
  line: Line,
  speedMps: number,
  point: TimedPoint,
  errorM: number,
): number {
  const silenceS = secondsBetween(progress.at, point.at);
  const { alongM, distanceM } = locateNear(line, progress, point);
  const slackM = 2 * Math.max(errorM, distanceM);
  const reckonedM = clamp(progress.alongM + speedMps * silenceS, alongM - slackM, alongM + slackM);
  return clamp(reckonedM, progress.alongM, progress.alongM + MAX_SPEED_MPS * silenceS);
}

function strayOn({ at, astray }: Progress, { from, to }: Move): Astray {
  const stepS = secondsBetween(from.at, to.at);
  if (astray) return { ...astray, forS: astray.forS + stepS };
  // A move that does not start where the car was last seen is a rival trail that took over.
  return { forS: from.at > at ? stepS : 0, isUnseen: from.at !== at || stepS > MAX_GAP_S };
}

function locateAfterSilence(
  line: Line,
  progress: Progress,
  point: Point,
  silenceS: number,
): LinePosition {
  const near = locateNear(line, progress, point);
  const ahead = line.locate(point, progress.alongM, progress.alongM + silenceS * MAX_SPEED_MPS);
  return ahead.distanceM < near.distanceM ? ahead : near;
}

function hasTurnedBack(
  { furthestM }: Progress,
  line: Line,
  { alongM }: LinePosition,
  { headingDeg }: Reading,
): boolean {
  if (furthestM - alongM <= CORRIDOR_M || headingDeg === null) return false;
  return angleBetween(headingDeg, line.bearingAt(alongM)) > 90;
}

function isSamePass(silenceS: number, gainM: number): boolean {
  if (silenceS <= MAX_GAP_S) return silenceS >= 0;
  if (gainM <= -CORRIDOR_M || gainM > MAX_SPEED_MPS * silenceS) return false;
  return silenceS <= (gainM < CORRIDOR_M ? MAX_REST_S : MAX_SILENCE_S);
}
