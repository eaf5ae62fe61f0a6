import { MAX_GAP_S, type Move } from '../fixes/track';
import { MAX_SPEED_MPS, type Reading } from '../fixes/trail';
import type { Line, LinePosition } from '../geometry/line';
import { angleBetween, distanceBetween, type Point } from '../geometry/plane';
import { secondsBetween, type Timestamp } from '../units';
import { findCrossing, type Crossing } from './crossing';

/** Where along a zone's line the car was last seen. */
export interface Progress {
  at: Timestamp;
  alongM: number;
  furthestM: number;
  /** Set while the car is away from the line. `isUnseen` if it got there during a silence. */
  astray: { forS: number; isUnseen: boolean } | null;
}

export type Outcome =
  | { kind: 'onLine' | 'astray'; progress: Progress; position: LinePosition }
  | { kind: 'exited'; crossing: Crossing }
  | { kind: 'left' | 'exitUnseen' }
  /** Back on the line, but too late or too far behind for this to be the same pass. */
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
export function locateNear(line: Line, { alongM }: Progress, point: Point): LinePosition {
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
    const astray = progress.astray
      ? { ...progress.astray, forS: progress.astray.forS + secondsBetween(move.from.at, to.at) }
      : { forS: 0, isUnseen: silenceS > MAX_GAP_S || move.from.at !== progress.at };
    if (astray.forS < (isPastEnd ? PAST_END_S : ASTRAY_S)) {
      return { kind: 'astray', progress: { ...progress, astray }, position };
    }
    return { kind: astray.isUnseen ? 'exitUnseen' : 'left' };
  }

  if (!isSamePass(silenceS, gainM)) return { kind: 'lapsed' };
  const alongM = gainM < 0 && gainM > -BACKSLIDE_M ? progress.alongM : position.alongM;
  const furthestM = Math.max(progress.furthestM, alongM);
  return { kind: 'onLine', progress: { at: to.at, alongM, furthestM, astray: null }, position };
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
  return gainM > -CORRIDOR_M && silenceS <= (gainM < CORRIDOR_M ? MAX_REST_S : MAX_SILENCE_S);
}
