import type { Fix } from '../types';
import { secondsBetween, type Timestamp } from '../units';
import { clockSetBackMs, clockStepMs } from './clockStep';
import {
  canReach,
  CRAWL_MPS,
  extendTrail,
  shiftTrail,
  startTrail,
  type Reading,
  type Trail,
} from './trail';

/**
 * Decides which fixes to believe. A fix that the car could not have reached is not thrown away but
 * kept as a rival trail, so that if the believed trail is the wrong one, the truth takes over.
 */
export interface Track {
  trail: Trail | null;
  /** How many fixes in a row, with no silence between them, bear the trail out. */
  support: number;
  /** The device's clock when the trail last grew. */
  receivedAt: Timestamp;
  rival: Rival | null;
  /** How many fixes in a row have sided with the rival. */
  dissent: number;
}

interface Rival {
  trail: Trail;
  /** Where the car came from, should the rival be right. */
  origin: Reading;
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

export const NO_TRACK: Track = { trail: null, support: 0, receivedAt: 0, rival: null, dissent: 0 };

/** The longest silence across which the car's way can still be interpolated. */
export const MAX_GAP_S = 60;

/** After a longer silence almost any fix is within reach, so reaching it proves little. */
const SILENCE_S = 3;
/** Reflections displace a receiver for a few seconds on end. A rival that outlasts them is right. */
const MAX_SUPPORT = 7;
/** Waiting brings any place within the trail's reach, so a rival of this many fixes is asked first. */
const STRONG_DISSENT = 3;
/** Older fixes are repeats to wait out. Older still, it is the trail's own time that is wrong. */
const MAX_LATENESS_S = 30 * 60;
/** A receiver opens with its last known position, however old. */
const MAX_FIRST_AGE_S = 10;

export function trackFix(track: Track, fix: Fix, receivedAt: Timestamp): Tracked {
  const { trail } = track;
  if (!trail) {
    // A fresh first fix is believed at once, and an old one when a second bears it out.
    const isFresh = secondsBetween(fix.at, receivedAt) <= MAX_FIRST_AGE_S;
    return dispute(isFresh ? NO_TRACK : { ...track, support: 1 }, fix, receivedAt);
  }
  if (isRepeat(trail.last, fix)) return { track, move: null };
  if (sidesWithRival(track, fix)) return dispute(track, fix, receivedAt);

  const followed = follow(track, trail, fix, receivedAt);
  if (followed) return followed;
  return isLate(trail, fix) ? { track, move: null } : dispute(track, fix, receivedAt);
}

/** The same fix again, or the same position restamped although the car is moving. */
function isRepeat(last: Reading, fix: Fix): boolean {
  const isSamePlace = fix.lat === last.lat && fix.lon === last.lon;
  return isSamePlace && (fix.at === last.at || (fix.speedMps ?? 0) >= CRAWL_MPS);
}

function isLate({ last, count }: Trail, fix: Fix): boolean {
  const latenessS = secondsBetween(fix.at, last.at);
  return count > 1 && latenessS >= 0 && latenessS <= MAX_LATENESS_S;
}

const sidesWithRival = ({ rival, dissent }: Track, fix: Fix): boolean =>
  dissent >= STRONG_DISSENT && rival !== null && canReach(rival.trail, fix);

const asRival = (trail: Trail): Rival => ({ trail, origin: trail.last });

const recent = (rival: Rival | null, fix: Fix): Rival | null =>
  rival && secondsBetween(rival.trail.last.at, fix.at) <= MAX_GAP_S ? rival : null;

/** Adds the fix to the believed trail. Null if the car could not have got there. */
function follow(track: Track, trail: Trail, fix: Fix, receivedAt: Timestamp): Tracked | null {
  // While fixes are in dispute, the car's motion is no measure of the clock.
  const stepMs =
    (track.dissent === 0 && clockStepMs(trail.last, fix)) ||
    clockSetBackMs(trail.last, fix, receivedAt - track.receivedAt);
  const before = stepMs === 0 ? trail : shiftTrail(trail, stepMs);
  if (!canReach(before, fix)) return null;

  const after = extendTrail(before, fix);
  // The first fix after a silence may be wrong, so the trail without it stays on as the rival.
  const wasSilent = secondsBetween(before.last.at, fix.at) > SILENCE_S;
  return {
    track: {
      trail: after,
      support: wasSilent ? 1 : Math.min(track.support + 1, MAX_SUPPORT),
      receivedAt,
      rival: wasSilent ? asRival(before) : recent(track.rival, fix),
      dissent: 0,
    },
    move: { from: before.last, to: after.last, clockStepMs: stepMs },
  };
}

/** Adds the fix to the rival, or starts one. A rival that outnumbers the support swaps places. */
function dispute(track: Track, fix: Fix, receivedAt: Timestamp): Tracked {
  const rival = recent(track.rival, fix);
  const joined = rival && canReach(rival.trail, fix) ? rival : null;
  const trail = joined ? extendTrail(joined.trail, fix) : startTrail(fix);
  const origin = joined?.origin ?? trail.last;
  const dissent = joined ? track.dissent + 1 : 1;
  if (dissent <= track.support) {
    return { track: { ...track, rival: { trail, origin }, dissent }, move: null };
  }

  return {
    track: {
      trail,
      support: 1,
      receivedAt,
      rival: track.trail && asRival(track.trail),
      dissent: 0,
    },
    move: { from: origin, to: trail.last, clockStepMs: 0 },
  };
}
