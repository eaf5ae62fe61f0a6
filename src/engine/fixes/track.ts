import type { Fix } from '../types';
import { secondsBetween, type Timestamp } from '../units';
import { clockSetBackMs, clockStepMs } from './clockStep';
import { canReach, CRAWL_MPS, extendTrail, startTrail, type Reading, type Trail } from './trail';

/**
 * Decides which fixes to believe. A fix that the car could not have reached is not thrown away but
 * kept as a rival trail, so that if the believed trail is the wrong one, the truth takes over.
 */
export interface Track {
  trail: Trail | null;
  /** The device's clock when the trail last grew. */
  receivedAt: Timestamp;
  /** `origin` is where the car came from, should the rival be right. */
  rival: { trail: Trail; origin: Reading } | null;
  /** How many fixes in a row have sided with the rival. */
  dissent: number;
}

/** The car's way from one reading to the next. A first reading is both ends of its move. */
export interface Move {
  from: Reading;
  to: Reading;
  /** Add this to earlier times to put them on the clock of this move. */
  clockStepMs: number;
}

export interface Tracked {
  track: Track;
  /** Null if the fix was not believed. */
  move: Move | null;
}

export const NO_TRACK: Track = { trail: null, receivedAt: 0, rival: null, dissent: 0 };

/** The longest silence across which the car's way can still be interpolated. */
export const MAX_GAP_S = 60;

const DISSENT_TO_OVERRULE = 3;
/** Older fixes are repeats to wait out. Older still, it is the trail's own time that is wrong. */
const MAX_LATENESS_S = 30 * 60;
/** A receiver opens with its last known position, however old. */
const MAX_FIRST_AGE_S = 10;

export function trackFix(track: Track, fix: Fix, receivedAt: Timestamp): Tracked {
  if (!track.trail) {
    const isFresh = secondsBetween(fix.at, receivedAt) <= MAX_FIRST_AGE_S;
    return isFresh ? dispute(NO_TRACK, fix, receivedAt, 1) : dispute(track, fix, receivedAt, 2);
  }

  const { last, count } = track.trail;
  if (isRepeat(last, fix)) return { track, move: null };

  const stepMs = clockStepMs(last, fix) || clockSetBackMs(last, fix, receivedAt - track.receivedAt);
  const before = stepMs ? { ...track.trail, last: { ...last, at: last.at + stepMs } } : track.trail;
  if (canReach(before, fix)) {
    const trail = extendTrail(before, fix);
    // After a silence almost any fix is within reach, so the trail without it stays a candidate.
    const wasLenient = secondsBetween(before.last.at, fix.at) > DISSENT_TO_OVERRULE;
    const rival = wasLenient ? { trail: before, origin: before.last } : recentRival(track, fix);
    return {
      track: { trail, receivedAt, rival, dissent: 0 },
      move: { from: before.last, to: trail.last, clockStepMs: stepMs },
    };
  }

  const latenessS = secondsBetween(fix.at, last.at);
  if (count > 1 && latenessS >= 0 && latenessS <= MAX_LATENESS_S) return { track, move: null };
  return dispute(track, fix, receivedAt, Math.min(count + 1, DISSENT_TO_OVERRULE));
}

/** The same fix again, or the same position restamped although the car is moving. */
function isRepeat(last: Reading, fix: Fix): boolean {
  const isSamePlace = fix.lat === last.lat && fix.lon === last.lon;
  return isSamePlace && (fix.at === last.at || (fix.speedMps ?? 0) >= CRAWL_MPS);
}

function recentRival({ rival }: Track, fix: Fix): Track['rival'] {
  return rival && secondsBetween(rival.trail.last.at, fix.at) <= MAX_GAP_S ? rival : null;
}

function dispute(track: Track, fix: Fix, receivedAt: Timestamp, needed: number): Tracked {
  const known = track.dissent > 0 ? track.rival : recentRival(track, fix);
  const joined = known && canReach(known.trail, fix) ? known : null;
  const trail = joined ? extendTrail(joined.trail, fix) : startTrail(fix);
  const origin = joined?.origin ?? trail.last;
  const dissent = joined ? track.dissent + 1 : 1;
  if (dissent < needed)
    return { track: { ...track, rival: { trail, origin }, dissent }, move: null };

  const rival = track.trail && { trail: track.trail, origin: track.trail.last };
  return {
    track: { trail, receivedAt, rival, dissent: 0 },
    move: { from: origin, to: trail.last, clockStepMs: 0 },
  };
}
