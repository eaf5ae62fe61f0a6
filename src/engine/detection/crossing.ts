import { MAX_GAP_S, type Move } from '../fixes/track';
import { CRAWL_MPS, type Reading } from '../fixes/trail';
import type { Line, LinePosition } from '../geometry/line';
import { angleBetween, bearingOf, distanceBetween, vectorBetween } from '../geometry/plane';
import { clamp, lerp } from '../math';
import { secondsBetween, type Timestamp } from '../units';

/** The moment at which the car passed a camera. */
export interface Crossing {
  at: Timestamp;
  speedMps: number;
}

export const CAMERA_RADIUS_M = 30;
export const MAX_HEADING_ERROR_DEG = 45;

/** A fix this close to a camera counts as on either side of it. */
const LEVEL_M = 0.5;
/** Unseen, a main road may bend away from its straight continuation on a circle this tight. */
const BEND_RADIUS_M = 200;
/** A fix's own error widens the radius, but not as far as the next road. */
const MAX_DOUBT_M = 6;
/** A step can be longer than its speeds imply by a fix's error, and by a surge in between. */
const MAX_EXCESS_M = 170;
const SURGE_MPS2 = 0.6;
const PARALLEL_DEG = 15;
const BISECTIONS = 20;

/** When a move crossed the camera at `cameraM` along the line, in the line's direction. */
export function findCrossing(line: Line, cameraM: number, { from, to }: Move): Crossing | null {
  const stepS = secondsBetween(from.at, to.at);
  if (stepS <= 0 || stepS > MAX_GAP_S) return null;

  const reachM = 2 * distanceBetween(from, to) + CAMERA_RADIUS_M;
  const [start, end] = [from, to].map((reading) => {
    const position = line.locate(reading, cameraM - reachM, cameraM + reachM);
    return { ...position, alongM: position.alongM - reading.leadM - cameraM };
  });
  if (!start || !end || start.alongM > LEVEL_M || end.alongM < -LEVEL_M) return null;
  if (end.alongM <= start.alongM) return null;

  const bearingDeg = line.bearingAt(cameraM);
  const offsetM = offsetAtCamera(start, end, runsParallel(from, to, bearingDeg));
  const radiusM = CAMERA_RADIUS_M + Math.min((from.accuracyM + to.accuracyM) / 2, MAX_DOUBT_M);
  if (Math.abs(offsetM) > radiusM || !headsAlong(from, to, bearingDeg)) return null;

  const beforeM = distanceToCamera(start, offsetM);
  const meanMps = (beforeM + distanceToCamera(end, offsetM)) / stepS;
  const [fromMps, toMps] = [from.speedMps ?? meanMps, to.speedMps ?? meanMps];
  // A wrong first fix after a tunnel times nothing. The fixes after it will overrule it.
  const excessM = (meanMps - Math.max(fromMps, toMps)) * stepS;
  if (excessM > MAX_EXCESS_M + (SURGE_MPS2 * stepS ** 2) / 4) return null;

  const share = timeShare(beforeM / (meanMps * stepS), fromMps / meanMps, toMps / meanMps);
  return { at: Math.round(lerp(from.at, to.at, share)), speedMps: lerp(fromMps, toMps, share) };
}

function headsAlong(from: Reading, to: Reading, bearingDeg: number): boolean {
  if ((to.speedMps ?? 0) < CRAWL_MPS) return true;
  const headings = [bearingOf(vectorBetween(from, to)), from.headingDeg, to.headingDeg];
  return headings.some(
    (each) => each !== null && angleBetween(each, bearingDeg) <= MAX_HEADING_ERROR_DEG,
  );
}

const runsParallel = (from: Reading, to: Reading, bearingDeg: number): boolean =>
  [from, to].every(
    ({ headingDeg }) => headingDeg !== null && angleBetween(headingDeg, bearingDeg) <= PARALLEL_DEG,
  );

/** How far to the side of the camera the car passed. */
function offsetAtCamera(start: LinePosition, end: LinePosition, isParallel: boolean): number {
  const share = clamp(-start.alongM / (end.alongM - start.alongM), 0, 1);
  const betweenM = lerp(unbent(start), unbent(end), share);
  // A car that runs parallel keeps its offset, so a difference is an error in the outer fix.
  const keepsOffset = isParallel && Math.abs(start.offsetM - end.offsetM) <= 2 * CAMERA_RADIUS_M;
  return keepsOffset ? nearer(betweenM, nearer(start.offsetM, end.offsetM)) : betweenM;
}

const nearer = (aM: number, bM: number): number => (Math.abs(aM) < Math.abs(bM) ? aM : bM);

/** The part of an offset that a bend between the fix and the camera cannot explain. */
function unbent({ alongM, offsetM }: LinePosition): number {
  const bendM = Math.min(alongM ** 2 / (2 * BEND_RADIUS_M), Math.abs(alongM));
  return offsetM - clamp(offsetM, -bendM, bendM);
}

function distanceToCamera(position: LinePosition, cameraOffsetM: number): number {
  const bendM = Math.abs(position.offsetM - unbent(position));
  return Math.hypot(position.alongM, Math.min(bendM, Math.abs(position.offsetM - cameraOffsetM)));
}

/**
 * The share of a step's time in which the car covers a share of its distance, along the smoothest
 * curve (a cubic Hermite) with the given speeds at its ends, as multiples of the mean speed.
 */
function timeShare(distanceShare: number, startSlope: number, endSlope: number): number {
  // With slopes of at most 3 the curve never runs backwards.
  const [a, b] = [Math.min(startSlope, 3), Math.min(endSlope, 3)];
  let [low, high] = [0, 1];
  for (let round = 0; round < BISECTIONS; round++) {
    const t = (low + high) / 2;
    const covered = t * t * (3 - 2 * t) + t * (1 - t) * (a * (1 - t) - b * t);
    if (covered < distanceShare) low = t;
    else high = t;
  }
  return (low + high) / 2;
}
